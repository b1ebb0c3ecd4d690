from contextlib import contextmanager

from sqlalchemy import event, text

from remontada.core.database import Base


def delete_all_rows(engine):
    """One statement satisfies every foreign key, and is much faster than TRUNCATE."""
    deletions = ", ".join(
        f'deleted_{name} AS (DELETE FROM "{name}")' for name in Base.metadata.tables
    )
    with engine.begin() as connection:
        connection.execute(text(f"WITH {deletions} SELECT 1"))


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
