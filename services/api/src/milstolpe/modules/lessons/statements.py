"""Column selects for `SlotRead`. They are constructed once; each request adds its filters."""

from sqlalchemy import DateTime, Text, and_, case, exists, func, select, type_coerce
from sqlalchemy.orm import aliased

from milstolpe.core.models import JSON_DOCUMENT, UtcDateTime, inline_enum
from milstolpe.modules.lessons.models import LessonFeedback, LessonSlot, SlotStatus
from milstolpe.modules.users.models import User

# With plain values, `in_` would rewrite the SQL text on every execution.
LESSON_STATUSES = (inline_enum(SlotStatus.BOOKED), inline_enum(SlotStatus.COMPLETED))

# PostgreSQL connections return instants in UTC.
UNCONVERTED_INSTANT = UtcDateTime().with_variant(DateTime(timezone=True), "postgresql")

Instructor = aliased(User, name="instructor")
Student = aliased(User, name="student")
EarlierSlot = aliased(LessonSlot, name="earlier_slot")

IS_EARLIER_LESSON = and_(
    EarlierSlot.student_id == LessonSlot.student_id,
    EarlierSlot.school_id == LessonSlot.school_id,
    EarlierSlot.category == LessonSlot.category,
    EarlierSlot.starts_at < LessonSlot.starts_at,
)

EARLIER_LESSON_COUNT = (
    select(func.count())
    .where(IS_EARLIER_LESSON, EarlierSlot.status.in_(LESSON_STATUSES), ~EarlierSlot.is_no_show)
    .correlate(LessonSlot)
    .scalar_subquery()
)

LESSON_NUMBER = case(
    (and_(LessonSlot.status.in_(LESSON_STATUSES), ~LessonSlot.is_no_show), EARLIER_LESSON_COUNT + 1)
)

PLANNED_FOCUS_STEP_IDS = (
    select(type_coerce(LessonFeedback.focus_step_ids, JSON_DOCUMENT))
    .join(EarlierSlot, EarlierSlot.id == LessonFeedback.slot_id)
    .where(IS_EARLIER_LESSON)
    .order_by(EarlierSlot.starts_at.desc())
    .limit(1)
    .correlate(LessonSlot)
    .scalar_subquery()
)

# An open slot has no student, so it needs none of the columns that SLOT_STATEMENT adds.
# `type_coerce` saves converting values in Python that go straight into JSON.
OPEN_SLOT_STATEMENT = select(
    LessonSlot.id,
    LessonSlot.school_id,
    LessonSlot.instructor_id,
    Instructor.display_name.label("instructor_name"),
    type_coerce(LessonSlot.category, Text).label("category"),
    type_coerce(LessonSlot.starts_at, UNCONVERTED_INSTANT).label("starts_at"),
    type_coerce(LessonSlot.ends_at, UNCONVERTED_INSTANT).label("ends_at"),
    LessonSlot.place,
    type_coerce(LessonSlot.status, Text).label("status"),
).outerjoin_from(LessonSlot, Instructor, Instructor.id == LessonSlot.instructor_id)

SLOT_STATEMENT = OPEN_SLOT_STATEMENT.add_columns(
    LessonSlot.student_id,
    Student.display_name.label("student_name"),
    LessonSlot.student_request,
    LessonSlot.is_no_show,
    exists().where(LessonFeedback.slot_id == LessonSlot.id).label("has_feedback"),
    LESSON_NUMBER.label("lesson_number"),
    PLANNED_FOCUS_STEP_IDS.label("planned_focus_step_ids"),
).outerjoin_from(LessonSlot, Student, Student.id == LessonSlot.student_id)
