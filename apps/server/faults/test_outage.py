"""What the API answers while PostgreSQL is down."""

import httpx2
import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from faults.clients import RetryingClient
from tests.support.concurrency import wait_until
from tests.support.players import register_player
from tests.support.servers import LOOPBACK
from tests.support.sockets import create_socket_token

TRY_AGAIN_LATER_CLOSE_CODE = 1013


@pytest.fixture
def address(deployment):
    return f"{LOOPBACK}:{deployment.list_api_ports()[0]}"


@pytest.fixture
def player(deployment, address):
    """A signed-in player whose requests go to one worker, and are not resent."""
    with RetryingClient(deployment) as client:
        registered_player = register_player(client, "Outage")
    with httpx2.Client(base_url=f"http://{address}", trust_env=False) as client:
        registered_player.client = client
        wait_until(lambda: client.get("/ready").is_success, "the worker is ready")
        yield registered_player


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/ready"),
        ("GET", "/home"),
        ("POST", "/auth/socket-token"),
        ("DELETE", "/auth/session"),
    ],
)
def test_a_request_answers_503_with_retry_after(deployment, player, method, path):
    with deployment.postgres.simulate_outage():
        response = player.request(method, path)

    assert (response.status_code, "Retry-After" in response.headers) == (503, True)


def test_a_socket_is_told_to_try_again_not_to_sign_out(deployment, player, address):
    url = f"ws://{address}/ws?token={create_socket_token(player)}"

    with (
        deployment.postgres.simulate_outage(),
        connect(url, proxy=None) as websocket,
        pytest.raises(ConnectionClosed) as closure,
    ):
        websocket.recv()

    assert closure.value.rcvd.code == TRY_AGAIN_LATER_CLOSE_CODE


def test_a_session_outlives_the_outage(deployment, player):
    with deployment.postgres.simulate_outage():
        player.get("/home")

    assert player.get("/home").status_code == 200
