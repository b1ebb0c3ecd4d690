import pytest

from remontada.core.clock import get_current_time
from tests.support.database import record_queries
from tests.support.leagues import create_league
from tests.support.matches import (
    confirm_match,
    get_global_rating,
    get_match,
    get_season_ratings,
    log_match,
    play_match,
)
from tests.support.players import read_json
from tests.support.replay_oracle import assert_ratings_match_replay


def get_deltas(match):
    return {
        scope["scope"]: [change["delta"] for change in scope["changes"]]
        for scope in match["ratingScopes"]
    }


def test_league_match_moves_all_three_scopes_by_19(confirmed_match):
    assert get_deltas(confirmed_match) == {
        "global": [19, 19, -19, -19],
        "category": [19, 19, -19, -19],
        "season": [19, 19, -19, -19],
    }


def test_pending_match_changes_no_rating(league, pending_match):
    assert get_global_rating(league.admin) == 1200


@pytest.mark.parametrize(("score", "expected"), [("6-4 4-6 1-0", 1217), ("7-6 0-6 7-6", 1219)])
def test_margin_counts_games(league, score, expected):
    play_match(league.members, score)

    assert get_global_rating(league.admin) == expected


def test_friendly_counts_for_global_and_open_ratings(league):
    play_match(league.members)

    profile = read_json(league.admin.get(f"/players/{league.admin.id}"))
    assert profile["globalRating"] == 1219
    assert profile["categoryRatings"] == [{"category": "open", "rating": 1219, "played": 1}]


def test_friendly_leaves_standings_unchanged(league):
    play_match(league.members)

    assert set(get_season_ratings(league.admin, league.season_id).values()) == {1200}


def test_league_match_counts_in_the_category_of_its_league(league):
    mixed = create_league(league.admin, league.members[1:], category="mixed")

    play_match(league.members, season_id=mixed.season_id)

    profile = read_json(league.admin.get(f"/players/{league.admin.id}"))
    assert [rating["category"] for rating in profile["categoryRatings"]] == ["mixed"]


def test_order_of_confirmation_does_not_matter(league):
    ana, bruno, carla, diego = league.members
    monday = log_match([ana, bruno, carla, diego], "6-0 6-0", days_ago=2)
    tuesday = log_match([carla, diego, ana, bruno], "6-3 6-4", days_ago=1)

    confirm_match(ana, tuesday)
    confirm_match(carla, monday)

    assert get_global_rating(ana) == 1202


def test_matches_played_at_the_same_time_count_in_the_order_logged(league):
    ana, bruno, carla, diego = league.members
    played_at = get_current_time().isoformat()
    first = log_match([ana, bruno, carla, diego], "6-0 6-0", playedAt=played_at)
    second = log_match([carla, diego, ana, bruno], "6-3 6-4", playedAt=played_at)

    confirm_match(ana, second)
    confirm_match(carla, first)

    assert get_global_rating(ana) == 1202


def test_deletion_reaches_players_who_never_met_the_original_four(league, create_player):
    a, b, c, d = league.members
    e, f, g, h = (
        league.add_member(create_player(name)) for name in ("Eva", "Fran", "Gael", "Hugo")
    )
    first = play_match([a, b, c, d], "6-0 6-0", season_id=league.season_id, days_ago=3)
    play_match([a, b, e, f], "6-2 6-2", season_id=league.season_id, days_ago=2)
    play_match([e, f, g, h], "6-3 6-4", season_id=league.season_id, days_ago=1)
    assert get_global_rating(g) == 1180

    read_json(league.admin.delete(f"/matches/{first['id']}"))

    assert [get_global_rating(player) for player in (a, c, g)] == [1221, 1200, 1179]


def test_replay_updates_the_changes_shown_for_a_later_match(league):
    later = play_match(league.members, days_ago=1)

    play_match(league.members, "6-0 6-0", days_ago=2)

    change = get_match(league.admin, later)["ratingScopes"][0]["changes"][0]
    assert (change["before"], change["delta"], change["after"]) == (1224, 17, 1241)


def test_late_confirmation_does_not_rerate_a_closed_season(league, session_factory):
    earlier = log_match(league.members, "6-0 6-0", season_id=league.season_id, days_ago=2)
    play_match(league.members, season_id=league.season_id, days_ago=1)
    closed_season_id = league.start_season()

    confirm_match(league.members[2], earlier)

    assert get_season_ratings(league.admin, closed_season_id)["Ana"] == 1219
    assert_ratings_match_replay(session_factory)


def test_confirming_the_latest_match_rewrites_no_history(league, engine):
    play_match(league.members, days_ago=1)
    latest = log_match(league.members)

    with record_queries(engine) as statements:
        confirm_match(league.members[2], latest)

    assert not any("UPDATE rating_change" in statement for statement in statements)


def test_replay_query_count_does_not_grow_with_later_matches(league, count_queries):
    oldest, older, *_ = (
        play_match(league.members, season_id=league.season_id, days_ago=days) for days in (9, 8, 7)
    )
    short_count = count_queries(lambda: league.admin.delete(f"/matches/{oldest['id']}"))
    for days in range(6):
        play_match(league.members, season_id=league.season_id, days_ago=days)

    assert count_queries(lambda: league.admin.delete(f"/matches/{older['id']}")) <= short_count
