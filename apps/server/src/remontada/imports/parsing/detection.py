"""Assigns a role to each column. What the headers leave open is a guess, to be confirmed."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, field

from remontada.imports.parsing.columns import Column, Content
from remontada.imports.parsing.labels import Term
from remontada.imports.parsing.roles import (
    GAME_ROLES,
    PLAYER_ROLES,
    SET_ROLES,
    TEAM_ROLES,
    ColumnRole,
)

_NAME_CONTENTS = (Content.PLAYER, Content.TEAM, Content.BOTH_TEAMS)
_SCORE_TERMS = (Term.SET, Term.SETS, Term.GAMES, Term.SCORE, Term.SUPER, Term.TIE_BREAK)
_NAME_ROLES_BY_COUNT = {4: PLAYER_ROLES, 2: TEAM_ROLES, 1: (ColumnRole.BOTH_TEAMS,)}
_NAME_COLUMN_COUNTS = {Content.BOTH_TEAMS: 1, Content.TEAM: 2, Content.PLAYER: 4}


@dataclass
class Detection:
    roles: dict[int, ColumnRole] = field(default_factory=dict)
    is_guess: bool = False

    def assign_roles(self, columns: Sequence[Column], roles: Sequence[ColumnRole]) -> None:
        self.roles.update(zip((column.index for column in columns), roles, strict=False))

    def filter_unassigned(self, columns: Sequence[Column]) -> list[Column]:
        return [column for column in columns if column.index not in self.roles]


def detect_roles(columns: list[Column]) -> Detection:
    detection = Detection()
    _detect_date(columns, detection)
    _detect_score(detection.filter_unassigned(columns), detection)
    _detect_names(detection.filter_unassigned(columns), detection)
    detection.is_guess |= any(map(_may_hold_sets, detection.filter_unassigned(columns)))
    return detection


def _may_hold_sets(column: Column) -> bool:
    """Ignoring a column of further sets would change results without any sign."""
    label = column.label
    if label.has_any(Term.TIE_BREAK):
        # Ten points or more suggest a deciding super tie-break, not the detail of a 7-6 set.
        return bool(column.samples) and all(re.search(r"\d\d", cell) for cell in column.samples)
    has_games = column.content is Content.GAME_COUNT and label.set_number is not None
    is_summary = label.is_recognized() and label.has_any(Term.SCORE, Term.SETS)
    return (column.content is Content.SCORE or has_games) and not is_summary


def _detect_date(columns: list[Column], detection: Detection) -> None:
    named = [column for column in columns if column.label.has_any(Term.DATE) and column.samples]
    filled = [column for column in columns if column.content is Content.DATE]
    exact = [column for column in named if column.label.is_recognized()]
    # "Fecha" can number the rounds, and "Day" can hold weekdays.
    candidates = (
        [column for column in exact if column in filled]
        or [column for column in exact if column.content is not Content.GAME_COUNT]
        or [column for column in filled if column.label.has_any(Term.DATE, Term.DAY)]
    )
    detection.assign_roles(candidates or filled, [ColumnRole.DATE])
    detection.is_guess |= len(candidates) > 1 or (not candidates and bool(filled))


def _detect_score(columns: list[Column], detection: Detection) -> None:
    labelled = [
        column
        for column in columns
        if column.label.is_recognized() and column.label.has_any(*_SCORE_TERMS)
    ]
    deciders = [column for column in labelled if column.label.has_any(Term.SUPER)]
    regular = [
        column for column in labelled if not column.label.has_any(Term.SUPER, Term.TIE_BREAK)
    ]
    numbered = [column for column in regular if column.label.set_number is not None]
    counts = [
        column
        for column in regular
        if column.content is Content.GAME_COUNT and not column.label.has_any(Term.SETS)
    ]
    scores = [column for column in regular if column.content is Content.SCORE]
    named = [column for column in regular if column.label.has_any(Term.SCORE)]

    if any(column.samples for column in numbered):
        _assign_numbered_sets(numbered, deciders, detection)
    elif scores:
        _assign_score_cells(scores, detection)
    elif len(counts) > 1:
        _assign_game_counts(counts, detection)
    elif named:
        detection.assign_roles(named, [ColumnRole.SCORE])
    else:
        _guess_score(columns, detection)
    score_deciders = [column for column in deciders if column.content is Content.SCORE]
    detection.assign_roles(score_deciders, [ColumnRole.SUPER_TIE_BREAK])


def _assign_score_cells(columns: list[Column], detection: Detection) -> None:
    is_merged_header = len(columns) > 1 and len({column.header for column in columns}) == 1
    detection.assign_roles(columns, SET_ROLES if is_merged_header else [ColumnRole.SCORE])
    detection.is_guess |= len(columns) > (len(SET_ROLES) if is_merged_header else 1)


def _assign_numbered_sets(
    columns: list[Column], deciders: list[Column], detection: Detection
) -> None:
    set_numbers = {column.label.set_number for column in columns if column.samples}
    columns = [column for column in columns if column.label.set_number in set_numbers]
    has_game_counts = any(column.content is Content.GAME_COUNT for column in columns)
    if has_game_counts and len(set_numbers) < len(columns):
        ordered = sorted(columns, key=lambda column: (column.label.set_number, _get_side(column)))
        ordered += sorted(deciders, key=_get_side) if len(deciders) == 2 else []
        detection.assign_roles(ordered, GAME_ROLES)
        unused = ordered[len(GAME_ROLES) :]
        detection.is_guess |= len(columns) != 2 * len(set_numbers)
    else:
        ordered = sorted(columns, key=lambda column: column.label.set_number or 0)
        detection.assign_roles(ordered, SET_ROLES)
        unused = ordered[len(SET_ROLES) :]
        detection.is_guess |= len(columns) != len(set_numbers)
    detection.is_guess |= any(column.samples for column in unused)


def _assign_game_counts(columns: list[Column], detection: Detection) -> None:
    """Assign columns such as "Games A" and "Games B", which number no set."""
    is_one_set = len(columns) == 2
    ordered = sorted(columns, key=_get_side) if is_one_set else columns
    detection.assign_roles(ordered, GAME_ROLES)
    detection.is_guess |= not is_one_set


def _guess_score(columns: list[Column], detection: Detection) -> None:
    scores = [column for column in columns if column.content is Content.SCORE]
    counts = [column for column in columns if column.content is Content.GAME_COUNT]
    if scores:
        detection.assign_roles(scores, SET_ROLES if len(scores) > 1 else [ColumnRole.SCORE])
    else:
        # A leading odd column is usually the match or court number.
        detection.assign_roles(counts[len(counts) % 2 :], GAME_ROLES)
    detection.is_guess = True


def _get_side(column: Column) -> int:
    return column.label.team_number or next(iter(column.label.ordinals), 0)


def _detect_names(columns: list[Column], detection: Detection) -> None:
    winners = [
        column
        for column in columns
        if column.label.has_any(Term.WINNER) and not column.label.has_any(*_SCORE_TERMS)
    ]
    # Beside a column of losers, or as a pair of columns, the winners are team A itself.
    if len(winners) > 1 or any(column.label.has_any(Term.LOSER) for column in columns):
        winners = []
    detection.assign_roles(winners, [ColumnRole.WINNER])
    named = [column for column in columns if column not in winners and _may_hold_names(column)]
    labelled = [column for column in named if _is_name_label(column)]
    individual = [column for column in labelled if column.content is Content.PLAYER]
    # A sheet may also derive "Team A" from the players, or hold a standings table at the side.
    for candidates in (labelled, individual, [c for c in labelled if c.content is Content.TEAM]):
        if _can_hold_four_players(candidates):
            ordered = _order_by_team(candidates, detection)
            detection.assign_roles(ordered, _NAME_ROLES_BY_COUNT[len(candidates)])
            detection.is_guess |= len(labelled) >= 2 * len(candidates)
            return
    _guess_names(labelled if len(labelled) > len(PLAYER_ROLES) else named, detection)


def _names_one_player(column: Column) -> bool:
    """A header such as "Team A player 1" settles the role, whatever its names look like."""
    return column.label.terms == {Term.TEAM, Term.PLAYER}


def _may_hold_names(column: Column) -> bool:
    return _names_one_player(column) or column.content in (*_NAME_CONTENTS, Content.EMPTY)


def _is_name_label(column: Column) -> bool:
    label = column.label
    if label.terms == {Term.MATCH}:
        return column.content is Content.BOTH_TEAMS
    return label.is_recognized() and not label.has_any(*_SCORE_TERMS, Term.DATE, Term.DAY)


def _can_hold_four_players(columns: list[Column]) -> bool:
    contents = {column.content for column in columns}
    match len(columns):
        case 1:
            return contents == {Content.BOTH_TEAMS}
        case 2:
            return contents != {Content.PLAYER}
        case 4:
            return contents != {Content.TEAM} or all(map(_names_one_player, columns))
        case _:
            return False


def _order_by_team(columns: list[Column], detection: Detection) -> list[Column]:
    """Return the columns with team A's first, each team in the order of its ordinals."""
    team_size = len(columns) // 2
    team_b = [column for column in columns if column.label.team_number == 2]
    if len(team_b) == team_size:
        return sorted(columns, key=lambda column: (column in team_b, column.label.ordinals))
    ordinals = [column.label.ordinals for column in columns]
    if len(set(ordinals)) < len(columns) and len({column.label for column in columns}) < 3:
        # Repeated headers, such as "Player 1, Player 2, Player 1, Player 2".
        return columns
    ordered = sorted(columns, key=lambda column: column.label.ordinals)
    is_numbered_through = len({ordinal[:1] for ordinal in ordinals}) == len(columns)
    keeps_neighbours = {column.index for column in ordered[:team_size]} in (
        {column.index for column in columns[:team_size]},
        {column.index for column in columns[team_size:]},
    )
    if is_numbered_through or keeps_neighbours:
        return ordered
    # "1A, 2A, 1B, 2B" does not say whether the digit or the letter is the team.
    detection.is_guess = True
    return columns


def _guess_names(columns: list[Column], detection: Detection) -> None:
    detection.is_guess = True
    for content, column_count in _NAME_COLUMN_COUNTS.items():
        candidates = [column for column in columns if column.content is content]
        mentioned = [column for column in candidates if column.label.terms]
        if len(candidates) >= column_count:
            chosen = mentioned if len(mentioned) >= column_count else candidates
            detection.assign_roles(chosen, _NAME_ROLES_BY_COUNT[column_count])
            return
