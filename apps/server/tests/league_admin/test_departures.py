from functools import partial

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.leagues import create_friendship, create_league
from tests.support.matches import (
    confirm_match,
    get_match,
    get_season_ratings,
    log_match,
    play_match,
)
from tests.support.players import read_json
from tests.support.responses import get_error
from tests.support.scheduling import (
    answer_match,
    build_schedule_request,
    list_fire_times,
    list_unread_kinds,
    schedule_match,
)


@pytest.fixture
def pair_league(create_player, player):
    """A private league of Ana, its admin, and `player`."""
    return create_league(create_player("Ana"), [player])


def test_member_who_left_no_longer_sees_a_private_league(pair_league, player):
    read_json(player.post(f"{pair_league.path}/leave"))

    assert player.get(pair_league.path).status_code == 404


def test_leaving_does_not_reveal_a_private_league(create_player, player):
    league = create_league(create_player("Ana"))

    assert player.post(f"{league.path}/leave").status_code == 404


def test_member_who_rejoins_keeps_the_season_rating(league):
    play_match(league.members, season_id=league.season_id)
    bruno = league.members[1]
    bruno.post(f"{league.path}/leave")

    league.join(bruno)

    assert get_season_ratings(bruno, league.season_id)["Bruno"] == 1219


def test_admin_cannot_leave(pair_league):
    response = pair_league.admin.post(f"{pair_league.path}/leave")

    assert get_error(response) == (409, "admin_cannot_leave")


def test_admin_cannot_remove_themselves(pair_league):
    response = pair_league.admin.delete(f"{pair_league.path}/members/{pair_league.admin.id}")

    assert get_error(response) == (409, "admin_cannot_leave")


def test_removed_member_who_enters_the_code_becomes_a_request(pair_league, player):
    pair_league.remove_member(player)

    assert read_json(pair_league.join(player))["viewerRole"] == "pending"


def test_request_of_a_removed_member_does_not_open_a_private_league(pair_league, player):
    pair_league.remove_member(player)
    pair_league.join(player)

    assert player.get(pair_league.path).status_code == 404


def test_removed_member_needs_approval_in_an_open_public_league(create_player, player):
    league = create_league(create_player("Ana"), [player], visibility="public")
    league.remove_member(player)

    assert read_json(player.post(f"{league.path}/join"))["viewerRole"] == "pending"


def test_withdrawing_a_request_does_not_undo_a_removal(pair_league, player):
    pair_league.remove_member(player)
    pair_league.join(player)
    read_json(player.post(f"{pair_league.path}/leave"))

    assert read_json(pair_league.join(player))["viewerRole"] == "pending"


def test_approval_undoes_a_removal(pair_league, player):
    pair_league.remove_member(player)
    pair_league.add_member(player)
    player.post(f"{pair_league.path}/leave")

    assert read_json(pair_league.join(player))["viewerRole"] == "member"


def test_removed_member_is_hidden_from_the_standings(league):
    play_match(league.members, season_id=league.season_id)

    league.remove_member(league.members[1])

    assert "Bruno" not in get_season_ratings(league.admin, league.season_id)


def test_pending_match_of_a_removed_member_proceeds(league):
    match = log_match(league.members, season_id=league.season_id)
    league.remove_member(league.members[2])

    assert confirm_match(league.members[2], match)["status"] == "confirmed"


def test_removal_reopens_scheduled_slots(league):
    match = schedule_match(league.members, league=league)

    league.remove_member(league.members[1])

    assert get_match(league.admin, match)["schedule"]["openSlotCount"] == 1


def test_removal_cancels_only_that_leagues_reminders(pair_league, player):
    schedule_match(pair_league.members, league=pair_league)
    schedule_match(pair_league.members)

    pair_league.remove_member(player)

    assert len(list_fire_times(player)) == 1


def test_match_of_a_removed_organiser_passes_to_a_player_who_accepted(league):
    ana, bruno, carla, diego = league.members
    match = schedule_match([bruno, carla, diego], league=league)
    answer_match(diego, match, "accept")

    league.remove_member(bruno)

    assert get_match(ana, match)["schedule"]["organiser"]["id"] == diego.id


def test_match_with_no_remaining_player_is_cancelled(league):
    ana, bruno, carla, _ = league.members
    match = schedule_match([bruno, carla], league=league)
    answer_match(carla, match, "decline")

    league.remove_member(bruno)

    assert get_match(ana, match)["status"] == "cancelled"


def test_deleted_admin_is_succeeded_by_the_longest_standing_member(league):
    bruno, carla = league.members[1:3]
    bruno.post(f"{league.path}/leave")
    league.join(bruno)

    read_json(league.admin.delete("/players/me"))

    assert read_json(bruno.get(league.path))["adminId"] == carla.id


def test_league_with_only_guests_left_is_deleted_with_its_admin(create_player, player):
    league = create_league(create_player("Ana"), visibility="public")
    read_json(league.admin.post(f"{league.path}/guests", {"name": "Guest Gus"}))

    read_json(league.admin.delete("/players/me"))

    assert player.get(league.path).status_code == 404


def test_account_deletion_reopens_the_slot_in_a_friendly(create_player, player):
    friend = create_player("Bruno")
    create_friendship(player, friend)
    match = schedule_match([player, friend])

    read_json(friend.delete("/players/me"))

    assert get_match(player, match)["schedule"]["openSlotCount"] == 3


def test_removal_during_scheduling_leaves_the_member_no_slot(league):
    bruno = league.members[1]
    request = build_schedule_request(league.members, league=league)

    run_concurrently(
        partial(league.admin.post, "/scheduled-matches", request),
        partial(league.remove_member, bruno),
    )

    assert read_json(bruno.get("/scheduled-matches"))["items"] == []


def test_leaving_after_declining_does_not_notify_the_organiser_again(league):
    bruno = league.members[1]
    answer_match(bruno, schedule_match(league.members, league=league), "decline")

    read_json(bruno.post(f"{league.path}/leave"))

    assert list_unread_kinds(league.admin) == ["invitation_declined"]
