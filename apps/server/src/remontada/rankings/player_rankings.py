"""The global and category rankings, among all players or among friends."""

from typing import Protocol
from uuid import UUID

from sqlalchemy import bindparam, func, literal, select, tuple_, union_all

from remontada.auth.dependencies import RequestContext
from remontada.clubs.models import Club
from remontada.core.localization import Locale
from remontada.core.pagination import Cursor, PageRequest
from remontada.core.schemas import Int32
from remontada.core.statements import VIEWER_ID
from remontada.friendships.queries import select_friend_ids
from remontada.players.models import Player
from remontada.players.summaries import (
    PLAYER_SUMMARY_COLUMNS,
    PlayerSummarySource,
    build_player_summary,
)
from remontada.rankings.schemas import RankingPage, RankingRow
from remontada.rankings.tables import (
    POSITION,
    RANK,
    SCOPE_RATING_JOIN,
    PositionCursor,
    build_page_filter,
    build_page_parameters,
    get_page_positions,
)
from remontada.ratings.models import PlayerRating, RatingBucket
from remontada.ratings.queries import RATING_OR_INITIAL
from remontada.ratings.scopes import ScopeKey


class RatingCursor(Cursor):
    rating: Int32
    player_id: UUID


class _RankedPlayer(PlayerSummarySource, Protocol):
    @property
    def rating(self) -> int: ...
    @property
    def club_name(self) -> str | None: ...


_PLAYER_ROWS = (
    select(*PLAYER_SUMMARY_COLUMNS, RATING_OR_INITIAL.label("rating"), Club.name.label("club_name"))
    .select_from(Player)
    .outerjoin(PlayerRating, SCOPE_RATING_JOIN)
    .outerjoin(Club, Club.id == Player.home_club_id)
)

_VIEWER_QUERY = _PLAYER_ROWS.add_columns(PlayerRating.is_listed).where(Player.id == VIEWER_ID)

_LISTED_PLAYERS_QUERY = _PLAYER_ROWS.where(PlayerRating.is_listed).order_by(
    PlayerRating.rating.desc(), PlayerRating.player_id.desc()
)

_PLAYERS_AT_OR_ABOVE = func.sum(RatingBucket.player_count).over(order_by=RatingBucket.rating.desc())

_RANKS_QUERY = select(
    RatingBucket.rating, _PLAYERS_AT_OR_ABOVE - RatingBucket.player_count + 1
).where(
    RatingBucket.scope == bindparam("scope"),
    RatingBucket.scope_ref == bindparam("scope_ref"),
    RatingBucket.rating >= bindparam("lowest_rating"),
)


def list_all_players(
    context: RequestContext, page: PageRequest, scope_key: ScopeKey
) -> RankingPage:
    """Rank every account that has a confirmed match in the scope."""
    session = context.session
    parameters = {"viewer_id": context.player_id, **scope_key._asdict()}
    statement = _LISTED_PLAYERS_QUERY.limit(page.fetch_limit)
    if cursor := page.decode_cursor(RatingCursor):
        statement = statement.where(
            tuple_(PlayerRating.rating, PlayerRating.player_id) < (cursor.rating, cursor.player_id)
        )
    rows, next_cursor = page.split_rows(
        session.execute(statement, parameters).all(),
        lambda row: RatingCursor(rating=row.rating, player_id=row.id),
    )
    viewer = session.execute(_VIEWER_QUERY, parameters).one()
    lowest_rating = min(row.rating for row in [*rows, viewer])
    buckets = session.execute(_RANKS_QUERY, {**parameters, "lowest_rating": lowest_rating})
    ranks = dict(buckets.all())
    return RankingPage(
        items=[_build_row(row, ranks[row.rating], context.locale) for row in rows],
        next_cursor=next_cursor,
        viewer_row=_build_row(
            viewer, ranks[viewer.rating] if viewer.is_listed else None, context.locale
        ),
    )


def list_friends(context: RequestContext, page: PageRequest, scope_key: ScopeKey) -> RankingPage:
    """Rank the viewer and their friends among themselves."""
    player_ids = union_all(select(literal(context.player_id)), select_friend_ids(context.player_id))
    table = _PLAYER_ROWS.add_columns(RANK, POSITION).where(Player.id.in_(player_ids)).subquery()
    positions = get_page_positions(page)
    rows = context.session.execute(
        select(table).where(build_page_filter(table)).order_by(table.c.position),
        {"viewer_id": context.player_id, **scope_key._asdict(), **build_page_parameters(positions)},
    ).all()
    page_rows, next_cursor = page.split_rows(
        [row for row in rows if row.position in positions],
        lambda row: PositionCursor(position=row.position),
    )
    viewer = next(row for row in rows if row.id == context.player_id)
    return RankingPage(
        items=[_build_row(row, row.rank, context.locale) for row in page_rows],
        next_cursor=next_cursor,
        viewer_row=_build_row(viewer, viewer.rank, context.locale),
    )


def _build_row(row: _RankedPlayer, rank: int | None, locale: Locale) -> RankingRow:
    return RankingRow(
        rank=rank,
        player=build_player_summary(row, locale),
        rating=row.rating,
        club_name=row.club_name,
    )
