"""The replay of a part of the ledger, in memory.

A replay tracks each player's offset: the correct rating minus the stored one at the same point
in time. A match whose four offsets are zero keeps its stored values, so the work is proportional
to the matches that change.
"""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from enum import Enum, auto
from operator import add
from typing import NamedTuple
from uuid import UUID

from remontada.ratings.elo import (
    INITIAL_RATING,
    MatchResult,
    calculate_team_a_delta,
    get_slot_sign,
    is_team_a_slot,
)
from remontada.ratings.scopes import RatingScope, ScopeKey


class RatingKey(NamedTuple):
    """The primary key of a player_rating row."""

    # Text, because a replay hashes each key many times and UUID implements its hash in Python.
    player_id: str
    scope: RatingScope
    scope_ref: str


class OrderKey(NamedTuple):
    """A match's position in the replay."""

    played_at: datetime
    created_at: datetime
    match_id: UUID


@dataclass(frozen=True, slots=True)
class RatedMatch:
    """A confirmed match as the engine sees it. `player_ids` is in slot order."""

    order_key: OrderKey
    player_ids: Sequence[UUID]
    result: MatchResult
    scope_keys: Sequence[ScopeKey]


class EntryState(Enum):
    STORED = auto()
    ADDED = auto()
    REMOVED = auto()


@dataclass(slots=True)
class LedgerEntry:
    """One match in one scope, with the ratings and the delta that the ledger holds for it."""

    order_key: OrderKey
    rating_keys: Sequence[RatingKey]
    result: MatchResult
    state: EntryState
    ratings_before: Sequence[int] = ()
    team_a_delta: int = 0


@dataclass
class RatingTotals:
    rating: int = 0
    played: int = 0
    won: int = 0
    game_difference: int = 0

    def count_match(self, result: MatchResult, slot: int, match_count: int = 1) -> None:
        """Add a match to the totals, or subtract it when `match_count` is -1."""
        self.played += match_count
        self.won += match_count * (result.is_team_a_winner == is_team_a_slot(slot))
        self.game_difference += match_count * get_slot_sign(slot) * result.game_difference


@dataclass
class ReplayOutcome:
    # The entries to insert or overwrite, with their correct values.
    changed_entries: list[LedgerEntry] = field(default_factory=list)
    # What to add to the stored totals of each player whom the replay reached.
    increments: dict[RatingKey, RatingTotals] = field(
        default_factory=lambda: defaultdict(RatingTotals)
    )
    # When the replay first reached each of those players.
    reached_at: dict[RatingKey, datetime] = field(default_factory=dict)


def build_added_entries(matches: Iterable[RatedMatch]) -> list[LedgerEntry]:
    return [
        LedgerEntry(
            order_key=match.order_key,
            rating_keys=[RatingKey(str(player_id), *scope_key) for player_id in match.player_ids],
            result=match.result,
            state=EntryState.ADDED,
        )
        for match in matches
        for scope_key in match.scope_keys
    ]


def replay_entries(
    entries: Iterable[LedgerEntry], stored_ratings: Mapping[RatingKey, int]
) -> ReplayOutcome:
    """Recompute `entries` in match order.

    The outcome is exact when `entries` holds every match that each reached player has played
    since `reached_at`. `stored_ratings` needs only the players of the added entries.
    """
    timeline = sorted(entries, key=lambda entry: entry.order_key)
    _fill_added_entries(timeline, stored_ratings)
    outcome = ReplayOutcome()
    for entry in timeline:
        _replay_entry(entry, outcome)
    return outcome


def simulate_season(
    matches: Iterable[tuple[Sequence[UUID], MatchResult]],
) -> dict[UUID, RatingTotals]:
    """Return the totals after `matches`, given in replay order, from the initial rating."""
    totals: dict[UUID, RatingTotals] = defaultdict(lambda: RatingTotals(rating=INITIAL_RATING))
    for player_ids, result in matches:
        ratings = [totals[player_id].rating for player_id in player_ids]
        team_a_delta = calculate_team_a_delta(ratings, result)
        for slot, player_id in enumerate(player_ids):
            totals[player_id].rating += get_slot_sign(slot) * team_a_delta
            totals[player_id].count_match(result, slot)
    return dict(totals)


def _fill_added_entries(
    timeline: Sequence[LedgerEntry], stored_ratings: Mapping[RatingKey, int]
) -> None:
    """Give each added entry the stored ratings at its position, walking back from the present."""
    ratings = dict(stored_ratings)
    for entry in reversed(timeline):
        if entry.state is EntryState.ADDED:
            entry.ratings_before = [ratings.get(key, INITIAL_RATING) for key in entry.rating_keys]
        else:
            ratings.update(zip(entry.rating_keys, entry.ratings_before, strict=True))


def _replay_entry(entry: LedgerEntry, outcome: ReplayOutcome) -> None:
    increments = outcome.increments
    offsets = [increments[key].rating if key in increments else 0 for key in entry.rating_keys]
    is_stored = entry.state is EntryState.STORED
    if is_stored and not any(offsets):
        return

    team_a_delta = 0
    if entry.state is not EntryState.REMOVED:
        ratings = list(map(add, entry.ratings_before, offsets))
        team_a_delta = calculate_team_a_delta(ratings, entry.result)
        outcome.changed_entries.append(
            LedgerEntry(
                entry.order_key, entry.rating_keys, entry.result, entry.state, ratings, team_a_delta
            )
        )
    if is_stored and team_a_delta == entry.team_a_delta:
        return

    for slot, key in enumerate(entry.rating_keys):
        outcome.reached_at.setdefault(key, entry.order_key.played_at)
        increments[key].rating += get_slot_sign(slot) * (team_a_delta - entry.team_a_delta)
        if not is_stored:
            match_count = 1 if entry.state is EntryState.ADDED else -1
            increments[key].count_match(entry.result, slot, match_count)
