from datetime import date
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.clock import get_today
from milstolpe.core.enums import Category
from milstolpe.core.errors import FieldReason, InvalidFieldError, NotFoundError
from milstolpe.core.idempotency import derive_record_id
from milstolpe.core.pagination import PageQuery, fetch_page
from milstolpe.modules.training import step_service
from milstolpe.modules.training.dependencies import TrainingScope, require_active_category
from milstolpe.modules.training.models import PrivateSession
from milstolpe.modules.training.schemas import (
    PrivateSessionCreate,
    PrivateSessionPage,
    PrivateSessionRead,
    PrivateSessionWrite,
)
from milstolpe.modules.users import service as user_service
from milstolpe.modules.users.models import User


def is_over_one_year_ahead(day: date) -> bool:
    # Compares tuples, because 29 February has no counterpart in the next year.
    today = get_today()
    return (day.year, day.month, day.day) > (today.year + 1, today.month, today.day)


async def sum_done_minutes(
    db_session: AsyncSession, *, student_id: UUID, category: Category | None
) -> int:
    total_min = await db_session.scalar(
        select(func.sum(PrivateSession.duration_min)).filter_by(
            user_id=student_id, category=category, done=True
        )
    )
    return total_min or 0


async def list_private_sessions(
    db_session: AsyncSession, *, scope: TrainingScope, query: PageQuery
) -> PrivateSessionPage:
    statement = select(PrivateSession.__table__).where(
        PrivateSession.user_id == scope.student_id, PrivateSession.category == scope.category
    )
    page = await fetch_page(
        db_session,
        statement,
        query=query,
        order_by=[PrivateSession.date, PrivateSession.id],
        descending=True,
    )
    return PrivateSessionPage(
        items=[PrivateSessionRead.model_validate(row) for row in page.items],
        next_cursor=page.next_cursor,
        total_done_min=await sum_done_minutes(
            db_session, student_id=scope.student_id, category=scope.category
        ),
    )


async def lock_private_session(
    db_session: AsyncSession, *, private_session_id: UUID, student: User
) -> PrivateSession:
    private_session = await db_session.get(PrivateSession, private_session_id, with_for_update=True)
    if private_session is None or private_session.user_id != student.id:
        raise NotFoundError("Private session", private_session_id)
    return private_session


async def save_private_session(
    db_session: AsyncSession, *, private_session: PrivateSession, values: PrivateSessionWrite
) -> None:
    if is_over_one_year_ahead(values.date):
        raise InvalidFieldError(
            "date", FieldReason.TOO_LARGE, f"date {values.date} is more than one year ahead"
        )
    await step_service.check_driving_step_ids(
        db_session,
        step_ids=values.focus_step_ids,
        category=private_session.category,
        field="focusStepIds",
    )
    for field_name in PrivateSessionWrite.model_fields:
        setattr(private_session, field_name, getattr(values, field_name))
    db_session.add(private_session)
    await db_session.flush()


async def create_private_session(
    db_session: AsyncSession, *, student: User, values: PrivateSessionCreate
) -> PrivateSession:
    """A repeated `values.client_id` updates the private session that it created."""
    await user_service.lock_users(db_session, user_ids=[student.id])
    private_session_id = derive_record_id(values.client_id, user_ids=[student.id])
    private_session = await db_session.get(PrivateSession, private_session_id) or PrivateSession(
        id=private_session_id, user_id=student.id, category=require_active_category(student)
    )
    await save_private_session(db_session, private_session=private_session, values=values)
    return private_session
