import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, computed_field

from milstolpe.core.enums import Category
from milstolpe.core.idempotency import ClientId
from milstolpe.core.pagination import Page
from milstolpe.core.schemas import ApiModel, CalendarDate, Text
from milstolpe.modules.content.schemas.bundle import ChecklistStepContent, DrivingStepContent
from milstolpe.modules.users.schemas import DisplayName


def remove_duplicates(step_ids: list[UUID]) -> list[UUID]:
    return list(dict.fromkeys(step_ids))


Rating = Annotated[int, Field(ge=1, le=5, strict=True)]
Note = Annotated[Text, Field(max_length=500)]
FocusStepIds = Annotated[list[UUID], Field(max_length=50), AfterValidator(remove_duplicates)]


class DrivingStepPage(Page[DrivingStepContent]):
    pass


class ChecklistStepRead(ChecklistStepContent):
    done: bool
    done_by: UUID | None
    done_by_name: str | None
    done_at: dt.datetime | None


class ChecklistTotals(ApiModel):
    done_step_count: int
    step_count: int

    @computed_field  # type: ignore[prop-decorator]
    @property
    def progress_percent(self) -> int:
        """Done steps as a share of all steps, rounded down."""
        return 100 * self.done_step_count // self.step_count if self.step_count else 0


class ChecklistPage(Page[ChecklistStepRead], ChecklistTotals):
    pass


class ChecklistProgressUpdate(ApiModel):
    done: bool


class SelfAssessmentRead(ApiModel):
    """A driving step with its ratings, which are null until they are given."""

    driving_step_id: UUID
    order: int
    title: str
    help: str
    student_rating: int | None
    instructor_rating: int | None
    note: str
    updated_at: dt.datetime | None


class SelfAssessmentPage(Page[SelfAssessmentRead]):
    pass


class SelfAssessmentUpdate(ApiModel):
    """An omitted field keeps its value. A null rating clears it."""

    student_rating: Rating | None = None
    note: Note = ""
    instructor_rating: Rating | None = None


class PrivateSessionWrite(ApiModel):
    date: CalendarDate
    duration_min: int = Field(ge=10, le=600)
    supervisor_name: DisplayName
    route_note: Note = ""
    focus_step_ids: FocusStepIds = Field(default_factory=list)
    done: bool = False


class PrivateSessionCreate(PrivateSessionWrite):
    client_id: ClientId = None


class PrivateSessionRead(ApiModel):
    id: UUID
    user_id: UUID
    category: Category
    date: dt.date
    duration_min: int
    supervisor_name: str
    route_note: str
    focus_step_ids: list[UUID]
    done: bool


class PrivateSessionPage(Page[PrivateSessionRead]):
    total_done_min: int = Field(description="The duration of the done sessions on all pages.")
