from uuid import UUID

from sqlalchemy import select, tuple_

from remontada.auth.dependencies import RequestContext
from remontada.clubs.models import Club
from remontada.core.clock import get_current_time
from remontada.core.pagination import Cursor, PageRequest
from remontada.core.schemas import Instant
from remontada.leagues.access import get_member_league
from remontada.leagues.models import League
from remontada.matches.models import InvitationResponse, Match, MatchPlayer, MatchStatus
from remontada.matches.schemas import MatchPage
from remontada.matches.views import build_match_views
from remontada.reminders.models import Reminder
from remontada.scheduling.lineup import get_scheduled_at
from remontada.scheduling.schemas import ReminderPage, ReminderView


class ScheduleCursor(Cursor):
    instant: Instant
    match_id: UUID


def list_scheduled_matches(
    context: RequestContext, *, league_id: UUID | None, page: PageRequest
) -> MatchPage:
    statement = (
        select(Match)
        .where(Match.status == MatchStatus.SCHEDULED)
        .order_by(Match.scheduled_at, Match.id)
        .limit(page.fetch_limit)
    )
    if league_id is None:
        statement = statement.join(MatchPlayer, MatchPlayer.match_id == Match.id).where(
            MatchPlayer.player_id == context.player_id,
            # Limits the index scan to the player's matches that have no result.
            MatchPlayer.played_at.is_(None),
            MatchPlayer.response != InvitationResponse.DECLINED,
        )
    else:
        get_member_league(context.session, league_id=league_id, player_id=context.player_id)
        statement = statement.where(Match.league_id == league_id)
    if cursor := page.decode_cursor(ScheduleCursor):
        statement = statement.where(
            tuple_(Match.scheduled_at, Match.id) > (cursor.instant, cursor.match_id)
        )
    matches, next_cursor = page.split_rows(
        context.session.scalars(statement).all(),
        lambda match: ScheduleCursor(instant=get_scheduled_at(match), match_id=match.id),
    )
    return MatchPage(items=build_match_views(context, matches), next_cursor=next_cursor)


def list_reminders(context: RequestContext, *, page: PageRequest) -> ReminderPage:
    statement = (
        select(Reminder, Club.name, League.name)
        .join(Match, Match.id == Reminder.match_id)
        .outerjoin(Club, Club.id == Match.club_id)
        .outerjoin(League, League.id == Match.league_id)
        .where(Reminder.player_id == context.player_id, Reminder.fire_at > get_current_time())
        .order_by(Reminder.fire_at, Reminder.match_id)
        .limit(page.fetch_limit)
    )
    if cursor := page.decode_cursor(ScheduleCursor):
        statement = statement.where(
            tuple_(Reminder.fire_at, Reminder.match_id) > (cursor.instant, cursor.match_id)
        )
    reminders = [
        ReminderView(
            match_id=reminder.match_id,
            fire_at=reminder.fire_at,
            scheduled_at=reminder.scheduled_at,
            club_name=club_name,
            league_name=league_name,
            is_acknowledged=reminder.acknowledged_session_id == context.session_id,
        )
        for reminder, club_name, league_name in context.session.execute(statement)
    ]
    items, next_cursor = page.split_rows(
        reminders, lambda item: ScheduleCursor(instant=item.fire_at, match_id=item.match_id)
    )
    return ReminderPage(items=items, next_cursor=next_cursor)
