from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.orm import Session

from remontada.leagues.memberships import publish_league_event
from remontada.matches.models import Match
from remontada.notifications.events import EventType, RealtimeEvent, publish_event
from remontada.notifications.models import NotificationKind
from remontada.notifications.service import create_notifications


def publish_match_event(
    session: Session, match: Match, event_type: EventType, player_ids: Iterable[UUID]
) -> None:
    """Send the event to `player_ids` and to the members of the match's league."""
    event = RealtimeEvent(
        type=event_type, match_id=match.id, league_id=match.league_id, season_id=match.season_id
    )
    if match.league_id is None:
        publish_event(session, event, player_ids)
    else:
        publish_league_event(
            session, league_id=match.league_id, event=event, extra_player_ids=player_ids
        )


def notify_players(
    session: Session,
    match: Match,
    kind: NotificationKind,
    *,
    recipient_ids: Iterable[UUID],
    actor_id: UUID | None,
) -> None:
    create_notifications(
        session,
        kind=kind,
        recipient_ids=recipient_ids,
        actor_id=actor_id,
        match_id=match.id,
        league_id=match.league_id,
    )
