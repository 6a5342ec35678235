"""Chapters, films, signs, game rounds and steps. `model_dump` returns column values."""

from typing import Annotated, Self
from uuid import UUID

from pydantic import BaseModel, Field, model_validator

from milstolpe.back_office.inputs.validation import InvalidInputError
from milstolpe.core.enums import Category
from milstolpe.modules.content.course.course_format import SIGN_CODE_PATTERN
from milstolpe.modules.content.course.fields import Categories, Text
from milstolpe.modules.content.enums import SignGroup, StepOwnerRole, SubjectArea

Order = Annotated[int, Field(ge=0, le=1_000_000)]


class RecordingsInput(BaseModel):
    audio_path_sv: str | None = None
    audio_path_en: str | None = None


class TitledInput(BaseModel):
    order: Order
    title_sv: Text
    title_en: Text


class ExplainedInput(BaseModel):
    explanation_sv: Text
    explanation_en: Text
    source: Text


class ChapterInput(TitledInput):
    subject_area: SubjectArea
    categories: Categories
    is_free: bool
    icon_path: str


class CaptionInput(BaseModel):
    at_sec: float = Field(ge=0, allow_inf_nan=False)
    text_sv: Text
    text_en: Text


class FilmInput(TitledInput):
    chapter_id: UUID
    video_path: str
    poster_path: str
    captions: list[CaptionInput]

    @model_validator(mode="after")
    def check_caption_order(self) -> Self:
        times = [caption.at_sec for caption in self.captions]
        if times != sorted(set(times)):
            raise InvalidInputError({"captions": "Each caption must start after the previous one."})
        return self


class SignInput(RecordingsInput):
    code: str = Field(pattern=SIGN_CODE_PATTERN)
    group: SignGroup
    order: Order
    name_sv: Text
    name_en: Text
    meaning_sv: Text
    meaning_en: Text
    image_path: str


class PriorityRoundInput(ExplainedInput):
    level: int = Field(ge=1, le=100)


class DrivingStepInput(TitledInput):
    category: Category
    help_sv: Text
    help_en: Text


class ChecklistStepInput(DrivingStepInput):
    owner_role: StepOwnerRole
