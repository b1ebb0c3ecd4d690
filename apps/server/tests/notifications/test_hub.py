import json
from uuid import uuid4

import pytest

from remontada.notifications.events import EventType, RealtimeEvent
from remontada.notifications.hub import MAX_QUEUED_MESSAGES, SocketHub

EVENT = RealtimeEvent(type=EventType.MATCH_CONFIRMED)
PLAYER_ID = uuid4()


@pytest.fixture
def hub():
    return SocketHub()


def open_subscription(hub):
    return hub.open_subscription(player_id=PLAYER_ID, session_id=uuid4())


def drain_event_types(subscription):
    messages = subscription.messages
    return [json.loads(messages.get_nowait())["type"] for _ in range(messages.qsize())]


def test_backlog_of_a_stalled_client_collapses_into_a_resync(hub):
    with open_subscription(hub) as subscription:
        for _ in range(MAX_QUEUED_MESSAGES + 1):
            hub.deliver_event(EVENT, [PLAYER_ID])

        assert drain_event_types(subscription) == ["resync"]


def test_stalled_client_does_not_affect_another(hub):
    event_count = MAX_QUEUED_MESSAGES * 3
    received_types = []

    with open_subscription(hub), open_subscription(hub) as reading_subscription:
        for _ in range(event_count):
            hub.deliver_event(EVENT, [PLAYER_ID])
            received_types += drain_event_types(reading_subscription)

    assert received_types == ["match.confirmed"] * event_count


def test_closed_subscription_is_released(hub):
    with open_subscription(hub):
        assert len(hub.get_session_ids()) == 1

    assert hub.get_session_ids() == set()
