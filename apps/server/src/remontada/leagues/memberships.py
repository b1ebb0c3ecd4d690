"""Joining a league and changing its members. Writers hold the exclusive league lock."""

from collections.abc import Collection, Iterable
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, bindparam, func, select
from sqlalchemy.orm import Session, aliased

from remontada.core.clock import get_current_time
from remontada.core.statements import build_ids_filter
from remontada.leagues.errors import InvalidAdminError, JoinRequestNotFoundError, LeagueFullError
from remontada.leagues.models import League, LeagueVisibility, Membership, MembershipStatus
from remontada.notifications.events import EventType, RealtimeEvent, publish_event
from remontada.notifications.models import NotificationKind
from remontada.notifications.service import create_notifications, resolve_notifications
from remontada.players.models import Player, PlayerKind


def select_member_ids(league_id: SQLColumnExpression[UUID] | UUID) -> Select[UUID]:
    return select(Membership.player_id).where(
        Membership.league_id == league_id, Membership.status == MembershipStatus.ACTIVE
    )


_MEMBER_IDS_QUERY = select_member_ids(bindparam("league_id"))
_FILTERED_MEMBER_IDS_QUERY = _MEMBER_IDS_QUERY.where(
    build_ids_filter(Membership.player_id, "player_ids")
)


def select_account_member_ids(league_id: UUID) -> Select[UUID]:
    """The active members who have an account, longest-standing first."""
    return (
        select_member_ids(league_id)
        .join(Player, Player.id == Membership.player_id)
        .where(Player.kind == PlayerKind.ACCOUNT)
        .order_by(Membership.joined_at, Membership.player_id)
    )


def list_member_ids(session: Session, *, league_id: UUID) -> list[UUID]:
    return list(session.scalars(_MEMBER_IDS_QUERY, {"league_id": league_id}))


def filter_member_ids(
    session: Session, *, league_id: UUID, player_ids: Collection[UUID]
) -> set[UUID]:
    parameters = {"league_id": league_id, "player_ids": list(player_ids)}
    return set(session.scalars(_FILTERED_MEMBER_IDS_QUERY, parameters))


def filter_shared_league_ids(
    session: Session, *, player_id: UUID, candidate_ids: Collection[UUID]
) -> set[UUID]:
    """The `candidate_ids` that share a league with `player_id`. Guests are included."""
    own_membership = aliased(Membership)
    return set(
        session.scalars(
            select(Membership.player_id)
            .join(own_membership, own_membership.league_id == Membership.league_id)
            .join(League, League.id == Membership.league_id)
            .where(
                own_membership.player_id == player_id,
                own_membership.status == MembershipStatus.ACTIVE,
                Membership.player_id.in_(candidate_ids),
                Membership.status == MembershipStatus.ACTIVE,
                League.deleted_at.is_(None),
            )
        )
    )


def publish_league_event(
    session: Session,
    *,
    league_id: UUID,
    event: RealtimeEvent | None = None,
    extra_player_ids: Iterable[UUID] = (),
) -> None:
    """Send `event`, by default league.changed, to the members and to `extra_player_ids`."""
    publish_event(
        session,
        event or RealtimeEvent(type=EventType.LEAGUE_CHANGED, league_id=league_id),
        [*list_member_ids(session, league_id=league_id), *extra_player_ids],
    )


def add_member(session: Session, *, league: League, player_id: UUID, member_limit: int) -> None:
    _check_capacity(session, league, member_limit)
    session.merge(
        Membership(
            league_id=league.id,
            player_id=player_id,
            status=MembershipStatus.ACTIVE,
            was_removed=False,
            joined_at=get_current_time(),
        )
    )
    session.flush()
    publish_league_event(session, league_id=league.id)


def needs_approval(league: League, membership: Membership | None) -> bool:
    was_removed = membership is not None and membership.was_removed
    is_public = league.visibility is LeagueVisibility.PUBLIC
    return was_removed or (is_public and league.requires_approval)


def join_league(session: Session, *, league: League, player_id: UUID, member_limit: int) -> None:
    """Make the player a member, or file a join request where the admin has to approve."""
    membership = session.get(Membership, (league.id, player_id))
    if membership and membership.status is MembershipStatus.ACTIVE:
        return
    if not needs_approval(league, membership):
        add_member(session, league=league, player_id=player_id, member_limit=member_limit)
        _resolve_request_notification(session, league, player_id)
    elif membership is None or membership.status is MembershipStatus.REMOVED:
        _check_capacity(session, league, member_limit)
        _create_join_request(session, league, player_id, was_removed=membership is not None)


def approve_request(
    session: Session, *, league: League, player_id: UUID, member_limit: int
) -> None:
    membership = session.get(Membership, (league.id, player_id))
    if membership is None or membership.status is MembershipStatus.REMOVED:
        raise JoinRequestNotFoundError
    if membership.status is MembershipStatus.ACTIVE:
        return
    add_member(session, league=league, player_id=player_id, member_limit=member_limit)
    _resolve_request_notification(session, league, player_id)
    create_notifications(
        session,
        kind=NotificationKind.LEAGUE_APPROVED,
        recipient_ids=[player_id],
        actor_id=league.admin_id,
        league_id=league.id,
    )


def discard_request(session: Session, *, league: League, membership: Membership) -> None:
    """Withdraw or reject a join request. A removed member stays removed."""
    if membership.was_removed:
        membership.status = MembershipStatus.REMOVED
    else:
        session.delete(membership)
    _resolve_request_notification(session, league, membership.player_id)
    publish_event(
        session,
        RealtimeEvent(type=EventType.LEAGUE_CHANGED, league_id=league.id),
        [league.admin_id, membership.player_id],
    )


def transfer_admin(session: Session, *, league: League, player_id: UUID) -> None:
    candidate = select_account_member_ids(league.id).where(Membership.player_id == player_id)
    if session.scalar(candidate) is None:
        raise InvalidAdminError
    previous_admin_id, league.admin_id = league.admin_id, player_id
    resolve_admin_requests(session, league_id=league.id)
    create_notifications(
        session,
        kind=NotificationKind.ADMIN_TRANSFERRED,
        recipient_ids={player_id} - {previous_admin_id},
        league_id=league.id,
    )
    publish_league_event(session, league_id=league.id)


def resolve_admin_requests(session: Session, *, league_id: UUID) -> None:
    """Resolve the notifications that ask the league's admin for an answer."""
    kinds = [NotificationKind.LEAGUE_REQUEST, NotificationKind.GUEST_CLAIM_REQUESTED]
    resolve_notifications(session, kinds=kinds, league_id=league_id)


def _check_capacity(session: Session, league: League, member_limit: int) -> None:
    member_count = session.execute(
        select(func.count()).select_from(select_member_ids(league.id).subquery())
    ).scalar_one()
    if member_count >= member_limit:
        raise LeagueFullError(limit=member_limit)


def _create_join_request(
    session: Session, league: League, player_id: UUID, *, was_removed: bool
) -> None:
    session.merge(
        Membership(
            league_id=league.id,
            player_id=player_id,
            status=MembershipStatus.PENDING,
            was_removed=was_removed,
            joined_at=get_current_time(),
        )
    )
    create_notifications(
        session,
        kind=NotificationKind.LEAGUE_REQUEST,
        recipient_ids=[league.admin_id],
        actor_id=player_id,
        league_id=league.id,
    )
    event = RealtimeEvent(type=EventType.LEAGUE_REQUEST, league_id=league.id, player_id=player_id)
    publish_event(session, event, [league.admin_id])


def _resolve_request_notification(session: Session, league: League, player_id: UUID) -> None:
    resolve_notifications(
        session, kinds=[NotificationKind.LEAGUE_REQUEST], league_id=league.id, actor_id=player_id
    )
