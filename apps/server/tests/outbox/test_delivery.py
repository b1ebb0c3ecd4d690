from unittest.mock import Mock

import pytest

from remontada.gateways.protocols import GatewayRejectedError
from tests.support.leagues import create_league
from tests.support.scheduling import schedule_match


@pytest.fixture
def queue_invite(player):
    path = f"{create_league(player).path}/email-invites"
    return lambda address="nora@example.com": player.post(path, {"email": address})


def test_outage_fails_no_request(queue_invite, gateways):
    gateways.mail.is_available = False

    assert queue_invite().status_code == 204


def test_mail_is_sent_once_after_an_outage(queue_invite, gateways, poll_mail):
    queue_invite()
    gateways.mail.is_available = False
    for minutes in range(0, 60, 10):
        poll_mail(minutes=minutes)

    gateways.mail.is_available = True
    poll_mail(minutes=70)

    assert len(poll_mail(minutes=90)) == 1


def test_expired_mail_is_dropped(queue_invite, poll_mail):
    queue_invite()

    assert poll_mail(days=4) == []


def test_rejected_recipient_is_not_retried_and_blocks_no_other(queue_invite, gateways, poll_mail):
    queue_invite("nobody@example.com")
    queue_invite("nora@example.com")
    gateways.mail.send_email = Mock(side_effect=[GatewayRejectedError, None])

    poll_mail()
    poll_mail(hours=1)

    recipients = [call.args[0].recipient for call in gateways.mail.send_email.call_args_list]
    assert recipients == ["nobody@example.com", "nora@example.com"]


def test_mail_survives_a_worker_that_stops_while_sending(queue_invite, gateways, poll_mail):
    queue_invite()
    gateways.mail.send_email = Mock(side_effect=[SystemExit, None])
    with pytest.raises(SystemExit):
        poll_mail()

    poll_mail()

    first_attempt, second_attempt = gateways.mail.send_email.call_args_list
    assert second_attempt == first_attempt


def test_account_deletion_erases_queued_mail(player, queue_invite, poll_mail):
    queue_invite()

    player.delete("/players/me")

    assert poll_mail() == []


@pytest.fixture
def delayed_invitation(league, gateways, poll_mail):
    """A match whose invitation email to Bruno is queued behind a mail outage that has ended."""
    match = schedule_match(league.members[:2])
    gateways.mail.is_available = False
    poll_mail(minutes=30)
    gateways.mail.is_available = True
    return match


def test_turning_email_off_stops_queued_mail(league, delayed_invitation, poll_mail):
    league.members[1].patch("/players/me/settings", {"emailEnabled": False})

    assert poll_mail(minutes=40) == []


def test_queued_invitation_is_dropped_when_the_match_is_cancelled(
    league, delayed_invitation, poll_mail
):
    league.admin.delete(f"/matches/{delayed_invitation['id']}")

    assert [email.subject for email in poll_mail(minutes=40)] == ["Your match is cancelled"]
