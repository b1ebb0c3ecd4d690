from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from remontada.notifications.events import EventType, RealtimeEvent, publish_event


@dataclass(frozen=True)
class PushGateway:
    """The server side of the app's PushGateway.

    There is no push vendor, so commands travel over the WebSocket and reach only a running app.
    """

    session: Session

    def schedule(self, *, match_id: UUID, player_id: UUID, fire_at: datetime) -> None:
        event = RealtimeEvent(type=EventType.REMINDER_SCHEDULE, match_id=match_id, fire_at=fire_at)
        publish_event(self.session, event, [player_id])

    def cancel(self, *, match_id: UUID, player_ids: Collection[UUID]) -> None:
        event = RealtimeEvent(type=EventType.REMINDER_CANCEL, match_id=match_id)
        publish_event(self.session, event, player_ids)
