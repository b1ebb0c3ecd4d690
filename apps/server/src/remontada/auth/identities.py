from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from remontada.auth.dependencies import AnonymousCaller
from remontada.auth.errors import ProviderUnavailableError, SignInRejectedError
from remontada.auth.models import Identity, UsedNonce
from remontada.core.rate_limits import SIGN_IN_LIMIT, consume_quota
from remontada.gateways.protocols import (
    GatewayRejectedError,
    Gateways,
    GatewayUnavailableError,
    IdentityProvider,
    VerifiedIdentity,
)

# Outlasts the clock skew within which an expired ID token still verifies.
NONCE_RETENTION = timedelta(hours=1)

logger = structlog.stdlib.get_logger()


def count_sign_in_attempt(visitor: AnonymousCaller) -> None:
    """Commit separately, so that a refused sign-in still counts."""
    with visitor.session_factory.begin() as session:
        consume_quota(session, visitor.settings, SIGN_IN_LIMIT, visitor.client_address)


def verify_identity(
    gateways: Gateways, *, provider: IdentityProvider, id_token: str, nonce: str
) -> VerifiedIdentity:
    try:
        return gateways.identity.verify_id_token(provider, id_token, nonce)
    except GatewayRejectedError as error:
        logger.info("id_token_rejected", provider=provider, reason=str(error))
        raise SignInRejectedError from error
    except GatewayUnavailableError as error:
        logger.error("identity_provider_unavailable", provider=provider, reason=str(error))
        raise ProviderUnavailableError(provider=provider.title()) from error


def consume_nonce(session: Session, verified: VerifiedIdentity) -> None:
    inserted_digest = session.scalar(
        insert(UsedNonce)
        .values(digest=verified.nonce_digest, expires_at=verified.expires_at + NONCE_RETENTION)
        .on_conflict_do_nothing()
        .returning(UsedNonce.digest)
    )
    if inserted_digest is None:
        raise SignInRejectedError


def lock_identity(session: Session, verified: VerifiedIdentity) -> Identity | None:
    """Return the stored identity, serialising sign-ins so that a first one creates one player."""
    lock_key = func.hashtextextended(f"identity:{verified.provider}:{verified.subject}", 0)
    session.execute(select(func.pg_advisory_xact_lock(lock_key)))
    return session.get(Identity, (verified.provider, verified.subject), with_for_update=True)


def delete_identities(session: Session, player_id: UUID) -> list[str]:
    """Return the encrypted refresh tokens, for `revoke_refresh_tokens` after the commit."""
    encrypted_tokens = session.scalars(
        delete(Identity)
        .where(Identity.player_id == player_id)
        .returning(Identity.encrypted_refresh_token)
    )
    return [token for token in encrypted_tokens if token is not None]
