import logging
import re
import sys
from time import perf_counter
from uuid import uuid4

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import EventDict, Processor, WrappedLogger

# Libraries quote URLs, recipients and rows in their messages.
SENSITIVE_TEXT_PATTERN = re.compile(
    r"""
    (?<=token=)[^\s&"']+                        # a query parameter
    | (?<=/join/)[^\s"']+                       # an invite link
    | eyJ[\w-]+\.[\w-]+\.[\w-]*                 # a JSON Web Token
    | (?<![\w.+-])[\w.+-]+@[\w-]+(?:\.[\w-]+)+  # an email address
    | (?<=DETAIL:\ \ ).+                        # the row in a PostgreSQL constraint violation
    """,
    re.VERBOSE,
)

logger = structlog.stdlib.get_logger()


def redact_event(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    return {
        key: SENSITIVE_TEXT_PATTERN.sub("[redacted]", value) if isinstance(value, str) else value
        for key, value in event.items()
    }


def configure_logging(log_level: str, renderer: Processor) -> None:
    """Send the application's and the libraries' records through one redacting formatter."""
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
    ]
    structlog.configure(
        processors=[
            structlog.stdlib.filter_by_level,
            *shared_processors,
            structlog.stdlib.ProcessorFormatter.wrap_for_formatter,
        ],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.stdlib.BoundLogger,
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=shared_processors,
            processors=[
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                redact_event,
                renderer,
            ],
        )
    )
    logging.basicConfig(handlers=[handler], level=log_level, force=True)

    logging.getLogger("uvicorn").handlers.clear()
    logging.getLogger("uvicorn").propagate = True
    # The access log prints whole URLs; RequestLogMiddleware replaces it.
    logging.getLogger("uvicorn.access").handlers.clear()
    logging.getLogger("uvicorn.access").propagate = False


class RequestLogMiddleware:
    """Logs each request by its route template, since paths hold invite codes and other secrets."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = uuid4().hex
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = perf_counter()
        status_code = 500

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            logger.info(
                "request",
                method=scope["method"],
                route=getattr(scope.get("route"), "path", None),
                status=status_code,
                duration_ms=round((perf_counter() - start_time) * 1000, 1),
            )
