from collections.abc import Collection
from uuid import UUID

from sqlalchemy.orm import Session

from remontada.core.clock import get_current_time
from remontada.leagues.errors import SeasonAlreadyEndedError
from remontada.leagues.memberships import list_member_ids
from remontada.leagues.models import League, Season, SeasonMember, SeasonStatus
from remontada.leagues.seasons import get_active_season, open_season
from remontada.notifications.events import EventType, RealtimeEvent, publish_event
from remontada.notifications.models import NotificationKind
from remontada.notifications.service import create_notifications
from remontada.rankings.standings import find_season_leader


def start_season(
    session: Session, *, league: League, name: str, ending_season_id: UUID | None
) -> Season:
    """Close the active season and open the next.

    The caller holds the rating lock and the exclusive league lock.
    """
    ending_season = get_active_season(session, league_id=league.id)
    if ending_season_id not in (None, ending_season.id):
        raise SeasonAlreadyEndedError
    member_ids = list_member_ids(session, league_id=league.id)
    ending_season.status = SeasonStatus.CLOSED
    ending_season.ended_at = get_current_time()
    freeze_standings(session, season=ending_season, player_ids=member_ids)

    season = open_season(session, league_id=league.id, name=name, number=ending_season.number + 1)
    create_notifications(
        session,
        kind=NotificationKind.SEASON_STARTED,
        recipient_ids=member_ids,
        actor_id=league.admin_id,
        league_id=league.id,
    )
    event = RealtimeEvent(
        type=EventType.LEAGUE_CHANGED, league_id=league.id, season_id=ending_season.id
    )
    publish_event(session, event, member_ids)
    return season


def freeze_standings(session: Session, *, season: Season, player_ids: Collection[UUID]) -> None:
    """Store `player_ids` as the roster of the closed `season`, and its leader as the champion."""
    session.add_all(
        SeasonMember(season_id=season.id, player_id=player_id) for player_id in player_ids
    )
    session.flush()
    season.champion_id = find_season_leader(session, season=season)
