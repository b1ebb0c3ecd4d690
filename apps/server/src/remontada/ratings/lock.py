from sqlalchemy import func, select
from sqlalchemy.orm import Session

RATING_LOCK_ID = 1200

_LOCK_QUERY = select(func.pg_advisory_xact_lock(RATING_LOCK_ID))


def acquire_rating_lock(session: Session) -> None:
    """Serialise rating writes until the transaction ends.

    Take it before any row lock. The order is this lock, then the league row, then match rows.
    """
    session.execute(_LOCK_QUERY)
