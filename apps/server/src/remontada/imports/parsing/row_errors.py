"""Why a row is refused. A refused row never stops the rest of the file."""

from enum import StrEnum

from remontada.core.localization import Locale, LocalizedText

MAX_QUOTED_LENGTH = 40


class RowErrorCode(StrEnum):
    MISSING_PLAYER = "missing_player"
    REPEATED_PLAYER = "repeated_player"
    UNREADABLE_TEAM = "unreadable_team"
    MISSING_SCORE = "missing_score"
    UNREADABLE_SCORE = "unreadable_score"
    SCORE_IS_DATE = "score_is_date"
    SCORE_IS_SET_COUNT = "score_is_set_count"
    SPLIT_SCORE = "split_score"
    WALKOVER = "walkover"
    UNFINISHED_SET = "unfinished_set"
    INVALID_SET = "invalid_set"
    TOO_MANY_SETS = "too_many_sets"
    TIED_SETS = "tied_sets"
    WINNER_MISMATCH = "winner_mismatch"
    UNREADABLE_DATE = "unreadable_date"
    IMPOSSIBLE_DATE = "impossible_date"
    FUTURE_DATE = "future_date"


_MESSAGES = {
    RowErrorCode.MISSING_PLAYER: LocalizedText(
        en="A player is missing. A match needs four.",
        es="Falta un jugador. Un partido necesita cuatro.",
    ),
    RowErrorCode.REPEATED_PLAYER: LocalizedText(
        en="{value} appears twice in this match.",
        es="{value} aparece dos veces en este partido.",
    ),
    RowErrorCode.UNREADABLE_TEAM: LocalizedText(
        en="“{value}” doesn’t split into two players. Write a team as Ana / Luis.",
        es="«{value}» no se divide en dos jugadores. Escribe la pareja así: Ana / Luis.",
    ),
    RowErrorCode.MISSING_SCORE: LocalizedText(
        en="The score is missing or incomplete.",
        es="El marcador falta o está incompleto.",
    ),
    RowErrorCode.UNREADABLE_SCORE: LocalizedText(
        en="“{value}” isn’t a score. Write it as 6-3 6-4.",
        es="«{value}» no es un marcador. Escríbelo así: 6-3 6-4.",
    ),
    RowErrorCode.SCORE_IS_DATE: LocalizedText(
        en="The spreadsheet turned the score into a date or time (“{value}”). "
        "Format the column as text and type the score again.",
        es="La hoja de cálculo convirtió el marcador en fecha u hora («{value}»). "
        "Da formato de texto a la columna y vuelve a escribirlo.",
    ),
    RowErrorCode.SCORE_IS_SET_COUNT: LocalizedText(
        en="{value} counts sets. Ratings need the games of each set, such as 6-3 6-4.",
        es="{value} son sets. La puntuación necesita los juegos de cada set, como 6-3 6-4.",
    ),
    RowErrorCode.SPLIT_SCORE: LocalizedText(
        en="The score seems to continue in the next column (“{value}”). Put it in one cell.",
        es="El marcador parece seguir en la columna siguiente («{value}»). Ponlo en una celda.",
    ),
    RowErrorCode.WALKOVER: LocalizedText(
        en="Walkovers, retirements and unplayed matches aren’t rated (“{value}”).",
        es="Los W.O., abandonos y partidos no jugados no puntúan («{value}»).",
    ),
    RowErrorCode.UNFINISHED_SET: LocalizedText(
        en="The set {value} is unfinished.",
        es="El set {value} está sin terminar.",
    ),
    RowErrorCode.INVALID_SET: LocalizedText(
        en="{value} isn’t a valid set. A set ends 6-0 to 6-4, 7-5 or 7-6.",
        es="{value} no es un set válido. Un set acaba de 6-0 a 6-4, 7-5 o 7-6.",
    ),
    RowErrorCode.TOO_MANY_SETS: LocalizedText(
        en="“{value}” has more than three sets.",
        es="«{value}» tiene más de tres sets.",
    ),
    RowErrorCode.TIED_SETS: LocalizedText(
        en="Each team won one set ({value}), so the match has no winner.",
        es="Cada pareja ganó un set ({value}), así que no gana ninguna.",
    ),
    RowErrorCode.WINNER_MISMATCH: LocalizedText(
        en="The winner named in the row lost by the score ({value}). "
        "Write the first team’s games first.",
        es="La pareja ganadora pierde según el marcador ({value}). "
        "Escribe primero los juegos de la primera pareja.",
    ),
    RowErrorCode.UNREADABLE_DATE: LocalizedText(
        en="“{value}” isn’t a date. Write it as 2026-03-17.",
        es="«{value}» no es una fecha. Escríbela así: 2026-03-17.",
    ),
    RowErrorCode.IMPOSSIBLE_DATE: LocalizedText(
        en="The date {value} doesn’t exist or is too old.",
        es="La fecha {value} no existe o es demasiado antigua.",
    ),
    RowErrorCode.FUTURE_DATE: LocalizedText(
        en="The date {value} is in the future.",
        es="La fecha {value} aún no ha llegado.",
    ),
}


class RowError(Exception):
    """A refusal of one row. `value` is the cell text that the message quotes."""

    def __init__(self, code: RowErrorCode, value: str = "") -> None:
        super().__init__(code, value)
        self.code = code
        self.value = value[:MAX_QUOTED_LENGTH]

    def format_message(self, locale: Locale) -> str:
        return _MESSAGES[self.code].format_text(locale, value=self.value)
