from typing import Literal

from pydantic import PositiveFloat, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

KILOBYTE = 1024
MEGABYTE = 1024 * KILOBYTE

LogLevel = Literal["DEBUG", "INFO", "WARNING", "ERROR"]


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name, in upper case."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str
    database_pool_size: PositiveInt = 10
    database_pool_timeout_seconds: PositiveFloat = 10
    redis_url: str
    job_interval_seconds: PositiveFloat = 60
    log_level: LogLevel = "INFO"
    public_url: str
    secret_key: SecretStr
    encryption_key: SecretStr
    contact_email: str
    operator_name: str

    apple_team_id: str
    ios_bundle_id: str = "app.remontada"
    android_package_name: str = "app.remontada"
    android_certificate_fingerprints: list[str]
    app_store_url: str | None = None
    play_store_url: str | None = None

    max_json_body_bytes: PositiveInt = 64 * KILOBYTE
    max_photo_bytes: PositiveInt = 10 * MEGABYTE
    max_photo_pixels: PositiveInt = 50_000_000
    max_import_bytes: PositiveInt = 2 * MEGABYTE
    max_import_rows: PositiveInt = 10_000
    max_league_members: PositiveInt = 1_000
    max_page_size: PositiveInt = 100

    max_sign_ins_per_address_per_minute: PositiveInt = 60
    max_failed_invites_per_player_per_hour: PositiveInt = 10
    max_failed_invites_per_address_per_hour: PositiveInt = 100
    max_logged_matches_per_day: PositiveInt = 100
    max_scheduled_matches_per_day: PositiveInt = 100
    max_friend_requests_per_day: PositiveInt = 100
    max_new_leagues_per_day: PositiveInt = 20
    max_new_clubs_per_day: PositiveInt = 20
    max_email_invites_per_day: PositiveInt = 50
    max_reports_per_day: PositiveInt = 20
    max_photo_uploads_per_day: PositiveInt = 20

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")
