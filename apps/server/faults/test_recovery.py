"""What holds after each fault."""

from email import message_from_bytes, policy

from sqlalchemy import select

from faults.clients import load_match_statuses
from remontada.matches.models import Match
from remontada.notifications.models import Notification, NotificationKind
from tests.support.concurrency import wait_until
from tests.support.matches import get_match
from tests.support.replay_oracle import assert_ratings_match_replay


def test_every_acknowledged_result_exists_exactly_once(scenario, deployment):
    with deployment.session_factory() as session:
        rows = session.execute(
            select(Match.id, Match.status).where(Match.season_id == scenario.league.season_id)
        )
        stored_statuses = {str(match_id): status for match_id, status in rows}

    assert stored_statuses == scenario.workload.expected_statuses


def test_ratings_equal_the_full_replay(scenario, deployment):
    assert_ratings_match_replay(deployment.session_factory)


def test_overdue_results_are_auto_confirmed(scenario):
    matches = [get_match(scenario.league.admin, match) for match in scenario.overdue_matches]

    assert all(match["isAutoConfirmed"] for match in matches)


def test_each_player_is_reminded_once(scenario, deployment):
    with deployment.session_factory() as session:
        recipient_ids = session.scalars(
            select(Notification.recipient_id).where(
                Notification.match_id == scenario.scheduled_match["id"],
                Notification.kind == NotificationKind.MATCH_REMINDER,
            )
        ).all()

    assert sorted(map(str, recipient_ids)) == sorted(player.id for player in scenario.players)


def test_each_player_gets_one_reminder_email(scenario, deployment):
    messages = [
        message_from_bytes(path.read_bytes(), policy=policy.default)
        for path in deployment.mail_directory.iterdir()
    ]
    # A crash between sending and committing repeats a message, with the same Message-ID.
    addresses_by_message_id = {
        message["Message-ID"]: message["To"]
        for message in messages
        if scenario.scheduled_match["id"] in message.get_body("plain").get_content()
    }

    expected_addresses = [player.get_profile()["email"] for player in scenario.players]
    assert sorted(addresses_by_message_id.values()) == sorted(expected_addresses)


def test_socket_clients_resynchronise(scenario):
    statuses = load_match_statuses(scenario.league.admin, scenario.league.season_id)

    wait_until(
        lambda: all(client.match_statuses == statuses for client in scenario.socket_clients),
        "every client's cache equals the server's matches",
    )


def test_the_only_error_status_is_503(scenario):
    assert scenario.client.status_codes <= {200, 201, 204, 503}
