"""Bulk reads and writes of the player_rating table and of the histogram derived from it."""

from collections import Counter
from collections.abc import Collection, Mapping
from uuid import UUID

from sqlalchemy import text, update
from sqlalchemy.orm import Session

from remontada.ratings.bulk import encode_rows
from remontada.ratings.elo import INITIAL_RATING
from remontada.ratings.models import RECENT_FORM_LENGTH, PlayerRating
from remontada.ratings.replay import RatingKey, RatingTotals
from remontada.ratings.scopes import RatingScope

# The change of player_count for each (scope, scope_ref, rating).
_BucketChanges = Counter[tuple[str, str, int]]

# A subquery, not a join: the planner assumes 100 requested rows, and would scan the table.
_LOAD_RATINGS = text("""
    SELECT player_id::text, scope, scope_ref, (
        SELECT rating FROM player_rating
        WHERE (player_id, scope, scope_ref)
            = (requested.player_id, requested.scope, requested.scope_ref)
    )
    FROM json_populate_recordset(NULL::player_rating, :rows) AS requested
""")

_ADD_INCREMENTS = text("""
    INSERT INTO player_rating AS stored
        (player_id, scope, scope_ref, rating, played, won, game_difference, recent_form, is_listed)
    SELECT player.id, added.scope, added.scope_ref, :initial_rating + added.rating,
           added.played, added.won, added.game_difference,
           ARRAY(
               SELECT is_win FROM rating_change
               WHERE (player_id, scope, scope_ref) = (player.id, added.scope, added.scope_ref)
               ORDER BY played_at DESC, match_created_at DESC, match_id DESC
               LIMIT :recent_form_length
           ),
           player.kind = 'account' AND added.scope <> 'season'
    FROM json_populate_recordset(NULL::player_rating, :rows) AS added
    JOIN player ON player.id = added.player_id
    ON CONFLICT (player_id, scope, scope_ref) DO UPDATE
    SET rating = stored.rating + excluded.rating - :initial_rating,
        played = stored.played + excluded.played,
        won = stored.won + excluded.won,
        game_difference = stored.game_difference + excluded.game_difference,
        recent_form = excluded.recent_form
    RETURNING player_id::text, scope, scope_ref, rating, played, is_listed
""")

_DELETE_RATINGS = text("""
    DELETE FROM player_rating AS stored
    USING json_populate_recordset(NULL::player_rating, :rows) AS removed
    WHERE (stored.player_id, stored.scope, stored.scope_ref)
        = (removed.player_id, removed.scope, removed.scope_ref)
""")

_ADD_BUCKET_CHANGES = text("""
    INSERT INTO rating_bucket AS stored
    SELECT * FROM json_populate_recordset(NULL::rating_bucket, :rows)
    ON CONFLICT (scope, scope_ref, rating) DO UPDATE
    SET player_count = stored.player_count + excluded.player_count
""")


def load_stored_ratings(session: Session, keys: Collection[RatingKey]) -> dict[RatingKey, int]:
    """Return the ratings of those `keys` that have a row."""
    rows = session.execute(_LOAD_RATINGS, {"rows": encode_rows(key._asdict() for key in keys)})
    return {
        RatingKey(player_id, RatingScope(scope), scope_ref): rating
        for player_id, scope, scope_ref, rating in rows
        if rating is not None
    }


def add_increments(session: Session, increments: Mapping[RatingKey, RatingTotals]) -> None:
    """Add `increments` to the stored totals. Call it after the ledger write: it reads the form."""
    rows = session.execute(
        _ADD_INCREMENTS,
        {
            "rows": encode_rows(key._asdict() | vars(added) for key, added in increments.items()),
            "initial_rating": INITIAL_RATING,
            "recent_form_length": RECENT_FORM_LENGTH,
        },
    )
    bucket_changes: _BucketChanges = Counter()
    unplayed_rows = []
    for player_id, scope, scope_ref, rating, played, is_listed in rows:
        key = RatingKey(player_id, RatingScope(scope), scope_ref)
        if played == 0:
            unplayed_rows.append(key._asdict())
        if is_listed and played > 0:
            bucket_changes[scope, scope_ref, rating] += 1
        if is_listed and played - increments[key].played > 0:
            bucket_changes[scope, scope_ref, rating - increments[key].rating] -= 1
    if unplayed_rows:
        session.execute(_DELETE_RATINGS, {"rows": encode_rows(unplayed_rows)})
    _add_bucket_changes(session, bucket_changes)


def unlist_player(session: Session, player_id: UUID) -> None:
    rows = session.execute(
        update(PlayerRating)
        .where(PlayerRating.player_id == player_id, PlayerRating.is_listed)
        .values(is_listed=False)
        .returning(PlayerRating.scope, PlayerRating.scope_ref, PlayerRating.rating)
    )
    bucket_changes: _BucketChanges = Counter()
    for scope, scope_ref, rating in rows:
        bucket_changes[scope, scope_ref, rating] -= 1
    _add_bucket_changes(session, bucket_changes)


def _add_bucket_changes(session: Session, bucket_changes: _BucketChanges) -> None:
    rows = [
        {"scope": scope, "scope_ref": scope_ref, "rating": rating, "player_count": count_change}
        for (scope, scope_ref, rating), count_change in bucket_changes.items()
        if count_change
    ]
    if rows:
        session.execute(_ADD_BUCKET_CHANGES, {"rows": encode_rows(rows)})
