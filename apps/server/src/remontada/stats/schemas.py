from pydantic import Field

from remontada.clubs.summaries import ClubSummary
from remontada.core.schemas import ApiModel
from remontada.friendships.schemas import FriendshipState
from remontada.leagues.schemas import LeagueReference
from remontada.matches.schemas import SeasonReference
from remontada.players.models import Hand, PlayingStyle
from remontada.players.summaries import PlayerSummary
from remontada.ratings.schemas import CategoryRating


class MatchTotals(ApiModel):
    played: int
    won: int
    lost: int
    win_rate: float | None = Field(description="From 0 to 1. Null with no matches.")
    game_difference: int


class PlayedSeason(SeasonReference):
    league: LeagueReference


class PlayerProfile(PlayerSummary):
    level: float | None
    hand: Hand | None
    style: PlayingStyle | None
    home_club: ClubSummary | None
    global_rating: int
    category_ratings: list[CategoryRating] = Field(description="Only the categories played.")
    rank: int | None
    totals: MatchTotals = Field(description="All time.")
    friendship: FriendshipState
    is_blocked: bool = Field(description="Whether the viewer has blocked this player.")
    seasons: list[PlayedSeason] = Field(description="Those that the viewer may see, newest first.")


class SharedRecord(ApiModel):
    """The matches with or against `player`. `won` and `lost` are the profile owner's."""

    player: PlayerSummary
    played: int
    won: int
    lost: int


class HeadToHead(ApiModel):
    played: int = Field(description="Matches as opponents.")
    viewer_won: int
    player_won: int
    played_together: int
    won_together: int


class PlayerStatistics(ApiModel):
    totals: MatchTotals
    best_partner: SharedRecord | None
    most_beaten: SharedRecord | None
    toughest_opponent: SharedRecord | None
    head_to_head: HeadToHead | None = Field(description="Null on the viewer's own profile.")
