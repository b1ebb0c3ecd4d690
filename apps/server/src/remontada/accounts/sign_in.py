from sqlalchemy.orm import Session

from remontada.accounts.profile import build_own_player
from remontada.accounts.schemas import TIME_ZONES, CreateSessionRequest, SignedInSession
from remontada.auth.identities import consume_nonce, lock_identity
from remontada.auth.models import Identity
from remontada.auth.refresh_tokens import attach_refresh_token
from remontada.auth.sessions import revoke_session, start_session
from remontada.auth.tokens import SessionClaims, encode_session_token
from remontada.core.localization import Locale
from remontada.core.settings import Settings
from remontada.gateways.protocols import VerifiedIdentity
from remontada.notifications.events import close_sockets
from remontada.players.locks import lock_player
from remontada.players.models import Player


def create_account(session: Session, verified: VerifiedIdentity, locale: Locale) -> Identity:
    player = Player(locale=locale)
    session.add(player)
    session.flush()
    identity = Identity(provider=verified.provider, subject=verified.subject, player_id=player.id)
    session.add(identity)
    return identity


def sign_in(
    session: Session,
    settings: Settings,
    *,
    verified: VerifiedIdentity,
    request: CreateSessionRequest,
    default_locale: Locale,
) -> SignedInSession:
    consume_nonce(session, verified)
    identity = lock_identity(session, verified) or create_account(session, verified, default_locale)
    attach_refresh_token(session, identity, id_token=request.id_token)

    player = lock_player(session, identity.player_id)
    player.email = verified.verified_email or player.email
    player.locale = request.locale or player.locale
    # A device's zone can be newer than the server's zone database, and must not block sign-in.
    if request.time_zone in TIME_ZONES:
        player.time_zone = request.time_zone

    claims = start_session(session, player.id)
    return SignedInSession(
        token=encode_session_token(claims, settings), player=build_own_player(session, player)
    )


def sign_out(session: Session, claims: SessionClaims) -> None:
    revoke_session(session, claims.session_id)
    close_sockets(session, player_id=claims.player_id, session_id=claims.session_id)
