"""The files of a chapter directory, as docs/content-format.md describes them."""

from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from milstolpe.modules.content.course.fields import (
    Categories,
    FileModel,
    Key,
    PictureReference,
    Text,
    Translations,
)
from milstolpe.modules.content.course.option_order import get_option_order
from milstolpe.modules.content.editing import RequiredText
from milstolpe.modules.content.enums import Game, SubjectArea, TextStyle


class TextBlockEntry(FileModel):
    type: Literal["text"]
    categories: Categories | None = None
    style: TextStyle = TextStyle.BODY
    heading: Translations | None = None
    body: Translations
    image: PictureReference | None = None
    caption: Translations | None = None
    source: Text | None = None

    @model_validator(mode="after")
    def check_caption(self) -> Self:
        if (self.image is None) != (self.caption is None):
            raise ValueError("image and caption must be given together")
        return self


class ImageSeriesStepEntry(FileModel):
    image: PictureReference
    caption: Translations


class ImageSeriesBlockEntry(FileModel):
    type: Literal["imageSeries"]
    categories: Categories | None = None
    key: Key
    title: Translations
    steps: list[ImageSeriesStepEntry] = Field(min_length=3, max_length=6)


class VideoBlockEntry(FileModel):
    type: Literal["videoRef"]
    categories: Categories | None = None
    film: Key


class ExerciseBlockEntry(FileModel):
    type: Literal["exerciseRef"]
    categories: Categories | None = None
    exercise: Key


class GameBlockEntry(FileModel):
    type: Literal["gameRef"]
    categories: Categories | None = None
    game: Game


BlockEntry = Annotated[
    TextBlockEntry | ImageSeriesBlockEntry | VideoBlockEntry | ExerciseBlockEntry | GameBlockEntry,
    Field(discriminator="type"),
]


class ChapterEntry(FileModel):
    order: int = Field(ge=0, le=1_000_000)
    subject_area: SubjectArea
    categories: Categories
    free: bool = False
    icon: PictureReference
    title: Translations
    learning_points: dict[Key, Text]
    blocks: list[BlockEntry] = Field(min_length=1)


class QuestionWording(FileModel):
    text: RequiredText
    correct: RequiredText
    wrong: list[RequiredText] = Field(min_length=1, max_length=3)
    explanation: RequiredText

    @property
    def options(self) -> list[str]:
        """The options in file order, so the correct one has index 0."""
        return [self.correct, *self.wrong]

    @model_validator(mode="after")
    def check_options_differ(self) -> Self:
        if len(set(self.options)) < len(self.options):
            raise ValueError("two options have the same text")
        return self


class QuestionEntry(FileModel):
    key: Key
    learning_point: Key
    categories: Categories
    free: bool | None = None
    image: PictureReference | None = None
    source: RequiredText
    sv: QuestionWording
    en: QuestionWording

    @property
    def option_order(self) -> list[int]:
        """Indexes into `options` in display order."""
        return get_option_order(self.key, self.sv.options)

    @property
    def correct_index(self) -> int:
        return self.option_order.index(0)

    @model_validator(mode="after")
    def check_option_counts(self) -> Self:
        if len(self.sv.wrong) != len(self.en.wrong):
            raise ValueError(
                f"sv.wrong has {len(self.sv.wrong)} options and en.wrong has {len(self.en.wrong)}"
            )
        return self


class BaseExerciseEntry(FileModel):
    key: Key
    prompt: Translations
    explanation: Translations
    source: Text


class SceneExerciseEntry(BaseExerciseEntry):
    scene: Key

    @property
    def image(self) -> str:
        return f"scenes/{self.scene}"


class TapOrderEntry(SceneExerciseEntry):
    kind: Literal["tapOrder"]
    order: list[Text] = Field(min_length=2)

    @property
    def answer_ids(self) -> list[str]:
        return self.order

    @model_validator(mode="after")
    def check_ids_differ(self) -> Self:
        if len(set(self.order)) < len(self.order):
            raise ValueError(f"order {self.order} repeats an id")
        return self


class FindHazardEntry(SceneExerciseEntry):
    kind: Literal["findHazard"]
    target: Text

    @property
    def answer_ids(self) -> list[str]:
        return [self.target]


class OrderStepsEntry(BaseExerciseEntry):
    kind: Literal["orderSteps"]
    image: PictureReference | None = None
    steps: list[Translations] = Field(min_length=3, max_length=6)


class PairEntry(FileModel):
    left: Translations | None = None
    image: PictureReference | None = None
    right: Translations

    @model_validator(mode="after")
    def check_left_side(self) -> Self:
        if (self.left is None) == (self.image is None):
            raise ValueError("exactly one of left and image must be given")
        return self


class MatchPairsEntry(BaseExerciseEntry):
    kind: Literal["matchPairs"]
    pairs: list[PairEntry] = Field(min_length=3, max_length=5)


ExerciseEntry = Annotated[
    TapOrderEntry | FindHazardEntry | OrderStepsEntry | MatchPairsEntry,
    Field(discriminator="kind"),
]


class CaptionEntry(Translations):
    at: float = Field(ge=0)


class FilmEntry(FileModel):
    key: Key
    scene: Key
    duration_sec: int = Field(ge=8, le=25)
    title: Translations
    captions: list[CaptionEntry] = Field(min_length=1)

    @property
    def poster(self) -> str:
        return f"scenes/{self.scene}"

    @model_validator(mode="after")
    def check_caption_order(self) -> Self:
        times = [*(caption.at for caption in self.captions), self.duration_sec]
        if times != sorted(set(times)):
            raise ValueError("each caption's at must be after the previous and before durationSec")
        return self
