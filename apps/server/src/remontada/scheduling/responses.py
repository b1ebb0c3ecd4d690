"""A player's answer to a scheduled match. Callers hold the match's row lock."""

from uuid import UUID

from sqlalchemy.orm import Session

from remontada.core.clock import get_current_time
from remontada.leagues.access import is_member
from remontada.matches.access import load_lineup
from remontada.matches.models import InvitationResponse, Match, MatchPlayer
from remontada.notifications.models import NotificationKind
from remontada.ratings.elo import SLOT_COUNT
from remontada.scheduling.errors import (
    MatchAlreadyStartedError,
    NoOpenSlotError,
    NotInvitedError,
    OrganiserCannotDeclineError,
)
from remontada.scheduling.lineup import (
    filter_attending,
    get_scheduled_at,
    notify_organiser,
    propagate_schedule_change,
)


def accept_invitation(session: Session, *, match: Match, player_id: UUID) -> None:
    """Accept, also after declining as long as nobody else has taken the slot."""
    entry = _get_own_entry(session, match, player_id)
    if entry.response is InvitationResponse.ACCEPTED:
        return
    entry.response = InvitationResponse.ACCEPTED
    notify_organiser(session, match, kind=NotificationKind.INVITATION_ACCEPTED, actor_id=player_id)
    propagate_schedule_change(session, match)


def decline_invitation(session: Session, *, match: Match, player_id: UUID) -> None:
    entry = _get_own_entry(session, match, player_id)
    if player_id == match.organiser_id:
        raise OrganiserCannotDeclineError
    if entry.response is InvitationResponse.DECLINED:
        return
    entry.response = InvitationResponse.DECLINED
    notify_organiser(session, match, kind=NotificationKind.INVITATION_DECLINED, actor_id=player_id)
    propagate_schedule_change(session, match)


def take_open_slot(session: Session, *, match: Match, player_id: UUID) -> None:
    lineup = load_lineup(session, match.id)
    if any(entry.player_id == player_id for entry in lineup):
        accept_invitation(session, match=match, player_id=player_id)
        return
    if not match.league_id or not is_member(
        session, league_id=match.league_id, player_id=player_id
    ):
        raise NotInvitedError
    if get_scheduled_at(match) <= get_current_time():
        raise MatchAlreadyStartedError

    # An empty slot goes first, which leaves a player who declined the chance to accept after all.
    all_slots = set(range(SLOT_COUNT))
    empty_slots = all_slots - {entry.slot for entry in lineup}
    open_slots = empty_slots or all_slots - {entry.slot for entry in filter_attending(lineup)}
    if not open_slots:
        raise NoOpenSlotError
    previous_ids = [entry.player_id for entry in lineup]
    session.merge(
        MatchPlayer(
            match_id=match.id,
            slot=min(open_slots),
            player_id=player_id,
            response=InvitationResponse.ACCEPTED,
        )
    )
    notify_organiser(session, match, kind=NotificationKind.SLOT_TAKEN, actor_id=player_id)
    propagate_schedule_change(session, match, dropped_ids=previous_ids)


def _get_own_entry(session: Session, match: Match, player_id: UUID) -> MatchPlayer:
    for entry in load_lineup(session, match.id):
        if entry.player_id == player_id:
            return entry
    raise NotInvitedError
