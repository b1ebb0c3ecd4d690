from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import datetime
from enum import StrEnum
from typing import Protocol


class IdentityProvider(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class GatewayUnavailableError(Exception):
    """The remote service failed or did not answer; the same call may succeed later."""


class GatewayRejectedError(Exception):
    """The remote service refused the token, code or recipient; repeating the call cannot help."""


@dataclass(frozen=True, kw_only=True)
class VerifiedIdentity:
    provider: IdentityProvider
    subject: str
    verified_email: str | None
    nonce_digest: str
    expires_at: datetime


@dataclass(frozen=True, kw_only=True)
class ProviderTokens:
    id_token: str
    refresh_token: str | None = None


class IdentityGateway(Protocol):
    def exchange_code(self, provider: IdentityProvider, code: str) -> ProviderTokens: ...

    def verify_id_token(
        self, provider: IdentityProvider, id_token: str, nonce: str
    ) -> VerifiedIdentity: ...

    def revoke_apple_token(self, refresh_token: str) -> None: ...


@dataclass(frozen=True, kw_only=True)
class OutgoingEmail:
    recipient: str
    subject: str
    text_body: str
    html_body: str
    headers: Mapping[str, str] = field(default_factory=dict)


class MailGateway(Protocol):
    def send_email(self, email: OutgoingEmail) -> None: ...


class StorageGateway(Protocol):
    def put_object(self, key: str, content: bytes, content_type: str) -> None: ...

    def get_object(self, key: str) -> bytes | None: ...

    def delete_object(self, key: str) -> None:
        """Succeed also when `key` does not exist."""


@dataclass(frozen=True, kw_only=True)
class Gateways:
    """Every method may raise GatewayUnavailableError or GatewayRejectedError."""

    identity: IdentityGateway
    mail: MailGateway
    storage: StorageGateway
