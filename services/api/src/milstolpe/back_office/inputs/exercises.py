"""The four kinds of exercise. `model_dump` returns column values."""

from typing import Annotated, Self
from uuid import UUID

from pydantic import BaseModel, BeforeValidator, Field, computed_field, model_validator

from milstolpe.back_office.inputs.items import ExplainedInput, RecordingsInput
from milstolpe.back_office.inputs.validation import InvalidInputError
from milstolpe.modules.content.course.fields import Text, Translations
from milstolpe.modules.content.enums import ExerciseKind

Fraction = Annotated[float, Field(ge=0, le=1)]


def split_names(text: str) -> list[str]:
    return [name.strip() for name in text.split(",") if name.strip()]


class ExerciseInput(ExplainedInput, RecordingsInput):
    chapter_id: UUID
    kind: ExerciseKind
    prompt_sv: Text
    prompt_en: Text


class TapAreaInput(BaseModel):
    id: Text
    kind: Text = "area"
    label: Text | None = None
    x: Fraction
    y: Fraction
    radius: float = Field(gt=0, le=1)


class TapExerciseInput(ExerciseInput):
    image_path: str
    tap_areas: list[TapAreaInput] = Field(min_length=1, max_length=30)
    answer_ids: Annotated[list[str], BeforeValidator(split_names)]

    @model_validator(mode="after")
    def check_answer(self) -> Self:
        area_ids = {area.id for area in self.tap_areas}
        if len(area_ids) < len(self.tap_areas):
            raise InvalidInputError({"tap_areas": "Two areas have the same name."})
        if len(area_ids.intersection(self.answer_ids)) < len(self.answer_ids):
            raise InvalidInputError(
                {"answer_ids": "Use the names of the areas, each at most once."}
            )
        if self.kind is ExerciseKind.FIND_HAZARD and len(self.answer_ids) != 1:
            raise InvalidInputError({"answer_ids": "Name the one area that is the hazard."})
        if self.kind is ExerciseKind.TAP_ORDER and len(self.answer_ids) < 2:
            raise InvalidInputError({"answer_ids": "Name at least two areas, in driving order."})
        return self


class OrderStepsInput(ExerciseInput):
    image_path: str | None = None
    steps: list[Translations] = Field(min_length=3, max_length=6, exclude=True)

    @computed_field
    def steps_sv(self) -> list[str]:
        return [step.sv for step in self.steps]

    @computed_field
    def steps_en(self) -> list[str]:
        return [step.en for step in self.steps]


class PairInput(BaseModel):
    left_sv: Text | None = None
    left_en: Text | None = None
    image_path: str | None = None
    right_sv: Text
    right_en: Text


class MatchPairsInput(ExerciseInput):
    pairs: list[PairInput] = Field(min_length=3, max_length=5)

    @model_validator(mode="after")
    def check_left_sides(self) -> Self:
        for index, pair in enumerate(self.pairs):
            texts = [pair.left_sv, pair.left_en]
            is_valid = not any(texts) if pair.image_path else all(texts)
            if not is_valid:
                message = "Give either a picture, or a text in both languages."
                raise InvalidInputError({f"pairs.{index}.left_sv": message})
        return self


INPUT_BY_EXERCISE_KIND: dict[str, type[ExerciseInput]] = {
    ExerciseKind.TAP_ORDER: TapExerciseInput,
    ExerciseKind.FIND_HAZARD: TapExerciseInput,
    ExerciseKind.ORDER_STEPS: OrderStepsInput,
    ExerciseKind.MATCH_PAIRS: MatchPairsInput,
}
