"""Reads what a column header says, in Spanish or English."""

import re
from dataclasses import dataclass
from enum import Enum, auto
from functools import lru_cache

from remontada.imports.parsing.words import split_words


class Term(Enum):
    DATE = auto()
    DAY = auto()
    PLAYER = auto()
    TEAM = auto()
    MATCH = auto()
    HOME = auto()
    AWAY = auto()
    WINNER = auto()
    LOSER = auto()
    SET = auto()
    SETS = auto()
    GAMES = auto()
    SCORE = auto()
    SUPER = auto()
    TIE_BREAK = auto()


_TERM_WORDS = {
    Term.DATE: "date fecha datetime played",
    Term.DAY: "day dia when cuando timestamp temporal",
    Term.PLAYER: "player jugador jugadora jug j p name nombre partner companero companera drive "
    "reves backhand forehand derecha izquierda left right",
    Term.TEAM: "team teams pareja parejas equipo equipos pair pairs dupla side t e eq players "
    "jugadores jugadoras",
    Term.MATCH: "match partido fixture enfrentamiento",
    Term.HOME: "home local locales",
    Term.AWAY: "away visitante visitantes visitor visitors rival rivales opponent opponents "
    "oponente oponentes contrario contrarios",
    Term.WINNER: "winner winners winning ganador ganadora ganadores ganadoras gana vencedor "
    "vencedores",
    Term.LOSER: "loser losers losing perdedor perdedora perdedores perdedoras",
    Term.SET: "set s manga parcial",
    Term.SETS: "sets mangas parciales",
    Term.GAMES: "games juegos",
    Term.SCORE: "score scores result results resultado resultados marcador tanteo res",
    Term.SUPER: "super stb supertiebreak supertie",
    Term.TIE_BREAK: "tie break tiebreak tb desempate",
}
_TERMS = {word: term for term, words in _TERM_WORDS.items() for word in words.split()}
# Words that number a team, a player or a set.
_ORDINALS = {
    word: number
    for number, words in enumerate(
        (
            "1 01 a one first uno primer primero primera",
            "2 02 b two second dos segundo segunda",
            "3 03 c three third tres tercer tercero tercera",
            "4 04 d four fourth cuatro cuarto cuarta",
            "5 05 five fifth cinco quinto",
        ),
        start=1,
    )
    for word in words.split()
}
_FILLER_WORDS = frozenset(
    {"de", "del", "la", "el", "of", "the", "on", "at", "st", "nd", "rd", "th", "er", "o", "final"}
)
_WORD_BOUNDARY = re.compile(r"(?<=[a-z])(?=[A-Z])|(?<=[A-Z])(?=[A-Z][a-z])")
_PARENTHESISED_HINT = re.compile(r"\([^)]{4,}\)|[ªº]")


@dataclass(frozen=True)
class Label:
    """The meaning of one header.

    `team_number` and `set_number` are set only where the header ties an ordinal to that word, as
    in "Team B" or "Set 2". The remaining ordinals are in `ordinals`, in their written order.
    """

    terms: frozenset[Term]
    team_number: int | None
    set_number: int | None
    ordinals: tuple[int, ...]
    has_unknown_words: bool

    def has_any(self, *terms: Term) -> bool:
        return not self.terms.isdisjoint(terms)

    def is_recognized(self) -> bool:
        return not self.has_unknown_words and bool(self.terms or self.ordinals)


@lru_cache(maxsize=4096)
def read_label(header: str) -> Label:
    plain_header = _PARENTHESISED_HINT.sub(" ", header)
    words = split_words(plain_header)
    if any(not _is_known(word) for word in words):
        words = split_words(_WORD_BOUNDARY.sub(" ", plain_header))
    tokens: list[Term | int] = [
        _TERMS[word] if word in _TERMS else _ORDINALS[word]
        for word in words
        if word in _TERMS or word in _ORDINALS
    ]
    terms = frozenset(token for token in tokens if isinstance(token, Term))
    # "2nd set B" numbers the set first, whereas "B set 2" names the team first.
    is_ordinal_first = bool(words) and words[0] in _ORDINALS and words[0] not in ("a", "b")
    set_number = _pop_ordinal(tokens, Term.SET, is_ordinal_first=is_ordinal_first)
    team_number = _pop_ordinal(tokens, Term.TEAM, is_ordinal_first=False)
    if terms & {Term.HOME, Term.WINNER}:
        team_number = 1
    elif terms & {Term.AWAY, Term.LOSER}:
        team_number = 2
    return Label(
        terms=terms,
        team_number=team_number,
        set_number=set_number,
        ordinals=tuple(token for token in tokens if isinstance(token, int)),
        has_unknown_words=any(not _is_known(word) for word in words),
    )


def _is_known(word: str) -> bool:
    return word in _TERMS or word in _ORDINALS or word in _FILLER_WORDS


def _pop_ordinal(tokens: list[Term | int], term: Term, *, is_ordinal_first: bool) -> int | None:
    """Remove and return the ordinal beside `term`: "Set 2", or "2nd set" if it comes first."""
    if term not in tokens:
        return None
    adjacent_index = tokens.index(term) + (-1 if is_ordinal_first else 1)
    adjacent_token = tokens[adjacent_index] if 0 <= adjacent_index < len(tokens) else None
    if not isinstance(adjacent_token, int):
        return None
    del tokens[adjacent_index]
    return adjacent_token
