from uuid import UUID

from sqlalchemy import delete, or_, select
from sqlalchemy.orm import Session

from remontada.auth.dependencies import RequestContext
from remontada.core.rate_limits import FRIEND_REQUEST_QUOTA, consume_quota
from remontada.friendships.errors import (
    FriendRequestBlockedError,
    FriendRequestNotFoundError,
    SelfRelationshipError,
)
from remontada.friendships.models import Block, Friendship, FriendshipStatus
from remontada.friendships.queries import build_friendship_filter, filter_blocked_ids
from remontada.friendships.schemas import FriendshipState
from remontada.notifications.events import EventType, RealtimeEvent, publish_event
from remontada.notifications.models import NotificationKind
from remontada.notifications.service import create_notifications, resolve_notifications
from remontada.players.errors import PlayerNotFoundError
from remontada.players.models import Player, PlayerKind


def send_friend_request(context: RequestContext, *, other_id: UUID) -> FriendshipState:
    """Send a request, or accept the other player's if there is one."""
    session, player_id = context.session, context.player_id
    friendship = _lock_pair(session, player_id, other_id)
    if friendship is not None:
        if friendship.addressee_id == player_id:
            _accept_request(session, friendship)
        is_accepted = friendship.status is FriendshipStatus.ACCEPTED
        return FriendshipState.FRIENDS if is_accepted else FriendshipState.OUTGOING
    if filter_blocked_ids(session, player_id=player_id, candidate_ids=[other_id]):
        raise FriendRequestBlockedError

    consume_quota(session, context.settings, FRIEND_REQUEST_QUOTA, player_id)
    session.add(
        Friendship(requester_id=player_id, addressee_id=other_id, status=FriendshipStatus.PENDING)
    )
    create_notifications(
        session, kind=NotificationKind.FRIEND_REQUEST, recipient_ids=[other_id], actor_id=player_id
    )
    event = RealtimeEvent(type=EventType.FRIEND_REQUEST, player_id=player_id)
    publish_event(session, event, [other_id])
    return FriendshipState.OUTGOING


def accept_friend_request(session: Session, *, player_id: UUID, other_id: UUID) -> None:
    friendship = _lock_pair(session, player_id, other_id)
    if friendship is None or (
        friendship.status is FriendshipStatus.PENDING and friendship.addressee_id != player_id
    ):
        raise FriendRequestNotFoundError
    _accept_request(session, friendship)


def remove_friendship(session: Session, *, player_id: UUID, other_id: UUID) -> None:
    """Decline or cancel a request, or end a friendship."""
    if friendship := _lock_pair(session, player_id, other_id):
        session.delete(friendship)
        _announce_change(session, friendship)


def block_player(session: Session, *, player_id: UUID, other_id: UUID) -> None:
    # A change to a scheduled match also locks its notifications before its players.
    resolve_notifications(
        session,
        kinds=[NotificationKind.MATCH_INVITATION],
        recipient_ids=[player_id],
        actor_id=other_id,
    )
    remove_friendship(session, player_id=player_id, other_id=other_id)
    session.merge(Block(blocker_id=player_id, blocked_id=other_id))


def unblock_player(session: Session, *, player_id: UUID, other_id: UUID) -> None:
    session.execute(
        delete(Block).where(Block.blocker_id == player_id, Block.blocked_id == other_id)
    )


def erase_friendships(session: Session, *, player_id: UUID) -> None:
    """Delete the player's friendships, requests and blocks, in both directions."""
    # Waits for a request to the player that is in progress, so that it is deleted too.
    session.execute(select(Player.id).where(Player.id == player_id).with_for_update(key_share=True))
    pairs = session.execute(
        delete(Friendship)
        .where(or_(Friendship.requester_id == player_id, Friendship.addressee_id == player_id))
        .returning(Friendship.requester_id, Friendship.addressee_id)
    )
    other_ids = {pair_id for pair in pairs for pair_id in pair} - {player_id}
    event = RealtimeEvent(type=EventType.FRIEND_CHANGED, player_id=player_id)
    publish_event(session, event, other_ids)
    session.execute(
        delete(Block).where(or_(Block.blocker_id == player_id, Block.blocked_id == player_id))
    )


def _lock_pair(session: Session, player_id: UUID, other_id: UUID) -> Friendship | None:
    """Serialise changes between two accounts, and return their friendship or request."""
    if player_id == other_id:
        raise SelfRelationshipError
    account_ids = session.scalars(
        select(Player.id)
        .where(Player.id.in_([player_id, other_id]), Player.kind == PlayerKind.ACCOUNT)
        .order_by(Player.id)
        .with_for_update(key_share=True)
    ).all()
    if other_id not in account_ids:
        raise PlayerNotFoundError
    return session.scalar(select(Friendship).where(build_friendship_filter(player_id, [other_id])))


def _accept_request(session: Session, friendship: Friendship) -> None:
    if friendship.status is FriendshipStatus.ACCEPTED:
        return
    friendship.status = FriendshipStatus.ACCEPTED
    create_notifications(
        session,
        kind=NotificationKind.FRIEND_ACCEPTED,
        recipient_ids=[friendship.requester_id],
        actor_id=friendship.addressee_id,
    )
    _announce_change(session, friendship)


def _announce_change(session: Session, friendship: Friendship) -> None:
    requester_id, addressee_id = friendship.requester_id, friendship.addressee_id
    resolve_notifications(
        session,
        kinds=[NotificationKind.FRIEND_REQUEST],
        recipient_ids=[addressee_id],
        actor_id=requester_id,
    )
    for recipient_id, other_id in ((requester_id, addressee_id), (addressee_id, requester_id)):
        event = RealtimeEvent(type=EventType.FRIEND_CHANGED, player_id=other_id)
        publish_event(session, event, [recipient_id])
