from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from remontada.core.clock import get_current_time
from remontada.core.database import Base
from remontada.core.text import normalize_search_text
from remontada.ratings.scopes import Category


class LeagueVisibility(StrEnum):
    PRIVATE = "private"
    PUBLIC = "public"


class SeasonStatus(StrEnum):
    ACTIVE = "active"
    CLOSED = "closed"


class MembershipStatus(StrEnum):
    PENDING = "pending"
    ACTIVE = "active"
    REMOVED = "removed"


class League(Base):
    __tablename__ = "league"
    __table_args__ = (
        Index("ix_league_browse_order", "visibility", "search_name", "id"),
        Index(
            "ix_league_search_name_trigram",
            "search_name",
            postgresql_using="gin",
            postgresql_ops={"search_name": "gin_trgm_ops"},
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    search_name: Mapped[str]
    visibility: Mapped[LeagueVisibility]
    requires_approval: Mapped[bool] = mapped_column(default=False)
    category: Mapped[Category]
    club_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("club.id", ondelete="SET NULL"), index=True
    )
    # Null once the league is deleted.
    invite_code: Mapped[str | None] = mapped_column(unique=True)
    public_standings_token: Mapped[str | None] = mapped_column(unique=True)
    admin_id: Mapped[UUID] = mapped_column(ForeignKey("player.id"), index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    deleted_at: Mapped[datetime | None]

    def set_name(self, name: str) -> None:
        self.name = name
        self.search_name = normalize_search_text(name)


class Season(Base):
    __tablename__ = "season"
    __table_args__ = (
        UniqueConstraint("league_id", "number"),
        Index(
            "uq_season_active_per_league",
            "league_id",
            unique=True,
            postgresql_where=text("status = 'active'"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    league_id: Mapped[UUID] = mapped_column(ForeignKey("league.id"))
    name: Mapped[str]
    number: Mapped[int]
    status: Mapped[SeasonStatus]
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
    champion_id: Mapped[UUID | None] = mapped_column(ForeignKey("player.id"), index=True)


class Membership(Base):
    """A player's relation to a league. Leaving deletes the row; removal keeps it."""

    __tablename__ = "membership"
    __table_args__ = (
        Index("ix_membership_league_status", "league_id", "status", "joined_at", "player_id"),
    )

    league_id: Mapped[UUID] = mapped_column(ForeignKey("league.id"), primary_key=True)
    player_id: Mapped[UUID] = mapped_column(ForeignKey("player.id"), primary_key=True, index=True)
    status: Mapped[MembershipStatus]
    # Stays set during a later join request, so withdrawing the request does not undo the removal.
    was_removed: Mapped[bool] = mapped_column(default=False)
    joined_at: Mapped[datetime] = mapped_column(default=get_current_time)


class SeasonMember(Base):
    """The roster of a closed season, which later membership changes do not affect."""

    __tablename__ = "season_member"

    season_id: Mapped[UUID] = mapped_column(
        ForeignKey("season.id", ondelete="CASCADE"), primary_key=True
    )
    player_id: Mapped[UUID] = mapped_column(ForeignKey("player.id"), primary_key=True, index=True)
