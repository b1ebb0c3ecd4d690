from uuid import UUID

from sqlalchemy import Uuid, bindparam, case, cast, select

from remontada.auth.dependencies import RequestContext
from remontada.clubs.summaries import load_club_summary
from remontada.core.statements import VIEWER_ID
from remontada.friendships.queries import get_relationship
from remontada.leagues.access import build_league_visible_filter
from remontada.leagues.models import League, Season
from remontada.leagues.schemas import LeagueReference
from remontada.matches.player_access import get_visible_player
from remontada.players.summaries import build_player_summary
from remontada.ratings.models import PlayerRating
from remontada.ratings.queries import get_ranking_position, load_public_ratings
from remontada.ratings.scopes import GLOBAL_SCOPE_KEY, RatingScope
from remontada.stats.schemas import PlayedSeason, PlayerProfile
from remontada.stats.statistics import load_match_totals

# CASE guards the cast: the planner may evaluate it before a WHERE condition on the scope.
_RATED_SEASON_ID = case(
    (PlayerRating.scope == RatingScope.SEASON, cast(PlayerRating.scope_ref, Uuid))
)

_PLAYED_SEASONS_QUERY = (
    select(Season, League)
    .select_from(PlayerRating)
    .join(Season, Season.id == _RATED_SEASON_ID)
    .join(League, League.id == Season.league_id)
    .where(PlayerRating.player_id == bindparam("player_id"), build_league_visible_filter(VIEWER_ID))
    .order_by(Season.started_at.desc(), Season.number.desc())
)


def get_player_profile(context: RequestContext, *, player_id: UUID) -> PlayerProfile:
    session, viewer_id = context.session, context.player_id
    player = get_visible_player(session, player_id=player_id, viewer_id=viewer_id)
    ratings = load_public_ratings(session, [player_id])[player_id]
    relationship = get_relationship(session, viewer_id=viewer_id, player_id=player_id)
    seasons = session.execute(
        _PLAYED_SEASONS_QUERY, {"player_id": player_id, "viewer_id": viewer_id}
    )
    return PlayerProfile(
        **dict(build_player_summary(player, context.locale)),
        level=player.level,
        hand=player.hand,
        style=player.style,
        home_club=load_club_summary(session, player.home_club_id),
        global_rating=ratings.global_rating,
        category_ratings=ratings.category_ratings,
        rank=get_ranking_position(session, GLOBAL_SCOPE_KEY, player_id).rank,
        totals=load_match_totals(session, player_id, GLOBAL_SCOPE_KEY),
        friendship=relationship.friendship,
        is_blocked=relationship.is_blocked,
        seasons=[
            PlayedSeason(
                id=season.id,
                name=season.name,
                status=season.status,
                league=LeagueReference(id=league.id, name=league.name),
            )
            for season, league in seasons
        ],
    )
