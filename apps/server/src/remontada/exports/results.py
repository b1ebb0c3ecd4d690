from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from remontada.matches.access import select_slot_player_ids
from remontada.matches.models import Match
from remontada.matches.score import SetGames
from remontada.players.models import Player
from remontada.ratings.scopes import RatingScope


@dataclass(frozen=True, slots=True)
class StoredResult:
    played_at: datetime
    player_ids: Sequence[UUID]
    sets: tuple[SetGames, ...]


def load_results(session: Session, *conditions: ColumnElement[bool]) -> list[StoredResult]:
    """Return the results that meet `conditions`, in replay order."""
    rows = session.execute(
        select(Match.played_at, select_slot_player_ids(), Match.sets)
        .where(*conditions)
        .order_by(Match.played_at, Match.created_at, Match.id)
    )
    return [
        StoredResult(played_at, player_ids, tuple((games[0], games[1]) for games in sets))
        for played_at, player_ids, sets in rows
        if played_at is not None
    ]


def load_season_results(session: Session, *, season_id: UUID) -> list[StoredResult]:
    """Return the results that count in the season's standings."""
    is_counted = Match.counted_scopes.contains([RatingScope.SEASON.value])
    return load_results(session, Match.season_id == season_id, is_counted)


def get_time_zone(session: Session, *, player_id: UUID) -> ZoneInfo:
    """Spreadsheets hold calendar dates, which are those of the player who imports or exports."""
    return ZoneInfo(session.scalars(select(Player.time_zone).where(Player.id == player_id)).one())
