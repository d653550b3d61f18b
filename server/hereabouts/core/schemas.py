"""The base model and the field types that requests share."""

import re
from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

# Whitespace and zero-width characters, which render as nothing.
BLANK_TEXT_PATTERN = re.compile(r"[\s\u00ad\u200b-\u200f\u2060-\u2064\u2800\u3164\ufeff]*")


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


def reject_blank_text(text: str) -> str:
    if BLANK_TEXT_PATTERN.fullmatch(text):
        raise ValueError("text has no visible character")
    return text


def convert_to_utc(timestamp: datetime) -> datetime:
    if not 1970 <= timestamp.year <= 2200:
        raise ValueError(f"year {timestamp.year} is outside 1970-2200")
    return timestamp.astimezone(UTC)


# PostgreSQL cannot store NUL. Add `Field(max_length=...)` wherever these are used.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
RequiredText = Annotated[Text, StringConstraints(min_length=1), AfterValidator(reject_blank_text)]

Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]
AccuracyM = Annotated[float, Field(ge=0, le=1e7, allow_inf_nan=False)]
Timestamp = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]


class Position(ApiModel):
    lat: Latitude
    lng: Longitude


class Bounds(ApiModel):
    """A box whose `west` exceeds its `east` crosses the antimeridian."""

    west: Longitude
    south: Latitude
    east: Longitude
    north: Latitude
