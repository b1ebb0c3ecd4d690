import os
from functools import partial
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings
from structlog.dev import ConsoleRenderer

from remontada.application import create_application
from remontada.core.database import parse_database_url
from remontada.core.interpreter import tune_interpreter
from remontada.core.logging import configure_logging
from remontada.gateways.protocols import Gateways
from remontada_dev.database import (
    create_database,
    drop_database,
    migrate_database,
    run_database_statement,
)
from remontada_dev.settings import DevelopmentSettings
from tests.support.database import delete_all_rows, record_queries
from tests.support.gateways import MemoryMailGateway, MemoryStorageGateway, RecordingIdentityGateway
from tests.support.players import insert_player

# Modules in tests/support that define fixtures.
pytest_plugins = [
    "tests.support.matches",
    "tests.support.emails",
    "tests.support.leagues",
]

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    """A migrated database for this process alone, on the server that DATABASE_URL names."""
    server_url = parse_database_url(DevelopmentSettings().database_url)
    name = f"remontada_test_{os.getpid()}_{uuid4().hex[:6]}"
    url = server_url.set(drivername="postgresql", database=name).render_as_string(False)
    create_database(url)
    try:
        run_database_statement(url, "ALTER DATABASE {} SET synchronous_commit = off")
        migrate_database(url)
        yield url
    finally:
        drop_database(url)


@pytest.fixture(scope="session")
def settings(database_url):
    return DevelopmentSettings(
        database_url=database_url, database_pool_size=6, public_url="https://remontada.test"
    )


@pytest.fixture
def override_settings(settings, monkeypatch):
    """Change settings for one test: `override_settings(max_new_clubs_per_day=1)`."""

    def set_values(**values):
        for name, value in values.items():
            monkeypatch.setattr(settings, name, value)

    return set_values


def create_memory_gateways():
    return Gateways(
        identity=RecordingIdentityGateway(),
        mail=MemoryMailGateway(),
        storage=MemoryStorageGateway(),
    )


@pytest.fixture(scope="session")
def application(settings):
    configure_logging(settings.log_level, ConsoleRenderer(colors=False))
    application = create_application(settings, create_memory_gateways())
    tune_interpreter()
    return application


@pytest.fixture(scope="session")
def running_client(application):
    with TestClient(application, follow_redirects=False) as client:
        yield client


@pytest.fixture
def gateways(application):
    application.state.gateways = create_memory_gateways()
    return application.state.gateways


@pytest.fixture
def engine(application):
    """The application's engine, with every table empty."""
    delete_all_rows(application.state.engine)
    return application.state.engine


@pytest.fixture
def session_factory(application, engine):
    return application.state.session_factory


@pytest.fixture
def client(running_client, engine, gateways):
    return running_client


@pytest.fixture
def create_player(client):
    """`create_player("Lucía")` returns a signed-in player with a complete profile."""
    return partial(insert_player, client)


@pytest.fixture
def player(create_player):
    return create_player("Lucía Ortega")


@pytest.fixture
def run_job(session_factory, settings, gateways):
    """`run_job(run_photo_deletion)` runs a background job once."""
    return lambda job: job(session_factory, settings, gateways)


@pytest.fixture
def count_queries(engine):
    """`count_queries(lambda: player.get(path))` returns the number of SQL statements."""

    def run_and_count(send_request):
        with record_queries(engine) as statements:
            response = send_request()
        assert response.is_success, response.text
        return len(statements)

    return run_and_count
