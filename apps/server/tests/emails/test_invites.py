import pytest

from tests.support.leagues import create_league


def send_invite(league, address="nora@example.com"):
    return league.admin.post(f"{league.path}/email-invites", {"email": address})


def test_invite_carries_the_link(player, poll_mail):
    league = create_league(player)

    send_invite(league)

    [email] = poll_mail()
    assert f"https://remontada.test/join/{league.invite_code}" in email.html_body


def test_invite_is_in_the_admins_language(create_player, poll_mail):
    send_invite(create_league(create_player("Inés", locale="es")))

    assert poll_mail()[0].subject == "Inés te invita a «Thursday Crew»"


@pytest.mark.parametrize("address", ["", "nora", "nora@example.com\r\nBcc: other@example.com"])
def test_invalid_address_is_refused_beside_its_field(player, address):
    response = send_invite(create_league(player), address)

    assert response.json()["details"]["fields"] == {"email": "Enter a valid email address."}


def test_invites_are_limited_per_day(player, override_settings):
    override_settings(max_email_invites_per_day=1)
    league = create_league(player)
    send_invite(league)

    assert send_invite(league, "iker@example.com").status_code == 429


def test_unsubscribed_address_gets_no_more_invites(client, player, poll_mail):
    league = create_league(player)
    send_invite(league)
    client.post(poll_mail()[0].headers["List-Unsubscribe"].strip("<>"))

    response = send_invite(league, "Nora@Example.com")

    assert (response.status_code, len(poll_mail())) == (204, 1)


def test_unsubscribing_discards_queued_invites(client, player, poll_mail):
    league = create_league(player)
    send_invite(league)
    [email] = poll_mail()
    send_invite(league)

    client.post(email.headers["List-Unsubscribe"].strip("<>"))

    assert len(poll_mail()) == 1
