"""Reads dates in two steps, because one cell cannot tell the file's day and month order."""

import re
from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum
from functools import lru_cache

from babel.dates import get_day_names, get_month_names

from remontada.core.localization import Locale
from remontada.imports.parsing.row_errors import RowError, RowErrorCode
from remontada.imports.parsing.words import split_words

MIN_YEAR = 1990
MONTH_COUNT = 12
# A season written without years, such as 2025/26, runs from September to August.
SEASON_FIRST_MONTH = 9

_SERIAL_EPOCH = date(1899, 12, 30)
_SERIAL = re.compile(r"([3-5]\d{4})(?:[.,]\d+)?")
_COMPACT = re.compile(r"(\d{4})(\d\d)(\d\d)")
_TIME_OF_DAY = re.compile(r"(?:T|,? )(?:a las |at |- )?\d{1,2}(?::\d\d|h| ?[ap]m).*", re.IGNORECASE)
_FILLER_WORDS = frozenset({"de", "del", "of", "st", "nd", "rd", "th", "o"})

MONTH_NUMBERS = {
    word: number
    for locale in Locale
    for number, name in get_month_names("wide", locale=locale.value).items()
    for word in (name.lower(), name.lower()[:3])
} | {"sept": 9}
_WEEKDAY_WORDS = frozenset(
    word
    for locale in Locale
    for name in get_day_names("wide", locale=locale.value).values()
    for word in (split_words(name)[0], split_words(name)[0][:3])
)


class DateOrder(StrEnum):
    DAY_FIRST = "day_first"
    MONTH_FIRST = "month_first"


@dataclass(frozen=True, slots=True)
class WrittenDate:
    """The fields of a date cell. If `is_order_unknown`, `day` and `month` may be swapped."""

    text: str
    year: int | None
    month: int
    day: int
    is_order_unknown: bool = False

    def find_required_order(self) -> DateOrder | None:
        """Return the only order in which the cell can be a date, if there is exactly one."""
        if not self.is_order_unknown or (self.day > MONTH_COUNT) == (self.month > MONTH_COUNT):
            return None
        return DateOrder.DAY_FIRST if self.day > MONTH_COUNT else DateOrder.MONTH_FIRST

    def is_ambiguous(self) -> bool:
        is_either_a_month = 1 <= self.day <= MONTH_COUNT and 1 <= self.month <= MONTH_COUNT
        return self.is_order_unknown and is_either_a_month and self.day != self.month


@dataclass(frozen=True)
class YearSpan:
    """The twelve months that hold the dates written without a year."""

    first_year: int
    first_month: int = 1

    def get_year(self, month: int) -> int:
        return self.first_year if month >= self.first_month else self.first_year + 1


@lru_cache(maxsize=4096)
def read_date(text: str) -> WrittenDate:
    """Split a date cell into fields. The time of day is dropped, as rows replay in file order."""
    date_text = _TIME_OF_DAY.sub("", text.lstrip("'"))
    if serial := _SERIAL.fullmatch(date_text):
        value = _SERIAL_EPOCH + timedelta(days=int(serial[1]))
        return WrittenDate(text, value.year, value.month, value.day)
    if compact := _COMPACT.fullmatch(date_text):
        return WrittenDate(text, int(compact[1]), int(compact[2]), int(compact[3]))

    words = [word for word in split_words(date_text) if word not in _FILLER_WORDS]
    numbers = [word for word in words if word.isascii() and word.isdigit()]
    names = [word for word in words if word not in numbers]
    # "mar" is both Tuesday and March, so a leading name is a weekday only if the rest suffices.
    if names and names[0] in _WEEKDAY_WORDS:
        is_month = names[0] in MONTH_NUMBERS and len(names) == 1 and len(numbers) < 3
        names = names if is_month else names[1:]
    if not names:
        return _read_numeric_date(text, numbers)
    if len(names) == 1 and names[0] in MONTH_NUMBERS:
        return _read_named_month_date(text, MONTH_NUMBERS[names[0]], numbers)
    raise RowError(RowErrorCode.UNREADABLE_DATE, text)


def is_full_date(text: str) -> bool:
    try:
        written = read_date(text)
    except RowError:
        return False
    return written.year is not None and written.year >= MIN_YEAR


def resolve_date(
    written: WrittenDate, *, order: DateOrder | None, year_span: YearSpan | None, today: date
) -> date | None:
    """Return the date of a cell, or None while it depends on an unanswered question."""
    order = order or written.find_required_order()
    if order is None and written.is_ambiguous():
        return None
    is_swapped = written.is_order_unknown and order is DateOrder.MONTH_FIRST
    month, day = (written.day, written.month) if is_swapped else (written.month, written.day)
    year = written.year
    if year is None:
        if year_span is None:
            return None
        year = year_span.get_year(month)
    try:
        value = date(year, month, day)
    except ValueError as error:
        raise RowError(RowErrorCode.IMPOSSIBLE_DATE, written.text) from error
    if value.year < MIN_YEAR:
        raise RowError(RowErrorCode.IMPOSSIBLE_DATE, written.text)
    if value > today:
        raise RowError(RowErrorCode.FUTURE_DATE, written.text)
    return value


def _read_numeric_date(text: str, numbers: list[str]) -> WrittenDate:
    year: int | None
    match [len(number) for number in numbers]:
        case [4, 1 | 2, 1 | 2]:
            return WrittenDate(text, int(numbers[0]), int(numbers[1]), int(numbers[2]))
        case [1 | 2, 1 | 2, 2 | 4]:
            year = _expand_year(numbers[2])
        case [1 | 2, 1 | 2]:
            year = None
        case _:
            raise RowError(RowErrorCode.UNREADABLE_DATE, text)
    return WrittenDate(text, year, int(numbers[1]), int(numbers[0]), is_order_unknown=True)


def _read_named_month_date(text: str, month: int, numbers: list[str]) -> WrittenDate:
    match [len(number) for number in numbers]:
        case [4, 1 | 2]:
            return WrittenDate(text, int(numbers[0]), month, int(numbers[1]))
        case [1 | 2, 2 | 4]:
            return WrittenDate(text, _expand_year(numbers[1]), month, int(numbers[0]))
        case [1 | 2]:
            return WrittenDate(text, None, month, int(numbers[0]))
        case _:
            raise RowError(RowErrorCode.UNREADABLE_DATE, text)


def _expand_year(digits: str) -> int:
    year = int(digits)
    if len(digits) == 4:
        return year
    return year + (1900 if year >= MIN_YEAR % 100 else 2000)
