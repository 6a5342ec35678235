from uuid import UUID

from sqlalchemy import and_, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.clock import get_now
from milstolpe.core.errors import ErrorReason, ForbiddenError, NotFoundError
from milstolpe.modules.content.models import DrivingStep
from milstolpe.modules.training.dependencies import TrainingScope
from milstolpe.modules.training.models import SelfAssessment
from milstolpe.modules.training.schemas import SelfAssessmentRead, SelfAssessmentUpdate
from milstolpe.modules.training.step_service import select_current_steps
from milstolpe.modules.users.models import User

STUDENT_FIELDS = {"student_rating", "note"}
STAFF_FIELDS = {"instructor_rating"}


async def list_assessments(
    db_session: AsyncSession, *, scope: TrainingScope
) -> list[SelfAssessmentRead]:
    is_student_assessment = and_(
        SelfAssessment.driving_step_id == DrivingStep.id, SelfAssessment.user_id == scope.student_id
    )
    rows = await db_session.execute(
        select_current_steps(DrivingStep, scope.locale)
        .add_columns(
            DrivingStep.id.label("driving_step_id"),
            SelfAssessment.student_rating,
            SelfAssessment.instructor_rating,
            func.coalesce(SelfAssessment.note, "").label("note"),
            SelfAssessment.updated_at,
        )
        .outerjoin(SelfAssessment, is_student_assessment)
        .where(DrivingStep.category == scope.category)
    )
    return [SelfAssessmentRead.model_validate(row) for row in rows]


async def update_assessment(
    db_session: AsyncSession,
    *,
    student_id: UUID,
    driving_step_id: UUID,
    changes: SelfAssessmentUpdate,
    actor: User,
) -> None:
    """Write only the given fields, so that simultaneous changes by both sides are both kept."""
    writable_fields = STAFF_FIELDS if actor.is_staff else STUDENT_FIELDS
    if forbidden_fields := changes.model_fields_set - writable_fields:
        raise ForbiddenError(
            ErrorReason.FORBIDDEN, f"Role {actor.role} may not write {sorted(forbidden_fields)}"
        )
    if await db_session.get(DrivingStep, driving_step_id) is None:
        raise NotFoundError("Driving step", driving_step_id)

    values = {**changes.model_dump(exclude_unset=True, by_alias=False), "updated_at": get_now()}
    await db_session.execute(
        insert(SelfAssessment)
        .values(user_id=student_id, driving_step_id=driving_step_id, **values)
        .on_conflict_do_update(index_elements=["user_id", "driving_step_id"], set_=values)
    )
