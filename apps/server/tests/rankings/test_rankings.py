from tests.support.guests import add_guest
from tests.support.leagues import create_friendship, create_league
from tests.support.matches import play_match
from tests.support.players import read_json


def get_rankings(viewer, **parameters):
    return read_json(viewer.get("/rankings", params=parameters))


def get_ranks(page):
    return {row["player"]["displayName"]: row["rank"] for row in page["items"]}


def test_equal_ratings_share_a_rank(league, confirmed_match):
    assert get_ranks(get_rankings(league.admin)) == {"Ana": 1, "Bruno": 1, "Carla": 3, "Diego": 3}


def test_player_without_a_match_is_omitted_and_has_no_rank(confirmed_match, player):
    page = get_rankings(player)

    assert len(page["items"]) == 4
    assert (page["viewerRow"]["rank"], page["viewerRow"]["rating"]) == (None, 1200)


def test_guest_is_omitted(league):
    ana, _, carla, diego = league.members
    play_match([ana, add_guest(league, "Gonzalo"), carla, diego], season_id=league.season_id)

    assert get_ranks(get_rankings(ana)) == {"Ana": 1, "Carla": 2, "Diego": 2}


def test_former_player_is_omitted(league, confirmed_match):
    read_json(league.members[1].delete("/players/me"))

    assert get_ranks(get_rankings(league.admin)) == {"Ana": 1, "Carla": 2, "Diego": 2}


def test_deleting_the_only_match_removes_its_players(league, confirmed_match):
    read_json(league.admin.delete(f"/matches/{confirmed_match['id']}"))

    assert get_rankings(league.admin)["items"] == []


def test_category_ranks_only_its_own_matches(league, confirmed_match):
    women = create_league(league.admin, league.members[1:], category="women")
    play_match(league.members, "0-6 0-6", season_id=women.season_id)

    page = get_rankings(league.admin, category="women")

    assert [row["rating"] for row in page["items"]] == [1224, 1224, 1176, 1176]


def test_pages_split_a_tie_without_losing_a_player(league, confirmed_match):
    first_page = get_rankings(league.admin, limit=3)

    last_page = get_rankings(league.admin, cursor=first_page["nextCursor"])

    assert get_ranks(first_page) | get_ranks(last_page) == get_ranks(get_rankings(league.admin))
    assert (len(last_page["items"]), last_page["nextCursor"]) == (1, None)


def test_viewer_row_is_returned_when_it_is_off_the_page(league, confirmed_match):
    assert get_rankings(league.members[3], limit=1)["viewerRow"]["rank"] == 3


def test_friends_are_ranked_among_themselves_with_unranked_ones_last(
    league, confirmed_match, player
):
    ana, _, carla, _ = league.members
    create_friendship(carla, ana)
    create_friendship(player, carla)

    page = get_rankings(carla, audience="friends")

    assert list(get_ranks(page).items()) == [("Ana", 1), ("Carla", 2), ("Lucía Ortega", None)]


def test_history_follows_the_order_of_play(league):
    later = play_match(league.members, days_ago=1)
    earlier = play_match(league.members, "6-0 6-0", days_ago=2)

    history = read_json(league.admin.get("/players/me/rating-history"))

    points = [(point["matchId"], point["rating"]) for point in history["points"]]
    assert points == [(earlier["id"], 1224), (later["id"], 1241)]


def test_history_of_an_unplayed_category_is_empty(league, confirmed_match):
    history = read_json(league.admin.get("/players/me/rating-history", params={"category": "men"}))

    assert history == {"rating": 1200, "points": []}
