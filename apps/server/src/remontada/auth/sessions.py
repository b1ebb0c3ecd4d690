from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import bindparam, delete, insert, select, update
from sqlalchemy.orm import Session

from remontada.auth.errors import InvalidSessionError
from remontada.auth.models import AuthSession
from remontada.auth.tokens import SessionClaims
from remontada.core.clock import get_current_time

SESSION_LIFETIME = timedelta(days=180)
RENEWAL_INTERVAL = timedelta(days=7)

# Built once, because every request runs one of them.
EXPIRY_QUERY = select(AuthSession.expires_at).where(AuthSession.id == bindparam("session_id"))
LOCKING_EXPIRY_QUERY = EXPIRY_QUERY.with_for_update(read=True, key_share=True)


def start_session(session: Session, player_id: UUID) -> SessionClaims:
    claims = SessionClaims(player_id=player_id, session_id=uuid4())
    session.execute(
        insert(AuthSession).values(
            id=claims.session_id,
            player_id=player_id,
            expires_at=get_current_time() + SESSION_LIFETIME,
        )
    )
    return claims


def verify_session(session: Session, session_id: UUID, *, is_write: bool = False) -> None:
    """Raise InvalidSessionError for a revoked or expired session.

    With `is_write`, the row stays locked against deletion until the transaction ends, so that no
    write by a player can commit after the deletion of their account. A write also extends the
    session: the app sends one at every launch, for its socket token.
    """
    query = LOCKING_EXPIRY_QUERY if is_write else EXPIRY_QUERY
    expires_at = session.connection().scalar(query, {"session_id": session_id})
    now = get_current_time()
    if expires_at is None or expires_at <= now:
        raise InvalidSessionError
    if is_write and expires_at < now + SESSION_LIFETIME - RENEWAL_INTERVAL:
        session.execute(
            update(AuthSession)
            .where(AuthSession.id == session_id)
            .values(expires_at=now + SESSION_LIFETIME)
        )


def revoke_session(session: Session, session_id: UUID) -> None:
    revoked_id = session.scalar(
        delete(AuthSession).where(AuthSession.id == session_id).returning(AuthSession.id)
    )
    if revoked_id is None:
        raise InvalidSessionError


def lock_player_sessions(session: Session, player_id: UUID) -> None:
    """Wait for the player's writes in progress. Call this before taking a lock that they need."""
    session.execute(
        select(AuthSession.id)
        .where(AuthSession.player_id == player_id)
        .order_by(AuthSession.id)
        .with_for_update()
    )


def revoke_player_sessions(session: Session, player_id: UUID) -> None:
    session.execute(delete(AuthSession).where(AuthSession.player_id == player_id))
