"""Scheduling a match, and the organiser's changes to it."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from remontada.auth.dependencies import RequestContext
from remontada.clubs.summaries import require_club
from remontada.core.clock import get_current_time
from remontada.core.rate_limits import SCHEDULED_MATCH_QUOTA, consume_quota
from remontada.friendships.queries import filter_blocked_ids
from remontada.leagues.access import LeagueLock, get_member_league
from remontada.matches.access import lock_visible_match
from remontada.matches.announcements import notify_players
from remontada.matches.models import InvitationResponse, Match, MatchPlayer, MatchStatus
from remontada.matches.participants import (
    check_friendly_players,
    check_league_players,
    filter_player_ids,
)
from remontada.matches.permissions import load_match_access
from remontada.notifications.models import NotificationKind
from remontada.notifications.service import resolve_notifications
from remontada.players.models import PlayerKind
from remontada.ratings.scopes import Category
from remontada.scheduling import errors
from remontada.scheduling.lineup import filter_attending, propagate_schedule_change
from remontada.scheduling.schemas import ScheduleMatchRequest, ScheduleRequest

MIN_PLAYER_COUNT = 2
MAX_DAYS_AHEAD = 365


def lock_scheduled_match(context: RequestContext, *, match_id: UUID) -> Match:
    match = lock_visible_match(context.session, match_id=match_id, player_id=context.player_id)
    if match.status is not MatchStatus.SCHEDULED:
        raise errors.MatchNotScheduledError
    return match


def schedule_match(context: RequestContext, *, request: ScheduleMatchRequest) -> Match:
    """Create the match. A retry with the same id returns the stored one, before any validation."""
    session = context.session
    if stored_match := _find_own_match(context, request.id):
        return stored_match
    category = Category.OPEN
    if request.league_id is not None:
        category = get_member_league(
            session,
            league_id=request.league_id,
            player_id=context.player_id,
            lock=LeagueLock.SHARED,
        ).category
    _check_time(request.scheduled_at)
    require_club(session, request.club_id)
    if len(_get_slots(request, organiser_id=context.player_id)) < MIN_PLAYER_COUNT:
        raise errors.TooFewPlayersError(limit=MIN_PLAYER_COUNT)

    match = session.scalar(
        insert(Match)
        .values(
            id=request.id,
            status=MatchStatus.SCHEDULED,
            league_id=request.league_id,
            category=category,
            club_id=request.club_id,
            created_at=get_current_time(),
            scheduled_at=request.scheduled_at,
            organiser_id=context.player_id,
        )
        .on_conflict_do_nothing()
        .returning(Match)
    )
    if match is None:
        # A concurrent retry has stored it since the first look-up.
        return schedule_match(context, request=request)
    consume_quota(session, context.settings, SCHEDULED_MATCH_QUOTA, context.player_id)
    _replace_lineup(context, match, request, kept_responses={})
    propagate_schedule_change(session, match)
    return match


def update_scheduled_match(
    context: RequestContext, *, match: Match, request: ScheduleRequest
) -> None:
    """Set the time, club and players. Players who stay keep their response."""
    session = context.session
    access = load_match_access(session, match, context.player_id)
    if not (access.is_organiser or access.is_league_admin):
        raise errors.OrganiserRequiredError
    if request.scheduled_at != match.scheduled_at:
        _check_time(request.scheduled_at)
    require_club(session, request.club_id)

    previous_ids = access.player_ids
    responses = {entry.player_id: entry.response for entry in filter_attending(access.lineup)}
    _replace_lineup(context, match, request, kept_responses=responses)
    dropped_ids = responses.keys() - request.player_ids
    resolve_notifications(session, match_id=match.id, recipient_ids=dropped_ids)
    notify_players(
        session,
        match,
        NotificationKind.MATCH_REPLACED,
        recipient_ids=dropped_ids,
        actor_id=context.player_id,
    )

    if (request.scheduled_at, request.club_id) != (match.scheduled_at, match.club_id):
        match.scheduled_at, match.club_id = request.scheduled_at, request.club_id
        outdated_kinds = [NotificationKind.MATCH_CHANGED, NotificationKind.MATCH_REMINDER]
        resolve_notifications(session, match_id=match.id, kinds=outdated_kinds)
        notify_players(
            session,
            match,
            NotificationKind.MATCH_CHANGED,
            recipient_ids=responses.keys() - dropped_ids,
            actor_id=context.player_id,
        )
    propagate_schedule_change(session, match, dropped_ids=previous_ids)


def _find_own_match(context: RequestContext, match_id: UUID) -> Match | None:
    match = context.session.get(Match, match_id)
    if match is not None and match.organiser_id != context.player_id:
        raise errors.MatchIdInUseError
    return match


def _check_time(scheduled_at: datetime) -> None:
    now = get_current_time()
    if scheduled_at <= now:
        raise errors.ScheduledInPastError
    if scheduled_at > now + timedelta(days=MAX_DAYS_AHEAD):
        raise errors.ScheduledTooFarError(limit=MAX_DAYS_AHEAD)


def _get_slots(request: ScheduleRequest, *, organiser_id: UUID | None) -> dict[UUID, int]:
    """Return each listed player's slot."""
    slots = {player_id: slot for slot, player_id in enumerate(request.player_ids) if player_id}
    if len(slots) + request.player_ids.count(None) != len(request.player_ids):
        raise errors.RepeatedPlayerError
    if organiser_id not in slots:
        raise errors.OrganiserMissingError
    return slots


def _check_invitees(
    session: Session, match: Match, *, inviter_id: UUID, invitee_ids: set[UUID]
) -> None:
    if match.league_id is None:
        check_friendly_players(session, player_id=inviter_id, other_ids=invitee_ids)
        return
    check_league_players(session, league_id=match.league_id, player_ids=invitee_ids)
    if filter_blocked_ids(session, player_id=inviter_id, candidate_ids=invitee_ids):
        raise errors.InvitationBlockedError


def _replace_lineup(
    context: RequestContext,
    match: Match,
    request: ScheduleRequest,
    *,
    kept_responses: dict[UUID, InvitationResponse],
) -> None:
    """Store the request's players, and invite those who are not in `kept_responses`."""
    session = context.session
    slots = _get_slots(request, organiser_id=match.organiser_id)
    new_ids = slots.keys() - kept_responses.keys() - {context.player_id}
    _check_invitees(session, match, inviter_id=context.player_id, invitee_ids=new_ids)
    # A guest cannot answer, so only accounts are invited.
    invitee_ids = filter_player_ids(session, new_ids, kind=PlayerKind.ACCOUNT)
    responses = kept_responses | dict.fromkeys(invitee_ids, InvitationResponse.INVITED)

    session.execute(delete(MatchPlayer).where(MatchPlayer.match_id == match.id))
    session.add_all(
        MatchPlayer(
            match_id=match.id,
            slot=slot,
            player_id=player_id,
            response=responses.get(player_id, InvitationResponse.ACCEPTED),
        )
        for player_id, slot in slots.items()
    )
    resolve_notifications(session, match_id=match.id, recipient_ids=invitee_ids)
    notify_players(
        session,
        match,
        NotificationKind.MATCH_INVITATION,
        recipient_ids=invitee_ids,
        actor_id=context.player_id,
    )
