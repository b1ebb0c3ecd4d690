from uuid import UUID

from fastapi import APIRouter

from remontada.auth.dependencies import Caller
from remontada.core.errors import declare_errors
from remontada.core.pagination import PageQuery
from remontada.core.threads import dispatch_once
from remontada.leagues.errors import SeasonNotFoundError
from remontada.rankings import player_rankings, season_summary, standings
from remontada.rankings.schemas import (
    RankingAudience,
    RankingPage,
    RatingHistory,
    SeasonSummary,
    StandingsPage,
)
from remontada.ratings.elo import INITIAL_RATING
from remontada.ratings.queries import list_rating_points
from remontada.ratings.scopes import Category, build_ranking_key

MAX_HISTORY_POINT_COUNT = 100

router = APIRouter(tags=["rankings"])


@router.get("/seasons/{season_id}/standings", responses=declare_errors(SeasonNotFoundError))
@dispatch_once
def get_standings(season_id: UUID, page: PageQuery, caller: Caller) -> StandingsPage:
    with caller.begin(needs_snapshot=False) as context:
        return standings.get_standings(context, page, season_id=season_id)


@router.get("/seasons/{season_id}/summary", responses=declare_errors(SeasonNotFoundError))
def get_season_summary(season_id: UUID, caller: Caller) -> SeasonSummary:
    with caller.begin() as context:
        return season_summary.get_season_summary(context, season_id=season_id)


@router.get("/rankings")
def list_rankings(
    page: PageQuery,
    caller: Caller,
    category: Category | None = None,
    audience: RankingAudience = RankingAudience.ALL,
) -> RankingPage:
    """List a category's ranking, or the global one when `category` is omitted."""
    with caller.begin() as context:
        if audience is RankingAudience.FRIENDS:
            return player_rankings.list_friends(context, page, build_ranking_key(category))
        return player_rankings.list_all_players(context, page, build_ranking_key(category))


@router.get("/players/me/rating-history")
def get_rating_history(caller: Caller, category: Category | None = None) -> RatingHistory:
    with caller.begin() as context:
        points = list_rating_points(
            context.session,
            build_ranking_key(category),
            context.player_id,
            limit=MAX_HISTORY_POINT_COUNT,
        )
        return RatingHistory(rating=points[-1].rating if points else INITIAL_RATING, points=points)
