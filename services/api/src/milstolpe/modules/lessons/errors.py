from datetime import datetime
from uuid import UUID

from milstolpe.core.errors import (
    ConflictError,
    ErrorReason,
    ForbiddenError,
    NotFoundError,
    SlotConflict,
)
from milstolpe.modules.lessons.models import LessonSlot


class SlotNotFoundError(NotFoundError):
    def __init__(self, slot_id: UUID) -> None:
        super().__init__("Slot", slot_id)


class SlotStatusError(ConflictError):
    def __init__(self, reason: ErrorReason, slot: LessonSlot) -> None:
        super().__init__(reason, f"Slot {slot.id} is {slot.status}")


class SlotUnavailableError(ConflictError):
    def __init__(self, slot_id: UUID) -> None:
        super().__init__(ErrorReason.SLOT_UNAVAILABLE, f"Slot {slot_id} is no longer available")


class SlotInPastError(ConflictError):
    def __init__(self, starts_at: datetime) -> None:
        super().__init__(ErrorReason.SLOT_IN_PAST, f"start {starts_at.isoformat()} has passed")


class OverlapError(ConflictError):
    def __init__(self, reason: ErrorReason, conflict: SlotConflict) -> None:
        super().__init__(reason, f"The time overlaps slot {conflict.slot_id}", conflict=conflict)


class LateCancellationError(ForbiddenError):
    def __init__(self, *, slot_id: UUID, school_phone: str) -> None:
        super().__init__(
            ErrorReason.LATE_CANCELLATION,
            f"cancellableUntil of slot {slot_id} has passed",
            school_phone=school_phone,
        )
