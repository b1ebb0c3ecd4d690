"""A season's standings. A page costs two queries: the access check and the table."""

from typing import Protocol
from uuid import UUID

from sqlalchemy import Select, Subquery, bindparam, select
from sqlalchemy.orm import Session

from remontada.auth.dependencies import RequestContext
from remontada.core.localization import Locale
from remontada.core.pagination import PageRequest
from remontada.leagues.access import build_league_visible_filter
from remontada.leagues.errors import SeasonNotFoundError
from remontada.leagues.models import (
    League,
    Membership,
    MembershipStatus,
    Season,
    SeasonMember,
    SeasonStatus,
)
from remontada.matches.access import VIEWER_ID
from remontada.players.models import Player
from remontada.players.summaries import (
    PLAYER_SUMMARY_COLUMNS,
    PlayerSummarySource,
    build_player_summary,
)
from remontada.rankings.schemas import MatchOutcome, StandingsPage, StandingsRow
from remontada.rankings.tables import (
    POSITION,
    RANK,
    SCOPE_RATING_JOIN,
    PositionCursor,
    build_page_filter,
    build_page_parameters,
    get_page_positions,
)
from remontada.ratings.models import PlayerRating
from remontada.ratings.queries import RATING_OR_INITIAL
from remontada.ratings.scopes import build_season_key


class _TableRow(PlayerSummarySource, Protocol):
    @property
    def rank(self) -> int | None: ...
    @property
    def rating(self) -> int: ...
    @property
    def played(self) -> int | None: ...
    @property
    def won(self) -> int | None: ...
    @property
    def game_difference(self) -> int | None: ...
    @property
    def recent_form(self) -> list[bool] | None: ...


def _build_table(roster: Select[UUID]) -> Subquery:
    return (
        select(
            *PLAYER_SUMMARY_COLUMNS,
            RANK,
            POSITION,
            RATING_OR_INITIAL.label("rating"),
            PlayerRating.played,
            PlayerRating.won,
            PlayerRating.game_difference,
            PlayerRating.recent_form,
        )
        .outerjoin(PlayerRating, SCOPE_RATING_JOIN)
        .where(Player.id.in_(roster))
        .subquery()
    )


# An active season lists the current members, and a closed one the members at its end.
_TABLES = {
    SeasonStatus.ACTIVE: _build_table(
        select(Membership.player_id).where(
            Membership.league_id == bindparam("league_id"),
            Membership.status == MembershipStatus.ACTIVE,
        )
    ),
    SeasonStatus.CLOSED: _build_table(
        select(SeasonMember.player_id).where(SeasonMember.season_id == bindparam("season_id"))
    ),
}

_PAGE_QUERIES = {
    status: select(table).where(build_page_filter(table)).order_by(table.c.position)
    for status, table in _TABLES.items()
}

_VISIBLE_SEASON_QUERY = (
    select(Season.league_id, Season.status)
    .join(League, League.id == Season.league_id)
    .where(Season.id == bindparam("season_id"), build_league_visible_filter(VIEWER_ID))
)


def get_standings(context: RequestContext, page: PageRequest, *, season_id: UUID) -> StandingsPage:
    # The most frequent read loads no entities, so it skips the ORM's layer.
    connection, viewer = context.session.connection(), {"viewer_id": context.player_id}
    season = connection.execute(_VISIBLE_SEASON_QUERY, {"season_id": season_id, **viewer}).first()
    if season is None:
        raise SeasonNotFoundError
    positions = get_page_positions(page)
    rows = connection.execute(
        _PAGE_QUERIES[season.status],
        {
            **_build_table_parameters(season_id, season.league_id),
            **build_page_parameters(positions),
            **viewer,
        },
    ).all()
    page_rows, next_cursor = page.split_rows(
        [row for row in rows if row.position in positions],
        lambda row: PositionCursor(position=row.position),
    )
    viewer_row = next((row for row in rows if row.id == context.player_id), None)
    return StandingsPage(
        items=[_build_row(row, context.locale) for row in page_rows],
        next_cursor=next_cursor,
        viewer_row=_build_row(viewer_row, context.locale) if viewer_row else None,
    )


def load_all_standings(session: Session, season: Season, locale: Locale) -> list[StandingsRow]:
    """Return the whole table, with no access check."""
    table = _TABLES[season.status]
    rows = session.execute(
        select(table).order_by(table.c.position),
        _build_table_parameters(season.id, season.league_id),
    )
    return [_build_row(row, locale) for row in rows]


def find_season_leader(session: Session, *, season: Season) -> UUID | None:
    """Return the first player of the table, or None when nobody in it has played."""
    table = _TABLES[season.status]
    leader_id: UUID | None = session.scalar(
        select(table.c.id).where(table.c.position == 1, table.c.rank.is_not(None)),
        _build_table_parameters(season.id, season.league_id),
    )
    return leader_id


def _build_table_parameters(season_id: UUID, league_id: UUID) -> dict[str, object]:
    return {"season_id": season_id, "league_id": league_id, **build_season_key(season_id)._asdict()}


def _build_row(row: _TableRow, locale: Locale) -> StandingsRow:
    return StandingsRow(
        rank=row.rank,
        player=build_player_summary(row, locale),
        rating=row.rating,
        played=row.played or 0,
        won=row.won or 0,
        game_difference=row.game_difference or 0,
        recent_form=[
            MatchOutcome.WIN if is_win else MatchOutcome.LOSS
            for is_win in reversed(row.recent_form or [])
        ],
    )
