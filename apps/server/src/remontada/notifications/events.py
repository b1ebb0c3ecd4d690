"""Realtime events, published with PostgreSQL NOTIFY.

NOTIFY is transactional: a message reaches every API worker after the commit, and is discarded
on rollback.
"""

from collections.abc import Iterable
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from remontada.core.schemas import ApiModel

NOTIFY_CHANNEL = "realtime"
# A NOTIFY payload is limited to 8,000 bytes, and each player id takes 39.
MAX_PLAYERS_PER_MESSAGE = 150

_NOTIFY_QUERY = select(func.pg_notify(NOTIFY_CHANNEL, bindparam("payload")))


class EventType(StrEnum):
    MATCH_PENDING = "match.pending"
    MATCH_CONFIRMED = "match.confirmed"
    MATCH_DISPUTED = "match.disputed"
    MATCH_DELETED = "match.deleted"
    MATCH_SCHEDULED = "match.scheduled"
    FRIEND_REQUEST = "friend.request"
    FRIEND_CHANGED = "friend.changed"
    LEAGUE_REQUEST = "league.request"
    LEAGUE_CHANGED = "league.changed"
    NOTIFICATION_CREATED = "notification.created"
    REMINDER_SCHEDULE = "reminder.schedule"
    REMINDER_CANCEL = "reminder.cancel"
    RESYNC = "resync"
    PING = "ping"


class RealtimeEvent(ApiModel):
    """A message on the WebSocket. It carries ids only; the client refetches the subject."""

    type: EventType
    match_id: UUID | None = None
    league_id: UUID | None = None
    season_id: UUID | None = None
    player_id: UUID | None = None
    fire_at: datetime | None = None


class DeliverEvent(BaseModel):
    event: RealtimeEvent
    player_ids: list[UUID]


class CloseSockets(BaseModel):
    player_id: UUID
    session_id: UUID | None


def publish_event(session: Session, event: RealtimeEvent, player_ids: Iterable[UUID]) -> None:
    """Deliver `event` to the sockets of `player_ids` when the transaction commits."""
    recipient_ids = sorted(set(player_ids))
    for start in range(0, len(recipient_ids), MAX_PLAYERS_PER_MESSAGE):
        chunk = recipient_ids[start : start + MAX_PLAYERS_PER_MESSAGE]
        _send_command(session, DeliverEvent(event=event, player_ids=chunk))


def close_sockets(session: Session, *, player_id: UUID, session_id: UUID | None = None) -> None:
    """On commit, close the sockets of `session_id`, or all of the player's when it is None."""
    _send_command(session, CloseSockets(player_id=player_id, session_id=session_id))


def _send_command(session: Session, command: DeliverEvent | CloseSockets) -> None:
    session.execute(_NOTIFY_QUERY, {"payload": command.model_dump_json(by_alias=True)})
