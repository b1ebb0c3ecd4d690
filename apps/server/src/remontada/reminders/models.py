from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from remontada.core.database import Base


class Reminder(Base):
    """One row per attending player of a scheduled match."""

    __tablename__ = "reminder"
    __table_args__ = (
        Index("ix_reminder_player_schedule", "player_id", "scheduled_at"),
        Index("ix_reminder_due", "fire_at", postgresql_where=text("NOT sent")),
    )

    match_id: Mapped[UUID] = mapped_column(
        ForeignKey("match.id", ondelete="CASCADE"), primary_key=True
    )
    player_id: Mapped[UUID] = mapped_column(ForeignKey("player.id"), primary_key=True)
    scheduled_at: Mapped[datetime]
    # Null while notifications are off or the lead time has passed. The row stays, so that a
    # change of settings can schedule it.
    fire_at: Mapped[datetime | None]
    sent: Mapped[bool] = mapped_column(default=False)
    # Signing out clears the device's notifications, so it has to clear the acknowledgement too.
    acknowledged_session_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("auth_session.id", ondelete="SET NULL"), index=True
    )
