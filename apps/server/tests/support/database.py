from contextlib import contextmanager

from sqlalchemy import event, text

from remontada.core.database import Base


def delete_all_rows(engine):
    """One statement satisfies every foreign key, and is much faster than TRUNCATE."""
    deletions = ", ".join(
        f'deleted_{name} AS (DELETE FROM "{name}")' for name in get_table_names(engine)
    )
    with engine.begin() as connection:
        connection.execute(text(f"WITH {deletions} SELECT 1"))


def get_table_names(engine):
    with engine.connect() as connection:
        query = text("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        return [name for name in connection.scalars(query) if name in Base.metadata.tables]


@contextmanager
def record_queries(engine):
    """Yield a list that collects every SQL statement that `engine` runs in the block."""
    statements = []

    def record_statement(connection, cursor, statement, parameters, context, is_executemany):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
