from datetime import timedelta
from urllib.parse import urlsplit

import structlog
from sqlalchemy import exists, or_, select
from sqlalchemy.orm import Session

from remontada.core.clock import get_current_time
from remontada.core.database import SessionFactory
from remontada.core.settings import Settings
from remontada.gateways.protocols import (
    GatewayRejectedError,
    Gateways,
    GatewayUnavailableError,
    OutgoingEmail,
)
from remontada.notifications.models import Notification
from remontada.outbox.models import QueuedEmail
from remontada.players.models import Player

RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (1, 2, 5, 10)]

logger = structlog.stdlib.get_logger()


def run_email_delivery(
    session_factory: SessionFactory, settings: Settings, gateways: Gateways
) -> None:
    """Send queued mail until none is due or the mail server is unavailable.

    Each message has its own transaction and row lock. Only a crash between the server's acceptance
    and the commit repeats one, with the same Message-ID.
    """
    while True:
        with session_factory.begin() as session:
            email = session.scalar(
                select(QueuedEmail)
                .where(QueuedEmail.next_attempt_at <= get_current_time())
                .order_by(QueuedEmail.next_attempt_at)
                .limit(1)
                .with_for_update(skip_locked=True)
            )
            if email is None:
                return
            try:
                if not _is_obsolete(session, email):
                    _deliver_email(email, settings, gateways)
            except GatewayUnavailableError:
                _postpone_email(email)
                return
            session.delete(email)


def _is_obsolete(session: Session, email: QueuedEmail) -> bool:
    """While `email` waited, its recipient turned email off or its notification was resolved."""
    is_disabled = exists().where(Player.id == email.recipient_id, ~Player.email_enabled)
    is_resolved = exists().where(Notification.id == email.id, Notification.read_at.is_not(None))
    return session.execute(select(or_(is_disabled, is_resolved))).scalar_one()


def _deliver_email(email: QueuedEmail, settings: Settings, gateways: Gateways) -> None:
    if email.expires_at <= get_current_time():
        logger.warning("email_expired", email_id=str(email.id))
        return
    message = OutgoingEmail(
        recipient=email.address,
        subject=email.subject,
        text_body=email.text_body,
        html_body=email.html_body,
        headers={
            "Message-ID": f"<{email.id}@{urlsplit(settings.public_url).hostname}>",
            "List-Unsubscribe": f"<{email.unsubscribe_url}>",
            "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
        },
    )
    try:
        gateways.mail.send_email(message)
    except GatewayRejectedError:
        logger.warning("email_rejected", email_id=str(email.id))


def _postpone_email(email: QueuedEmail) -> None:
    delay = RETRY_DELAYS[min(email.attempt_count, len(RETRY_DELAYS) - 1)]
    email.attempt_count += 1
    email.next_attempt_at = get_current_time() + delay
    logger.warning("email_postponed", email_id=str(email.id), attempt_count=email.attempt_count)
