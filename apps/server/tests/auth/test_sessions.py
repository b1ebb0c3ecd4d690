from concurrent.futures import ThreadPoolExecutor

import jwt
import pytest
from sqlalchemy import func, select

from remontada.auth.cleanup import run_expired_row_cleanup
from remontada.auth.errors import InvalidSessionError
from remontada.auth.models import AuthSession, UsedNonce
from remontada.auth.tokens import decode_socket_token
from remontada.core.models import RateLimitCounter
from tests.support.clock import advance_time
from tests.support.players import read_json, sign_in


def test_request_without_a_token_answers_401(client):
    response = client.get("/players/me")

    assert (response.status_code, response.json()["code"]) == (401, "invalid_session")


def test_token_signed_with_another_key_answers_401(player):
    claims = jwt.decode(player.token, options={"verify_signature": False})
    player.token = jwt.encode(claims, jwt.Key.load("another-key-of-sufficient-length", "HS256"))

    assert player.get("/players/me").status_code == 401


def test_sign_out_revokes_the_token_at_once(player):
    read_json(player.delete("/auth/session"))

    assert player.get("/players/me").status_code == 401


def test_sign_out_keeps_other_devices_signed_in(client, player):
    other_device = sign_in(client, player.name)

    read_json(player.delete("/auth/session"))

    assert other_device.get_profile()["id"] == player.id


def test_unused_session_expires(player):
    with advance_time(days=181):
        assert player.get("/players/me").status_code == 401


def test_requesting_a_socket_token_extends_the_session(player):
    with advance_time(days=170):
        read_json(player.post("/auth/socket-token"))

    with advance_time(days=340):
        assert player.get("/players/me").status_code == 200


def test_concurrent_first_sign_ins_create_one_player(client):
    with ThreadPoolExecutor(4) as executor:
        players = list(executor.map(lambda _: sign_in(client, "Marco"), range(4)))

    assert len({player.id for player in players}) == 1


def test_socket_token_names_the_player(player, settings):
    token = read_json(player.post("/auth/socket-token"))["token"]

    assert str(decode_socket_token(token, settings).player_id) == player.id


def test_socket_token_expires_after_a_minute(player, settings):
    token = read_json(player.post("/auth/socket-token"))["token"]

    with advance_time(seconds=61), pytest.raises(InvalidSessionError):
        decode_socket_token(token, settings)


def test_socket_token_is_not_a_session_token(player):
    player.token = read_json(player.post("/auth/socket-token"))["token"]

    assert player.get("/players/me").status_code == 401


def test_session_token_is_not_a_socket_token(player, settings):
    with pytest.raises(InvalidSessionError):
        decode_socket_token(player.token, settings)


@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(0, 1), (181, 0)])
@pytest.mark.parametrize("model", [AuthSession, UsedNonce, RateLimitCounter])
def test_cleanup_deletes_only_expired_rows(
    client, run_job, session_factory, model, elapsed_days, expected_count
):
    sign_in(client, "Marco")

    with advance_time(days=elapsed_days):
        run_job(run_expired_row_cleanup)

    with session_factory() as session:
        assert session.scalar(select(func.count()).select_from(model)) == expected_count
