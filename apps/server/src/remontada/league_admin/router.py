from uuid import UUID

from fastapi import APIRouter

from remontada.auth.dependencies import Caller, RequestContext
from remontada.clubs.errors import UnknownClubError
from remontada.core.errors import declare_errors
from remontada.league_admin import deletion, departures, seasons
from remontada.leagues import memberships, service
from remontada.leagues.access import LeagueLock, get_admin_league
from remontada.leagues.errors import (
    ADMIN_ERRORS,
    AdminCannotLeaveError,
    InvalidAdminError,
    JoinRequestNotFoundError,
    LeagueFullError,
    LeagueNotFoundError,
    MemberNotFoundError,
    SeasonAlreadyEndedError,
)
from remontada.leagues.invites import generate_invite_code
from remontada.leagues.models import League
from remontada.leagues.schemas import (
    LeagueDetail,
    SeasonView,
    StartSeasonRequest,
    TransferAdminRequest,
    UpdateLeagueRequest,
)
from remontada.leagues.summaries import build_league_detail, build_season_view
from remontada.ratings.lock import acquire_rating_lock

router = APIRouter(prefix="/leagues/{league_id}", tags=["leagues"])


@router.patch("", responses=declare_errors(*ADMIN_ERRORS, UnknownClubError))
def update_league(league_id: UUID, request: UpdateLeagueRequest, caller: Caller) -> LeagueDetail:
    with caller.begin() as context:
        league = _lock_own_league(context, league_id)
        service.update_league(context.session, league=league, request=request)
        return build_league_detail(context, league)


@router.delete("", status_code=204, responses=declare_errors(*ADMIN_ERRORS))
def delete_league(league_id: UUID, caller: Caller) -> None:
    with caller.begin() as context:
        acquire_rating_lock(context.session)
        league = _lock_own_league(context, league_id)
        deletion.delete_league(context.session, league=league, actor_id=context.player_id)


@router.post(
    "/leave", status_code=204, responses=declare_errors(LeagueNotFoundError, AdminCannotLeaveError)
)
def leave_league(league_id: UUID, caller: Caller) -> None:
    """Also withdraws a join request."""
    with caller.begin() as context:
        acquire_rating_lock(context.session)
        departures.leave_league(context.session, league_id=league_id, player_id=context.player_id)


@router.post(
    "/members/{player_id}/approve",
    status_code=204,
    responses=declare_errors(*ADMIN_ERRORS, JoinRequestNotFoundError, LeagueFullError),
)
def approve_member(league_id: UUID, player_id: UUID, caller: Caller) -> None:
    with caller.begin() as context:
        memberships.approve_request(
            context.session,
            league=_lock_own_league(context, league_id),
            player_id=player_id,
            member_limit=context.settings.max_league_members,
        )


@router.delete(
    "/members/{player_id}",
    status_code=204,
    responses=declare_errors(*ADMIN_ERRORS, MemberNotFoundError, AdminCannotLeaveError),
)
def remove_member(league_id: UUID, player_id: UUID, caller: Caller) -> None:
    """Also rejects a join request."""
    with caller.begin() as context:
        acquire_rating_lock(context.session)
        league = _lock_own_league(context, league_id)
        departures.remove_member(context.session, league=league, player_id=player_id)


@router.post("/admin", responses=declare_errors(*ADMIN_ERRORS, InvalidAdminError))
def transfer_admin(league_id: UUID, request: TransferAdminRequest, caller: Caller) -> LeagueDetail:
    with caller.begin() as context:
        league = _lock_own_league(context, league_id)
        memberships.transfer_admin(context.session, league=league, player_id=request.player_id)
        return build_league_detail(context, league)


@router.post("/invite-code", responses=declare_errors(*ADMIN_ERRORS))
def regenerate_invite_code(league_id: UUID, caller: Caller) -> LeagueDetail:
    with caller.begin() as context:
        league = _lock_own_league(context, league_id)
        league.invite_code = generate_invite_code(context.session)
        return build_league_detail(context, league)


@router.put("/public-standings", responses=declare_errors(*ADMIN_ERRORS))
def enable_public_standings(league_id: UUID, caller: Caller) -> LeagueDetail:
    with caller.begin() as context:
        league = _lock_own_league(context, league_id)
        service.enable_public_standings(league)
        return build_league_detail(context, league)


@router.delete("/public-standings", responses=declare_errors(*ADMIN_ERRORS))
def disable_public_standings(league_id: UUID, caller: Caller) -> LeagueDetail:
    with caller.begin() as context:
        league = _lock_own_league(context, league_id)
        league.public_standings_token = None
        return build_league_detail(context, league)


@router.post(
    "/seasons", status_code=201, responses=declare_errors(*ADMIN_ERRORS, SeasonAlreadyEndedError)
)
def start_season(league_id: UUID, request: StartSeasonRequest, caller: Caller) -> SeasonView:
    """Ends the active season and returns the new one."""
    with caller.begin() as context:
        acquire_rating_lock(context.session)
        season = seasons.start_season(
            context.session,
            league=_lock_own_league(context, league_id),
            name=request.name,
            ending_season_id=request.ending_season_id,
        )
        return build_season_view(season, champion=None)


def _lock_own_league(context: RequestContext, league_id: UUID) -> League:
    return get_admin_league(
        context.session, league_id=league_id, player_id=context.player_id, lock=LeagueLock.EXCLUSIVE
    )
