"""A ranked table of a bounded set of players: a season's roster, or a player's friends."""

from sqlalchemy import ColumnElement, Subquery, and_, bindparam, case, func, or_

from remontada.core.pagination import Cursor, PageRequest
from remontada.core.schemas import NonNegativeInt32
from remontada.core.statements import VIEWER_ID
from remontada.players.models import Player
from remontada.ratings.models import PlayerRating

# Outer-joins PlayerRating to Player. Its parameters are the fields of a ScopeKey.
SCOPE_RATING_JOIN = and_(
    PlayerRating.player_id == Player.id,
    PlayerRating.scope == bindparam("scope"),
    PlayerRating.scope_ref == bindparam("scope_ref"),
)

_BY_RATING = PlayerRating.rating.desc().nulls_last()

RANK = case((PlayerRating.rating.is_not(None), func.rank().over(order_by=_BY_RATING))).label("rank")

POSITION = (
    func.row_number()
    .over(
        order_by=(
            _BY_RATING,
            PlayerRating.won.desc(),
            PlayerRating.game_difference.desc(),
            Player.search_name,
            Player.id,
        )
    )
    .label("position")
)


class PositionCursor(Cursor):
    """Every page ranks the whole table, so a position costs no more than a sort key would."""

    position: NonNegativeInt32


def build_page_filter(table: Subquery) -> ColumnElement[bool]:
    """True for the rows of `table` that are on the page, and for the viewer's row."""
    return or_(
        table.c.position.between(bindparam("first_position"), bindparam("last_position")),
        table.c.id == VIEWER_ID,
    )


def get_page_positions(page: PageRequest) -> range:
    """Return the positions to fetch for `page`, the one that shows a next page included."""
    cursor = page.decode_cursor(PositionCursor)
    first_position = cursor.position + 1 if cursor else 1
    return range(first_position, first_position + page.fetch_limit)


def build_page_parameters(positions: range) -> dict[str, int]:
    return {"first_position": positions[0], "last_position": positions[-1]}
