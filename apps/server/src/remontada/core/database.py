from datetime import datetime
from enum import StrEnum
from importlib import import_module
from pathlib import Path
from typing import ClassVar

from psycopg import Connection
from sqlalchemy import URL, DateTime, Engine, Enum, MetaData, Text, create_engine, event, make_url
from sqlalchemy.orm import DeclarativeBase, Session, sessionmaker
from sqlalchemy.pool import ConnectionPoolEntry

from remontada.core.settings import Settings

SessionFactory = sessionmaker[Session]

CONNECT_TIMEOUT_SECONDS = 3
UNRESPONSIVE_HOST_TIMEOUT_SECONDS = 10
# The API has more statements than psycopg's default of 100, and an evicted one is planned again.
MAX_PREPARED_STATEMENTS = 500

SERVER_OPTIONS = {
    "timezone": "UTC",
    # JIT compilation takes longer than any of the application's queries.
    "jit": "off",
    # The default assumes spinning disks, and scans whole tables to fetch 40 rows.
    "random_page_cost": 1.1,
    # By default, a host that vanishes in mid-transaction keeps the rating lock for two hours.
    "tcp_keepalives_idle": UNRESPONSIVE_HOST_TIMEOUT_SECONDS,
    "tcp_keepalives_interval": 1,
    "tcp_user_timeout": 2 * UNRESPONSIVE_HOST_TIMEOUT_SECONDS * 1000,
}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        str: Text(),
        datetime: DateTime(timezone=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def parse_database_url(database_url: str) -> URL:
    """Accept any PostgreSQL URL scheme and select the psycopg driver."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: Settings) -> Engine:
    engine = create_engine(
        parse_database_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=settings.database_pool_timeout_seconds,
        # Parameters hold email addresses and invite codes, which must stay out of the logs.
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            # Without these, a query to a host that has vanished blocks its thread for minutes.
            "keepalives_idle": UNRESPONSIVE_HOST_TIMEOUT_SECONDS,
            "tcp_user_timeout": UNRESPONSIVE_HOST_TIMEOUT_SECONDS * 1000,
            "options": " ".join(f"-c {name}={value}" for name, value in SERVER_OPTIONS.items()),
        },
    )
    event.listen(engine, "connect", _raise_prepared_limit)
    return engine


def _raise_prepared_limit(connection: Connection, _record: ConnectionPoolEntry) -> None:
    connection.prepared_max = MAX_PREPARED_STATEMENTS


def import_models() -> None:
    """Register every feature package's tables in Base.metadata."""
    for models_path in sorted(Path(__file__).parents[1].glob("*/models.py")):
        import_module(f"remontada.{models_path.parent.name}.models")


def create_session_factory(engine: Engine) -> SessionFactory:
    # Foreign keys name their tables, so a flush needs models that its process may never import.
    import_models()
    return sessionmaker(engine, expire_on_commit=False)
