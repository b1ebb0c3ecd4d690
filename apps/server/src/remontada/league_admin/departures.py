"""The ways in which a player stops being a member. Callers hold the rating lock."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from remontada.league_admin.deletion import delete_league
from remontada.leagues.access import LeagueLock, apply_league_lock, get_visible_league, lock_league
from remontada.leagues.errors import AdminCannotLeaveError, MemberNotFoundError
from remontada.leagues.memberships import (
    discard_request,
    publish_league_event,
    select_account_member_ids,
    transfer_admin,
)
from remontada.leagues.models import League, Membership, MembershipStatus
from remontada.reminders.service import erase_reminders
from remontada.scheduling.withdrawal import withdraw_from_scheduled_matches


def leave_league(session: Session, *, league_id: UUID, player_id: UUID) -> None:
    """End the player's membership or withdraw their join request."""
    league = lock_league(session, league_id=league_id, lock=LeagueLock.EXCLUSIVE)
    membership = _find_current_membership(session, league_id, player_id)
    if league is None or membership is None:
        # There is nothing to leave, but a private league must still answer 404.
        get_visible_league(session, league_id=league_id, player_id=player_id)
        return
    _end_membership(session, league, membership, is_removal=False)


def remove_member(session: Session, *, league: League, player_id: UUID) -> None:
    """Remove a member or reject a join request. The caller holds the exclusive league lock."""
    membership = _find_current_membership(session, league.id, player_id)
    if membership is None:
        raise MemberNotFoundError
    _end_membership(session, league, membership, is_removal=True)


def leave_all_leagues(session: Session, *, player_id: UUID) -> None:
    """For account deletion: end all memberships, scheduled matches and reminders of the player."""
    statement = (
        select(League)
        .join(Membership, Membership.league_id == League.id)
        .where(Membership.player_id == player_id, League.deleted_at.is_(None))
        .order_by(League.id)
    )
    for league in session.scalars(apply_league_lock(statement, LeagueLock.EXCLUSIVE)).all():
        if league.admin_id == player_id:
            _replace_admin(session, league)
        membership = _find_current_membership(session, league.id, player_id)
        if membership and league.deleted_at is None:
            _end_membership(session, league, membership, is_removal=False)
    session.execute(delete(Membership).where(Membership.player_id == player_id))
    withdraw_from_scheduled_matches(session, player_id=player_id, league_id=None)
    erase_reminders(session, player_id=player_id)


def _replace_admin(session: Session, league: League) -> None:
    successor_id = session.scalar(
        select_account_member_ids(league.id).where(Membership.player_id != league.admin_id).limit(1)
    )
    if successor_id is None:
        delete_league(session, league=league, actor_id=None)
    else:
        transfer_admin(session, league=league, player_id=successor_id)


def _find_current_membership(
    session: Session, league_id: UUID, player_id: UUID
) -> Membership | None:
    membership = session.get(Membership, (league_id, player_id))
    return membership if membership and membership.status is not MembershipStatus.REMOVED else None


def _end_membership(
    session: Session, league: League, membership: Membership, *, is_removal: bool
) -> None:
    if membership.player_id == league.admin_id:
        raise AdminCannotLeaveError
    if membership.status is MembershipStatus.PENDING:
        discard_request(session, league=league, membership=membership)
        return
    # Published first, so that the departing player receives it too.
    publish_league_event(session, league_id=league.id)
    if is_removal:
        membership.status = MembershipStatus.REMOVED
        membership.was_removed = True
    else:
        session.delete(membership)
    withdraw_from_scheduled_matches(session, player_id=membership.player_id, league_id=league.id)
