import asyncio
from contextlib import ExitStack

import httpx2
import pytest
from sqlalchemy import event, text
from sqlalchemy.exc import OperationalError

from remontada.core.database import (
    create_database_engine,
    create_session_factory,
    parse_database_url,
)
from tests.support.players import DEFAULT_PROFILE
from tests.support.servers import LOOPBACK, reserve_closed_port


@pytest.fixture
def replace_engine(application, settings, session_factory):
    with ExitStack() as stack:

        def install_engine(**overrides):
            engine = create_database_engine(settings.model_copy(update=overrides))
            stack.callback(engine.dispose)
            application.state.session_factory = create_session_factory(engine)
            return engine

        yield install_engine
    application.state.session_factory = session_factory


@pytest.fixture
def database_outage(player, replace_engine, database_url):
    with reserve_closed_port() as port:
        url = parse_database_url(database_url).set(host=LOOPBACK, port=port)
        replace_engine(database_url=str(url))
        yield


def test_ready_while_the_database_answers(client):
    assert client.get("/ready").status_code == 200


@pytest.mark.parametrize(
    ("path", "expected_status"), [("/health", 200), ("/ready", 503), ("/players/me", 503)]
)
def test_database_outage_answers_503_except_for_liveness(
    player, database_outage, path, expected_status
):
    assert player.get(path).status_code == expected_status


def test_exhausted_pool_answers_503(player, replace_engine):
    engine = replace_engine(database_pool_size=1, database_pool_timeout_seconds=0.05)

    with engine.connect():
        assert player.get("/players/me").status_code == 503


def test_failed_commit_is_not_acknowledged(player, replace_engine):
    @event.listens_for(replace_engine(), "commit")
    def fail_commit(connection):
        raise OperationalError("COMMIT", None, OSError("Simulated connection loss"))

    response = player.put("/players/me", DEFAULT_PROFILE | {"displayName": "Marco"})

    assert response.status_code == 503


def test_more_requests_than_threads_and_connections_all_complete(
    application, player, replace_engine
):
    replace_engine(database_pool_size=2, database_pool_timeout_seconds=60)

    async def send_requests():
        async with httpx2.AsyncClient(
            transport=httpx2.ASGITransport(application),
            base_url="http://testserver",
            headers={"Authorization": f"Bearer {player.token}"},
        ) as client:
            return await asyncio.gather(*(client.get("/players/me") for _ in range(200)))

    assert {response.status_code for response in asyncio.run(send_requests())} == {200}


def test_postgresql_probes_an_idle_connection_within_seconds(engine):
    query = text("SELECT reset_val FROM pg_settings WHERE name = 'tcp_keepalives_idle'")

    with engine.connect() as connection:
        assert connection.scalar(query) == "10"
