"""Reads CSV and TSV files."""

import csv
import io
import re
from collections.abc import Iterator
from itertools import islice

import charset_normalizer

from remontada.imports.errors import UnclosedQuoteError, UnreadableFileError
from remontada.imports.parsing.tables import Table, collect_rows

# In order of preference: a comma is the most likely to occur inside a cell.
_DELIMITERS = "\t;|,"
# The default of 0.2 mistakes a short list of accented names for binary data.
_MAX_NOISE = 0.5
_SAMPLE_LINE_COUNT = 200
_MIN_RESULT_CELL_COUNT = 3


def read_delimited_table(data: bytes, *, row_limit: int) -> Table:
    encodings = ["utf_8", "utf_16", "cp1252"]
    decoded = charset_normalizer.from_bytes(
        data, cp_isolation=encodings, threshold=_MAX_NOISE
    ).best()
    if decoded is None:
        raise UnreadableFileError
    text = str(decoded)
    lines = _read_lines(text, _detect_delimiter(text))
    return Table(name="", rows=collect_rows(lines, row_limit=row_limit))


def _detect_delimiter(text: str) -> str:
    """Return the delimiter that splits the most lines. csv.Sniffer fails on title rows."""
    filled_lines = (line for line in io.StringIO(text, newline=None) if line.strip())
    sample = [re.sub('"[^"]*"', "", line) for line in islice(filled_lines, _SAMPLE_LINE_COUNT)]

    def count_split_lines(delimiter: str) -> tuple[int, int]:
        cell_counts = [line.count(delimiter) + 1 for line in sample]
        return (
            sum(cell_count >= _MIN_RESULT_CELL_COUNT for cell_count in cell_counts),
            sum(cell_count > 1 for cell_count in cell_counts),
        )

    return max(_DELIMITERS, key=count_split_lines)


def _read_lines(text: str, delimiter: str) -> Iterator[tuple[int, list[str]]]:
    reader = csv.reader(io.StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True)
    line_number = 1
    try:
        for cells in reader:
            is_multiline = reader.line_num > line_number
            if is_multiline and any(_contains_result_row(cell, delimiter) for cell in cells):
                raise UnclosedQuoteError(line_number=line_number)
            if cells:
                yield line_number, cells
            line_number = reader.line_num + 1
    except csv.Error as error:
        # The reader raises only when a cell exceeds its size limit, as after an unclosed quote.
        if reader.line_num > line_number:
            raise UnclosedQuoteError(line_number=line_number) from error
        raise UnreadableFileError from error


def _contains_result_row(cell: str, delimiter: str) -> bool:
    """Tell the rows that an unclosed quote has absorbed from a note of several lines."""
    return any(
        line.count(delimiter) + 1 >= _MIN_RESULT_CELL_COUNT and re.search(r"\d\W+\d", line)
        for line in cell.split("\n")[1:]
    )
