from fastapi import APIRouter

from remontada.auth.dependencies import Caller
from remontada.clubs import service
from remontada.clubs.schemas import ClubPage, CreateClubRequest
from remontada.clubs.summaries import ClubSummary
from remontada.core.errors import declare_errors
from remontada.core.pagination import PageQuery
from remontada.core.rate_limits import RateLimitedError
from remontada.core.text import SearchText

router = APIRouter(tags=["clubs"])


@router.get("/clubs")
def list_clubs(caller: Caller, page: PageQuery, query: SearchText = "") -> ClubPage:
    with caller.begin() as context:
        return service.list_clubs(context.session, query=query, page=page)


@router.post("/clubs", responses=declare_errors(RateLimitedError))
def create_club(request: CreateClubRequest, caller: Caller) -> ClubSummary:
    with caller.begin() as context:
        return service.create_club(context, request=request)
