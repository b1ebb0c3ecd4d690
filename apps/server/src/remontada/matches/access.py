"""Loading a match and its players: who may see it, and the locks that a change takes."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ScalarSelect, bindparam, exists, func, or_, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import Session, aliased

from remontada.core.statements import VIEWER_ID
from remontada.leagues.access import (
    LeagueLock,
    build_league_visible_filter,
    build_member_filter,
    lock_league,
)
from remontada.leagues.models import League
from remontada.matches.errors import MatchNotFoundError
from remontada.matches.models import Match, MatchPlayer

# The alias keeps a subquery independent of a MatchPlayer in the enclosing query.
_Slot = aliased(MatchPlayer, name="match_slot")

# A viewer sees their own matches, the results of visible leagues and their leagues' schedules.
IS_MATCH_VISIBLE = or_(
    exists().where(_Slot.match_id == Match.id, _Slot.player_id == VIEWER_ID).correlate(Match),
    exists()
    .where(
        League.id == Match.league_id,
        build_league_visible_filter(VIEWER_ID),
        or_(Match.played_at.is_not(None), build_member_filter(League.id, VIEWER_ID)),
    )
    .correlate(Match),
)

_VISIBLE_MATCH_QUERY = select(Match).where(Match.id == bindparam("match_id"), IS_MATCH_VISIBLE)
_LINEUP_QUERY = (
    select(MatchPlayer)
    .where(MatchPlayer.match_id == bindparam("match_id"))
    .order_by(MatchPlayer.slot)
)
_LOCKED_MATCH_QUERY = (
    select(Match)
    .where(Match.id == bindparam("match_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


def get_visible_match(session: Session, *, match_id: UUID, player_id: UUID) -> Match:
    match = session.scalar(_VISIBLE_MATCH_QUERY, {"match_id": match_id, "viewer_id": player_id})
    if match is None:
        raise MatchNotFoundError
    return match


def lock_visible_match(session: Session, *, match_id: UUID, player_id: UUID) -> Match:
    """Lock the match's league against changes of its members, then lock and reload the match."""
    match = get_visible_match(session, match_id=match_id, player_id=player_id)
    if match.league_id is not None:
        lock_league(session, league_id=match.league_id, lock=LeagueLock.SHARED)
    lock_match(session, match)
    return match


def lock_match(session: Session, match: Match) -> None:
    """Lock the row and reload `match` from it."""
    session.scalars(_LOCKED_MATCH_QUERY, {"match_id": match.id}).one()


def load_lineup(session: Session, match_id: UUID) -> list[MatchPlayer]:
    """Return the match's players in slot order, those who declined included."""
    return list(session.scalars(_LINEUP_QUERY, {"match_id": match_id}))


def select_slot_player_ids() -> ScalarSelect[Sequence[UUID]]:
    """The player ids of the enclosing query's Match, in slot order."""
    player_ids = func.array_agg(aggregate_order_by(_Slot.player_id, _Slot.slot))
    return select(player_ids).where(_Slot.match_id == Match.id).scalar_subquery()
