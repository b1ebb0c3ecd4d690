"""Score validation. It has no I/O; the app's validation is tested against the same cases."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from enum import StrEnum

from remontada.ratings.elo import MatchResult

MAX_SET_COUNT = 3

# Games of team A and team B in one set.
SetGames = tuple[int, int]

# Each entry is (winner's games, loser's games).
_REGULAR_SETS = frozenset({(6, 0), (6, 1), (6, 2), (6, 3), (6, 4), (7, 5), (7, 6)})
_SUPER_TIE_BREAK = (1, 0)


class ScoreErrorCode(StrEnum):
    SET_COUNT = "set_count"
    INVALID_SET = "invalid_set"
    TIED_SETS = "tied_sets"


@dataclass(frozen=True)
class ScoreError:
    """Why a score is invalid. `set_index` is zero-based, and set only for INVALID_SET."""

    code: ScoreErrorCode
    set_index: int | None = None


def find_score_error(sets: Sequence[SetGames]) -> ScoreError | None:
    """Return the first rule that `sets` breaks, or None for a valid score."""
    if not 1 <= len(sets) <= MAX_SET_COUNT:
        return ScoreError(ScoreErrorCode.SET_COUNT)
    for set_index, games in enumerate(sets):
        if not _is_valid_set(games, set_index):
            return ScoreError(ScoreErrorCode.INVALID_SET, set_index)
    if _calculate_set_difference(sets) == 0:
        return ScoreError(ScoreErrorCode.TIED_SETS)
    return None


def calculate_result(sets: Sequence[SetGames]) -> MatchResult:
    """Return the winner and game difference of a valid score. A super tie-break is one game."""
    return MatchResult(
        is_team_a_winner=_calculate_set_difference(sets) > 0,
        game_difference=sum(games_a - games_b for games_a, games_b in sets),
    )


def format_score(sets: Iterable[SetGames]) -> str:
    return " ".join(f"{games_a}-{games_b}" for games_a, games_b in sets)


def _is_valid_set(games: SetGames, set_index: int) -> bool:
    ordered_games = (max(games), min(games))
    is_last_set = set_index == MAX_SET_COUNT - 1
    return ordered_games in _REGULAR_SETS or (is_last_set and ordered_games == _SUPER_TIE_BREAK)


def _calculate_set_difference(sets: Sequence[SetGames]) -> int:
    return sum(1 if games_a > games_b else -1 for games_a, games_b in sets)
