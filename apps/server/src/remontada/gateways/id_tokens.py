from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from hashlib import sha256
from typing import Annotated

import google.auth.jwt
import jwt
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from pydantic import BaseModel, Field

from remontada.gateways.protocols import (
    GatewayRejectedError,
    GatewayUnavailableError,
    IdentityProvider,
    VerifiedIdentity,
)

CLOCK_SKEW_SECONDS = 60
KEY_CACHE_SECONDS = 3600
KEY_REQUEST_TIMEOUT_SECONDS = 4


class IdTokenClaims(BaseModel):
    iss: str
    sub: Annotated[str, Field(min_length=1)]
    exp: datetime
    nonce: str
    email: str | None = None
    # Apple sends this as a boolean or as the string "true".
    email_verified: bool = False


@dataclass(frozen=True, kw_only=True)
class IdTokenVerifier:
    provider: IdentityProvider
    issuers: tuple[str, ...]
    audience: str
    key_client: jwt.PyJWKClient

    def verify_token(self, id_token: str, nonce: str) -> VerifiedIdentity:
        try:
            claims = IdTokenClaims.model_validate(self.decode_claims(id_token))
        except (jwt.InvalidTokenError, ValueError) as error:
            # Only the class is kept: google-auth quotes the token in its messages.
            raise GatewayRejectedError(f"Invalid id_token: {type(error).__name__}") from None
        if claims.iss not in self.issuers:
            raise GatewayRejectedError(f"Unexpected issuer {claims.iss}")
        # The provider receives only the digest, so an intercepted token does not reveal `nonce`.
        if claims.nonce != sha256(nonce.encode()).hexdigest():
            raise GatewayRejectedError("The nonce claim is not the SHA-256 digest of nonce")
        return VerifiedIdentity(
            provider=self.provider,
            subject=claims.sub,
            verified_email=claims.email if claims.email_verified else None,
            nonce_digest=claims.nonce,
            expires_at=claims.exp,
        )

    def decode_claims(self, id_token: str) -> Mapping[str, object]:
        """Check the signature, audience and expiry."""
        signing_key = self.get_signing_key(jwt.get_unverified_header(id_token).get("kid", ""))
        if self.provider == IdentityProvider.APPLE:
            return jwt.decode(
                id_token, signing_key, ["RS256"], audience=self.audience, leeway=CLOCK_SKEW_SECONDS
            )
        # google-auth's verify_oauth2_token would download the keys on every call.
        claims: Mapping[str, object] = google.auth.jwt.decode(
            id_token,
            certs=signing_key.key.public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo),
            audience=self.audience,
            clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
        )
        return claims

    def get_signing_key(self, key_id: str) -> jwt.PyJWK:
        """An unknown `key_id` refreshes the cached keys, which is how a rotation is picked up."""
        try:
            # Loaded first, because the lookup reports an unusable key set and an unknown key alike.
            self.key_client.get_signing_keys()
        except (jwt.PyJWTError, OSError, ValueError) as error:
            raise GatewayUnavailableError(f"Cannot load {self.key_client.uri}: {error}") from error
        try:
            return self.key_client.get_signing_key(key_id)
        except (jwt.PyJWKClientConnectionError, jwt.PyJWKSetError, OSError, ValueError) as error:
            raise GatewayUnavailableError(f"Cannot load {self.key_client.uri}: {error}") from error
        except jwt.PyJWKClientError as error:
            raise GatewayRejectedError("The kid header names no published key") from error


def create_key_client(keys_url: str) -> jwt.PyJWKClient:
    return jwt.PyJWKClient(
        keys_url, lifespan=KEY_CACHE_SECONDS, timeout=KEY_REQUEST_TIMEOUT_SECONDS
    )
