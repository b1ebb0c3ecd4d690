import re
import unicodedata
from dataclasses import dataclass
from typing import Annotated

from pydantic import GetCoreSchemaHandler, GetJsonSchemaHandler
from pydantic.json_schema import JsonSchemaValue
from pydantic_core import CoreSchema, core_schema

from remontada.core.errors import InvalidValueError
from remontada.core.localization import LocalizedText

# C0 and C1 controls, line separators, bidirectional overrides and unpaired surrogates.
CONTROL_CHARACTER_PATTERN = re.compile(
    r"[\x00-\x1f\x7f-\x9f\u2028-\u202e\u2066-\u2069\ud800-\udfff]"
)

CONTROL_CHARACTER_MESSAGE = LocalizedText(
    en="Remove line breaks and hidden characters.",
    es="Quita los saltos de línea y los caracteres ocultos.",
)
LENGTH_RANGE_MESSAGE = LocalizedText(
    en="Use between {min_length} and {max_length} characters.",
    es="Usa entre {min_length} y {max_length} caracteres.",
)
MAX_LENGTH_MESSAGE = LocalizedText(
    en="Use at most {max_length} characters.",
    es="Usa {max_length} caracteres como máximo.",
)


@dataclass(frozen=True)
class TextRule:
    """`Annotated` metadata for text that a player types: trimmed, NFC, measured in code points."""

    min_length: int
    max_length: int
    is_multiline: bool = False

    def normalize_text(self, text: str) -> str:
        """Return the stored form of `text`, or raise InvalidValueError."""
        normalized = unicodedata.normalize("NFC", text.strip())
        lines = re.split(r"\r?\n", normalized) if self.is_multiline else [normalized]
        if any(CONTROL_CHARACTER_PATTERN.search(line) for line in lines):
            raise InvalidValueError(CONTROL_CHARACTER_MESSAGE)
        if not self.min_length <= len(normalized) <= self.max_length:
            message = LENGTH_RANGE_MESSAGE if self.min_length else MAX_LENGTH_MESSAGE
            raise InvalidValueError(message, min_length=self.min_length, max_length=self.max_length)
        return normalized

    def __get_pydantic_core_schema__(
        self, source_type: type[str], handler: GetCoreSchemaHandler
    ) -> CoreSchema:
        return core_schema.no_info_after_validator_function(
            self.normalize_text, handler(source_type)
        )

    def __get_pydantic_json_schema__(
        self, schema: CoreSchema, handler: GetJsonSchemaHandler
    ) -> JsonSchemaValue:
        return handler(schema) | {"minLength": self.min_length, "maxLength": self.max_length}


DISPLAY_NAME_RULE = TextRule(2, 30)

DisplayName = Annotated[str, DISPLAY_NAME_RULE]
LeagueName = Annotated[str, TextRule(3, 40)]
SeasonName = Annotated[str, TextRule(1, 40)]
ClubName = Annotated[str, TextRule(2, 60)]
CityName = Annotated[str, TextRule(2, 60)]
SearchText = Annotated[str, TextRule(0, 100)]


def normalize_search_text(text: str) -> str:
    """Fold case, accents and whitespace, so that `munoz` matches `Muñoz`."""
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    unaccented = "".join(
        character for character in decomposed if not unicodedata.combining(character)
    )
    return " ".join(unaccented.split())


def escape_like_text(text: str) -> str:
    """Escape the LIKE wildcards with PostgreSQL's default escape character."""
    return re.sub(r"[\\%_]", r"\\\g<0>", text)


def build_contains_pattern(query: str) -> str:
    """Build the LIKE pattern that finds `query` in a column of normalised search text."""
    return f"%{escape_like_text(normalize_search_text(query))}%"
