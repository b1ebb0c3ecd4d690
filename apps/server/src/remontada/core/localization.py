import re
from dataclasses import dataclass
from enum import StrEnum
from functools import lru_cache


class Locale(StrEnum):
    ES = "es"
    EN = "en"


DEFAULT_LOCALE = Locale.EN

LANGUAGE_RANGE_PATTERN = re.compile(
    rf"(?:^|,)\s*(?P<language>{'|'.join(Locale)})(?:-[a-z0-9-]+)?\s*"
    r"(?:;\s*q=(?P<quality>[01](?:\.[0-9]*)?))?\s*(?=,|$)"
)


@dataclass(frozen=True, kw_only=True)
class LocalizedText:
    """A `str.format` template in each supported language."""

    en: str
    es: str

    def format_text(self, locale: Locale, /, **values: object) -> str:
        template = self.es if locale == Locale.ES else self.en
        return template.format(**values)


@lru_cache(maxsize=256)
def negotiate_locale(accept_language: str | None) -> Locale:
    """Return the supported language with the highest quality in an Accept-Language header."""
    best_locale, best_quality = DEFAULT_LOCALE, 0.0
    for language_range in LANGUAGE_RANGE_PATTERN.finditer((accept_language or "").lower()):
        quality = float(language_range["quality"] or 1)
        if quality > best_quality:
            best_locale, best_quality = Locale(language_range["language"]), quality
    return best_locale
