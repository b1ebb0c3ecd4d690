from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from remontada.core.database import Base


class NotificationKind(StrEnum):
    MATCH_PENDING = "match_pending"
    MATCH_CONFIRMED = "match_confirmed"
    MATCH_DISPUTED = "match_disputed"
    MATCH_DELETED = "match_deleted"
    MATCH_INVITATION = "match_invitation"
    MATCH_CHANGED = "match_changed"
    MATCH_CANCELLED = "match_cancelled"
    MATCH_REPLACED = "match_replaced"
    MATCH_REMINDER = "match_reminder"
    INVITATION_ACCEPTED = "invitation_accepted"
    INVITATION_DECLINED = "invitation_declined"
    SLOT_TAKEN = "slot_taken"
    FRIEND_REQUEST = "friend_request"
    FRIEND_ACCEPTED = "friend_accepted"
    LEAGUE_REQUEST = "league_request"
    LEAGUE_APPROVED = "league_approved"
    ADMIN_TRANSFERRED = "admin_transferred"
    SEASON_STARTED = "season_started"
    GUEST_CLAIM_REQUESTED = "guest_claim_requested"
    GUEST_CLAIM_APPROVED = "guest_claim_approved"
    GUEST_CLAIM_REJECTED = "guest_claim_rejected"


class Notification(Base):
    __tablename__ = "notification"
    __table_args__ = (
        Index("ix_notification_feed", "recipient_id", "created_at", "id"),
        Index("ix_notification_unread", "recipient_id", postgresql_where=text("read_at IS NULL")),
        Index(
            "ix_notification_email_due_at",
            "email_due_at",
            postgresql_where=text("email_due_at IS NOT NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    recipient_id: Mapped[UUID] = mapped_column(ForeignKey("player.id"))
    kind: Mapped[NotificationKind]
    actor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("player.id", ondelete="CASCADE"), index=True
    )
    match_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("match.id", ondelete="CASCADE"), index=True
    )
    league_id: Mapped[UUID | None] = mapped_column(ForeignKey("league.id"), index=True)
    created_at: Mapped[datetime] = mapped_column(index=True)
    read_at: Mapped[datetime | None]
    # Cleared when the notification is read or its email is queued.
    email_due_at: Mapped[datetime | None]
