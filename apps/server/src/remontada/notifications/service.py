from collections.abc import Collection, Iterable
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, insert, or_, select, update
from sqlalchemy.orm import Session

from remontada.core.clock import get_current_time
from remontada.notifications.events import EventType, RealtimeEvent, publish_event
from remontada.notifications.models import Notification, NotificationKind
from remontada.players.models import Player, PlayerKind

UNREAD_EMAIL_DELAY = timedelta(minutes=30)

# A notification of these kinds is emailed if it is still unread after the delay.
EMAIL_DELAYS = {
    NotificationKind.MATCH_PENDING: UNREAD_EMAIL_DELAY,
    NotificationKind.MATCH_INVITATION: UNREAD_EMAIL_DELAY,
    NotificationKind.MATCH_CHANGED: UNREAD_EMAIL_DELAY,
    NotificationKind.MATCH_CANCELLED: UNREAD_EMAIL_DELAY,
    NotificationKind.MATCH_REPLACED: UNREAD_EMAIL_DELAY,
    NotificationKind.MATCH_REMINDER: timedelta(0),
}


def create_notifications(
    session: Session,
    *,
    kind: NotificationKind,
    recipient_ids: Iterable[UUID],
    actor_id: UUID | None = None,
    match_id: UUID | None = None,
    league_id: UUID | None = None,
) -> None:
    """Notify each of `recipient_ids` that has an account, except `actor_id`."""
    account_ids = session.scalars(
        select(Player.id).where(
            Player.id.in_(set(recipient_ids) - {actor_id}), Player.kind == PlayerKind.ACCOUNT
        )
    ).all()
    if not account_ids:
        return
    now = get_current_time()
    shared_values = {
        "kind": kind,
        "actor_id": actor_id,
        "match_id": match_id,
        "league_id": league_id,
        "created_at": now,
        "email_due_at": now + EMAIL_DELAYS[kind] if kind in EMAIL_DELAYS else None,
    }
    session.execute(
        insert(Notification),
        [{"recipient_id": account_id, **shared_values} for account_id in account_ids],
    )
    publish_event(session, RealtimeEvent(type=EventType.NOTIFICATION_CREATED), account_ids)


def resolve_notifications(
    session: Session,
    *,
    kinds: Collection[NotificationKind] | None = None,
    recipient_ids: Collection[UUID] | None = None,
    actor_id: UUID | None = None,
    match_id: UUID | None = None,
    league_id: UUID | None = None,
) -> None:
    """Mark the notifications that match every given filter as read, which cancels their email."""
    statement = update(Notification).where(Notification.read_at.is_(None))
    if kinds is not None:
        statement = statement.where(Notification.kind.in_(kinds))
    if recipient_ids is not None:
        statement = statement.where(Notification.recipient_id.in_(recipient_ids))
    if actor_id is not None:
        statement = statement.where(Notification.actor_id == actor_id)
    if match_id is not None:
        statement = statement.where(Notification.match_id == match_id)
    if league_id is not None:
        statement = statement.where(Notification.league_id == league_id)
    session.execute(statement.values(read_at=get_current_time(), email_due_at=None))


def count_unread_notifications(session: Session, *, player_id: UUID) -> int:
    return session.execute(
        select(func.count()).where(
            Notification.recipient_id == player_id, Notification.read_at.is_(None)
        )
    ).scalar_one()


def erase_notifications(session: Session, *, player_id: UUID) -> None:
    """Delete the notifications that the player received or caused."""
    session.execute(
        delete(Notification).where(
            or_(Notification.recipient_id == player_id, Notification.actor_id == player_id)
        )
    )
