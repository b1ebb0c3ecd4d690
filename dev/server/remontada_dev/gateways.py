import re
from email.message import EmailMessage
from email.policy import SMTP
from pathlib import Path
from uuid import uuid4

from remontada.core.clock import get_current_time
from remontada.core.text import normalize_search_text
from remontada.gateways.protocols import (
    GatewayRejectedError,
    Gateways,
    IdentityProvider,
    OutgoingEmail,
    ProviderTokens,
    VerifiedIdentity,
)
from remontada_dev.settings import DevelopmentSettings

NAME_PREFIX = "dev:"
FIXED_PLAYER_NAME = "Fixed player"

# At the default line length, a long List-Unsubscribe URL would be encoded and stop being a link.
MAIL_POLICY = SMTP.clone(max_line_length=998)


class FakeIdentityGateway:
    """Maps the ID token `dev:<name>` to one identity per name, and any other to a fixed one."""

    def exchange_code(self, provider: IdentityProvider, code: str) -> ProviderTokens:
        refresh_token = f"refresh:{code}" if provider == IdentityProvider.APPLE else None
        return ProviderTokens(id_token=code, refresh_token=refresh_token)

    def verify_id_token(
        self, provider: IdentityProvider, id_token: str, nonce: str
    ) -> VerifiedIdentity:
        has_name = id_token.startswith(NAME_PREFIX)
        name = id_token.removeprefix(NAME_PREFIX) if has_name else FIXED_PLAYER_NAME
        if not name.strip():
            raise GatewayRejectedError(f"The {provider} id_token has no name after {NAME_PREFIX}")
        mailbox = ".".join(re.findall(r"[a-z0-9]+", normalize_search_text(name))) or "player"
        return VerifiedIdentity(
            # One provider for both buttons, so that a name is the same player on every platform.
            provider=IdentityProvider.GOOGLE,
            subject=name,
            verified_email=f"{mailbox}@example.com",
            # Unique, so that scripts can send a constant nonce.
            nonce_digest=f"{uuid4()}:{nonce}",
            expires_at=get_current_time(),
        )

    def revoke_apple_token(self, refresh_token: str) -> None:
        """There is no provider to notify."""


class DirectoryMailGateway:
    """Writes each email to an .eml file, which any mail client opens."""

    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def send_email(self, email: OutgoingEmail) -> None:
        message = EmailMessage(MAIL_POLICY)
        message["From"] = "Remontada <no-reply@remontada.example>"
        message["To"] = email.recipient
        message["Subject"] = email.subject
        for name, value in email.headers.items():
            message[name] = value
        message.set_content(email.text_body)
        message.add_alternative(email.html_body, subtype="html")

        self.directory.mkdir(parents=True, exist_ok=True)
        file_name = f"{get_current_time():%Y%m%d-%H%M%S}-{uuid4().hex[:8]}.eml"
        (self.directory / file_name).write_bytes(message.as_bytes())


class DirectoryStorageGateway:
    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def put_object(self, key: str, content: bytes, content_type: str) -> None:
        self.directory.mkdir(parents=True, exist_ok=True)
        (self.directory / key).write_bytes(content)

    def get_object(self, key: str) -> bytes | None:
        path = self.directory / key
        return path.read_bytes() if path.exists() else None

    def delete_object(self, key: str) -> None:
        (self.directory / key).unlink(missing_ok=True)


def create_fake_gateways(settings: DevelopmentSettings) -> Gateways:
    return Gateways(
        identity=FakeIdentityGateway(),
        mail=DirectoryMailGateway(settings.output_directory / "mail"),
        storage=DirectoryStorageGateway(settings.output_directory / "storage"),
    )
