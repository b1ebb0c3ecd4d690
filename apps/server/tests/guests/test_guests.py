import pytest

from tests.support.guests import add_guest, list_guest_ids
from tests.support.leagues import create_league
from tests.support.matches import get_match, get_season_ratings, play_match
from tests.support.players import read_json


@pytest.fixture
def guest_id(league):
    return add_guest(league, "Toño")


def test_guest_joins_the_standings(league, guest_id):
    assert get_season_ratings(league.admin, league.season_id)["Toño"] == 1200


def test_guest_is_absent_from_player_search(league, guest_id):
    assert read_json(league.admin.get("/players", params={"query": "Toño"}))["items"] == []


def test_name_of_a_member_is_refused_beside_the_field(league):
    response = league.admin.post(f"{league.path}/guests", {"name": "BRUNO"})

    assert (response.status_code, list(response.json()["details"]["fields"])) == (409, ["name"])


def test_guests_count_against_the_member_limit(league, override_settings):
    override_settings(max_league_members=4)

    response = league.admin.post(f"{league.path}/guests", {"name": "Toño"})

    assert response.json()["code"] == "league_full"


def test_rename_may_change_only_the_spelling(league, guest_id):
    read_json(league.admin.patch(f"{league.path}/guests/{guest_id}", {"name": "TOÑO"}))

    assert list_guest_ids(league) == {"TOÑO": guest_id}


def test_member_cannot_be_renamed_as_a_guest(league):
    response = league.admin.patch(f"{league.path}/guests/{league.members[1].id}", {"name": "Xavi"})

    assert response.status_code == 404


def test_guest_of_another_league_cannot_be_removed(guest_id, player):
    other_league = create_league(player)

    assert player.delete(f"{other_league.path}/guests/{guest_id}").status_code == 404


def test_removed_guest_without_matches_is_erased(league, guest_id):
    league.start_season()

    read_json(league.admin.delete(f"{league.path}/guests/{guest_id}"))

    assert league.admin.get(f"/players/{guest_id}").status_code == 404


def test_removed_guest_keeps_their_matches(league, guest_id):
    match = play_match([*league.members[:3], guest_id], season_id=league.season_id)

    read_json(league.admin.delete(f"{league.path}/guests/{guest_id}"))

    assert list_guest_ids(league) == {}
    assert get_match(league.admin, match)["teamB"][1]["displayName"] == "Toño"


def test_list_counts_confirmed_matches(league, guest_id):
    play_match([*league.members[:3], guest_id], season_id=league.season_id)

    assert read_json(league.admin.get(f"{league.path}/guests"))["items"][0]["matchCount"] == 1


def test_list_is_searchable_without_accents(league, guest_id):
    add_guest(league, "Inés")

    page = read_json(league.admin.get(f"{league.path}/guests", params={"query": "tono"}))

    assert [guest["player"]["id"] for guest in page["items"]] == [guest_id]


def test_list_continues_from_its_cursor(league, guest_id):
    add_guest(league, "Inés")
    path = f"{league.path}/guests"
    cursor = read_json(league.admin.get(path, params={"limit": 1}))["nextCursor"]

    page = read_json(league.admin.get(path, params={"cursor": cursor}))

    assert [guest["player"]["id"] for guest in page["items"]] == [guest_id]
