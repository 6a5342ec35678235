"""The error response and the exceptions that produce it."""

from collections.abc import Mapping
from datetime import datetime
from enum import StrEnum, auto
from typing import Any, ClassVar
from uuid import UUID

from pydantic import ConfigDict

from milstolpe.core.enums import Category
from milstolpe.core.schemas import ApiModel


class ErrorReason(StrEnum):
    """Stable error codes, which the app translates."""

    # Any route
    UNAUTHENTICATED = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    PAYLOAD_TOO_LARGE = auto()
    VALIDATION_FAILED = auto()
    THROTTLED = auto()
    SERVICE_UNAVAILABLE = auto()

    # Accounts
    INVALID_CREDENTIALS = auto()
    WRONG_PASSWORD = auto()
    EMAIL_TAKEN = auto()
    USERNAME_TAKEN = auto()
    INVALID_RESET_CODE = auto()

    # Access codes
    EXPIRED = auto()
    USED = auto()
    WRONG_CATEGORY = auto()

    # Content, attempts and photos
    CONTENT_LOCKED = auto()
    ATTEMPT_ID_TAKEN = auto()
    UNSUPPORTED_PHOTO = auto()
    TOO_MANY_PIXELS = auto()

    # Schools
    SCHOOL_NOT_MEMBER = auto()
    LINK_NOT_PENDING = auto()
    ACTIVE_LINK_REQUIRED = auto()
    INVALID_INVITATION = auto()
    ALREADY_STAFF = auto()
    CANNOT_REMOVE_SELF = auto()

    # Training and lessons
    CATEGORY_REQUIRED = auto()
    SLOT_UNAVAILABLE = auto()
    SLOT_IN_PAST = auto()
    SLOT_CHANGED = auto()
    SLOT_NOT_OPEN = auto()
    SLOT_NOT_BOOKED = auto()
    INSTRUCTOR_OVERLAP = auto()
    STUDENT_OVERLAP = auto()
    LATE_CANCELLATION = auto()
    LESSON_NOT_STARTED = auto()

    # Chat
    CONVERSATION_READ_ONLY = auto()

    # Forum and battles
    FORUM_SUSPENDED = auto()
    OPPONENT_NOT_FOUND = auto()
    OPPONENT_BLOCKED = auto()
    CANNOT_CHALLENGE_SELF = auto()
    BATTLE_LIMIT = auto()
    OPPONENT_BATTLE_LIMIT = auto()
    TOO_FEW_QUESTIONS = auto()
    BATTLE_ACCEPTED = auto()
    BATTLE_NOT_ACCEPTED = auto()
    BATTLE_CLOSED = auto()
    ROUND_NOT_STARTED = auto()
    ROUND_SUBMITTED = auto()


class FieldReason(StrEnum):
    REQUIRED = auto()
    TOO_SHORT = auto()
    TOO_LONG = auto()
    TOO_SMALL = auto()
    TOO_LARGE = auto()
    INVALID = auto()


class FieldError(ApiModel):
    """`field` is the JSON path with dots, such as `email` or `ratings.0.rating`."""

    field: str
    reason: FieldReason


class SlotConflict(ApiModel):
    """The existing lesson slot that a requested time overlaps."""

    slot_id: UUID
    start: datetime
    duration_min: int


class ErrorResponse(ApiModel):
    """The body of every error. An optional field is present when it applies to `reason`."""

    model_config = ConfigDict(extra="forbid", json_schema_serialization_defaults_required=False)

    reason: ErrorReason
    message: str
    fields: list[FieldError] | None = None
    retry_after_sec: int | None = None
    school_phone: str | None = None
    category: Category | None = None
    conflict: SlotConflict | None = None


class ApiError(Exception):
    """A refusal that rolls the transaction back. `details` are fields of `ErrorResponse`."""

    status_code: ClassVar[int]
    headers: Mapping[str, str] | None = None

    def __init__(self, reason: ErrorReason, message: str, **details: object) -> None:
        super().__init__(message)
        self.body = ErrorResponse.model_validate({"reason": reason, "message": message, **details})


class UnauthorizedError(ApiError):
    status_code = 401

    def __init__(self, reason: ErrorReason, message: str) -> None:
        super().__init__(reason, message)
        self.headers = {"WWW-Authenticate": "Bearer"}


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    """The resource does not exist, or the caller may not know that it does."""

    status_code = 404

    def __init__(self, resource_name: str, identifier: object) -> None:
        super().__init__(ErrorReason.NOT_FOUND, f"{resource_name} {identifier} was not found")


class ConflictError(ApiError):
    status_code = 409


class PayloadTooLargeError(ApiError):
    status_code = 413

    def __init__(self, message: str = "The request body exceeds the route's size limit") -> None:
        super().__init__(ErrorReason.PAYLOAD_TOO_LARGE, message)


class UnprocessableError(ApiError):
    status_code = 422


class InvalidFieldError(UnprocessableError):
    """A validation failure that a service detects. `field` is the name in JSON."""

    def __init__(self, field: str, reason: FieldReason, message: str) -> None:
        super().__init__(
            ErrorReason.VALIDATION_FAILED, message, fields=[FieldError(field=field, reason=reason)]
        )


class ThrottledError(ApiError):
    status_code = 429

    def __init__(self, retry_after_sec: int) -> None:
        super().__init__(
            ErrorReason.THROTTLED,
            f"Rate limit exceeded; retry in {retry_after_sec} s",
            retry_after_sec=retry_after_sec,
        )
        self.headers = {"Retry-After": str(retry_after_sec)}


class ServiceUnavailableError(ApiError):
    status_code = 503

    def __init__(self, message: str) -> None:
        super().__init__(ErrorReason.SERVICE_UNAVAILABLE, message)


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Build a route's `responses`. `create_app` declares 401, 413, 422 and 503 for all routes."""
    return {
        status_code: {"model": ErrorResponse, "description": "Error"}
        for status_code in status_codes
    }
