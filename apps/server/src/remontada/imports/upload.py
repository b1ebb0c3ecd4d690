from dataclasses import dataclass
from urllib.parse import unquote
from uuid import UUID
from zoneinfo import ZoneInfo

from remontada.auth.dependencies import AuthenticatedCaller
from remontada.core.body_limits import read_upload
from remontada.core.clock import get_current_time
from remontada.core.text import CONTROL_CHARACTER_PATTERN
from remontada.exports.results import get_time_zone
from remontada.imports.parsing.questions import Question, Questionnaire
from remontada.imports.parsing.spreadsheet import Spreadsheet, parse_spreadsheet
from remontada.imports.schemas import ImportOptions, ImportUpload
from remontada.leagues.access import get_admin_league

MAX_FILE_NAME_LENGTH = 100


@dataclass(frozen=True)
class ParsedUpload:
    file_name: str
    options: ImportOptions
    time_zone: ZoneInfo
    spreadsheet: Spreadsheet
    questions: list[Question]


def parse_upload(
    caller: AuthenticatedCaller, *, league_id: UUID, form: ImportUpload
) -> ParsedUpload:
    """Check the caller, then parse outside any transaction, which would hold a connection."""
    with caller.begin() as context:
        get_admin_league(context.session, league_id=league_id, player_id=context.player_id)
        time_zone = get_time_zone(context.session, player_id=context.player_id)

    options = form.options
    questionnaire = Questionnaire(
        answers={answer.kind: answer.value for answer in options.answers},
        locale=caller.locale,
        today=get_current_time().astimezone(time_zone).date(),
    )
    spreadsheet = parse_spreadsheet(
        read_upload(form.file, caller.settings.max_import_bytes),
        chosen_roles=None
        if options.column_roles is None
        else dict(enumerate(options.column_roles)),
        questionnaire=questionnaire,
        row_limit=caller.settings.max_import_rows,
    )
    # React Native percent-encodes the name of a multipart file.
    decoded_name = unquote(form.file.filename or "")
    file_name = CONTROL_CHARACTER_PATTERN.sub("", decoded_name)[:MAX_FILE_NAME_LENGTH]
    return ParsedUpload(file_name, options, time_zone, spreadsheet, questionnaire.questions)
