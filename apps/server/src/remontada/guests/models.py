from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from remontada.core.clock import get_current_time
from remontada.core.database import Base


class GuestClaim(Base):
    """A member's pending request for a guest's history. Answering it deletes the row."""

    __tablename__ = "guest_claim"
    __table_args__ = (UniqueConstraint("league_id", "claimant_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    league_id: Mapped[UUID] = mapped_column(ForeignKey("league.id"))
    guest_id: Mapped[UUID] = mapped_column(ForeignKey("player.id", ondelete="CASCADE"), index=True)
    claimant_id: Mapped[UUID] = mapped_column(ForeignKey("player.id"), index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class PlayerAlias(Base):
    """The player that a name stood for in an import.

    A later import of the same name finds that player even after a rename or a guest claim.
    """

    __tablename__ = "player_alias"

    import_id: Mapped[UUID] = mapped_column(
        ForeignKey("match_import.id", ondelete="CASCADE"), primary_key=True
    )
    search_name: Mapped[str] = mapped_column(primary_key=True)
    player_id: Mapped[UUID] = mapped_column(ForeignKey("player.id", ondelete="CASCADE"), index=True)
    has_created_guest: Mapped[bool]
