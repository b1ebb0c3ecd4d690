"""A season's standings. A page is one query, which includes the access check."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Uuid, bindparam, exists, select, union_all
from sqlalchemy.orm import Session

from remontada.auth.dependencies import RequestContext
from remontada.core.localization import Locale
from remontada.core.pagination import PageRequest
from remontada.core.statements import VIEWER_ID
from remontada.leagues.access import build_league_visible_filter, get_visible_season
from remontada.leagues.models import (
    League,
    Membership,
    MembershipStatus,
    Season,
    SeasonMember,
    SeasonStatus,
)
from remontada.players.models import Player, PlayerKind
from remontada.players.summaries import (
    PLAYER_SUMMARY_COLUMNS,
    build_player_fields,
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


class _TableRow(NamedTuple):
    """A row of _TABLE. Its attributes are several times faster to read than those of a Row."""

    id: UUID
    kind: PlayerKind
    display_name: str | None
    photo_key: str | None
    rank: int | None
    position: int
    rating: int
    played: int | None
    won: int | None
    game_difference: int | None
    recent_form: list[bool] | None


_OUTCOMES = {True: MatchOutcome.WIN, False: MatchOutcome.LOSS}
_SEASON_ID = bindparam("season_id", type_=Uuid())

# An active season lists the current members. Only a closed one has SeasonMember rows.
_ROSTER = union_all(
    select(Membership.player_id)
    .join(Season, Season.league_id == Membership.league_id)
    .where(
        Season.id == _SEASON_ID,
        Season.status == SeasonStatus.ACTIVE,
        Membership.status == MembershipStatus.ACTIVE,
    ),
    select(SeasonMember.player_id).where(SeasonMember.season_id == _SEASON_ID),
).subquery()

_TABLE = (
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
    .join_from(_ROSTER, Player, Player.id == _ROSTER.c.player_id)
    .outerjoin(PlayerRating, SCOPE_RATING_JOIN)
    .subquery()
)

_IS_SEASON_VISIBLE = exists().where(
    Season.id == _SEASON_ID, League.id == Season.league_id, build_league_visible_filter(VIEWER_ID)
)

_TABLE_QUERY = select(_TABLE).order_by(_TABLE.c.position)
_PAGE_QUERY = _TABLE_QUERY.where(_IS_SEASON_VISIBLE, build_page_filter(_TABLE))
_LEADER_QUERY = select(_TABLE.c.id).where(_TABLE.c.position == 1, _TABLE.c.rank.is_not(None))


def get_standings(context: RequestContext, page: PageRequest, *, season_id: UUID) -> StandingsPage:
    session, viewer_id = context.session, context.player_id
    positions = get_page_positions(page)
    parameters = {
        **_build_table_parameters(season_id),
        **build_page_parameters(positions),
        "viewer_id": viewer_id,
    }
    # The most frequent read loads no entities, so it skips the ORM's layer.
    rows = list(map(_TableRow._make, session.connection().execute(_PAGE_QUERY, parameters).all()))
    if not rows:
        # Tells a season that the viewer may not see from a page past the end.
        get_visible_season(session, season_id=season_id, player_id=viewer_id)
    page_rows, next_cursor = page.split_rows(
        [row for row in rows if row.position in positions],
        lambda row: PositionCursor(position=row.position),
    )
    viewer_row = next((row for row in rows if row.id == viewer_id), None)
    return StandingsPage.model_validate(
        {
            "items": [_build_row_fields(row, context.locale) for row in page_rows],
            "next_cursor": next_cursor,
            "viewer_row": _build_row_fields(viewer_row, context.locale) if viewer_row else None,
        }
    )


def load_all_standings(session: Session, season: Season, locale: Locale) -> list[StandingsRow]:
    """Return the whole table, with no access check."""
    return [
        StandingsRow.model_validate(_build_row_fields(_TableRow._make(row), locale))
        for row in session.execute(_TABLE_QUERY, _build_table_parameters(season.id))
    ]


def find_season_leader(session: Session, *, season: Season) -> UUID | None:
    """Return the first player of the table, or None when nobody in it has played."""
    leader_id: UUID | None = session.scalar(_LEADER_QUERY, _build_table_parameters(season.id))
    return leader_id


def _build_table_parameters(season_id: UUID) -> dict[str, object]:
    return {"season_id": season_id, **build_season_key(season_id)._asdict()}


def _build_row_fields(row: _TableRow, locale: Locale) -> dict[str, object]:
    """Return the fields of a StandingsRow. Validating a page at once is faster than row by row."""
    return {
        "rank": row.rank,
        "player": build_player_fields(row, locale),
        "rating": row.rating,
        "played": row.played or 0,
        "won": row.won or 0,
        "game_difference": row.game_difference or 0,
        "recent_form": [_OUTCOMES[is_win] for is_win in reversed(row.recent_form or ())],
    }
