"""Bulk reads and writes of the rating_change table."""

from collections.abc import Collection, Iterable, Iterator, Mapping, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import TextClause, text
from sqlalchemy.orm import Session

from remontada.ratings.bulk import encode_rows
from remontada.ratings.elo import MatchResult, get_slot_sign, is_team_a_slot
from remontada.ratings.replay import EntryState, LedgerEntry, OrderKey, RatingKey
from remontada.ratings.scopes import RatingScope

# Turns the (match_id, scope) pairs of `selected` into one row each. Slot 0 carries team A's values.
_SELECT_ENTRIES = """
    SELECT first.played_at, first.match_created_at, first.match_id, first.scope, first.scope_ref,
           first.is_win, first.game_difference, first.delta, slots.player_ids, slots.ratings
    FROM selected
    JOIN rating_change AS first
      ON (first.match_id, first.scope, first.slot) = (selected.match_id, selected.scope, 0)
    CROSS JOIN LATERAL (
        SELECT array_agg(player_id::text ORDER BY slot) AS player_ids,
               array_agg(rating_before ORDER BY slot) AS ratings
        FROM rating_change
        WHERE (match_id, scope) = (selected.match_id, selected.scope)
    ) AS slots
"""


def _build_entries_query(selection: str) -> TextClause:
    return text(selection + _SELECT_ENTRIES)


_LOAD_MATCH_ENTRIES = _build_entries_query("""
    WITH selected AS (
        SELECT match_id, scope FROM rating_change WHERE match_id = ANY(:match_ids) AND slot = 0
    )
""")

_LOAD_PLAYER_ENTRIES = _build_entries_query("""
    WITH selected AS (
        SELECT match_id, scope FROM rating_change WHERE player_id = :player_id AND scope <> 'season'
    )
""")

_LOAD_LATER_ENTRIES = _build_entries_query("""
    WITH selected AS (
        SELECT later.match_id, later.scope
        FROM json_populate_recordset(NULL::rating_change, :rows) AS requested
        JOIN rating_change AS later
          ON (later.player_id, later.scope, later.scope_ref)
             = (requested.player_id, requested.scope, requested.scope_ref)
         AND later.played_at >= :start_time
        EXCEPT
        SELECT match_id, scope FROM json_populate_recordset(NULL::rating_change, :excluded)
    )
""")

_DELETE_ENTRIES = text("""
    DELETE FROM rating_change AS stored
    USING json_populate_recordset(NULL::rating_change, :rows) AS removed
    WHERE (stored.match_id, stored.scope) = (removed.match_id, removed.scope)
""")

_INSERT_ENTRIES = text("""
    INSERT INTO rating_change SELECT * FROM json_populate_recordset(NULL::rating_change, :rows)
""")

# A replay never changes who won, so deltas of equal size are equal.
_UPDATE_ENTRIES = text("""
    UPDATE rating_change AS stored
    SET rating_before = changed.ratings[stored.slot + 1],
        delta = CASE WHEN stored.slot < 2 THEN changed.delta ELSE -changed.delta END
    FROM jsonb_to_recordset(:rows) AS changed(match_id uuid, scope text, ratings int[], delta int)
    WHERE (stored.match_id, stored.scope) = (changed.match_id, changed.scope)
      AND (stored.rating_before <> changed.ratings[stored.slot + 1]
           OR abs(stored.delta) <> abs(changed.delta))
""")


def load_match_entries(session: Session, match_ids: Collection[UUID]) -> list[LedgerEntry]:
    return _load_entries(session, _LOAD_MATCH_ENTRIES, {"match_ids": list(match_ids)})


def load_player_entries(session: Session, player_id: UUID) -> list[LedgerEntry]:
    """Return the player's entries in the global and category scopes."""
    return _load_entries(session, _LOAD_PLAYER_ENTRIES, {"player_id": player_id})


def load_later_entries(
    session: Session,
    keys: Collection[RatingKey],
    start_time: datetime,
    *,
    excluded: Iterable[LedgerEntry],
) -> list[LedgerEntry]:
    """Return the entries of each player and scope in `keys`, from `start_time` onwards."""
    parameters = {
        "rows": encode_rows(key._asdict() for key in keys),
        "start_time": start_time,
        "excluded": encode_rows(map(_build_identity_row, excluded)),
    }
    return _load_entries(session, _LOAD_LATER_ENTRIES, parameters)


def write_entries(session: Session, entries: Sequence[LedgerEntry]) -> None:
    """Delete, insert or overwrite each entry according to its state."""
    removed_rows = [
        _build_identity_row(entry) for entry in entries if entry.state is EntryState.REMOVED
    ]
    added_rows = [
        row for entry in entries if entry.state is EntryState.ADDED for row in _build_rows(entry)
    ]
    changed_rows = [
        {
            **_build_identity_row(entry),
            "ratings": entry.ratings_before,
            "delta": entry.team_a_delta,
        }
        for entry in entries
        if entry.state is EntryState.STORED
    ]
    if removed_rows:
        session.execute(_DELETE_ENTRIES, {"rows": encode_rows(removed_rows)})
    if added_rows:
        session.execute(_INSERT_ENTRIES, {"rows": encode_rows(added_rows)})
    if changed_rows:
        session.execute(_UPDATE_ENTRIES, {"rows": encode_rows(changed_rows)})


def _load_entries(
    session: Session, query: TextClause, parameters: Mapping[str, object]
) -> list[LedgerEntry]:
    entries = []
    for row in session.execute(query, parameters):
        played_at, created_at, match_id, scope_name, scope_ref = row[:5]
        is_team_a_winner, game_difference, team_a_delta, player_ids, ratings = row[5:]
        scope = RatingScope(scope_name)
        entries.append(
            LedgerEntry(
                order_key=OrderKey(played_at, created_at, match_id),
                rating_keys=[RatingKey(player_id, scope, scope_ref) for player_id in player_ids],
                result=MatchResult(is_team_a_winner, game_difference),
                state=EntryState.STORED,
                ratings_before=ratings,
                team_a_delta=team_a_delta,
            )
        )
    return entries


def _build_identity_row(entry: LedgerEntry) -> dict[str, object]:
    return {"match_id": entry.order_key.match_id, "scope": entry.rating_keys[0].scope}


def _build_rows(entry: LedgerEntry) -> Iterator[dict[str, object]]:
    for slot, key in enumerate(entry.rating_keys):
        yield {
            **key._asdict(),
            "match_id": entry.order_key.match_id,
            "slot": slot,
            "played_at": entry.order_key.played_at,
            "match_created_at": entry.order_key.created_at,
            "is_win": entry.result.is_team_a_winner == is_team_a_slot(slot),
            "game_difference": get_slot_sign(slot) * entry.result.game_difference,
            "rating_before": entry.ratings_before[slot],
            "delta": get_slot_sign(slot) * entry.team_a_delta,
        }
