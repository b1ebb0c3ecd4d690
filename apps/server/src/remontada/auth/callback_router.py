"""The redirect URIs registered with Apple and Google. Only the system browser requests them."""

from typing import Annotated
from urllib.parse import urlencode

import structlog
from fastapi import APIRouter, Form, Query
from fastapi.responses import RedirectResponse
from pydantic import BaseModel, Field

from remontada.auth.dependencies import AnonymousCaller, Visitor
from remontada.auth.identities import count_sign_in_attempt
from remontada.auth.refresh_tokens import store_pending_refresh_token
from remontada.core.rate_limits import RateLimitedError
from remontada.gateways.protocols import (
    GatewayRejectedError,
    GatewayUnavailableError,
    IdentityProvider,
)

RETURN_PATH = "/auth/return"

logger = structlog.stdlib.get_logger()
router = APIRouter(include_in_schema=False)


class AuthorizationResponse(BaseModel):
    state: Annotated[str, Field(max_length=512)] = ""
    code: Annotated[str | None, Field(max_length=2048)] = None
    error: Annotated[str | None, Field(max_length=512)] = None


def exchange_authorization(
    visitor: AnonymousCaller, provider: IdentityProvider, authorization: AuthorizationResponse
) -> dict[str, str]:
    """Return the ID token, or an OAuth 2.0 error code, as parameters for the app."""
    if authorization.error or not authorization.code:
        return {"error": authorization.error or "invalid_request"}
    try:
        count_sign_in_attempt(visitor)
        tokens = visitor.gateways.identity.exchange_code(provider, authorization.code)
    except GatewayRejectedError as error:
        logger.warning("authorization_code_rejected", provider=provider, reason=str(error))
        return {"error": "invalid_grant"}
    except (GatewayUnavailableError, RateLimitedError) as error:
        logger.warning("code_exchange_unavailable", provider=provider, reason=str(error))
        return {"error": "temporarily_unavailable"}

    if provider == IdentityProvider.APPLE and tokens.refresh_token:
        with visitor.session_factory.begin() as session:
            store_pending_refresh_token(
                session,
                visitor.settings,
                id_token=tokens.id_token,
                refresh_token=tokens.refresh_token,
            )
    return {"id_token": tokens.id_token}


def redirect_to_app(
    visitor: AnonymousCaller, provider: IdentityProvider, authorization: AuthorizationResponse
) -> RedirectResponse:
    parameters = exchange_authorization(visitor, provider, authorization)
    # A fragment reaches the app but no server log.
    fragment = urlencode({**parameters, "state": authorization.state})
    return RedirectResponse(
        f"{visitor.settings.public_url}{RETURN_PATH}#{fragment}",
        status_code=303,
        headers={"Cache-Control": "no-store"},
    )


@router.get("/auth/google/callback")
def handle_google_callback(
    authorization: Annotated[AuthorizationResponse, Query()], visitor: Visitor
) -> RedirectResponse:
    return redirect_to_app(visitor, IdentityProvider.GOOGLE, authorization)


@router.post("/auth/apple/callback")
def handle_apple_callback(
    authorization: Annotated[AuthorizationResponse, Form()], visitor: Visitor
) -> RedirectResponse:
    return redirect_to_app(visitor, IdentityProvider.APPLE, authorization)
