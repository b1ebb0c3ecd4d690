from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from remontada.core.clock import get_current_time
from remontada.core.database import Base


class QueuedEmail(Base):
    """A rendered email that awaits delivery. The row is deleted once it is sent or expires."""

    __tablename__ = "queued_email"

    # An email about a notification has that notification's id.
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Null for a league invite, whose recipient may have no account.
    recipient_id: Mapped[UUID | None] = mapped_column(ForeignKey("player.id"), index=True)
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("player.id"), index=True)
    address: Mapped[str]
    subject: Mapped[str]
    html_body: Mapped[str]
    text_body: Mapped[str]
    unsubscribe_url: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
    expires_at: Mapped[datetime]
