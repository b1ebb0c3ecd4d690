"""Unsubscribe links. A token names a player, or the address of someone who was invited."""

import hmac
from enum import StrEnum
from typing import NamedTuple
from uuid import UUID

import jwt
from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from remontada.auth.tokens import load_signing_key
from remontada.core.settings import Settings
from remontada.emails.models import InviteOptOut
from remontada.outbox.service import discard_unsubscribed_emails
from remontada.players.models import Player

UNSUBSCRIBE_AUDIENCE = "unsubscribe"


class SubscriberKind(StrEnum):
    PLAYER = "player"
    ADDRESS = "address"


class Subscriber(NamedTuple):
    kind: SubscriberKind
    # A player id or an address digest.
    key: str


def hash_address(settings: Settings, address: str) -> str:
    secret_key = settings.secret_key.get_secret_value().encode()
    return hmac.new(secret_key, f"address:{address.lower()}".encode(), "sha256").hexdigest()


def build_unsubscribe_url(settings: Settings, subscriber: Subscriber) -> str:
    """The link never expires, and is the same in every email to `subscriber`."""
    claims = {"aud": UNSUBSCRIBE_AUDIENCE, "kind": subscriber.kind.value, "sub": subscriber.key}
    token = jwt.encode(claims, load_signing_key(settings.secret_key))
    return f"{settings.public_url}/unsubscribe?token={token}"


def decode_subscriber(settings: Settings, token: str) -> Subscriber | None:
    try:
        claims = jwt.decode(
            token, load_signing_key(settings.secret_key), audience=UNSUBSCRIBE_AUDIENCE
        )
    except jwt.InvalidTokenError:
        return None
    return Subscriber(SubscriberKind(claims["kind"]), claims["sub"])


def unsubscribe_recipient(session: Session, settings: Settings, subscriber: Subscriber) -> None:
    if subscriber.kind is SubscriberKind.PLAYER:
        session.execute(
            update(Player).where(Player.id == UUID(subscriber.key)).values(email_enabled=False)
        )
    else:
        session.execute(
            insert(InviteOptOut).values(address_digest=subscriber.key).on_conflict_do_nothing()
        )
    discard_unsubscribed_emails(
        session, unsubscribe_url=build_unsubscribe_url(settings, subscriber)
    )
