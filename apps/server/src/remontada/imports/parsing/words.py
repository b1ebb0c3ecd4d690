import re
from functools import lru_cache

from remontada.core.text import normalize_search_text

# What people and spreadsheet formulas leave in a cell that has no value.
_PLACEHOLDER = re.compile(
    r"[-\u2010-\u2015?_. ]*|n/a|(?-i:NULL|NaN)|#[a-z/0¡¿]+[!?]|#n/[ad]", re.IGNORECASE
)


def is_placeholder(cell: str) -> bool:
    return _PLACEHOLDER.fullmatch(cell) is not None


@lru_cache(maxsize=4096)
def split_words(text: str) -> tuple[str, ...]:
    """Return the runs of letters and the runs of digits, in lower case and without accents."""
    return tuple(re.findall(r"[^\W\d_]+|[0-9]+", normalize_search_text(text)))
