from functools import partial

from tests.support.concurrency import run_concurrently
from tests.support.leagues import create_league
from tests.support.matches import (
    confirm_match,
    get_match,
    get_season_ratings,
    log_match,
    play_match,
)
from tests.support.players import read_json
from tests.support.responses import list_all_items
from tests.support.scheduling import schedule_match


def list_seasons(league):
    return list_all_items(league.admin, f"{league.path}/seasons")


def test_only_the_newest_season_is_active(player):
    league = create_league(player)

    league.start_season()
    league.start_season()

    seasons = [(season["number"], season["status"]) for season in list_seasons(league)]
    assert seasons == [(3, "active"), (2, "closed"), (1, "closed")]


def test_new_season_lists_everyone_at_1200(league):
    play_match(league.members, season_id=league.season_id)

    league.start_season()

    assert list(get_season_ratings(league.admin, league.season_id).values()) == [1200] * 4


def test_closed_standings_ignore_later_membership_changes(league, player):
    play_match(league.members, season_id=league.season_id)
    closed_season_id = league.start_season()

    league.remove_member(league.members[1])
    league.add_member(player)

    expected_ratings = {"Ana": 1219, "Bruno": 1219, "Carla": 1181, "Diego": 1181}
    assert get_season_ratings(league.admin, closed_season_id) == expected_ratings


def test_leader_becomes_the_champion(league):
    ana, bruno, carla, diego = league.members
    play_match([ana, diego, bruno, carla], season_id=league.season_id)
    play_match([bruno, diego, ana, carla], season_id=league.season_id)

    league.start_season()

    assert list_seasons(league)[1]["champion"]["id"] == diego.id


def test_season_without_matches_has_no_champion(player):
    league = create_league(player)

    league.start_season()

    assert list_seasons(league)[1]["champion"] is None


def test_pending_match_does_not_block_the_end_of_a_season(league):
    match = log_match(league.members, season_id=league.season_id)

    league.start_season()

    assert confirm_match(league.members[2], match)["countedScopes"] == ["global", "category"]


def test_scheduled_match_carries_over(league):
    match = schedule_match(league.members, league=league)

    league.start_season()

    assert get_match(league.admin, match)["status"] == "scheduled"


def test_repeated_request_ends_only_the_named_season(player):
    league = create_league(player)
    request = {"name": "Spring", "endingSeasonId": league.season_id}
    start_season = partial(player.post, f"{league.path}/seasons", request)

    responses = run_concurrently(start_season, start_season)

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_league_detail_shows_the_new_season(player):
    league = create_league(player)

    league.start_season("Spring")

    assert read_json(player.get(league.path))["activeSeason"]["name"] == "Spring"
