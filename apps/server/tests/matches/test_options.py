from tests.support.guests import add_guest
from tests.support.leagues import create_friendship
from tests.support.matches import log_match
from tests.support.players import read_json


def get_options(player):
    return read_json(player.get("/match-options"))


def test_new_player_can_choose_only_themselves(player):
    options = get_options(player)

    assert (options["friendlyPlayerIds"], options["leagues"]) == ([player.id], [])


def test_recent_players_come_before_the_others(league, create_player):
    league.add_member(create_player("Abel"))
    log_match(league.members[:4])

    names = [option["player"]["displayName"] for option in get_options(league.admin)["players"]]

    assert names == ["Ana", "Bruno", "Carla", "Diego", "Abel"]


def test_friendly_players_omit_guests_and_blocked_players(league, player):
    ana, bruno, carla, diego = league.members
    create_friendship(ana, player)
    add_guest(league, "Gonzalo")
    read_json(diego.put(f"/blocks/{ana.id}"))

    assert set(get_options(ana)["friendlyPlayerIds"]) == {ana.id, bruno.id, carla.id, player.id}


def test_options_hold_the_ratings_for_an_offline_estimate(league, confirmed_match):
    options = get_options(league.admin)

    viewer = options["players"][0]
    assert (viewer["globalRating"], viewer["categoryRatings"][0]["rating"]) == (1219, 1219)
    assert {"playerId": league.admin.id, "seasonRating": 1219} in options["leagues"][0]["members"]


def test_first_match_preselects_the_league(league):
    assert get_options(league.admin)["lastLeagueId"] == league.id


def test_last_context_and_club_are_preselected(league):
    club_request = {"name": "Pádel Norte", "city": "Madrid", "country": "ES"}
    club = read_json(league.admin.post("/clubs", club_request))
    log_match(league.members, clubId=club["id"])

    options = get_options(league.members[1])

    assert (options["lastLeagueId"], options["lastClubId"]) == (None, club["id"])
    assert options["clubs"] == [club]
