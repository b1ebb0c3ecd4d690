"""What every change to a scheduled match has in common."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from remontada.matches.access import load_lineup
from remontada.matches.announcements import notify_players, publish_match_event
from remontada.matches.models import InvitationResponse, Match
from remontada.matches.permissions import LineupEntry
from remontada.notifications.events import EventType
from remontada.notifications.models import NotificationKind
from remontada.notifications.service import resolve_notifications
from remontada.reminders.service import set_match_reminders


def get_scheduled_at(match: Match) -> datetime:
    if match.scheduled_at is None:
        raise ValueError(f"match {match.id} has no scheduled_at")
    return match.scheduled_at


def filter_attending(lineup: Sequence[LineupEntry]) -> list[LineupEntry]:
    """Drop the players who have declined, whose slots count as open."""
    return [entry for entry in lineup if entry.response is not InvitationResponse.DECLINED]


def propagate_schedule_change(
    session: Session, match: Match, *, dropped_ids: Iterable[UUID] = ()
) -> None:
    """Bring the reminders in line with the match, and tell everyone who sees it to refetch."""
    session.flush()
    lineup = load_lineup(session, match.id)
    set_match_reminders(
        session,
        match_id=match.id,
        scheduled_at=get_scheduled_at(match),
        player_ids=[entry.player_id for entry in filter_attending(lineup)],
    )
    player_ids = [*(entry.player_id for entry in lineup), *dropped_ids]
    publish_match_event(session, match, EventType.MATCH_SCHEDULED, player_ids)


def notify_organiser(
    session: Session, match: Match, *, kind: NotificationKind, actor_id: UUID
) -> None:
    """Report a player's answer, which also settles that player's notifications of the match."""
    resolve_notifications(session, match_id=match.id, recipient_ids=[actor_id])
    organiser_ids = [match.organiser_id] if match.organiser_id else []
    notify_players(session, match, kind, recipient_ids=organiser_ids, actor_id=actor_id)
