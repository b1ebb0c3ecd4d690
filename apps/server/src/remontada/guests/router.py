from uuid import UUID

from fastapi import APIRouter

from remontada.auth.dependencies import Caller
from remontada.core.errors import declare_errors
from remontada.core.pagination import PageQuery
from remontada.core.text import SearchText
from remontada.guests import claims, service, views
from remontada.guests.errors import (
    ClaimantHasMatchesError,
    ClaimNotFoundError,
    GuestNameTakenError,
    GuestNotFoundError,
)
from remontada.guests.schemas import (
    Guest,
    GuestClaimPage,
    GuestClaimRequest,
    GuestClaimView,
    GuestPage,
    GuestRequest,
)
from remontada.leagues.access import LeagueLock, get_admin_league, get_member_league
from remontada.leagues.errors import (
    ADMIN_ERRORS,
    MEMBER_ERRORS,
    AdminRequiredError,
    LeagueFullError,
)

router = APIRouter(prefix="/leagues/{league_id}", tags=["guests"])


@router.get("/guests", responses=declare_errors(*MEMBER_ERRORS))
def list_guests(
    league_id: UUID, page: PageQuery, caller: Caller, query: SearchText = ""
) -> GuestPage:
    with caller.begin() as context:
        get_member_league(context.session, league_id=league_id, player_id=context.player_id)
        return views.list_guests(context, league_id=league_id, query=query, page=page)


@router.post(
    "/guests",
    status_code=201,
    responses=declare_errors(*ADMIN_ERRORS, GuestNameTakenError, LeagueFullError),
)
def add_guest(league_id: UUID, request: GuestRequest, caller: Caller) -> Guest:
    with caller.begin() as context:
        guest = service.add_guest(
            context.session,
            league=service.lock_admin_league(context, league_id=league_id),
            name=request.name,
            member_limit=context.settings.max_league_members,
        )
        return views.build_guests(context, [guest])[0]


@router.patch(
    "/guests/{guest_id}",
    responses=declare_errors(*ADMIN_ERRORS, GuestNotFoundError, GuestNameTakenError),
)
def rename_guest(league_id: UUID, guest_id: UUID, request: GuestRequest, caller: Caller) -> Guest:
    with caller.begin() as context:
        league = service.lock_admin_league(context, league_id=league_id)
        guest = service.rename_guest(
            context.session, league=league, guest_id=guest_id, name=request.name
        )
        return views.build_guests(context, [guest])[0]


@router.delete(
    "/guests/{guest_id}",
    status_code=204,
    responses=declare_errors(*ADMIN_ERRORS, GuestNotFoundError),
)
def remove_guest(league_id: UUID, guest_id: UUID, caller: Caller) -> None:
    with caller.begin() as context:
        league = service.lock_admin_league(context, league_id=league_id)
        service.remove_guest(context.session, league=league, guest_id=guest_id)


@router.get("/guest-claims", responses=declare_errors(*ADMIN_ERRORS))
def list_guest_claims(league_id: UUID, page: PageQuery, caller: Caller) -> GuestClaimPage:
    with caller.begin() as context:
        get_admin_league(context.session, league_id=league_id, player_id=context.player_id)
        return views.list_claims(context, league_id=league_id, page=page)


@router.post(
    "/guest-claims",
    status_code=201,
    responses=declare_errors(*MEMBER_ERRORS, GuestNotFoundError, ClaimantHasMatchesError),
)
def claim_guest(league_id: UUID, request: GuestClaimRequest, caller: Caller) -> GuestClaimView:
    """Ask the admin for a guest's history. Replaces the caller's earlier claim in the league."""
    with caller.begin() as context:
        session, player_id = context.session, context.player_id
        league = get_member_league(
            session, league_id=league_id, player_id=player_id, lock=LeagueLock.EXCLUSIVE
        )
        claim = claims.create_claim(
            session, league=league, guest_id=request.guest_id, claimant_id=player_id
        )
        return views.build_claim_views(context, [claim])[0]


@router.post(
    "/guest-claims/{claim_id}/approve",
    status_code=204,
    responses=declare_errors(*ADMIN_ERRORS, ClaimNotFoundError, ClaimantHasMatchesError),
)
def approve_guest_claim(league_id: UUID, claim_id: UUID, caller: Caller) -> None:
    with caller.begin() as context:
        league = service.lock_admin_league(context, league_id=league_id)
        claims.approve_claim(context.session, league=league, claim_id=claim_id)


@router.delete(
    "/guest-claims/{claim_id}",
    status_code=204,
    responses=declare_errors(*MEMBER_ERRORS, AdminRequiredError, ClaimNotFoundError),
)
def delete_guest_claim(league_id: UUID, claim_id: UUID, caller: Caller) -> None:
    """The admin rejects a claim, or its claimant withdraws it."""
    with caller.begin() as context:
        session, player_id = context.session, context.player_id
        league = get_member_league(
            session, league_id=league_id, player_id=player_id, lock=LeagueLock.EXCLUSIVE
        )
        claims.delete_claim(session, league=league, claim_id=claim_id, actor_id=player_id)
