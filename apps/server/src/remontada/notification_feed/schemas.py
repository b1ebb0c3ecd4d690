from datetime import datetime
from uuid import UUID

from pydantic import Field

from remontada.core.pagination import Page
from remontada.core.schemas import ApiModel
from remontada.leagues.schemas import LeagueReference
from remontada.notifications.models import NotificationKind
from remontada.players.summaries import PlayerSummary


class NotificationView(ApiModel):
    """`matchId` and `league` are null when the viewer may no longer see them."""

    id: UUID
    kind: NotificationKind
    actor: PlayerSummary | None
    match_id: UUID | None
    scheduled_at: datetime | None = Field(description="The match's time, if it was scheduled.")
    league: LeagueReference | None
    created_at: datetime
    is_read: bool


class NotificationPage(Page[NotificationView]):
    unread_count: int


class MarkReadRequest(ApiModel):
    ids: list[UUID] | None = Field(default=None, description="Omit to mark all as read.")


class UnreadCount(ApiModel):
    unread_count: int
