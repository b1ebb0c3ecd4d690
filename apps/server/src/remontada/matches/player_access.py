from uuid import UUID

from sqlalchemy import bindparam, exists, or_, select
from sqlalchemy.orm import Session

from remontada.core.statements import VIEWER_ID
from remontada.leagues.access import build_league_visible_filter
from remontada.leagues.models import League
from remontada.players.errors import PlayerNotFoundError
from remontada.players.models import Player, PlayerKind

_IS_PLAYER_VISIBLE = or_(
    Player.kind != PlayerKind.GUEST,
    exists().where(League.id == Player.guest_league_id, build_league_visible_filter(VIEWER_ID)),
)

_VISIBLE_PLAYER_QUERY = select(Player).where(
    Player.id == bindparam("player_id"), _IS_PLAYER_VISIBLE
)


def get_visible_player(session: Session, *, player_id: UUID, viewer_id: UUID) -> Player:
    """Return the player. A guest exists only for those who may see the results of its league."""
    player = session.scalar(_VISIBLE_PLAYER_QUERY, {"player_id": player_id, "viewer_id": viewer_id})
    if player is None:
        raise PlayerNotFoundError
    return player
