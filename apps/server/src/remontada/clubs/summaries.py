from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from remontada.clubs.errors import UnknownClubError
from remontada.clubs.models import Club
from remontada.core.schemas import ApiModel
from remontada.core.statements import build_ids_filter

_CLUBS_QUERY = select(Club).where(build_ids_filter(Club.id, "club_ids"))


class ClubSummary(ApiModel):
    id: UUID
    name: str
    city: str
    country: str


def build_club_summary(club: Club) -> ClubSummary:
    return ClubSummary(id=club.id, name=club.name, city=club.city, country=club.country)


def load_club_summaries(
    session: Session, club_ids: Iterable[UUID | None]
) -> dict[UUID, ClubSummary]:
    distinct_ids = {club_id for club_id in club_ids if club_id is not None}
    if not distinct_ids:
        return {}
    clubs = session.scalars(_CLUBS_QUERY, {"club_ids": list(distinct_ids)})
    return {club.id: build_club_summary(club) for club in clubs}


def load_club_summary(session: Session, club_id: UUID | None) -> ClubSummary | None:
    club = session.get(Club, club_id) if club_id else None
    return build_club_summary(club) if club else None


def require_club(session: Session, club_id: UUID | None, *, field: str = "clubId") -> None:
    """Raise UnknownClubError beside `field` unless `club_id` is None or names a club."""
    if club_id is not None and session.get(Club, club_id) is None:
        raise UnknownClubError(field)
