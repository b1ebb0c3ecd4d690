"""A member claims a guest, and the admin's approval makes the guest's history the member's."""

from uuid import UUID

from sqlalchemy import Select, delete, exists, select, update
from sqlalchemy.orm import Session

from remontada.guests.errors import ClaimantHasMatchesError, ClaimNotFoundError
from remontada.guests.models import GuestClaim, PlayerAlias
from remontada.guests.service import delete_unused_guests, discard_claims, get_guest
from remontada.leagues.errors import AdminRequiredError
from remontada.leagues.memberships import publish_league_event, select_member_ids
from remontada.leagues.models import League, Season, SeasonMember
from remontada.matches.models import RESULT_STATUSES, Match, MatchPlayer, MatchStatus
from remontada.notifications.events import EventType, RealtimeEvent, publish_event
from remontada.notifications.models import NotificationKind
from remontada.notifications.service import create_notifications
from remontada.ratings.engine import reassign_player
from remontada.scheduling.lineup import propagate_schedule_change


def select_claims(league_id: UUID) -> Select[GuestClaim]:
    """A claim is void while its claimant or its guest is not a member."""
    return select(GuestClaim).where(
        GuestClaim.league_id == league_id,
        GuestClaim.claimant_id.in_(select_member_ids(league_id)),
        GuestClaim.guest_id.in_(select_member_ids(league_id)),
    )


def has_results(session: Session, *, league_id: UUID, player_id: UUID) -> bool:
    result = exists().where(
        MatchPlayer.player_id == player_id,
        Match.id == MatchPlayer.match_id,
        Match.league_id == league_id,
        Match.status.in_(RESULT_STATUSES),
    )
    return session.execute(select(result)).scalar_one()


def create_claim(
    session: Session, *, league: League, guest_id: UUID, claimant_id: UUID
) -> GuestClaim:
    """Replace the member's earlier claim, if any. The caller holds the exclusive league lock."""
    get_guest(session, league_id=league.id, guest_id=guest_id)
    if has_results(session, league_id=league.id, player_id=claimant_id):
        raise ClaimantHasMatchesError
    is_own = (GuestClaim.league_id == league.id) & (GuestClaim.claimant_id == claimant_id)
    if repeated := session.scalar(
        select(GuestClaim).where(is_own, GuestClaim.guest_id == guest_id)
    ):
        return repeated

    discard_claims(session, is_own)
    claim = GuestClaim(league_id=league.id, guest_id=guest_id, claimant_id=claimant_id)
    session.add(claim)
    create_notifications(
        session,
        kind=NotificationKind.GUEST_CLAIM_REQUESTED,
        recipient_ids=[league.admin_id],
        actor_id=claimant_id,
        league_id=league.id,
    )
    _publish_claim_change(session, league, claimant_id)
    return claim


def delete_claim(session: Session, *, league: League, claim_id: UUID, actor_id: UUID) -> None:
    """The claimant withdraws the claim, or the admin rejects it."""
    claim = _get_claim(session, league, claim_id)
    if actor_id not in (claim.claimant_id, league.admin_id):
        raise AdminRequiredError
    discard_claims(session, GuestClaim.id == claim_id)
    _notify_claimants(
        session, league, NotificationKind.GUEST_CLAIM_REJECTED, [claim.claimant_id], actor_id
    )
    _publish_claim_change(session, league, claim.claimant_id)


def approve_claim(session: Session, *, league: League, claim_id: UUID) -> None:
    """Merge the guest into the claimant. The caller holds the rating and exclusive league locks."""
    claim = _get_claim(session, league, claim_id)
    guest_id, claimant_id = claim.guest_id, claim.claimant_id
    if has_results(session, league_id=league.id, player_id=claimant_id):
        raise ClaimantHasMatchesError
    claimant_ids = session.scalars(
        select(GuestClaim.claimant_id).where(GuestClaim.guest_id == guest_id)
    ).all()

    _move_match_slots(session, guest_id, claimant_id)
    _move_season_entries(session, guest_id, claimant_id)
    reassign_player(session, source_id=guest_id, target_id=claimant_id)
    session.execute(
        update(PlayerAlias).where(PlayerAlias.player_id == guest_id).values(player_id=claimant_id)
    )
    delete_unused_guests(session, guest_ids=[guest_id])

    rejected_ids = [player_id for player_id in claimant_ids if player_id != claimant_id]
    for kind, recipient_ids in (
        (NotificationKind.GUEST_CLAIM_APPROVED, [claimant_id]),
        (NotificationKind.GUEST_CLAIM_REJECTED, rejected_ids),
    ):
        _notify_claimants(session, league, kind, recipient_ids, league.admin_id)
    publish_league_event(session, league_id=league.id)


def _get_claim(session: Session, league: League, claim_id: UUID) -> GuestClaim:
    claim = session.scalar(select_claims(league.id).where(GuestClaim.id == claim_id))
    if claim is None:
        raise ClaimNotFoundError
    return claim


def _move_match_slots(session: Session, guest_id: UUID, claimant_id: UUID) -> None:
    is_guest_slot = MatchPlayer.player_id == guest_id
    scheduled_matches = session.scalars(
        select(Match)
        .join(MatchPlayer, MatchPlayer.match_id == Match.id)
        .where(is_guest_slot, Match.status == MatchStatus.SCHEDULED)
        .order_by(Match.id)
        .with_for_update(of=Match, key_share=True)
    ).all()
    # Only a scheduled or a cancelled match can list both, and there the guest's slot reopens.
    claimant_match_ids = select(MatchPlayer.match_id).where(MatchPlayer.player_id == claimant_id)
    session.execute(
        delete(MatchPlayer).where(is_guest_slot, MatchPlayer.match_id.in_(claimant_match_ids))
    )
    session.execute(update(MatchPlayer).where(is_guest_slot).values(player_id=claimant_id))
    for match in scheduled_matches:
        propagate_schedule_change(session, match)


def _move_season_entries(session: Session, guest_id: UUID, claimant_id: UUID) -> None:
    listed_season_ids = select(SeasonMember.season_id).where(SeasonMember.player_id == claimant_id)
    session.execute(
        update(SeasonMember)
        .where(SeasonMember.player_id == guest_id, SeasonMember.season_id.not_in(listed_season_ids))
        .values(player_id=claimant_id)
    )
    session.execute(
        update(Season).where(Season.champion_id == guest_id).values(champion_id=claimant_id)
    )


def _notify_claimants(
    session: Session,
    league: League,
    kind: NotificationKind,
    recipient_ids: list[UUID],
    actor_id: UUID,
) -> None:
    create_notifications(
        session, kind=kind, recipient_ids=recipient_ids, actor_id=actor_id, league_id=league.id
    )


def _publish_claim_change(session: Session, league: League, claimant_id: UUID) -> None:
    event = RealtimeEvent(type=EventType.LEAGUE_CHANGED, league_id=league.id)
    publish_event(session, event, [league.admin_id, claimant_id])
