from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from remontada.core.clock import get_current_time
from remontada.core.database import SessionFactory
from remontada.core.settings import Settings
from remontada.gateways.protocols import Gateways
from remontada.notifications.models import NotificationKind
from remontada.notifications.service import create_notifications
from remontada.reminders.models import Reminder

BATCH_SIZE = 100


def run_due_reminders(
    session_factory: SessionFactory, _settings: Settings, _gateways: Gateways
) -> None:
    """Turn each due reminder into a notification, emailed unless a device has scheduled it."""
    while True:
        with session_factory.begin() as session:
            reminders = session.scalars(
                select(Reminder)
                .where(~Reminder.sent, Reminder.fire_at <= get_current_time())
                .order_by(Reminder.fire_at)
                .limit(BATCH_SIZE)
                .with_for_update(skip_locked=True)
            ).all()
            for reminder in reminders:
                _send_reminder(session, reminder)
        if len(reminders) < BATCH_SIZE:
            return


def _send_reminder(session: Session, reminder: Reminder) -> None:
    reminder.sent = True
    # After a worker outage, the match may already have started.
    if reminder.scheduled_at <= get_current_time():
        return
    create_notifications(
        session,
        kind=NotificationKind.MATCH_REMINDER,
        recipient_ids=[reminder.player_id],
        match_id=reminder.match_id,
        email_delay=None if reminder.acknowledged_session_id else timedelta(0),
    )
