from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticKnownError

MAX_INT32 = 2**31 - 1
MIN_INSTANT = datetime(1970, 1, 1, tzinfo=UTC)
MAX_INSTANT = datetime(2200, 1, 1, tzinfo=UTC)


class ApiModel(BaseModel):
    """A request or response body: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


def normalize_instant(instant: datetime) -> datetime:
    """Convert to UTC, refusing years in which date arithmetic could overflow."""
    if not MIN_INSTANT <= instant <= MAX_INSTANT:
        raise PydanticKnownError("datetime_type")
    return instant.astimezone(UTC)


Instant = Annotated[AwareDatetime, AfterValidator(normalize_instant)]

# Bounded to PostgreSQL's integer column.
Int32 = Annotated[int, Field(ge=-MAX_INT32, le=MAX_INT32)]
NonNegativeInt32 = Annotated[int, Field(ge=0, le=MAX_INT32)]
PositiveInt32 = Annotated[int, Field(ge=1, le=MAX_INT32)]
