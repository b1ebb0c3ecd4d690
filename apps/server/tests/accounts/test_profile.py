from uuid import uuid4

import pytest

from remontada.players.models import Player
from tests.support.players import read_json, sign_in

PROFILE = {"displayName": "Lucía", "level": 4.5, "hand": "left", "style": "backhand"}


def test_new_player_starts_at_1200_with_an_incomplete_profile(client):
    profile = sign_in(client, "Lucía").get_profile()

    assert (profile["globalRating"], profile["isProfileComplete"]) == (1200, False)


def test_sign_in_stores_the_locale_and_time_zone(client):
    profile = sign_in(client, "Lucía", locale="es", time_zone="Atlantic/Canary").get_profile()

    assert (profile["locale"], profile["timeZone"]) == ("es", "Atlantic/Canary")


def test_unknown_time_zone_does_not_block_sign_in(client):
    assert sign_in(client, "Lucía", time_zone="Mars/Olympus").get_profile()["timeZone"] == "UTC"


def test_saved_profile_is_complete(client):
    player = sign_in(client, "Lucía")

    read_json(player.put("/players/me", PROFILE))

    assert player.get_profile().items() >= (PROFILE | {"isProfileComplete": True}).items()


def test_display_name_is_trimmed_and_normalized(player):
    profile = read_json(player.put("/players/me", PROFILE | {"displayName": " Mun\u0303oz "}))

    assert profile["displayName"] == "Mu\u00f1oz"


def test_display_name_length_counts_code_points(player):
    assert player.put("/players/me", PROFILE | {"displayName": "🎾" * 30}).status_code == 200


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        ("displayName", " a ", "Use between 2 and 30 characters."),
        ("displayName", "a" * 31, "Use between 2 and 30 characters."),
        ("displayName", "a\x00b", "Remove line breaks and hidden characters."),
        ("displayName", "a\u202eb", "Remove line breaks and hidden characters."),
        ("level", 0.5, "The minimum is 1."),
        ("level", 7.5, "The maximum is 7."),
        ("level", 3.2, "Use steps of 0.5."),
        ("hand", "both", "Choose one of the options."),
        ("homeClubId", str(uuid4()), "That club no longer exists. Choose another."),
    ],
    ids=range(9),
)
def test_invalid_field_gets_its_own_message(player, field, value, expected_message):
    response = player.put("/players/me", PROFILE | {field: value})

    assert response.status_code == 422
    assert response.json()["details"]["fields"] == {field: expected_message}


def test_field_messages_follow_the_language(create_player):
    player = create_player("Lucía", locale="es")

    response = player.put("/players/me", PROFILE | {"displayName": "a", "level": 3.2})

    assert response.json()["details"]["fields"] == {
        "displayName": "Usa entre 2 y 30 caracteres.",
        "level": "Usa intervalos de 0,5.",
    }


def test_profile_shows_the_home_club(player):
    club = read_json(player.post("/clubs", {"name": "La Pala", "city": "Madrid", "country": "ES"}))

    profile = read_json(player.put("/players/me", PROFILE | {"homeClubId": club["id"]}))

    assert profile["homeClub"] == club


def test_settings_update_changes_only_the_given_fields(player):
    previous_profile = player.get_profile()
    changes = {"reminderMinutes": 1440, "emailEnabled": False}

    read_json(player.patch("/players/me/settings", changes))

    assert player.get_profile() == previous_profile | changes


@pytest.mark.parametrize("changes", [{"reminderMinutes": 30}, {"timeZone": "../etc"}], ids=str)
def test_invalid_setting_is_refused(player, changes):
    response = player.patch("/players/me/settings", changes)

    assert response.json()["details"]["fields"].keys() == changes.keys()


@pytest.mark.parametrize(
    ("changes", "expected_token"), [({"pushToken": None}, None), ({"locale": "es"}, "device-1")]
)
def test_push_token_is_cleared_only_by_null(player, session_factory, changes, expected_token):
    read_json(player.patch("/players/me/settings", {"pushToken": "device-1"}))

    read_json(player.patch("/players/me/settings", changes))

    with session_factory() as session:
        assert session.get_one(Player, player.id).push_token == expected_token
