"""Detection of a match that two of its players have each logged."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from remontada.matches.access import select_slot_player_ids
from remontada.matches.errors import MatchDuplicateError
from remontada.matches.models import RESULT_STATUSES, Match, MatchPlayer
from remontada.matches.schemas import MatchResultInput
from remontada.matches.score import SetGames
from remontada.ratings.elo import TEAM_SIZE

DUPLICATE_WINDOW = timedelta(hours=3)

MATCH_ID_LOCK_CLASS = 1
LINEUP_LOCK_CLASS = 2

# Each team with its games per set. It is the same for both orientations of a match.
ResultFingerprint = frozenset[tuple[frozenset[UUID], tuple[int, ...]]]

_LOCK_QUERY = select(
    func.pg_advisory_xact_lock(MATCH_ID_LOCK_CLASS, func.hashtext(bindparam("match_id"))),
    func.pg_advisory_xact_lock(LINEUP_LOCK_CLASS, func.hashtext(bindparam("lineup"))),
)

_CANDIDATES_QUERY = (
    select(Match.id, Match.sets, select_slot_player_ids())
    .join(MatchPlayer, MatchPlayer.match_id == Match.id)
    .where(
        MatchPlayer.player_id == bindparam("logger_id"),
        MatchPlayer.played_at.between(bindparam("start_time"), bindparam("end_time")),
        Match.status.in_(RESULT_STATUSES),
        Match.logged_by_id != bindparam("logger_id"),
    )
)


def lock_submission(session: Session, *, match_id: UUID, player_ids: Sequence[UUID]) -> None:
    """Serialise submissions of one id or of the same four players, before any other lock.

    A row lock cannot do it: the match that a concurrent request inserts is not visible yet.
    """
    lineup = ",".join(sorted(map(str, player_ids)))
    session.execute(_LOCK_QUERY, {"match_id": str(match_id), "lineup": lineup})


def _build_fingerprint(player_ids: Sequence[UUID], sets: Sequence[SetGames]) -> ResultFingerprint:
    teams = (frozenset(player_ids[:TEAM_SIZE]), frozenset(player_ids[TEAM_SIZE:]))
    return frozenset(
        (team, tuple(games[team_index] for games in sets)) for team_index, team in enumerate(teams)
    )


def check_not_duplicate(session: Session, result: MatchResultInput, *, logger_id: UUID) -> None:
    if result.allow_duplicate:
        return
    candidates = session.execute(
        _CANDIDATES_QUERY,
        {
            "logger_id": logger_id,
            "start_time": result.played_at - DUPLICATE_WINDOW,
            "end_time": result.played_at + DUPLICATE_WINDOW,
        },
    )
    fingerprint = _build_fingerprint(result.get_player_ids(), result.get_score())
    for match_id, sets, player_ids in candidates:
        if _build_fingerprint(player_ids, [(a, b) for a, b in sets]) == fingerprint:
            raise MatchDuplicateError(details={"matchId": str(match_id)})
