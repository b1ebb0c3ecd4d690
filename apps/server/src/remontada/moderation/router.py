from fastapi import APIRouter

from remontada.auth.dependencies import Caller
from remontada.core.errors import declare_errors
from remontada.core.rate_limits import RateLimitedError
from remontada.leagues.errors import LeagueNotFoundError
from remontada.moderation import reports
from remontada.moderation.errors import ReportedClubNotFoundError
from remontada.moderation.schemas import ReportRequest
from remontada.players.errors import PlayerNotFoundError

router = APIRouter(tags=["moderation"])


@router.post(
    "/reports",
    status_code=204,
    responses=declare_errors(
        PlayerNotFoundError, LeagueNotFoundError, ReportedClubNotFoundError, RateLimitedError
    ),
)
def create_report(request: ReportRequest, caller: Caller) -> None:
    with caller.begin() as context:
        reports.create_report(context, request)
