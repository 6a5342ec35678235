"""The blocks of a chapter. `model_dump` returns column values."""

from typing import Self
from uuid import UUID

from pydantic import BaseModel, Field, model_validator

from milstolpe.back_office.inputs.items import RecordingsInput
from milstolpe.back_office.inputs.validation import InvalidInputError
from milstolpe.core.enums import Category
from milstolpe.modules.content.course.fields import Text
from milstolpe.modules.content.enums import BlockType, Game, TextStyle


class BlockInput(BaseModel):
    chapter_id: UUID
    type: BlockType
    categories: list[Category]


class TextBlockInput(BlockInput, RecordingsInput):
    style: TextStyle = TextStyle.BODY
    heading_sv: Text | None = None
    heading_en: Text | None = None
    body_sv: Text
    body_en: Text
    image_path: str | None = None
    caption_sv: Text | None = None
    caption_en: Text | None = None
    source: Text | None = None

    @model_validator(mode="after")
    def check_translations(self) -> Self:
        if bool(self.heading_sv) != bool(self.heading_en):
            field_name = "heading_en" if self.heading_sv else "heading_sv"
            raise InvalidInputError({field_name: "Write the heading in both languages."})
        if self.image_path and not (self.caption_sv and self.caption_en):
            field_name = "caption_en" if self.caption_sv else "caption_sv"
            raise InvalidInputError({field_name: "A picture needs a caption in both languages."})
        return self


class SeriesStepInput(BaseModel):
    image_path: str
    caption_sv: Text
    caption_en: Text


class ImageSeriesInput(BlockInput):
    heading_sv: Text
    heading_en: Text
    steps: list[SeriesStepInput] = Field(min_length=2, max_length=12)


class FilmBlockInput(BlockInput):
    film_id: UUID


class ExerciseBlockInput(BlockInput):
    exercise_id: UUID


class GameBlockInput(BlockInput):
    game: Game


INPUT_BY_BLOCK_TYPE: dict[str, type[BlockInput]] = {
    BlockType.TEXT: TextBlockInput,
    BlockType.IMAGE_SERIES: ImageSeriesInput,
    BlockType.VIDEO_REF: FilmBlockInput,
    BlockType.EXERCISE_REF: ExerciseBlockInput,
    BlockType.GAME_REF: GameBlockInput,
}
