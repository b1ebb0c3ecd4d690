from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import DateTime, and_, bindparam, func, or_

from remontada.auth.dependencies import RequestContext
from remontada.core.clock import get_current_time
from remontada.core.statements import VIEWER_ID
from remontada.friendships.lists import list_incoming_requests
from remontada.home.schemas import Home
from remontada.leagues.summaries import list_own_leagues
from remontada.matches.lists import select_player_matches
from remontada.matches.models import (
    InvitationResponse,
    Match,
    MatchPlayer,
    MatchStatus,
)
from remontada.matches.schemas import MatchAction, MatchView
from remontada.matches.validation import MAX_RESULT_AGE
from remontada.matches.views import build_match_views
from remontada.notifications.service import count_unread_notifications
from remontada.players.summaries import load_player_summaries
from remontada.ratings.queries import get_ranking_position, list_rating_points
from remontada.ratings.scopes import GLOBAL_SCOPE_KEY

TREND_MATCH_COUNT = 12
MAX_SECTION_SIZE = 30

_NOW = bindparam("now", type_=DateTime(timezone=True))
_OLDEST_TIME = bindparam("oldest_time", type_=DateTime(timezone=True))
_OWN_MATCHES = select_player_matches(VIEWER_ID).limit(MAX_SECTION_SIZE)
_IS_SCHEDULED = and_(
    Match.status == MatchStatus.SCHEDULED, MatchPlayer.response != InvitationResponse.DECLINED
)
_IS_WAITING_FOR_RESULT = and_(_IS_SCHEDULED, Match.scheduled_at.between(_OLDEST_TIME, _NOW))
# A dispute has no deadline, and only its logger can end it: for the others it ages out.
_IS_CURRENT_DISPUTE = and_(
    Match.status == MatchStatus.DISPUTED,
    or_(Match.logged_by_id == VIEWER_ID, Match.played_at >= _OLDEST_TIME),
)
_PAST_MATCHES_QUERY = _OWN_MATCHES.where(
    or_(Match.status == MatchStatus.PENDING, _IS_CURRENT_DISPUTE, _IS_WAITING_FOR_RESULT)
).order_by(func.coalesce(Match.played_at, Match.scheduled_at).desc(), Match.id)
_UPCOMING_MATCHES_QUERY = _OWN_MATCHES.where(
    MatchPlayer.played_at.is_(None), _IS_SCHEDULED, Match.scheduled_at > _NOW
).order_by(Match.scheduled_at, Match.id)


def get_home(context: RequestContext) -> Home:
    session, player_id = context.session, context.player_id
    position = get_ranking_position(session, GLOBAL_SCOPE_KEY, player_id)
    points = list_rating_points(session, GLOBAL_SCOPE_KEY, player_id, limit=TREND_MATCH_COUNT)
    starting_ratings = [point.rating - point.delta for point in points[:1]]

    past_matches, upcoming_matches = _load_open_matches(context, get_current_time())
    views = build_match_views(context, [*past_matches, *upcoming_matches])
    past_views, upcoming_views = views[: len(past_matches)], views[len(past_matches) :]
    invitations = [view for view in upcoming_views if MatchAction.ACCEPT in view.actions]
    return Home(
        player=load_player_summaries(session, [player_id], context.locale)[player_id],
        global_rating=position.rating,
        last_delta=points[-1].delta if points else None,
        rank=position.rank,
        ranked_player_count=position.ranked_player_count,
        rating_trend=[*starting_ratings, *(point.rating for point in points)],
        action_matches=[*filter(_needs_viewer_action, past_views), *invitations],
        pending_matches=[view for view in past_views if not _needs_viewer_action(view)],
        next_match=next((view for view in upcoming_views if view not in invitations), None),
        leagues=list_own_leagues(session, player_id=player_id),
        friend_requests=list_incoming_requests(context, limit=MAX_SECTION_SIZE),
        unread_notification_count=count_unread_notifications(session, player_id=player_id),
    )


def _load_open_matches(
    context: RequestContext, now: datetime
) -> tuple[Sequence[Match], Sequence[Match]]:
    """Return the player's open matches: past ones newest first, and upcoming ones soonest first."""
    parameters = {"viewer_id": context.player_id, "now": now, "oldest_time": now - MAX_RESULT_AGE}
    return (
        context.session.scalars(_PAST_MATCHES_QUERY, parameters).all(),
        context.session.scalars(_UPCOMING_MATCHES_QUERY, parameters).all(),
    )


def _needs_viewer_action(view: MatchView) -> bool:
    if view.status is MatchStatus.DISPUTED:
        return MatchAction.EDIT in view.actions
    return MatchAction.CONFIRM in view.actions or MatchAction.CONVERT in view.actions
