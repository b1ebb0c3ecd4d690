"""Parameters for statements that are built once, at import.

Building a statement takes SQLAlchemy longer than PostgreSQL takes to run it, so those on the
paths of frequent requests are module constants.
"""

from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, SQLColumnExpression, Uuid, any_, bindparam

VIEWER_ID = bindparam("viewer_id", type_=Uuid())


def build_ids_filter(column: SQLColumnExpression[UUID], parameter_name: str) -> ColumnElement[bool]:
    """True where `column` is in the list `parameter_name`. One SQL text fits every length."""
    return column == any_(bindparam(parameter_name, type_=ARRAY(Uuid, dimensions=1)))
