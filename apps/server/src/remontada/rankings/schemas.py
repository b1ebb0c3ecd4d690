from enum import StrEnum

from pydantic import Field

from remontada.core.pagination import Page
from remontada.core.schemas import ApiModel
from remontada.leagues.schemas import LeagueReference
from remontada.matches.schemas import SeasonReference
from remontada.players.summaries import PlayerSummary
from remontada.ratings.schemas import RatingPoint


class MatchOutcome(StrEnum):
    WIN = "win"
    LOSS = "loss"


class RankingAudience(StrEnum):
    ALL = "all"
    FRIENDS = "friends"


class StandingsRow(ApiModel):
    rank: int | None = Field(description="Null for a player with no confirmed match.")
    player: PlayerSummary
    rating: int
    played: int
    won: int
    game_difference: int
    recent_form: list[MatchOutcome] = Field(description="The last five matches, oldest first.")


class StandingsPage(Page[StandingsRow]):
    viewer_row: StandingsRow | None


class RankingRow(ApiModel):
    rank: int | None = Field(description="Null for a player with no confirmed match.")
    player: PlayerSummary
    rating: int
    club_name: str | None


class RankingPage(Page[RankingRow]):
    viewer_row: RankingRow


class RatingHistory(ApiModel):
    rating: int
    points: list[RatingPoint] = Field(description="The latest matches, oldest first.")


class SeasonClimb(ApiModel):
    player: PlayerSummary
    points: int = Field(description="The final rating minus the lowest one of the season.")


class SeasonPair(ApiModel):
    players: list[PlayerSummary]
    played: int
    won: int


class SeasonSummary(ApiModel):
    league: LeagueReference
    season: SeasonReference
    champion: StandingsRow | None = Field(description="The leader while the season is active.")
    podium: list[StandingsRow] = Field(description="The first three ranked players.")
    biggest_climb: SeasonClimb | None
    best_pair: SeasonPair | None
    match_count: int
