from contextlib import contextmanager
from uuid import UUID, uuid4

from remontada.notifications.events import EventType, RealtimeEvent, publish_event
from tests.support.players import read_json


def create_socket_token(player):
    return read_json(player.post("/auth/socket-token"))["token"]


@contextmanager
def open_socket(player):
    with player.client.websocket_connect(f"/ws?token={create_socket_token(player)}") as socket:
        yield socket


@contextmanager
def record_events(player):
    """Yield a list that, after the block, holds the events that the player's socket received."""
    events = []
    with open_socket(player) as socket:
        yield events
        # Events arrive in commit order, so this marker follows all of the block's.
        marker = RealtimeEvent(type=EventType.PING, player_id=uuid4())
        with player.client.app.state.session_factory.begin() as session:
            publish_event(session, marker, [UUID(player.id)])
        while (event := socket.receive_json())["playerId"] != str(marker.player_id):
            if event["type"] != EventType.PING:
                events.append(event)


def get_event_types(events):
    return [event["type"] for event in events]
