import re
from datetime import UTC, date, datetime
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    field_validator,
)
from pydantic.alias_generators import to_camel

from convoca.core.text import is_blank_text

# PostgreSQL cannot store NUL, and UTF-8 cannot encode an unpaired surrogate.
UNSTORABLE_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")
SUPPORTED_YEARS = range(2000, 2200)
TIME_ZONE_NAMES = available_timezones()


class RequestModel(BaseModel):
    """Base of request bodies and query parameters: camelCase, trimmed, storable strings."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        str_strip_whitespace=True,
        allow_inf_nan=False,
    )

    @field_validator("*")
    @classmethod
    def reject_unstorable_characters(cls, value: object) -> object:
        items = value if isinstance(value, dict | list) else [value]
        if any(isinstance(item, str) and UNSTORABLE_CHARACTER.search(item) for item in items):
            raise ValueError("must not contain NUL or an unpaired surrogate")
        return value


class ResponseModel(BaseModel):
    """Base of response bodies: camelCase, built from keyword arguments or ORM attributes."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
    )


def collapse_whitespace(value: object) -> object:
    return " ".join(value.split()) if isinstance(value, str) else value


def clear_blank_text(value: object) -> object:
    return "" if isinstance(value, str) and is_blank_text(value) else value


def require_supported_year(value: date) -> date:
    if value.year not in SUPPORTED_YEARS:
        raise ValueError(f"year must be between {SUPPORTED_YEARS[0]} and {SUPPORTED_YEARS[-1]}")
    return value


def require_iana_time_zone(time_zone: str) -> str:
    if time_zone not in TIME_ZONE_NAMES:
        raise ValueError("must be an IANA time zone name")
    return time_zone


def convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


# A text of only invisible characters is empty, so a field's min_length refuses it.
MultiLine = Annotated[str, BeforeValidator(clear_blank_text)]
SingleLine = Annotated[MultiLine, BeforeValidator(collapse_whitespace)]
CalendarDate = Annotated[date, AfterValidator(require_supported_year)]
Instant = Annotated[
    AwareDatetime, AfterValidator(require_supported_year), AfterValidator(convert_to_utc)
]
TimeZoneName = Annotated[str, AfterValidator(require_iana_time_zone)]
