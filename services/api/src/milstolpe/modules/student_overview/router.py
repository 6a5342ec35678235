from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from milstolpe.core.database import DbSession
from milstolpe.core.errors import describe_errors
from milstolpe.modules.attempts import service as attempt_service
from milstolpe.modules.attempts.schemas import AttemptPage, AttemptQuery
from milstolpe.modules.schools import service as school_service
from milstolpe.modules.schools.dependencies import CurrentStaff
from milstolpe.modules.student_overview import service as overview_service
from milstolpe.modules.student_overview.schemas import StudentDetail, StudentPage, StudentQuery

router = APIRouter(tags=["student_overview"], responses=describe_errors(403))


@router.get("/students")
async def list_students(
    query: Annotated[StudentQuery, Query()], staff: CurrentStaff, db_session: DbSession
) -> StudentPage:
    """Search the school's students, in Swedish alphabetical order."""
    return await overview_service.list_students(db_session, school_id=staff.school_id, query=query)


@router.get("/students/{student_id}", responses=describe_errors(404))
async def get_student(
    student_id: UUID, staff: CurrentStaff, db_session: DbSession
) -> StudentDetail:
    """The training and lesson routes return the student's records when given `?studentId=`."""
    return await overview_service.get_student_detail(
        db_session, school_id=staff.school_id, student_id=student_id
    )


@router.get("/students/{student_id}/attempts", responses=describe_errors(404))
async def list_student_attempts(
    student_id: UUID,
    query: Annotated[AttemptQuery, Query()],
    staff: CurrentStaff,
    db_session: DbSession,
) -> AttemptPage:
    """List the student's attempts, from which the app computes statistics and readiness."""
    student = await school_service.get_linked_student(
        db_session, school_id=staff.school_id, student_id=student_id
    )
    return await attempt_service.list_attempts(db_session, user_id=student.id, query=query)
