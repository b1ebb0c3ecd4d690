import os
from importlib import import_module
from pathlib import Path

from alembic import context
from sqlalchemy import NullPool, create_engine

import remontada
from remontada.core.database import Base, parse_database_url


def import_models() -> None:
    """Register every feature package's tables in Base.metadata."""
    for models_path in sorted(Path(remontada.__file__).parent.glob("*/models.py")):
        import_module(f"remontada.{models_path.parent.name}.models")


def run_migrations() -> None:
    database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
    engine = create_engine(parse_database_url(database_url), poolclass=NullPool)
    with engine.connect() as connection:
        context.configure(connection=connection, target_metadata=Base.metadata)
        with context.begin_transaction():
            context.run_migrations()


import_models()
run_migrations()
