from base64 import urlsafe_b64encode

import pytest

from tests.support.players import read_json


def post_club(player, name, city="Madrid", country="ES"):
    return player.post("/clubs", {"name": name, "city": city, "country": country})


def search_names(player, query):
    page = read_json(player.get("/clubs", params={"query": query}))
    return [club["name"] for club in page["items"]]


def test_same_name_and_city_returns_the_existing_club(player):
    club = read_json(post_club(player, "Pádel Norte"))

    assert read_json(post_club(player, " padel  NORTE", "madrid")) == club


def test_same_name_in_another_city_is_a_new_club(player):
    post_club(player, "Pádel Norte")
    post_club(player, "Pádel Norte", "Bilbao")

    assert len(search_names(player, "norte")) == 2


def test_country_must_be_a_region_code(player):
    assert "country" in post_club(player, "La Pala", country="Spain").json()["details"]["fields"]


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("munoz", ["Club Muñoz"]),
        ("MALAGA", ["Club Muñoz"]),
        ("club málaga", ["Club Muñoz"]),
        ("%", ["100% Pádel"]),
        ("_", []),
        ("\\", []),
        ("", ["100% Pádel", "Club Muñoz"]),
    ],
)
def test_search_matches_names_and_cities_literally(player, query, expected_names):
    post_club(player, "Club Muñoz", "Málaga")
    post_club(player, "100% Pádel")

    assert search_names(player, query) == expected_names


def test_cursor_continues_after_the_previous_page(player):
    for name in ["Club C", "Club A", "Club B"]:
        post_club(player, name)
    first_page = read_json(player.get("/clubs", params={"limit": 2}))

    last_page = read_json(player.get("/clubs", params={"cursor": first_page["nextCursor"]}))

    assert [club["name"] for club in last_page["items"]] == ["Club C"]
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize(
    "cursor",
    ["a", "ñ", "e30=", urlsafe_b64encode(b'{"search_name":"\\u0000","search_city":""}').decode()],
)
def test_malformed_cursor_answers_422(player, cursor):
    assert player.get("/clubs", params={"cursor": cursor}).status_code == 422


@pytest.mark.parametrize("limit", [101, 10**30])
def test_page_size_error_names_the_limit(player, limit):
    response = player.get("/clubs", params={"limit": limit})

    assert response.json()["message"] == "A page holds at most 100 items."


def test_daily_quota_refuses_further_clubs(player, override_settings):
    override_settings(max_new_clubs_per_day=2)

    statuses = [post_club(player, f"Club {letter}").status_code for letter in "AABC"]

    assert statuses == [200, 200, 200, 429]
    assert search_names(player, "") == ["Club A", "Club B"]
