"""The grid of text cells that both file formats are read into."""

import re
import unicodedata
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from remontada.imports.errors import TooManyRowsError

MAX_COLUMN_COUNT = 100
MAX_CELL_LENGTH = 200
# Titles, headers and notes do not count against the row limit, up to this many.
MAX_HEADING_ROW_COUNT = 500

# Control characters, the soft hyphen, zero-width spaces, direction marks and stray BOMs.
_INVISIBLE_CHARACTERS = re.compile("[\x00-\x08\x0e-\x1b\x7f-\x9f\xad\u200b\u200e\u200f\ufeff]")


@dataclass(frozen=True, slots=True)
class TableRow:
    line_number: int
    cells: tuple[str, ...]

    def get_cell(self, index: int) -> str:
        return self.cells[index] if index < len(self.cells) else ""

    def count_filled_cells(self) -> int:
        return len(self.cells) - self.cells.count("")


@dataclass(frozen=True)
class Table:
    """The non-empty rows of a text file (`name` is empty) or of one worksheet."""

    name: str
    rows: list[TableRow]


def collect_rows(lines: Iterable[tuple[int, Sequence[str]]], *, row_limit: int) -> list[TableRow]:
    """Return the non-empty rows of (line number, cells) pairs, with each cell cleaned."""
    rows: list[TableRow] = []
    for line_number, raw_cells in lines:
        cells = [_clean_cell(cell) if cell else "" for cell in raw_cells[:MAX_COLUMN_COUNT]]
        while cells and not cells[-1]:
            cells.pop()
        if cells:
            rows.append(TableRow(line_number, tuple(cells)))
        if len(rows) > row_limit + MAX_HEADING_ROW_COUNT:
            raise TooManyRowsError(limit=row_limit)
    return rows


def _clean_cell(text: str) -> str:
    """Collapse whitespace but keep line breaks, which can separate two partners."""
    # Cut first: every cell of a workbook can refer to one shared string of several megabytes.
    visible_text = _INVISIBLE_CHARACTERS.sub("", text[:MAX_CELL_LENGTH])
    lines = (" ".join(line.split()) for line in visible_text.splitlines())
    cleaned = unicodedata.normalize("NFC", "\n".join(line for line in lines if line))
    return cleaned[:MAX_CELL_LENGTH]
