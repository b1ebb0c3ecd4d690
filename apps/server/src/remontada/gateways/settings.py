import re
from typing import Annotated, Literal

from cryptography.hazmat.primitives.serialization import load_pem_private_key
from pydantic import AfterValidator, EmailStr, Field, SecretStr

from remontada.core.settings import Settings

PLACEHOLDER_PATTERN = re.compile(
    r"change[-_ ]?(me|this)|placeholder|insecure|example|your[-_ ]|^<.*>$|^(x+|secret|password)$",
    re.IGNORECASE,
)
MIN_KEY_LENGTH = 32
MIN_DISTINCT_KEY_CHARACTERS = 8


def reject_placeholder(secret: SecretStr) -> SecretStr:
    if PLACEHOLDER_PATTERN.search(secret.get_secret_value()):
        raise ValueError("the value is a placeholder")
    return secret


def require_random_key(secret: SecretStr) -> SecretStr:
    key = secret.get_secret_value()
    if len(key) < MIN_KEY_LENGTH or len(set(key)) < MIN_DISTINCT_KEY_CHARACTERS:
        raise ValueError(f"expected {MIN_KEY_LENGTH} or more random characters")
    return secret


def require_private_key(secret: SecretStr) -> SecretStr:
    load_pem_private_key(secret.get_secret_value().encode(), password=None)
    return secret


Credential = Annotated[SecretStr, AfterValidator(reject_placeholder)]
RandomKey = Annotated[Credential, AfterValidator(require_random_key)]


class ProductionSettings(Settings):
    """Adds the credentials of the real gateways, and refuses missing or placeholder secrets."""

    public_url: Annotated[str, Field(pattern=r"^https://")]
    secret_key: RandomKey
    encryption_key: RandomKey

    google_client_id: str
    google_client_secret: Credential
    apple_client_id: str
    apple_key_id: str
    apple_private_key: Annotated[SecretStr, AfterValidator(require_private_key)]

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: Credential | None = None
    smtp_sender: EmailStr

    s3_endpoint_url: str
    s3_region: str = "us-east-1"
    s3_bucket: str
    s3_access_key_id: str
    s3_secret_access_key: Credential
