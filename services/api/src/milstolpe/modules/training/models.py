import datetime as dt
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from milstolpe.core.enums import Category
from milstolpe.core.models import Base, UuidPrimaryKey


class ChecklistProgress(Base):
    """Exists while the step is done."""

    __tablename__ = "checklist_progress"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    step_id: Mapped[UUID] = mapped_column(ForeignKey("checklist_steps.id"), primary_key=True)
    done_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    done_at: Mapped[dt.datetime]


class SelfAssessment(Base):
    """The student writes `student_rating` and `note`; staff write `instructor_rating`."""

    __tablename__ = "self_assessments"
    __table_args__ = (
        UniqueConstraint("user_id", "driving_step_id"),
        CheckConstraint("student_rating BETWEEN 1 AND 5", name="student_rating"),
        CheckConstraint("instructor_rating BETWEEN 1 AND 5", name="instructor_rating"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    driving_step_id: Mapped[UUID] = mapped_column(ForeignKey("driving_steps.id"))
    student_rating: Mapped[int | None]
    instructor_rating: Mapped[int | None]
    note: Mapped[str] = mapped_column(default="")
    updated_at: Mapped[dt.datetime]


class PrivateSession(Base):
    """Planned or completed practice driving with a private supervisor."""

    __tablename__ = "private_sessions"
    __table_args__ = (Index(None, "user_id", "date", "id"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    category: Mapped[Category]
    date: Mapped[dt.date]
    duration_min: Mapped[int]
    supervisor_name: Mapped[str]
    route_note: Mapped[str]
    focus_step_ids: Mapped[list[UUID]]
    done: Mapped[bool]
