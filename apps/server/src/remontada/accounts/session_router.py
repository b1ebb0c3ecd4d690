from fastapi import APIRouter

from remontada.accounts.schemas import CreateSessionRequest, SignedInSession, SocketToken
from remontada.accounts.sign_in import sign_in, sign_out
from remontada.auth.dependencies import Caller, Visitor
from remontada.auth.errors import ProviderUnavailableError, SignInRejectedError
from remontada.auth.identities import count_sign_in_attempt, verify_identity
from remontada.auth.tokens import encode_socket_token
from remontada.core.errors import declare_errors
from remontada.core.rate_limits import RateLimitedError

router = APIRouter(tags=["auth"])


@router.post(
    "/auth/session",
    responses=declare_errors(SignInRejectedError, RateLimitedError, ProviderUnavailableError),
)
def create_session(request: CreateSessionRequest, visitor: Visitor) -> SignedInSession:
    count_sign_in_attempt(visitor)
    # Outside the transaction, so that a slow provider holds no database connection.
    verified = verify_identity(
        visitor.gateways, provider=request.provider, id_token=request.id_token, nonce=request.nonce
    )
    with visitor.session_factory.begin() as session:
        return sign_in(
            session,
            visitor.settings,
            verified=verified,
            request=request,
            default_locale=visitor.locale,
        )


@router.delete("/auth/session", status_code=204)
def delete_session(caller: Caller) -> None:
    # Not caller.begin(): two sign-outs that both held its shared lock would deadlock.
    with caller.session_factory.begin() as session:
        sign_out(session, caller.claims)


@router.post("/auth/socket-token")
def create_socket_token(caller: Caller) -> SocketToken:
    """Return a token for `/ws?token=`, valid for 60 seconds."""
    with caller.begin() as context:
        return SocketToken(token=encode_socket_token(caller.claims, context.settings))
