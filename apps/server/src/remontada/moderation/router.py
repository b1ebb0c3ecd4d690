from fastapi import APIRouter

from remontada.auth.dependencies import Caller
from remontada.core.errors import declare_errors
from remontada.core.rate_limits import RateLimitedError
from remontada.moderation import reports
from remontada.moderation.errors import ReportTargetNotFoundError
from remontada.moderation.schemas import ReportRequest

router = APIRouter(tags=["moderation"])


@router.post(
    "/reports",
    status_code=204,
    responses=declare_errors(ReportTargetNotFoundError, RateLimitedError),
)
def create_report(request: ReportRequest, caller: Caller) -> None:
    with caller.begin() as context:
        reports.create_report(context, request)
