"""Reading, booking and cancelling lessons."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request

from milstolpe.core.database import AppDatabase, DbSession
from milstolpe.core.enums import Category
from milstolpe.core.errors import describe_errors
from milstolpe.core.query_parameters import describe_query, parse_query
from milstolpe.core.responses import UnvalidatedJsonResponse
from milstolpe.modules.auth.dependencies import CurrentClaims, CurrentStudent
from milstolpe.modules.lessons import (
    booking_service,
    cancellation_service,
    feedback_service,
    list_service,
    query_service,
)
from milstolpe.modules.lessons.schemas import (
    LessonPlanRead,
    OpenDayPage,
    SlotDetail,
    SlotPage,
    SlotQuery,
    SlotRead,
    StudentRequestUpdate,
)
from milstolpe.modules.schools.dependencies import CurrentCaller, require_staff
from milstolpe.modules.training.dependencies import RequestedScope

router = APIRouter(tags=["lessons"], responses=describe_errors(403, 404))


@router.get("/slots", response_model=SlotPage, openapi_extra=describe_query(SlotQuery))
async def list_slots(
    request: Request, claims: CurrentClaims, database: AppDatabase
) -> UnvalidatedJsonResponse:
    """List a student's lessons or an instructor's schedule, by start. Dates are Stockholm's."""
    query = parse_query(SlotQuery, request)
    page = await list_service.list_slots(database, claims=claims, query=query)
    return UnvalidatedJsonResponse(page)


@router.get("/open-days")
async def list_open_days(
    claims: CurrentClaims,
    database: AppDatabase,
    instructor_id: Annotated[UUID | None, Query(alias="instructorId")] = None,
    category: Category | None = None,
) -> OpenDayPage:
    """Count the slots of `GET /slots?open=1` for each date that has any."""
    query = SlotQuery(instructor_id=instructor_id, category=category)
    open_days = await list_service.list_open_days(database.reader, claims=claims, query=query)
    return OpenDayPage(items=open_days, next_cursor=None)


@router.get("/lesson-plan")
async def get_lesson_plan(
    scope: RequestedScope, caller: CurrentCaller, db_session: DbSession
) -> LessonPlanRead:
    """Return the focus steps and the plan from the student's latest feedback."""
    return await feedback_service.get_current_plan(db_session, scope=scope, caller=caller)


@router.get("/slots/{slot_id}")
async def get_slot(slot_id: UUID, caller: CurrentCaller, db_session: DbSession) -> SlotDetail:
    return await query_service.get_slot_detail(db_session, slot_id=slot_id, caller=caller)


@router.post("/slots/{slot_id}/book", responses=describe_errors(409))
async def book_slot(slot_id: UUID, student: CurrentStudent, db_session: DbSession) -> SlotRead:
    await booking_service.book_slot(db_session, slot_id=slot_id, student=student)
    return await query_service.load_slot(db_session, slot_id=slot_id)


@router.post("/slots/{slot_id}/cancel", responses=describe_errors(409))
async def cancel_lesson(slot_id: UUID, caller: CurrentCaller, db_session: DbSession) -> SlotRead:
    """A student reopens the slot, until `cancellableUntil`. Staff set it to cancelled."""
    if caller.user.is_staff:
        staff = require_staff(caller)
        await cancellation_service.cancel_lesson(db_session, slot_id=slot_id, staff=staff)
    else:
        await cancellation_service.cancel_own_booking(db_session, slot_id=slot_id, caller=caller)
    return await query_service.load_slot(db_session, slot_id=slot_id)


@router.put("/slots/{slot_id}/student-request", responses=describe_errors(409))
async def update_student_request(
    slot_id: UUID, body: StudentRequestUpdate, student: CurrentStudent, db_session: DbSession
) -> SlotRead:
    """Tell the instructor what the student would like to practise."""
    await booking_service.set_student_request(
        db_session, slot_id=slot_id, student=student, student_request=body.student_request
    )
    return await query_service.load_slot(db_session, slot_id=slot_id)
