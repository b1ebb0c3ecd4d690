from contextlib import AbstractContextManager
from typing import Literal
from uuid import UUID

from fastapi import APIRouter

from remontada.auth.dependencies import Caller, RequestContext
from remontada.clubs.errors import UnknownClubError
from remontada.core.errors import declare_errors
from remontada.core.pagination import PageQuery
from remontada.core.rate_limits import RateLimitedError, limit_failed_invites
from remontada.core.text import SearchText
from remontada.leagues import lists, memberships, service
from remontada.leagues.access import LeagueLock, get_admin_league, get_visible_league
from remontada.leagues.errors import (
    ADMIN_ERRORS,
    InviteCodeNotFoundError,
    LeagueFullError,
    LeagueNotFoundError,
)
from remontada.leagues.invites import find_league_by_invite_code
from remontada.leagues.models import League, MembershipStatus
from remontada.leagues.schemas import (
    CreateLeagueRequest,
    InviteCodeRequest,
    LeagueDetail,
    LeagueMemberPage,
    LeaguePage,
    SeasonPage,
)
from remontada.leagues.summaries import build_league_detail

router = APIRouter(prefix="/leagues", tags=["leagues"])


@router.post("", status_code=201, responses=declare_errors(UnknownClubError, RateLimitedError))
def create_league(request: CreateLeagueRequest, caller: Caller) -> LeagueDetail:
    with caller.begin() as context:
        return build_league_detail(context, service.create_league(context, request=request))


@router.get("")
def browse_leagues(caller: Caller, page: PageQuery, query: SearchText = "") -> LeaguePage:
    with caller.begin() as context:
        return lists.browse_leagues(context, query=query, page=page)


@router.post("/invite-preview", responses=declare_errors(InviteCodeNotFoundError, RateLimitedError))
def preview_invite(request: InviteCodeRequest, caller: Caller) -> LeagueDetail:
    with _limit_failed_codes(caller), caller.begin() as context:
        league = find_league_by_invite_code(context.session, invite_code=request.invite_code)
        return build_league_detail(context, league)


@router.post(
    "/join", responses=declare_errors(InviteCodeNotFoundError, LeagueFullError, RateLimitedError)
)
def join_league_by_code(request: InviteCodeRequest, caller: Caller) -> LeagueDetail:
    """`viewerRole` is `pending` when the admin has to approve."""
    with _limit_failed_codes(caller), caller.begin() as context:
        league = find_league_by_invite_code(
            context.session, invite_code=request.invite_code, lock=LeagueLock.EXCLUSIVE
        )
        return _join_league(context, league)


@router.get("/{league_id}", responses=declare_errors(LeagueNotFoundError))
def get_league(league_id: UUID, caller: Caller) -> LeagueDetail:
    with caller.begin() as context:
        league = get_visible_league(
            context.session, league_id=league_id, player_id=context.player_id
        )
        return build_league_detail(context, league)


@router.post("/{league_id}/join", responses=declare_errors(LeagueNotFoundError, LeagueFullError))
def join_public_league(league_id: UUID, caller: Caller) -> LeagueDetail:
    """`viewerRole` is `pending` when the admin has to approve."""
    with caller.begin() as context:
        league = get_visible_league(
            context.session,
            league_id=league_id,
            player_id=context.player_id,
            lock=LeagueLock.EXCLUSIVE,
        )
        return _join_league(context, league)


@router.get("/{league_id}/members", responses=declare_errors(*ADMIN_ERRORS))
def list_members(
    league_id: UUID,
    caller: Caller,
    page: PageQuery,
    status: Literal["active", "pending"] = "active",
) -> LeagueMemberPage:
    """Only the admin may list the pending requests."""
    get_league_for_status = get_visible_league if status == "active" else get_admin_league
    with caller.begin() as context:
        league = get_league_for_status(
            context.session, league_id=league_id, player_id=context.player_id
        )
        return lists.list_members(
            context, league=league, status=MembershipStatus(status), page=page
        )


@router.get("/{league_id}/seasons", responses=declare_errors(LeagueNotFoundError))
def list_seasons(league_id: UUID, caller: Caller, page: PageQuery) -> SeasonPage:
    """The active season comes first."""
    with caller.begin() as context:
        get_visible_league(context.session, league_id=league_id, player_id=context.player_id)
        return lists.list_seasons(context, league_id=league_id, page=page)


def _join_league(context: RequestContext, league: League) -> LeagueDetail:
    memberships.join_league(
        context.session,
        league=league,
        player_id=context.player_id,
        member_limit=context.settings.max_league_members,
    )
    return build_league_detail(context, league)


def _limit_failed_codes(caller: Caller) -> AbstractContextManager[None]:
    return limit_failed_invites(
        caller.session_factory,
        caller.settings,
        client_address=caller.client_address,
        player_id=caller.player_id,
        failure_class=InviteCodeNotFoundError,
    )
