from collections.abc import Sequence
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ForeignKey,
    Index,
    SmallInteger,
    String,
    UniqueConstraint,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from remontada.core.database import Base
from remontada.matches.score import SetGames, calculate_result
from remontada.ratings.scopes import Category


class MatchKind(StrEnum):
    LEAGUE = "league"
    FRIENDLY = "friendly"


class MatchStatus(StrEnum):
    SCHEDULED = "scheduled"
    PENDING = "pending"
    CONFIRMED = "confirmed"
    DISPUTED = "disputed"
    CANCELLED = "cancelled"


class Team(StrEnum):
    A = "A"
    B = "B"


class InvitationResponse(StrEnum):
    INVITED = "invited"
    ACCEPTED = "accepted"
    DECLINED = "declined"


UNRESOLVED_STATUSES = (MatchStatus.PENDING, MatchStatus.DISPUTED)
RESULT_STATUSES = (*UNRESOLVED_STATUSES, MatchStatus.CONFIRMED)


def _build_partial_index(name: str, *columns: str, where: str) -> Index:
    return Index(f"ix_match_{name}", *columns, postgresql_where=text(where))


class Match(Base):
    """A scheduled match or a result. A deleted match keeps its row, so that a resend finds it."""

    __tablename__ = "match"
    __table_args__ = (
        Index("ix_match_season_timeline", "season_id", "played_at", "created_at", "id"),
        _build_partial_index(
            "league_open",
            "league_id",
            "scheduled_at",
            where="status IN ('scheduled', 'pending', 'disputed')",
        ),
        _build_partial_index("auto_confirms_at", "auto_confirms_at", where="status = 'pending'"),
        # Deleting an import or a guest checks these foreign keys, which would scan the table.
        *(
            _build_partial_index(column, column, where=f"{column} IS NOT NULL")
            for column in (
                "import_id",
                "organiser_id",
                "logged_by_id",
                "confirmed_by_id",
                "disputed_by_id",
            )
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    status: Mapped[MatchStatus]
    revision: Mapped[int] = mapped_column(default=1)
    # Null for a friendly.
    league_id: Mapped[UUID | None] = mapped_column(ForeignKey("league.id"))
    # Null until there is a result, so that a scheduled match carries over to the next season.
    season_id: Mapped[UUID | None] = mapped_column(ForeignKey("season.id"))
    category: Mapped[Category]
    club_id: Mapped[UUID | None] = mapped_column(ForeignKey("club.id", ondelete="SET NULL"))
    created_at: Mapped[datetime]

    scheduled_at: Mapped[datetime | None]
    organiser_id: Mapped[UUID | None] = mapped_column(ForeignKey("player.id"))

    played_at: Mapped[datetime | None]
    # One [games of team A, games of team B] pair per set. Write it with set_score().
    sets: Mapped[list[list[int]]] = mapped_column(JSONB, default=list)
    winner: Mapped[Team | None]
    # Games of team A minus games of team B.
    game_difference: Mapped[int] = mapped_column(SmallInteger, default=0)
    logged_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("player.id"))
    import_id: Mapped[UUID | None] = mapped_column(ForeignKey("match_import.id"))

    auto_confirms_at: Mapped[datetime | None]
    confirmed_at: Mapped[datetime | None]
    confirmed_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("player.id"))
    is_auto_confirmed: Mapped[bool] = mapped_column(default=False)
    # The RatingScope values that the match counts in. Empty unless the match is confirmed.
    counted_scopes: Mapped[list[str]] = mapped_column(ARRAY(String), default=list)
    disputed_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("player.id"))
    dispute_reason: Mapped[str | None]

    def get_score(self) -> list[SetGames]:
        return [(games_a, games_b) for games_a, games_b in self.sets]

    def set_score(self, sets: Sequence[SetGames]) -> None:
        """Store a valid score with the winner and the game difference that follow from it."""
        result = calculate_result(sets)
        self.sets = [list(games) for games in sets]
        self.winner = Team.A if result.is_team_a_winner else Team.B
        self.game_difference = result.game_difference


class MatchPlayer(Base):
    """The player in one slot of a match. Slots 0 and 1 are team A; an open slot has no row."""

    __tablename__ = "match_player"
    __table_args__ = (
        CheckConstraint("slot BETWEEN 0 AND 3", name="slot_range"),
        UniqueConstraint("match_id", "player_id"),
        Index("ix_match_player_timeline", "player_id", "played_at", "match_id"),
    )

    match_id: Mapped[UUID] = mapped_column(
        ForeignKey("match.id", ondelete="CASCADE"), primary_key=True
    )
    slot: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    player_id: Mapped[UUID] = mapped_column(ForeignKey("player.id"))
    response: Mapped[InvitationResponse] = mapped_column(default=InvitationResponse.ACCEPTED)
    # A copy of Match.played_at, so that a page of one player's results is one index range.
    played_at: Mapped[datetime | None]
