import pytest

from tests.support.guests import add_guest
from tests.support.matches import log_match, play_match
from tests.support.players import read_json
from tests.support.responses import get_error

WIN, LOSS = "6-3 6-4", "3-6 4-6"


@pytest.fixture
def play_matches(league):
    def play_in_league(players, *scores, days_ago=0):
        for score in scores:
            play_match(players, score, season_id=league.season_id, days_ago=days_ago)

    return play_in_league


def get_statistics(viewer, player=None, **parameters):
    return read_json(viewer.get(f"/players/{(player or viewer).id}/statistics", params=parameters))


def get_name(statistics, key):
    return statistics[key] and statistics[key]["player"]["displayName"]


def test_totals_count_confirmed_matches_only(league, play_matches):
    play_matches(league.members, WIN, WIN, WIN, "0-6")
    log_match(league.members)

    assert get_statistics(league.admin)["totals"] == {
        "played": 4,
        "won": 3,
        "lost": 1,
        "winRate": 0.75,
        "gameDifference": 9,
    }


def test_all_time_includes_friendlies_and_a_season_does_not(league, confirmed_match):
    play_match(league.members)

    assert get_statistics(league.admin)["totals"]["played"] == 2
    assert get_statistics(league.admin, seasonId=league.season_id)["totals"]["played"] == 1


def test_season_only_match_counts_for_its_season_alone(league, play_matches):
    play_matches(
        [*league.members[:2], add_guest(league, "Gonzalo"), add_guest(league, "Gema")], WIN
    )

    assert get_statistics(league.admin)["totals"]["played"] == 0
    assert get_statistics(league.admin, seasonId=league.season_id)["totals"]["played"] == 1


def test_two_shared_matches_name_nobody(league, play_matches):
    play_matches(league.members, WIN, LOSS)

    statistics = get_statistics(league.admin)

    assert [statistics[key] for key in ("bestPartner", "mostBeaten", "toughestOpponent")] == [
        None
    ] * 3


def test_best_partner_has_the_highest_win_rate(league, play_matches):
    ana, bruno, carla, diego = league.members
    play_matches([ana, bruno, carla, diego], WIN, WIN, WIN)
    play_matches([ana, carla, bruno, diego], WIN, WIN, WIN, WIN, LOSS)

    assert get_name(get_statistics(ana), "bestPartner") == "Bruno"


def test_equal_win_rates_go_to_the_partner_with_more_matches(league, play_matches):
    ana, bruno, carla, diego = league.members
    play_matches([ana, bruno, carla, diego], WIN, WIN, WIN, WIN, days_ago=2)
    play_matches([ana, carla, bruno, diego], WIN, WIN, WIN)

    assert get_name(get_statistics(ana), "bestPartner") == "Bruno"


def test_equal_records_go_to_the_most_recent_partner(league, play_matches):
    ana, bruno, carla, diego = league.members
    play_matches([ana, bruno, carla, diego], WIN, WIN, WIN)
    play_matches([ana, carla, bruno, diego], WIN, WIN, WIN, days_ago=2)

    assert get_name(get_statistics(ana), "bestPartner") == "Bruno"


def test_opponents_are_chosen_by_their_number_of_wins_and_losses(league, play_matches):
    ana, bruno, carla, diego = league.members
    play_matches([ana, bruno, carla, diego], WIN, LOSS)
    play_matches([ana, diego, carla, bruno], WIN)
    play_matches([ana, carla, diego, bruno], LOSS)

    statistics = get_statistics(ana)

    assert get_name(statistics, "mostBeaten") == "Carla"
    assert get_name(statistics, "toughestOpponent") == "Diego"


def test_most_beaten_needs_a_win_and_toughest_needs_a_loss(league, play_matches):
    play_matches(league.members, WIN, WIN, WIN)

    assert get_statistics(league.admin)["toughestOpponent"] is None
    assert get_statistics(league.members[2])["mostBeaten"] is None


def test_head_to_head_separates_opponents_from_partners(league, play_matches):
    ana, bruno, carla, diego = league.members
    play_matches([ana, bruno, carla, diego], WIN, WIN, LOSS)
    play_matches([ana, carla, bruno, diego], WIN)

    assert get_statistics(ana, carla)["headToHead"] == {
        "played": 3,
        "viewerWon": 2,
        "playerWon": 1,
        "playedTogether": 1,
        "wonTogether": 1,
    }


def test_non_member_sees_totals_but_no_partner_from_private_matches(league, play_matches, player):
    play_matches(league.members, WIN, WIN, WIN)

    statistics = get_statistics(player, league.admin)

    assert (statistics["totals"]["played"], statistics["bestPartner"]) == (3, None)


def test_private_season_is_not_found_for_a_non_member(league, player):
    path = f"/players/{league.admin.id}/statistics"

    response = player.get(path, params={"seasonId": league.season_id})

    assert get_error(response) == (404, "season_not_found")
