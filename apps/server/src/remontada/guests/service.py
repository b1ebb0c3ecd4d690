"""Guests are players without an account, each a member of one league.

Writers hold the locks that `lock_admin_league` takes.
"""

from collections.abc import Collection, Mapping
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, and_, delete, exists, select
from sqlalchemy.orm import Session

from remontada.auth.dependencies import RequestContext
from remontada.core.text import normalize_search_text
from remontada.guests.errors import GuestNameTakenError, GuestNotFoundError
from remontada.guests.models import GuestClaim
from remontada.league_admin.departures import remove_member
from remontada.leagues.access import LeagueLock, get_admin_league
from remontada.leagues.memberships import add_member, publish_league_event, select_member_ids
from remontada.leagues.models import League, Membership, MembershipStatus, SeasonMember
from remontada.matches.models import MatchPlayer
from remontada.notifications.models import NotificationKind
from remontada.notifications.service import resolve_notifications
from remontada.players.models import Player, PlayerKind
from remontada.ratings.lock import acquire_rating_lock


def lock_admin_league(context: RequestContext, *, league_id: UUID) -> League:
    acquire_rating_lock(context.session)
    return get_admin_league(
        context.session, league_id=league_id, player_id=context.player_id, lock=LeagueLock.EXCLUSIVE
    )


def build_guest_filter(league_id: UUID) -> ColumnElement[bool]:
    return and_(Player.guest_league_id == league_id, Player.id.in_(select_member_ids(league_id)))


def get_guest(session: Session, *, league_id: UUID, guest_id: UUID) -> Player:
    guest = session.scalar(
        select(Player).where(Player.id == guest_id, build_guest_filter(league_id))
    )
    if guest is None:
        raise GuestNotFoundError
    return guest


def add_guest(session: Session, *, league: League, name: str, member_limit: int) -> Player:
    guest = _build_guest(league.id, uuid4(), name)
    _check_name_is_free(session, league, guest.id, name)
    session.add(guest)
    add_member(session, league=league, player_id=guest.id, member_limit=member_limit)
    return guest


def insert_guests(session: Session, *, league_id: UUID, names: Mapping[UUID, str]) -> None:
    """Add guests in bulk, keyed by their new ids. The caller checks names and the member limit."""
    session.add_all(_build_guest(league_id, guest_id, name) for guest_id, name in names.items())
    session.flush()
    session.add_all(
        Membership(league_id=league_id, player_id=guest_id, status=MembershipStatus.ACTIVE)
        for guest_id in names
    )
    session.flush()


def rename_guest(session: Session, *, league: League, guest_id: UUID, name: str) -> Player:
    guest = get_guest(session, league_id=league.id, guest_id=guest_id)
    _check_name_is_free(session, league, guest.id, name)
    guest.set_display_name(name)
    publish_league_event(session, league_id=league.id)
    return guest


def remove_guest(session: Session, *, league: League, guest_id: UUID) -> None:
    """Remove the guest as any member is removed: their matches stay."""
    get_guest(session, league_id=league.id, guest_id=guest_id)
    remove_member(session, league=league, player_id=guest_id)
    discard_claims(session, GuestClaim.guest_id == guest_id)
    delete_unused_guests(session, guest_ids=[guest_id])


def delete_unused_guests(session: Session, *, guest_ids: Collection[UUID]) -> None:
    """Delete those of `guest_ids` that are still guests and that no match refers to."""
    unused_ids = session.scalars(
        select(Player.id).where(
            Player.id.in_(guest_ids),
            Player.kind == PlayerKind.GUEST,
            ~exists().where(MatchPlayer.player_id == Player.id),
        )
    ).all()
    discard_claims(session, GuestClaim.guest_id.in_(unused_ids))
    session.execute(delete(SeasonMember).where(SeasonMember.player_id.in_(unused_ids)))
    session.execute(delete(Membership).where(Membership.player_id.in_(unused_ids)))
    session.execute(delete(Player).where(Player.id.in_(unused_ids)))


def discard_claims(session: Session, condition: ColumnElement[bool]) -> None:
    """Delete the claims that meet `condition`, and resolve the admin's notifications of them."""
    claims = session.execute(
        delete(GuestClaim).where(condition).returning(GuestClaim.league_id, GuestClaim.claimant_id)
    ).all()
    for league_id, claimant_id in claims:
        resolve_notifications(
            session,
            kinds=[NotificationKind.GUEST_CLAIM_REQUESTED],
            league_id=league_id,
            actor_id=claimant_id,
        )


def _build_guest(league_id: UUID, guest_id: UUID, name: str) -> Player:
    guest = Player(id=guest_id, kind=PlayerKind.GUEST, guest_league_id=league_id)
    guest.set_display_name(name)
    return guest


def _check_name_is_free(session: Session, league: League, guest_id: UUID, name: str) -> None:
    is_name_taken = exists().where(
        Player.id.in_(select_member_ids(league.id)),
        Player.id != guest_id,
        Player.search_name == normalize_search_text(name),
    )
    if session.scalar(select(is_name_taken)):
        raise GuestNameTakenError
