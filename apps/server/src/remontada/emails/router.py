from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse, RedirectResponse

from remontada.auth.dependencies import Caller, Visitor
from remontada.core.errors import declare_errors
from remontada.core.rate_limits import RateLimitedError
from remontada.emails import texts
from remontada.emails.invites import queue_invite_email
from remontada.emails.rendering import render_unsubscribe_page
from remontada.emails.schemas import EmailInviteRequest
from remontada.emails.subscriptions import SubscriberKind, decode_subscriber, unsubscribe_recipient
from remontada.leagues.access import get_admin_league
from remontada.leagues.errors import ADMIN_ERRORS

APP_URL = "remontada://"
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'",
    "Referrer-Policy": "no-referrer",
}

router = APIRouter(tags=["leagues"])


@router.post(
    "/leagues/{league_id}/email-invites",
    status_code=204,
    responses=declare_errors(*ADMIN_ERRORS, RateLimitedError),
)
def send_email_invite(league_id: UUID, request: EmailInviteRequest, caller: Caller) -> None:
    with caller.begin() as context:
        league = get_admin_league(context.session, league_id=league_id, player_id=context.player_id)
        queue_invite_email(context, league=league, address=request.email)


@router.get("/open", include_in_schema=False)
async def open_app(match: UUID | None = None) -> RedirectResponse:
    """Mail clients remove links with a custom scheme, so emails link here."""
    return RedirectResponse(f"{APP_URL}matches/{match}" if match else APP_URL, status_code=302)


@router.get("/unsubscribe", include_in_schema=False)
def show_unsubscribe_page(visitor: Visitor, token: str = "") -> HTMLResponse:
    """Changes nothing, because mail scanners follow links."""
    if decode_subscriber(visitor.settings, token) is None:
        return _build_page(visitor, texts.INVALID_LINK, status_code=404)
    return _build_page(visitor, texts.UNSUBSCRIBE_QUESTION, has_button=True)


@router.post("/unsubscribe", include_in_schema=False)
def confirm_unsubscribe(visitor: Visitor, token: str = "") -> HTMLResponse:
    """The target of the page's button and of a mail client's one-click request (RFC 8058)."""
    subscriber = decode_subscriber(visitor.settings, token)
    if subscriber is None:
        return _build_page(visitor, texts.INVALID_LINK, status_code=404)
    with visitor.session_factory.begin() as session:
        unsubscribe_recipient(session, visitor.settings, subscriber)
    is_player = subscriber.kind is SubscriberKind.PLAYER
    return _build_page(
        visitor, texts.PLAYER_UNSUBSCRIBED if is_player else texts.ADDRESS_UNSUBSCRIBED
    )


def _build_page(
    visitor: Visitor, text: texts.MessageText, *, has_button: bool = False, status_code: int = 200
) -> HTMLResponse:
    page = render_unsubscribe_page(text, locale=visitor.locale, has_button=has_button)
    return HTMLResponse(page, status_code, PAGE_HEADERS)
