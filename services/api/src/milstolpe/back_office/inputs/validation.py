"""Validates input with a Pydantic model, and words the errors for editors."""

from collections.abc import Mapping
from typing import TypeVar

from pydantic import BaseModel, ValidationError
from pydantic_core import ErrorDetails

ModelT = TypeVar("ModelT", bound=BaseModel)

MESSAGE_BY_ERROR_TYPE = {
    "missing": "A value is required.",
    "string_too_short": "Use at least {min_length} characters.",
    "string_too_long": "Use at most {max_length} characters.",
    "string_pattern_mismatch": "Remove the line break or control character.",
    "too_short": "Add at least {min_length}.",
    "too_long": "Use at most {max_length}.",
    "greater_than": "Enter a number above {gt:g}.",
    "greater_than_equal": "Enter {ge:g} or more.",
    "less_than_equal": "Enter {le:.0f} or less.",
    "float_parsing": "Enter a number.",
}

FORMAT_ERROR_TYPES = ("string_pattern_mismatch", "value_error")
FORMAT_MESSAGE_BY_FIELD = {
    "email": "Enter one e-mail address, such as info@example.se.",
    "phone": "Enter a phone number of digits, spaces and hyphens, such as 018-12 34 56.",
    "code": "Enter a sign code, such as B1.",
}


class InvalidInputError(Exception):
    """A key of `message_by_field` is a field name, or a path such as `steps.0.caption_sv`."""

    def __init__(self, message_by_field: Mapping[str, str]) -> None:
        super().__init__("\n".join(f"{name}: {text}" for name, text in message_by_field.items()))
        self.message_by_field = message_by_field


def describe_error(details: ErrorDetails) -> str:
    field_name = str(details["loc"][-1])
    if details["type"] in FORMAT_ERROR_TYPES and field_name in FORMAT_MESSAGE_BY_FIELD:
        return FORMAT_MESSAGE_BY_FIELD[field_name]
    if template := MESSAGE_BY_ERROR_TYPE.get(details["type"]):
        return template.format_map(details.get("ctx", {}))
    return f"{details['msg']}."


def parse_input(model: type[ModelT], values: object) -> ModelT:
    try:
        return model.model_validate(values)
    except ValidationError as error:
        raise InvalidInputError(
            {".".join(map(str, item["loc"])): describe_error(item) for item in error.errors()}
        ) from None


def normalize_input(value: object) -> object:
    """Trim text, use LF line breaks, and omit empty fields so that their defaults apply."""
    if isinstance(value, str):
        return value.replace("\r\n", "\n").strip()
    if isinstance(value, list):
        return [normalize_input(item) for item in value]
    if isinstance(value, dict):
        fields = {name: normalize_input(item) for name, item in value.items()}
        return {name: item for name, item in fields.items() if item not in (None, "")}
    return value


def find_changed_values(row: object, values: Mapping[str, object]) -> dict[str, object]:
    """Return the `values` that differ from the attributes of `row`."""

    def is_changed(name: str, value: object) -> bool:
        current_value = getattr(row, name)
        if name == "categories" and isinstance(value, list) and current_value is not None:
            return set(value) != set(current_value)
        return bool(value != current_value)

    return {name: value for name, value in values.items() if is_changed(name, value)}


def assign_values(row: object, values: Mapping[str, object]) -> bool:
    """Set the attributes of `row`, and return whether any of them changed."""
    changed_values = find_changed_values(row, values)
    for name, value in changed_values.items():
        setattr(row, name, value)
    return bool(changed_values)
