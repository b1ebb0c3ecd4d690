from collections.abc import Mapping
from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus

import httpx2
import jwt
from pydantic import TypeAdapter, ValidationError

from remontada.core.clock import get_current_time
from remontada.gateways.id_tokens import IdTokenVerifier, create_key_client
from remontada.gateways.protocols import (
    GatewayRejectedError,
    GatewayUnavailableError,
    IdentityProvider,
    ProviderTokens,
    VerifiedIdentity,
)
from remontada.gateways.settings import ProductionSettings

APPLE_ISSUER = "https://appleid.apple.com"
GOOGLE_ISSUERS = ("https://accounts.google.com", "accounts.google.com")
APPLE_CLIENT_SECRET_LIFETIME = timedelta(minutes=5)
REQUEST_TIMEOUT_SECONDS = 4

TOKEN_RESPONSE_ADAPTER = TypeAdapter(ProviderTokens)


@dataclass(frozen=True, kw_only=True)
class ProviderUrls:
    apple_keys: str
    apple_exchange: str
    apple_revocation: str
    google_keys: str
    google_exchange: str


PUBLIC_PROVIDER_URLS = ProviderUrls(
    apple_keys=f"{APPLE_ISSUER}/auth/keys",
    apple_exchange=f"{APPLE_ISSUER}/auth/token",
    apple_revocation=f"{APPLE_ISSUER}/auth/revoke",
    google_keys="https://www.googleapis.com/oauth2/v3/certs",
    google_exchange="https://oauth2.googleapis.com/token",
)


def post_form(url: str, form: Mapping[str, str]) -> httpx2.Response:
    try:
        response = httpx2.post(url, data=form, timeout=REQUEST_TIMEOUT_SECONDS)
    except httpx2.HTTPError as error:
        raise GatewayUnavailableError(f"POST {url} failed: {error!r}") from error
    if response.is_success:
        return response
    description = f"POST {url} answered {response.status_code}: {response.text[:200]}"
    if response.is_client_error and response.status_code != HTTPStatus.TOO_MANY_REQUESTS:
        raise GatewayRejectedError(description)
    raise GatewayUnavailableError(description)


class OpenIdGateway:
    """Sign in with Apple and with Google, through the authorization-code flow."""

    def __init__(self, settings: ProductionSettings, urls: ProviderUrls) -> None:
        self.settings = settings
        self.urls = urls
        self.apple_verifier = IdTokenVerifier(
            provider=IdentityProvider.APPLE,
            issuers=(APPLE_ISSUER,),
            audience=settings.apple_client_id,
            key_client=create_key_client(urls.apple_keys),
        )
        self.google_verifier = IdTokenVerifier(
            provider=IdentityProvider.GOOGLE,
            issuers=GOOGLE_ISSUERS,
            audience=settings.google_client_id,
            key_client=create_key_client(urls.google_keys),
        )

    def exchange_code(self, provider: IdentityProvider, code: str) -> ProviderTokens:
        form = {
            "grant_type": "authorization_code",
            "code": code,
            "redirect_uri": f"{self.settings.public_url}/auth/{provider}/callback",
        }
        if provider == IdentityProvider.APPLE:
            response = post_form(self.urls.apple_exchange, form | self.build_apple_credentials())
        else:
            response = post_form(self.urls.google_exchange, form | self.build_google_credentials())
        try:
            return TOKEN_RESPONSE_ADAPTER.validate_json(response.content)
        except ValidationError:
            # The cause is dropped because it quotes the response, which may hold tokens.
            raise GatewayUnavailableError(f"{response.url} returned no id_token") from None

    def verify_id_token(
        self, provider: IdentityProvider, id_token: str, nonce: str
    ) -> VerifiedIdentity:
        is_apple = provider == IdentityProvider.APPLE
        verifier = self.apple_verifier if is_apple else self.google_verifier
        return verifier.verify_token(id_token, nonce)

    def revoke_apple_token(self, refresh_token: str) -> None:
        form = {"token": refresh_token, "token_type_hint": "refresh_token"}
        post_form(self.urls.apple_revocation, form | self.build_apple_credentials())

    def build_google_credentials(self) -> dict[str, str]:
        return {
            "client_id": self.settings.google_client_id,
            "client_secret": self.settings.google_client_secret.get_secret_value(),
        }

    def build_apple_credentials(self) -> dict[str, str]:
        """Apple's client secret is a short-lived JWT, signed with the team's private key."""
        now = get_current_time()
        claims = {
            "iss": self.settings.apple_team_id,
            "sub": self.settings.apple_client_id,
            "aud": APPLE_ISSUER,
            "iat": now,
            "exp": now + APPLE_CLIENT_SECRET_LIFETIME,
        }
        client_secret = jwt.encode(
            claims,
            jwt.Key.load(self.settings.apple_private_key.get_secret_value(), "ES256"),
            headers={"kid": self.settings.apple_key_id},
        )
        return {"client_id": self.settings.apple_client_id, "client_secret": client_secret}
