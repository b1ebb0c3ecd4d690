"""Reads a score as people write it."""

import re
import unicodedata
from collections.abc import Iterable
from functools import lru_cache

from remontada.imports.parsing.dates import MONTH_NUMBERS
from remontada.imports.parsing.row_errors import RowError, RowErrorCode
from remontada.imports.parsing.words import is_placeholder, split_words
from remontada.matches.score import (
    MAX_SET_COUNT,
    ScoreErrorCode,
    SetGames,
    find_score_error,
    format_score,
)

SET_GAMES = 6
TIE_BREAK_POINTS = 7
SUPER_TIE_BREAK_POINTS = 10

_SUPERSCRIPTS = re.compile("[⁰¹²³⁴-⁹⁽⁾]")
_DASHES = re.compile("[\u2010-\u2015\u2212]")
_WALKOVER = re.compile(
    r"\b(w[./ ]?o|walk ?over|ret|rtd|retir\w*|ab|abd|aband\w*|lesi\w*|injur\w*|n\.?p"
    r"|no (jug|pres|show)\w*|not played|forfeit\w*|default\w*|susp\w*|cancel\w*|aplaz\w*"
    r"|postponed|bye)\b"
)
# A whole date, or a set with the zero padding that a date or time format adds (06-03, 6:03).
_CONVERTED_TO_DATE = re.compile(
    r"^\d+([-/.])\d+\1\d+($| \d+:\d\d)|(?<!\d)0\d[-/:.]|[-/:.]0\d|^\d{5}$"
)
_LABELS = re.compile(r"\b(sets? ?[123] ?:|s?tb|(s[uú]per ?)?tie[- ]?break|y|and)(?![a-z])")
_SINGLE_POINTS = re.compile(r"\( ?\d{1,2} ?\)")
_BRACKETED_POINTS = re.compile(r"[(\[] ?(\d{1,2}) ?[-/:] ?(\d{1,2}) ?[)\]]")
_NUMBER_LIST = re.compile(r"\d{1,2}(?:[-/:.,;|+ \n]+\d{1,2})*")
_COMPACT_SETS = re.compile(r"[0-7]{2}(?:[,; ]+[0-7]{2})*")
_GAME_COUNT = re.compile(r"'?(\d{1,2})(?:[.,]0+)?(?: ?\( ?\d{1,2} ?\))?")
_SEPARATORS = "-/:.,;|+ \n"


@lru_cache(maxsize=4096)
def parse_score(text: str) -> tuple[SetGames, ...]:
    """Return the valid sets that `text` stands for, with a super tie-break as 1-0 or 0-1."""
    sets = _read_sets(_normalize_score(text), text)
    while sets and sets[-1] == (0, 0):
        sets.pop()
    if not sets:
        raise RowError(RowErrorCode.MISSING_SCORE)
    if len(sets) == MAX_SET_COUNT and _is_won_by_two(sets[-1], SUPER_TIE_BREAK_POINTS):
        sets[-1] = _reduce_to_one_game(sets[-1])
    _validate_sets(sets, text)
    return tuple(sets)


def join_game_counts(cell_pairs: Iterable[tuple[str, str]]) -> str:
    """Return the score text for cells that each hold one team's games in one set."""
    sets: list[str] = []
    for cells in cell_pairs:
        counts = [_read_game_count(cell) for cell in cells if not is_placeholder(cell)]
        if len(counts) == 1:
            raise RowError(RowErrorCode.MISSING_SCORE)
        if counts:
            sets.append("-".join(counts))
    return " ".join(sets)


def is_game_count(text: str) -> bool:
    return _GAME_COUNT.fullmatch(_normalize_score(text)) is not None


def is_score(text: str) -> bool:
    """Tell whether `text` has the form of a score with a complete set, valid or not."""
    try:
        sets = _read_sets(_normalize_score(text), text)
    except RowError:
        return False
    is_bare_number = text.isdigit()
    return not is_bare_number and any(
        max(games) in (SET_GAMES, TIE_BREAK_POINTS) or _is_won_by_two(games, SUPER_TIE_BREAK_POINTS)
        for games in sets
    )


def _normalize_score(text: str) -> str:
    # Superscript tie-break points go first: NFKC would turn 7-6⁵ into 7-65.
    normalized = unicodedata.normalize("NFKC", _SUPERSCRIPTS.sub("", text))
    return _DASHES.sub("-", normalized).lower().strip("'=\" ")


def _read_game_count(cell: str) -> str:
    normalized = _normalize_score(cell)
    if found := _GAME_COUNT.fullmatch(normalized):
        return str(int(found[1]))
    is_walkover = _WALKOVER.search(normalized)
    raise RowError(RowErrorCode.WALKOVER if is_walkover else RowErrorCode.UNREADABLE_SCORE, cell)


def _read_sets(normalized: str, text: str) -> list[SetGames]:
    if _WALKOVER.search(normalized):
        raise RowError(RowErrorCode.WALKOVER, text)
    unlabelled = _SINGLE_POINTS.sub("", _LABELS.sub(" ", normalized))
    has_month_name = any(word in MONTH_NUMBERS for word in split_words(unlabelled))
    if has_month_name or _CONVERTED_TO_DATE.search(unlabelled):
        raise RowError(RowErrorCode.SCORE_IS_DATE, text)

    sets: list[SetGames] = []
    position = 0
    for bracket in _BRACKETED_POINTS.finditer(unlabelled):
        sets += _read_plain_sets(unlabelled[position : bracket.start()], text)
        sets += _read_bracketed_set(bracket, sets)
        position = bracket.end()
    return sets + _read_plain_sets(unlabelled[position:], text)


def _read_plain_sets(fragment: str, text: str) -> list[SetGames]:
    fragment = fragment.strip(_SEPARATORS)
    if not fragment:
        return []
    if _COMPACT_SETS.fullmatch(fragment):
        numbers = [int(digit) for digit in re.findall(r"\d", fragment)]
    else:
        is_number_list = _NUMBER_LIST.fullmatch(fragment)
        numbers = [int(number) for number in re.findall(r"\d+", fragment)] if is_number_list else []
    if not numbers or len(numbers) % 2:
        raise RowError(RowErrorCode.UNREADABLE_SCORE, text)
    return list(zip(numbers[::2], numbers[1::2], strict=True))


def _read_bracketed_set(bracket: re.Match[str], earlier_sets: list[SetGames]) -> list[SetGames]:
    """Return no set for points that only detail the set before them, as in 7-6 (7-5)."""
    points = (int(bracket[1]), int(bracket[2]))
    is_square = bracket[0].startswith("[")
    is_tie_break = _is_won_by_two(points, TIE_BREAK_POINTS)
    is_third_set = len(earlier_sets) == MAX_SET_COUNT - 1
    is_decider = is_third_set and find_score_error(earlier_sets) is not None
    if is_square and is_decider and is_tie_break:
        return [_reduce_to_one_game(points)]
    previous_games = sorted(earlier_sets[-1]) if earlier_sets else []
    if previous_games == [SET_GAMES, SET_GAMES + 1] and is_tie_break:
        return []
    is_already_counted = len(earlier_sets) == MAX_SET_COUNT and previous_games == [0, 1]
    return [] if is_already_counted else [points]


def _is_won_by_two(points: SetGames, target: int) -> bool:
    lead = abs(points[0] - points[1])
    return (max(points) == target and lead >= 2) or (max(points) > target and lead == 2)


def _reduce_to_one_game(points: SetGames) -> SetGames:
    return (1, 0) if points[0] > points[1] else (0, 1)


def _validate_sets(sets: list[SetGames], text: str) -> None:
    error = find_score_error(sets)
    if error is None:
        return
    if error.set_index is None:
        is_tied = error.code is ScoreErrorCode.TIED_SETS
        raise RowError(RowErrorCode.TIED_SETS if is_tied else RowErrorCode.TOO_MANY_SETS, text)
    games = sets[error.set_index]
    if len(sets) == 1 and sorted(games) in ([0, 1], [0, 2], [1, 2]):
        code = RowErrorCode.SCORE_IS_SET_COUNT
    elif max(games) <= SET_GAMES:
        code = RowErrorCode.UNFINISHED_SET
    else:
        code = RowErrorCode.INVALID_SET
    raise RowError(code, format_score([games]))
