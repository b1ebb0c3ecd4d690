"""Reads of current ratings, ranks and rating history."""

from collections import defaultdict
from collections.abc import Collection
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from remontada.core.statements import build_ids_filter
from remontada.ratings.elo import INITIAL_RATING
from remontada.ratings.models import PlayerRating, RatingBucket, RatingChange
from remontada.ratings.schemas import CategoryRating, RatingPoint
from remontada.ratings.scopes import Category, RatingScope, ScopeKey

# For a query that outer-joins PlayerRating.
RATING_OR_INITIAL = func.coalesce(PlayerRating.rating, INITIAL_RATING)

_PUBLIC_RATINGS_QUERY = (
    select(
        PlayerRating.player_id,
        PlayerRating.scope,
        PlayerRating.scope_ref,
        PlayerRating.rating,
        PlayerRating.played,
    )
    .where(
        build_ids_filter(PlayerRating.player_id, "player_ids"),
        PlayerRating.scope != RatingScope.SEASON,
    )
    .order_by(PlayerRating.scope_ref)
)

_OWN_RATING = select(PlayerRating.rating).where(
    PlayerRating.player_id == bindparam("player_id"),
    PlayerRating.scope == bindparam("scope"),
    PlayerRating.scope_ref == bindparam("scope_ref"),
)
_LISTED_RATING = _OWN_RATING.where(PlayerRating.is_listed).scalar_subquery()
_PLAYER_COUNT = func.sum(RatingBucket.player_count)
_POSITION_QUERY = select(
    func.coalesce(_OWN_RATING.scalar_subquery(), INITIAL_RATING),
    _LISTED_RATING.is_not(None),
    func.coalesce(_PLAYER_COUNT.filter(RatingBucket.rating > _LISTED_RATING), 0),
    func.coalesce(_PLAYER_COUNT, 0),
).where(RatingBucket.scope == bindparam("scope"), RatingBucket.scope_ref == bindparam("scope_ref"))

_LATEST_CHANGES_QUERY = (
    select(
        RatingChange.match_id,
        RatingChange.played_at,
        RatingChange.rating_before,
        RatingChange.delta,
    )
    .where(
        RatingChange.player_id == bindparam("player_id"),
        RatingChange.scope == bindparam("scope"),
        RatingChange.scope_ref == bindparam("scope_ref"),
    )
    .order_by(
        RatingChange.played_at.desc(),
        RatingChange.match_created_at.desc(),
        RatingChange.match_id.desc(),
    )
    .limit(bindparam("limit"))
)


class RankingPosition(NamedTuple):
    rating: int
    rank: int | None
    ranked_player_count: int


class PublicRatings(NamedTuple):
    global_rating: int
    category_ratings: list[CategoryRating]


def load_ratings(
    session: Session, scope_key: ScopeKey, player_ids: Collection[UUID]
) -> dict[UUID, int]:
    """Return the rating of every one of `player_ids` in the scope."""
    rows = session.execute(
        select(PlayerRating.player_id, PlayerRating.rating).where(
            PlayerRating.player_id.in_(player_ids),
            PlayerRating.scope == scope_key.scope,
            PlayerRating.scope_ref == scope_key.scope_ref,
        )
    )
    return dict.fromkeys(player_ids, INITIAL_RATING) | dict(rows.all())


def load_public_ratings(
    session: Session, player_ids: Collection[UUID]
) -> dict[UUID, PublicRatings]:
    """Return each player's global rating, and the categories in which they have played."""
    rows = session.execute(_PUBLIC_RATINGS_QUERY, {"player_ids": list(player_ids)}).all()
    global_ratings = dict.fromkeys(player_ids, INITIAL_RATING)
    category_ratings: dict[UUID, list[CategoryRating]] = defaultdict(list)
    for player_id, scope, scope_ref, rating, played in rows:
        if scope is RatingScope.GLOBAL:
            global_ratings[player_id] = rating
        else:
            category_ratings[player_id].append(
                CategoryRating(category=Category(scope_ref), rating=rating, played=played)
            )
    return {
        player_id: PublicRatings(global_rating, category_ratings[player_id])
        for player_id, global_rating in global_ratings.items()
    }


def get_ranking_position(session: Session, scope_key: ScopeKey, player_id: UUID) -> RankingPosition:
    """Return the player's rating and rank among all players, in a global or category scope."""
    parameters = {"player_id": player_id, **scope_key._asdict()}
    rating, is_listed, higher_count, total_count = session.execute(
        _POSITION_QUERY, parameters
    ).one()
    return RankingPosition(rating, higher_count + 1 if is_listed else None, total_count)


def list_rating_points(
    session: Session, scope_key: ScopeKey, player_id: UUID, *, limit: int
) -> list[RatingPoint]:
    """Return the player's latest `limit` changes in the scope, oldest first."""
    parameters = {"player_id": player_id, "limit": limit, **scope_key._asdict()}
    rows = session.execute(_LATEST_CHANGES_QUERY, parameters).all()
    return [
        RatingPoint(match_id=match_id, played_at=played_at, rating=before + delta, delta=delta)
        for match_id, played_at, before, delta in reversed(rows)
    ]
