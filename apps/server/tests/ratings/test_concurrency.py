"""Requests on parallel threads, each with its own database connection."""

from datetime import timedelta
from functools import partial
from random import Random

from remontada.matches.jobs import run_auto_confirmation
from tests.support.clock import advance_time
from tests.support.concurrency import run_concurrently
from tests.support.matches import (
    build_result,
    get_global_rating,
    get_match,
    get_season_ratings,
    log_match,
    play_match,
    post_confirmation,
    post_dispute,
)
from tests.support.players import read_json
from tests.support.replay_oracle import assert_ratings_match_replay
from tests.support.scheduling import schedule_match


def list_statuses(responses):
    return sorted(response.status_code for response in responses)


def test_both_opponents_and_the_job_confirm_once(league, pending_match, run_job):
    ana, _, carla, diego = league.members

    with advance_time(hours=73):
        *responses, _ = run_concurrently(
            partial(post_confirmation, carla, pending_match),
            partial(post_confirmation, diego, pending_match),
            partial(run_job, run_auto_confirmation),
        )

    assert list_statuses(responses) == [200, 200]
    assert get_global_rating(ana) == 1219


def test_confirmations_and_deletions_equal_a_full_replay(league, create_player, session_factory):
    random = Random(7)
    for name in ("Eva", "Fran", "Gael", "Hugo"):
        league.add_member(create_player(name))
    actions = []
    for index in range(18):
        players = random.sample(league.members, 4)
        options = {"season_id": league.season_id, "days_ago": random.uniform(0, 30)}
        if index % 3:
            match = log_match(players, "6-1 7-5", allowDuplicate=True, **options)
            actions.append(partial(post_confirmation, players[2], match))
        else:
            match = play_match(players, "0-6 2-6", **options)
            actions.append(partial(league.admin.delete, f"/matches/{match['id']}"))

    responses = run_concurrently(*actions)

    assert list_statuses(responses) == [200] * 12 + [204] * 6
    assert_ratings_match_replay(session_factory)


def test_confirmation_and_dispute_have_one_winner(league, pending_match, session_factory):
    responses = run_concurrently(
        partial(post_confirmation, league.members[2], pending_match),
        partial(post_dispute, league.members[3], pending_match),
    )

    assert list_statuses(responses) == [200, 409]
    assert_ratings_match_replay(session_factory)


def test_champion_of_a_closing_season_agrees_with_a_concurrent_confirmation(league, pending_match):
    _, closed_season_id = run_concurrently(
        partial(post_confirmation, league.members[2], pending_match), league.start_season
    )

    is_counted = "season" in get_match(league.admin, pending_match)["countedScopes"]
    closed_season = read_json(league.admin.get(f"{league.path}/seasons"))["items"][1]
    assert (closed_season["champion"] is not None) == is_counted
    assert get_season_ratings(league.admin, closed_season_id)["Ana"] == (
        1219 if is_counted else 1200
    )


def test_concurrent_resends_store_one_match(league):
    send_result = partial(league.admin.post, "/matches", build_result(league.members))

    responses = run_concurrently(send_result, send_result, send_result)

    assert list_statuses(responses) == [200, 200, 200]
    assert len(read_json(league.admin.get("/matches"))["items"]) == 1


def test_two_players_logging_at_once_get_one_duplicate(league):
    responses = run_concurrently(
        *(
            partial(player.post, "/matches", build_result(league.members))
            for player in league.members[:2]
        )
    )

    assert list_statuses(responses) == [200, 409]


def test_two_players_converting_at_once_get_one_duplicate(league):
    scheduled = schedule_match(league.members, league=league, starts_in=timedelta(minutes=5))
    result = build_result(league.members, season_id=league.season_id, id=scheduled["id"])

    responses = run_concurrently(
        *(partial(player.post, "/matches", result) for player in league.members[1:3])
    )

    assert list_statuses(responses) == [200, 409]
