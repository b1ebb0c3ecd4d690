from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from remontada.core.clock import get_current_time
from remontada.leagues.memberships import publish_league_event
from remontada.leagues.models import League, Membership, MembershipStatus
from remontada.matches.deletion import cancel_match
from remontada.matches.models import Match, MatchStatus
from remontada.notifications.models import NotificationKind
from remontada.notifications.service import resolve_notifications


def delete_league(session: Session, *, league: League, actor_id: UUID | None) -> None:
    """Soft-delete the league. Its pending and confirmed matches keep their global effect.

    The caller holds the rating lock and the exclusive league lock.
    """
    open_matches = session.scalars(
        select(Match)
        .where(
            Match.league_id == league.id,
            Match.status.in_([MatchStatus.SCHEDULED, MatchStatus.DISPUTED]),
        )
        .with_for_update(key_share=True)
    ).all()
    for match in open_matches:
        cancel_match(session, match=match, actor_id=actor_id)

    applicant_ids = session.scalars(
        delete(Membership)
        .where(Membership.league_id == league.id, Membership.status == MembershipStatus.PENDING)
        .returning(Membership.player_id)
    ).all()
    resolve_notifications(
        session,
        kinds=[NotificationKind.LEAGUE_REQUEST, NotificationKind.GUEST_CLAIM_REQUESTED],
        league_id=league.id,
    )
    publish_league_event(session, league_id=league.id, extra_player_ids=applicant_ids)
    league.deleted_at = get_current_time()
    league.invite_code = None
    league.public_standings_token = None
