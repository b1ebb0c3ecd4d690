from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from remontada.core.clock import get_current_time
from remontada.leagues.models import Season, SeasonStatus


def get_active_season(session: Session, *, league_id: UUID) -> Season:
    """Every league has exactly one active season."""
    return session.scalars(
        select(Season)
        .where(Season.league_id == league_id, Season.status == SeasonStatus.ACTIVE)
        .execution_options(populate_existing=True)
    ).one()


def open_season(session: Session, *, league_id: UUID, name: str, number: int) -> Season:
    season = Season(
        league_id=league_id,
        name=name,
        number=number,
        status=SeasonStatus.ACTIVE,
        started_at=get_current_time(),
    )
    session.add(season)
    session.flush()
    return season


def create_past_season(
    session: Session, *, league_id: UUID, name: str, started_at: datetime, ended_at: datetime
) -> Season:
    """Add a closed season for imported results. The caller holds the exclusive league lock.

    Its number is 0 or negative, which leaves the numbering of played seasons unchanged.
    """
    lowest_number = session.execute(
        select(func.min(Season.number)).where(Season.league_id == league_id)
    ).scalar_one()
    season = Season(
        league_id=league_id,
        name=name,
        number=lowest_number - 1,
        status=SeasonStatus.CLOSED,
        started_at=started_at,
        ended_at=ended_at,
    )
    session.add(season)
    session.flush()
    return season
