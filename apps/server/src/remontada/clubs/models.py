from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from remontada.core.clock import get_current_time
from remontada.core.database import Base


class Club(Base):
    __tablename__ = "club"
    __table_args__ = (
        UniqueConstraint("search_name", "search_city"),
        Index(
            "ix_club_search_text",
            "search_name",
            "search_city",
            postgresql_using="gin",
            postgresql_ops={"search_name": "gin_trgm_ops", "search_city": "gin_trgm_ops"},
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    city: Mapped[str]
    country: Mapped[str]
    search_name: Mapped[str]
    search_city: Mapped[str]
    # No foreign key: it would form a cycle with player.home_club_id.
    created_by: Mapped[UUID | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
