from remontada.core.errors import ApiError
from remontada.core.localization import LocalizedText


class ReportTargetNotFoundError(ApiError):
    status_code = 404
    code = "report_target_not_found"
    message = LocalizedText(
        en="What you want to report no longer exists.",
        es="Lo que quieres denunciar ya no existe.",
    )
