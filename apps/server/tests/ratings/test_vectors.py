import pytest

from remontada.matches.score import calculate_result, find_score_error
from remontada.ratings import elo
from tests.support.matches import load_test_vectors

SCORE_CASES = load_test_vectors("scores")


def get_sets(case):
    return [(games["a"], games["b"]) for games in case["sets"]]


def get_case_name(case):
    return case["name"]


@pytest.mark.parametrize("case", SCORE_CASES, ids=get_case_name)
def test_score_validation_reports_the_expected_error(case):
    error = find_score_error(get_sets(case))

    actual = (error.code, error.set_index) if error else (None, None)
    assert actual == (case["error"], case["setIndex"])


@pytest.mark.parametrize(
    "case", [case for case in SCORE_CASES if case["winner"]], ids=get_case_name
)
def test_team_with_more_sets_wins(case):
    assert calculate_result(get_sets(case)).is_team_a_winner == (case["winner"] == "A")


@pytest.mark.parametrize("case", load_test_vectors("estimates"), ids=get_case_name)
def test_formula_gives_the_expected_terms(case):
    ratings, result = case["teamA"] + case["teamB"], calculate_result(get_sets(case))

    assert elo.calculate_team_ratings(ratings) == (case["teamARating"], case["teamBRating"])
    assert round(elo.calculate_win_chance(ratings), 6) == case["winChanceA"]
    assert abs(result.game_difference) == case["gameMargin"]
    assert (
        round(elo.calculate_margin_multiplier(result.game_difference), 6)
        == case["marginMultiplier"]
    )
    assert elo.calculate_team_a_delta(ratings, result) == case["deltaA"]


@pytest.mark.parametrize("case", load_test_vectors("rounding"))
def test_half_rounds_away_from_zero(case):
    assert elo.round_half_away_from_zero(case["value"]) == case["rounded"]
