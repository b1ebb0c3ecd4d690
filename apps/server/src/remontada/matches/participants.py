"""Who may play in a match, logged or scheduled."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from remontada.core.statements import build_ids_filter
from remontada.friendships.queries import filter_blocked_ids, filter_friend_ids
from remontada.leagues.memberships import filter_member_ids, filter_shared_league_ids
from remontada.matches.errors import PlayerNotEligibleError, PlayerNotMemberError
from remontada.players.models import Player, PlayerKind

_PLAYERS_OF_KIND_QUERY = select(Player.id).where(
    build_ids_filter(Player.id, "player_ids"), Player.kind == bindparam("kind")
)


def check_league_players(
    session: Session, *, league_id: UUID, player_ids: Collection[UUID]
) -> None:
    member_ids = filter_member_ids(session, league_id=league_id, player_ids=player_ids)
    if not member_ids.issuperset(player_ids):
        raise PlayerNotMemberError


def check_friendly_players(
    session: Session, *, player_id: UUID, other_ids: Collection[UUID]
) -> None:
    """Require unblocked accounts that are friends of `player_id` or share a league with them.

    Every refusal has the same error, so that a block is not revealed.
    """
    account_ids = filter_player_ids(session, other_ids, kind=PlayerKind.ACCOUNT)
    known_ids = filter_friend_ids(session, player_id=player_id, candidate_ids=account_ids)
    known_ids |= filter_shared_league_ids(session, player_id=player_id, candidate_ids=account_ids)
    known_ids -= filter_blocked_ids(session, player_id=player_id, candidate_ids=account_ids)
    if not known_ids.issuperset(other_ids):
        raise PlayerNotEligibleError


def filter_player_ids(
    session: Session, player_ids: Collection[UUID], *, kind: PlayerKind
) -> set[UUID]:
    parameters = {"player_ids": list(player_ids), "kind": kind}
    return set(session.scalars(_PLAYERS_OF_KIND_QUERY, parameters))
