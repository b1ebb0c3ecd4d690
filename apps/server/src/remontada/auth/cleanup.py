from sqlalchemy import delete

from remontada.auth.models import AuthSession, PendingRefreshToken, UsedNonce
from remontada.core.clock import get_current_time
from remontada.core.database import SessionFactory
from remontada.core.models import RateLimitCounter
from remontada.core.settings import Settings
from remontada.gateways.protocols import Gateways


def run_expired_row_cleanup(
    session_factory: SessionFactory, _settings: Settings, _gateways: Gateways
) -> None:
    for model in (AuthSession, PendingRefreshToken, UsedNonce, RateLimitCounter):
        with session_factory.begin() as session:
            session.execute(delete(model).where(model.expires_at <= get_current_time()))
