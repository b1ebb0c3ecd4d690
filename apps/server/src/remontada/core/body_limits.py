import re
from collections.abc import Mapping

from fastapi import UploadFile
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from remontada.core.errors import ApiError
from remontada.core.localization import LocalizedText
from remontada.core.settings import KILOBYTE, MEGABYTE

# Room for the multipart boundaries and the form fields that accompany a file.
MULTIPART_OVERHEAD_BYTES = 512 * KILOBYTE


class BodyTooLargeError(ApiError):
    status_code = 413
    code = "body_too_large"
    message = LocalizedText(
        en="That’s too large to send. The limit is {limit}.",
        es="Es demasiado grande para enviarlo. El límite es {limit}.",
    )

    def __init__(self, max_bytes: int) -> None:
        is_megabytes = max_bytes % MEGABYTE == 0
        size = f"{max_bytes // MEGABYTE} MB" if is_megabytes else f"{max_bytes // KILOBYTE} KB"
        super().__init__(limit=size)


class BodyLimitMiddleware:
    """Stops reading a body at its limit, whether or not the request declares its length.

    FastAPI's own `max_body_size` answers in plain text, which neither names the limit nor follows
    the API's error format. `upload_limits` maps path patterns to their maximum file size.
    """

    def __init__(
        self, app: ASGIApp, *, default_limit: int, upload_limits: Mapping[str, int]
    ) -> None:
        self.app = app
        self.default_limit = default_limit
        self.upload_limits = upload_limits

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["method"] == "GET":
            await self.app(scope, receive, send)
            return

        stated_limit, enforced_limit = self.get_limits(scope["path"])
        declared_size = int(Headers(scope=scope).get("content-length", 0))
        received_size = 0

        async def receive_within_limit() -> Message:
            nonlocal received_size
            if declared_size > enforced_limit:
                raise BodyTooLargeError(stated_limit)
            message = await receive()
            received_size += len(message.get("body", b""))
            if received_size > enforced_limit:
                raise BodyTooLargeError(stated_limit)
            return message

        await self.app(scope, receive_within_limit, send)

    def get_limits(self, path: str) -> tuple[int, int]:
        """Return the limit that the error names and the limit on the whole body."""
        for path_pattern, max_file_bytes in self.upload_limits.items():
            if re.fullmatch(path_pattern, path):
                return max_file_bytes, max_file_bytes + MULTIPART_OVERHEAD_BYTES
        return self.default_limit, self.default_limit


def read_upload(upload: UploadFile, max_bytes: int) -> bytes:
    content = upload.file.read(max_bytes + 1)
    if len(content) > max_bytes:
        raise BodyTooLargeError(max_bytes)
    return content
