from fastapi import APIRouter

from remontada.auth.dependencies import Caller
from remontada.core.pagination import PageQuery
from remontada.notification_feed import service
from remontada.notification_feed.schemas import MarkReadRequest, NotificationPage, UnreadCount
from remontada.notifications.service import count_unread_notifications, resolve_notifications

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
def list_notifications(caller: Caller, page: PageQuery) -> NotificationPage:
    with caller.begin() as context:
        return service.list_notifications(context, page=page)


@router.post("/read")
def mark_notifications_read(request: MarkReadRequest, caller: Caller) -> UnreadCount:
    with caller.begin() as context:
        resolve_notifications(
            context.session, recipient_ids=[context.player_id], notification_ids=request.ids
        )
        unread_count = count_unread_notifications(context.session, player_id=context.player_id)
    return UnreadCount(unread_count=unread_count)
