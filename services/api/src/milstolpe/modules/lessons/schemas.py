import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import Field, computed_field

from milstolpe.core.clock import get_now
from milstolpe.core.enums import Category
from milstolpe.core.errors import SlotConflict
from milstolpe.core.pagination import Page, PageLimit, PageQuery
from milstolpe.core.schemas import ApiModel, CalendarDate, Instant, Text, TextLine
from milstolpe.modules.lessons.models import (
    MAX_SLOT_DURATION_MIN,
    SlotStatus,
)
from milstolpe.modules.training.schemas import FocusStepIds, Note, Rating

SlotDurationMin = Annotated[int, Field(ge=15, le=MAX_SLOT_DURATION_MIN)]
ManagedInstructorId = Annotated[
    UUID | None, Field(description="Only an admin may name an instructor other than themselves.")
]


class SlotQuery(PageQuery):
    limit: PageLimit = 100
    open: bool = Field(default=False, description="The school's bookable slots.")
    student_id: UUID | None = Field(default=None, description="For staff: a student's lessons.")
    instructor_id: UUID | None = None
    all_instructors: bool = Field(default=False, description="For admins: the whole school.")
    category: Category | None = Field(
        default=None, description="With `open`, a student's default is their active category."
    )
    status: SlotStatus | None = None
    needs_feedback: bool = Field(default=False, description="Booked lessons that have started.")
    from_date: CalendarDate | None = None
    to_date: CalendarDate | None = Field(default=None, description="Inclusive.")
    newest_first: bool = False


class SlotRead(ApiModel):
    id: UUID
    school_id: UUID
    instructor_id: UUID | None
    instructor_name: str | None = Field(description="Null if the account has been deleted.")
    category: Category
    start: dt.datetime
    end: dt.datetime
    duration_min: int
    cancellable_until: dt.datetime
    place: str
    status: SlotStatus
    student_id: UUID | None
    student_name: str | None
    student_request: str
    is_no_show: bool
    has_feedback: bool
    lesson_number: int | None = Field(
        description="Counts the student's lessons in this category at this school."
    )
    planned_focus_step_ids: list[UUID] = Field(
        description="From the latest feedback before this lesson."
    )


class SlotPage(Page[SlotRead]):
    pass


class FeedbackRead(ApiModel):
    id: UUID
    slot_id: UUID
    text: str
    focus_step_ids: list[UUID]
    next_plan: str
    created_at: dt.datetime


class LessonPlanRead(ApiModel):
    """What the latest feedback asks for. Both fields are empty before the first feedback."""

    focus_step_ids: list[UUID] = Field(default_factory=list)
    next_plan: str = ""


class CancellationRead(ApiModel):
    student_id: UUID
    student_name: str
    cancelled_by_id: UUID | None
    cancelled_by_name: str | None
    cancelled_at: dt.datetime


class SlotDetail(SlotRead):
    school_phone: str
    plan: LessonPlanRead
    feedback: FeedbackRead | None
    next_lesson: SlotRead | None
    cancellations: list[CancellationRead] = Field(
        description="Newest first. A student sees only their own."
    )

    @computed_field  # type: ignore[prop-decorator]
    @property
    def is_deadline_passed(self) -> bool:
        """Whether `cancellableUntil` has passed by the server's clock."""
        return get_now() > self.cancellable_until


class OpenDayRead(ApiModel):
    date: dt.date
    open_slot_count: int


class OpenDayPage(Page[OpenDayRead]):
    pass


class SlotTime(ApiModel):
    start: Instant
    duration_min: SlotDurationMin
    instructor_id: ManagedInstructorId = None


class SlotCreate(SlotTime):
    place: TextLine
    category: Category


class SlotRecurrence(SlotTime):
    week_count: int = Field(ge=1, le=26, description="Weeks, including the first.")
    consecutive_count: int = Field(default=1, ge=1, le=12, description="Slots in a row each week.")
    break_min: int = Field(default=0, ge=0, le=120, description="Between consecutive slots.")


class SlotPreviewQuery(SlotRecurrence):
    moved_slot_id: UUID | None = Field(default=None, description="Never reported as a conflict.")


class SlotSeriesCreate(SlotCreate, SlotRecurrence):
    skip_conflicts: bool = Field(
        default=False, description="Omit overlapping occurrences instead of refusing the series."
    )


class OccurrenceRead(ApiModel):
    start: dt.datetime
    conflict: SlotConflict | None


class OccurrencePage(Page[OccurrenceRead]):
    pass


class SlotUpdate(ApiModel):
    """An omitted or null field keeps its value."""

    start: Instant | None = None
    duration_min: SlotDurationMin | None = None
    place: TextLine | None = None
    category: Category | None = None
    instructor_id: ManagedInstructorId = None


class SlotAssignment(ApiModel):
    student_id: UUID


class StudentRequestUpdate(ApiModel):
    student_request: Note


class DateRangeCancellation(ApiModel):
    from_date: CalendarDate
    to_date: CalendarDate = Field(description="Inclusive.")
    instructor_id: ManagedInstructorId = None


class DateRangeCancellationResult(ApiModel):
    cancelled_lesson_count: int
    deleted_slot_count: int


class StepRating(ApiModel):
    driving_step_id: UUID
    rating: Rating


class FeedbackWrite(ApiModel):
    text: Text = ""
    focus_step_ids: FocusStepIds = Field(default_factory=list)
    next_plan: Note = ""
    ratings: list[StepRating] = Field(default_factory=list, max_length=50)


class LessonCompletion(ApiModel):
    is_no_show: bool = False
