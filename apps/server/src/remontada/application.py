from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI

from remontada.accounts.deletion_router import router as deletion_router
from remontada.accounts.profile_router import router as profile_router
from remontada.accounts.session_router import router as session_router
from remontada.auth.app_link_router import router as app_link_router
from remontada.auth.callback_router import router as callback_router
from remontada.auth.errors import InvalidSessionError
from remontada.clubs.router import router as clubs_router
from remontada.core.body_limits import BodyLimitMiddleware
from remontada.core.database import create_database_engine, create_session_factory
from remontada.core.error_handlers import handle_outage, register_error_handlers
from remontada.core.errors import InvalidInputError, ServiceUnavailableError, declare_errors
from remontada.core.health import router as health_router
from remontada.core.logging import RequestLogMiddleware
from remontada.core.openapi import ApiApplication
from remontada.core.settings import Settings
from remontada.emails.router import router as emails_router
from remontada.exports.router import router as exports_router
from remontada.friendships.router import router as friendships_router
from remontada.gateways.protocols import Gateways, GatewayUnavailableError
from remontada.guests.router import router as guests_router
from remontada.home.router import router as home_router
from remontada.imports.router import router as imports_router
from remontada.league_admin.router import router as league_admin_router
from remontada.leagues.router import router as leagues_router
from remontada.matches.router import router as matches_router
from remontada.moderation.router import router as moderation_router
from remontada.notification_feed.router import router as notification_feed_router
from remontada.notifications.router import router as notifications_router
from remontada.notifications.router import webhooks
from remontada.public_pages.router import router as public_pages_router
from remontada.rankings.router import router as rankings_router
from remontada.scheduling.router import router as scheduling_router
from remontada.stats.router import router as stats_router

# Routers are tried in order, so the busiest come first, and /players/me must precede
# /players/{player_id}.
ROUTERS: list[APIRouter] = [
    health_router,
    rankings_router,
    matches_router,
    home_router,
    session_router,
    callback_router,
    app_link_router,
    profile_router,
    deletion_router,
    exports_router,
    clubs_router,
    leagues_router,
    league_admin_router,
    friendships_router,
    scheduling_router,
    notification_feed_router,
    notifications_router,
    emails_router,
    stats_router,
    guests_router,
    imports_router,
    moderation_router,
    public_pages_router,
]


@asynccontextmanager
async def manage_engine(application: FastAPI) -> AsyncIterator[None]:
    yield
    application.state.engine.dispose()


def create_api() -> FastAPI:
    """Build the routes alone, which is all that the OpenAPI export needs."""
    api = ApiApplication(
        title="Remontada API",
        version="1.0.0",
        docs=None,
        lifespan=manage_engine,
        webhooks=webhooks,
        generate_unique_id_function=lambda route: route.name,
        responses=declare_errors(InvalidSessionError, InvalidInputError, ServiceUnavailableError),
    )
    register_error_handlers(api)
    api.add_exception_handler(GatewayUnavailableError, handle_outage)
    for router in ROUTERS:
        api.include_router(router)
    return api


def create_application(settings: Settings, gateways: Gateways) -> FastAPI:
    application = create_api()
    application.state.settings = settings
    application.state.gateways = gateways
    application.state.engine = create_database_engine(settings)
    application.state.session_factory = create_session_factory(application.state.engine)
    application.add_middleware(
        BodyLimitMiddleware,
        default_limit=settings.max_json_body_bytes,
        upload_limits={
            r"/players/me/photo": settings.max_photo_bytes,
            r"/leagues/[^/]+/imports(/preview)?": settings.max_import_bytes,
        },
    )
    application.add_middleware(RequestLogMiddleware)
    return application
