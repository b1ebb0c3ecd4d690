from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from remontada.core.clock import get_current_time
from remontada.core.database import Base


class InviteOptOut(Base):
    """An address that has unsubscribed from league invites. Only its keyed hash is stored."""

    __tablename__ = "invite_opt_out"

    address_digest: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
