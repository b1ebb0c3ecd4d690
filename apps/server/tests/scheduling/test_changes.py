from datetime import timedelta
from functools import partial
from uuid import UUID

import pytest

from remontada.core.clock import get_current_time
from remontada.matches.models import Match
from remontada.notifications.service import resolve_notifications
from remontada.scheduling.lineup import propagate_schedule_change
from tests.support.clock import advance_time
from tests.support.concurrency import commit_during_request, run_concurrently
from tests.support.matches import get_match
from tests.support.players import read_json
from tests.support.responses import get_error, list_all_items
from tests.support.scheduling import (
    answer_match,
    list_unread_kinds,
    schedule_match,
    update_schedule,
)


@pytest.fixture
def match(league):
    """A league match that Bruno organises, with Carla invited."""
    return schedule_match(league.members[1:3], league=league)


def get_responses(match):
    participants = match["schedule"]["participants"]
    return [(entry["player"]["displayName"], entry["response"]) for entry in participants]


def build_later_time():
    return (get_current_time() + timedelta(days=2)).isoformat()


def test_accepting_notifies_the_organiser_once(league, match):
    answer_match(league.members[2], match, "accept")
    answer_match(league.members[2], match, "accept")

    assert list_unread_kinds(league.members[1]) == ["invitation_accepted"]


@pytest.mark.parametrize("answer", ["accept", "decline"])
def test_answer_resolves_the_invitation(league, match, answer):
    answer_match(league.members[2], match, answer)

    assert list_unread_kinds(league.members[2]) == []


def test_declining_opens_the_slot(league, match):
    declined_match = read_json(answer_match(league.members[2], match, "decline"))

    assert declined_match["schedule"]["openSlotCount"] == 3


def test_declined_match_leaves_the_players_schedule(league, match):
    answer_match(league.members[2], match, "decline")

    assert list_all_items(league.members[2], "/scheduled-matches") == []


def test_player_can_accept_after_declining(league, match):
    answer_match(league.members[2], match, "decline")

    accepted_match = read_json(answer_match(league.members[2], match, "accept"))

    assert accepted_match["schedule"]["viewerResponse"] == "accepted"


def test_organiser_cannot_decline(league, match):
    response = answer_match(league.members[1], match, "decline")

    assert get_error(response) == (409, "organiser_cannot_decline")


def test_member_who_was_not_invited_cannot_accept(league, match):
    assert get_error(answer_match(league.members[3], match, "accept")) == (403, "not_invited")


def test_cancelled_match_cannot_be_answered(league, match):
    league.members[1].delete(f"/matches/{match['id']}")

    response = answer_match(league.members[2], match, "accept")

    assert get_error(response) == (409, "match_not_scheduled")


def test_member_can_take_an_open_slot(league, match):
    joined_match = read_json(answer_match(league.members[3], match, "join"))

    assert get_responses(joined_match)[2] == ("Diego", "accepted")


def test_member_can_take_a_declined_slot(league, player):
    match = schedule_match(league.members, league=league)
    answer_match(league.members[1], match, "decline")

    joined_match = read_json(answer_match(league.add_member(player), match, "join"))

    assert get_responses(joined_match)[1] == (player.name, "accepted")


def test_one_of_two_simultaneous_members_gets_the_last_slot(league, player):
    match = schedule_match(league.members[:3], league=league)
    league.add_member(player)

    responses = run_concurrently(
        *(partial(answer_match, member, match, "join") for member in league.members[3:])
    )

    assert sorted(map(get_error, responses)) == [(200, None), (409, "no_open_slot")]


def test_slot_of_a_started_match_cannot_be_taken(league, match):
    with advance_time(days=2):
        response = answer_match(league.members[3], match, "join")

    assert get_error(response) == (409, "match_already_started")


def test_slot_of_a_friendly_cannot_be_taken(league):
    friendly = schedule_match(league.members[:2])

    assert answer_match(league.members[3], friendly, "join").status_code == 404


def test_non_member_cannot_take_a_slot(match, player):
    assert answer_match(player, match, "join").status_code == 404


def test_rescheduling_notifies_the_other_players(league, match):
    _, bruno, carla, _ = league.members
    answer_match(carla, match, "accept")

    update_schedule(bruno, match, [bruno, carla], scheduledAt=build_later_time())

    assert list_unread_kinds(carla) == ["match_changed"]


def test_reordered_players_keep_their_responses(league, match):
    _, bruno, carla, _ = league.members

    updated_match = read_json(update_schedule(bruno, match, [carla, bruno]))

    assert get_responses(updated_match) == [("Carla", "invited"), ("Bruno", "accepted")]


def test_replacement_notifies_both_players(league, match):
    _, bruno, carla, diego = league.members

    update_schedule(bruno, match, [bruno, diego])

    assert list_unread_kinds(carla) == ["match_replaced"]
    assert list_unread_kinds(diego) == ["match_invitation"]


def test_league_admin_can_reschedule(league, match):
    response = update_schedule(
        league.admin, match, league.members[1:3], scheduledAt=build_later_time()
    )

    assert read_json(response)["scheduledAt"] > match["scheduledAt"]


def test_invitee_cannot_reschedule(league, match):
    response = update_schedule(league.members[2], match, league.members[1:3])

    assert get_error(response) == (403, "organiser_required")


def test_organiser_cannot_be_replaced(league, match):
    response = update_schedule(league.admin, match, league.members[2:])

    assert get_error(response) == (422, "organiser_missing")


def test_players_of_a_past_match_can_be_corrected(league, match):
    with advance_time(days=2):
        response = update_schedule(league.members[1], match, league.members[1:])

    assert read_json(response)["schedule"]["openSlotCount"] == 1


def test_refused_update_changes_nothing(league, match, player):
    bruno = league.members[1]

    update_schedule(bruno, match, [bruno, player], scheduledAt=build_later_time())

    assert get_match(bruno, match) == match


def test_block_does_not_deadlock_with_a_change_to_the_match(league, session_factory):
    ana, bruno = league.members[:2]
    match_id = UUID(schedule_match([ana, bruno])["id"])

    with session_factory() as session:
        resolve_notifications(session, match_id=match_id)
        response = commit_during_request(
            session,
            lambda: bruno.put(f"/blocks/{ana.id}"),
            lambda: propagate_schedule_change(session, session.get_one(Match, match_id)),
        )

    assert response.status_code == 204
