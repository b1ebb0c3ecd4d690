"""The bridge from a match to the rating engine."""

from collections.abc import Sequence
from uuid import UUID

from remontada.matches.models import Match
from remontada.matches.score import calculate_result
from remontada.ratings.replay import OrderKey, RatedMatch
from remontada.ratings.scopes import (
    GLOBAL_SCOPE_KEY,
    RatingScope,
    build_ranking_key,
    build_season_key,
)


def choose_scopes(match: Match, *, is_season_closed: bool) -> list[RatingScope]:
    """Return the scopes that `match` counts in if an opponent confirms it now."""
    if match.season_id is None or is_season_closed:
        return [RatingScope.GLOBAL, RatingScope.CATEGORY]
    return list(RatingScope)


def build_rated_match(
    match: Match, player_ids: Sequence[UUID], scopes: Sequence[RatingScope] | None = None
) -> RatedMatch:
    """Describe `match` for the engine, in `scopes` or else in its stored scopes.

    `player_ids` is in slot order.
    """
    if match.played_at is None:
        raise ValueError(f"match {match.id} has no played_at, so it cannot be rated")
    scope_keys = [GLOBAL_SCOPE_KEY, build_ranking_key(match.category)]
    if match.season_id is not None:
        scope_keys.append(build_season_key(match.season_id))
    selected_scopes = match.counted_scopes if scopes is None else scopes
    return RatedMatch(
        order_key=OrderKey(match.played_at, match.created_at, match.id),
        player_ids=player_ids,
        result=calculate_result(match.get_score()),
        scope_keys=[key for key in scope_keys if key.scope in selected_scopes],
    )
