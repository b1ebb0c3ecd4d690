"""Who sees a match, what they may do with it, and the lists of results."""

import pytest

from remontada.core.clock import get_current_time
from tests.support.leagues import create_league
from tests.support.matches import dispute_match, get_match, log_match, play_match
from tests.support.players import read_json
from tests.support.responses import get_error
from tests.support.scheduling import answer_match, schedule_match

NOT_FOUND = (404, "match_not_found")


@pytest.fixture
def public_league(league):
    return create_league(league.admin, league.members[1:], visibility="public")


def list_ids(viewer, path, **parameters):
    return [match["id"] for match in read_json(viewer.get(path, params=parameters))["items"]]


def list_actions(players, match):
    return [get_match(player, match)["actions"] for player in players]


def test_private_match_is_not_found_for_a_non_member(pending_match, player):
    assert get_error(player.get(f"/matches/{pending_match['id']}")) == NOT_FOUND


def test_public_result_is_visible_to_any_player(public_league, player):
    match = play_match(public_league.members, season_id=public_league.season_id)

    assert get_match(player, match)["league"]["id"] == public_league.id


def test_public_schedule_is_for_members(public_league, player):
    match = schedule_match(public_league.members, league=public_league)

    assert get_error(player.get(f"/matches/{match['id']}")) == NOT_FOUND


def test_friendly_is_visible_to_its_players_only(league, player):
    match = play_match(league.members)

    assert get_error(league.add_member(player).get(f"/matches/{match['id']}")) == NOT_FOUND


def test_removed_member_sees_their_match_without_the_private_league(league, confirmed_match):
    league.remove_member(league.members[3])

    match = get_match(league.members[3], confirmed_match)

    assert (match["kind"], match["league"], match["season"]) == ("league", None, None)
    assert [scope["scope"] for scope in match["ratingScopes"]] == ["global", "category"]


@pytest.mark.parametrize(("locale", "expected"), [("en", "Former player"), ("es", "Exjugador")])
def test_deleted_account_stays_in_its_matches(league, confirmed_match, locale, expected):
    league.admin.locale = locale
    read_json(league.members[2].delete("/players/me"))

    assert get_match(league.admin, confirmed_match)["teamB"][0]["displayName"] == expected


def test_detail_explains_the_change(confirmed_match):
    scope = confirmed_match["ratingScopes"][0]

    assert (scope["teamARating"], scope["teamBRating"], scope["winChanceA"]) == (1200, 1200, 0.5)
    assert (scope["gameMargin"], round(scope["marginMultiplier"], 3)) == (5, 1.208)


def test_pending_match_shows_projected_changes(pending_match):
    assert [scope["changes"][0]["delta"] for scope in pending_match["ratingScopes"]] == [19] * 3


def test_actions_of_a_pending_match(league, pending_match):
    expected = [["edit", "delete"], [], ["confirm", "dispute"], ["confirm", "dispute"]]

    assert list_actions(league.members, pending_match) == expected


def test_actions_of_a_confirmed_match(league, confirmed_match):
    assert list_actions(league.members, confirmed_match) == [["delete"], [], [], []]


def test_actions_of_a_scheduled_match(league):
    match = schedule_match(league.members[:3], league=league)
    read_json(answer_match(league.members[2], match, "decline"))

    assert list_actions(league.members, match) == [
        ["reschedule", "cancel", "convert"],
        ["accept", "decline", "convert"],
        ["accept"],
        ["take_slot"],
    ]


def test_own_results_are_newest_first_and_omit_scheduled_matches(league):
    newer, older = (log_match(league.members, days_ago=days) for days in (1, 2))
    schedule_match(league.members)

    assert list_ids(league.members[1], "/matches") == [newer["id"], older["id"]]


def test_pages_keep_every_match_played_at_one_time(league):
    played_at = get_current_time().isoformat()
    matches = [log_match(league.members, playedAt=played_at) for _ in range(3)]

    first_page = read_json(league.admin.get("/matches", params={"limit": 2}))
    last_ids = list_ids(league.admin, "/matches", cursor=first_page["nextCursor"])

    first_ids = [match["id"] for match in first_page["items"]]
    assert first_ids + last_ids == [match["id"] for match in reversed(matches)]


def test_unresolved_filter_lists_pending_and_disputed_matches(league, confirmed_match):
    pending, disputed = (log_match(league.members, season_id=league.season_id) for _ in range(2))
    dispute_match(league.members[2], disputed)

    match_ids = list_ids(league.admin, f"/seasons/{league.season_id}/matches", unresolved=True)

    assert match_ids == [disputed["id"], pending["id"]]


def test_profile_lists_only_confirmed_matches_that_the_viewer_may_see(
    league, confirmed_match, public_league, player
):
    play_match(league.members)
    log_match(league.members, season_id=public_league.season_id)
    public_match = play_match(league.members, season_id=public_league.season_id)

    assert list_ids(player, f"/players/{league.admin.id}/matches") == [public_match["id"]]


def test_profile_matches_can_be_limited_to_a_season(league, confirmed_match):
    play_match(league.members)

    path = f"/players/{league.admin.id}/matches"
    assert list_ids(league.admin, path, seasonId=league.season_id) == [confirmed_match["id"]]


def test_organiser_who_did_not_play_does_not_see_the_friendly(league, player):
    scheduled = schedule_match(league.members)
    players = [*league.members[1:4], league.add_member(player)]

    log_match(players, id=scheduled["id"])

    assert get_error(league.admin.get(f"/matches/{scheduled['id']}")) == NOT_FOUND
