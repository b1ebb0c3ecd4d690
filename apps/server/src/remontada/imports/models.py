from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from remontada.core.database import Base


class MatchImport(Base):
    """One accepted spreadsheet. Its matches refer to it, so that it can be undone as a whole."""

    __tablename__ = "match_import"
    __table_args__ = (Index("ix_match_import_timeline", "league_id", "created_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    league_id: Mapped[UUID] = mapped_column(ForeignKey("league.id"))
    season_id: Mapped[UUID] = mapped_column(ForeignKey("season.id"), index=True)
    has_created_season: Mapped[bool]
    file_name: Mapped[str]
    match_count: Mapped[int]
    created_at: Mapped[datetime]
