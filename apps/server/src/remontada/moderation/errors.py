from remontada.core.errors import ApiError
from remontada.core.localization import LocalizedText


class ReportedClubNotFoundError(ApiError):
    status_code = 404
    code = "club_not_found"
    message = LocalizedText(en="That club no longer exists.", es="Ese club ya no existe.")
