"""What the admin is asked where a file can be read in more than one way."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date
from enum import StrEnum

from babel.dates import format_date

from remontada.core.localization import Locale, LocalizedText
from remontada.imports.parsing.dates import (
    MIN_YEAR,
    SEASON_FIRST_MONTH,
    DateOrder,
    WrittenDate,
    YearSpan,
)

_OFFERED_YEAR_COUNT = 6


class ImportQuestionKind(StrEnum):
    SHEET = "sheet"
    COLUMNS = "columns"
    DATE_ORDER = "date_order"
    SWAPPED_DATES = "swapped_dates"
    YEAR = "year"
    BLANK_DATES = "blank_dates"
    DEFAULT_DATE = "default_date"


@dataclass(frozen=True)
class Question:
    """`choices` maps each valid answer to its label. It is empty where the answer is a date."""

    kind: ImportQuestionKind
    message: str
    choices: Mapping[str, str]
    answer: str | None


_MESSAGES = {
    ImportQuestionKind.SHEET: LocalizedText(
        en="Several sheets have results. Which one do you want to import?",
        es="Hay varias hojas con resultados. ¿Cuál quieres importar?",
    ),
    ImportQuestionKind.COLUMNS: LocalizedText(
        en="The headers don’t say what every column holds. Are the columns right?",
        es="Las cabeceras no dicen qué contiene cada columna. ¿Son correctas las columnas?",
    ),
    ImportQuestionKind.DATE_ORDER: LocalizedText(
        en="How is the date {value} on line {line_number} read?",
        es="¿Cómo se lee la fecha {value} de la línea {line_number}?",
    ),
    ImportQuestionKind.SWAPPED_DATES: LocalizedText(
        en="The spreadsheet may have swapped day and month in some dates. "
        "When was the match on line {line_number} played?",
        es="Puede que la hoja de cálculo haya intercambiado el día y el mes en algunas fechas. "
        "¿Cuándo se jugó el partido de la línea {line_number}?",
    ),
    ImportQuestionKind.YEAR: LocalizedText(
        en="Dates such as {value} on line {line_number} have no year. When were they played?",
        es="Fechas como {value}, en la línea {line_number}, no tienen año. ¿Cuándo se jugaron?",
    ),
    ImportQuestionKind.BLANK_DATES: LocalizedText(
        en="Some rows, such as line {line_number}, have no date. When were they played?",
        es="Algunas filas, como la línea {line_number}, no tienen fecha. ¿Cuándo se jugaron?",
    ),
    ImportQuestionKind.DEFAULT_DATE: LocalizedText(
        en="When were the matches with no date played?",
        es="¿Qué fecha ponemos a los partidos que no la tienen?",
    ),
}
_CONFIRM_COLUMNS = LocalizedText(en="Yes, they are right", es="Sí, son correctas")
_DATE_ORDER_LABELS = {
    DateOrder.DAY_FIRST: LocalizedText(en="Day first", es="Primero el día"),
    DateOrder.MONTH_FIRST: LocalizedText(en="Month first", es="Primero el mes"),
}
_SEASON_LABEL = LocalizedText(
    en="September {year} to August {next_year}",
    es="De septiembre de {year} a agosto de {next_year}",
)
_PREVIOUS_ROW = LocalizedText(en="On the date above them", es="En la fecha que tienen encima")
_ONE_DATE = LocalizedText(en="On a date that I choose", es="En una fecha que elijo yo")


@dataclass
class Questionnaire:
    """Records each question as it arises, and returns the admin's answer or None."""

    answers: Mapping[ImportQuestionKind, str]
    locale: Locale
    today: date
    questions: list[Question] = field(default_factory=list)

    def ask_sheet(self, sheet_names: Sequence[str]) -> str | None:
        return self._ask_choice(ImportQuestionKind.SHEET, {name: name for name in sheet_names})

    def ask_columns(self) -> None:
        label = _CONFIRM_COLUMNS.format_text(self.locale)
        self._ask_choice(ImportQuestionKind.COLUMNS, {"confirmed": label})

    def ask_date_order(self, example: WrittenDate, line_number: int) -> DateOrder | None:
        choices = {
            order.value: self._format_order_label(order, example) for order in _DATE_ORDER_LABELS
        }
        answer = self._ask_choice(ImportQuestionKind.DATE_ORDER, choices, example.text, line_number)
        return DateOrder(answer) if answer else None

    def ask_date_swap(self, example: WrittenDate, line_number: int) -> bool:
        """Return whether to swap day and month in the dates that the spreadsheet converted."""
        choices = {
            "unchanged": self._format_day(example.day, example.month),
            "swapped": self._format_day(example.month, example.day),
        }
        kind = ImportQuestionKind.SWAPPED_DATES
        return self._ask_choice(kind, choices, line_number=line_number) == "swapped"

    def ask_year(self, example: WrittenDate, line_number: int) -> YearSpan | None:
        choices: dict[str, str] = {}
        for year in range(self.today.year, self.today.year - _OFFERED_YEAR_COUNT, -1):
            choices[str(year)] = str(year)
            season = _SEASON_LABEL.format_text(self.locale, year=year - 1, next_year=year)
            choices[f"{year - 1}-{year}"] = season
        answer = self._ask_choice(ImportQuestionKind.YEAR, choices, example.text, line_number)
        if answer is None:
            return None
        first_year, _, next_year = answer.partition("-")
        return YearSpan(int(first_year), SEASON_FIRST_MONTH if next_year else 1)

    def ask_date_repetition(self, line_number: int) -> bool | None:
        """Return whether a row without a date takes the date above it."""
        choices = {
            "previous_row": _PREVIOUS_ROW.format_text(self.locale),
            "one_date": _ONE_DATE.format_text(self.locale),
        }
        answer = self._ask_choice(ImportQuestionKind.BLANK_DATES, choices, line_number=line_number)
        return None if answer is None else answer == "previous_row"

    def ask_default_date(self) -> date | None:
        kind = ImportQuestionKind.DEFAULT_DATE
        try:
            value = date.fromisoformat(self.answers.get(kind, ""))
        except ValueError:
            value = None
        if value is not None and not date(MIN_YEAR, 1, 1) <= value <= self.today:
            value = None
        message = _MESSAGES[kind].format_text(self.locale)
        self.questions.append(Question(kind, message, {}, value.isoformat() if value else None))
        return value

    def _ask_choice(
        self,
        kind: ImportQuestionKind,
        choices: Mapping[str, str],
        value: str = "",
        line_number: int = 0,
    ) -> str | None:
        answer = self.answers[kind] if self.answers.get(kind) in choices else None
        message = _MESSAGES[kind].format_text(self.locale, value=value, line_number=line_number)
        self.questions.append(Question(kind, message, choices, answer))
        return answer

    def _format_order_label(self, order: DateOrder, example: WrittenDate) -> str:
        label = _DATE_ORDER_LABELS[order].format_text(self.locale)
        if not example.is_ambiguous():
            return label
        day, month = example.day, example.month
        if order is DateOrder.MONTH_FIRST:
            day, month = month, day
        return f"{label} ({self._format_day(day, month)})"

    def _format_day(self, day: int, month: int) -> str:
        return format_date(date(MIN_YEAR, month, day), "d MMM", locale=self.locale.value)
