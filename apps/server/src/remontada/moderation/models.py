from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from remontada.core.clock import get_current_time
from remontada.core.database import Base

OPEN_REPORT_PREDICATE = text("resolved_at IS NULL")


class ReportTarget(StrEnum):
    PLAYER = "player"
    LEAGUE = "league"
    CLUB = "club"


class ReportReason(StrEnum):
    OFFENSIVE = "offensive"
    HARASSMENT = "harassment"
    IMPERSONATION = "impersonation"
    FALSE_RESULTS = "false_results"
    SPAM = "spam"
    OTHER = "other"


class Report(Base):
    __tablename__ = "report"
    __table_args__ = (
        Index(
            "uq_report_open_per_reporter",
            "target_id",
            "reporter_id",
            unique=True,
            postgresql_where=OPEN_REPORT_PREDICATE,
        ),
        Index("ix_report_open_order", "created_at", postgresql_where=OPEN_REPORT_PREDICATE),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("player.id"), index=True)
    target_type: Mapped[ReportTarget]
    # The id of a player, league or club, according to target_type.
    target_id: Mapped[UUID]
    reason: Mapped[ReportReason]
    comment: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    resolved_at: Mapped[datetime | None]
