from typing import Literal

from fastapi import APIRouter, Request
from sqlalchemy import select

from remontada.core.database import SessionFactory
from remontada.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthStatus(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health() -> HealthStatus:
    """Liveness: answers without touching the database."""
    return HealthStatus()


@router.get("/ready")
def get_readiness(request: Request) -> HealthStatus:
    """Readiness: answers 503 while the database is unreachable."""
    session_factory: SessionFactory = request.app.state.session_factory
    # It commits, because psycopg discards a connection's prepared statements on a rollback.
    with session_factory.begin() as session:
        session.execute(select(1))
    return HealthStatus()
