"""Turns an uploaded file into rows. It has no I/O and knows nothing of the league."""

from dataclasses import dataclass

from remontada.core.localization import LocalizedText
from remontada.imports.errors import EmptyFileError, TooManyRowsError
from remontada.imports.parsing.columns import Column, Layout, read_layout
from remontada.imports.parsing.delimited import read_delimited_table
from remontada.imports.parsing.detection import detect_roles
from remontada.imports.parsing.questions import Questionnaire
from remontada.imports.parsing.roles import RoleMap, find_role_problem
from remontada.imports.parsing.row_dates import assign_dates
from remontada.imports.parsing.rows import ParsedRow, RowReader
from remontada.imports.parsing.tables import Table
from remontada.imports.parsing.workbook import ZIP_SIGNATURE, read_workbook_tables


@dataclass(frozen=True)
class Spreadsheet:
    """`rows` is empty while there is a `role_problem`."""

    columns: list[Column]
    roles: RoleMap
    role_problem: LocalizedText | None
    rows: list[ParsedRow]


def parse_spreadsheet(
    data: bytes, *, chosen_roles: RoleMap | None, questionnaire: Questionnaire, row_limit: int
) -> Spreadsheet:
    """Read a CSV, TSV or .xlsx file. `chosen_roles` replaces the detected column roles."""
    if data.startswith(ZIP_SIGNATURE):
        tables = read_workbook_tables(data, row_limit=row_limit)
    else:
        tables = [read_delimited_table(data, row_limit=row_limit)]
    layout = _choose_layout(tables, questionnaire)

    detection = detect_roles(layout.columns)
    roles: RoleMap = detection.roles
    if chosen_roles is not None:
        column_count = len(layout.columns)
        roles = {index: role for index, role in chosen_roles.items() if index < column_count}
    role_problem = find_role_problem(roles)
    if role_problem is not None:
        return Spreadsheet(layout.columns, roles, role_problem, rows=[])
    if chosen_roles is None and detection.is_guess:
        questionnaire.ask_columns()

    rows = RowReader(layout, roles).read_rows()
    if len(rows) > row_limit:
        raise TooManyRowsError(limit=row_limit)
    assign_dates(rows, questionnaire)
    return Spreadsheet(layout.columns, roles, role_problem=None, rows=rows)


def _choose_layout(tables: list[Table], questionnaire: Questionnaire) -> Layout:
    """Return the sheet with results. Until the admin chooses among several, it is the first."""
    layouts = {table.name: layout for table in tables if (layout := read_layout(table)).data_rows}
    if not layouts:
        raise EmptyFileError
    result_sheet_names = [
        name
        for name, layout in layouts.items()
        if find_role_problem(detect_roles(layout.columns).roles) is None
    ]
    sheet_names = result_sheet_names or list(layouts)
    chosen_name = questionnaire.ask_sheet(sheet_names) if len(sheet_names) > 1 else None
    return layouts[chosen_name or sheet_names[0]]
