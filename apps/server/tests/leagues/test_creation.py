import re
from uuid import uuid4

import pytest

from tests.support.leagues import build_league_request, create_league
from tests.support.players import read_json
from tests.support.responses import get_error


def test_new_league_has_an_unambiguous_eight_character_code(player):
    assert re.fullmatch("[2-9A-HJ-NP-Z]{8}", create_league(player).invite_code)


def test_new_league_has_an_active_first_season(player):
    league = read_json(player.post("/leagues", build_league_request(seasonName="Winter")))

    season = league["activeSeason"]
    assert (season["name"], season["number"], season["status"]) == ("Winter", 1, "active")


def test_creator_is_the_admin_and_only_member(player):
    league = read_json(player.post("/leagues", build_league_request()))

    assert (league["adminId"], league["viewerRole"], league["memberCount"]) == (
        player.id,
        "admin",
        1,
    )


@pytest.mark.parametrize("name", ["ab", "x" * 41, "   ", "Line\nbreak"])
def test_invalid_name_is_refused_beside_its_field(player, name):
    response = player.post("/leagues", build_league_request(name=name))

    assert list(response.json()["details"]["fields"]) == ["name"]


def test_unknown_club_is_refused(player):
    response = player.post("/leagues", build_league_request(clubId=str(uuid4())))

    assert get_error(response) == (422, "unknown_club")


def test_new_leagues_are_limited_per_day(player, override_settings):
    override_settings(max_new_leagues_per_day=1)
    create_league(player)

    assert player.post("/leagues", build_league_request()).status_code == 429
