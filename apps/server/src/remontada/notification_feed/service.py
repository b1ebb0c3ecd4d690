from datetime import datetime
from uuid import UUID

from sqlalchemy import select, tuple_

from remontada.auth.dependencies import RequestContext
from remontada.core.pagination import CreationCursor, PageRequest
from remontada.leagues.access import build_league_visible_filter
from remontada.leagues.models import League
from remontada.leagues.schemas import LeagueReference
from remontada.matches.access import IS_MATCH_VISIBLE
from remontada.matches.models import Match
from remontada.notification_feed.schemas import NotificationPage, NotificationView
from remontada.notifications.models import Notification
from remontada.notifications.service import count_unread_notifications
from remontada.players.summaries import load_player_summaries


def list_notifications(context: RequestContext, *, page: PageRequest) -> NotificationPage:
    session, viewer_id = context.session, context.player_id
    statement = (
        select(Notification)
        .where(Notification.recipient_id == viewer_id)
        .order_by(Notification.created_at.desc(), Notification.id.desc())
        .limit(page.fetch_limit)
    )
    if cursor := page.decode_cursor(CreationCursor):
        statement = statement.where(
            tuple_(Notification.created_at, Notification.id) < (cursor.created_at, cursor.id)
        )
    notifications, next_cursor = page.split_rows(
        session.scalars(statement).all(),
        lambda row: CreationCursor(created_at=row.created_at, id=row.id),
    )

    actors = load_player_summaries(session, [row.actor_id for row in notifications], context.locale)
    visible_leagues = select(League.id, League.name).where(
        League.id.in_({row.league_id for row in notifications}),
        build_league_visible_filter(viewer_id),
    )
    leagues: dict[UUID | None, LeagueReference] = {
        league_id: LeagueReference(id=league_id, name=name)
        for league_id, name in session.execute(visible_leagues)
    }
    visible_matches = select(Match.id, Match.scheduled_at).where(
        Match.id.in_({row.match_id for row in notifications}), IS_MATCH_VISIBLE
    )
    match_times: dict[UUID | None, datetime | None] = {
        match.id: match.scheduled_at
        for match in session.execute(visible_matches, {"viewer_id": viewer_id})
    }
    items = [
        NotificationView(
            id=row.id,
            kind=row.kind,
            actor=actors[row.actor_id] if row.actor_id else None,
            match_id=row.match_id if row.match_id in match_times else None,
            scheduled_at=match_times.get(row.match_id),
            league=leagues.get(row.league_id),
            created_at=row.created_at,
            is_read=row.read_at is not None,
        )
        for row in notifications
    ]
    return NotificationPage(
        items=items,
        next_cursor=next_cursor,
        unread_count=count_unread_notifications(session, player_id=viewer_id),
    )
