from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import delete, or_
from sqlalchemy.orm import Session

from remontada.outbox.models import QueuedEmail


@dataclass(frozen=True)
class RenderedEmail:
    subject: str
    html_body: str
    text_body: str
    unsubscribe_url: str


def queue_email(
    session: Session,
    email: RenderedEmail,
    *,
    address: str,
    recipient_id: UUID | None,
    actor_id: UUID | None,
    expires_at: datetime,
    notification_id: UUID | None = None,
) -> None:
    """Store `email` for the delivery job, which drops it if it is unsent at `expires_at`."""
    session.add(
        QueuedEmail(
            id=notification_id or uuid4(),
            recipient_id=recipient_id,
            actor_id=actor_id,
            address=address,
            subject=email.subject,
            html_body=email.html_body,
            text_body=email.text_body,
            unsubscribe_url=email.unsubscribe_url,
            expires_at=expires_at,
        )
    )


def erase_queued_emails(session: Session, *, player_id: UUID) -> None:
    """Delete the unsent mail that is addressed to the player or names them as its sender."""
    session.execute(
        delete(QueuedEmail).where(
            or_(QueuedEmail.recipient_id == player_id, QueuedEmail.actor_id == player_id)
        )
    )


def discard_unsubscribed_emails(session: Session, *, unsubscribe_url: str) -> None:
    """Delete the unsent mail that `unsubscribe_url` applies to."""
    session.execute(delete(QueuedEmail).where(QueuedEmail.unsubscribe_url == unsubscribe_url))
