"""Gives each row its date, once the whole file shows what is ambiguous."""

from dataclasses import replace

from remontada.imports.parsing.dates import DateOrder, WrittenDate, YearSpan, resolve_date
from remontada.imports.parsing.questions import Questionnaire
from remontada.imports.parsing.row_errors import RowError
from remontada.imports.parsing.rows import ParsedRow

# A date cell and the line that uses it.
_DatedLine = tuple[WrittenDate, int]


def assign_dates(rows: list[ParsedRow], questionnaire: Questionnaire) -> None:
    """Set `played_on`, or `error` for an invalid date. An open question leaves both unset."""
    are_blanks_settled = _repeat_preceding_dates(rows, questionnaire)
    _correct_swapped_dates(rows, questionnaire)
    dated_lines = [(row.written_date, row.line_number) for row in rows if row.written_date]
    order = _find_date_order(dated_lines, questionnaire)
    year_span = _find_year_span(dated_lines, questionnaire)
    has_blanks = any(row.written_date is None and row.error is None for row in rows)
    default_date = questionnaire.ask_default_date() if has_blanks and are_blanks_settled else None

    for row in rows:
        if row.written_date is None:
            row.played_on = default_date if row.error is None else None
            continue
        try:
            row.played_on = resolve_date(
                row.written_date, order=order, year_span=year_span, today=questionnaire.today
            )
        except RowError as error:
            row.error = row.error or error.with_traceback(None)


def _repeat_preceding_dates(rows: list[ParsedRow], questionnaire: Questionnaire) -> bool:
    """Fill blank dates from above if the admin says so. Return False while that is unanswered."""
    blank_rows = [
        row for row in rows if row.written_date is None and row.preceding_date and not row.error
    ]
    if not blank_rows:
        return True
    is_repeated = questionnaire.ask_date_repetition(blank_rows[0].line_number)
    if is_repeated:
        for row in blank_rows:
            row.written_date = row.preceding_date
    return is_repeated is not None


def _correct_swapped_dates(rows: list[ParsedRow], questionnaire: Questionnaire) -> None:
    """Offer to undo the conversion of a spreadsheet that was set to the other date order.

    It stores 01/02 as the wrong date and leaves 17/03 as text. So every typed date is decisive,
    and every converted date has a day that could be a month.
    """
    lines = [(row.written_date, row.line_number) for row in rows if row.written_date]
    typed_dates = [written for written, _ in lines if written.is_order_unknown]
    converted_lines = [line for line in lines if not line[0].is_order_unknown]
    examples = [line for line in converted_lines if line[0].day != line[0].month]
    is_suspect = all(written.find_required_order() for written in typed_dates) and all(
        replace(written, is_order_unknown=True).is_ambiguous() for written, _ in examples
    )
    if typed_dates and examples and is_suspect and questionnaire.ask_date_swap(*examples[0]):
        for row in rows:
            if (written := row.written_date) and not written.is_order_unknown:
                row.written_date = replace(written, day=written.month, month=written.day)


def _find_date_order(lines: list[_DatedLine], questionnaire: Questionnaire) -> DateOrder | None:
    required_orders = {order for written, _ in lines if (order := written.find_required_order())}
    if len(required_orders) == 1:
        return required_orders.pop()
    examples = [line for line in lines if line[0].is_ambiguous()]
    # Dates in both orders point to a typing error, so the rows in the other order get refused.
    examples += [line for line in lines if line[0].find_required_order()]
    return questionnaire.ask_date_order(*examples[0]) if examples else None


def _find_year_span(lines: list[_DatedLine], questionnaire: Questionnaire) -> YearSpan | None:
    example = next((line for line in lines if line[0].year is None), None)
    return questionnaire.ask_year(*example) if example else None
