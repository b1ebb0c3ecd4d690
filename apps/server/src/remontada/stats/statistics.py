"""Statistics, computed from the ledger, so that they count exactly the matches that ratings do."""

from collections.abc import Callable, Iterable, Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import and_, bindparam, func, select
from sqlalchemy.orm import Session, aliased

from remontada.auth.dependencies import RequestContext
from remontada.leagues.access import get_visible_season
from remontada.matches.access import IS_MATCH_VISIBLE
from remontada.matches.models import Match
from remontada.matches.player_access import get_visible_player
from remontada.players.summaries import load_player_summaries
from remontada.ratings.models import MIN_SHARED_MATCH_COUNT, PlayerRating, RatingChange
from remontada.ratings.scopes import GLOBAL_SCOPE_KEY, ScopeKey, build_season_key
from remontada.stats.schemas import HeadToHead, MatchTotals, PlayerStatistics, SharedRecord


class _Record(NamedTuple):
    """The profile owner's matches with one other player, as partner or as opponent."""

    player_id: UUID
    is_partner: bool
    played: int
    won: int
    last_played_at: datetime

    @property
    def lost(self) -> int:
        return self.played - self.won


_Other = aliased(RatingChange, name="other")
_IS_PARTNER = _Other.is_win == RatingChange.is_win

_RECORDS_QUERY = (
    select(
        _Other.player_id,
        _IS_PARTNER,
        func.count(),
        func.count().filter(RatingChange.is_win),
        func.max(RatingChange.played_at),
    )
    .select_from(RatingChange)
    .join(Match, Match.id == RatingChange.match_id)
    .join(_Other, and_(_Other.match_id == Match.id, _Other.scope == RatingChange.scope))
    .where(
        RatingChange.player_id == bindparam("player_id"),
        RatingChange.scope == bindparam("scope"),
        RatingChange.scope_ref == bindparam("scope_ref"),
        _Other.slot != RatingChange.slot,
        IS_MATCH_VISIBLE,
    )
    .group_by(_Other.player_id, _IS_PARTNER)
)


def get_player_statistics(
    context: RequestContext, *, player_id: UUID, season_id: UUID | None
) -> PlayerStatistics:
    """Return the statistics of one season, or of all time when `season_id` is None."""
    session, viewer_id = context.session, context.player_id
    get_visible_player(session, player_id=player_id, viewer_id=viewer_id)
    scope_key = GLOBAL_SCOPE_KEY
    if season_id is not None:
        get_visible_season(session, season_id=season_id, player_id=viewer_id)
        scope_key = build_season_key(season_id)

    parameters = {"player_id": player_id, "viewer_id": viewer_id, **scope_key._asdict()}
    records = [_Record(*row) for row in session.execute(_RECORDS_QUERY, parameters)]
    partners = [record for record in records if record.is_partner]
    beaten_opponents = [record for record in records if not record.is_partner and record.won]
    winning_opponents = [record for record in records if not record.is_partner and record.lost]
    best_partner, most_beaten, toughest_opponent = _build_shared_records(
        context,
        [
            _find_top_record(partners, lambda record: record.won / record.played),
            _find_top_record(beaten_opponents, lambda record: record.won),
            _find_top_record(winning_opponents, lambda record: record.lost),
        ],
    )
    return PlayerStatistics(
        totals=load_match_totals(session, player_id, scope_key),
        best_partner=best_partner,
        most_beaten=most_beaten,
        toughest_opponent=toughest_opponent,
        head_to_head=None if player_id == viewer_id else _build_head_to_head(records, viewer_id),
    )


def load_match_totals(session: Session, player_id: UUID, scope_key: ScopeKey) -> MatchTotals:
    row = session.get(PlayerRating, (player_id, *scope_key))
    if row is None:
        return MatchTotals(played=0, won=0, lost=0, win_rate=None, game_difference=0)
    return MatchTotals(
        played=row.played,
        won=row.won,
        lost=row.played - row.won,
        win_rate=row.won / row.played,
        game_difference=row.game_difference,
    )


def _find_top_record(
    records: Iterable[_Record], get_score: Callable[[_Record], float]
) -> _Record | None:
    """Return the record with the highest score. Ties go to more matches, then the most recent."""
    return max(
        (record for record in records if record.played >= MIN_SHARED_MATCH_COUNT),
        key=lambda record: (
            get_score(record),
            record.played,
            record.last_played_at,
            record.player_id,
        ),
        default=None,
    )


def _build_shared_records(
    context: RequestContext, records: Sequence[_Record | None]
) -> list[SharedRecord | None]:
    players = load_player_summaries(
        context.session, [record.player_id for record in records if record], context.locale
    )
    return [
        SharedRecord(
            player=players[record.player_id], played=record.played, won=record.won, lost=record.lost
        )
        if record
        else None
        for record in records
    ]


def _build_head_to_head(records: Sequence[_Record], viewer_id: UUID) -> HeadToHead:
    shared = [record for record in records if record.player_id == viewer_id]
    against = [record for record in shared if not record.is_partner]
    together = [record for record in shared if record.is_partner]
    return HeadToHead(
        played=sum(record.played for record in against),
        viewer_won=sum(record.lost for record in against),
        player_won=sum(record.won for record in against),
        played_together=sum(record.played for record in together),
        won_together=sum(record.won for record in together),
    )
