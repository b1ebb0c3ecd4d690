"""Pages of results, newest first."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, select, tuple_

from remontada.auth.dependencies import RequestContext
from remontada.core.pagination import Cursor, PageRequest
from remontada.core.schemas import Instant
from remontada.leagues.access import get_visible_season
from remontada.matches.access import IS_MATCH_VISIBLE
from remontada.matches.models import (
    RESULT_STATUSES,
    UNRESOLVED_STATUSES,
    Match,
    MatchPlayer,
    MatchStatus,
)
from remontada.matches.player_access import get_visible_player
from remontada.matches.schemas import MatchPage
from remontada.matches.views import build_match_views


class ResultCursor(Cursor):
    played_at: Instant
    created_at: Instant
    id: UUID


def select_player_matches(player_id: SQLColumnExpression[UUID] | UUID) -> Select[Match]:
    return (
        select(Match)
        .join(MatchPlayer, MatchPlayer.match_id == Match.id)
        .where(MatchPlayer.player_id == player_id)
    )


def list_own_matches(context: RequestContext, page: PageRequest) -> MatchPage:
    statement = select_player_matches(context.player_id).where(Match.status.in_(RESULT_STATUSES))
    return _load_page(context, statement, MatchPlayer.played_at, page)


def list_season_matches(
    context: RequestContext, page: PageRequest, *, season_id: UUID, is_unresolved_only: bool
) -> MatchPage:
    _, league = get_visible_season(
        context.session, season_id=season_id, player_id=context.player_id
    )
    statement = select(Match).where(Match.season_id == season_id)
    if is_unresolved_only:
        # The league's condition selects the index of open matches.
        statement = statement.where(
            Match.league_id == league.id, Match.status.in_(UNRESOLVED_STATUSES)
        )
    else:
        statement = statement.where(Match.status.in_(RESULT_STATUSES))
    return _load_page(context, statement, Match.played_at, page)


def list_player_matches(
    context: RequestContext, page: PageRequest, *, player_id: UUID, season_id: UUID | None
) -> MatchPage:
    """List the player's confirmed matches that the viewer may see."""
    get_visible_player(context.session, player_id=player_id, viewer_id=context.player_id)
    statement = select_player_matches(player_id).where(
        Match.status == MatchStatus.CONFIRMED, IS_MATCH_VISIBLE
    )
    if season_id is not None:
        get_visible_season(context.session, season_id=season_id, player_id=context.player_id)
        statement = statement.where(Match.season_id == season_id)
    return _load_page(context, statement, MatchPlayer.played_at, page)


def _load_page(
    context: RequestContext,
    statement: Select[Match],
    played_at: SQLColumnExpression[datetime | None],
    page: PageRequest,
) -> MatchPage:
    """Page through `statement`. `played_at` is the column of the index that orders it."""
    if cursor := page.decode_cursor(ResultCursor):
        statement = statement.where(
            played_at <= cursor.played_at,
            tuple_(played_at, Match.created_at, Match.id)
            < (cursor.played_at, cursor.created_at, cursor.id),
        )
    ordered = statement.order_by(played_at.desc(), Match.created_at.desc(), Match.id.desc())
    matches, next_cursor = page.split_rows(
        context.session.scalars(
            ordered.limit(page.fetch_limit), {"viewer_id": context.player_id}
        ).all(),
        lambda match: ResultCursor.model_validate(match, from_attributes=True),
    )
    return MatchPage(items=build_match_views(context, matches), next_cursor=next_cursor)
