from datetime import datetime
from uuid import UUID

from pydantic import Field

from remontada.core.pagination import Page
from remontada.core.schemas import ApiModel
from remontada.core.text import DisplayName
from remontada.players.summaries import PlayerSummary


class GuestRequest(ApiModel):
    name: DisplayName


class Guest(ApiModel):
    player: PlayerSummary
    match_count: int


class GuestClaimRequest(ApiModel):
    guest_id: UUID


class GuestClaimView(ApiModel):
    id: UUID
    guest: Guest
    claimant: PlayerSummary
    created_at: datetime


class GuestPage(Page[Guest]):
    can_claim: bool = Field(description="Whether the viewer has no results in the league.")
    viewer_claim: GuestClaimView | None


class GuestClaimPage(Page[GuestClaimView]):
    pass
