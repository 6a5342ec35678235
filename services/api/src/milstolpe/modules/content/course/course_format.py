"""The files outside the chapter directories, and the loaded course as a whole."""

from dataclasses import dataclass
from pathlib import Path

from pydantic import Field

from milstolpe.core.enums import Category
from milstolpe.modules.content.course.chapter_format import (
    ChapterEntry,
    ExerciseEntry,
    FilmEntry,
    ImageSeriesBlockEntry,
    QuestionEntry,
)
from milstolpe.modules.content.course.fields import (
    FileModel,
    Key,
    PictureReference,
    Text,
    Translations,
)
from milstolpe.modules.content.enums import SignGroup, StepOwnerRole

SIGN_CODE_PATTERN = r"^[A-Z]{1,3}\d{1,3}[a-z]?$"


class SignEntry(FileModel):
    code: str = Field(pattern=SIGN_CODE_PATTERN)
    name: Translations
    meaning: Translations

    @property
    def image(self) -> str:
        return f"signs/{self.code}"


class StepEntry(FileModel):
    key: Key
    title: Translations
    help: Translations


class ChecklistStepEntry(StepEntry):
    owner_role: StepOwnerRole


class TrainingEntry(FileModel):
    checklist: list[ChecklistStepEntry]
    driving_steps: list[StepEntry]


class TapAreaEntry(FileModel):
    id: Text
    kind: Text
    label: Text | None
    x: float
    y: float
    radius: float


class PathPointEntry(FileModel):
    x: float
    y: float
    heading: float


class RoadUserEntry(FileModel):
    id: Text
    kind: Text
    label: Text | None
    sprite: PictureReference
    length: float
    width: float
    path: list[PathPointEntry] = Field(min_length=1)


class PriorityRoundEntry(FileModel):
    key: Key
    level: int = Field(ge=1, le=100)
    background: PictureReference
    order: list[Text] = Field(min_length=1)
    explanation: Translations
    source: Text
    road_users: list[RoadUserEntry]


@dataclass(frozen=True)
class ChapterDirectory:
    key: str
    chapter: ChapterEntry
    questions: list[QuestionEntry]
    exercises: list[ExerciseEntry]
    films: list[FilmEntry]

    @property
    def image_series(self) -> list[ImageSeriesBlockEntry]:
        return [block for block in self.chapter.blocks if block.type == "imageSeries"]

    def get_file(self, stem: str) -> str:
        return f"chapters/{self.key}/{stem}.yaml"

    def is_question_free(self, question: QuestionEntry) -> bool:
        return self.chapter.free if question.free is None else question.free


@dataclass(frozen=True)
class Course:
    content_directory: Path
    chapter_directories: list[ChapterDirectory]
    signs: dict[SignGroup, list[SignEntry]]
    training: dict[Category, TrainingEntry]
    tap_areas: dict[str, list[TapAreaEntry]]
    priority_rounds: list[PriorityRoundEntry]
