"""The engine without the API, on histories where a change takes many matches to reach a player."""

from datetime import timedelta
from random import Random
from uuid import uuid4

import pytest
from sqlalchemy import text

from remontada.core.clock import get_current_time
from remontada.matches.models import Match, MatchPlayer, MatchStatus
from remontada.matches.rating import build_rated_match
from remontada.players.models import Player
from remontada.ratings.engine import apply_matches, remove_matches
from remontada.ratings.scopes import Category
from tests.support.database import record_queries
from tests.support.replay_oracle import assert_ratings_match_replay

PLAYER_COUNT = 60
NEIGHBOUR_COUNT = 7

# xmin is the transaction that wrote the row.
WRITTEN_PLAYERS_QUERY = "SELECT player_id FROM player_rating WHERE xmin = pg_current_xact_id()::xid"


@pytest.fixture
def player_ids(session_factory):
    ids = [uuid4() for _ in range(PLAYER_COUNT)]
    with session_factory.begin() as session:
        session.add_all(Player(id=player_id) for player_id in ids)
    return ids


def add_matches(session, random, player_ids, match_count):
    """Confirm random friendlies, each among players who are close in `player_ids`."""
    now = get_current_time()
    lineups = {}
    for _ in range(match_count):
        match = Match(
            id=uuid4(),
            status=MatchStatus.CONFIRMED,
            category=Category.OPEN,
            created_at=now - timedelta(seconds=random.random()),
            played_at=now - timedelta(days=random.randrange(100)),
            counted_scopes=["global", "category"],
        )
        match.set_score([(6, random.randrange(5))])
        start = random.randrange(len(player_ids) - NEIGHBOUR_COUNT + 1)
        lineups[match] = random.sample(player_ids[start : start + NEIGHBOUR_COUNT], 4)
    session.add_all(lineups)
    session.flush()
    session.add_all(
        MatchPlayer(match_id=match.id, slot=slot, player_id=player_id)
        for match, lineup in lineups.items()
        for slot, player_id in enumerate(lineup)
    )
    apply_matches(session, [build_rated_match(match, lineup) for match, lineup in lineups.items()])
    return [match.id for match in lineups]


def delete_matches(session, match_ids):
    remove_matches(session, match_ids)
    for match_id in match_ids:
        session.get(Match, match_id).status = MatchStatus.CANCELLED


def test_insertions_and_removals_equal_a_full_replay(session_factory, player_ids):
    random = Random(1)
    with session_factory.begin() as session:
        match_ids = add_matches(session, random, player_ids, 200)

    for batch_size in (1, 1, 1, 2, 5, 20):
        with session_factory.begin() as session:
            add_matches(session, random, player_ids, batch_size)
            delete_matches(session, [match_ids.pop() for _ in range(batch_size)])
        assert_ratings_match_replay(session_factory)


def test_query_count_does_not_grow_with_the_batch(session_factory, engine, player_ids):
    def count_statements(group_ids, match_count):
        with session_factory.begin() as session, record_queries(engine) as statements:
            add_matches(session, Random(1), group_ids, match_count)
        return len(statements)

    assert count_statements(player_ids[:30], 2) == count_statements(player_ids[30:], 100)


def test_replay_leaves_unconnected_players_unwritten(session_factory, player_ids):
    with session_factory.begin() as session:
        match_ids = add_matches(session, Random(1), player_ids[:30], 20)
        add_matches(session, Random(2), player_ids[30:], 20)

    with session_factory.begin() as session:
        delete_matches(session, match_ids[:1])
        written_ids = set(session.scalars(text(WRITTEN_PLAYERS_QUERY)))

    assert written_ids
    assert written_ids.isdisjoint(player_ids[30:])
