from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from remontada.auth.errors import InvalidSessionError
from remontada.core.clock import get_current_time
from remontada.core.settings import Settings

ALGORITHM = "HS256"
API_AUDIENCE = "api"
SOCKET_AUDIENCE = "socket"

# A socket token travels in a URL, where proxies may log it.
SOCKET_TOKEN_LIFETIME = timedelta(seconds=60)


@dataclass(frozen=True, kw_only=True)
class SessionClaims:
    player_id: UUID
    session_id: UUID


@cache
def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)


def encode_token(claims: SessionClaims, settings: Settings, **registered_claims: object) -> str:
    payload = {"sub": str(claims.player_id), "sid": str(claims.session_id), **registered_claims}
    return jwt.encode(payload, load_signing_key(settings.secret_key))


def decode_token(token: str, settings: Settings, audience: str) -> SessionClaims:
    try:
        payload = jwt.decode(token, load_signing_key(settings.secret_key), audience=audience)
    except jwt.InvalidTokenError as error:
        raise InvalidSessionError from error
    return SessionClaims(player_id=UUID(payload["sub"]), session_id=UUID(payload["sid"]))


def encode_session_token(claims: SessionClaims, settings: Settings) -> str:
    """The token has no expiry of its own: the session row that it names decides."""
    return encode_token(claims, settings, aud=API_AUDIENCE)


def decode_session_token(token: str, settings: Settings) -> SessionClaims:
    return decode_token(token, settings, API_AUDIENCE)


def encode_socket_token(claims: SessionClaims, settings: Settings) -> str:
    expires_at = get_current_time() + SOCKET_TOKEN_LIFETIME
    return encode_token(claims, settings, aud=SOCKET_AUDIENCE, exp=expires_at)


def decode_socket_token(token: str, settings: Settings) -> SessionClaims:
    return decode_token(token, settings, SOCKET_AUDIENCE)
