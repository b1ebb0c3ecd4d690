"""Spreadsheets: building them, parsing them without a database, and importing them."""

import io
import json
from dataclasses import dataclass
from datetime import date

import openpyxl

from remontada.core.localization import Locale
from remontada.imports.parsing.questions import Questionnaire
from remontada.imports.parsing.spreadsheet import parse_spreadsheet
from tests.support.players import read_json

HEADER = "date,team_a_player_1,team_a_player_2,team_b_player_1,team_b_player_2,score"
TODAY = date(2026, 10, 1)


def build_csv(*lines):
    return "\n".join([HEADER, *lines])


def build_workbook(**sheets):
    """Return an .xlsx file with one sheet per keyword, each a list of rows."""
    workbook = openpyxl.Workbook()
    workbook.remove(workbook.active)
    for name, rows in sheets.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def encode_file(content):
    return content.encode() if isinstance(content, str) else content


@dataclass
class ParsedFile:
    rows: list
    questions: list
    role_problem: object

    @property
    def results(self):
        """(date, names, sets) per row, or the error code of a refused row."""
        return [
            row.error.code
            if row.error
            else (row.played_on and row.played_on.isoformat(), row.names, list(row.sets))
            for row in self.rows
        ]

    @property
    def dates(self):
        return [row.played_on and row.played_on.isoformat() for row in self.rows]

    @property
    def open_questions(self):
        return [question.kind for question in self.questions if question.answer is None]


def parse_file(content, *, roles=None, row_limit=100, **answers):
    questionnaire = Questionnaire(answers=answers, locale=Locale.EN, today=TODAY)
    spreadsheet = parse_spreadsheet(
        encode_file(content), chosen_roles=roles, questionnaire=questionnaire, row_limit=row_limit
    )
    return ParsedFile(spreadsheet.rows, questionnaire.questions, spreadsheet.role_problem)


def post_file(player, path, content, **options):
    """`options` are the camelCase fields of ImportOptions."""
    files = {"file": ("results.csv", encode_file(content))}
    return player.post(path, files=files, data={"options": json.dumps(options)})


def preview_import(league, content, **options):
    return read_json(post_file(league.admin, f"{league.path}/imports/preview", content, **options))


def post_import(league, content, **options):
    return post_file(league.admin, f"{league.path}/imports", content, **options)


def import_file(league, content, **options):
    return read_json(post_import(league, content, **options))


def undo_import(league, match_import):
    return league.admin.delete(f"{league.path}/imports/{match_import['id']}")
