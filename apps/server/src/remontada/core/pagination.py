from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from fastapi import Depends, Query, Request
from pydantic import BaseModel

from remontada.core.errors import ApiError
from remontada.core.localization import LocalizedText
from remontada.core.schemas import ApiModel, Instant
from remontada.core.settings import Settings

DEFAULT_PAGE_SIZE = 50

ItemT = TypeVar("ItemT")
CursorT = TypeVar("CursorT", bound="Cursor")


class InvalidCursorError(ApiError):
    status_code = 422
    code = "invalid_cursor"
    field = "cursor"
    message = LocalizedText(
        en="This list is out of date. Refresh it.",
        es="Esta lista está desactualizada. Vuelve a cargarla.",
    )


class PageTooLargeError(ApiError):
    status_code = 422
    code = "page_too_large"
    field = "limit"
    message = LocalizedText(
        en="A page holds at most {limit} items.",
        es="Una página admite {limit} elementos como máximo.",
    )


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class Cursor(BaseModel):
    """The sort key of a page's last row. A subclass declares the key's columns as fields."""

    def encode_cursor(self) -> str:
        return urlsafe_b64encode(self.model_dump_json().encode()).decode()


class CreationCursor(Cursor):
    created_at: Instant
    id: UUID


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE

    @property
    def fetch_limit(self) -> int:
        """The SQL LIMIT: the additional row shows whether a next page exists."""
        return self.limit + 1

    def decode_cursor(self, cursor_class: type[CursorT]) -> CursorT | None:
        if not self.cursor:
            return None
        try:
            return cursor_class.model_validate_json(urlsafe_b64decode(self.cursor))
        except ValueError as error:
            raise InvalidCursorError from error

    def split_rows(
        self, rows: Sequence[ItemT], build_cursor: Callable[[ItemT], Cursor]
    ) -> tuple[list[ItemT], str | None]:
        """Split `rows`, fetched with `fetch_limit`, into the page and the next cursor."""
        page_rows = list(rows[: self.limit])
        if len(rows) <= self.limit:
            return page_rows, None
        return page_rows, build_cursor(page_rows[-1]).encode_cursor()


async def read_page_request(
    request: Request,
    cursor: Annotated[str | None, Query(max_length=2048)] = None,
    limit: Annotated[int | None, Query(ge=1)] = None,
) -> PageRequest:
    settings: Settings = request.app.state.settings
    if limit is not None and limit > settings.max_page_size:
        raise PageTooLargeError(limit=settings.max_page_size)
    return PageRequest(cursor, limit or min(DEFAULT_PAGE_SIZE, settings.max_page_size))


PageQuery = Annotated[PageRequest, Depends(read_page_request)]
