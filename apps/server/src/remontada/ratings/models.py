from datetime import datetime
from uuid import UUID

from sqlalchemy import Boolean, ForeignKey, Index, SmallInteger, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from remontada.core.database import Base
from remontada.ratings.scopes import RatingScope

RECENT_FORM_LENGTH = 5
# How many matches two players must share before a statistic names one as partner or opponent.
MIN_SHARED_MATCH_COUNT = 3


class PlayerRating(Base):
    """A player's totals in one scope. A player without a row has the initial rating."""

    __tablename__ = "player_rating"
    __table_args__ = (
        Index(
            "ix_player_rating_ranking",
            "scope",
            "scope_ref",
            "rating",
            "player_id",
            postgresql_where=text("is_listed"),
        ),
    )

    player_id: Mapped[UUID] = mapped_column(
        ForeignKey("player.id", ondelete="CASCADE"), primary_key=True
    )
    scope: Mapped[RatingScope] = mapped_column(primary_key=True)
    scope_ref: Mapped[str] = mapped_column(primary_key=True)
    rating: Mapped[int]
    played: Mapped[int]
    won: Mapped[int]
    game_difference: Mapped[int]
    # True for a win, newest match first.
    recent_form: Mapped[list[bool]] = mapped_column(ARRAY(Boolean, dimensions=1))
    # True in the global and category scopes for an account: the all-players ranking lists these.
    is_listed: Mapped[bool]


class RatingChange(Base):
    """One player's part of a confirmed match in one scope.

    The row repeats the match's order key and result, so that a replay reads this table only.
    """

    __tablename__ = "rating_change"
    __table_args__ = (
        Index(
            "ix_rating_change_timeline",
            "player_id",
            "scope",
            "scope_ref",
            "played_at",
            "match_created_at",
            "match_id",
        ),
    )

    match_id: Mapped[UUID] = mapped_column(ForeignKey("match.id"), primary_key=True)
    scope: Mapped[RatingScope] = mapped_column(primary_key=True)
    slot: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    scope_ref: Mapped[str]
    player_id: Mapped[UUID] = mapped_column(ForeignKey("player.id"))
    played_at: Mapped[datetime]
    match_created_at: Mapped[datetime]
    is_win: Mapped[bool]
    # Games won minus games lost by this player's team.
    game_difference: Mapped[int] = mapped_column(SmallInteger)
    rating_before: Mapped[int]
    delta: Mapped[int] = mapped_column(SmallInteger)


class RatingBucket(Base):
    """How many listed players hold one rating in a global or category scope.

    A rank is a sum over these rows, whose number does not depend on the number of players.
    """

    __tablename__ = "rating_bucket"

    scope: Mapped[RatingScope] = mapped_column(primary_key=True)
    scope_ref: Mapped[str] = mapped_column(primary_key=True)
    rating: Mapped[int] = mapped_column(primary_key=True)
    player_count: Mapped[int]
