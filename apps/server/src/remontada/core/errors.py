from collections import defaultdict
from collections.abc import Mapping
from uuid import UUID

from pydantic import ConfigDict
from starlette.exceptions import HTTPException

from remontada.core.localization import Locale, LocalizedText
from remontada.core.schemas import ApiModel


class ErrorDetails(ApiModel):
    model_config = ConfigDict(extra="allow", json_schema_serialization_defaults_required=False)

    fields: dict[str, str] | None = None
    match_id: UUID | None = None


class ErrorResponse(ApiModel):
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    code: str
    message: str
    details: ErrorDetails | None = None


class ApiError(HTTPException):
    """A refusal that the client can show. Keyword arguments fill the placeholders of `message`.

    With `field`, the message is also returned in `details.fields` under that camelCase name.
    """

    status_code: int
    code: str
    message: LocalizedText
    field: str | None = None

    def __init__(
        self,
        *,
        details: Mapping[str, object] | None = None,
        headers: Mapping[str, str] | None = None,
        **values: object,
    ) -> None:
        super().__init__(self.status_code, self.code, headers)
        self.details = details or {}
        self.values = values

    def format_message(self, locale: Locale) -> str:
        return self.message.format_text(locale, **self.values)


class InvalidValueError(ValueError):
    """Raised by a Pydantic validator to show `message` beside the field."""

    def __init__(self, message: LocalizedText, /, **values: object) -> None:
        super().__init__(message.format_text(Locale.EN, **values))
        self.message = message
        self.values = values


class InvalidInputError(ApiError):
    status_code = 422
    code = "invalid_input"
    message = LocalizedText(
        en="Something you entered isn’t valid. Check it and try again.",
        es="Algún dato no es válido. Revísalo y vuelve a intentarlo.",
    )


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
    message = LocalizedText(
        en="Remontada isn’t available right now. Try again in a moment.",
        es="Remontada no está disponible ahora mismo. Vuelve a intentarlo en un momento.",
    )


def declare_errors(*error_classes: type[ApiError]) -> dict[int | str, dict[str, object]]:
    """Build a route's `responses`, listing the error codes of each status."""
    codes_by_status: dict[int, list[str]] = defaultdict(list)
    for error_class in error_classes:
        codes_by_status[error_class.status_code].append(error_class.code)
    return {
        status_code: {"model": ErrorResponse, "description": ", ".join(dict.fromkeys(codes))}
        for status_code, codes in codes_by_status.items()
    }
