"""Reads of matches and ratings run the same number of statements for few rows and for many."""

from functools import partial

from tests.support.leagues import create_friendship, create_league
from tests.support.matches import log_match, play_match
from tests.support.scheduling import schedule_match


def add_activity(league, players):
    for _ in range(3):
        play_match(players, season_id=league.season_id)
    log_match(players, "6-0", season_id=league.season_id)
    schedule_match(players, league=league)
    create_friendship(players[0], players[1])


def test_query_counts_do_not_grow_with_rows(league, create_player, count_queries):
    viewer = league.admin
    paths = [
        "/home",
        "/matches",
        "/match-options",
        "/rankings",
        "/rankings?audience=friends",
        "/players/me/rating-history",
        f"/players/{viewer.id}",
        f"/players/{viewer.id}/matches",
        f"/players/{viewer.id}/statistics",
        f"/seasons/{league.season_id}/matches",
        f"/seasons/{league.season_id}/standings",
        f"/seasons/{league.season_id}/summary",
    ]

    def count_queries_by_path():
        return {path: count_queries(partial(viewer.get, path)) for path in paths}

    add_activity(league, league.members)
    initial_counts = count_queries_by_path()
    new_members = [league.add_member(create_player(name)) for name in ("Eva", "Fran", "Gael")]
    add_activity(league, [viewer, *new_members])
    add_activity(create_league(viewer, new_members), [viewer, *reversed(new_members)])

    assert count_queries_by_path() == initial_counts


def test_standings_take_one_query_after_the_session_check(league, count_queries):
    assert count_queries(lambda: league.admin.get(f"/seasons/{league.season_id}/standings")) == 2
