from collections.abc import Collection, Mapping
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select, tuple_, update
from sqlalchemy.orm import Session

from remontada.core.clock import get_current_time
from remontada.players.models import Player, PlayerKind
from remontada.reminders.models import Reminder
from remontada.reminders.push import PushGateway


def set_match_reminders(
    session: Session, *, match_id: UUID, scheduled_at: datetime, player_ids: Collection[UUID]
) -> None:
    """Give exactly the accounts among `player_ids` a reminder of the match."""
    # The lock orders this against a change of a player's reminder settings.
    players = session.scalars(
        select(Player)
        .where(Player.id.in_(player_ids), Player.kind == PlayerKind.ACCOUNT)
        .order_by(Player.id)
        .with_for_update(read=True)
        .execution_options(populate_existing=True)
    ).all()
    existing_reminders = {
        reminder.player_id: reminder
        for reminder in session.scalars(select(Reminder).where(Reminder.match_id == match_id))
    }
    for player in players:
        reminder = existing_reminders.pop(player.id, None)
        if reminder is None:
            reminder = Reminder(match_id=match_id, player_id=player.id)
            session.add(reminder)
        reminder.scheduled_at = scheduled_at
        _update_fire_time(session, reminder, player)
    if existing_reminders:
        cancel_match_reminders(session, match_id=match_id, player_ids=list(existing_reminders))


def cancel_match_reminders(
    session: Session, *, match_id: UUID, player_ids: Collection[UUID] | None = None
) -> None:
    """Delete the match's reminders for `player_ids`, or for every player when it is None."""
    statement = delete(Reminder).where(Reminder.match_id == match_id)
    if player_ids is not None:
        statement = statement.where(Reminder.player_id.in_(player_ids))
    cancelled_ids = session.scalars(statement.returning(Reminder.player_id)).all()
    PushGateway(session).cancel(match_id=match_id, player_ids=cancelled_ids)


def refresh_player_reminders(session: Session, *, player_id: UUID) -> None:
    """Apply the player's lead time and notification toggle to their upcoming matches."""
    player = session.get_one(Player, player_id)
    reminders = session.scalars(
        select(Reminder)
        .where(Reminder.player_id == player_id, Reminder.scheduled_at > get_current_time())
        .with_for_update()
    ).all()
    for reminder in reminders:
        _update_fire_time(session, reminder, player)


def acknowledge_reminders(
    session: Session, *, player_id: UUID, session_id: UUID, fire_times: Mapping[UUID, datetime]
) -> None:
    """Record all the `fire_times`, by match id, that a device holds. Ignores stale ones."""
    # A device drops its reminders when the player revokes the notification permission.
    session.execute(
        update(Reminder)
        .where(
            Reminder.player_id == player_id,
            Reminder.acknowledged_session_id == session_id,
            Reminder.fire_at > get_current_time(),
            Reminder.match_id.not_in(list(fire_times)),
        )
        .values(acknowledged_session_id=None)
    )
    session.execute(
        update(Reminder)
        .where(
            Reminder.player_id == player_id,
            tuple_(Reminder.match_id, Reminder.fire_at).in_(list(fire_times.items())),
        )
        .values(acknowledged_session_id=session_id)
    )


def erase_reminders(session: Session, *, player_id: UUID) -> None:
    session.execute(delete(Reminder).where(Reminder.player_id == player_id))


def _update_fire_time(session: Session, reminder: Reminder, player: Player) -> None:
    fire_at = reminder.scheduled_at - timedelta(minutes=player.reminder_minutes)
    if player.notifications_enabled and reminder.fire_at == fire_at:
        return
    push_gateway = PushGateway(session)
    if player.notifications_enabled and fire_at > get_current_time():
        reminder.fire_at = fire_at
        push_gateway.schedule(match_id=reminder.match_id, player_id=player.id, fire_at=fire_at)
    elif reminder.fire_at is not None:
        reminder.fire_at = None
        push_gateway.cancel(match_id=reminder.match_id, player_ids=[player.id])
    reminder.sent = False
    reminder.acknowledged_session_id = None
