from collections.abc import Iterable, Mapping

from sqlalchemy import JSON, Text, cast, column, func, insert, literal, literal_column, select
from sqlalchemy.orm import Session

from remontada.core.database import Base
from remontada.ratings.bulk import encode_rows


def insert_rows(session: Session, model: type[Base], rows: Iterable[Mapping[str, object]]) -> None:
    """Insert `rows` with one statement. A column that a row omits is null, not its default."""
    column_names = model.__table__.columns.keys()
    records = func.json_populate_recordset(
        literal_column(f'NULL::"{model.__tablename__}"'),
        cast(literal(encode_rows(rows), Text), JSON),
    ).table_valued(*(column(name) for name in column_names))
    session.execute(insert(model).from_select(column_names, select(records)))
