from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File

from remontada.auth.dependencies import Caller
from remontada.core.body_limits import BodyTooLargeError
from remontada.core.errors import declare_errors
from remontada.core.pagination import PageQuery
from remontada.guests.service import lock_admin_league
from remontada.imports import errors, service
from remontada.imports.plan import build_plan
from remontada.imports.preview import build_preview
from remontada.imports.schemas import ImportPage, ImportPreview, ImportSummary, ImportUpload
from remontada.imports.upload import parse_upload
from remontada.leagues.access import get_admin_league
from remontada.leagues.errors import ADMIN_ERRORS

router = APIRouter(prefix="/leagues/{league_id}/imports", tags=["imports"])

UPLOAD_ERRORS = (
    *ADMIN_ERRORS,
    BodyTooLargeError,
    errors.WorkbookTooLargeError,
    errors.TooManyRowsError,
    errors.TooManyNamesError,
    errors.UnreadableFileError,
    errors.EmptyFileError,
    errors.UnclosedQuoteError,
    errors.SecondTableError,
    errors.ImportPlayerNotFoundError,
)

UploadForm = Annotated[ImportUpload, File()]


@router.post("/preview", responses=declare_errors(*UPLOAD_ERRORS))
def preview_import(league_id: UUID, form: UploadForm, caller: Caller) -> ImportPreview:
    """Show what importing the file with these options would store. Stores nothing."""
    upload = parse_upload(caller, league_id=league_id, form=form)
    with caller.begin() as context:
        plan = build_plan(context, league_id=league_id, upload=upload)
        return build_preview(context, league_id=league_id, plan=plan)


@router.post(
    "", status_code=201, responses=declare_errors(*UPLOAD_ERRORS, errors.ImportNotReadyError)
)
def create_import(league_id: UUID, form: UploadForm, caller: Caller) -> ImportSummary:
    """Store the rows that the preview marks as new. Refused while the preview has a blocker."""
    upload = parse_upload(caller, league_id=league_id, form=form)
    with caller.begin() as context:
        league = lock_admin_league(context, league_id=league_id)
        plan = build_plan(context, league_id=league_id, upload=upload)
        return service.store_import(context, league=league, plan=plan)


@router.get("", responses=declare_errors(*ADMIN_ERRORS))
def list_imports(league_id: UUID, page: PageQuery, caller: Caller) -> ImportPage:
    with caller.begin() as context:
        get_admin_league(context.session, league_id=league_id, player_id=context.player_id)
        return service.list_imports(context.session, league_id=league_id, page=page)


@router.delete(
    "/{import_id}",
    status_code=204,
    responses=declare_errors(
        *ADMIN_ERRORS, errors.ImportNotFoundError, errors.ImportSeasonClosedError
    ),
)
def undo_import(league_id: UUID, import_id: UUID, caller: Caller) -> None:
    with caller.begin() as context:
        league = lock_admin_league(context, league_id=league_id)
        service.undo_import(context.session, league=league, import_id=import_id)
