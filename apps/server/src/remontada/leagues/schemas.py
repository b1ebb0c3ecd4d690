from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from remontada.clubs.summaries import ClubSummary
from remontada.core.pagination import Page
from remontada.core.schemas import ApiModel
from remontada.core.text import LeagueName, SeasonName
from remontada.leagues.models import LeagueVisibility, MembershipStatus, SeasonStatus
from remontada.players.summaries import PlayerSummary
from remontada.ratings.scopes import Category


class LeagueRole(StrEnum):
    ADMIN = "admin"
    MEMBER = "member"
    PENDING = "pending"
    NONE = "none"


class LeagueReference(ApiModel):
    id: UUID
    name: str


class SeasonView(ApiModel):
    id: UUID
    name: str
    number: int = Field(description="0 or negative for a past season that an import created.")
    status: SeasonStatus
    started_at: datetime
    ended_at: datetime | None
    champion: PlayerSummary | None


class SeasonPage(Page[SeasonView]):
    pass


class LeagueSummary(ApiModel):
    id: UUID
    name: str
    category: Category
    visibility: LeagueVisibility
    requires_approval: bool
    club: ClubSummary | None
    active_season: SeasonView
    member_count: int
    viewer_rank: int | None
    viewer_role: LeagueRole
    viewer_needs_approval: bool = Field(description="Whether joining would send a request.")
    join_request_count: int = Field(description="0 unless the viewer is the admin.")


class LeaguePage(Page[LeagueSummary]):
    pass


class LeagueDetail(LeagueSummary):
    """Only the admin receives `inviteCode`, `inviteUrl` and `publicStandingsUrl`."""

    admin_id: UUID
    admin: PlayerSummary
    invite_code: str | None
    invite_url: str | None
    public_standings_url: str | None


class LeagueMember(ApiModel):
    player: PlayerSummary
    status: MembershipStatus
    is_admin: bool
    level: float | None
    global_rating: int
    joined_at: datetime


class LeagueMemberPage(Page[LeagueMember]):
    pass


class CreateLeagueRequest(ApiModel):
    name: LeagueName
    visibility: LeagueVisibility
    category: Category
    season_name: SeasonName
    requires_approval: bool = False
    club_id: UUID | None = None


class UpdateLeagueRequest(ApiModel):
    """An omitted field keeps its value. `clubId: null` removes the club."""

    name: LeagueName | None = None
    visibility: LeagueVisibility | None = None
    requires_approval: bool | None = None
    club_id: UUID | None = None


class InviteCodeRequest(ApiModel):
    invite_code: Annotated[str, Field(max_length=2048, description="A code or an invite link.")]


class TransferAdminRequest(ApiModel):
    player_id: UUID


class StartSeasonRequest(ApiModel):
    name: SeasonName
    ending_season_id: UUID | None = Field(
        default=None,
        description="The active season that the admin saw. With it, a retry cannot end a second.",
    )
