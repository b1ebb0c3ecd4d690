from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from remontada.core.database import Base
from remontada.gateways.protocols import IdentityProvider


class Identity(Base):
    __tablename__ = "identity"

    provider: Mapped[IdentityProvider] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    player_id: Mapped[UUID] = mapped_column(ForeignKey("player.id"), index=True)
    encrypted_refresh_token: Mapped[str | None]


class AuthSession(Base):
    __tablename__ = "auth_session"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    player_id: Mapped[UUID] = mapped_column(ForeignKey("player.id"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class UsedNonce(Base):
    __tablename__ = "used_nonce"

    digest: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class PendingRefreshToken(Base):
    """Apple's refresh token, held from the code exchange until the app posts the ID token."""

    __tablename__ = "pending_refresh_token"

    id_token_digest: Mapped[str] = mapped_column(primary_key=True)
    encrypted_refresh_token: Mapped[str]
    expires_at: Mapped[datetime] = mapped_column(index=True)
