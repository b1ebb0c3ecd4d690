from remontada.core.schemas import MAX_INT32
from remontada.rankings.tables import PositionCursor
from tests.support.leagues import create_league
from tests.support.matches import get_season_ratings, get_standings, play_match
from tests.support.players import read_json
from tests.support.responses import get_error


def list_ranks(league):
    rows = get_standings(league.admin, league.season_id)
    return [(row["rank"], row["player"]["displayName"]) for row in rows]


def get_summary(league, season_id):
    return read_json(league.admin.get(f"/seasons/{season_id}/summary"))


def test_equal_ratings_share_a_rank_and_are_ordered_by_name(league, confirmed_match):
    assert list_ranks(league) == [(1, "Ana"), (1, "Bruno"), (3, "Carla"), (3, "Diego")]


def test_equal_ratings_are_ordered_by_wins_then_game_difference(league, confirmed_match, engine):
    with engine.begin() as connection:
        connection.exec_driver_sql(
            """
            UPDATE player_rating SET rating = 1200, won = totals.won, game_difference = totals.games
            FROM player JOIN (
                VALUES ('Ana', 0, 9), ('Bruno', 1, 1), ('Carla', 1, 2), ('Diego', 2, -3)
            ) AS totals (name, won, games) ON totals.name = player.display_name
            WHERE player.id = player_rating.player_id
            """
        )

    assert list_ranks(league) == [(1, "Diego"), (1, "Carla"), (1, "Bruno"), (1, "Ana")]


def test_member_without_a_match_is_last_with_no_rank(league, confirmed_match, create_player):
    league.add_member(create_player("Abel"))

    last_row = get_standings(league.admin, league.season_id)[-1]

    assert (last_row["player"]["displayName"], last_row["rank"], last_row["rating"]) == (
        "Abel",
        None,
        1200,
    )


def test_row_holds_totals_and_the_last_five_results(league):
    for days_ago, score in enumerate(["0-6", "6-4", "6-4", "6-4", "4-6", "6-0"]):
        play_match(league.members, score, season_id=league.season_id, days_ago=days_ago)

    row = read_json(league.admin.get(f"/seasons/{league.season_id}/standings"))["viewerRow"]

    assert (row["played"], row["won"], row["gameDifference"]) == (6, 4, 4)
    assert row["recentForm"] == ["loss", "win", "win", "win", "loss"]


def test_viewer_row_is_returned_when_it_is_off_the_page(league, confirmed_match):
    path = f"/seasons/{league.season_id}/standings"

    page = read_json(league.members[3].get(path, params={"limit": 1}))

    assert (len(page["items"]), page["viewerRow"]["rank"]) == (1, 3)


def test_ranks_continue_on_the_next_page(league, confirmed_match):
    path = f"/seasons/{league.season_id}/standings"
    cursor = read_json(league.admin.get(path, params={"limit": 1}))["nextCursor"]

    page = read_json(league.admin.get(path, params={"cursor": cursor}))

    assert ([row["rank"] for row in page["items"]], page["nextCursor"]) == ([1, 3, 3], None)


def test_removed_member_is_hidden_and_frees_their_rank(league, confirmed_match):
    league.remove_member(league.members[1])

    assert list_ranks(league) == [(1, "Ana"), (2, "Carla"), (2, "Diego")]


def test_member_who_rejoins_keeps_the_season_rating(league, confirmed_match):
    read_json(league.members[1].post(f"{league.path}/leave"))
    league.join(league.members[1])

    assert get_season_ratings(league.admin, league.season_id)["Bruno"] == 1219


def test_new_season_lists_everyone_at_1200(league, confirmed_match):
    league.start_season()

    assert list(get_season_ratings(league.admin, league.season_id).values()) == [1200] * 4


def test_closed_standings_ignore_later_changes_of_members(league, confirmed_match, player):
    closed_season_id = league.start_season()

    league.remove_member(league.members[1])
    league.add_member(player)

    expected = {"Ana": 1219, "Bruno": 1219, "Carla": 1181, "Diego": 1181}
    assert get_season_ratings(league.admin, closed_season_id) == expected


def test_private_standings_are_not_found_for_a_non_member(league, player):
    response = player.get(f"/seasons/{league.season_id}/standings")

    assert get_error(response) == (404, "season_not_found")


def test_public_standings_are_visible_to_any_player(league, player):
    public_league = create_league(league.admin, visibility="public")

    page = read_json(player.get(f"/seasons/{public_league.season_id}/standings"))

    assert (len(page["items"]), page["viewerRow"]) == (1, None)


def test_summary_of_a_season_without_matches_names_nobody(league):
    summary = get_summary(league, league.season_id)

    assert [summary[key] for key in ("champion", "biggestClimb", "bestPair")] == [None] * 3


def test_summary_names_the_champion_and_the_best_pair(league):
    for _ in range(3):
        play_match(league.members, season_id=league.season_id)

    summary = get_summary(league, league.start_season())

    assert (summary["champion"]["player"]["displayName"], summary["matchCount"]) == ("Ana", 3)
    assert {player["displayName"] for player in summary["bestPair"]["players"]} == {"Ana", "Bruno"}


def test_biggest_climb_starts_from_the_lowest_rating(league):
    for days_ago, score in [(3, "6-0 6-0"), (2, "6-0 6-0"), (1, "3-6 4-6")]:
        play_match(league.members, score, season_id=league.season_id, days_ago=days_ago)

    climb = get_summary(league, league.season_id)["biggestClimb"]

    assert (climb["player"]["displayName"], climb["points"]) == ("Carla", 24)


def test_cursor_past_the_last_row_gives_an_empty_page(league):
    cursor = PositionCursor(position=MAX_INT32).encode_cursor()

    response = league.admin.get(f"/seasons/{league.season_id}/standings", params={"cursor": cursor})

    assert read_json(response)["items"] == []
