"""Staff routes. An instructor manages their own slots, and an admin all of the school's."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from milstolpe.core.database import DbSession
from milstolpe.core.errors import describe_errors
from milstolpe.core.idempotency import ClientIdParameter
from milstolpe.modules.lessons import (
    booking_service,
    cancellation_service,
    feedback_service,
    query_service,
    schedule_service,
)
from milstolpe.modules.lessons.schemas import (
    DateRangeCancellation,
    DateRangeCancellationResult,
    FeedbackWrite,
    LessonCompletion,
    OccurrencePage,
    SlotAssignment,
    SlotCreate,
    SlotPage,
    SlotPreviewQuery,
    SlotRead,
    SlotSeriesCreate,
    SlotUpdate,
)
from milstolpe.modules.schools.dependencies import CurrentStaff

ReleasedStudentId = Annotated[
    UUID | None,
    Query(alias="studentId", description="If this student has no booking here, nothing changes."),
]

router = APIRouter(tags=["lessons"], responses=describe_errors(403, 404, 409))


@router.post("/slots", status_code=201)
async def create_slot(
    body: SlotCreate,
    staff: CurrentStaff,
    db_session: DbSession,
    client_id: ClientIdParameter = None,
) -> SlotRead:
    slot = await schedule_service.create_slot(
        db_session, values=body, staff=staff, client_id=client_id
    )
    return await query_service.load_slot(db_session, slot_id=slot.id)


@router.get("/slot-series/preview")
async def preview_slot_series(
    query: Annotated[SlotPreviewQuery, Query()], staff: CurrentStaff, db_session: DbSession
) -> OccurrencePage:
    """List the starts of a weekly series, each with the slot that it would overlap."""
    occurrences = await schedule_service.list_occurrences(
        db_session, recurrence=query, staff=staff, moved_slot_id=query.moved_slot_id
    )
    return OccurrencePage(items=occurrences, next_cursor=None)


@router.post("/slot-series", status_code=201)
async def create_slot_series(
    body: SlotSeriesCreate,
    staff: CurrentStaff,
    db_session: DbSession,
    client_id: ClientIdParameter = None,
) -> SlotPage:
    """Create a slot every week at the same Stockholm time."""
    slots = await schedule_service.create_slot_series(
        db_session, series=body, staff=staff, client_id=client_id
    )
    items = await query_service.load_slots(db_session, slot_ids=[slot.id for slot in slots])
    return SlotPage(items=items, next_cursor=None)


@router.patch("/slots/{slot_id}")
async def update_slot(
    slot_id: UUID, body: SlotUpdate, staff: CurrentStaff, db_session: DbSession
) -> SlotRead:
    """Edit an open slot or move a booked lesson. A booked lesson keeps its category."""
    await schedule_service.update_slot(db_session, slot_id=slot_id, changes=body, staff=staff)
    return await query_service.load_slot(db_session, slot_id=slot_id)


@router.delete("/slots/{slot_id}", status_code=204)
async def delete_slot(slot_id: UUID, staff: CurrentStaff, db_session: DbSession) -> None:
    """Delete an open slot."""
    await schedule_service.delete_slot(db_session, slot_id=slot_id, staff=staff)


@router.post("/slots/{slot_id}/assign")
async def assign_slot(
    slot_id: UUID, body: SlotAssignment, staff: CurrentStaff, db_session: DbSession
) -> SlotRead:
    """Book the slot for a student."""
    await booking_service.assign_slot(
        db_session, slot_id=slot_id, student_id=body.student_id, staff=staff
    )
    return await query_service.load_slot(db_session, slot_id=slot_id)


@router.post("/slots/{slot_id}/release")
async def release_booking(
    slot_id: UUID, staff: CurrentStaff, db_session: DbSession, student_id: ReleasedStudentId = None
) -> SlotRead:
    """Cancel on the student's behalf, at any time before the start, so that the slot reopens."""
    await cancellation_service.release_booking(
        db_session, slot_id=slot_id, student_id=student_id, staff=staff
    )
    return await query_service.load_slot(db_session, slot_id=slot_id)


@router.post("/schedule/cancel")
async def cancel_date_range(
    body: DateRangeCancellation, staff: CurrentStaff, db_session: DbSession
) -> DateRangeCancellationResult:
    """Cancel an instructor's future lessons on these dates and delete the open slots."""
    return await cancellation_service.cancel_date_range(db_session, date_range=body, staff=staff)


@router.put("/slots/{slot_id}/feedback")
async def save_feedback(
    slot_id: UUID, body: FeedbackWrite, staff: CurrentStaff, db_session: DbSession
) -> SlotRead:
    """Create or replace the feedback of a lesson that has started, and complete the lesson."""
    await feedback_service.save_feedback(db_session, slot_id=slot_id, values=body, staff=staff)
    return await query_service.load_slot(db_session, slot_id=slot_id)


@router.post("/slots/{slot_id}/complete")
async def complete_lesson(
    slot_id: UUID, body: LessonCompletion, staff: CurrentStaff, db_session: DbSession
) -> SlotRead:
    """Mark a lesson that has started as done or as a no-show, without feedback."""
    await feedback_service.complete_lesson(
        db_session, slot_id=slot_id, is_no_show=body.is_no_show, staff=staff
    )
    return await query_service.load_slot(db_session, slot_id=slot_id)
