"""A match's rating changes, stored or projected, with the terms that explain them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Text, any_, bindparam, func, select, tuple_
from sqlalchemy.orm import Session

from remontada.core.statements import build_ids_filter
from remontada.ratings import elo
from remontada.ratings.ledger import load_match_entries
from remontada.ratings.models import PlayerRating, RatingChange
from remontada.ratings.replay import OrderKey, RatedMatch
from remontada.ratings.schemas import PlayerRatingChange, ScopeRating
from remontada.ratings.scopes import RatingScope

_ORDER_COLUMNS = (RatingChange.played_at, RatingChange.match_created_at, RatingChange.match_id)

_LATER_DELTAS = (
    select(func.coalesce(func.sum(RatingChange.delta), 0))
    .where(
        RatingChange.player_id == PlayerRating.player_id,
        RatingChange.scope == PlayerRating.scope,
        RatingChange.scope_ref == PlayerRating.scope_ref,
        tuple_(*_ORDER_COLUMNS) > tuple_(*map(bindparam, OrderKey._fields)),
    )
    .scalar_subquery()
)

# No two scopes share a scope_ref, so it identifies the scope.
_PAST_RATINGS_QUERY = select(
    PlayerRating.player_id, PlayerRating.scope, PlayerRating.rating - _LATER_DELTAS
).where(
    build_ids_filter(PlayerRating.player_id, "player_ids"),
    PlayerRating.scope_ref == any_(bindparam("scope_refs", type_=ARRAY(Text))),
)


def load_scope_ratings(session: Session, match_id: UUID) -> list[ScopeRating]:
    """Return the stored changes of a confirmed match, global scope first."""
    entries = {
        entry.rating_keys[0].scope: entry for entry in load_match_entries(session, [match_id])
    }
    return [
        _build_scope_rating(
            scope,
            player_ids=[UUID(key.player_id) for key in entries[scope].rating_keys],
            ratings=entries[scope].ratings_before,
            result=entries[scope].result,
        )
        for scope in RatingScope
        if scope in entries
    ]


def project_scope_ratings(session: Session, match: RatedMatch) -> list[ScopeRating]:
    """Return the changes that confirming `match` now would store.

    They start from the ratings at the time of play, not from the current ones.
    """
    rows = session.execute(
        _PAST_RATINGS_QUERY,
        {
            **match.order_key._asdict(),
            "player_ids": list(match.player_ids),
            "scope_refs": [key.scope_ref for key in match.scope_keys],
        },
    )
    ratings = {(player_id, scope): rating for player_id, scope, rating in rows}
    return [
        _build_scope_rating(
            scope,
            player_ids=match.player_ids,
            ratings=[
                ratings.get((player_id, scope), elo.INITIAL_RATING)
                for player_id in match.player_ids
            ],
            result=match.result,
        )
        for scope, _ in match.scope_keys
    ]


def _build_scope_rating(
    scope: RatingScope,
    *,
    player_ids: Sequence[UUID],
    ratings: Sequence[int],
    result: elo.MatchResult,
) -> ScopeRating:
    team_a_rating, team_b_rating = elo.calculate_team_ratings(ratings)
    team_a_delta = elo.calculate_team_a_delta(ratings, result)
    deltas = [elo.get_slot_sign(slot) * team_a_delta for slot in range(elo.SLOT_COUNT)]
    return ScopeRating(
        scope=scope,
        team_a_rating=team_a_rating,
        team_b_rating=team_b_rating,
        win_chance_a=elo.calculate_win_chance(ratings),
        game_margin=abs(result.game_difference),
        margin_multiplier=elo.calculate_margin_multiplier(result.game_difference),
        changes=[
            PlayerRatingChange(
                player_id=player_id, before=before, after=before + delta, delta=delta
            )
            for player_id, before, delta in zip(player_ids, ratings, deltas, strict=True)
        ],
    )
