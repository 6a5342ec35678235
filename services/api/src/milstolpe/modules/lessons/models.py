from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, literal_column, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from milstolpe.core.clock import get_now
from milstolpe.core.enums import Category
from milstolpe.core.models import Base, CreatedAt, UuidPrimaryKey

CANCELLATION_NOTICE = timedelta(hours=24)
MAX_SLOT_DURATION_MIN = 480


def get_cancellation_deadline(starts_at: datetime) -> datetime:
    """`starts_at` is in UTC, so the notice is elapsed time also across a clock change."""
    return starts_at - CANCELLATION_NOTICE


def build_overlap_constraint(user_column_name: str) -> ExcludeConstraint:
    """Backs up the services' overlap checks, which run under a lock on the user's row."""
    return ExcludeConstraint(
        (user_column_name, "="),
        (literal_column("tstzrange(starts_at, ends_at)"), "&&"),
        where=text("status <> 'cancelled'"),
        name=f"ex_lesson_slots_{user_column_name}_overlap",
    ).ddl_if(dialect="postgresql")


class SlotStatus(StrEnum):
    OPEN = auto()
    BOOKED = auto()
    CANCELLED = auto()
    COMPLETED = auto()


class LessonSlot(Base):
    __tablename__ = "lesson_slots"
    __table_args__ = (
        Index(None, "school_id", "starts_at", "id"),
        Index(None, "school_id", "status", "starts_at", "id", postgresql_include=["category"]),
        Index(None, "instructor_id", "starts_at", "id"),
        # For the lessons that await feedback.
        Index(
            None,
            "school_id",
            "instructor_id",
            "starts_at",
            postgresql_where=text("status = 'booked'"),
        ),
        Index(None, "student_id", "starts_at", "id"),
        # For counting a student's lessons without reading the table.
        Index(
            None,
            "student_id",
            "school_id",
            "category",
            "starts_at",
            postgresql_include=["status", "is_no_show", "id"],
        ),
        # For finding an instructor's students.
        Index(
            None,
            "instructor_id",
            "school_id",
            "student_id",
            postgresql_where=text("status <> 'cancelled'"),
        ),
        CheckConstraint("starts_at < ends_at", name="positive_duration"),
        build_overlap_constraint("instructor_id"),
        build_overlap_constraint("student_id"),
    )

    id: Mapped[UuidPrimaryKey]
    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id"))
    # Null only in the history of an instructor whose account has been deleted.
    instructor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    category: Mapped[Category]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    place: Mapped[str]
    status: Mapped[SlotStatus] = mapped_column(default=SlotStatus.OPEN)
    student_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    student_request: Mapped[str] = mapped_column(default="")
    is_no_show: Mapped[bool] = mapped_column(default=False)

    @property
    def duration_min(self) -> int:
        return (self.ends_at - self.starts_at) // timedelta(minutes=1)

    @property
    def has_started(self) -> bool:
        return self.starts_at <= get_now()

    @property
    def participant_ids(self) -> set[UUID]:
        return {user_id for user_id in (self.instructor_id, self.student_id) if user_id}


class LessonFeedback(Base):
    """`focus_step_ids` and `next_plan` are the plan for the student's following lessons."""

    __tablename__ = "lesson_feedback"

    id: Mapped[UuidPrimaryKey]
    slot_id: Mapped[UUID] = mapped_column(
        ForeignKey("lesson_slots.id", ondelete="CASCADE"), unique=True
    )
    text: Mapped[str]
    focus_step_ids: Mapped[list[UUID]]
    next_plan: Mapped[str]
    created_at: Mapped[CreatedAt]


class LessonCancellation(Base):
    """Who cancelled `student_id`'s booking and when. A slot that reopens can have several."""

    __tablename__ = "lesson_cancellations"

    id: Mapped[UuidPrimaryKey]
    slot_id: Mapped[UUID] = mapped_column(
        ForeignKey("lesson_slots.id", ondelete="CASCADE"), index=True
    )
    student_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    cancelled_by_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    cancelled_at: Mapped[CreatedAt]
