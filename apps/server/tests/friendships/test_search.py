import pytest

from remontada.players.models import Player, PlayerKind
from tests.support.players import read_json
from tests.support.responses import list_all_items


@pytest.fixture
def insert_players(session_factory):
    def insert(*names, kind=PlayerKind.ACCOUNT):
        with session_factory.begin() as session:
            for name in names:
                player = Player(kind=kind)
                player.set_display_name(name)
                session.add(player)

    return insert


def search_names(player, query):
    return [item["displayName"] for item in list_all_items(player, "/players", query=query)]


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("munoz", ["Elisa Muñoz"]),
        ("MUÑOZ elisa", ["Elisa Muñoz"]),
        ("lis", ["Elisa Muñoz"]),
        ("li", ["Lidia 100%", "Wei Li"]),
        ("e", ["Elisa Muñoz"]),
        ("%", ["Lidia 100%"]),
        ("_", ["top_spin"]),
        ("李", ["李小明"]),
        ("\\", []),
        ("", []),
    ],
)
def test_search_matches_names(player, insert_players, query, expected_names):
    insert_players("Elisa Muñoz", "Wei Li", "Lidia 100%", "top_spin", "李小明")

    assert search_names(player, query) == expected_names


def test_search_pages_through_equal_names(player, insert_players):
    insert_players(*["Marco"] * 5)

    assert len({item["id"] for item in list_all_items(player, "/players", query="marco")}) == 5


def test_names_that_start_with_the_query_come_first(player, insert_players):
    expected_names = ["Marco", "Mario", "Marta", "Ana Martín", "Omar", "Tamara"]
    insert_players(*expected_names)

    assert search_names(player, "mar") == expected_names


def test_search_omits_the_viewer(player):
    assert search_names(player, player.name) == []


def test_search_omits_guests(player, insert_players):
    insert_players("Marco", kind=PlayerKind.GUEST)

    assert search_names(player, "marco") == []


def test_search_omits_a_player_who_blocked_the_viewer(player, create_player):
    create_player("Marco").put(f"/blocks/{player.id}")

    assert search_names(player, "marco") == []


def test_search_shows_the_friendship_state(player, create_player):
    create_player("Marco").post(f"/friends/{player.id}")

    [result] = read_json(player.get("/players", params={"query": "marco"}))["items"]

    assert result["friendship"] == "incoming"


def test_search_shows_no_email_address(player, create_player):
    create_player("Marco")

    assert "@" not in player.get("/players", params={"query": "marco"}).text


def test_search_query_count_does_not_grow_with_results(player, insert_players, count_queries):
    insert_players("Marco")
    initial_count = count_queries(lambda: player.get("/players?query=mar"))

    insert_players("Marta", "Mario", "Omar")

    assert count_queries(lambda: player.get("/players?query=mar")) == initial_count
