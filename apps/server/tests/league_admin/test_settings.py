import pytest

from tests.support.guests import add_guest, post_claim
from tests.support.leagues import create_league
from tests.support.matches import (
    confirm_match,
    dispute_match,
    get_global_rating,
    get_match,
    log_match,
    play_match,
)
from tests.support.players import read_json
from tests.support.responses import get_error
from tests.support.scheduling import list_fire_times, list_unread_kinds, schedule_match


def test_renamed_league_is_found_by_its_new_name(player):
    league = create_league(player, visibility="public")

    player.patch(league.path, {"name": "Sunday Smash"})

    assert len(read_json(player.get("/leagues", params={"query": "smash"}))["items"]) == 1


def test_making_a_league_private_hides_it(create_player, player):
    league = create_league(create_player("Ana"), visibility="public")

    league.admin.patch(league.path, {"visibility": "private"})

    assert player.get(league.path).status_code == 404


def test_category_cannot_change(player):
    league = create_league(player, category="mixed")

    assert read_json(player.patch(league.path, {"category": "men"}))["category"] == "mixed"


@pytest.mark.parametrize(
    ("changes", "has_club"), [({"requiresApproval": True}, True), ({"clubId": None}, False)]
)
def test_club_is_removed_only_by_an_explicit_null(player, changes, has_club):
    club = read_json(player.post("/clubs", {"name": "El Norte", "city": "Madrid", "country": "ES"}))
    league = create_league(player, clubId=club["id"])

    assert (read_json(player.patch(league.path, changes))["club"] == club) is has_club


def test_member_cannot_change_the_league(create_player, player):
    league = create_league(create_player("Ana"), [player])

    assert get_error(player.patch(league.path, {"name": "Mine"})) == (403, "admin_required")


def test_regenerating_the_code_disables_the_old_one(create_player, player):
    league = create_league(create_player("Ana"))

    league.admin.post(f"{league.path}/invite-code")

    assert league.join(player).status_code == 404


def test_public_standings_are_off_by_default(player):
    league = create_league(player)

    assert read_json(player.get(league.path))["publicStandingsUrl"] is None


def test_enabling_public_standings_again_keeps_the_address(player):
    path = f"{create_league(player).path}/public-standings"
    first_url = read_json(player.put(path))["publicStandingsUrl"]

    assert read_json(player.put(path))["publicStandingsUrl"] == first_url


def test_revoked_public_standings_address_is_not_reused(player):
    path = f"{create_league(player).path}/public-standings"
    revoked_url = read_json(player.put(path))["publicStandingsUrl"]
    player.delete(path)

    assert read_json(player.put(path))["publicStandingsUrl"] not in (None, revoked_url)


def test_transfer_swaps_the_roles(create_player, player):
    league = create_league(create_player("Ana"), [player])

    league.admin.post(f"{league.path}/admin", {"playerId": player.id})

    roles = [read_json(member.get(league.path))["viewerRole"] for member in league.members]
    assert roles == ["member", "admin"]


def test_admin_role_cannot_go_to_a_non_member(create_player, player):
    league = create_league(create_player("Ana"))

    response = league.admin.post(f"{league.path}/admin", {"playerId": player.id})

    assert get_error(response) == (422, "invalid_admin")


def test_admin_role_cannot_go_to_a_guest(player):
    league = create_league(player)
    player.post(f"{league.path}/guests", {"name": "Guest Gus"})
    [guest_id] = set(league.list_member_ids()) - {player.id}

    response = player.post(f"{league.path}/admin", {"playerId": guest_id})

    assert get_error(response) == (422, "invalid_admin")


def test_deleted_league_is_not_found(player):
    league = create_league(player, visibility="public")

    read_json(player.delete(league.path))

    assert player.get(league.path).status_code == 404


def test_deletion_disables_the_code(create_player, player):
    league = create_league(create_player("Ana"))

    league.admin.delete(league.path)

    assert get_error(league.join(player)) == (404, "invite_code_not_found")


def test_deletion_keeps_global_ratings(league):
    play_match(league.members, season_id=league.season_id)

    league.admin.delete(league.path)

    assert get_global_rating(league.admin) == 1219


def test_deletion_cancels_scheduled_matches(league):
    match = schedule_match(league.members, league=league)

    league.admin.delete(league.path)

    assert get_match(league.members[1], match)["status"] == "cancelled"


def test_deletion_cancels_reminders(league):
    schedule_match(league.members, league=league)

    league.admin.delete(league.path)

    assert list_fire_times(league.members[1]) == []


def test_deletion_cancels_disputed_matches(league):
    match = log_match(league.members, season_id=league.season_id)
    dispute_match(league.members[2], match)

    league.admin.delete(league.path)

    assert get_match(league.admin, match)["status"] == "cancelled"


def test_pending_match_can_be_confirmed_after_deletion(league):
    match = log_match(league.members, season_id=league.season_id)
    league.admin.delete(league.path)

    assert confirm_match(league.members[2], match)["status"] == "confirmed"


def test_previous_admin_is_no_longer_asked_about_a_guest_claim(league):
    read_json(post_claim(league, league.members[2], add_guest(league, "Toni")))

    read_json(league.admin.post(f"{league.path}/admin", {"playerId": league.members[1].id}))

    assert list_unread_kinds(league.admin) == []
