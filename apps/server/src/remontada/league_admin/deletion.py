from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from remontada.core.clock import get_current_time
from remontada.leagues.memberships import publish_league_event, resolve_admin_requests
from remontada.leagues.models import League, Membership, MembershipStatus
from remontada.matches.deletion import cancel_match
from remontada.matches.models import Match, MatchStatus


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
    resolve_admin_requests(session, league_id=league.id)
    publish_league_event(session, league_id=league.id, extra_player_ids=applicant_ids)
    league.deleted_at = get_current_time()
    league.invite_code = None
    league.public_standings_token = None
