from datetime import timedelta

from tests.support.clock import advance_time
from tests.support.matches import dispute_match, play_match
from tests.support.players import read_json
from tests.support.scheduling import answer_match, schedule_match


def get_home(player):
    return read_json(player.get("/home"))


def get_section_sizes(player):
    home = get_home(player)
    return len(home["actionMatches"]), len(home["pendingMatches"])


def test_new_player_has_1200_and_no_leagues(player):
    home = get_home(player)

    assert (home["globalRating"], home["lastDelta"], home["rank"]) == (1200, None, None)
    assert (home["leagues"], home["ratingTrend"], home["nextMatch"]) == ([], [], None)


def test_rating_comes_with_its_last_change_rank_and_trend(league):
    play_match(league.members, "6-0 6-0", days_ago=1)
    play_match(league.members)

    home = get_home(league.members[2])

    assert (home["globalRating"], home["lastDelta"]) == (1159, -17)
    assert (home["rank"], home["rankedPlayerCount"]) == (3, 4)
    assert home["ratingTrend"] == [1200, 1176, 1159]


def test_pending_match_needs_action_from_the_opponents_only(league, pending_match):
    sizes = [get_section_sizes(member) for member in league.members]

    assert sizes == [(0, 1), (0, 1), (1, 0), (1, 0)]


def test_disputed_match_needs_action_from_the_logger_only(league, pending_match):
    dispute_match(league.members[2], pending_match)

    sizes = [get_section_sizes(member) for member in league.members]

    assert sizes == [(1, 0), (0, 1), (0, 1), (0, 1)]


def test_confirmed_match_needs_no_action(league, confirmed_match):
    assert get_section_sizes(league.admin) == (0, 0)


def test_next_match_is_the_soonest_accepted_one(league):
    schedule_match(league.members, starts_in=timedelta(days=3))
    sooner = schedule_match(league.members, starts_in=timedelta(days=2))
    schedule_match(league.members[::-1], starts_in=timedelta(days=1))

    assert get_home(league.admin)["nextMatch"]["id"] == sooner["id"]


def test_invitation_needs_action_until_it_is_answered(league):
    match = schedule_match(league.members)
    read_json(answer_match(league.members[2], match, "accept"))
    read_json(answer_match(league.members[3], match, "decline"))

    assert [get_section_sizes(member)[0] for member in league.members] == [0, 1, 0, 0]


def test_past_scheduled_match_waits_for_a_result(league):
    match = schedule_match(league.members)

    with advance_time(days=2):
        home = get_home(league.admin)

    assert ([view["id"] for view in home["actionMatches"]], home["nextMatch"]) == (
        [match["id"]],
        None,
    )


def test_home_lists_friend_requests_and_counts_notifications(league, player):
    read_json(player.post(f"/friends/{league.admin.id}"))

    home = get_home(league.admin)

    assert (len(home["friendRequests"]), home["unreadNotificationCount"]) == (1, 1)


def test_old_dispute_stays_only_for_its_logger(league, pending_match):
    dispute_match(league.members[2], pending_match)

    with advance_time(days=91):
        sizes = [get_section_sizes(member) for member in league.members]

    assert sizes == [(1, 0), (0, 0), (0, 0), (0, 0)]
