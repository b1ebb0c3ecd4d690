import pytest

from tests.support.leagues import create_league
from tests.support.matches import play_match
from tests.support.players import read_json
from tests.support.responses import get_error, list_all_items


def browse_names(player, query=""):
    return [league["name"] for league in list_all_items(player, "/leagues", query=query)]


@pytest.mark.parametrize("suffix", ["", "/members", "/seasons"])
def test_private_league_is_not_found_for_a_non_member(create_player, player, suffix):
    league = create_league(create_player("Ana"))

    assert get_error(player.get(league.path + suffix)) == (404, "league_not_found")


@pytest.mark.parametrize("suffix", ["", "/members", "/seasons"])
def test_public_league_is_visible_to_a_non_member(create_player, player, suffix):
    league = create_league(create_player("Ana"), visibility="public")

    assert player.get(league.path + suffix).status_code == 200


def test_admin_sees_the_invite_link(player):
    league = create_league(player)

    invite_url = read_json(player.get(league.path))["inviteUrl"]

    assert invite_url == f"https://remontada.test/join/{league.invite_code}"


def test_member_does_not_see_the_invite_code(create_player, player):
    league = create_league(create_player("Ana"), [player])

    assert league.invite_code not in player.get(league.path).text


def test_only_the_admin_lists_join_requests(create_player, player):
    league = create_league(create_player("Ana"), [player])

    response = player.get(f"{league.path}/members", params={"status": "pending"})

    assert get_error(response) == (403, "admin_required")


def test_only_the_admin_sees_the_request_count(create_player, player):
    league = create_league(create_player("Ana"), visibility="public", requiresApproval=True)
    league.join(player)

    views = [read_json(viewer.get(league.path)) for viewer in (league.admin, player)]

    assert [view["joinRequestCount"] for view in views] == [1, 0]


def test_browser_lists_public_leagues_by_name(player):
    for name in ("Zenith", "Álamo", "Marina"):
        create_league(player, name=name, visibility="public")
    create_league(player, name="Hidden")

    assert browse_names(player) == ["Álamo", "Marina", "Zenith"]


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [("MUNOZ", ["Liga Muñoz"]), ("norte", ["100% Padel"]), ("%", ["100% Padel"]), ("_", [])],
)
def test_browser_searches_league_and_club_names(player, query, expected_names):
    club = read_json(player.post("/clubs", {"name": "El Norte", "city": "Madrid", "country": "ES"}))
    create_league(player, name="100% Padel", visibility="public", clubId=club["id"])
    create_league(player, name="Liga Muñoz", visibility="public")

    assert browse_names(player, query) == expected_names


def test_members_are_paginated_by_name(league, create_player):
    league.add_member(create_player("Álvaro"))

    members = list_all_items(league.admin, f"{league.path}/members")

    names = [member["player"]["displayName"] for member in members]
    assert names == ["Álvaro", "Ana", "Bruno", "Carla", "Diego"]


def test_viewer_rank_follows_the_standings(league, player):
    play_match(league.members, season_id=league.season_id)
    league.add_member(player)

    ranks = [read_json(member.get(league.path))["viewerRank"] for member in league.members]

    assert ranks == [1, 1, 3, 3, None]


def test_viewer_rank_ignores_removed_members(league):
    play_match(league.members, season_id=league.season_id)
    league.remove_member(league.members[1])

    assert read_json(league.members[2].get(league.path))["viewerRank"] == 2


def test_browser_query_count_does_not_grow_with_leagues(player, count_queries):
    create_league(player, visibility="public")
    initial_count = count_queries(lambda: player.get("/leagues"))

    for _ in range(3):
        create_league(player, visibility="public")

    assert count_queries(lambda: player.get("/leagues")) == initial_count


def test_member_query_count_does_not_grow_with_members(player, create_player, count_queries):
    league = create_league(player)
    initial_count = count_queries(lambda: player.get(f"{league.path}/members"))

    for name in ("Bruno", "Carla"):
        league.add_member(create_player(name))

    assert count_queries(lambda: player.get(f"{league.path}/members")) == initial_count
