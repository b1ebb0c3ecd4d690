from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from remontada.auth.dependencies import Caller
from remontada.clubs.errors import UnknownClubError
from remontada.core.errors import declare_errors
from remontada.core.pagination import PageQuery
from remontada.core.rate_limits import RateLimitedError
from remontada.core.threads import dispatch_once
from remontada.leagues.errors import SeasonNotFoundError
from remontada.matches import confirmation, deletion, errors, lists, options, submission
from remontada.matches.access import get_visible_match
from remontada.matches.schemas import (
    ConfirmMatchRequest,
    DisputeMatchRequest,
    LogMatchRequest,
    MatchDetail,
    MatchOptions,
    MatchPage,
    MatchPreview,
    MatchResultInput,
    ResubmitMatchRequest,
)
from remontada.matches.views import build_match_detail
from remontada.players.errors import PlayerNotFoundError

router = APIRouter(tags=["matches"])

RESULT_ERRORS = (
    SeasonNotFoundError,
    UnknownClubError,
    errors.SeasonClosedError,
    errors.SetCountError,
    errors.InvalidSetError,
    errors.TiedSetsError,
    errors.RepeatedPlayerError,
    errors.LoggerNotPlayingError,
    errors.PlayerNotMemberError,
    errors.PlayerNotEligibleError,
    errors.PlayedTooLongAgoError,
    errors.PlayedInFutureError,
)
SUBMISSION_ERRORS = (
    *RESULT_ERRORS,
    errors.MatchNotFoundError,
    errors.MatchDuplicateError,
    errors.MatchCancelledError,
)
ANSWER_ERRORS = (
    errors.MatchNotFoundError,
    errors.OpponentRequiredError,
    errors.MatchWithoutResultError,
    errors.MatchCancelledError,
    errors.StaleRevisionError,
)


@router.post(
    "/matches",
    responses=declare_errors(*SUBMISSION_ERRORS, errors.ParticipantRequiredError, RateLimitedError),
)
@dispatch_once
def log_match(request: LogMatchRequest, caller: Caller) -> MatchDetail:
    """Log a result, or convert a scheduled match. A resend returns the stored match."""
    with caller.begin() as context:
        return build_match_detail(context, submission.log_match(context, request))


@router.post("/matches/preview", responses=declare_errors(*RESULT_ERRORS))
def preview_match(request: MatchResultInput, caller: Caller) -> MatchPreview:
    with caller.begin() as context:
        return submission.preview_match(context.session, request, logger_id=context.player_id)


@router.get("/matches")
def list_own_matches(page: PageQuery, caller: Caller) -> MatchPage:
    with caller.begin() as context:
        return lists.list_own_matches(context, page)


@router.get("/match-options")
def get_match_form_options(caller: Caller) -> MatchOptions:
    with caller.begin() as context:
        return options.get_match_options(context)


@router.get("/matches/{match_id}", responses=declare_errors(errors.MatchNotFoundError))
def get_match(match_id: UUID, caller: Caller) -> MatchDetail:
    with caller.begin() as context:
        match = get_visible_match(context.session, match_id=match_id, player_id=context.player_id)
        return build_match_detail(context, match)


@router.put(
    "/matches/{match_id}",
    responses=declare_errors(
        *SUBMISSION_ERRORS,
        errors.LoggerRequiredError,
        errors.MatchConfirmedError,
        errors.StaleRevisionError,
    ),
)
def resubmit_match(match_id: UUID, request: ResubmitMatchRequest, caller: Caller) -> MatchDetail:
    with caller.begin() as context:
        match = submission.resubmit_match(
            context.session, request, match_id=match_id, logger_id=context.player_id
        )
        return build_match_detail(context, match)


@router.delete(
    "/matches/{match_id}",
    status_code=204,
    responses=declare_errors(
        errors.MatchNotFoundError, errors.DeletionNotAllowedError, errors.SeasonFrozenError
    ),
)
def delete_match(match_id: UUID, caller: Caller) -> None:
    """Delete a result, or cancel a scheduled match."""
    with caller.begin() as context:
        deletion.delete_match(context.session, match_id=match_id, player_id=context.player_id)


@router.post(
    "/matches/{match_id}/confirm",
    responses=declare_errors(*ANSWER_ERRORS, errors.MatchDisputedError),
)
@dispatch_once
def confirm_match(match_id: UUID, request: ConfirmMatchRequest, caller: Caller) -> MatchDetail:
    with caller.begin() as context:
        match = confirmation.confirm_match(
            context.session,
            match_id=match_id,
            player_id=context.player_id,
            revision=request.revision,
        )
        return build_match_detail(context, match)


@router.post(
    "/matches/{match_id}/dispute",
    responses=declare_errors(
        *ANSWER_ERRORS,
        errors.MatchConfirmedError,
        errors.DisputeExpiredError,
        errors.SeasonFrozenError,
    ),
)
def dispute_match(match_id: UUID, request: DisputeMatchRequest, caller: Caller) -> MatchDetail:
    with caller.begin() as context:
        match = confirmation.dispute_match(
            context.session,
            match_id=match_id,
            player_id=context.player_id,
            revision=request.revision,
            reason=request.reason,
        )
        return build_match_detail(context, match)


@router.get("/seasons/{season_id}/matches", responses=declare_errors(SeasonNotFoundError))
def list_season_matches(
    season_id: UUID, page: PageQuery, caller: Caller, unresolved: bool = False
) -> MatchPage:
    with caller.begin() as context:
        return lists.list_season_matches(
            context, page, season_id=season_id, is_unresolved_only=unresolved
        )


@router.get(
    "/players/{player_id}/matches",
    responses=declare_errors(PlayerNotFoundError, SeasonNotFoundError),
)
def list_player_matches(
    player_id: UUID,
    page: PageQuery,
    caller: Caller,
    season_id: Annotated[UUID | None, Query(alias="seasonId")] = None,
) -> MatchPage:
    with caller.begin() as context:
        return lists.list_player_matches(context, page, player_id=player_id, season_id=season_id)
