from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from remontada.imports.parsing.row_errors import RowError
from remontada.imports.parsing.scores import parse_score
from remontada.matches.score import find_score_error

WON_SETS = [(6, 0), (6, 1), (6, 2), (6, 3), (6, 4), (7, 5), (7, 6)]
VALID_SCORES = st.lists(
    st.sampled_from(WON_SETS + [games[::-1] for games in WON_SETS]), min_size=1, max_size=3
).filter(lambda sets: find_score_error(sets) is None)


@pytest.mark.parametrize(
    "text",
    [
        "6-3 6-4",
        "6-3, 6-4",
        "6-3;6-4",
        "6-3 / 6-4",
        "6/3 6/4",
        "6/3-6/4",
        "6:3 6:4",
        "6 - 3  6 - 4",
        "6–3 6−4",
        "6.3 6.4",
        "63 64",
        "6-3 y 6-4",
        "6-3\n6-4",
        "(6-3) (6-4)",
        "Set 1: 6-3, Set 2: 6-4",
        "６-３ ６-４",
        "'6-3 6-4",
        "6-3 6-4 0-0",
    ],
)
def test_spellings_of_a_two_set_score(text):
    assert parse_score(text) == ((6, 3), (6, 4))


@pytest.mark.parametrize("text", ["7-6(5)", "7-6 (7-5)", "7-6(12-10)", "7(7)-6(5)", "7-6⁵"])
def test_tie_break_points_are_dropped(text):
    assert parse_score(f"{text} 6-1") == ((7, 6), (6, 1))


@pytest.mark.parametrize(
    "text", ["1-0", "10-7", "13-11", "[10-7]", "[7-5]", "(10-7)", "1-0 (10-8)", "STB 10-7"]
)
def test_super_tie_break_is_one_game(text):
    assert parse_score(f"6-4 6-7 {text}") == ((6, 4), (6, 7), (1, 0))


def test_lost_super_tie_break_goes_to_team_b():
    assert parse_score("6-4 4-6 8-10") == ((6, 4), (4, 6), (0, 1))


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("", "missing_score"),
        ("6-4 4-6", "tied_sets"),
        ("6-4 6-7(8-10)", "tied_sets"),
        ("6-4 3-2", "unfinished_set"),
        ("6-5", "unfinished_set"),
        ("9-7", "invalid_set"),
        ("10-7", "invalid_set"),
        ("6-4 4-6 10-9", "invalid_set"),
        ("6-1 6-1 6-1 6-1", "too_many_sets"),
        ("2-1", "score_is_set_count"),
        ("W.O.", "walkover"),
        ("6-3 2-1 ret.", "walkover"),
        ("6-0 6-0 (no presentados)", "walkover"),
        ("06-mar", "score_is_date"),
        ("06/03", "score_is_date"),
        ("6/3/2026", "score_is_date"),
        ("2026-03-06", "score_is_date"),
        ("46087", "score_is_date"),
        ("06:03:00", "score_is_date"),
        ("6-3 6", "unreadable_score"),
        ("6-3 6-4 for Ana", "unreadable_score"),
    ],
)
def test_refusal_names_its_cause(text, expected_code):
    with pytest.raises(RowError) as refusal:
        parse_score(text)

    assert refusal.value.code == expected_code


@given(
    VALID_SCORES,
    st.sampled_from(["-", "/", ":", " - ", "–"]),
    st.sampled_from([" ", ", ", "; ", "  ", " | "]),
)
def test_any_valid_score_is_read_back(sets, game_separator, set_separator):
    text = set_separator.join(f"{games_a}{game_separator}{games_b}" for games_a, games_b in sets)

    assert list(parse_score(text)) == sets


@given(st.text(max_size=30) | st.text("0167 -/()[],:.", max_size=20))
def test_any_text_is_a_valid_score_or_is_refused(text):
    with suppress(RowError):
        assert find_score_error(parse_score(text)) is None
