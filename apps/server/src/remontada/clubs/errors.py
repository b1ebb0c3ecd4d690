from remontada.core.errors import ApiError
from remontada.core.localization import LocalizedText


class UnknownClubError(ApiError):
    status_code = 422
    code = "unknown_club"
    message = LocalizedText(
        en="That club no longer exists. Choose another.",
        es="Ese club ya no existe. Elige otro.",
    )

    def __init__(self, field: str) -> None:
        super().__init__()
        self.field = field
