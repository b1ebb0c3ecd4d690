import pytest

from tests.support.imports import build_csv, parse_file


def build_dated_csv(*dates):
    return build_csv(*(f'"{text}",Ana,Bea,Celia,Dani,6-1' for text in dates))


@pytest.mark.parametrize(
    "text",
    [
        "2026-03-17",
        "2026/3/17",
        "2026-03-17T19:30:00+01:00",
        "2026-03-17 19:30",
        "20260317",
        "46098",
        "46098.8125",
        "17/03/2026",
        "17.3.26",
        "3/17/2026 7:30 PM",
        "17-Mar-26",
        "17 de marzo de 2026",
        "martes, 17 de marzo de 2026",
        "mar, 17 mar 2026",
        "mar 17/03/2026",
        "Mar 17, 2026",
        "Tuesday, March 17th, 2026",
    ],
)
def test_spellings_of_a_date(text):
    parsed = parse_file(build_dated_csv(text))

    assert (parsed.dates, parsed.open_questions) == (["2026-03-17"], [])


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("2026-04-31", "impossible_date"),
        ("31/31/2026", "impossible_date"),
        ("1900-01-01", "impossible_date"),
        ("2026-10-02", "future_date"),
        ("last week", "unreadable_date"),
        ("2026", "unreadable_date"),
    ],
)
def test_refusal_names_its_cause(text, expected_code):
    assert parse_file(build_dated_csv(text)).results == [expected_code]


@pytest.mark.parametrize(
    ("decisive_text", "expected_date"), [("17/03/2026", "2026-02-01"), ("03/17/2026", "2026-01-02")]
)
def test_one_decisive_date_settles_the_order(decisive_text, expected_date):
    assert parse_file(build_dated_csv("01/02/2026", decisive_text)).dates[0] == expected_date


def test_dates_that_fit_both_orders_wait_for_an_answer():
    parsed = parse_file(build_dated_csv("01/02/2026"))

    assert (parsed.dates, parsed.open_questions) == ([None], ["date_order"])


def test_order_question_shows_both_readings():
    (question,) = parse_file(build_dated_csv("01/02/2026")).questions

    assert list(question.choices.values()) == ["Day first (1 Feb)", "Month first (2 Jan)"]


def test_answer_sets_the_order():
    parsed = parse_file(build_dated_csv("01/02/2026"), date_order="month_first")

    assert (parsed.dates, parsed.open_questions) == (["2026-01-02"], [])


def test_dates_in_both_orders_ask_which_is_meant():
    assert parse_file(build_dated_csv("17/03/2026", "03/18/2026")).open_questions == ["date_order"]


def test_date_in_the_other_order_is_refused():
    parsed = parse_file(build_dated_csv("17/03/2026", "03/18/2026"), date_order="day_first")

    assert parsed.results[1] == "impossible_date"


def test_dates_without_a_year_wait_for_an_answer():
    assert parse_file(build_dated_csv("17-mar")).open_questions == ["year"]


def test_season_answer_spans_the_new_year():
    parsed = parse_file(build_dated_csv("20-oct", "17-mar"), year="2024-2025")

    assert parsed.dates == ["2024-10-20", "2025-03-17"]


def test_blank_date_below_a_date_waits_for_an_answer():
    parsed = parse_file(build_dated_csv("2026-03-17", ""))

    assert (parsed.dates, parsed.open_questions) == (["2026-03-17", None], ["blank_dates"])


def test_blank_date_can_repeat_the_one_above():
    parsed = parse_file(build_dated_csv("2026-03-17", ""), blank_dates="previous_row")

    assert parsed.dates == ["2026-03-17", "2026-03-17"]


def test_date_in_a_heading_row_can_date_the_rows_below():
    content = build_csv("2026-03-17", ",Ana,Bea,Celia,Dani,6-1")

    assert parse_file(content, blank_dates="previous_row").dates == ["2026-03-17"]


def test_file_without_dates_asks_for_one():
    parsed = parse_file("Team A,Team B,Score\nAna/Bea,Celia/Dani,6-1")

    assert (parsed.dates, parsed.open_questions) == ([None], ["default_date"])


@pytest.mark.parametrize(
    ("answer", "expected_date"), [("2026-05-04", "2026-05-04"), ("2027-01-01", None), ("x", None)]
)
def test_default_date_applies_only_if_valid(answer, expected_date):
    assert parse_file(build_dated_csv(""), default_date=answer).dates == [expected_date]


def test_mix_of_converted_and_typed_dates_waits_for_an_answer():
    content = build_dated_csv("2026-01-02", "17/02/2026")

    assert parse_file(content).open_questions == ["swapped_dates"]


def test_swap_answer_changes_only_the_converted_dates():
    parsed = parse_file(build_dated_csv("2026-01-02", "17/02/2026"), swapped_dates="swapped")

    assert parsed.dates == ["2026-02-01", "2026-02-17"]
