from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from remontada.players.models import Player


def lock_player(session: Session, player_id: UUID) -> Player:
    """Lock with FOR NO KEY UPDATE, which does not block foreign keys to the player."""
    return session.get_one(Player, player_id, with_for_update={"key_share": True})


def block_account_deletions(session: Session, player_ids: Iterable[UUID | None]) -> None:
    """Wait for any deletion of these accounts, and delay a new one until the transaction ends.

    Call it before taking a league or match lock. A lock on the player rows would deadlock,
    because a deletion locks its leagues and matches first.
    """
    locks = [
        func.pg_advisory_xact_lock_shared(_build_deletion_lock_key(player_id))
        for player_id in player_ids
        if player_id is not None
    ]
    if locks:
        session.execute(select(*locks))


def acquire_deletion_lock(session: Session, player_id: UUID) -> None:
    """Wait for the transactions that called `block_account_deletions` with `player_id`."""
    session.execute(select(func.pg_advisory_xact_lock(_build_deletion_lock_key(player_id))))


def _build_deletion_lock_key(player_id: UUID) -> ColumnElement[int]:
    return func.hashtextextended(f"account:{player_id}", 0)
