"""Converts rows to the JSON form of `SlotRead`.

Unpacking a row is several times faster than reading its columns by name or validating a model.
"""

from collections.abc import Sequence
from datetime import timedelta
from typing import Any

from milstolpe.core.responses import JsonObject
from milstolpe.modules.lessons.models import get_cancellation_deadline

ONE_MINUTE = timedelta(minutes=1)


def serialize_open_slot(row: Sequence[Any]) -> JsonObject:
    """`row` has the columns of OPEN_SLOT_STATEMENT."""
    slot_id, school_id, instructor_id, instructor_name, category, start, end, place, status = row
    return {
        "id": slot_id,
        "schoolId": school_id,
        "instructorId": instructor_id,
        "instructorName": instructor_name,
        "category": category,
        "start": start,
        "end": end,
        "durationMin": (end - start) // ONE_MINUTE,
        "cancellableUntil": get_cancellation_deadline(start),
        "place": place,
        "status": status,
        "studentId": None,
        "studentName": None,
        "studentRequest": "",
        "isNoShow": False,
        "hasFeedback": False,
        "lessonNumber": None,
        "plannedFocusStepIds": [],
    }


def serialize_slot(row: Sequence[Any]) -> JsonObject:
    """`row` has the columns of SLOT_STATEMENT."""
    (
        *open_slot_values,
        student_id,
        student_name,
        student_request,
        is_no_show,
        has_feedback,
        lesson_number,
        planned_focus_step_ids,
    ) = row
    return serialize_open_slot(open_slot_values) | {
        "studentId": student_id,
        "studentName": student_name,
        "studentRequest": student_request,
        "isNoShow": is_no_show,
        "hasFeedback": has_feedback,
        "lessonNumber": lesson_number,
        "plannedFocusStepIds": planned_focus_step_ids or [],
    }
