from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from milstolpe.core.database import DbSession
from milstolpe.core.enums import Locale
from milstolpe.core.errors import describe_errors
from milstolpe.core.pagination import PageQuery
from milstolpe.modules.auth.dependencies import CurrentStudent, CurrentUser
from milstolpe.modules.schools.dependencies import CurrentCaller
from milstolpe.modules.training import (
    assessment_service,
    checklist_service,
    private_session_service,
    step_service,
)
from milstolpe.modules.training.dependencies import RequestedScope, TargetStudent
from milstolpe.modules.training.schemas import (
    ChecklistPage,
    ChecklistProgressUpdate,
    DrivingStepPage,
    PrivateSessionCreate,
    PrivateSessionPage,
    PrivateSessionRead,
    PrivateSessionWrite,
    SelfAssessmentPage,
    SelfAssessmentUpdate,
)

router = APIRouter(tags=["training"], responses=describe_errors(403, 404))


@router.get("/driving-steps")
async def list_driving_steps(
    user: CurrentUser, db_session: DbSession, locale: Locale | None = None
) -> DrivingStepPage:
    """List the driving steps of all categories, to which `focusStepIds` refer."""
    steps = await step_service.list_driving_steps(db_session, locale=locale or user.locale)
    return DrivingStepPage(items=steps, next_cursor=None)


@router.get("/checklist")
async def get_checklist(scope: RequestedScope, db_session: DbSession) -> ChecklistPage:
    return await checklist_service.get_checklist(db_session, scope=scope)


@router.put("/checklist/{step_id}", status_code=204)
async def update_checklist_progress(
    step_id: UUID,
    body: ChecklistProgressUpdate,
    student: TargetStudent,
    caller: CurrentCaller,
    db_session: DbSession,
) -> None:
    await checklist_service.set_step_done(
        db_session, student_id=student.id, step_id=step_id, done=body.done, actor=caller.user
    )


@router.get("/self-assessments")
async def list_self_assessments(scope: RequestedScope, db_session: DbSession) -> SelfAssessmentPage:
    """List every driving step of the category with the student's and the instructor's rating."""
    assessments = await assessment_service.list_assessments(db_session, scope=scope)
    return SelfAssessmentPage(items=assessments, next_cursor=None)


@router.patch("/self-assessments/{driving_step_id}", status_code=204)
async def update_self_assessment(
    driving_step_id: UUID,
    body: SelfAssessmentUpdate,
    student: TargetStudent,
    caller: CurrentCaller,
    db_session: DbSession,
) -> None:
    """A student may send `studentRating` and `note`; staff may send `instructorRating`."""
    await assessment_service.update_assessment(
        db_session,
        student_id=student.id,
        driving_step_id=driving_step_id,
        changes=body,
        actor=caller.user,
    )


@router.get("/private-sessions")
async def list_private_sessions(
    query: Annotated[PageQuery, Query()], scope: RequestedScope, db_session: DbSession
) -> PrivateSessionPage:
    """List the category's private driving sessions, the latest date first."""
    return await private_session_service.list_private_sessions(db_session, scope=scope, query=query)


@router.post("/private-sessions", status_code=201)
async def create_private_session(
    body: PrivateSessionCreate, student: CurrentStudent, db_session: DbSession
) -> PrivateSessionRead:
    private_session = await private_session_service.create_private_session(
        db_session, student=student, values=body
    )
    return PrivateSessionRead.model_validate(private_session)


@router.put("/private-sessions/{private_session_id}")
async def update_private_session(
    private_session_id: UUID,
    body: PrivateSessionWrite,
    student: CurrentStudent,
    db_session: DbSession,
) -> PrivateSessionRead:
    private_session = await private_session_service.lock_private_session(
        db_session, private_session_id=private_session_id, student=student
    )
    await private_session_service.save_private_session(
        db_session, private_session=private_session, values=body
    )
    return PrivateSessionRead.model_validate(private_session)


@router.delete("/private-sessions/{private_session_id}", status_code=204)
async def delete_private_session(
    private_session_id: UUID, student: CurrentStudent, db_session: DbSession
) -> None:
    private_session = await private_session_service.lock_private_session(
        db_session, private_session_id=private_session_id, student=student
    )
    await db_session.delete(private_session)
