"""Web pages for people without the app. They are not part of the app's API client."""

from enum import StrEnum
from pathlib import Path

from fastapi import APIRouter
from fastapi.responses import FileResponse, HTMLResponse
from sqlalchemy import select

from remontada.auth.callback_router import RETURN_PATH
from remontada.auth.dependencies import Visitor
from remontada.core.rate_limits import RateLimitedError, limit_failed_invites
from remontada.leagues.errors import InviteCodeNotFoundError
from remontada.leagues.invites import find_league_by_invite_code
from remontada.leagues.models import League
from remontada.leagues.seasons import get_active_season
from remontada.notifications.jobs import RETENTION_PERIOD
from remontada.public_pages import texts
from remontada.public_pages.rendering import Renderer
from remontada.rankings.standings import load_all_standings

ASSET_DIRECTORY = Path(__file__).parent / "assets"

router = APIRouter(include_in_schema=False)


class PageAsset(StrEnum):
    STYLE_SHEET = "pages.css"
    FONT = "montserrat.woff2"
    BALL = "ball.svg"
    COURT = "court.svg"


@router.get("/page-assets/{asset}")
def get_page_asset(asset: PageAsset) -> FileResponse:
    return FileResponse(ASSET_DIRECTORY / asset, headers={"Cache-Control": "public, max-age=3600"})


@router.get("/join/{invite_code}")
def get_invite_page(invite_code: str, visitor: Visitor, renderer: Renderer) -> HTMLResponse:
    try:
        with (
            limit_failed_invites(
                visitor.session_factory,
                visitor.settings,
                client_address=visitor.client_address,
                player_id=None,
                failure_class=InviteCodeNotFoundError,
            ),
            visitor.session_factory.begin() as session,
        ):
            league = find_league_by_invite_code(session, invite_code=invite_code)
    except InviteCodeNotFoundError:
        return renderer.render_notice(
            texts.INVITE_NOT_FOUND_TITLE, texts.INVITE_NOT_FOUND_MESSAGE, status_code=404
        )
    except RateLimitedError as error:
        response = renderer.render_notice(
            texts.RATE_LIMITED_TITLE, error.message, status_code=error.status_code, **error.values
        )
        response.headers.update(error.headers or {})
        return response
    return renderer.render_unlisted_page(
        "invite.html", league_name=league.name, invite_code=league.invite_code
    )


@router.get("/standings/{token}")
def get_standings_page(token: str, visitor: Visitor, renderer: Renderer) -> HTMLResponse:
    with visitor.session_factory.begin() as session:
        league = session.scalar(select(League).where(League.public_standings_token == token))
        if league is None:
            return renderer.render_notice(
                texts.STANDINGS_NOT_FOUND_TITLE, texts.STANDINGS_NOT_FOUND_MESSAGE, status_code=404
            )
        season = get_active_season(session, league_id=league.id)
        rows = load_all_standings(session, season, renderer.locale)
    return renderer.render_unlisted_page(
        "standings.html", league_name=league.name, season_name=season.name, rows=rows
    )


@router.get(RETURN_PATH)
def get_auth_return_page(renderer: Renderer) -> HTMLResponse:
    """Shown only when the app link did not open the app.

    It must not forward the ID token in its fragment to a custom scheme, which any app can claim.
    """
    return renderer.render_notice(
        texts.AUTH_RETURN_TITLE, texts.AUTH_RETURN_MESSAGE, status_code=200
    )


@router.get("/privacy")
def get_privacy_page(renderer: Renderer) -> HTMLResponse:
    return renderer.render_page(
        f"{renderer.locale}/privacy.html", notification_retention_days=RETENTION_PERIOD.days
    )


@router.get("/terms")
def get_terms_page(renderer: Renderer) -> HTMLResponse:
    return renderer.render_page(f"{renderer.locale}/terms.html")


@router.get("/delete-account")
def get_account_deletion_page(renderer: Renderer) -> HTMLResponse:
    return renderer.render_page(f"{renderer.locale}/delete-account.html")


@router.get("/contact")
def get_contact_page(renderer: Renderer) -> HTMLResponse:
    return renderer.render_page(f"{renderer.locale}/contact.html")
