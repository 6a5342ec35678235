from datetime import datetime
from uuid import UUID

from pydantic import Field

from milstolpe.core.enums import Category
from milstolpe.core.pagination import Page, PageQuery
from milstolpe.core.schemas import SearchTerms
from milstolpe.modules.training.schemas import ChecklistTotals


class StudentQuery(PageQuery):
    q: SearchTerms = ""
    category: Category | None = None
    instructor_id: UUID | None = Field(
        default=None, description="Students with a booked or completed lesson with this instructor."
    )
    without_booking: bool = Field(default=False, description="Students with no future lesson.")


class StudentSummary(ChecklistTotals):
    """The checklist totals and the lesson count are those of `activeCategory`."""

    id: UUID
    link_id: UUID
    display_name: str
    active_category: Category | None
    completed_lesson_count: int
    next_lesson_start: datetime | None


class StudentPage(Page[StudentSummary]):
    pass


class StudentDetail(StudentSummary):
    email: str
    has_full_access: bool = Field(description="Holds a valid grant for `activeCategory`.")
    private_driving_min: int
