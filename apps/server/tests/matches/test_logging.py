from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from remontada.core.clock import get_current_time
from tests.support.guests import add_guest
from tests.support.leagues import create_friendship
from tests.support.matches import (
    build_result,
    confirm_match,
    get_global_rating,
    get_season_ratings,
    log_match,
    play_match,
)
from tests.support.players import read_json
from tests.support.responses import get_error


def post_result(players, score="6-3 6-4", **options):
    return players[0].post("/matches", build_result(players, score, **options))


def test_logged_match_is_pending_for_72_hours(pending_match):
    delay = datetime.fromisoformat(pending_match["autoConfirmsAt"]) - get_current_time()

    assert pending_match["status"] == "pending"
    assert timedelta(hours=71, minutes=59) < delay <= timedelta(hours=72)


def test_logger_may_be_in_team_b(league):
    match = read_json(league.members[3].post("/matches", build_result(league.members)))

    assert confirm_match(league.admin, match)["status"] == "confirmed"


@pytest.mark.parametrize(
    ("score", "code"), [("6-5", "invalid_set"), ("6-4 4-6", "tied_sets"), ("", "set_count")]
)
def test_invalid_score_is_refused(league, score, code):
    assert get_error(post_result(league.members, score)) == (422, code)


@pytest.mark.parametrize(
    ("locale", "expected"),
    [("en", "Set 2: 6-5 isn’t a valid set."), ("es", "Set 2: 6-5 no es un set válido.")],
)
def test_invalid_set_is_named_beside_the_field(league, locale, expected):
    league.admin.locale = locale

    response = post_result(league.members, "6-3 6-5")

    assert response.json()["details"]["fields"]["sets"].startswith(expected)


def test_players_must_be_distinct(league):
    ana, bruno, carla, _ = league.members

    assert get_error(post_result([ana, bruno, carla, bruno])) == (422, "repeated_player")


def test_logger_must_play(league, create_player):
    spectator = league.add_member(create_player("Eva"))

    response = spectator.post(
        "/matches", build_result(league.members[:4], season_id=league.season_id)
    )

    assert get_error(response) == (422, "logger_not_playing")


def test_league_match_refuses_a_removed_member(league):
    league.remove_member(league.members[3])

    response = post_result(league.members, season_id=league.season_id)

    assert get_error(response) == (422, "player_not_member")


def test_private_season_is_not_found_for_a_non_member(league, player):
    response = post_result([player, *league.members[1:]], season_id=league.season_id)

    assert get_error(response) == (404, "season_not_found")


def test_closed_season_takes_no_result(league):
    closed_season_id = league.start_season()

    response = post_result(league.members, season_id=closed_season_id)

    assert get_error(response) == (409, "season_closed")


def test_unknown_club_is_refused(league):
    assert get_error(post_result(league.members, clubId=str(uuid4()))) == (422, "unknown_club")


@pytest.mark.parametrize(
    ("offset", "expected"),
    [
        (timedelta(days=-90, minutes=1), (200, None)),
        (timedelta(days=-90, minutes=-1), (422, "played_too_long_ago")),
        (timedelta(minutes=9), (200, None)),
        (timedelta(minutes=11), (422, "played_in_future")),
    ],
)
def test_played_at_is_at_most_90_days_back_and_10_minutes_ahead(league, offset, expected):
    played_at = (get_current_time() + offset).isoformat()

    response = post_result(league.members, season_id=league.season_id, playedAt=played_at)

    assert get_error(response) == expected


def test_friendly_accepts_friends_and_league_members(league, player):
    create_friendship(league.admin, player)

    assert log_match([*league.members[:3], player])["kind"] == "friendly"


def test_friendly_refuses_an_unrelated_player(league, player):
    assert get_error(post_result([*league.members[:3], player])) == (422, "player_not_eligible")


def test_friendly_refuses_a_guest(league):
    players = [*league.members[:3], add_guest(league, "Gonzalo")]

    assert get_error(post_result(players)) == (422, "player_not_eligible")


def test_friendly_refuses_a_player_who_blocked_the_logger(league):
    read_json(league.members[3].put(f"/blocks/{league.admin.id}"))

    assert get_error(post_result(league.members)) == (422, "player_not_eligible")


def test_block_does_not_prevent_a_league_match(league):
    read_json(league.members[3].put(f"/blocks/{league.admin.id}"))

    assert log_match(league.members, season_id=league.season_id)["status"] == "pending"


def test_daily_quota_names_its_limit(league, override_settings):
    override_settings(max_logged_matches_per_day=1)
    log_match(league.members)

    response = post_result(league.members)

    assert response.status_code == 429
    assert "1 logged matches" in response.json()["message"]


def test_match_against_two_guests_confirms_at_once_for_the_season_only(league):
    players = [*league.members[:2], add_guest(league, "Gonzalo"), add_guest(league, "Gema")]

    match = log_match(players, season_id=league.season_id)

    assert (match["status"], match["countedScopes"]) == ("confirmed", ["season"])
    assert get_season_ratings(league.admin, league.season_id)["Ana"] == 1219
    assert get_global_rating(league.admin) == 1200


def test_match_with_one_guest_opponent_follows_the_normal_rules(league):
    ana, _, carla, _ = league.members
    players = [ana, add_guest(league, "Gonzalo"), carla, add_guest(league, "Gema")]
    match = log_match(players, season_id=league.season_id)

    assert confirm_match(carla, match)["countedScopes"] == ["global", "category", "season"]


def test_preview_equals_the_changes_of_a_late_confirmation(league):
    play_match(league.members, "6-0 6-0", season_id=league.season_id, days_ago=3)
    play_match(league.members, "6-1 6-1", season_id=league.season_id, days_ago=1)
    result = build_result(league.members, season_id=league.season_id, days_ago=2)

    preview = read_json(league.admin.post("/matches/preview", result))

    confirmed = confirm_match(league.members[2], read_json(league.admin.post("/matches", result)))
    assert preview["ratingScopes"] == confirmed["ratingScopes"]


def test_preview_stores_nothing(league):
    read_json(league.admin.post("/matches/preview", build_result(league.members)))

    assert read_json(league.admin.get("/matches"))["items"] == []


def test_preview_against_two_guests_shows_the_season_only(league):
    players = [*league.members[:2], add_guest(league, "Gonzalo"), add_guest(league, "Gema")]
    result = build_result(players, season_id=league.season_id)

    preview = read_json(league.admin.post("/matches/preview", result))

    assert preview["confirmsImmediately"]
    assert [scope["scope"] for scope in preview["ratingScopes"]] == ["season"]
