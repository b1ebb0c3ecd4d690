from datetime import timedelta
from uuid import uuid4

import pytest

from remontada.core.clock import get_current_time
from tests.support.guests import add_guest, claim_guest, list_guest_ids, post_approval, post_claim
from tests.support.imports import build_csv, import_file
from tests.support.matches import get_global_rating, get_match, get_season_ratings, play_match
from tests.support.players import read_json
from tests.support.replay_oracle import assert_ratings_match_replay


@pytest.fixture
def guest_id(league):
    """A guest who has lost one confirmed match, with Carla."""
    guest_id = add_guest(league, "Toño")
    play_match([*league.members[:3], guest_id], season_id=league.season_id, days_ago=5)
    return guest_id


@pytest.fixture
def claimant(league):
    return league.members[3]


@pytest.fixture
def claim(league, claimant, guest_id):
    return read_json(post_claim(league, claimant, guest_id))


def list_claims(league):
    return read_json(league.admin.get(f"{league.path}/guest-claims"))["items"]


def list_notification_kinds(player):
    return [item["kind"] for item in read_json(player.get("/notifications"))["items"]]


def schedule_match(league, player_ids):
    request = {
        "id": str(uuid4()),
        "leagueId": league.id,
        "playerIds": [league.admin.id, *player_ids],
        "scheduledAt": (get_current_time() + timedelta(days=1)).isoformat(),
    }
    return read_json(league.admin.post("/scheduled-matches", request))


def test_claim_changes_nothing_until_it_is_approved(league, claim):
    assert get_season_ratings(league.admin, league.season_id)["Diego"] == 1200


def test_claim_reaches_the_admin(league, claim):
    assert list_claims(league) == [claim]
    assert "guest_claim_requested" in list_notification_kinds(league.admin)


def test_claimant_sees_their_claim(league, claimant, claim):
    page = read_json(claimant.get(f"{league.path}/guests"))

    assert (page["canClaim"], page["viewerClaim"]) == (True, claim)


def test_new_claim_replaces_the_earlier_one(league, claimant, claim):
    new_claim = read_json(post_claim(league, claimant, add_guest(league, "Inés")))

    assert list_claims(league) == [new_claim]


def test_member_with_results_cannot_claim(league, guest_id):
    assert post_claim(league, league.members[1], guest_id).json()["code"] == "claimant_has_matches"


def test_approval_moves_the_history_to_the_member(league, claim):
    read_json(post_approval(league, claim))

    ratings = get_season_ratings(league.admin, league.season_id)
    assert (ratings["Diego"], "Toño" in ratings) == (1181, False)


def test_approval_moves_the_global_rating(league, claimant, claim):
    read_json(post_approval(league, claim))

    assert get_global_rating(claimant) == 1181


def test_approval_replays_the_claimants_friendlies(league, claimant, claim, session_factory):
    play_match(league.members[::-1], "6-0 6-0")

    read_json(post_approval(league, claim))

    assert_ratings_match_replay(session_factory)


def test_approval_covers_closed_seasons(league, claim):
    closed_season_id = league.start_season()

    read_json(post_approval(league, claim))

    ratings = get_season_ratings(league.admin, closed_season_id)
    assert ratings == {"Ana": 1219, "Bruno": 1219, "Carla": 1181, "Diego": 1181}


def test_approval_moves_a_championship(league, claimant):
    rows = ["2024-03-17,Inés,Ana,Bruno,Carla,6-0", "2024-03-18,Inés,Bruno,Ana,Carla,6-0"]
    import_file(league, build_csv(*rows), pastSeasonName="2024")

    claim_guest(league, claimant, list_guest_ids(league)["Inés"])

    seasons = read_json(league.admin.get(f"{league.path}/seasons"))["items"]
    assert seasons[-1]["champion"]["id"] == claimant.id


def test_claimant_whose_only_match_was_deleted_can_be_approved(league, claimant, guest_id):
    match = play_match([*league.members[:2], claimant, guest_id], season_id=league.season_id)
    read_json(league.admin.delete(f"/matches/{match['id']}"))

    claim_guest(league, claimant, guest_id)

    assert get_season_ratings(league.admin, league.season_id)["Diego"] == 1181


def test_approval_is_refused_once_the_claimant_has_played(league, claim):
    play_match(league.members, season_id=league.season_id)

    assert post_approval(league, claim).json()["code"] == "claimant_has_matches"


def test_approval_is_refused_once_the_claimant_has_left(league, claimant, claim):
    read_json(claimant.post(f"{league.path}/leave"))

    assert post_approval(league, claim).json()["code"] == "claim_not_found"


def test_approval_gives_the_member_the_guests_scheduled_match(league, claimant, guest_id, claim):
    match = schedule_match(league, [guest_id])

    read_json(post_approval(league, claim))

    reminders = read_json(claimant.get("/reminders"))["items"]
    assert [reminder["matchId"] for reminder in reminders] == [match["id"]]


def test_approval_reopens_the_slot_where_both_are_scheduled(league, claimant, guest_id, claim):
    match = schedule_match(league, [guest_id, claimant.id])

    read_json(post_approval(league, claim))

    assert get_match(league.admin, match)["schedule"]["openSlotCount"] == 2


def test_approval_rejects_the_rival_claim(league, guest_id, claim, player):
    read_json(post_claim(league, league.add_member(player), guest_id))

    read_json(post_approval(league, claim))

    assert list_claims(league) == []
    assert list_notification_kinds(player) == ["guest_claim_rejected"]


def test_rejection_tells_the_claimant(league, claimant, claim):
    read_json(league.admin.delete(f"{league.path}/guest-claims/{claim['id']}"))

    assert list_notification_kinds(claimant) == ["guest_claim_rejected"]


def test_claimant_can_withdraw(league, claimant, claim):
    read_json(claimant.delete(f"{league.path}/guest-claims/{claim['id']}"))

    assert list_claims(league) == []
