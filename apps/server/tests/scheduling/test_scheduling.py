from datetime import timedelta
from functools import partial

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.leagues import create_league
from tests.support.matches import get_match
from tests.support.players import read_json
from tests.support.responses import get_error, list_all_items
from tests.support.scheduling import build_schedule_request, list_unread_kinds, schedule_match


def post_schedule(organiser, players, **options):
    return organiser.post("/scheduled-matches", build_schedule_request(players, **options))


def test_organiser_has_accepted_and_the_others_are_invited(league):
    match = schedule_match(league.members[:3], league=league)

    responses = [participant["response"] for participant in match["schedule"]["participants"]]
    assert responses == ["accepted", "invited", "invited"]


def test_only_invitees_are_notified(league):
    schedule_match(league.members[:2], league=league)

    kinds = [list_unread_kinds(member) for member in league.members[:3]]
    assert kinds == [[], ["match_invitation"], []]


def test_null_player_leaves_that_slot_open(league):
    match = schedule_match([league.admin, None, league.members[1]])

    assert [participant["slot"] for participant in match["schedule"]["participants"]] == [0, 2]


def test_guest_needs_no_invitation(player):
    league = create_league(player)
    player.post(f"{league.path}/guests", {"name": "Guest Gus"})

    match = schedule_match([player], league=league, playerIds=league.list_member_ids())

    assert {entry["response"] for entry in match["schedule"]["participants"]} == {"accepted"}


def test_concurrent_retries_schedule_one_match(league):
    send = partial(league.admin.post, "/scheduled-matches", build_schedule_request(league.members))

    responses = run_concurrently(send, send, send)

    assert [response.status_code for response in responses] == [201] * 3
    assert list_unread_kinds(league.members[1]) == ["match_invitation"]


def test_id_of_another_players_match_is_refused(league):
    match = schedule_match(league.members[:2])

    response = post_schedule(league.members[2], league.members[2:], id=match["id"])

    assert get_error(response) == (409, "match_id_in_use")


@pytest.mark.parametrize(
    ("member_indexes", "expected_code"),
    [
        ([0], "too_few_players"),
        ([1, 2], "organiser_missing"),
        ([0, 1, 1], "repeated_player"),
        ([0, 1, 2, 3, 3], "invalid_input"),
    ],
)
def test_invalid_players_are_refused(league, member_indexes, expected_code):
    response = post_schedule(league.admin, [league.members[index] for index in member_indexes])

    assert get_error(response) == (422, expected_code)


@pytest.mark.parametrize(
    ("starts_in", "expected_refusal"),
    [
        (timedelta(minutes=-1), (422, "scheduled_in_past")),
        (timedelta(days=365), (201, None)),
        (timedelta(days=365, minutes=1), (422, "scheduled_too_far")),
    ],
)
def test_time_must_be_within_the_next_365_days(league, starts_in, expected_refusal):
    response = post_schedule(league.admin, league.members, starts_in=starts_in)

    assert get_error(response) == expected_refusal


def test_league_match_takes_only_members(league, player):
    response = post_schedule(league.admin, [league.admin, player], league=league)

    assert get_error(response) == (422, "player_not_member")


def test_friendly_refuses_an_unrelated_player(create_player, player):
    response = post_schedule(player, [player, create_player("Marco")])

    assert get_error(response) == (422, "player_not_eligible")


@pytest.mark.parametrize("is_league_match", [True, False])
def test_blocked_player_cannot_invite(league, is_league_match):
    ana, bruno = league.members[:2]
    bruno.put(f"/blocks/{ana.id}")

    response = post_schedule(ana, [ana, bruno], league=league if is_league_match else None)

    assert response.status_code == 422


def test_scheduled_matches_are_limited_per_day(league, override_settings):
    override_settings(max_scheduled_matches_per_day=1)
    schedule_match(league.members)

    assert post_schedule(league.admin, league.members).status_code == 429


def test_own_schedule_is_in_time_order(league):
    matches = [schedule_match(league.members, starts_in=timedelta(days=day)) for day in (3, 1, 2)]

    listed_matches = list_all_items(league.members[1], "/scheduled-matches")

    assert [match["id"] for match in listed_matches] == [
        matches[index]["id"] for index in (1, 2, 0)
    ]


def test_league_schedule_shows_other_members_matches_but_no_friendlies(league):
    match = schedule_match(league.members[:2], league=league)
    schedule_match(league.members[:2])

    listed_matches = list_all_items(league.members[3], "/scheduled-matches", leagueId=league.id)

    assert [listed["id"] for listed in listed_matches] == [match["id"]]


@pytest.mark.parametrize(("visibility", "expected_status"), [("public", 403), ("private", 404)])
def test_league_schedule_is_for_members(create_player, player, visibility, expected_status):
    league = create_league(create_player("Ana"), visibility=visibility)

    response = player.get("/scheduled-matches", params={"leagueId": league.id})

    assert response.status_code == expected_status


def test_league_match_takes_the_league_category(create_player, player):
    league = create_league(player, [create_player("Sara")], category="women")

    assert get_match(player, schedule_match(league.members, league=league))["category"] == "women"


@pytest.mark.parametrize("path", ["/scheduled-matches", "/reminders", "/notifications"])
def test_query_count_does_not_grow_with_matches(league, count_queries, path):
    invitee = league.members[1]
    schedule_match(league.members, league=league)
    initial_count = count_queries(lambda: invitee.get(path))

    for _ in range(3):
        schedule_match(league.members, league=league)

    assert len(read_json(invitee.get(path))["items"]) == 4
    assert count_queries(lambda: invitee.get(path)) == initial_count
