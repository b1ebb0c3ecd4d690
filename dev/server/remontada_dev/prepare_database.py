"""Create and migrate the database at DATABASE_URL, and load the demo data if it is empty."""

import sys
from argparse import ArgumentParser

from sqlalchemy.exc import OperationalError

from remontada.core.database import (
    create_database_engine,
    create_session_factory,
    parse_database_url,
)
from remontada_dev.database import create_database, drop_database, migrate_database
from remontada_dev.demo.scenario import load_demo_data
from remontada_dev.gateways import create_fake_gateways
from remontada_dev.settings import DevelopmentSettings


def prepare_database() -> None:
    parser = ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    parser.add_argument("--no-demo-data", action="store_true", help="leave the database empty")
    arguments = parser.parse_args()
    settings = DevelopmentSettings()

    try:
        if arguments.reset:
            drop_database(settings.database_url)
        create_database(settings.database_url)
    except OperationalError as error:
        url = parse_database_url(settings.database_url).set(drivername="postgresql")
        reason = str(error.orig).splitlines()[0].rpartition("failed: ")[2]
        sys.exit(
            f"Cannot connect to PostgreSQL at {url} ({reason}). "
            "Start it, or set DATABASE_URL to a server where you can create databases."
        )
    migrate_database(settings.database_url)
    if not arguments.no_demo_data:
        # One transaction, so that an interrupted load leaves the database empty.
        with create_session_factory(create_database_engine(settings)).begin() as session:
            load_demo_data(session, settings, create_fake_gateways(settings))


if __name__ == "__main__":
    prepare_database()
