from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from remontada.core.clock import get_current_time
from remontada.matches.announcements import notify_players
from remontada.matches.deletion import cancel_match
from remontada.matches.models import InvitationResponse, Match, MatchPlayer, MatchStatus
from remontada.notifications.models import NotificationKind
from remontada.notifications.service import resolve_notifications
from remontada.players.models import Player, PlayerKind
from remontada.scheduling.lineup import (
    get_scheduled_at,
    propagate_schedule_change,
)


def withdraw_from_scheduled_matches(
    session: Session, *, player_id: UUID, league_id: UUID | None
) -> None:
    """Reopen the player's slots in `league_id`, or everywhere when it is None.

    A match that they organised passes to another of its players, or is cancelled if none is left.
    """
    statement = (
        select(Match)
        .join(MatchPlayer, MatchPlayer.match_id == Match.id)
        .where(
            MatchPlayer.player_id == player_id,
            MatchPlayer.played_at.is_(None),
            Match.status == MatchStatus.SCHEDULED,
        )
        .order_by(Match.id)
        .with_for_update(of=Match, key_share=True)
    )
    if league_id is not None:
        statement = statement.where(Match.league_id == league_id)
    for match in session.scalars(statement).all():
        _reopen_slot(session, match, player_id)


def _reopen_slot(session: Session, match: Match, player_id: UUID) -> None:
    response = session.scalar(
        delete(MatchPlayer)
        .where(MatchPlayer.match_id == match.id, MatchPlayer.player_id == player_id)
        .returning(MatchPlayer.response)
    )
    resolve_notifications(session, match_id=match.id, recipient_ids=[player_id])
    organiser_id = _find_organiser(session, match)
    if organiser_id is None:
        cancel_match(session, match=match, actor_id=None)
        return
    match.organiser_id = organiser_id
    if response is not InvitationResponse.DECLINED and get_scheduled_at(match) > get_current_time():
        notify_players(
            session,
            match,
            NotificationKind.INVITATION_DECLINED,
            recipient_ids=[organiser_id],
            actor_id=player_id,
        )
    propagate_schedule_change(session, match, dropped_ids=[player_id])


def _find_organiser(session: Session, match: Match) -> UUID | None:
    """The current organiser if still listed, else the first to have accepted, else an invitee."""
    return session.scalar(
        select(MatchPlayer.player_id)
        .join(Player, Player.id == MatchPlayer.player_id)
        .where(
            MatchPlayer.match_id == match.id,
            MatchPlayer.response != InvitationResponse.DECLINED,
            Player.kind == PlayerKind.ACCOUNT,
        )
        .order_by(
            MatchPlayer.player_id != match.organiser_id,
            MatchPlayer.response != InvitationResponse.ACCEPTED,
            MatchPlayer.slot,
        )
        .limit(1)
    )
