"""The rating formula. The app's offline estimate is tested against the same cases."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

INITIAL_RATING = 1200
K_FACTOR = 32
RATING_SCALE = 400
MAX_COUNTED_MARGIN = 12
MAX_MARGIN_BONUS = 0.5

# A match has four slots: 0 and 1 are team A, 2 and 3 are team B.
SLOT_COUNT = 4
TEAM_SIZE = 2


@dataclass(frozen=True, slots=True)
class MatchResult:
    """What the formula needs from a score. `game_difference` is team A's games minus team B's."""

    is_team_a_winner: bool
    game_difference: int


def is_team_a_slot(slot: int) -> bool:
    return slot < TEAM_SIZE


def get_slot_sign(slot: int) -> int:
    """Return the factor that turns a value of team A into the value for the player in `slot`."""
    return 1 if is_team_a_slot(slot) else -1


def calculate_team_ratings(slot_ratings: Sequence[int]) -> tuple[float, float]:
    """Return the unrounded mean ratings of team A and team B."""
    return sum(slot_ratings[:TEAM_SIZE]) / TEAM_SIZE, sum(slot_ratings[TEAM_SIZE:]) / TEAM_SIZE


def calculate_win_chance(slot_ratings: Sequence[int]) -> float:
    """Return the expected score of team A."""
    team_a_rating, team_b_rating = calculate_team_ratings(slot_ratings)
    return 1 / (1 + math.pow(10, (team_b_rating - team_a_rating) / RATING_SCALE))


def calculate_margin_multiplier(game_difference: int) -> float:
    counted_margin = min(abs(game_difference), MAX_COUNTED_MARGIN)
    return 1 + MAX_MARGIN_BONUS * counted_margin / MAX_COUNTED_MARGIN


def calculate_team_a_delta(slot_ratings: Sequence[int], result: MatchResult) -> int:
    """Return the rating change of each player of team A. Team B's is the negation."""
    actual_score = 1 if result.is_team_a_winner else 0
    multiplier = calculate_margin_multiplier(result.game_difference)
    exact_delta = K_FACTOR * multiplier * (actual_score - calculate_win_chance(slot_ratings))
    return round_half_away_from_zero(exact_delta)


def round_half_away_from_zero(value: float) -> int:
    # The built-in round() sends a half to the even neighbour.
    return int(math.copysign(math.floor(abs(value) + 0.5), value))
