from datetime import datetime
from uuid import UUID

from pydantic import Field

from remontada.core.schemas import ApiModel
from remontada.ratings.scopes import Category, RatingScope


class CategoryRating(ApiModel):
    category: Category
    rating: int
    played: int


class PlayerRatingChange(ApiModel):
    player_id: UUID
    before: int
    after: int
    delta: int


class ScopeRating(ApiModel):
    """A match's effect in one scope, with the terms of the formula that explain it."""

    scope: RatingScope
    team_a_rating: float
    team_b_rating: float
    win_chance_a: float
    game_margin: int
    margin_multiplier: float
    changes: list[PlayerRatingChange] = Field(description="In slot order: team A, then team B.")


class RatingPoint(ApiModel):
    match_id: UUID
    played_at: datetime
    rating: int = Field(description="The rating after the match.")
    delta: int
