from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from remontada.core.clock import get_current_time
from remontada.core.database import Base


class FriendshipStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"


class Friendship(Base):
    """One row per pair of players, in the direction of the request."""

    __tablename__ = "friendship"

    requester_id: Mapped[UUID] = mapped_column(ForeignKey("player.id"), primary_key=True)
    addressee_id: Mapped[UUID] = mapped_column(
        ForeignKey("player.id"), primary_key=True, index=True
    )
    status: Mapped[FriendshipStatus]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Block(Base):
    __tablename__ = "block"

    blocker_id: Mapped[UUID] = mapped_column(ForeignKey("player.id"), primary_key=True)
    blocked_id: Mapped[UUID] = mapped_column(ForeignKey("player.id"), primary_key=True, index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
