from functools import partial

import pytest

from tests.support.clock import advance_time
from tests.support.concurrency import run_concurrently
from tests.support.leagues import create_league
from tests.support.players import read_json
from tests.support.responses import get_error
from tests.support.scheduling import list_unread_kinds

WRONG_CODE = {"inviteCode": "ZZZZZZZZ"}


@pytest.fixture
def private_league(create_player):
    return create_league(create_player("Ana"))


@pytest.fixture
def approval_league(create_player):
    return create_league(create_player("Ana"), visibility="public", requiresApproval=True)


def test_code_makes_the_player_an_active_member(private_league, player):
    private_league.join(player)

    assert player.id in private_league.list_member_ids()


@pytest.mark.parametrize(
    "format_code",
    [
        str.lower,
        lambda code: f" {code[:4]} {code[4:]}\n",
        lambda code: f"{code[:4]}-{code[4:]}",
        lambda code: f"https://remontada.test/join/{code}?lang=es",
        lambda code: f"Join my league! https://remontada.test/join/{code}. See you there",
    ],
    ids=["lower case", "spaces", "hyphen", "link", "link in a message"],
)
def test_code_is_accepted_as_typed_or_pasted(private_league, player, format_code):
    response = player.post("/leagues/join", {"inviteCode": format_code(private_league.invite_code)})

    assert read_json(response)["id"] == private_league.id


@pytest.mark.parametrize("invite_code", ["ZZZZZZZZ", "", "\x00", "%"])
def test_unknown_code_is_not_found(player, invite_code):
    response = player.post("/leagues/join", {"inviteCode": invite_code})

    assert (response.status_code, response.json()["message"]) == (404, "Code not found")


def test_unknown_code_message_is_translated(create_player):
    response = create_player("Inés", locale="es").post("/leagues/join", WRONG_CODE)

    assert response.json()["message"] == "Código no encontrado"


def test_joining_again_opens_the_league(private_league, player):
    private_league.join(player)

    league = read_json(private_league.join(player))

    assert (league["viewerRole"], league["memberCount"]) == ("member", 2)


def test_preview_shows_a_private_league_without_joining(private_league, player):
    request = {"inviteCode": private_league.invite_code}

    preview = read_json(player.post("/leagues/invite-preview", request))

    assert (preview["name"], preview["viewerRole"]) == ("Thursday Crew", "none")


@pytest.mark.parametrize("path", ["/leagues/join", "/leagues/invite-preview"])
def test_failed_codes_block_even_the_right_code(private_league, player, override_settings, path):
    override_settings(max_failed_invites_per_player_per_hour=1)
    player.post(path, WRONG_CODE)

    assert private_league.join(player).status_code == 429


def test_failed_code_limit_ends_after_an_hour(private_league, player, override_settings):
    override_settings(max_failed_invites_per_player_per_hour=1)
    player.post("/leagues/join", WRONG_CODE)

    with advance_time(minutes=61):
        assert private_league.join(player).status_code == 200


def test_failed_codes_are_limited_per_address(private_league, player, override_settings):
    override_settings(max_failed_invites_per_address_per_hour=1)
    private_league.admin.post("/leagues/join", WRONG_CODE)

    assert private_league.join(player).status_code == 429


def test_right_codes_do_not_count_as_failures(private_league, player, override_settings):
    override_settings(max_failed_invites_per_player_per_hour=1)
    private_league.join(player)

    assert private_league.join(player).status_code == 200


def test_public_league_can_be_joined_without_a_code(create_player, player):
    league = create_league(create_player("Ana"), visibility="public")

    assert read_json(player.post(f"{league.path}/join"))["viewerRole"] == "member"


def test_private_league_cannot_be_joined_without_its_code(private_league, player):
    assert player.post(f"{private_league.path}/join").status_code == 404


def test_private_league_ignores_the_approval_setting(create_player, player):
    league = create_league(create_player("Ana"), requiresApproval=True)

    assert read_json(league.join(player))["viewerRole"] == "member"


def test_approval_setting_turns_a_code_into_a_request(approval_league, player):
    approval_league.join(player)

    assert approval_league.list_member_ids("pending") == [player.id]


def test_repeated_request_notifies_the_admin_once(approval_league, player):
    approval_league.join(player)
    approval_league.join(player)

    assert list_unread_kinds(approval_league.admin) == ["league_request"]


def test_approval_makes_the_player_a_member(approval_league, player):
    approval_league.add_member(player)

    assert read_json(player.get(approval_league.path))["viewerRole"] == "member"


def test_approval_resolves_the_request_notification(approval_league, player):
    approval_league.add_member(player)

    assert list_unread_kinds(approval_league.admin) == []


def test_admin_cannot_approve_a_player_who_did_not_ask(approval_league, player):
    response = approval_league.admin.post(f"{approval_league.path}/members/{player.id}/approve")

    assert get_error(response) == (404, "join_request_not_found")


def test_rejected_request_is_discarded(approval_league, player):
    approval_league.join(player)

    approval_league.remove_member(player)

    assert read_json(player.get(approval_league.path))["viewerRole"] == "none"


def test_player_can_withdraw_a_request(approval_league, player):
    approval_league.join(player)

    read_json(player.post(f"{approval_league.path}/leave"))

    assert approval_league.list_member_ids("pending") == []


def test_full_league_names_its_limit(private_league, player, override_settings):
    override_settings(max_league_members=1)

    assert private_league.join(player).json()["message"] == "A league can have up to 1 members."


def test_approval_respects_the_member_limit(approval_league, player, override_settings):
    approval_league.join(player)
    override_settings(max_league_members=1)

    response = approval_league.admin.post(f"{approval_league.path}/members/{player.id}/approve")

    assert get_error(response) == (422, "league_full")


def test_concurrent_joins_respect_the_member_limit(
    private_league, create_player, override_settings
):
    override_settings(max_league_members=2)
    players = map(create_player, ["Bruno", "Carla", "Diego", "Elena"])

    run_concurrently(*(partial(private_league.join, player) for player in players))

    assert len(private_league.list_member_ids()) == 2
