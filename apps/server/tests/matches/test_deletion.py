from tests.support.matches import dispute_match, get_global_rating, get_match, log_match, play_match
from tests.support.players import read_json
from tests.support.responses import get_error
from tests.support.scheduling import list_fire_times, schedule_match

NOT_ALLOWED = (403, "deletion_not_allowed")


def delete_match(player, match):
    return player.delete(f"/matches/{match['id']}")


def test_logger_deletes_a_pending_match(league):
    logger = league.members[3]
    match = log_match(league.members[::-1], season_id=league.season_id)

    read_json(delete_match(logger, match))

    assert get_match(logger, match)["status"] == "cancelled"
    assert read_json(logger.get("/matches"))["items"] == []


def test_admin_cannot_delete_a_pending_match_of_another_logger(league):
    match = log_match(league.members[::-1], season_id=league.season_id)

    assert get_error(delete_match(league.admin, match)) == NOT_ALLOWED


def test_logger_deletes_a_disputed_match(league):
    match = dispute_match(league.admin, log_match(league.members[::-1]))

    assert delete_match(league.members[3], match).status_code == 204


def test_admin_deletes_a_disputed_match(league):
    match = dispute_match(league.admin, log_match(league.members[::-1], season_id=league.season_id))

    assert delete_match(league.admin, match).status_code == 204


def test_logger_cannot_delete_a_confirmed_match(league):
    match = play_match(league.members[::-1], season_id=league.season_id)

    assert get_error(delete_match(league.members[3], match)) == NOT_ALLOWED


def test_nobody_deletes_a_confirmed_friendly(league):
    assert get_error(delete_match(league.admin, play_match(league.members))) == NOT_ALLOWED


def test_repeated_deletion_reverses_the_match_once(league, confirmed_match):
    read_json(delete_match(league.admin, confirmed_match))
    read_json(delete_match(league.admin, confirmed_match))

    assert get_global_rating(league.admin) == 1200


def test_confirmed_match_of_a_closed_season_cannot_be_deleted(league, confirmed_match):
    league.start_season()

    assert get_error(delete_match(league.admin, confirmed_match)) == (409, "season_frozen")


def test_deleted_league_keeps_the_global_effect_of_its_matches(league, confirmed_match):
    read_json(league.admin.delete(league.path))

    assert get_global_rating(league.admin) == 1219
    assert get_error(delete_match(league.admin, confirmed_match)) == NOT_ALLOWED


def test_cancelling_a_scheduled_match_cancels_its_reminders(league):
    match = schedule_match(league.members)

    read_json(delete_match(league.admin, match))

    assert list_fire_times(league.members[1]) == []


def test_invitee_cannot_cancel_a_scheduled_match(league):
    assert get_error(delete_match(league.members[1], schedule_match(league.members))) == NOT_ALLOWED
