from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from remontada.auth.dependencies import Caller
from remontada.clubs.errors import UnknownClubError
from remontada.core.errors import declare_errors
from remontada.core.pagination import PageQuery
from remontada.core.rate_limits import RateLimitedError
from remontada.leagues.errors import MEMBER_ERRORS
from remontada.matches.errors import (
    MatchNotFoundError,
    PlayerNotEligibleError,
    PlayerNotMemberError,
)
from remontada.matches.schemas import MatchDetail, MatchPage
from remontada.matches.views import build_match_detail
from remontada.players.locks import block_account_deletions
from remontada.reminders import service as reminders
from remontada.scheduling import errors, lists, responses, service
from remontada.scheduling.schemas import (
    AcknowledgeRemindersRequest,
    ReminderPage,
    ScheduleMatchRequest,
    ScheduleRequest,
)

MATCH_ERRORS = (MatchNotFoundError, errors.MatchNotScheduledError)
SCHEDULE_ERRORS = (
    UnknownClubError,
    PlayerNotEligibleError,
    PlayerNotMemberError,
    errors.InvitationBlockedError,
    errors.OrganiserMissingError,
    errors.RepeatedPlayerError,
    errors.ScheduledInPastError,
    errors.ScheduledTooFarError,
)

router = APIRouter(tags=["scheduling"])


@router.post(
    "/scheduled-matches",
    status_code=201,
    responses=declare_errors(
        *MEMBER_ERRORS,
        *SCHEDULE_ERRORS,
        errors.TooFewPlayersError,
        errors.MatchIdInUseError,
        RateLimitedError,
    ),
)
def schedule_match(request: ScheduleMatchRequest, caller: Caller) -> MatchDetail:
    with caller.begin() as context:
        block_account_deletions(context.session, request.player_ids)
        return build_match_detail(context, service.schedule_match(context, request=request))


@router.get("/scheduled-matches", responses=declare_errors(*MEMBER_ERRORS))
def list_scheduled_matches(
    caller: Caller,
    page: PageQuery,
    league_id: Annotated[UUID | None, Query(alias="leagueId")] = None,
) -> MatchPage:
    """The viewer's matches or a league's, earliest first. Past ones are waiting for a result."""
    with caller.begin() as context:
        return lists.list_scheduled_matches(context, league_id=league_id, page=page)


@router.put(
    "/scheduled-matches/{match_id}",
    responses=declare_errors(*MATCH_ERRORS, *SCHEDULE_ERRORS, errors.OrganiserRequiredError),
)
def update_scheduled_match(match_id: UUID, request: ScheduleRequest, caller: Caller) -> MatchDetail:
    with caller.begin() as context:
        block_account_deletions(context.session, request.player_ids)
        match = service.lock_scheduled_match(context, match_id=match_id)
        service.update_scheduled_match(context, match=match, request=request)
        return build_match_detail(context, match)


@router.post(
    "/scheduled-matches/{match_id}/accept",
    responses=declare_errors(*MATCH_ERRORS, errors.NotInvitedError),
)
def accept_invitation(match_id: UUID, caller: Caller) -> MatchDetail:
    with caller.begin() as context:
        match = service.lock_scheduled_match(context, match_id=match_id)
        responses.accept_invitation(context.session, match=match, player_id=context.player_id)
        return build_match_detail(context, match)


@router.post(
    "/scheduled-matches/{match_id}/decline",
    responses=declare_errors(
        *MATCH_ERRORS, errors.NotInvitedError, errors.OrganiserCannotDeclineError
    ),
)
def decline_invitation(match_id: UUID, caller: Caller) -> MatchDetail:
    with caller.begin() as context:
        match = service.lock_scheduled_match(context, match_id=match_id)
        responses.decline_invitation(context.session, match=match, player_id=context.player_id)
        return build_match_detail(context, match)


@router.post(
    "/scheduled-matches/{match_id}/join",
    responses=declare_errors(
        *MATCH_ERRORS,
        errors.NotInvitedError,
        errors.NoOpenSlotError,
        errors.MatchAlreadyStartedError,
    ),
)
def take_open_slot(match_id: UUID, caller: Caller) -> MatchDetail:
    with caller.begin() as context:
        match = service.lock_scheduled_match(context, match_id=match_id)
        responses.take_open_slot(context.session, match=match, player_id=context.player_id)
        return build_match_detail(context, match)


@router.get("/reminders")
def list_reminders(caller: Caller, page: PageQuery) -> ReminderPage:
    """The reminders that have yet to fire, nearest first."""
    with caller.begin() as context:
        return lists.list_reminders(context, page=page)


@router.post("/reminders/acknowledge", status_code=204)
def acknowledge_reminders(request: AcknowledgeRemindersRequest, caller: Caller) -> None:
    """Reports the reminders that this device has scheduled, so that they are not emailed."""
    with caller.begin() as context:
        reminders.acknowledge_reminders(
            context.session,
            player_id=context.player_id,
            session_id=context.session_id,
            fire_times={reminder.match_id: reminder.fire_at for reminder in request.reminders},
        )
