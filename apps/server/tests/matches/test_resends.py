"""The same id sent again, and the same match logged by two players."""

from datetime import timedelta

import pytest

from tests.support.clock import advance_time
from tests.support.matches import build_result, log_match
from tests.support.players import read_json
from tests.support.responses import get_error
from tests.support.scheduling import answer_match, list_fire_times, schedule_match


@pytest.fixture
def sent_result(league):
    result = build_result(league.members, season_id=league.season_id)
    read_json(league.admin.post("/matches", result))
    return result


@pytest.fixture
def conversion(league):
    """The result of a match that Ana scheduled for tomorrow."""
    scheduled = schedule_match(league.members, league=league)
    return build_result(league.members, season_id=league.season_id, id=scheduled["id"])


def test_resend_stores_no_second_match(league, sent_result):
    read_json(league.admin.post("/matches", sent_result))

    assert len(read_json(league.admin.get("/matches"))["items"]) == 1


def test_resend_returns_the_stored_match_before_validation(league, sent_result):
    match = read_json(league.admin.post("/matches", sent_result | {"sets": [{"a": 6, "b": 5}]}))

    assert match["sets"] == sent_result["sets"]


def test_resend_does_not_restore_a_deleted_match(league, sent_result):
    read_json(league.admin.delete(f"/matches/{sent_result['id']}"))

    assert read_json(league.admin.post("/matches", sent_result))["status"] == "cancelled"


def test_resend_succeeds_after_the_season_closes(league, sent_result):
    league.start_season()

    assert read_json(league.admin.post("/matches", sent_result))["status"] == "pending"


def test_resend_uses_no_quota(league, sent_result, override_settings):
    override_settings(max_logged_matches_per_day=1)

    assert league.admin.post("/matches", sent_result).status_code == 200


def test_same_match_from_the_other_side_is_a_duplicate(league, sent_result):
    response = league.members[3].post("/matches", build_result(league.members[::-1], "3-6 4-6"))

    assert get_error(response) == (409, "match_duplicate")
    assert response.json()["details"]["matchId"] == sent_result["id"]


def test_duplicate_can_be_saved_as_another_match(league, sent_result):
    assert log_match(league.members[::-1], "3-6 4-6", allowDuplicate=True)["status"] == "pending"


def test_rematch_by_the_same_logger_is_not_a_duplicate(league, sent_result):
    assert log_match(league.members, season_id=league.season_id)["status"] == "pending"


def test_same_score_for_the_other_team_is_not_a_duplicate(league, sent_result):
    assert log_match(league.members[::-1], "6-3 6-4")["status"] == "pending"


@pytest.mark.parametrize(("minutes", "expected_status"), [(179, 409), (181, 200)])
def test_duplicate_window_is_three_hours(league, sent_result, minutes, expected_status):
    result = build_result(league.members, days_ago=timedelta(minutes=minutes) / timedelta(days=1))

    assert league.members[1].post("/matches", result).status_code == expected_status


def test_deleted_match_is_not_a_duplicate(league, sent_result):
    read_json(league.admin.delete(f"/matches/{sent_result['id']}"))

    assert log_match(league.members[::-1], "3-6 4-6")["status"] == "pending"


def test_any_player_converts_a_scheduled_match_and_it_keeps_its_id(league, conversion):
    match = read_json(league.members[2].post("/matches", conversion))

    assert (match["id"], match["status"], match["schedule"]) == (conversion["id"], "pending", None)


def test_conversion_cancels_the_reminders(league, conversion):
    read_json(league.admin.post("/matches", conversion))

    assert list_fire_times(league.members[1]) == []


def test_scheduled_match_converts_into_the_next_season(league, conversion):
    league.start_season()

    with advance_time(days=1):
        match = read_json(
            league.admin.post("/matches", conversion | {"seasonId": league.season_id})
        )

    assert match["season"]["name"] == "Season 2"


def test_second_conversion_is_a_duplicate(league, conversion):
    read_json(league.admin.post("/matches", conversion))

    response = league.members[2].post("/matches", conversion | {"allowDuplicate": True})

    assert get_error(response) == (409, "match_duplicate")


def test_cancelled_match_does_not_convert(league, conversion):
    read_json(league.admin.delete(f"/matches/{conversion['id']}"))

    assert get_error(league.members[2].post("/matches", conversion)) == (409, "match_cancelled")


def test_player_who_declined_does_not_convert(league, conversion):
    read_json(answer_match(league.members[2], conversion, "decline"))

    assert get_error(league.members[2].post("/matches", conversion)) == (
        403,
        "participant_required",
    )
