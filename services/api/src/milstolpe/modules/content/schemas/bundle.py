from uuid import UUID

from pydantic import Field

from milstolpe.core.enums import Category, Locale
from milstolpe.core.pagination import Page
from milstolpe.core.schemas import ApiModel
from milstolpe.modules.content.enums import SignGroup, StepOwnerRole
from milstolpe.modules.content.limits import AttemptLimits
from milstolpe.modules.content.schemas.activities import ExerciseRead, FilmRead, PriorityRoundRead
from milstolpe.modules.content.schemas.chapters import ChapterRead
from milstolpe.modules.content.schemas.questions import QuestionRead


class SignRead(ApiModel):
    id: UUID
    group: SignGroup
    code: str
    name: str
    meaning: str
    audio_ref: str | None
    image_ref: str


class SignPage(Page[SignRead]):
    pass


class DrivingStepContent(ApiModel):
    id: UUID
    category: Category
    order: int
    title: str
    help: str


class ChecklistStepContent(DrivingStepContent):
    owner_role: StepOwnerRole


class MediaSizes(ApiModel):
    """Totals over the distinct files that a bundle refers to. A film has its own `byteSize`."""

    image_bytes: int
    audio_bytes: int


class BundleItems(ApiModel):
    chapters: list[ChapterRead]
    questions: list[QuestionRead]
    exercises: list[ExerciseRead]
    films: list[FilmRead]
    signs: list[SignRead]
    priority_rounds: list[PriorityRoundRead]
    checklist_steps: list[ChecklistStepContent]
    driving_steps: list[DrivingStepContent]


class ContentBundle(BundleItems):
    """All that the caller may read of one category, in one language and in display order.

    A field holds a `/media/…` path exactly if its name ends in `Ref`.
    """

    version: str = Field(description="Opaque. Changes with every change to the content.")
    category: Category
    locale: Locale
    has_full_access: bool
    test_limits: AttemptLimits
    media_sizes: MediaSizes
