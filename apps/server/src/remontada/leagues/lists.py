from uuid import UUID

from sqlalchemy import or_, select, tuple_

from remontada.auth.dependencies import RequestContext
from remontada.clubs.models import Club
from remontada.core.pagination import Cursor, PageRequest
from remontada.core.schemas import Int32
from remontada.core.text import build_contains_pattern, normalize_search_text
from remontada.friendships.lists import NameCursor, fetch_player_page
from remontada.leagues.models import League, LeagueVisibility, Membership, MembershipStatus, Season
from remontada.leagues.schemas import LeagueMember, LeagueMemberPage, LeaguePage, SeasonPage
from remontada.leagues.summaries import (
    LEAGUE_SUMMARIES_QUERY,
    build_season_view,
    load_league_summaries,
)
from remontada.players.models import Player
from remontada.players.summaries import build_player_summary, load_player_summaries
from remontada.ratings.queries import load_ratings
from remontada.ratings.scopes import GLOBAL_SCOPE_KEY


class SeasonCursor(Cursor):
    number: Int32


def browse_leagues(context: RequestContext, *, query: str, page: PageRequest) -> LeaguePage:
    """List the public leagues whose name, club or club's city contains `query`."""
    sort_key = (League.search_name, League.id)
    page_ids = (
        select(League.id)
        .where(League.visibility == LeagueVisibility.PUBLIC, League.deleted_at.is_(None))
        .order_by(*sort_key)
        .limit(page.fetch_limit)
    )
    if query:
        pattern = build_contains_pattern(query)
        club_ids = select(Club.id).where(
            or_(Club.search_name.like(pattern), Club.search_city.like(pattern))
        )
        page_ids = page_ids.where(
            League.id.in_(
                select(League.id)
                .where(League.search_name.like(pattern))
                .union(select(League.id).where(League.club_id.in_(club_ids)))
            )
        )
    if cursor := page.decode_cursor(NameCursor):
        page_ids = page_ids.where(tuple_(*sort_key) > (cursor.search_name, cursor.id))
    # The page is chosen first, so that members are counted for its leagues only.
    league_ids = context.session.scalars(page_ids).all()
    statement = LEAGUE_SUMMARIES_QUERY.where(League.id.in_(league_ids)).order_by(*sort_key)
    items, next_cursor = page.split_rows(
        load_league_summaries(context.session, statement, viewer_id=context.player_id),
        lambda league: NameCursor(search_name=normalize_search_text(league.name), id=league.id),
    )
    return LeaguePage(items=items, next_cursor=next_cursor)


def list_members(
    context: RequestContext, *, league: League, status: MembershipStatus, page: PageRequest
) -> LeagueMemberPage:
    memberships = select(Membership.player_id).where(
        Membership.league_id == league.id, Membership.status == status
    )
    players, next_cursor = fetch_player_page(context.session, Player.id.in_(memberships), page=page)
    player_ids = [player.id for player in players]
    join_times = {
        row.player_id: row.joined_at
        for row in context.session.execute(
            select(Membership.player_id, Membership.joined_at).where(
                Membership.league_id == league.id, Membership.player_id.in_(player_ids)
            )
        )
    }
    ratings = load_ratings(context.session, GLOBAL_SCOPE_KEY, player_ids)
    items = [
        LeagueMember(
            player=build_player_summary(player, context.locale),
            status=status,
            is_admin=player.id == league.admin_id,
            level=player.level,
            global_rating=ratings[player.id],
            joined_at=join_times[player.id],
        )
        for player in players
        # A member can leave between the two queries.
        if player.id in join_times
    ]
    return LeagueMemberPage(items=items, next_cursor=next_cursor)


def list_seasons(context: RequestContext, *, league_id: UUID, page: PageRequest) -> SeasonPage:
    statement = (
        select(Season)
        .where(Season.league_id == league_id)
        .order_by(Season.number.desc())
        .limit(page.fetch_limit)
    )
    if cursor := page.decode_cursor(SeasonCursor):
        statement = statement.where(Season.number < cursor.number)
    seasons, next_cursor = page.split_rows(
        context.session.scalars(statement).all(), lambda season: SeasonCursor(number=season.number)
    )
    champions = load_player_summaries(
        context.session, [season.champion_id for season in seasons], context.locale
    )
    items = [
        build_season_view(
            season, champion=champions[season.champion_id] if season.champion_id else None
        )
        for season in seasons
    ]
    return SeasonPage(items=items, next_cursor=next_cursor)
