from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.clock import get_now
from milstolpe.core.database import ColumnSelect
from milstolpe.core.errors import NotFoundError
from milstolpe.core.models import inline_enum
from milstolpe.core.pagination import fetch_page
from milstolpe.core.search import match_search_terms
from milstolpe.modules.content.models import ChecklistStep
from milstolpe.modules.grants import service as grant_service
from milstolpe.modules.lessons.models import LessonSlot, SlotStatus
from milstolpe.modules.schools.models import LinkStatus, SchoolLink
from milstolpe.modules.student_overview.schemas import (
    StudentDetail,
    StudentPage,
    StudentQuery,
    StudentSummary,
)
from milstolpe.modules.training import private_session_service
from milstolpe.modules.training.models import ChecklistProgress
from milstolpe.modules.users.models import User


def match_upcoming_lessons(school_id: UUID) -> ColumnElement[bool]:
    return and_(
        LessonSlot.school_id == school_id,
        LessonSlot.status == inline_enum(SlotStatus.BOOKED),
        LessonSlot.starts_at > get_now(),
    )


def select_student_summaries(school_id: UUID) -> ColumnSelect:
    """Select the students with an active link. Lessons at other schools are not counted."""
    step_count = select(func.count(ChecklistStep.id)).where(
        ChecklistStep.category == User.active_category, ~ChecklistStep.is_retired
    )
    done_step_count = step_count.join(ChecklistProgress).where(ChecklistProgress.user_id == User.id)
    completed_lesson_count = select(func.count(LessonSlot.id)).where(
        LessonSlot.student_id == User.id,
        LessonSlot.school_id == school_id,
        LessonSlot.category == User.active_category,
        LessonSlot.status == SlotStatus.COMPLETED,
        ~LessonSlot.is_no_show,
    )
    next_lesson_start = select(func.min(LessonSlot.starts_at)).where(
        LessonSlot.student_id == User.id, match_upcoming_lessons(school_id)
    )
    return (
        select(
            User.id,
            User.display_name,
            User.active_category,
            SchoolLink.sort_key,
            SchoolLink.user_id,
            SchoolLink.id.label("link_id"),
            step_count.label("step_count"),
            done_step_count.label("done_step_count"),
            completed_lesson_count.label("completed_lesson_count"),
            next_lesson_start.label("next_lesson_start"),
        )
        .join_from(User, SchoolLink)
        .where(SchoolLink.school_id == school_id, SchoolLink.status == LinkStatus.ACTIVE)
    )


async def list_students(
    db_session: AsyncSession, *, school_id: UUID, query: StudentQuery
) -> StudentPage:
    statement = select_student_summaries(school_id).where(
        match_search_terms(SchoolLink.search_text, query.q)
    )
    if query.category:
        statement = statement.where(User.active_category == query.category)
    if query.instructor_id:
        # For an EXISTS, PostgreSQL would first read all of the instructor's lessons.
        lesson_count = select(func.count()).where(
            LessonSlot.student_id == SchoolLink.user_id,
            LessonSlot.school_id == school_id,
            LessonSlot.instructor_id == query.instructor_id,
            LessonSlot.status != inline_enum(SlotStatus.CANCELLED),
        )
        statement = statement.where(lesson_count.scalar_subquery() > 0)
    if query.without_booking:
        booked_student_ids = select(LessonSlot.student_id).where(
            match_upcoming_lessons(school_id), LessonSlot.student_id.is_not(None)
        )
        statement = statement.where(SchoolLink.user_id.not_in(booked_student_ids))
    page = await fetch_page(
        db_session, statement, query=query, order_by=[SchoolLink.sort_key, SchoolLink.user_id]
    )
    return StudentPage.model_validate(page)


async def get_student_detail(
    db_session: AsyncSession, *, school_id: UUID, student_id: UUID
) -> StudentDetail:
    result = await db_session.execute(
        select_student_summaries(school_id).where(User.id == student_id)
    )
    row = result.one_or_none()
    student = await db_session.get(User, student_id)
    if row is None or student is None:
        raise NotFoundError("Student", student_id)
    unlocked_categories = await grant_service.get_unlocked_categories(db_session, user=student)
    return StudentDetail(
        **dict(StudentSummary.model_validate(row)),
        email=student.email,
        has_full_access=student.active_category in unlocked_categories,
        private_driving_min=await private_session_service.sum_done_minutes(
            db_session, student_id=student_id, category=student.active_category
        ),
    )
