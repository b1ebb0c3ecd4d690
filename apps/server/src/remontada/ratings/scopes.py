"""The rating tables that a match can count in."""

from enum import StrEnum
from typing import NamedTuple
from uuid import UUID


class Category(StrEnum):
    MEN = "men"
    WOMEN = "women"
    MIXED = "mixed"
    OPEN = "open"


class RatingScope(StrEnum):
    GLOBAL = "global"
    CATEGORY = "category"
    SEASON = "season"


class ScopeKey(NamedTuple):
    """One rating table. `scope_ref` is empty, a category or a season id, according to `scope`."""

    scope: RatingScope
    scope_ref: str


GLOBAL_SCOPE_KEY = ScopeKey(RatingScope.GLOBAL, "")


def build_ranking_key(category: Category | None) -> ScopeKey:
    """Return the key of the category's ranking, or the global key when `category` is None."""
    return ScopeKey(RatingScope.CATEGORY, category.value) if category else GLOBAL_SCOPE_KEY


def build_season_key(season_id: UUID) -> ScopeKey:
    return ScopeKey(RatingScope.SEASON, str(season_id))
