from enum import IntEnum
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from remontada.clubs.summaries import ClubSummary
from remontada.core.errors import InvalidValueError
from remontada.core.localization import Locale, LocalizedText
from remontada.core.schemas import ApiModel
from remontada.core.text import DisplayName, TextRule
from remontada.gateways.protocols import IdentityProvider
from remontada.players.models import Hand, PlayingStyle

TIME_ZONES = frozenset(available_timezones())
UNKNOWN_TIME_ZONE_MESSAGE = LocalizedText(
    en="We don’t recognise that time zone.", es="No reconocemos esa zona horaria."
)


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in TIME_ZONES:
        raise InvalidValueError(UNKNOWN_TIME_ZONE_MESSAGE)
    return time_zone


class ReminderMinutes(IntEnum):
    QUARTER_HOUR = 15
    HOUR = 60
    DAY = 1440


class OwnPlayer(ApiModel):
    id: UUID
    display_name: str | None
    is_profile_complete: bool
    photo_url: str | None
    level: float | None
    hand: Hand | None
    style: PlayingStyle | None
    home_club: ClubSummary | None
    global_rating: int
    locale: Locale
    time_zone: str
    email: str | None
    reminder_minutes: ReminderMinutes
    notifications_enabled: bool
    email_enabled: bool


class CreateSessionRequest(ApiModel):
    provider: IdentityProvider
    id_token: Annotated[str, TextRule(1, 8192)]
    nonce: Annotated[str, Field(max_length=512)]
    locale: Locale | None = None
    time_zone: Annotated[
        str | None, Field(max_length=100, description="An unknown zone is ignored.")
    ] = None


class SignedInSession(ApiModel):
    token: str
    player: OwnPlayer


class SocketToken(ApiModel):
    token: str


class UpdateProfileRequest(ApiModel):
    display_name: DisplayName
    level: Annotated[float, Field(ge=1, le=7, multiple_of=0.5)]
    hand: Hand
    style: PlayingStyle
    home_club_id: UUID | None = None


class UpdateSettingsRequest(ApiModel):
    """An omitted or null field keeps its value, except that a null `pushToken` clears it."""

    locale: Locale | None = None
    time_zone: Annotated[str, AfterValidator(validate_time_zone)] | None = None
    reminder_minutes: ReminderMinutes | None = None
    notifications_enabled: bool | None = None
    email_enabled: bool | None = None
    push_token: Annotated[str, TextRule(1, 512)] | None = None
