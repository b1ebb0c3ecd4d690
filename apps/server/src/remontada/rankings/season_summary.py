"""The highlights of a season: its champion, biggest climb and best pair."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import Float, and_, cast, func, select
from sqlalchemy.orm import Session, aliased

from remontada.auth.dependencies import RequestContext
from remontada.leagues.access import get_visible_season
from remontada.leagues.schemas import LeagueReference
from remontada.matches.models import Match
from remontada.matches.views import build_season_reference
from remontada.rankings.schemas import SeasonClimb, SeasonPair, SeasonSummary, StandingsRow
from remontada.rankings.standings import load_all_standings
from remontada.ratings.elo import SLOT_COUNT, TEAM_SIZE
from remontada.ratings.models import MIN_SHARED_MATCH_COUNT, RatingChange
from remontada.ratings.scopes import RatingScope

PODIUM_SIZE = 3

_Partner = aliased(RatingChange, name="partner")

_SEASON_CHANGE_JOIN = and_(
    RatingChange.match_id == Match.id, RatingChange.scope == RatingScope.SEASON
)


def get_season_summary(context: RequestContext, *, season_id: UUID) -> SeasonSummary:
    session = context.session
    season, league = get_visible_season(session, season_id=season_id, player_id=context.player_id)
    ranked_rows = {
        row.player.id: row
        for row in load_all_standings(session, season, context.locale)
        if row.rank is not None
    }
    player_totals = session.execute(
        select(RatingChange.player_id, func.min(RatingChange.rating_before), func.count())
        .join(Match, _SEASON_CHANGE_JOIN)
        .where(Match.season_id == season_id)
        .group_by(RatingChange.player_id)
    ).all()
    lowest_ratings = {player_id: lowest_rating for player_id, lowest_rating, _ in player_totals}
    return SeasonSummary(
        league=LeagueReference(id=league.id, name=league.name),
        season=build_season_reference(season),
        champion=next(iter(ranked_rows.values()), None),
        podium=list(ranked_rows.values())[:PODIUM_SIZE],
        biggest_climb=_find_biggest_climb(ranked_rows, lowest_ratings),
        best_pair=_find_best_pair(session, season_id, ranked_rows),
        match_count=sum(played for _, _, played in player_totals) // SLOT_COUNT,
    )


def _find_biggest_climb(
    ranked_rows: Mapping[UUID, StandingsRow], lowest_ratings: Mapping[UUID, int]
) -> SeasonClimb | None:
    climbs = [
        SeasonClimb(player=row.player, points=row.rating - lowest_ratings[player_id])
        for player_id, row in ranked_rows.items()
        if row.rating > lowest_ratings.get(player_id, row.rating)
    ]
    return max(climbs, key=lambda climb: climb.points, default=None)


def _find_best_pair(
    session: Session, season_id: UUID, ranked_rows: Mapping[UUID, StandingsRow]
) -> SeasonPair | None:
    played, won = func.count(), func.count().filter(RatingChange.is_win)
    pairs = session.execute(
        select(RatingChange.player_id, _Partner.player_id, played, won)
        .select_from(Match)
        .join(RatingChange, _SEASON_CHANGE_JOIN)
        .join(_Partner, and_(_Partner.match_id == Match.id, _Partner.scope == RatingScope.SEASON))
        .where(
            Match.season_id == season_id,
            _Partner.slot // TEAM_SIZE == RatingChange.slot // TEAM_SIZE,
            RatingChange.player_id < _Partner.player_id,
        )
        .group_by(RatingChange.player_id, _Partner.player_id)
        .having(played >= MIN_SHARED_MATCH_COUNT, won > 0)
        .order_by(
            (cast(won, Float) / played).desc(), played.desc(), func.max(Match.played_at).desc()
        )
    )
    for first_id, second_id, played_count, won_count in pairs.all():
        if first_id in ranked_rows and second_id in ranked_rows:
            players = [ranked_rows[first_id].player, ranked_rows[second_id].player]
            return SeasonPair(players=players, played=played_count, won=won_count)
    return None
