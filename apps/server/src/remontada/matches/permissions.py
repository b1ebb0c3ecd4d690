"""What a player may do with a match. The services enforce it, and the views list it as actions."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from typing import Protocol
from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.orm import Session

from remontada.core.clock import get_current_time
from remontada.core.errors import ApiError
from remontada.core.statements import VIEWER_ID
from remontada.leagues.models import League, Season, SeasonStatus
from remontada.matches import errors
from remontada.matches.access import load_lineup
from remontada.matches.models import (
    UNRESOLVED_STATUSES,
    InvitationResponse,
    Match,
    MatchStatus,
)
from remontada.matches.schemas import MatchAction
from remontada.ratings.elo import SLOT_COUNT, is_team_a_slot

LATE_DISPUTE_PERIOD = timedelta(days=14)

_IS_LEAGUE_ADMIN = exists().where(
    League.id == bindparam("league_id"), League.deleted_at.is_(None), League.admin_id == VIEWER_ID
)
_IS_SEASON_CLOSED = exists().where(
    Season.id == bindparam("season_id"), Season.status == SeasonStatus.CLOSED
)
_ACCESS_QUERY = select(_IS_LEAGUE_ADMIN, _IS_SEASON_CLOSED)


class LineupEntry(Protocol):
    """A MatchPlayer, or a row with its columns."""

    @property
    def player_id(self) -> UUID: ...
    @property
    def slot(self) -> int: ...
    @property
    def response(self) -> InvitationResponse: ...


@dataclass(frozen=True)
class MatchAccess:
    """A match as it relates to one player."""

    match: Match
    lineup: Sequence[LineupEntry]
    player_id: UUID
    is_league_admin: bool
    is_season_closed: bool

    @property
    def response(self) -> InvitationResponse | None:
        return next((row.response for row in self.lineup if row.player_id == self.player_id), None)

    @property
    def is_playing(self) -> bool:
        return self.response not in (None, InvitationResponse.DECLINED)

    @property
    def is_logger(self) -> bool:
        return self.match.logged_by_id == self.player_id

    @property
    def is_organiser(self) -> bool:
        return self.match.organiser_id == self.player_id

    @property
    def player_ids(self) -> list[UUID]:
        return [row.player_id for row in self.lineup]

    @property
    def is_opponent(self) -> bool:
        return self.player_id in find_opponent_ids(self.player_ids, self.match.logged_by_id)

    @property
    def open_slot_count(self) -> int:
        declined = InvitationResponse.DECLINED
        return SLOT_COUNT - sum(row.response is not declined for row in self.lineup)


def load_match_access(session: Session, match: Match, player_id: UUID) -> MatchAccess:
    parameters = {
        "league_id": match.league_id,
        "season_id": match.season_id,
        "viewer_id": player_id,
    }
    is_league_admin, is_closed = session.execute(_ACCESS_QUERY, parameters).one()
    return MatchAccess(
        match=match,
        lineup=load_lineup(session, match.id),
        player_id=player_id,
        is_league_admin=is_league_admin,
        is_season_closed=is_closed,
    )


def is_season_closed(session: Session, match: Match) -> bool:
    return session.execute(select(_IS_SEASON_CLOSED), {"season_id": match.season_id}).scalar_one()


def find_opponent_ids(player_ids: Sequence[UUID], logger_id: UUID | None) -> list[UUID]:
    """Return the team that faces `logger_id`. `player_ids` is a full lineup in slot order."""
    if logger_id is None or logger_id not in player_ids:
        return []
    is_logger_in_team_a = is_team_a_slot(player_ids.index(logger_id))
    return [
        player_id
        for slot, player_id in enumerate(player_ids)
        if is_team_a_slot(slot) != is_logger_in_team_a
    ]


def find_answer_error(access: MatchAccess) -> ApiError | None:
    """Return why the player can neither confirm nor dispute the match."""
    if access.match.status is MatchStatus.SCHEDULED:
        return errors.MatchWithoutResultError()
    if not access.is_opponent:
        return errors.OpponentRequiredError()
    if access.match.status is MatchStatus.CANCELLED:
        return errors.MatchCancelledError()
    return None


def find_late_dispute_error(access: MatchAccess) -> ApiError | None:
    """Return why a confirmed match can no longer be disputed."""
    match = access.match
    if not match.is_auto_confirmed or match.confirmed_at is None:
        return errors.MatchConfirmedError()
    if access.is_season_closed:
        return errors.SeasonFrozenError()
    if get_current_time() > match.confirmed_at + LATE_DISPUTE_PERIOD:
        return errors.DisputeExpiredError(limit=LATE_DISPUTE_PERIOD.days)
    return None


def is_deletion_allowed(access: MatchAccess) -> bool:
    """Return whether the player's role allows the deletion. A closed season still prevents it."""
    match access.match.status:
        case MatchStatus.SCHEDULED:
            return access.is_organiser or access.is_league_admin
        case MatchStatus.PENDING:
            return access.is_logger
        case MatchStatus.DISPUTED:
            return access.is_logger or access.is_league_admin
        case MatchStatus.CONFIRMED:
            return access.is_league_admin
        case MatchStatus.CANCELLED:
            return access.is_logger or access.is_organiser or access.is_league_admin


def is_frozen(access: MatchAccess) -> bool:
    return access.match.status is MatchStatus.CONFIRMED and access.is_season_closed


def list_actions(access: MatchAccess, *, is_league_member: bool) -> list[MatchAction]:
    if access.match.status is MatchStatus.CANCELLED:
        return []
    if access.match.status is MatchStatus.SCHEDULED:
        permissions = _get_schedule_permissions(access, is_league_member=is_league_member)
    else:
        permissions = _get_result_permissions(access)
    return [action for action, is_allowed in permissions.items() if is_allowed]


def _get_result_permissions(access: MatchAccess) -> dict[MatchAction, bool]:
    status = access.match.status
    is_pending = status is MatchStatus.PENDING
    is_disputable = is_pending or (
        status is MatchStatus.CONFIRMED and find_late_dispute_error(access) is None
    )
    return {
        MatchAction.CONFIRM: is_pending and access.is_opponent,
        MatchAction.DISPUTE: is_disputable and access.is_opponent,
        MatchAction.EDIT: access.is_logger and status in UNRESOLVED_STATUSES,
        MatchAction.DELETE: is_deletion_allowed(access) and not is_frozen(access),
    }


def _get_schedule_permissions(
    access: MatchAccess, *, is_league_member: bool
) -> dict[MatchAction, bool]:
    scheduled_at = access.match.scheduled_at
    is_upcoming = scheduled_at is not None and scheduled_at > get_current_time()
    is_manager = is_deletion_allowed(access)
    has_answer_to_give = access.response in (
        InvitationResponse.INVITED,
        InvitationResponse.DECLINED,
    )
    is_slot_available = is_league_member and access.open_slot_count > 0
    return {
        MatchAction.ACCEPT: is_upcoming and has_answer_to_give,
        MatchAction.DECLINE: is_upcoming and access.is_playing and not access.is_organiser,
        MatchAction.TAKE_SLOT: is_upcoming and is_slot_available and access.response is None,
        MatchAction.RESCHEDULE: is_manager,
        MatchAction.CANCEL: is_manager,
        MatchAction.CONVERT: access.is_playing,
    }
