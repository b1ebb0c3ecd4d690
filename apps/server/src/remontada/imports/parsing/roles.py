"""What a column can mean, and which combinations describe a match."""

from collections import Counter
from collections.abc import Mapping
from enum import StrEnum

from remontada.core.localization import LocalizedText


class ColumnRole(StrEnum):
    IGNORED = "ignored"
    DATE = "date"
    TEAM_A_PLAYER_1 = "team_a_player_1"
    TEAM_A_PLAYER_2 = "team_a_player_2"
    TEAM_B_PLAYER_1 = "team_b_player_1"
    TEAM_B_PLAYER_2 = "team_b_player_2"
    TEAM_A = "team_a"
    TEAM_B = "team_b"
    BOTH_TEAMS = "both_teams"
    SCORE = "score"
    SET_1 = "set_1"
    SET_2 = "set_2"
    SET_3 = "set_3"
    SUPER_TIE_BREAK = "super_tie_break"
    SET_1_A = "set_1_a"
    SET_1_B = "set_1_b"
    SET_2_A = "set_2_a"
    SET_2_B = "set_2_b"
    SET_3_A = "set_3_a"
    SET_3_B = "set_3_b"
    WINNER = "winner"


# Column index to role. A column that is absent is ignored.
RoleMap = Mapping[int, ColumnRole]

PLAYER_ROLES = (
    ColumnRole.TEAM_A_PLAYER_1,
    ColumnRole.TEAM_A_PLAYER_2,
    ColumnRole.TEAM_B_PLAYER_1,
    ColumnRole.TEAM_B_PLAYER_2,
)
TEAM_ROLES = (ColumnRole.TEAM_A, ColumnRole.TEAM_B)
SET_ROLES = (ColumnRole.SET_1, ColumnRole.SET_2, ColumnRole.SET_3)
GAME_ROLE_PAIRS = (
    (ColumnRole.SET_1_A, ColumnRole.SET_1_B),
    (ColumnRole.SET_2_A, ColumnRole.SET_2_B),
    (ColumnRole.SET_3_A, ColumnRole.SET_3_B),
)
GAME_ROLES = tuple(role for pair in GAME_ROLE_PAIRS for role in pair)

_NAME_LAYOUTS = (set(PLAYER_ROLES), set(TEAM_ROLES), {ColumnRole.BOTH_TEAMS})
_SCORE_LAYOUTS = (
    {ColumnRole.SCORE},
    *(set(SET_ROLES[:set_count]) for set_count in (1, 2, 3)),
    *(set(GAME_ROLES[: 2 * set_count]) for set_count in (1, 2, 3)),
)
NAME_ROLES = frozenset(role for layout in _NAME_LAYOUTS for role in layout)
SCORE_ROLES = frozenset(role for layout in _SCORE_LAYOUTS for role in layout)

_REPEATED_ROLE = LocalizedText(
    en="Two columns have the same meaning. Ignore one of them.",
    es="Hay dos columnas con el mismo significado. Ignora una de ellas.",
)
_MISSING_PLAYERS = LocalizedText(
    en="Choose the columns with the players: four players, two teams, or one with both teams. "
    "Each row must hold one whole match.",
    es="Elige las columnas de los jugadores: cuatro jugadores, dos parejas o una con ambas. "
    "Cada fila debe contener un partido completo.",
)
_MISSING_SCORE = LocalizedText(
    en="Choose the columns with the score: one for all of it, one per set, or two per set.",
    es="Elige las columnas del marcador: una con todo, una por set o dos por set.",
)


def find_role_problem(roles: RoleMap) -> LocalizedText | None:
    """Return what the admin must change before rows can be read with `roles`, if anything."""
    counts = Counter(role for role in roles.values() if role is not ColumnRole.IGNORED)
    if any(count > 1 for count in counts.values()):
        return _REPEATED_ROLE
    if counts.keys() & NAME_ROLES not in _NAME_LAYOUTS:
        return _MISSING_PLAYERS
    if counts.keys() & SCORE_ROLES not in _SCORE_LAYOUTS:
        return _MISSING_SCORE
    return None
