from collections.abc import Mapping

import structlog
from fastapi import FastAPI, Request
from fastapi.encoders import jsonable_encoder
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException
from starlette.requests import HTTPConnection

from remontada.core.errors import ApiError, InvalidInputError, ServiceUnavailableError
from remontada.core.localization import Locale, LocalizedText, negotiate_locale
from remontada.core.validation_messages import format_validation_message

RETRY_AFTER_HEADERS = {"Retry-After": "2"}

logger = structlog.stdlib.get_logger()


class RouteNotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    message = LocalizedText(en="We couldn’t find that.", es="No lo hemos encontrado.")


class MalformedRequestError(ApiError):
    status_code = 400
    code = "malformed_request"
    message = LocalizedText(
        en="We couldn’t understand that request.", es="No hemos podido entender la petición."
    )


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"
    message = LocalizedText(
        en="Something went wrong on our side. Try again.",
        es="Algo ha fallado por nuestra parte. Vuelve a intentarlo.",
    )


def get_locale(connection: HTTPConnection) -> Locale:
    return negotiate_locale(connection.headers.get("accept-language"))


def build_error_body(code: str, message: str, details: Mapping[str, object]) -> dict[str, object]:
    body: dict[str, object] = {"code": code, "message": message}
    if details:
        body["details"] = jsonable_encoder(details)
    return body


def build_error_response(connection: HTTPConnection, error: ApiError) -> JSONResponse:
    message = error.format_message(get_locale(connection))
    field_details = {"fields": {error.field: message}} if error.field else {}
    body = build_error_body(error.code, message, {**field_details, **error.details})
    return JSONResponse(body, error.status_code, error.headers)


async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
    if isinstance(error, ApiError):
        return build_error_response(request, error)
    error_class = RouteNotFoundError if error.status_code == 404 else MalformedRequestError
    response = build_error_response(request, error_class(headers=error.headers))
    response.status_code = error.status_code
    return response


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    locale = get_locale(request)
    fields: dict[str, str] = {}
    for field_error in error.errors():
        source, *path = field_error["loc"]
        field = ".".join(map(str, path)) if field_error["type"] != "json_invalid" else ""
        fields.setdefault(field or source, format_validation_message(field_error, locale))
    first_message = next(iter(fields.values()))
    body = build_error_body(InvalidInputError.code, first_message, {"fields": fields})
    return JSONResponse(body, InvalidInputError.status_code)


async def handle_unstorable_value(request: Request, error: Exception) -> JSONResponse:
    """Refuse a value that passed validation but that PostgreSQL cannot represent, such as NUL."""
    logger.warning("value_refused_by_database", exc_info=error)
    return build_error_response(request, InvalidInputError())


async def handle_outage(request: Request, error: Exception) -> JSONResponse:
    logger.error("dependency_unavailable", error=str(error))
    return build_error_response(request, ServiceUnavailableError(headers=RETRY_AFTER_HEADERS))


async def handle_unexpected_error(request: Request, _error: Exception) -> JSONResponse:
    return build_error_response(request, InternalError())


def register_error_handlers(application: FastAPI) -> None:
    application.exception_handler(HTTPException)(handle_http_error)
    application.exception_handler(RequestValidationError)(handle_validation_error)
    for value_error_class in (exc.DataError, UnicodeEncodeError):
        application.exception_handler(value_error_class)(handle_unstorable_value)
    for outage_error_class in (exc.OperationalError, exc.InterfaceError, exc.TimeoutError):
        application.exception_handler(outage_error_class)(handle_outage)
    application.exception_handler(Exception)(handle_unexpected_error)
