from collections.abc import Collection, Iterable
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, func, insert, or_, select, update
from sqlalchemy.orm import Session

from remontada.core.clock import get_current_time
from remontada.core.statements import build_ids_filter
from remontada.notifications.events import EventType, RealtimeEvent, publish_event
from remontada.notifications.models import Notification, NotificationKind
from remontada.players.models import Player, PlayerKind

UNREAD_EMAIL_DELAY = timedelta(minutes=30)
EMAILED_KINDS = {
    NotificationKind.MATCH_PENDING,
    NotificationKind.MATCH_INVITATION,
    NotificationKind.MATCH_CHANGED,
    NotificationKind.MATCH_CANCELLED,
    NotificationKind.MATCH_REPLACED,
}

_SHARED_COLUMNS = [
    Notification.kind,
    Notification.actor_id,
    Notification.match_id,
    Notification.league_id,
    Notification.created_at,
    Notification.email_due_at,
]
_INSERT_STATEMENT = (
    insert(Notification)
    .from_select(
        [Notification.id, Notification.recipient_id, *_SHARED_COLUMNS],
        select(
            func.gen_random_uuid(),
            Player.id,
            *(bindparam(column.key, type_=column.type) for column in _SHARED_COLUMNS),
        ).where(build_ids_filter(Player.id, "recipient_ids"), Player.kind == PlayerKind.ACCOUNT),
    )
    .returning(Notification.recipient_id)
    # The parameters are those of the SELECT, not rows for a bulk insert.
    .execution_options(dml_strategy="orm")
)


def create_notifications(
    session: Session,
    *,
    kind: NotificationKind,
    recipient_ids: Iterable[UUID],
    actor_id: UUID | None = None,
    match_id: UUID | None = None,
    league_id: UUID | None = None,
    email_delay: timedelta | None = None,
) -> None:
    """Notify each of `recipient_ids` that has an account, except `actor_id`.

    A notification that is still unread after `email_delay` is emailed. The default depends on
    `kind`.
    """
    now = get_current_time()
    if email_delay is None and kind in EMAILED_KINDS:
        email_delay = UNREAD_EMAIL_DELAY
    parameters = {
        "recipient_ids": list(set(recipient_ids) - {actor_id}),
        "kind": kind,
        "actor_id": actor_id,
        "match_id": match_id,
        "league_id": league_id,
        "created_at": now,
        "email_due_at": None if email_delay is None else now + email_delay,
    }
    account_ids = session.scalars(_INSERT_STATEMENT, parameters).all()
    publish_event(session, RealtimeEvent(type=EventType.NOTIFICATION_CREATED), account_ids)


def resolve_notifications(
    session: Session,
    *,
    notification_ids: Collection[UUID] | None = None,
    kinds: Collection[NotificationKind] | None = None,
    recipient_ids: Collection[UUID] | None = None,
    actor_id: UUID | None = None,
    match_id: UUID | None = None,
    league_id: UUID | None = None,
) -> None:
    """Mark the notifications that match every given filter as read, which cancels their email."""
    statement = update(Notification).where(Notification.read_at.is_(None))
    if notification_ids is not None:
        statement = statement.where(Notification.id.in_(notification_ids))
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
