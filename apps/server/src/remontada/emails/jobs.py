from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from remontada.core.clock import get_current_time
from remontada.core.database import SessionFactory
from remontada.core.settings import Settings
from remontada.emails.match_emails import build_match_content
from remontada.emails.rendering import render_email
from remontada.emails.subscriptions import Subscriber, SubscriberKind, build_unsubscribe_url
from remontada.gateways.protocols import Gateways
from remontada.matches.models import Match, MatchStatus
from remontada.notifications.models import Notification, NotificationKind
from remontada.outbox.jobs import run_email_delivery
from remontada.outbox.service import queue_email
from remontada.players.models import Player
from remontada.reminders.jobs import run_due_reminders

BATCH_SIZE = 50


def run_reminders_and_emails(
    session_factory: SessionFactory, settings: Settings, gateways: Gateways
) -> None:
    """Run the three stages in order, so that a due reminder is mailed within one poll."""
    run_due_reminders(session_factory, settings, gateways)
    _queue_due_emails(session_factory, settings)
    run_email_delivery(session_factory, settings, gateways)


def _queue_due_emails(session_factory: SessionFactory, settings: Settings) -> None:
    while True:
        with session_factory.begin() as session:
            rows = session.execute(
                select(Notification, Match, Player)
                .join(Match, Match.id == Notification.match_id)
                .join(Player, Player.id == Notification.recipient_id)
                .where(Notification.email_due_at <= get_current_time())
                .order_by(Notification.email_due_at)
                .limit(BATCH_SIZE)
                .with_for_update(of=Notification, skip_locked=True)
            ).all()
            for notification, match, recipient in rows:
                notification.email_due_at = None
                _queue_match_email(session, settings, notification, match, recipient)
        if len(rows) < BATCH_SIZE:
            return


def _queue_match_email(
    session: Session,
    settings: Settings,
    notification: Notification,
    match: Match,
    recipient: Player,
) -> None:
    expires_at = _get_relevance_deadline(notification.kind, match)
    if not recipient.email or not recipient.email_enabled:
        return
    if expires_at is None or expires_at <= get_current_time():
        return
    subscriber = Subscriber(SubscriberKind.PLAYER, str(recipient.id))
    email = render_email(
        build_match_content(session, settings, notification, match, recipient),
        locale=recipient.locale,
        unsubscribe_url=build_unsubscribe_url(settings, subscriber),
    )
    queue_email(
        session,
        email,
        address=recipient.email,
        recipient_id=recipient.id,
        actor_id=notification.actor_id,
        expires_at=expires_at,
        notification_id=notification.id,
    )


def _get_relevance_deadline(kind: NotificationKind, match: Match) -> datetime | None:
    """Return when an email of `kind` stops being useful, or None if the match has moved on."""
    if kind is NotificationKind.MATCH_PENDING:
        return match.auto_confirms_at if match.status is MatchStatus.PENDING else None
    is_cancellation = kind in (NotificationKind.MATCH_CANCELLED, NotificationKind.MATCH_REPLACED)
    return match.scheduled_at if is_cancellation or match.status is MatchStatus.SCHEDULED else None
