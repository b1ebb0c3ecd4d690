"""The sockets of one API worker. Everything here runs on its event loop."""

import asyncio
from collections.abc import Collection, Iterable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from uuid import UUID

from remontada.notifications.events import EventType, RealtimeEvent

MAX_QUEUED_MESSAGES = 64
RESYNC_MESSAGE = RealtimeEvent(type=EventType.RESYNC).model_dump_json(by_alias=True)


@dataclass(eq=False)
class Subscription:
    """The outgoing messages of one socket."""

    player_id: UUID
    session_id: UUID
    messages: asyncio.Queue[str] = field(default_factory=lambda: asyncio.Queue(MAX_QUEUED_MESSAGES))
    revoked: asyncio.Event = field(default_factory=asyncio.Event)

    def enqueue_message(self, message: str) -> None:
        """Queue `message` without waiting. A full queue collapses into one resync event."""
        if self.messages.full():
            while not self.messages.empty():
                self.messages.get_nowait()
            message = RESYNC_MESSAGE
        self.messages.put_nowait(message)


class SocketHub:
    def __init__(self) -> None:
        self._subscriptions: dict[UUID, set[Subscription]] = {}

    @contextmanager
    def open_subscription(self, *, player_id: UUID, session_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription(player_id=player_id, session_id=session_id)
        self._subscriptions.setdefault(player_id, set()).add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions[player_id].remove(subscription)
            if not self._subscriptions[player_id]:
                del self._subscriptions[player_id]

    def deliver_event(self, event: RealtimeEvent, player_ids: Iterable[UUID]) -> None:
        message = event.model_dump_json(by_alias=True)
        for player_id in player_ids:
            for subscription in self._subscriptions.get(player_id, ()):
                subscription.enqueue_message(message)

    def broadcast_event(self, event: RealtimeEvent) -> None:
        self.deliver_event(event, self._subscriptions)

    def get_session_ids(self) -> set[UUID]:
        return {subscription.session_id for subscription in self._iterate_subscriptions()}

    def revoke_player(self, *, player_id: UUID, session_id: UUID | None) -> None:
        for subscription in self._subscriptions.get(player_id, ()):
            if session_id is None or subscription.session_id == session_id:
                subscription.revoked.set()

    def revoke_sessions(self, session_ids: Collection[UUID]) -> None:
        for subscription in self._iterate_subscriptions():
            if subscription.session_id in session_ids:
                subscription.revoked.set()

    def _iterate_subscriptions(self) -> Iterator[Subscription]:
        for subscriptions in self._subscriptions.values():
            yield from subscriptions
