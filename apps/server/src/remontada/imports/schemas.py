from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import BeforeValidator, Field
from pydantic_core import from_json

from remontada.core.pagination import Page
from remontada.core.schemas import ApiModel, NonNegativeInt32
from remontada.core.text import DisplayName, SeasonName
from remontada.imports.parsing.questions import ImportQuestionKind
from remontada.imports.parsing.roles import ColumnRole
from remontada.imports.parsing.row_errors import RowErrorCode
from remontada.imports.parsing.tables import MAX_CELL_LENGTH, MAX_COLUMN_COUNT
from remontada.matches.schemas import SetScore
from remontada.players.summaries import PlayerSummary

CellText = Annotated[str, Field(max_length=MAX_CELL_LENGTH)]


class ImportNameChoice(ApiModel):
    """Maps a name in the file to `playerId` or, without one, to a new guest called `guestName`.

    Names with the same `playerId` or the same `guestName` become one player.
    """

    name: CellText
    player_id: UUID | None = None
    guest_name: DisplayName | None = None


class ImportAnswer(ApiModel):
    kind: ImportQuestionKind
    value: CellText


class ImportOptions(ApiModel):
    """The admin's edits so far. Send the same file and options to the preview and the import."""

    past_season_name: SeasonName | None = Field(
        default=None, description="Import into a new closed season instead of the active one."
    )
    column_roles: list[ColumnRole] | None = Field(
        default=None,
        max_length=MAX_COLUMN_COUNT,
        description="The role of each column, by index. Null uses the detected roles.",
    )
    answers: list[ImportAnswer] = Field(default_factory=list)
    name_choices: list[ImportNameChoice] = Field(default_factory=list)
    row_limit: NonNegativeInt32 | None = Field(
        default=None,
        description="How many rows without an error the preview returns. Null returns all.",
    )


def decode_json_field(value: object) -> object:
    return from_json(value) if isinstance(value, str) else value


class ImportUpload(ApiModel):
    """A multipart form. The `options` field holds JSON."""

    file: UploadFile
    options: Annotated[ImportOptions, BeforeValidator(decode_json_field)] = Field(
        default_factory=ImportOptions
    )


class ImportColumn(ApiModel):
    index: int
    header: str
    samples: list[str]
    role: ColumnRole


class ImportChoice(ApiModel):
    value: str
    label: str


class ImportQuestion(ApiModel):
    """Answer with the `value` of a choice. `default_date` has no choices and takes YYYY-MM-DD."""

    kind: ImportQuestionKind
    message: str
    choices: list[ImportChoice]
    answer: str | None


class ImportName(ApiModel):
    """A name in the file. It has exactly one of `player`, `guestName` and `error`."""

    name: str
    row_count: int
    player: PlayerSummary | None
    guest_name: str | None
    error: str | None
    suggested_player_ids: list[UUID]


class ImportRowStatus(StrEnum):
    NEW = "new"
    DUPLICATE = "duplicate"
    REFUSED = "refused"


class ImportRow(ApiModel):
    """A refused row carries whichever of its parts were readable."""

    line_number: int
    status: ImportRowStatus
    played_on: date | None
    team_a: list[str]
    team_b: list[str]
    sets: list[SetScore]
    error: str | None
    error_code: RowErrorCode | None


class ImportStanding(ApiModel):
    """`player` is null for a guest that the import would create."""

    rank: int
    name: str
    player: PlayerSummary | None
    rating: int
    played: int
    won: int
    game_difference: int


class ImportPreview(ApiModel):
    blocker: str | None = Field(description="What to do before importing. Null when ready.")
    questions: list[ImportQuestion]
    columns: list[ImportColumn]
    column_error: str | None = Field(description="While set, rows and names are empty.")
    new_match_count: int
    duplicate_count: int
    refused_count: int
    new_guest_count: int
    first_played_on: date | None
    last_played_on: date | None
    names: list[ImportName]
    players: list[PlayerSummary] = Field(description="Everyone that a name can be mapped to.")
    rows: list[ImportRow] = Field(description="Every refused row, and `rowLimit` other rows.")
    standings: list[ImportStanding]


class ImportSummary(ApiModel):
    id: UUID
    file_name: str
    season_id: UUID
    season_name: str
    has_created_season: bool
    match_count: int
    created_at: datetime
    can_undo: bool


class ImportPage(Page[ImportSummary]):
    pass
