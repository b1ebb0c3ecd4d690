from pathlib import Path

from pydantic import Field, PositiveInt, SecretStr

from remontada.core.settings import LogLevel, Settings

REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[3]
RAISED_ADDRESS_LIMIT = 1_000_000


class DevelopmentSettings(Settings):
    """Local defaults for every required setting. The environment still overrides them."""

    database_url: str = "postgresql://postgres@localhost:5432/remontada_dev"
    redis_url: str = "redis://localhost:6379/0"
    log_level: LogLevel = "WARNING"
    public_url: str = "http://localhost:8000"
    secret_key: SecretStr = SecretStr("insecure-development-key-for-signing-tokens")
    encryption_key: SecretStr = SecretStr("insecure-development-key-for-encryption")
    contact_email: str = "hello@remontada.example"
    operator_name: str = "Remontada"
    apple_team_id: str = "DEVELOPMENT"
    android_certificate_fingerprints: list[str] = Field(default_factory=list)

    # Every local client shares one address.
    max_sign_ins_per_address_per_minute: PositiveInt = RAISED_ADDRESS_LIMIT
    max_failed_invites_per_address_per_hour: PositiveInt = RAISED_ADDRESS_LIMIT

    output_directory: Path = REPOSITORY_DIRECTORY / ".output"
