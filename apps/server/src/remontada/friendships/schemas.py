from enum import StrEnum

from remontada.core.pagination import Page
from remontada.core.schemas import ApiModel
from remontada.players.summaries import PlayerSummary
from remontada.ratings.schemas import CategoryRating


class FriendshipState(StrEnum):
    """From the viewer's side: `incoming` is a request that the viewer has to answer."""

    NONE = "none"
    INCOMING = "incoming"
    OUTGOING = "outgoing"
    FRIENDS = "friends"


class PlayerListItem(PlayerSummary):
    """A row of the player search, the friend list or the friend requests."""

    level: float | None
    club_name: str | None
    global_rating: int
    category_ratings: list[CategoryRating]
    friendship: FriendshipState


class PlayerPage(Page[PlayerListItem]):
    pass


class BlockedPlayerPage(Page[PlayerSummary]):
    pass


class FriendshipUpdate(ApiModel):
    friendship: FriendshipState
