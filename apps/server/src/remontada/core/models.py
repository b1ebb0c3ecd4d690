from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from remontada.core.database import Base


class RateLimitCounter(Base):
    """The uses of one limit by one player or address, in a window that opens at the first use."""

    __tablename__ = "rate_limit_counter"

    name: Mapped[str] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    use_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
