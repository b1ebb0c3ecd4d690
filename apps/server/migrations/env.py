import os

from alembic import context
from sqlalchemy import NullPool, create_engine

from remontada.core.database import Base, import_models, parse_database_url


def run_migrations() -> None:
    database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
    engine = create_engine(parse_database_url(database_url), poolclass=NullPool)
    with engine.connect() as connection:
        context.configure(connection=connection, target_metadata=Base.metadata)
        with context.begin_transaction():
            context.run_migrations()


import_models()
run_migrations()
