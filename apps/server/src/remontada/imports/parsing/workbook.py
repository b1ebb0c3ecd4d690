"""Reads .xlsx workbooks with bounded memory."""

import io
import warnings
from collections.abc import Iterable, Iterator
from contextlib import closing
from datetime import datetime
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

import openpyxl

from remontada.core.errors import ApiError
from remontada.imports.errors import UnreadableFileError, WorkbookTooLargeError
from remontada.imports.parsing.tables import MAX_COLUMN_COUNT, Table, collect_rows

ZIP_SIGNATURE = b"PK\x03\x04"

MAX_UNCOMPRESSED_BYTES = 24 * 1024 * 1024
# openpyxl's memory follows the number of XML tags. 10,000 rows of 20 cells have about 800,000.
MAX_CELL_TAG_COUNT = 1_000_000
# Styles and other metadata become Python objects, which cost far more per tag than cells.
MAX_METADATA_TAG_COUNT = 50_000
MAX_SHEET_COUNT = 50
MAX_TOTAL_ROW_COUNT = 50_000
# Empty rows take no space in the file, but each one is an iteration.
MAX_LINE_NUMBER = 100_000

_CELL_PARTS = ("xl/worksheets/", "xl/sharedStrings", "xl/calcChain", "xl/pivotCache/", "xl/media/")

# The warnings name features that only matter when a workbook is saved again.
warnings.filterwarnings("ignore", category=UserWarning, module="openpyxl")


def read_workbook_tables(data: bytes, *, row_limit: int) -> list[Table]:
    """Return one table per visible worksheet, with the stored results of formulas."""
    try:
        _check_archive_size(data)
        return _read_sheets(data, row_limit=row_limit)
    except ApiError:
        raise
    except Exception as error:
        # zipfile, the XML parser and openpyxl have no common error type for a damaged file.
        raise UnreadableFileError from error


def _check_archive_size(data: bytes) -> None:
    cell_tag_count = metadata_tag_count = 0
    with ZipFile(io.BytesIO(data)) as archive:
        parts = archive.infolist()
        if any(part.compress_type not in (ZIP_STORED, ZIP_DEFLATED) for part in parts):
            raise UnreadableFileError
        if sum(part.file_size for part in parts) > MAX_UNCOMPRESSED_BYTES:
            raise WorkbookTooLargeError
        for part in parts:
            with archive.open(part) as stream:
                # An explicit size bounds decompression when the declared size is false.
                tag_count = stream.read(part.file_size).count(b"<")
            if part.filename.startswith(_CELL_PARTS):
                cell_tag_count += tag_count
            else:
                metadata_tag_count += tag_count
    if cell_tag_count > MAX_CELL_TAG_COUNT or metadata_tag_count > MAX_METADATA_TAG_COUNT:
        raise WorkbookTooLargeError


def _read_sheets(data: bytes, *, row_limit: int) -> list[Table]:
    stream = io.BytesIO(data)
    tables: list[Table] = []
    with closing(
        openpyxl.load_workbook(stream, read_only=True, data_only=True, keep_links=False)
    ) as workbook:
        if len(workbook.worksheets) > MAX_SHEET_COUNT:
            raise WorkbookTooLargeError
        for sheet in workbook.worksheets:
            if sheet.sheet_state != "visible":
                continue
            # Explicit bounds, because some programs store wrong dimensions.
            values = sheet.iter_rows(
                max_row=MAX_LINE_NUMBER + 1, max_col=MAX_COLUMN_COUNT, values_only=True
            )
            rows = collect_rows(_format_lines(values), row_limit=row_limit)
            tables.append(Table(name=sheet.title, rows=rows))
            if sum(len(table.rows) for table in tables) > MAX_TOTAL_ROW_COUNT:
                raise WorkbookTooLargeError
    return tables


def _format_lines(lines: Iterable[tuple[object, ...]]) -> Iterator[tuple[int, list[str]]]:
    for line_number, values in enumerate(lines, start=1):
        if line_number > MAX_LINE_NUMBER:
            raise WorkbookTooLargeError
        if values.count(None) < len(values):
            yield line_number, ["" if value is None else _format_value(value) for value in values]


def _format_value(value: object) -> str:
    if isinstance(value, datetime):
        return value.date().isoformat()
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    return str(value)
