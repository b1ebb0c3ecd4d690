"""The notifications and realtime events of a result."""

import json

import psycopg
import pytest

from remontada.notifications.events import NOTIFY_CHANNEL
from tests.support.matches import build_result, confirm_match, dispute_match, log_match
from tests.support.players import read_json
from tests.support.scheduling import list_unread_kinds


@pytest.fixture
def get_recipient_ids(database_url):
    """Wait for the next event of a type, and return the players that it is addressed to."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute(f"LISTEN {NOTIFY_CHANNEL}")

        def wait_for_event(event_type):
            for notification in connection.notifies(timeout=5):
                command = json.loads(notification.payload)
                if command["event"]["type"] == event_type:
                    return set(command["player_ids"])
            return set()

        yield wait_for_event


def list_unread_kinds_by_member(league):
    return [list_unread_kinds(member) for member in league.members]


def test_pending_match_notifies_the_opponents(league, pending_match):
    assert list_unread_kinds_by_member(league) == [[], [], ["match_pending"], ["match_pending"]]


def test_confirmation_replaces_the_request_to_confirm(league, confirmed_match):
    notified = ["match_confirmed"]

    assert list_unread_kinds_by_member(league) == [notified, notified, [], notified]


def test_dispute_notifies_the_logger(league, pending_match):
    dispute_match(league.members[2], pending_match)

    assert list_unread_kinds(league.admin) == ["match_disputed"]


def test_deletion_replaces_the_request_to_confirm(league, pending_match):
    read_json(league.admin.delete(f"/matches/{pending_match['id']}"))

    assert list_unread_kinds(league.members[2]) == ["match_deleted"]


def test_league_confirmation_reaches_every_member(league, pending_match, player, get_recipient_ids):
    league.add_member(player)

    confirm_match(league.members[2], pending_match)

    assert get_recipient_ids("match.confirmed") == {member.id for member in league.members}


def test_friendly_reaches_its_players_only(league, player, get_recipient_ids):
    league.add_member(player)

    log_match(league.members[:4])

    assert get_recipient_ids("match.pending") == {member.id for member in league.members[:4]}


def test_player_replaced_in_a_resubmission_is_told(league, player, get_recipient_ids):
    match = log_match(league.members)
    result = build_result([*league.members[:3], league.add_member(player)], revision=1)

    read_json(league.admin.put(f"/matches/{match['id']}", result))

    assert get_recipient_ids("match.deleted") == {league.members[3].id}
