from uuid import UUID

from fastapi import APIRouter

from remontada.auth.dependencies import Caller
from remontada.core.errors import declare_errors
from remontada.core.pagination import PageQuery
from remontada.core.rate_limits import RateLimitedError
from remontada.core.text import SearchText
from remontada.friendships import lists, service
from remontada.friendships.errors import (
    FriendRequestBlockedError,
    FriendRequestNotFoundError,
    SelfRelationshipError,
)
from remontada.friendships.schemas import (
    BlockedPlayerPage,
    FriendshipState,
    FriendshipUpdate,
    PlayerPage,
)
from remontada.players.errors import PlayerNotFoundError

PAIR_ERRORS = (PlayerNotFoundError, SelfRelationshipError)

router = APIRouter(tags=["friends"])


@router.get("/players")
def search_players(caller: Caller, page: PageQuery, query: SearchText = "") -> PlayerPage:
    """A query word of one or two letters matches the start of a word; a longer one, any part."""
    with caller.begin() as context:
        return lists.search_players(context, query=query, page=page)


@router.get("/friends")
def list_friends(caller: Caller, page: PageQuery) -> PlayerPage:
    with caller.begin() as context:
        return lists.list_friends(context, page=page)


@router.get("/friend-requests")
def list_friend_requests(caller: Caller, page: PageQuery) -> PlayerPage:
    """Each item's `friendship` is `incoming` or `outgoing`."""
    with caller.begin() as context:
        return lists.list_friend_requests(context, page=page)


@router.post(
    "/friends/{player_id}",
    responses=declare_errors(*PAIR_ERRORS, FriendRequestBlockedError, RateLimitedError),
)
def send_friend_request(player_id: UUID, caller: Caller) -> FriendshipUpdate:
    with caller.begin() as context:
        return FriendshipUpdate(friendship=service.send_friend_request(context, other_id=player_id))


@router.post(
    "/friends/{player_id}/accept",
    responses=declare_errors(*PAIR_ERRORS, FriendRequestNotFoundError),
)
def accept_friend_request(player_id: UUID, caller: Caller) -> FriendshipUpdate:
    with caller.begin() as context:
        service.accept_friend_request(
            context.session, player_id=context.player_id, other_id=player_id
        )
    return FriendshipUpdate(friendship=FriendshipState.FRIENDS)


@router.delete("/friends/{player_id}", status_code=204, responses=declare_errors(*PAIR_ERRORS))
def remove_friendship(player_id: UUID, caller: Caller) -> None:
    """Declines or cancels a request, or ends a friendship."""
    with caller.begin() as context:
        service.remove_friendship(context.session, player_id=context.player_id, other_id=player_id)


@router.get("/blocks")
def list_blocks(caller: Caller, page: PageQuery) -> BlockedPlayerPage:
    with caller.begin() as context:
        return lists.list_blocks(context, page=page)


@router.put("/blocks/{player_id}", status_code=204, responses=declare_errors(*PAIR_ERRORS))
def block_player(player_id: UUID, caller: Caller) -> None:
    with caller.begin() as context:
        service.block_player(context.session, player_id=context.player_id, other_id=player_id)


@router.delete("/blocks/{player_id}", status_code=204)
def unblock_player(player_id: UUID, caller: Caller) -> None:
    with caller.begin() as context:
        service.unblock_player(context.session, player_id=context.player_id, other_id=player_id)
