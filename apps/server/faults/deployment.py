"""Every process of a deployment, started for one fault run."""

import os
import signal
from contextlib import ExitStack, contextmanager
from tempfile import TemporaryDirectory

from sqlalchemy import NullPool, create_engine

from benchmarks.servers import start_server
from faults.processes import create_celery, create_postgres, create_redis
from remontada.core.database import create_session_factory, parse_database_url
from remontada_dev.database import migrate_database
from tests.support.servers import LOOPBACK, find_free_port

API_WORKER_COUNT = 2
CELERY_NAME = "celery"


class Deployment:
    """Each process connects with its own `application_name`, which pg_stat_activity shows."""

    def __init__(self, stack, output_directory):
        self.stack = stack
        self.mail_directory = output_directory / "mail"

        postgres_port = find_free_port()
        self.database_url = f"postgresql://postgres@{LOOPBACK}:{postgres_port}/postgres"
        self.postgres = stack.enter_context(
            create_postgres(
                port=postgres_port,
                data_directory=stack.enter_context(TemporaryDirectory()),
                log_path=output_directory / "postgres.log",
            )
        )
        migrate_database(self.database_url)
        # Without a pool, no connection of the tests outlives a restart of PostgreSQL.
        self.engine = create_engine(parse_database_url(self.database_url), poolclass=NullPool)
        self.session_factory = create_session_factory(self.engine)

        redis_port = find_free_port()
        self.redis = stack.enter_context(
            create_redis(port=redis_port, log_path=output_directory / "redis.log")
        )
        self.celery = stack.enter_context(
            create_celery(
                database_url=f"{self.database_url}?application_name={CELERY_NAME}",
                redis_url=f"redis://{LOOPBACK}:{redis_port}/0",
                output_directory=output_directory,
            )
        )
        self.api_workers = {}
        for index in range(API_WORKER_COUNT):
            self.start_api_worker(f"api-{index}")

    def start_api_worker(self, name):
        server = start_server(f"{self.database_url}?application_name={name}")
        self.api_workers[name] = self.stack.enter_context(server)

    def kill_api_worker(self, name):
        os.kill(self.api_workers[name].process_id, signal.SIGKILL)

    def list_api_ports(self):
        return [worker.port for worker in self.api_workers.values()]


@contextmanager
def start_deployment(output_directory):
    with ExitStack() as stack:
        yield Deployment(stack, output_directory)
