from uuid import UUID

from sqlalchemy import and_, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.clock import get_now
from milstolpe.core.errors import ErrorReason, ForbiddenError, NotFoundError
from milstolpe.modules.content.enums import StepOwnerRole
from milstolpe.modules.content.models import ChecklistStep
from milstolpe.modules.training.dependencies import TrainingScope
from milstolpe.modules.training.models import ChecklistProgress
from milstolpe.modules.training.schemas import ChecklistPage, ChecklistStepRead
from milstolpe.modules.training.step_service import select_current_steps
from milstolpe.modules.users.models import User


async def get_checklist(db_session: AsyncSession, *, scope: TrainingScope) -> ChecklistPage:
    is_student_progress = and_(
        ChecklistProgress.step_id == ChecklistStep.id, ChecklistProgress.user_id == scope.student_id
    )
    rows = await db_session.execute(
        select_current_steps(ChecklistStep, scope.locale)
        .add_columns(
            ChecklistStep.owner_role,
            ChecklistProgress.done_at.is_not(None).label("done"),
            ChecklistProgress.done_at,
            ChecklistProgress.done_by,
            User.display_name.label("done_by_name"),
        )
        .outerjoin(ChecklistProgress, is_student_progress)
        .outerjoin(User, User.id == ChecklistProgress.done_by)
        .where(ChecklistStep.category == scope.category)
    )
    steps = [ChecklistStepRead.model_validate(row) for row in rows]
    return ChecklistPage(
        items=steps,
        next_cursor=None,
        done_step_count=sum(step.done for step in steps),
        step_count=len(steps),
    )


async def set_step_done(
    db_session: AsyncSession, *, student_id: UUID, step_id: UUID, done: bool, actor: User
) -> None:
    """Staff may change any step. A student may change only the steps that students own."""
    step = await db_session.get(ChecklistStep, step_id)
    if step is None or step.is_retired:
        raise NotFoundError("Checklist step", step_id)
    if step.owner_role is StepOwnerRole.INSTRUCTOR and not actor.is_staff:
        raise ForbiddenError(ErrorReason.FORBIDDEN, f"Only an instructor may change step {step_id}")

    if done:
        await db_session.execute(
            insert(ChecklistProgress)
            .values(user_id=student_id, step_id=step_id, done_by=actor.id, done_at=get_now())
            .on_conflict_do_nothing()
        )
    else:
        await db_session.execute(
            delete(ChecklistProgress).filter_by(user_id=student_id, step_id=step_id)
        )
