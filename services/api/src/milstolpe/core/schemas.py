"""The base model and the field types of request and response bodies."""

from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    """snake_case in Python, camelCase in JSON. Every field of a response is required."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


def convert_to_utc(instant: datetime) -> datetime:
    return instant.astimezone(UTC)


def normalize_email(address: str) -> str:
    """Mail cannot be delivered to a non-ASCII local part. The domain may be international."""
    local_part, _, _ = address.rpartition("@")
    if not local_part.isascii():
        raise ValueError("The part before @ must be ASCII")
    return address.lower()


# PostgreSQL cannot store NUL in text.
WITHOUT_NUL_PATTERN = r"^[^\x00]*$"

# Free text, possibly empty. Narrow it with `Annotated[Text, Field(max_length=500)]`.
Text = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=2000, pattern=WITHOUT_NUL_PATTERN)
]

# A name or a title: not empty, and without line breaks or other control characters.
TextLine = Annotated[Text, Field(min_length=1, max_length=120, pattern=r"^[^\x00-\x1f\x7f]*$")]

# For ids in responses that the database stores as JSON text. It saves parsing each to a UUID.
UuidText = Annotated[str, WithJsonSchema({"type": "string", "format": "uuid"})]

SearchTerms = Annotated[Text, Field(max_length=200)]

# The app's forms validate by this schema. Format "email" would refuse info@körskola.se.
EMAIL_JSON_SCHEMA = {
    "type": "string",
    "format": "idn-email",
    "maxLength": 254,
    "pattern": r"^[!-~]+@[^@\s]+\.[^@\s]+$",
}
EmailAddress = Annotated[
    EmailStr, AfterValidator(normalize_email), WithJsonSchema(EMAIL_JSON_SCHEMA)
]

# The bounds keep date arithmetic and time zone conversion from overflowing.
Instant = Annotated[
    AwareDatetime,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC)),
    AfterValidator(convert_to_utc),
]
CalendarDate = Annotated[date, Field(ge=date(1970, 1, 1), lt=date(2200, 1, 1))]
