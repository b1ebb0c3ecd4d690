import pytest

from tests.support.guests import add_guest, list_guest_ids
from tests.support.imports import build_csv, import_file, post_file, preview_import
from tests.support.matches import get_standings, play_match
from tests.support.players import read_json

ROW = "2026-03-17,Ana,Bruno,Inés,Toño,6-3 6-4"
REFUSED_ROW = "2026-03-18,Ana,Bruno,Inés,Toño,6-4 4-6"


def get_name(preview, name):
    return next(entry for entry in preview["names"] if entry["name"] == name)


def test_preview_needs_only_the_file(league):
    files = {"file": ("results.csv", build_csv(ROW).encode())}

    preview = read_json(league.admin.post(f"{league.path}/imports/preview", files=files))

    assert preview["rows"] == [
        {
            "lineNumber": 2,
            "status": "new",
            "playedOn": "2026-03-17",
            "teamA": ["Ana", "Bruno"],
            "teamB": ["Inés", "Toño"],
            "sets": [{"a": 6, "b": 3}, {"a": 6, "b": 4}],
            "error": None,
            "errorCode": None,
        }
    ]


def test_preview_stores_nothing(league):
    preview_import(league, build_csv(ROW))

    assert list_guest_ids(league) == {}


def test_name_matches_a_member_whatever_its_case_and_accents(league):
    preview = preview_import(league, build_csv(ROW.replace("Bruno", "BRÚNO")))

    assert get_name(preview, "BRÚNO")["player"]["id"] == league.members[1].id


def test_spellings_of_a_name_are_one_guest_with_the_first_spelling(league):
    preview = preview_import(league, build_csv(ROW, ROW.replace("Inés", "INES")))

    assert preview["rows"][1]["teamB"] == ["Inés", "Toño"]
    assert preview["newGuestCount"] == 2


def test_similar_member_is_suggested_but_not_assumed(league):
    name = get_name(preview_import(league, build_csv(ROW.replace("Inés", "Carlita"))), "Carlita")

    assert (name["guestName"], name["suggestedPlayerIds"]) == ("Carlita", [league.members[2].id])


def test_name_of_two_members_must_be_chosen(league, create_player):
    league.add_member(create_player("ANA"))

    assert preview_import(league, build_csv(ROW))["blocker"] == "Choose who “Ana” is first."


def test_name_too_short_for_a_guest_must_be_chosen(league):
    name = get_name(preview_import(league, build_csv(ROW.replace("Inés", "X"))), "X")

    assert name["error"] == "Use between 2 and 30 characters."


def test_player_of_another_league_cannot_be_chosen(league, player):
    choices = [{"name": "Inés", "playerId": player.id}]

    response = post_file(
        league.admin, f"{league.path}/imports/preview", build_csv(ROW), nameChoices=choices
    )

    assert response.json()["code"] == "import_player_not_found"


def test_merging_two_players_of_one_match_refuses_the_row(league):
    choices = [{"name": "Inés", "playerId": league.admin.id}]

    preview = preview_import(league, build_csv(ROW), nameChoices=choices)

    assert preview["rows"][0]["error"] == "Ana appears twice in this match."


@pytest.mark.parametrize(
    ("locale", "expected_error"),
    [
        ("en", "Each team won one set (6-4 4-6), so the match has no winner."),
        ("es", "Cada pareja ganó un set (6-4 4-6), así que no gana ninguna."),
    ],
)
def test_refused_row_gives_its_reason_in_the_admins_language(league, locale, expected_error):
    league.admin.locale = locale

    assert preview_import(league, build_csv(REFUSED_ROW))["rows"][0]["error"] == expected_error


def test_row_limit_never_hides_a_refused_row(league):
    preview = preview_import(league, build_csv(ROW, ROW, ROW, REFUSED_ROW), rowLimit=1)

    assert [row["lineNumber"] for row in preview["rows"]] == [2, 5]
    assert (preview["newMatchCount"], preview["refusedCount"]) == (3, 1)


def test_column_roles_can_be_edited(league):
    roles = ["date", "team_b_player_1", "team_b_player_2", "team_a_player_1", "team_a_player_2"]

    preview = preview_import(league, build_csv(ROW), columnRoles=[*roles, "score"])

    assert preview["rows"][0]["teamA"] == ["Inés", "Toño"]


def test_incomplete_column_roles_keep_the_columns_editable(league):
    preview = preview_import(league, build_csv(ROW), columnRoles=["date"])

    assert preview["columnError"].startswith("Choose the columns with the players")
    assert preview["columns"][1] == {
        "index": 1,
        "header": "team_a_player_1",
        "samples": ["Ana"],
        "role": "ignored",
    }


def test_previewed_standings_are_those_after_the_import(league):
    play_match(league.members, "6-0 6-0", season_id=league.season_id)
    add_guest(league, "Inés")
    content = build_csv(ROW, "2026-01-05,Toño,Carla,Ana,Inés,7-6 4-6 10-8")

    previewed_rows = preview_import(league, content)["standings"]
    import_file(league, content)

    assert [(row["rank"], row["name"], row["rating"]) for row in previewed_rows] == [
        (row["rank"], row["player"]["displayName"], row["rating"])
        for row in get_standings(league.admin, league.season_id)
    ]


def test_file_above_the_size_limit_names_the_limit(league):
    response = post_file(league.admin, f"{league.path}/imports/preview", b"x" * (2 * 1024**2 + 1))

    assert response.status_code == 413
    assert "2 MB" in response.json()["message"]


@pytest.mark.parametrize("options", ["{", "[]", '{"rowLimit": -1}', "[" * 5000])
def test_malformed_options_are_refused(league, options):
    response = league.admin.post(
        f"{league.path}/imports/preview", files={"file": ("a.csv", b"x")}, data={"options": options}
    )

    assert response.status_code == 422
