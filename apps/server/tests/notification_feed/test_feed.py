import pytest

from remontada.notifications.jobs import run_notification_cleanup
from tests.support.clock import advance_time
from tests.support.players import read_json
from tests.support.responses import list_all_items
from tests.support.scheduling import list_notifications, schedule_match, update_schedule


@pytest.fixture
def requesters(player, create_player):
    """Three players who have sent `player` a friend request, in this order."""
    players = [create_player(name) for name in ("Ana", "Bruno", "Carla")]
    for requester in players:
        requester.post(f"/friends/{player.id}")
    return players


def get_unread_count(player):
    return read_json(player.get("/notifications"))["unreadCount"]


def test_feed_is_paginated_newest_first(player, requesters):
    names = [item["actor"]["displayName"] for item in list_all_items(player, "/notifications")]

    assert names == ["Carla", "Bruno", "Ana"]


def test_marking_without_ids_reads_everything(player, requesters):
    assert read_json(player.post("/notifications/read", {})) == {"unreadCount": 0}


def test_marking_one_id_reads_only_that_notification(player, requesters):
    player.post("/notifications/read", {"ids": [list_notifications(player)[0]["id"]]})

    assert [item["isRead"] for item in list_notifications(player)] == [True, False, False]


def test_another_player_cannot_mark_a_notification(player, requesters):
    requesters[0].post("/notifications/read", {"ids": [list_notifications(player)[0]["id"]]})

    assert get_unread_count(player) == 3


def test_notification_names_its_match_and_league(league):
    match = schedule_match(league.members, league=league)

    [notification] = list_notifications(league.members[1])

    assert notification["matchId"] == match["id"]
    assert notification["league"] == {"id": league.id, "name": "Thursday Crew"}


def test_removed_member_no_longer_sees_the_private_leagues_name(league):
    schedule_match(league.members, league=league)

    league.remove_member(league.members[1])

    assert [item["league"] for item in list_notifications(league.members[1])] == [None]


def test_replaced_player_gets_no_link_to_the_friendly(league):
    ana, bruno, carla, _ = league.members
    match = schedule_match([ana, bruno])

    update_schedule(ana, match, [ana, carla])

    assert {item["matchId"] for item in list_notifications(bruno)} == {None}


@pytest.mark.parametrize(("days", "expected_count"), [(89, 3), (91, 0)])
def test_notifications_are_kept_for_90_days(player, requesters, run_job, days, expected_count):
    with advance_time(days=days):
        run_job(run_notification_cleanup)

    assert get_unread_count(player) == expected_count
