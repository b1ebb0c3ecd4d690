"""Apple's refresh tokens, kept encrypted so that deleting an account can revoke them."""

from base64 import urlsafe_b64encode
from datetime import timedelta
from hashlib import sha256

import structlog
from cryptography.fernet import Fernet, InvalidToken
from sqlalchemy import delete
from sqlalchemy.orm import Session

from remontada.auth.models import Identity, PendingRefreshToken
from remontada.core.clock import get_current_time
from remontada.core.settings import Settings
from remontada.gateways.protocols import (
    GatewayRejectedError,
    Gateways,
    GatewayUnavailableError,
)

PENDING_TOKEN_LIFETIME = timedelta(hours=1)

logger = structlog.stdlib.get_logger()


def create_cipher(settings: Settings) -> Fernet:
    key = sha256(settings.encryption_key.get_secret_value().encode()).digest()
    return Fernet(urlsafe_b64encode(key))


def store_pending_refresh_token(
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
