"""The CSV dialect of every export, which the importer reads back."""

import csv
import io
import re
from collections.abc import Iterable, Sequence

CsvRow = Sequence[str | int | float | None]

# A spreadsheet evaluates a cell that starts with one of these characters. Text that already has
# apostrophes in front gets one more, so that removing one always restores the original.
_FORMULA_START = re.compile(r"'*[=+\-@\t\r]")


def encode_csv(rows: Iterable[CsvRow]) -> bytes:
    """Return UTF-8 with a BOM, without which Excel misreads accents."""
    output = io.StringIO()
    csv.writer(output).writerows(
        [_escape_text(cell) if isinstance(cell, str) else cell for cell in row] for row in rows
    )
    return output.getvalue().encode("utf-8-sig")


def unescape_text(cell: str) -> str:
    return cell.removeprefix("'") if _FORMULA_START.match(cell) else cell


def _escape_text(text: str) -> str:
    return f"'{text}" if _FORMULA_START.match(text) else text
