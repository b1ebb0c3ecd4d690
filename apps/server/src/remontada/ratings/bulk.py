from collections.abc import Iterable, Mapping

from pydantic_core import to_json


def encode_rows(rows: Iterable[Mapping[str, object]]) -> str:
    """Encode `rows` as the argument of PostgreSQL's `json_populate_recordset`.

    One JSON parameter makes a bulk statement a single round trip, with one plan for any row count.
    """
    return to_json(list(rows)).decode()
