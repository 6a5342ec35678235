"""Completing a lesson, and the plan that its feedback sets for the following ones."""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.errors import ConflictError, ErrorReason
from milstolpe.modules.lessons import access, notifier
from milstolpe.modules.lessons.errors import SlotStatusError
from milstolpe.modules.lessons.models import LessonFeedback, LessonSlot, SlotStatus
from milstolpe.modules.lessons.schemas import FeedbackWrite, LessonPlanRead, StepRating
from milstolpe.modules.notifications.models import NotificationKind
from milstolpe.modules.schools import service as school_service
from milstolpe.modules.schools.dependencies import Caller, StaffCaller
from milstolpe.modules.training import assessment_service, step_service
from milstolpe.modules.training.dependencies import TrainingScope
from milstolpe.modules.training.schemas import SelfAssessmentUpdate


async def complete_lesson(
    db_session: AsyncSession, *, slot_id: UUID, is_no_show: bool, staff: StaffCaller
) -> LessonSlot:
    """A completed lesson can be completed again, to correct `is_no_show`."""
    slot = await access.lock_managed_slot(db_session, slot_id=slot_id, staff=staff)
    if slot.status is not SlotStatus.COMPLETED:
        access.check_booked(slot)
    if not slot.has_started:
        raise ConflictError(ErrorReason.LESSON_NOT_STARTED, f"Slot {slot_id} has not started")
    slot.status = SlotStatus.COMPLETED
    slot.is_no_show = is_no_show
    return slot


async def find_feedback(db_session: AsyncSession, *, slot_id: UUID) -> LessonFeedback | None:
    return await db_session.scalar(select(LessonFeedback).filter_by(slot_id=slot_id))


async def save_ratings(
    db_session: AsyncSession, *, student_id: UUID, ratings: list[StepRating], staff: StaffCaller
) -> None:
    """Ratings belong to the student's own records, so they require an active link."""
    student = await school_service.get_linked_student(
        db_session, school_id=staff.school_id, student_id=student_id
    )
    # A fixed order keeps two simultaneous saves from deadlocking on the assessment rows.
    for step_rating in sorted(ratings, key=lambda item: item.driving_step_id):
        await assessment_service.update_assessment(
            db_session,
            student_id=student.id,
            driving_step_id=step_rating.driving_step_id,
            changes=SelfAssessmentUpdate(instructor_rating=step_rating.rating),
            actor=staff.user,
        )


async def save_feedback(
    db_session: AsyncSession, *, slot_id: UUID, values: FeedbackWrite, staff: StaffCaller
) -> None:
    """Create or replace the feedback and complete the lesson. Only the first save notifies."""
    slot = await complete_lesson(db_session, slot_id=slot_id, is_no_show=False, staff=staff)
    if slot.student_id is None:
        raise SlotStatusError(ErrorReason.SLOT_NOT_BOOKED, slot)
    await step_service.check_driving_step_ids(
        db_session, step_ids=values.focus_step_ids, category=slot.category, field="focusStepIds"
    )
    if values.ratings:
        rated_step_ids = [step_rating.driving_step_id for step_rating in values.ratings]
        await step_service.check_driving_step_ids(
            db_session, step_ids=rated_step_ids, category=slot.category, field="ratings"
        )
        await save_ratings(
            db_session, student_id=slot.student_id, ratings=values.ratings, staff=staff
        )

    feedback = await find_feedback(db_session, slot_id=slot_id)
    if feedback is None:
        await notifier.notify_participants(
            db_session, slot=slot, kind=NotificationKind.LESSON_FEEDBACK, actor=staff.user
        )
        feedback = LessonFeedback(slot_id=slot_id)
        db_session.add(feedback)
    feedback.text = values.text
    feedback.focus_step_ids = values.focus_step_ids
    feedback.next_plan = values.next_plan


async def get_latest_plan(
    db_session: AsyncSession, *slot_filters: ColumnElement[bool]
) -> LessonPlanRead:
    feedback = await db_session.scalar(
        select(LessonFeedback)
        .join(LessonSlot)
        .where(*slot_filters)
        .order_by(LessonSlot.starts_at.desc())
        .limit(1)
    )
    return LessonPlanRead.model_validate(feedback) if feedback else LessonPlanRead()


async def get_current_plan(
    db_session: AsyncSession, *, scope: TrainingScope, caller: Caller
) -> LessonPlanRead:
    """Staff see only the feedback of their own school."""
    filters = [LessonSlot.student_id == scope.student_id, LessonSlot.category == scope.category]
    if caller.user.is_staff:
        filters.append(LessonSlot.school_id == caller.school_id)
    return await get_latest_plan(db_session, *filters)
