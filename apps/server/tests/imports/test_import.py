from concurrent.futures import ThreadPoolExecutor

from tests.support.guests import add_guest, claim_guest, list_guest_ids
from tests.support.imports import build_csv, import_file, post_import, preview_import, undo_import
from tests.support.matches import get_global_rating, get_season_ratings, play_match
from tests.support.players import read_json
from tests.support.replay_oracle import assert_ratings_match_replay

ROW = "2024-03-17,Ana,Bruno,Inés,Toño,6-3 6-4"
CONTENT = build_csv(ROW)


def list_seasons(league):
    return read_json(league.admin.get(f"{league.path}/seasons"))["items"]


def test_import_rates_the_active_season(league):
    import_file(league, CONTENT)

    ratings = get_season_ratings(league.admin, league.season_id)
    assert (ratings["Ana"], ratings["Inés"], ratings["Carla"]) == (1219, 1181, 1200)


def test_import_leaves_global_ratings_unchanged(league):
    import_file(league, CONTENT)

    assert get_global_rating(league.admin) == 1200


def test_imported_match_is_listed_as_imported(league):
    import_file(league, CONTENT)

    (match,) = read_json(league.admin.get(f"/seasons/{league.season_id}/matches"))["items"]
    assert (match["isImported"], match["countedScopes"]) == (True, ["season"])


def test_percent_encoded_file_name_is_stored_decoded(league):
    files = {"file": ("Liga%20de%20p%C3%A1del.csv", CONTENT.encode())}

    match_import = read_json(league.admin.post(f"{league.path}/imports", files=files))

    assert match_import["fileName"] == "Liga de pádel.csv"


def test_rows_of_one_day_replay_in_file_order(league):
    rows = ["2024-03-17,Ana,Bruno,Carla,Diego,6-0 6-0", "2024-03-17,Carla,Diego,Ana,Bruno,6-3 6-4"]

    import_file(league, build_csv(*rows))

    assert get_season_ratings(league.admin, league.season_id)["Ana"] == 1202


def test_import_before_logged_matches_replays_them(league, session_factory):
    play_match(league.members, season_id=league.season_id)

    import_file(league, CONTENT)

    assert_ratings_match_replay(session_factory)


def test_refused_rows_are_left_out(league):
    assert import_file(league, build_csv(ROW, ROW.replace("6-4", "3-2")))["matchCount"] == 1


def test_nicknames_merge_into_one_guest(league):
    content = build_csv(ROW, ROW.replace("Toño", "Antonio"))
    choices = [{"name": "Toño", "guestName": "Antonio"}]

    import_file(league, content, nameChoices=choices)

    assert set(list_guest_ids(league)) == {"Inés", "Antonio"}


def test_open_question_blocks_the_import(league):
    response = post_import(league, build_csv(ROW.replace("2024-03-17", "01/02/2024")))

    assert (response.status_code, response.json()["code"]) == (422, "import_not_ready")


def test_answered_question_allows_the_import(league):
    content = build_csv(ROW.replace("2024-03-17", "01/02/2024"))

    import_file(league, content, answers=[{"kind": "date_order", "value": "day_first"}])

    (match,) = read_json(league.admin.get(f"/seasons/{league.season_id}/matches"))["items"]
    assert match["playedAt"].startswith("2024-02-01")


def test_new_guests_cannot_exceed_the_member_limit(league, override_settings):
    override_settings(max_league_members=5)

    assert "up to 5 players" in post_import(league, CONTENT).json()["message"]


def test_past_season_is_closed_with_its_champion(league):
    content = build_csv(ROW, "2024-03-18,Ana,Inés,Bruno,Toño,6-0")

    match_import = import_file(league, content, pastSeasonName="2024")

    season = next(item for item in list_seasons(league) if item["id"] == match_import["seasonId"])
    assert (season["status"], season["champion"]["displayName"]) == ("closed", "Ana")


def test_past_season_lists_only_its_players(league):
    match_import = import_file(league, CONTENT, pastSeasonName="2024")

    ratings = get_season_ratings(league.admin, match_import["seasonId"])
    assert ratings == {"Ana": 1219, "Bruno": 1219, "Inés": 1181, "Toño": 1181}


def test_identical_rows_are_rematches(league):
    assert import_file(league, build_csv(ROW, ROW))["matchCount"] == 2


def test_same_file_twice_adds_nothing(league):
    import_file(league, CONTENT, pastSeasonName="2024")

    response = post_import(league, CONTENT)

    assert response.json()["message"] == "The league already has every valid match in this file."


def test_each_stored_match_cancels_one_row(league):
    import_file(league, CONTENT)

    assert import_file(league, build_csv(ROW, ROW, ROW))["matchCount"] == 2


def test_stored_match_cancels_a_row_with_the_teams_swapped(league):
    import_file(league, CONTENT)

    preview = preview_import(league, build_csv("2024-03-17,Toño,Inés,Bruno,Ana,3-6 4-6"))

    assert preview["duplicateCount"] == 1


def test_same_file_adds_nothing_after_its_guest_is_claimed(league):
    import_file(league, CONTENT)
    claim_guest(league, league.members[2], list_guest_ids(league)["Inés"])

    assert preview_import(league, CONTENT)["duplicateCount"] == 1


def test_concurrent_imports_of_one_file_store_it_once(league):
    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda _: post_import(league, CONTENT), range(3)))

    assert sorted(response.status_code for response in responses) == [201, 422, 422]


def test_query_count_does_not_grow_with_the_rows(league, count_queries):
    import_file(league, CONTENT)

    def count_import_queries(day, row_count):
        content = build_csv(*[ROW.replace("03-17", day)] * row_count)
        return count_queries(lambda: post_import(league, content))

    assert count_import_queries("04-01", 2) == count_import_queries("05-01", 50)


def test_undo_restores_the_standings(league):
    play_match(league.members, season_id=league.season_id)
    expected_ratings = get_season_ratings(league.admin, league.season_id)

    read_json(undo_import(league, import_file(league, CONTENT)))

    assert get_season_ratings(league.admin, league.season_id) == expected_ratings


def test_undo_removes_the_past_season(league):
    read_json(undo_import(league, import_file(league, CONTENT, pastSeasonName="2024")))

    assert [season["name"] for season in list_seasons(league)] == ["Season 1"]


def test_undo_keeps_a_guest_who_existed_before(league):
    add_guest(league, "Inés")

    read_json(undo_import(league, import_file(league, CONTENT)))

    assert set(list_guest_ids(league)) == {"Inés"}


def test_undo_keeps_a_guest_who_has_played_since(league):
    match_import = import_file(league, CONTENT)
    play_match([*league.members[:3], list_guest_ids(league)["Toño"]], season_id=league.season_id)

    read_json(undo_import(league, match_import))

    assert set(list_guest_ids(league)) == {"Toño"}


def test_undo_keeps_the_member_who_claimed_a_guest(league):
    match_import = import_file(league, CONTENT, pastSeasonName="2024")
    claim_guest(league, league.members[2], list_guest_ids(league)["Inés"])

    read_json(undo_import(league, match_import))

    assert league.members[2].id in league.list_member_ids()


def test_undo_is_refused_once_the_season_has_closed(league):
    match_import = import_file(league, CONTENT)
    league.start_season()

    assert undo_import(league, match_import).json()["code"] == "import_season_closed"


def test_imports_are_listed_newest_first_across_pages(league):
    import_ids = [import_file(league, build_csv(*[ROW] * count))["id"] for count in (1, 2)]

    first_page = read_json(league.admin.get(f"{league.path}/imports", params={"limit": 1}))
    parameters = {"cursor": first_page["nextCursor"]}
    second_page = read_json(league.admin.get(f"{league.path}/imports", params=parameters))

    assert [item["id"] for item in first_page["items"] + second_page["items"]] == import_ids[::-1]
