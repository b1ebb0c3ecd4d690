"""Logging a result, converting a scheduled match into one, and resubmitting one."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, insert
from sqlalchemy.orm import Session

from remontada.auth.dependencies import RequestContext
from remontada.core.clock import get_current_time
from remontada.core.rate_limits import LOGGED_MATCH_QUOTA, consume_quota
from remontada.matches import errors
from remontada.matches.access import get_visible_match, lock_match
from remontada.matches.announcements import notify_players, publish_match_event
from remontada.matches.confirmation import count_result
from remontada.matches.duplicates import check_not_duplicate, lock_submission
from remontada.matches.models import InvitationResponse, Match, MatchPlayer, MatchStatus
from remontada.matches.permissions import find_opponent_ids, load_match_access
from remontada.matches.rating import build_rated_match, choose_scopes
from remontada.matches.schemas import (
    LogMatchRequest,
    MatchPreview,
    MatchResultInput,
    ResubmitMatchRequest,
)
from remontada.matches.validation import ResultContext, check_played_at, validate_result
from remontada.notifications.events import EventType, RealtimeEvent, publish_event
from remontada.notifications.models import NotificationKind
from remontada.notifications.service import resolve_notifications
from remontada.ratings.explanations import project_scope_ratings
from remontada.ratings.scopes import RatingScope
from remontada.reminders.service import cancel_match_reminders

AUTO_CONFIRM_DELAY = timedelta(hours=72)


def log_match(context: RequestContext, request: LogMatchRequest) -> Match:
    session, logger_id = context.session, context.player_id
    lock_submission(session, match_id=request.id, player_ids=request.get_player_ids())
    match = session.get(Match, request.id)
    if match is not None:
        # A resend skips validation: the first attempt was valid, whatever has changed since.
        if match.logged_by_id == logger_id:
            return match
        _check_convertible(session, match, logger_id)

    check_played_at(request.played_at)
    result_context = validate_result(session, request, logger_id=logger_id, should_lock=True)
    check_not_duplicate(session, request, logger_id=logger_id)
    consume_quota(session, context.settings, LOGGED_MATCH_QUOTA, logger_id)

    previous_player_ids: list[UUID] = []
    if match is None:
        match = Match(id=request.id, created_at=get_current_time())
    else:
        # The match's row lock follows the league's, so a cancellation may have come in between.
        lock_match(session, match)
        _check_convertible(session, match, logger_id)
        cancel_match_reminders(session, match_id=match.id)
        previous_player_ids = _clear_lineup(session, match)
    _store_result(session, match, request, result_context, logger_id=logger_id)
    _announce_result(session, match, request, result_context, previous_player_ids)
    return match


def resubmit_match(
    session: Session, request: ResubmitMatchRequest, *, match_id: UUID, logger_id: UUID
) -> Match:
    lock_submission(session, match_id=match_id, player_ids=request.get_player_ids())
    match = get_visible_match(session, match_id=match_id, player_id=logger_id)
    _check_editable(match, logger_id, request.revision)
    # A result that was logged in time stays editable after its date passes the age limit.
    if request.played_at != match.played_at:
        check_played_at(request.played_at)
    result_context = validate_result(session, request, logger_id=logger_id, should_lock=True)
    check_not_duplicate(session, request, logger_id=logger_id)

    # The match's row lock follows the league's, so a confirmation may have come in between.
    lock_match(session, match)
    _check_editable(match, logger_id, request.revision)
    previous_player_ids = _clear_lineup(session, match)
    match.revision += 1
    _store_result(session, match, request, result_context, logger_id=logger_id)
    _announce_result(session, match, request, result_context, previous_player_ids)
    return match


def preview_match(session: Session, result: MatchResultInput, *, logger_id: UUID) -> MatchPreview:
    check_played_at(result.played_at)
    result_context = validate_result(session, result, logger_id=logger_id, should_lock=False)
    unsaved_match = Match(id=uuid4(), created_at=get_current_time())
    _copy_result(unsaved_match, result, result_context)
    scopes = (
        [RatingScope.SEASON]
        if result_context.confirms_immediately
        else choose_scopes(unsaved_match, is_season_closed=False)
    )
    rated_match = build_rated_match(unsaved_match, result.get_player_ids(), scopes)
    return MatchPreview(
        category=result_context.category,
        rating_scopes=project_scope_ratings(session, rated_match),
        confirms_immediately=result_context.confirms_immediately,
    )


def _check_convertible(session: Session, match: Match, logger_id: UUID) -> None:
    if match.status is MatchStatus.CANCELLED:
        raise errors.MatchCancelledError
    if match.status is not MatchStatus.SCHEDULED:
        raise errors.MatchDuplicateError(details={"matchId": str(match.id)})
    if not load_match_access(session, match, logger_id).is_playing:
        get_visible_match(session, match_id=match.id, player_id=logger_id)
        raise errors.ParticipantRequiredError


def _check_editable(match: Match, logger_id: UUID, revision: int) -> None:
    if match.logged_by_id != logger_id:
        raise errors.LoggerRequiredError
    if match.status is MatchStatus.CANCELLED:
        raise errors.MatchCancelledError
    if match.status is MatchStatus.CONFIRMED:
        raise errors.MatchConfirmedError
    if match.revision != revision:
        raise errors.StaleRevisionError


def _clear_lineup(session: Session, match: Match) -> list[UUID]:
    """Remove the match's players, resolve their notifications of it, and return their ids."""
    resolve_notifications(session, match_id=match.id)
    return list(
        session.scalars(
            delete(MatchPlayer)
            .where(MatchPlayer.match_id == match.id)
            .returning(MatchPlayer.player_id)
        )
    )


def _copy_result(match: Match, result: MatchResultInput, result_context: ResultContext) -> None:
    match.league_id = result_context.league_id
    match.category = result_context.category
    match.season_id = result.season_id
    match.club_id = result.club_id
    match.played_at = result.played_at
    match.set_score(result.get_score())


def _store_result(
    session: Session,
    match: Match,
    result: MatchResultInput,
    result_context: ResultContext,
    *,
    logger_id: UUID,
) -> None:
    if match.league_id not in (None, result_context.league_id):
        # For the members of the league that the match leaves, it no longer exists.
        publish_match_event(session, match, EventType.MATCH_DELETED, [])
    _copy_result(match, result, result_context)
    match.status = MatchStatus.PENDING
    match.logged_by_id = logger_id
    match.auto_confirms_at = get_current_time() + AUTO_CONFIRM_DELAY
    match.disputed_by_id = None
    match.dispute_reason = None
    session.add(match)
    session.flush()
    session.connection().execute(
        insert(MatchPlayer),
        [
            {
                "match_id": match.id,
                "slot": slot,
                "player_id": player_id,
                "response": InvitationResponse.ACCEPTED,
                "played_at": result.played_at,
            }
            for slot, player_id in enumerate(result.get_player_ids())
        ],
    )


def _announce_result(
    session: Session,
    match: Match,
    result: MatchResultInput,
    result_context: ResultContext,
    previous_player_ids: list[UUID],
) -> None:
    """Ask the opponents to confirm, or confirm at once when they are guests."""
    player_ids = result.get_player_ids()
    if result_context.confirms_immediately:
        count_result(session, match, player_ids, [RatingScope.SEASON], actor_id=match.logged_by_id)
    else:
        notify_players(
            session,
            match,
            NotificationKind.MATCH_PENDING,
            recipient_ids=find_opponent_ids(player_ids, match.logged_by_id),
            actor_id=match.logged_by_id,
        )
        publish_match_event(session, match, EventType.MATCH_PENDING, player_ids)
    if replaced_ids := set(previous_player_ids) - set(player_ids):
        event = RealtimeEvent(type=EventType.MATCH_DELETED, match_id=match.id)
        publish_event(session, event, replaced_ids)
