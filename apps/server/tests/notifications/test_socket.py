from uuid import UUID, uuid4

import pytest
from sqlalchemy import delete, text

from remontada.auth.models import AuthSession
from remontada.notifications.events import EventType, RealtimeEvent, publish_event
from remontada.notifications.listener import APPLICATION_NAME
from tests.support.clock import advance_time
from tests.support.leagues import create_league
from tests.support.matches import confirm_match, dispute_match, log_match, play_match
from tests.support.players import sign_in
from tests.support.scheduling import schedule_match
from tests.support.sockets import create_socket_token, get_event_types, open_socket, record_events

EVENT = RealtimeEvent(type=EventType.FRIEND_CHANGED)


def wait_for_close_code(socket):
    while (message := socket.receive())["type"] != "websocket.close":
        continue
    return message["code"]


def get_error_code(client, token):
    with client.websocket_connect(f"/ws?token={token}") as socket:
        return wait_for_close_code(socket)


@pytest.fixture
def disconnect_listener(session_factory, monkeypatch):
    monkeypatch.setattr("remontada.notifications.listener.RECONNECT_DELAY_SECONDS", 0)
    statement = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND application_name = :name"
    )

    def terminate_connection():
        with session_factory.begin() as session:
            assert session.scalars(statement, {"name": APPLICATION_NAME}).all()

    return terminate_connection


def test_malformed_token_is_refused(client):
    assert get_error_code(client, "nonsense") == 4401


def test_session_token_is_refused(client, player):
    assert get_error_code(client, player.token) == 4401


def test_expired_token_is_refused(client, player):
    token = create_socket_token(player)

    with advance_time(seconds=61):
        assert get_error_code(client, token) == 4401


def test_token_of_a_revoked_session_is_refused(client, player):
    token = create_socket_token(player)
    player.delete("/auth/session")

    assert get_error_code(client, token) == 4401


@pytest.mark.parametrize("path", ["/auth/session", "/players/me"])
def test_sign_out_and_account_deletion_close_the_socket(player, path):
    with open_socket(player) as socket:
        player.delete(path)

        assert wait_for_close_code(socket) == 4401


def test_sign_out_keeps_the_socket_of_another_device(client, player, create_player):
    other_device = sign_in(client, player.name)

    with record_events(player) as events:
        other_device.delete("/auth/session")
        create_player("Marco").post(f"/friends/{player.id}")

    assert "friend.request" in get_event_types(events)


def test_rolled_back_event_is_not_delivered(player, session_factory):
    with record_events(player) as events, session_factory() as session:
        publish_event(session, EVENT, [UUID(player.id)])
        session.rollback()

    assert events == []


def test_event_for_a_thousand_players_is_delivered_once(player, session_factory):
    player_ids = [UUID(player.id), *(uuid4() for _ in range(999))]

    with record_events(player) as events, session_factory.begin() as session:
        publish_event(session, EVENT, player_ids)

    assert get_event_types(events) == ["friend.changed"]


def test_result_lifecycle_reaches_a_member_who_did_not_play(league, player):
    league.add_member(player)
    players, opponent = league.members[:4], league.members[2]

    with record_events(player) as events:
        confirm_match(opponent, log_match(players, season_id=league.season_id))
        dispute_match(opponent, log_match(players, "6-0", season_id=league.season_id))

    expected_types = ["match.pending", "match.confirmed", "match.pending", "match.disputed"]
    assert get_event_types(events) == expected_types


def test_friendly_does_not_reach_other_league_members(league, player):
    league.add_member(player)

    with record_events(player) as events:
        play_match(league.members[:4])
        schedule_match(league.members[:4])

    assert events == []


def test_removed_member_learns_of_the_removal_and_nothing_later(league, player):
    league.add_member(player)

    with record_events(player) as events:
        league.remove_member(player)
        play_match(league.members[:4], season_id=league.season_id)
        schedule_match(league.members[:4], league=league)
        league.start_season()

    assert get_event_types(events) == ["league.changed"]


def test_join_request_reaches_only_the_admin(create_player, player):
    admin, member = create_player("Ana"), create_player("Bruno")
    league = create_league(admin, [member], visibility="public", requiresApproval=True)

    with record_events(admin) as admin_events, record_events(member) as member_events:
        league.join(player)

    assert "league.request" in get_event_types(admin_events)
    assert member_events == []


def test_clients_resynchronise_after_the_listener_reconnects(player, disconnect_listener):
    with open_socket(player) as socket:
        disconnect_listener()

        while (event_type := socket.receive_json()["type"]) == "ping":
            continue

    assert event_type == "resync"


def test_revocation_that_the_listener_missed_closes_the_socket(
    player, session_factory, disconnect_listener
):
    with open_socket(player) as socket:
        with session_factory.begin() as session:
            session.execute(delete(AuthSession))
        disconnect_listener()

        assert wait_for_close_code(socket) == 4401
