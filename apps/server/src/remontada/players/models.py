from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from remontada.core.clock import get_current_time
from remontada.core.database import Base
from remontada.core.localization import DEFAULT_LOCALE, Locale
from remontada.core.text import normalize_search_text

DEFAULT_REMINDER_MINUTES = 60

# Punctuation and other scripts, in the syntax of both Python and PostgreSQL.
RARE_CHARACTER_PATTERN = "[^a-z0-9 ]"
HAS_RARE_CHARACTER = text(f"search_name ~ '{RARE_CHARACTER_PATTERN}'")


class PlayerKind(StrEnum):
    ACCOUNT = "account"
    GUEST = "guest"
    FORMER = "former"


class Hand(StrEnum):
    RIGHT = "right"
    LEFT = "left"


class PlayingStyle(StrEnum):
    DRIVE = "drive"
    BACKHAND = "backhand"
    BOTH = "both"


class Player(Base):
    """The profile columns are null before profile setup, and again after account deletion."""

    __tablename__ = "player"
    __table_args__ = (
        Index("ix_player_search_name_id", "search_name", "id"),
        Index(
            "ix_player_search_name",
            "search_name",
            postgresql_using="gin",
            postgresql_ops={"search_name": "gin_trgm_ops"},
        ),
        Index(
            "ix_player_rare_search_name", "search_name", "id", postgresql_where=HAS_RARE_CHARACTER
        ),
        Index(
            "ix_player_photo_key",
            "photo_key",
            unique=True,
            postgresql_where=text("photo_key IS NOT NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    kind: Mapped[PlayerKind] = mapped_column(default=PlayerKind.ACCOUNT)
    display_name: Mapped[str | None]
    # Only the C collation lets a B-tree index serve a prefix search.
    search_name: Mapped[str] = mapped_column(Text(collation="C"), default="")
    level: Mapped[float | None]
    hand: Mapped[Hand | None]
    style: Mapped[PlayingStyle | None]
    home_club_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("club.id", ondelete="SET NULL"), index=True
    )
    photo_key: Mapped[str | None]
    # No foreign key: it would form a cycle with league.admin_id.
    guest_league_id: Mapped[UUID | None] = mapped_column(index=True)
    locale: Mapped[Locale] = mapped_column(default=DEFAULT_LOCALE)
    time_zone: Mapped[str] = mapped_column(default="UTC")
    email: Mapped[str | None]
    push_token: Mapped[str | None]
    reminder_minutes: Mapped[int] = mapped_column(default=DEFAULT_REMINDER_MINUTES)
    notifications_enabled: Mapped[bool] = mapped_column(default=True)
    email_enabled: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    def set_display_name(self, display_name: str | None) -> None:
        self.display_name = display_name
        self.search_name = normalize_search_text(display_name or "")


class DiscardedPhoto(Base):
    """A stored object that no player refers to. A job deletes it, retrying through outages."""

    __tablename__ = "discarded_photo"

    key: Mapped[str] = mapped_column(primary_key=True)
    delete_at: Mapped[datetime] = mapped_column(index=True)
