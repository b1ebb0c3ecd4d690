from sqlalchemy import or_, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from remontada.auth.dependencies import RequestContext
from remontada.clubs.models import Club
from remontada.clubs.schemas import ClubPage, CreateClubRequest
from remontada.clubs.summaries import ClubSummary, build_club_summary
from remontada.core.pagination import Cursor, PageRequest
from remontada.core.rate_limits import NEW_CLUB_QUOTA, consume_quota
from remontada.core.text import build_contains_pattern, normalize_search_text


class ClubCursor(Cursor):
    search_name: str
    search_city: str


def list_clubs(session: Session, *, query: str, page: PageRequest) -> ClubPage:
    """List the clubs whose name or city contains each word of `query`."""
    statement = select(Club).order_by(Club.search_name, Club.search_city).limit(page.fetch_limit)
    for pattern in map(build_contains_pattern, query.split()):
        statement = statement.where(
            or_(Club.search_name.like(pattern), Club.search_city.like(pattern))
        )
    if cursor := page.decode_cursor(ClubCursor):
        statement = statement.where(
            tuple_(Club.search_name, Club.search_city) > (cursor.search_name, cursor.search_city)
        )
    clubs, next_cursor = page.split_rows(
        session.scalars(statement).all(),
        lambda club: ClubCursor(search_name=club.search_name, search_city=club.search_city),
    )
    return ClubPage(items=[build_club_summary(club) for club in clubs], next_cursor=next_cursor)


def create_club(context: RequestContext, *, request: CreateClubRequest) -> ClubSummary:
    """Add a club, or return the existing one with that name and city."""
    search_key = {
        "search_name": normalize_search_text(request.name),
        "search_city": normalize_search_text(request.city),
    }
    new_club = context.session.scalar(
        insert(Club)
        .values(
            name=request.name,
            city=request.city,
            country=request.country,
            created_by=context.player_id,
            **search_key,
        )
        .on_conflict_do_nothing()
        .returning(Club)
    )
    if new_club is None:
        existing_club = context.session.scalars(select(Club).filter_by(**search_key)).one()
        return build_club_summary(existing_club)
    consume_quota(context.session, context.settings, NEW_CLUB_QUOTA, context.player_id)
    return build_club_summary(new_club)
