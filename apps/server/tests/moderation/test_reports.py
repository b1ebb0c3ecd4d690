import re
from uuid import uuid4

import pytest

from remontada.cli import CommandError, run_command
from tests.support.guests import add_guest, list_guest_ids
from tests.support.matches import get_match, play_match
from tests.support.players import read_json


@pytest.fixture
def run_cli(session_factory, settings, gateways):
    return lambda *arguments: run_command(arguments, session_factory, settings, gateways)


def post_report(reporter, target_type, target_id, **fields):
    request = {"targetType": target_type, "targetId": target_id, "reason": "offensive"}
    return reporter.post("/reports", request | fields)


@pytest.fixture
def create_report(league, run_cli):
    """Bruno reports something. Returns the report's id as the operator sees it."""

    def create(target_type, target_id):
        read_json(post_report(league.members[1], target_type, target_id))
        return re.match(r"report (\S+)", run_cli("list-reports"))[1]

    return create


def test_listing_shows_the_target_and_keeps_the_comment_on_one_line(league, run_cli):
    read_json(post_report(league.admin, "player", league.members[1].id, comment="Rude\nname"))

    listing = run_cli("list-reports")

    assert f"player {league.members[1].id}  'Bruno'" in listing
    assert "comment 'Rude\\nname'" in listing


def test_repeated_report_is_listed_once(league, run_cli):
    for reason in ("spam", "harassment"):
        read_json(post_report(league.admin, "player", league.members[1].id, reason=reason))

    assert re.findall(r"UTC  (\w+)", run_cli("list-reports")) == ["harassment"]


@pytest.mark.parametrize("target_type", ["player", "league", "club"])
def test_unknown_target_is_not_found(player, target_type):
    assert post_report(player, target_type, str(uuid4())).status_code == 404


def test_guest_of_a_private_league_is_not_found_by_an_outsider(league, player):
    assert post_report(player, "player", add_guest(league, "Toño")).status_code == 404


def test_reports_have_a_daily_limit(league, override_settings):
    override_settings(max_reports_per_day=1)
    read_json(post_report(league.admin, "league", league.id))

    assert post_report(league.admin, "player", league.members[1].id).status_code == 429


def test_dismissal_closes_the_report_and_keeps_the_content(league, create_report, run_cli):
    run_cli("dismiss-report", create_report("league", league.id))

    assert run_cli("list-reports") == "No open reports."
    assert league.admin.get(league.path).status_code == 200


def test_removal_sends_a_player_back_to_profile_setup(league, create_report, run_cli):
    run_cli("remove-content", create_report("player", league.admin.id))

    profile = league.admin.get_profile()
    assert (profile["displayName"], profile["isProfileComplete"]) == (None, False)


def test_removal_replaces_a_guests_name(league, create_report, run_cli):
    run_cli("remove-content", create_report("player", add_guest(league, "Toño")))

    assert list(list_guest_ids(league)) == ["•••"]


def test_removal_deletes_a_league(league, create_report, run_cli):
    run_cli("remove-content", create_report("league", league.id))

    assert league.admin.get(league.path).status_code == 404


def test_removal_of_a_club_keeps_its_matches(league, create_report, run_cli):
    club = read_json(league.admin.post("/clubs", {"name": "Spam", "city": "Vigo", "country": "ES"}))
    match = play_match(league.members, clubId=club["id"])

    run_cli("remove-content", create_report("club", club["id"]))

    assert get_match(league.admin, match)["club"] is None


def test_unknown_report_id_is_named_in_the_error(run_cli):
    report_id = str(uuid4())

    with pytest.raises(CommandError, match=report_id):
        run_cli("remove-content", report_id)


def test_operator_deletes_the_account_of_an_email_address(league, run_cli):
    player_id, _ = run_cli("find-accounts", "Bruno@example.com").split()

    run_cli("delete-account", player_id)

    assert league.members[1].get("/players/me").status_code == 401
