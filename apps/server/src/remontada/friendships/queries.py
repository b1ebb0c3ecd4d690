"""Friendship and block look-ups that other packages use."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    and_,
    or_,
    select,
    union_all,
)
from sqlalchemy.orm import Session

from remontada.friendships.models import Block, Friendship, FriendshipStatus
from remontada.friendships.schemas import FriendshipState


@dataclass(frozen=True)
class Relationship:
    friendship: FriendshipState
    # Whether the viewer has blocked the player. The reverse is never revealed.
    is_blocked: bool


def select_friend_ids(player_id: UUID) -> CompoundSelect[UUID]:
    is_accepted = Friendship.status == FriendshipStatus.ACCEPTED
    return union_all(
        select(Friendship.addressee_id).where(Friendship.requester_id == player_id, is_accepted),
        select(Friendship.requester_id).where(Friendship.addressee_id == player_id, is_accepted),
    )


def select_blocked_ids(player_id: UUID) -> CompoundSelect[UUID]:
    """The players whom `player_id` has blocked or who have blocked `player_id`."""
    return union_all(
        select(Block.blocked_id).where(Block.blocker_id == player_id),
        select(Block.blocker_id).where(Block.blocked_id == player_id),
    )


def build_friendship_filter(player_id: UUID, other_ids: Collection[UUID]) -> ColumnElement[bool]:
    """True for the Friendship rows between `player_id` and `other_ids`, in either direction."""
    return or_(
        and_(Friendship.requester_id == player_id, Friendship.addressee_id.in_(other_ids)),
        and_(Friendship.addressee_id == player_id, Friendship.requester_id.in_(other_ids)),
    )


def load_friendship_states(
    session: Session, *, viewer_id: UUID, player_ids: Collection[UUID]
) -> dict[UUID, FriendshipState]:
    states = dict.fromkeys(player_ids, FriendshipState.NONE)
    friendships = session.scalars(
        select(Friendship).where(build_friendship_filter(viewer_id, player_ids))
    )
    for friendship in friendships:
        is_outgoing = friendship.requester_id == viewer_id
        other_id = friendship.addressee_id if is_outgoing else friendship.requester_id
        if friendship.status is FriendshipStatus.ACCEPTED:
            states[other_id] = FriendshipState.FRIENDS
        else:
            states[other_id] = FriendshipState.OUTGOING if is_outgoing else FriendshipState.INCOMING
    return states


def filter_friend_ids(
    session: Session, *, player_id: UUID, candidate_ids: Collection[UUID]
) -> set[UUID]:
    states = load_friendship_states(session, viewer_id=player_id, player_ids=candidate_ids)
    return {other_id for other_id, state in states.items() if state is FriendshipState.FRIENDS}


def filter_blocked_ids(
    session: Session, *, player_id: UUID, candidate_ids: Collection[UUID]
) -> set[UUID]:
    """The `candidate_ids` with a block to or from `player_id`."""
    return set(session.scalars(select_blocked_ids(player_id))).intersection(candidate_ids)


def get_relationship(session: Session, *, viewer_id: UUID, player_id: UUID) -> Relationship:
    states = load_friendship_states(session, viewer_id=viewer_id, player_ids=[player_id])
    block = session.get(Block, (viewer_id, player_id))
    return Relationship(friendship=states[player_id], is_blocked=block is not None)
