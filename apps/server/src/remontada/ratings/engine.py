"""Every write to the ratings. Callers hold the rating lock (`acquire_rating_lock`).

Invariant: each scope equals a replay, from the initial rating, of the matches that count in it,
ordered by (played_at, created_at, id).
"""

from collections.abc import Collection, Iterable, Sequence
from dataclasses import replace
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from remontada.ratings import ledger, totals
from remontada.ratings.models import PlayerRating, RatingChange
from remontada.ratings.replay import (
    EntryState,
    LedgerEntry,
    RatedMatch,
    RatingKey,
    ReplayOutcome,
    build_added_entries,
    replay_entries,
)
from remontada.ratings.scopes import RatingScope


def apply_matches(session: Session, matches: Iterable[RatedMatch]) -> None:
    """Count `matches` in their scopes, and re-rate the later matches that they affect."""
    _rewrite_history(session, added=build_added_entries(matches), removed=[])


def remove_matches(session: Session, match_ids: Collection[UUID]) -> None:
    """Reverse the matches in every scope, and re-rate the later matches that they affected."""
    _rewrite_history(session, added=[], removed=ledger.load_match_entries(session, match_ids))


def reassign_player(session: Session, *, source_id: UUID, target_id: UUID) -> None:
    """Make the history of `source_id` that of `target_id`.

    The two share no match and no season, so seasons change only the player id. The global and
    category histories interleave, so they are replayed.
    """
    for model in (RatingChange, PlayerRating):
        session.execute(
            update(model)
            .where(model.player_id == source_id, model.scope == RatingScope.SEASON)
            .values(player_id=target_id)
        )
    source_entries = ledger.load_player_entries(session, source_id)
    renamed_ids = {str(source_id): str(target_id)}
    target_entries = [
        LedgerEntry(
            order_key=entry.order_key,
            rating_keys=[
                key._replace(player_id=renamed_ids.get(key.player_id, key.player_id))
                for key in entry.rating_keys
            ],
            result=entry.result,
            state=EntryState.ADDED,
        )
        for entry in source_entries
    ]
    _rewrite_history(session, added=target_entries, removed=source_entries)


def withdraw_player(session: Session, player_id: UUID) -> None:
    """Take the player out of the all-players rankings. The history stays, for later replays."""
    totals.unlist_player(session, player_id)


def _rewrite_history(
    session: Session, *, added: Sequence[LedgerEntry], removed: Sequence[LedgerEntry]
) -> None:
    if not added and not removed:
        return
    # Textual statements do not trigger an autoflush, and the ledger references the match rows.
    session.flush()
    removed = [replace(entry, state=EntryState.REMOVED) for entry in removed]
    outcome = _replay_transitively(session, added=added, removed=removed)
    ledger.write_entries(session, [*removed, *outcome.changed_entries])
    totals.add_increments(session, outcome.increments)


def _replay_transitively(
    session: Session, *, added: Sequence[LedgerEntry], removed: Sequence[LedgerEntry]
) -> ReplayOutcome:
    """Load the later matches of the players whom the replay reaches, until it reaches no more.

    Each round is one query. The latest match of its four players needs a single, empty round.
    """
    missing_keys = {key for entry in [*added, *removed] for key in entry.rating_keys}
    start_time = min(entry.order_key.played_at for entry in [*added, *removed])
    stored_ratings = totals.load_stored_ratings(session, missing_keys) if added else {}
    loaded_entries = list(removed)
    loaded_keys: set[RatingKey] = set()
    while True:
        loaded_entries += ledger.load_later_entries(
            session, missing_keys, start_time, excluded=loaded_entries
        )
        loaded_keys |= missing_keys
        outcome = replay_entries([*loaded_entries, *added], stored_ratings)
        missing_keys = outcome.reached_at.keys() - loaded_keys
        if not missing_keys:
            return outcome
        # The outcome is exact up to this time, so no later round can reach a player before it.
        start_time = min(outcome.reached_at[key] for key in missing_keys)
