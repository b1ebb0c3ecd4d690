from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import Engine, NullPool, create_engine, text

from remontada.core.database import CONNECT_TIMEOUT_SECONDS, parse_database_url
from remontada_dev.settings import REPOSITORY_DIRECTORY


def create_maintenance_engine(database_url: str) -> Engine:
    return create_engine(
        parse_database_url(database_url).set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )


def run_database_statement(database_url: str, template: str) -> None:
    """Run `template` with `{}` replaced by the quoted name of the URL's database."""
    quoted_name = sql.Identifier(parse_database_url(database_url).database or "").as_string()
    with create_maintenance_engine(database_url).connect() as connection:
        connection.exec_driver_sql(template.format(quoted_name))


def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    with create_maintenance_engine(database_url).connect() as connection:
        is_present = connection.scalar(
            text("SELECT true FROM pg_database WHERE datname = :name"),
            {"name": parse_database_url(database_url).database},
        )
    if not is_present:
        run_database_statement(database_url, "CREATE DATABASE {}")


def drop_database(database_url: str) -> None:
    run_database_statement(database_url, "DROP DATABASE IF EXISTS {} WITH (FORCE)")


def create_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=REPOSITORY_DIRECTORY / "apps/server/pyproject.toml",
        attributes={"database_url": database_url},
    )


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")
