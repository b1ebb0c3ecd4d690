from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta
from math import ceil
from uuid import UUID

from sqlalchemy import bindparam, case, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from remontada.core.clock import get_current_time
from remontada.core.database import SessionFactory
from remontada.core.errors import ApiError
from remontada.core.localization import LocalizedText
from remontada.core.models import RateLimitCounter
from remontada.core.settings import Settings


@dataclass(frozen=True)
class RateLimit:
    name: str
    window: timedelta
    get_limit: Callable[[Settings], int]
    message: LocalizedText


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, message: LocalizedText, *, limit: int, retry_after: timedelta) -> None:
        retry_after_seconds = ceil(retry_after.total_seconds())
        super().__init__(headers={"Retry-After": str(retry_after_seconds)}, limit=limit)
        self.message = message


def define_daily_quota(
    name: str, get_limit: Callable[[Settings], int], *, en: str, es: str
) -> RateLimit:
    message = LocalizedText(
        en=f"You’ve reached the limit of {{limit}} {en} a day. Try again tomorrow.",
        es=f"Has llegado al límite de {{limit}} {es} al día. Vuelve a intentarlo mañana.",
    )
    return RateLimit(name, timedelta(days=1), get_limit, message)


LOGGED_MATCH_QUOTA = define_daily_quota(
    "logged_matches",
    lambda settings: settings.max_logged_matches_per_day,
    en="logged matches",
    es="partidos registrados",
)
SCHEDULED_MATCH_QUOTA = define_daily_quota(
    "scheduled_matches",
    lambda settings: settings.max_scheduled_matches_per_day,
    en="scheduled matches",
    es="partidos programados",
)
FRIEND_REQUEST_QUOTA = define_daily_quota(
    "friend_requests",
    lambda settings: settings.max_friend_requests_per_day,
    en="friend requests",
    es="solicitudes de amistad",
)
NEW_LEAGUE_QUOTA = define_daily_quota(
    "new_leagues",
    lambda settings: settings.max_new_leagues_per_day,
    en="new leagues",
    es="ligas nuevas",
)
NEW_CLUB_QUOTA = define_daily_quota(
    "new_clubs", lambda settings: settings.max_new_clubs_per_day, en="new clubs", es="clubes nuevos"
)
EMAIL_INVITE_QUOTA = define_daily_quota(
    "email_invites",
    lambda settings: settings.max_email_invites_per_day,
    en="email invites",
    es="invitaciones por correo",
)
REPORT_QUOTA = define_daily_quota(
    "reports", lambda settings: settings.max_reports_per_day, en="reports", es="denuncias"
)
PHOTO_UPLOAD_QUOTA = define_daily_quota(
    "photo_uploads", lambda settings: settings.max_photo_uploads_per_day, en="photos", es="fotos"
)

SIGN_IN_LIMIT = RateLimit(
    "sign_ins",
    timedelta(minutes=1),
    lambda settings: settings.max_sign_ins_per_address_per_minute,
    LocalizedText(
        en="Too many sign-in attempts: the limit is {limit} a minute. Wait a moment.",
        es="Demasiados inicios de sesión: el límite es {limit} por minuto. Espera un momento.",
    ),
)
FAILED_INVITE_MESSAGE = LocalizedText(
    en="Too many wrong codes: the limit is {limit} an hour. Try again later.",
    es="Demasiados códigos incorrectos: el límite es {limit} por hora. Prueba más tarde.",
)
PLAYER_FAILED_INVITE_LIMIT = RateLimit(
    "failed_invites_by_player",
    timedelta(hours=1),
    lambda settings: settings.max_failed_invites_per_player_per_hour,
    FAILED_INVITE_MESSAGE,
)
ADDRESS_FAILED_INVITE_LIMIT = RateLimit(
    "failed_invites_by_address",
    timedelta(hours=1),
    lambda settings: settings.max_failed_invites_per_address_per_hour,
    FAILED_INVITE_MESSAGE,
)


_IS_EXPIRED = RateLimitCounter.expires_at <= bindparam("now")
_NEW_COUNTER = insert(RateLimitCounter)
_COUNT_STATEMENT = _NEW_COUNTER.on_conflict_do_update(
    index_elements=[RateLimitCounter.name, RateLimitCounter.subject],
    set_={
        "use_count": case((_IS_EXPIRED, 1), else_=RateLimitCounter.use_count + 1),
        "expires_at": case(
            (_IS_EXPIRED, _NEW_COUNTER.excluded.expires_at), else_=RateLimitCounter.expires_at
        ),
    },
).returning(RateLimitCounter.use_count, RateLimitCounter.expires_at)


def consume_quota(
    session: Session, settings: Settings, rate_limit: RateLimit, subject: UUID | str
) -> None:
    """Count one use by `subject` or raise RateLimitedError. A rollback undoes the count."""
    now = get_current_time()
    counter = {
        "name": rate_limit.name,
        "subject": str(subject),
        "use_count": 1,
        "expires_at": now + rate_limit.window,
    }
    result = session.connection().execute(_COUNT_STATEMENT, {**counter, "now": now})
    use_count, expires_at = result.one()
    limit = rate_limit.get_limit(settings)
    if use_count > limit:
        raise RateLimitedError(rate_limit.message, limit=limit, retry_after=expires_at - now)


def refund_quota(session: Session, rate_limit: RateLimit, subject: UUID | str) -> None:
    session.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.name == rate_limit.name, RateLimitCounter.subject == str(subject))
        .values(use_count=RateLimitCounter.use_count - 1)
    )


@contextmanager
def limit_failed_invites(
    session_factory: SessionFactory,
    settings: Settings,
    *,
    client_address: str,
    player_id: UUID | None,
    failure_class: type[ApiError],
) -> Iterator[None]:
    """Count the block as a failed invite code if it raises `failure_class`.

    Enter this before the request's transaction, so that a request never holds two connections.
    """
    counters = [(ADDRESS_FAILED_INVITE_LIMIT, client_address)]
    if player_id is not None:
        counters.append((PLAYER_FAILED_INVITE_LIMIT, str(player_id)))

    # Count first and refund afterwards: parallel guesses would all pass a check that only reads.
    with session_factory.begin() as session:
        for rate_limit, subject in counters:
            consume_quota(session, settings, rate_limit, subject)
    has_failed = False
    try:
        yield
    except failure_class:
        has_failed = True
        raise
    finally:
        if not has_failed:
            with session_factory.begin() as session:
                for rate_limit, subject in counters:
                    refund_quota(session, rate_limit, subject)
