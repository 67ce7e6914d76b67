"""The base class and field types of every request and response body."""

from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from app.database import ID_LENGTH

SUPPORTED_YEARS = range(2000, 2200)


class ApiModel(BaseModel):
    """A model with snake_case attributes and camelCase JSON names."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        str_strip_whitespace=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


def normalize_instant(value: datetime) -> datetime:
    validate_calendar_date(value)
    return value.astimezone(UTC)


def validate_calendar_date(value: date) -> date:
    if value.year not in SUPPORTED_YEARS:
        raise ValueError(f"year={value.year} is outside SUPPORTED_YEARS={SUPPORTED_YEARS}")
    return value


CalendarDate = Annotated[date, AfterValidator(validate_calendar_date)]
Instant = Annotated[AwareDatetime, AfterValidator(normalize_instant)]
EntityId = Annotated[str, Field(min_length=1, max_length=ID_LENGTH)]
