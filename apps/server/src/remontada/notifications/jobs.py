from datetime import timedelta

from sqlalchemy import delete

from remontada.core.clock import get_current_time
from remontada.core.database import SessionFactory
from remontada.core.settings import Settings
from remontada.gateways.protocols import Gateways
from remontada.notifications.models import Notification

RETENTION_PERIOD = timedelta(days=90)


def run_notification_cleanup(
    session_factory: SessionFactory, _settings: Settings, _gateways: Gateways
) -> None:
    with session_factory.begin() as session:
        oldest_kept_at = get_current_time() - RETENTION_PERIOD
        session.execute(delete(Notification).where(Notification.created_at < oldest_kept_at))
