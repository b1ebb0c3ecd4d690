"""Reads the players, score and date cell of each row."""

import re
from dataclasses import dataclass, field
from datetime import date

from remontada.imports.errors import SecondTableError
from remontada.imports.parsing.columns import Layout, is_result_header
from remontada.imports.parsing.dates import WrittenDate, is_full_date, read_date
from remontada.imports.parsing.labels import Term, read_label
from remontada.imports.parsing.roles import (
    GAME_ROLE_PAIRS,
    NAME_ROLES,
    PLAYER_ROLES,
    SCORE_ROLES,
    SET_ROLES,
    TEAM_ROLES,
    ColumnRole,
    RoleMap,
)
from remontada.imports.parsing.row_errors import RowError, RowErrorCode
from remontada.imports.parsing.scores import is_score, join_game_counts, parse_score
from remontada.imports.parsing.tables import TableRow
from remontada.imports.parsing.teams import read_both_teams, read_player, read_team
from remontada.imports.parsing.words import is_placeholder, split_words
from remontada.matches.score import SetGames, calculate_result, format_score

_WRITTEN_SET = re.compile(r"(?<![\d/-])([67] ?[-/:;,] ?[0-7]|[0-5] ?[-/:;,] ?[67])(?![\d/-])")
_TOTAL_LABEL = re.compile(
    r"((sub|grand )?total(s|es)?|suma?|average|media|promedio)\b", re.IGNORECASE
)


@dataclass(slots=True)
class ParsedRow:
    """One match of the file. `names` has team A's players first, and is complete unless refused."""

    line_number: int
    names: list[str] = field(default_factory=list)
    sets: tuple[SetGames, ...] = ()
    written_date: WrittenDate | None = None
    # The nearest date above a row that has none.
    preceding_date: WrittenDate | None = None
    played_on: date | None = None
    error: RowError | None = None


class RowReader:
    """Reads rows with roles that find_role_problem() accepts."""

    def __init__(self, layout: Layout, roles: RoleMap) -> None:
        self._layout = layout
        self._indexes = {role: index for index, role in roles.items()}
        self._name_indexes = [index for index, role in roles.items() if role in NAME_ROLES]
        self._match_indexes = [
            index for index, role in roles.items() if role in NAME_ROLES | SCORE_ROLES
        ]
        labels = {column.index: column.label for column in layout.columns}
        self._is_team_a_the_winner = any(
            labels[index].has_any(Term.WINNER)
            for index, role in roles.items()
            if role in (ColumnRole.TEAM_A, ColumnRole.TEAM_A_PLAYER_1)
        )
        # An unquoted "6-3, 6-4" in a comma-separated file spills into the next column.
        next_index = self._indexes.get(ColumnRole.SCORE, -2) + 1
        is_spare = roles.get(next_index, ColumnRole.IGNORED) is ColumnRole.IGNORED
        is_unrelated = next_index in labels and not labels[next_index].terms
        self._overflow_index = next_index if is_spare and is_unrelated else None

    def read_rows(self) -> list[ParsedRow]:
        rows: list[ParsedRow] = []
        preceding_date: WrittenDate | None = None
        for table_row in self._layout.data_rows:
            if self._is_heading(table_row):
                heading_dates = [read_date(cell) for cell in table_row.cells if is_full_date(cell)]
                preceding_date = heading_dates[0] if heading_dates else preceding_date
                continue
            row = ParsedRow(table_row.line_number, preceding_date=preceding_date)
            self._read_cells(table_row, row)
            if row.error is not None and not row.sets and is_result_header(table_row):
                raise SecondTableError(line_number=table_row.line_number)
            preceding_date = row.written_date or preceding_date
            rows.append(row)
        return rows

    def _get_cell(self, row: TableRow, role: ColumnRole) -> str:
        index = self._indexes.get(role)
        return "" if index is None else row.get_cell(index)

    def _is_heading(self, row: TableRow) -> bool:
        """Tell whether the row holds no match: a title, a note, a total or an unused template."""
        if row.count_filled_cells() == 1:
            # A lone cell with a set in it is a match that was not split into columns.
            return is_full_date(row.cells[-1]) or not _WRITTEN_SET.search(row.cells[-1])
        has_names = any(row.get_cell(index) for index in self._name_indexes if index > 0)
        if not has_names and _TOTAL_LABEL.match(row.cells[0]):
            return True
        return all(is_placeholder(row.get_cell(index)) for index in self._match_indexes)

    def _read_cells(self, table_row: TableRow, row: ParsedRow) -> None:
        """Read every part that is readable, so that a refused row can still be recognised."""
        for read_part in (self._read_names, self._read_score, self._read_date, self._check_winner):
            try:
                read_part(table_row, row)
            except RowError as error:
                # A stored traceback would keep every frame of the refused row alive.
                row.error = row.error or error.with_traceback(None)

    def _read_names(self, table_row: TableRow, row: ParsedRow) -> None:
        if ColumnRole.BOTH_TEAMS in self._indexes:
            row.names = read_both_teams(self._get_cell(table_row, ColumnRole.BOTH_TEAMS))
        elif ColumnRole.TEAM_A in self._indexes:
            for role in TEAM_ROLES:
                row.names += read_team(self._get_cell(table_row, role))
        else:
            for role in PLAYER_ROLES:
                row.names.append(read_player(self._get_cell(table_row, role)))

    def _read_score(self, table_row: TableRow, row: ParsedRow) -> None:
        if self._overflow_index is not None:
            overflow = table_row.get_cell(self._overflow_index)
            if "-" in overflow and is_score(overflow):
                raise RowError(RowErrorCode.SPLIT_SCORE, overflow)
        game_cells = [
            (self._get_cell(table_row, role_a), self._get_cell(table_row, role_b))
            for role_a, role_b in GAME_ROLE_PAIRS
            if role_a in self._indexes
        ]
        score_roles = (ColumnRole.SCORE, *SET_ROLES, ColumnRole.SUPER_TIE_BREAK)
        cells = [self._get_cell(table_row, role) for role in score_roles if role in self._indexes]
        parts = [join_game_counts(game_cells), *cells]
        row.sets = parse_score(" ".join(part for part in parts if not is_placeholder(part)))

    def _read_date(self, table_row: TableRow, row: ParsedRow) -> None:
        cell = self._get_cell(table_row, ColumnRole.DATE)
        row.written_date = None if is_placeholder(cell) else read_date(cell)

    def _check_winner(self, table_row: TableRow, row: ParsedRow) -> None:
        """Refuse a score written from the winner's side, which would credit the wrong team."""
        if row.error is not None:
            return
        winner_cell = self._get_cell(table_row, ColumnRole.WINNER)
        team_number = 1 if self._is_team_a_the_winner else _find_named_team(winner_cell, row.names)
        if team_number and calculate_result(row.sets).is_team_a_winner != (team_number == 1):
            raise RowError(RowErrorCode.WINNER_MISMATCH, format_score(row.sets))


def _find_named_team(cell: str, names: list[str]) -> int | None:
    """Return 1 or 2 for the team that a cell such as "B", "Pareja 1" or "Ana / Luis" names."""
    if not cell:
        return None
    label = read_label(cell)
    team_number = label.team_number or next(iter(label.ordinals), None)
    if not label.has_unknown_words and team_number in (1, 2):
        return team_number
    words = set(split_words(cell))
    counts = [
        sum(words.issuperset(split_words(name)) for name in team) for team in (names[:2], names[2:])
    ]
    return None if counts[0] == counts[1] else counts.index(max(counts)) + 1
