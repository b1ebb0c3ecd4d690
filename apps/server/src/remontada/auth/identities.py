from base64 import urlsafe_b64encode
from datetime import timedelta
from hashlib import sha256
from uuid import UUID

import structlog
from cryptography.fernet import Fernet, InvalidToken
from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from remontada.auth.dependencies import AnonymousCaller
from remontada.auth.errors import ProviderUnavailableError, SignInRejectedError
from remontada.auth.models import Identity, PendingRefreshToken, UsedNonce
from remontada.core.clock import get_current_time
from remontada.core.rate_limits import SIGN_IN_LIMIT, consume_quota
from remontada.core.settings import Settings
from remontada.gateways.protocols import (
    GatewayRejectedError,
    Gateways,
    GatewayUnavailableError,
    IdentityProvider,
    VerifiedIdentity,
)

PENDING_TOKEN_LIFETIME = timedelta(hours=1)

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


def create_cipher(settings: Settings) -> Fernet:
    key = sha256(settings.encryption_key.get_secret_value().encode()).digest()
    return Fernet(urlsafe_b64encode(key))


def hold_refresh_token(
    session: Session, settings: Settings, *, id_token: str, refresh_token: str
) -> None:
    session.merge(
        PendingRefreshToken(
            id_token_digest=sha256(id_token.encode()).hexdigest(),
            encrypted_refresh_token=create_cipher(settings)
            .encrypt(refresh_token.encode())
            .decode(),
            expires_at=get_current_time() + PENDING_TOKEN_LIFETIME,
        )
    )


def attach_refresh_token(session: Session, identity: Identity, *, id_token: str) -> None:
    """Move the refresh token that was issued together with `id_token`, if any, to `identity`."""
    encrypted_token = session.scalar(
        delete(PendingRefreshToken)
        .where(PendingRefreshToken.id_token_digest == sha256(id_token.encode()).hexdigest())
        .returning(PendingRefreshToken.encrypted_refresh_token)
    )
    if encrypted_token is not None:
        identity.encrypted_refresh_token = encrypted_token


def delete_identities(session: Session, player_id: UUID) -> list[str]:
    """Return the encrypted refresh tokens, for `revoke_refresh_tokens` after the commit."""
    encrypted_tokens = session.scalars(
        delete(Identity)
        .where(Identity.player_id == player_id)
        .returning(Identity.encrypted_refresh_token)
    )
    return [token for token in encrypted_tokens if token is not None]


def revoke_refresh_tokens(
    settings: Settings, gateways: Gateways, encrypted_tokens: list[str]
) -> None:
    """Log failures and continue: an account's deletion must not depend on Apple."""
    for encrypted_token in encrypted_tokens:
        try:
            refresh_token = create_cipher(settings).decrypt(encrypted_token).decode()
            gateways.identity.revoke_apple_token(refresh_token)
        except (InvalidToken, GatewayRejectedError, GatewayUnavailableError) as error:
            logger.warning("apple_revocation_failed", reason=repr(error))
