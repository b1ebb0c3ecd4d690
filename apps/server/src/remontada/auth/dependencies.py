from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.orm import Session
from starlette.requests import HTTPConnection

from remontada.auth.errors import InvalidSessionError
from remontada.auth.sessions import verify_session
from remontada.auth.tokens import SessionClaims, decode_session_token
from remontada.core.database import SessionFactory
from remontada.core.error_handlers import get_locale
from remontada.core.localization import Locale
from remontada.core.settings import Settings
from remontada.gateways.protocols import Gateways

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


@dataclass(frozen=True, kw_only=True)
class RequestContext:
    """An authenticated request inside its transaction."""

    session: Session
    player_id: UUID
    session_id: UUID
    locale: Locale
    settings: Settings
    gateways: Gateways


class AnonymousCaller:
    """Whoever sent the request, and the application's resources."""

    def __init__(self, connection: HTTPConnection) -> None:
        state = connection.app.state
        self.connection = connection
        self.locale = get_locale(connection)
        self.settings: Settings = state.settings
        self.gateways: Gateways = state.gateways
        self.session_factory: SessionFactory = state.session_factory

    @property
    def client_address(self) -> str:
        """The subject of per-address limits. uvicorn resolves it from trusted proxies only."""
        host = self.connection.client.host if self.connection.client else ""
        try:
            address = IPv6Address(host)
        except ValueError:
            return host
        # One subscriber controls every address in an IPv6 prefix.
        prefix = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
        return str(address.ipv4_mapped or prefix)


class AuthenticatedCaller(AnonymousCaller):
    """The bearer of a correctly signed token. `begin` checks that its session is still valid."""

    def __init__(self, request: Request, claims: SessionClaims) -> None:
        super().__init__(request)
        self.claims = claims
        self.player_id = claims.player_id
        self.is_write = request.method != "GET"

    @contextmanager
    def begin(self, *, needs_snapshot: bool = True) -> Iterator[RequestContext]:
        """Open the request's transaction, which commits when the block ends.

        The queries of a GET share one snapshot, so each finds the rows that an earlier one named.
        Without `needs_snapshot`, a GET saves the round trips of BEGIN and COMMIT.

        The handler calls this on its own thread. A dependency that held a connection while it
        waited for a thread would deadlock under load, and would commit after the response.
        """
        with self.session_factory.begin() as session:
            if not self.is_write:
                isolation_level = "REPEATABLE READ" if needs_snapshot else "AUTOCOMMIT"
                session.connection(execution_options={"isolation_level": isolation_level})
            verify_session(session, self.claims.session_id, is_write=self.is_write)
            yield RequestContext(
                session=session,
                player_id=self.player_id,
                session_id=self.claims.session_id,
                locale=self.locale,
                settings=self.settings,
                gateways=self.gateways,
            )


async def get_visitor(connection: HTTPConnection) -> AnonymousCaller:
    return AnonymousCaller(connection)


async def authenticate_caller(
    request: Request,
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
) -> AuthenticatedCaller:
    if credentials is None:
        raise InvalidSessionError
    claims = decode_session_token(credentials.credentials, request.app.state.settings)
    return AuthenticatedCaller(request, claims)


Visitor = Annotated[AnonymousCaller, Depends(get_visitor)]
Caller = Annotated[AuthenticatedCaller, Depends(authenticate_caller)]
