"""Reads player names from cells that hold one player, one team or both teams."""

import re

from remontada.exports.csv_format import unescape_text
from remontada.imports.parsing.row_errors import RowError, RowErrorCode
from remontada.imports.parsing.words import is_placeholder

# Most explicit first: a hyphen or a comma can also be part of one name.
_PARTNER_SEPARATORS = tuple(
    re.compile(pattern, re.IGNORECASE)
    for pattern in (
        r"[/\\|]",
        r"[&+]",
        r";",
        r"\s(?:y|and|con|with)\s|\se\s(?=h?[ií])",
        r"\s[-\u2013\u2014]\s",
        r"\n",
        r",",
        r"[-\u2013\u2014]",
    )
)
_TEAM_SEPARATORS = tuple(
    re.compile(pattern, re.IGNORECASE)
    for pattern in (r"\s(?:vs?\.?|versus|contra)\s", r" [-\u2013\u2014] ")
)


def read_player(cell: str) -> str:
    if is_placeholder(cell):
        raise RowError(RowErrorCode.MISSING_PLAYER)
    return " ".join(unescape_text(cell).split())


def read_team(cell: str) -> list[str]:
    if is_placeholder(cell):
        raise RowError(RowErrorCode.MISSING_PLAYER)
    partners = _split_in_two(cell, _PARTNER_SEPARATORS)
    if partners is None:
        raise RowError(RowErrorCode.UNREADABLE_TEAM, cell)
    return [read_player(partner) for partner in partners]


def read_both_teams(cell: str) -> list[str]:
    if is_placeholder(cell):
        raise RowError(RowErrorCode.MISSING_PLAYER)
    teams = _split_in_two(cell, _TEAM_SEPARATORS)
    if teams is None:
        raise RowError(RowErrorCode.UNREADABLE_TEAM, cell)
    return [name for team in teams for name in read_team(team)]


def count_players(cell: str) -> int:
    """Return how many names the cell appears to hold: 1, 2 or 4."""
    teams = _split_in_two(cell, _TEAM_SEPARATORS)
    if teams and all(_split_in_two(team, _PARTNER_SEPARATORS) for team in teams):
        return 4
    return 2 if _split_in_two(cell, _PARTNER_SEPARATORS) else 1


def _split_in_two(text: str, separators: tuple[re.Pattern[str], ...]) -> list[str] | None:
    """Split at the first kind of separator that occurs, if it occurs exactly once."""
    for separator in separators:
        parts = separator.split(text)
        if len(parts) > 1:
            return [part.strip() for part in parts] if len(parts) == 2 else None
    return None
