from uuid import UUID

from sqlalchemy.orm import Session

from remontada.matches.access import load_lineup
from remontada.matches.announcements import notify_players, publish_match_event
from remontada.matches.confirmation import lock_for_rating_change, reverse_result
from remontada.matches.errors import DeletionNotAllowedError, SeasonFrozenError
from remontada.matches.models import InvitationResponse, Match, MatchStatus
from remontada.matches.permissions import is_deletion_allowed, is_frozen
from remontada.notifications.events import EventType
from remontada.notifications.models import NotificationKind
from remontada.notifications.service import resolve_notifications
from remontada.reminders.service import cancel_match_reminders


def delete_match(session: Session, *, match_id: UUID, player_id: UUID) -> None:
    """Delete a result or cancel a scheduled match. Repeating it changes nothing."""
    access = lock_for_rating_change(session, match_id=match_id, player_id=player_id)
    if not is_deletion_allowed(access):
        raise DeletionNotAllowedError
    if is_frozen(access):
        raise SeasonFrozenError
    if access.match.status is MatchStatus.CONFIRMED:
        reverse_result(session, access.match)
    if access.match.status is not MatchStatus.CANCELLED:
        cancel_match(session, match=access.match, actor_id=player_id)


def cancel_match(session: Session, *, match: Match, actor_id: UUID | None) -> None:
    """Cancel a locked match that counts in no scope, and tell its players."""
    was_scheduled = match.status is MatchStatus.SCHEDULED
    match.status = MatchStatus.CANCELLED
    match.auto_confirms_at = None
    if was_scheduled:
        cancel_match_reminders(session, match_id=match.id)

    lineup = load_lineup(session, match.id)
    resolve_notifications(session, match_id=match.id)
    notify_players(
        session,
        match,
        NotificationKind.MATCH_CANCELLED if was_scheduled else NotificationKind.MATCH_DELETED,
        recipient_ids=[
            row.player_id for row in lineup if row.response is not InvitationResponse.DECLINED
        ],
        actor_id=actor_id,
    )
    publish_match_event(session, match, EventType.MATCH_DELETED, [row.player_id for row in lineup])
