from functools import partial
from uuid import uuid4

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.leagues import create_friendship
from tests.support.matches import play_match
from tests.support.players import read_json
from tests.support.responses import get_error, list_all_items
from tests.support.scheduling import list_unread_kinds


@pytest.fixture
def other(create_player):
    return create_player("Marco Peña")


def list_states(player, path):
    return [(item["id"], item["friendship"]) for item in list_all_items(player, path)]


def test_request_is_outgoing_for_its_sender(player, other):
    player.post(f"/friends/{other.id}")

    assert list_states(player, "/friend-requests") == [(other.id, "outgoing")]


def test_request_is_incoming_for_its_addressee(player, other):
    player.post(f"/friends/{other.id}")

    assert list_states(other, "/friend-requests") == [(player.id, "incoming")]


def test_repeated_request_notifies_once(player, other):
    player.post(f"/friends/{other.id}")
    player.post(f"/friends/{other.id}")

    assert list_unread_kinds(other) == ["friend_request"]


def test_accepted_request_makes_both_friends(player, other):
    create_friendship(player, other)

    assert list_states(player, "/friends") == [(other.id, "friends")]
    assert list_states(other, "/friends") == [(player.id, "friends")]


def test_accepting_resolves_the_request_notification(player, other):
    create_friendship(player, other)

    assert list_unread_kinds(other) == []


def test_sender_cannot_accept_their_own_request(player, other):
    player.post(f"/friends/{other.id}")

    response = player.post(f"/friends/{other.id}/accept")

    assert get_error(response) == (404, "friend_request_not_found")


def test_simultaneous_requests_make_one_friendship(player, other):
    run_concurrently(
        partial(player.post, f"/friends/{other.id}"), partial(other.post, f"/friends/{player.id}")
    )

    assert list_states(player, "/friends") == [(other.id, "friends")]


def test_addressee_can_decline(player, other):
    player.post(f"/friends/{other.id}")

    other.delete(f"/friends/{player.id}")

    assert list_states(player, "/friend-requests") == []


def test_sender_can_cancel(player, other):
    player.post(f"/friends/{other.id}")

    player.delete(f"/friends/{other.id}")

    assert list_states(other, "/friend-requests") == []


def test_removal_ends_the_friendship_for_both(player, other):
    create_friendship(player, other)

    other.delete(f"/friends/{player.id}")

    assert list_states(player, "/friends") == []


def test_request_to_oneself_is_refused(player):
    assert get_error(player.post(f"/friends/{player.id}")) == (422, "self_relationship")


def test_request_to_an_unknown_player_is_not_found(player):
    assert get_error(player.post(f"/friends/{uuid4()}")) == (404, "player_not_found")


def test_request_to_a_former_player_is_not_found(player, other):
    other.delete("/players/me")

    assert get_error(player.post(f"/friends/{other.id}")) == (404, "player_not_found")


def test_requests_are_limited_per_day(player, other, create_player, override_settings):
    override_settings(max_friend_requests_per_day=1)
    player.post(f"/friends/{other.id}")

    assert player.post(f"/friends/{create_player('Sara').id}").status_code == 429


def test_friend_list_shows_ratings(league):
    create_friendship(*league.members[:2])
    play_match(league.members)

    [friend] = read_json(league.admin.get("/friends"))["items"]

    assert friend["globalRating"] == 1219
    assert friend["categoryRatings"] == [{"category": "open", "rating": 1219, "played": 1}]


def test_friend_query_count_does_not_grow_with_friends(player, other, create_player, count_queries):
    create_friendship(player, other)
    initial_count = count_queries(lambda: player.get("/friends"))

    for name in ("Sara", "Iker"):
        create_friendship(player, create_player(name))

    assert count_queries(lambda: player.get("/friends")) == initial_count


def test_block_ends_the_friendship(player, other):
    create_friendship(player, other)

    player.put(f"/blocks/{other.id}")

    assert list_states(other, "/friends") == []


def test_blocked_player_cannot_send_a_request(player, other):
    player.put(f"/blocks/{other.id}")

    assert get_error(other.post(f"/friends/{player.id}")) == (403, "friend_request_blocked")


def test_unblocking_allows_requests_again(player, other):
    player.put(f"/blocks/{other.id}")
    player.delete(f"/blocks/{other.id}")

    assert read_json(other.post(f"/friends/{player.id}")) == {"friendship": "outgoing"}


def test_blocked_player_cannot_lift_the_block(player, other):
    player.put(f"/blocks/{other.id}")

    other.delete(f"/blocks/{player.id}")

    assert [item["id"] for item in list_all_items(player, "/blocks")] == [other.id]


def test_block_is_not_listed_for_the_blocked_player(player, other):
    player.put(f"/blocks/{other.id}")

    assert list_all_items(other, "/blocks") == []
