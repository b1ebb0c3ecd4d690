from uuid import uuid4

from tests.support.guests import add_guest
from tests.support.leagues import create_friendship
from tests.support.players import read_json
from tests.support.responses import get_error


def get_profile(viewer, player_id):
    return read_json(viewer.get(f"/players/{player_id}"))


def test_any_player_sees_fields_ratings_and_totals(league, confirmed_match, player):
    profile = get_profile(player, league.members[2].id)

    assert (profile["displayName"], profile["level"], profile["hand"]) == ("Carla", 3.5, "right")
    assert (profile["globalRating"], profile["rank"], profile["totals"]["lost"]) == (1181, 3, 1)


def test_profile_holds_no_email_or_push_token(league, player):
    assert not {"email", "pushToken"} & set(get_profile(player, league.admin.id))


def test_season_picker_lists_played_seasons_for_a_member(league, confirmed_match):
    [season] = get_profile(league.members[1], league.admin.id)["seasons"]

    assert (season["league"]["name"], season["name"]) == ("Thursday Crew", "Season 1")


def test_season_picker_hides_a_private_league_from_a_non_member(league, confirmed_match, player):
    assert get_profile(player, league.admin.id)["seasons"] == []


def test_profile_shows_the_friendship(league, player):
    create_friendship(player, league.admin)

    assert get_profile(player, league.admin.id)["friendship"] == "friends"


def test_guest_exists_only_for_those_who_see_its_league(league, player):
    guest_id = add_guest(league, "Gonzalo")

    assert get_profile(league.members[1], guest_id)["kind"] == "guest"
    assert get_error(player.get(f"/players/{guest_id}")) == (404, "player_not_found")


def test_former_player_keeps_the_rating_without_a_rank(league, confirmed_match):
    read_json(league.members[1].delete("/players/me"))

    profile = get_profile(league.admin, league.members[1].id)

    assert (profile["kind"], profile["globalRating"], profile["rank"]) == ("former", 1219, None)


def test_unknown_player_is_not_found(player):
    assert get_error(player.get(f"/players/{uuid4()}")) == (404, "player_not_found")
