"""Finds a table's header, and describes each column by its header and its content."""

import re
from collections import Counter
from dataclasses import dataclass
from enum import Enum, auto
from itertools import islice

from remontada.imports.parsing.dates import is_full_date
from remontada.imports.parsing.labels import Label, Term, read_label
from remontada.imports.parsing.scores import is_game_count, is_score
from remontada.imports.parsing.tables import Table, TableRow
from remontada.imports.parsing.teams import count_players
from remontada.imports.parsing.words import is_placeholder

_HEADER_SEARCH_ROW_COUNT = 50
_SAMPLE_CELL_COUNT = 50
_MIN_HEADER_CELL_COUNT = 2
_MIN_UNKNOWN_HEADER_CELL_COUNT = 3
_GROUP_TERMS = (Term.TEAM, Term.HOME, Term.AWAY, Term.WINNER, Term.LOSER, Term.SET, Term.SCORE)


class Content(Enum):
    EMPTY = auto()
    DATE = auto()
    SCORE = auto()
    GAME_COUNT = auto()
    PLAYER = auto()
    TEAM = auto()
    BOTH_TEAMS = auto()
    OTHER = auto()


_CONTENT_BY_PLAYER_COUNT = {1: Content.PLAYER, 2: Content.TEAM, 4: Content.BOTH_TEAMS}


@dataclass(frozen=True)
class Column:
    index: int
    header: str
    label: Label
    content: Content
    samples: list[str]


@dataclass(frozen=True)
class Layout:
    columns: list[Column]
    header_rows: list[TableRow]
    data_rows: list[TableRow]


def read_layout(table: Table) -> Layout:
    header_rows = _find_header_rows(table.rows[:_HEADER_SEARCH_ROW_COUNT])
    last_header_line = header_rows[-1].line_number if header_rows else 0
    header_cells = {_fold_cells(row) for row in header_rows}
    data_rows = [
        row
        for row in table.rows
        if (row.line_number > last_header_line or _has_result(row))
        and _fold_cells(row) not in header_cells
    ]
    column_count = max((len(row.cells) for row in [*header_rows, *data_rows]), default=0)
    sampled_rows = [row for row in data_rows if row.count_filled_cells() > 1]

    columns: list[Column] = []
    for index, own_header in enumerate(_join_header_rows(header_rows, column_count)):
        cells = (row.get_cell(index) for row in sampled_rows)
        filled_cells = (cell for cell in cells if cell and not is_placeholder(cell))
        samples = list(islice(filled_cells, _SAMPLE_CELL_COUNT))
        content = _classify_column(samples)
        is_merged = not own_header and columns and _continues_merged_header(columns[-1], content)
        header = columns[-1].header if is_merged else own_header
        columns.append(Column(index, header, read_label(header), content, samples))
    return Layout(columns=columns, header_rows=header_rows, data_rows=data_rows)


def is_result_header(row: TableRow) -> bool:
    """Tell whether the row names both the players and the score of a match."""
    labels = [label for cell in row.cells if (label := read_label(cell)).is_recognized()]
    names_players = any(label.has_any(Term.PLAYER, Term.TEAM, Term.HOME) for label in labels)
    return names_players and any(label.has_any(Term.SCORE, Term.SET) for label in labels)


def _fold_cells(row: TableRow) -> tuple[str, ...]:
    return tuple(cell.casefold() for cell in row.cells)


def _has_result(row: TableRow) -> bool:
    is_wide = row.count_filled_cells() >= _MIN_UNKNOWN_HEADER_CELL_COUNT
    return is_wide and any(is_score(cell) for cell in row.cells)


def _count_header_cells(row: TableRow) -> int:
    if _has_result(row):
        return 0
    return sum(read_label(cell).is_recognized() and not is_game_count(cell) for cell in row.cells)


def _find_header_rows(rows: list[TableRow]) -> list[TableRow]:
    """Return the header row, with the row above or below it if the header has two levels."""
    counts = [_count_header_cells(row) for row in rows]
    if max(counts, default=0) < _MIN_HEADER_CELL_COUNT:
        return _find_unknown_header_row(rows)
    complete_indexes = (index for index, row in enumerate(rows) if is_result_header(row))
    index = next((index for index in complete_indexes if counts[index]), counts.index(max(counts)))
    if index > 0 and _is_header_pair(rows[index - 1], rows[index]):
        return rows[index - 1 : index + 1]
    if index + 1 < len(rows) and _is_header_pair(rows[index], rows[index + 1]):
        return rows[index : index + 2]
    return [rows[index]]


def _is_header_pair(upper: TableRow, lower: TableRow) -> bool:
    is_level = [
        _count_header_cells(row) >= _MIN_HEADER_CELL_COUNT
        and not any(is_full_date(cell) for cell in row.cells)
        for row in (upper, lower)
    ]
    has_merged_cells = any(
        cell and not upper.get_cell(index) for index, cell in enumerate(lower.cells)
    )
    has_repeated_cells = len(set(upper.cells)) < len(upper.cells)
    return all(is_level) and (has_merged_cells or has_repeated_cells) and upper.cells != lower.cells


def _find_unknown_header_row(rows: list[TableRow]) -> list[TableRow]:
    """Return the first wide row if it holds only words, as a header in another language does."""
    for row in rows:
        if row.count_filled_cells() >= _MIN_UNKNOWN_HEADER_CELL_COUNT:
            return [] if any(cell[:1].isdigit() for cell in row.cells) else [row]
    return []


def _join_header_rows(header_rows: list[TableRow], column_count: int) -> list[str]:
    if len(header_rows) < 2:
        return [
            header_rows[0].get_cell(index) if header_rows else "" for index in range(column_count)
        ]
    upper, lower = header_rows
    headers: list[str] = []
    group = ""
    for index in range(column_count):
        detail = lower.get_cell(index)
        is_in_group = read_label(detail).is_recognized() and read_label(group).has_any(
            *_GROUP_TERMS
        )
        group = upper.get_cell(index) or (group if is_in_group else "")
        # A group that means nothing to the importer would hide the meaning of its details.
        is_group_shown = not detail or read_label(group).is_recognized()
        headers.append(f"{group} {detail}".strip() if is_group_shown else detail)
    return headers


def _continues_merged_header(previous: Column, content: Content) -> bool:
    """A header merged over several columns is stored in the first one only."""
    is_same_content = content is previous.content and content is not Content.EMPTY
    return is_same_content and previous.label.has_any(*_GROUP_TERMS, Term.SETS)


def _classify_column(samples: list[str]) -> Content:
    counts = Counter(_classify_cell(cell) for cell in samples)
    # Refused scores take many forms, so a column of scores may have few that look like one.
    if counts[Content.SCORE] and 3 * counts[Content.SCORE] >= len(samples):
        return Content.SCORE
    return counts.most_common(1)[0][0] if counts else Content.EMPTY


def _classify_cell(cell: str) -> Content:
    if is_game_count(cell):
        return Content.GAME_COUNT
    if is_full_date(cell):
        return Content.DATE
    if is_score(cell):
        return Content.SCORE
    if re.search(r"[^\W\d_]", cell):
        return _CONTENT_BY_PLAYER_COUNT[count_players(cell)]
    return Content.OTHER
