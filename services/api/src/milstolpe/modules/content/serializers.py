"""Converts rows, which hold both languages, to response models in one language."""

from typing import TypeVar

from pydantic import TypeAdapter

from milstolpe.core.enums import Category, Locale
from milstolpe.modules.content.models import (
    ChecklistStep,
    Exercise,
    Film,
    PriorityRound,
    Question,
    RoadSign,
)
from milstolpe.modules.content.models.steps import TrainingStep
from milstolpe.modules.content.schemas.activities import (
    ExercisePair,
    ExerciseRead,
    FilmCaption,
    FilmRead,
    PriorityRoundRead,
    RoadUser,
)
from milstolpe.modules.content.schemas.bundle import (
    ChecklistStepContent,
    DrivingStepContent,
    SignRead,
)
from milstolpe.modules.content.schemas.questions import QuestionRead

T = TypeVar("T")

EXERCISE_ADAPTER: TypeAdapter[ExerciseRead] = TypeAdapter(ExerciseRead)


def select_translation(locale: Locale, swedish: T, english: T) -> T:
    return swedish if locale is Locale.SV else english


def serialize_question(question: Question, *, category: Category, locale: Locale) -> QuestionRead:
    """`question.chapter` must be loaded."""
    return QuestionRead(
        id=question.id,
        category=category,
        chapter_id=question.chapter_id,
        subject_area=question.chapter.subject_area,
        is_free=question.is_free,
        audio_ref=select_translation(locale, question.audio_path_sv, question.audio_path_en),
        image_ref=question.image_path,
        text=select_translation(locale, question.text_sv, question.text_en),
        options=select_translation(locale, question.options_sv, question.options_en),
        correct_index=question.correct_index,
        explanation=select_translation(locale, question.explanation_sv, question.explanation_en),
        source=question.source,
    )


def serialize_exercise(exercise: Exercise, *, is_free: bool, locale: Locale) -> ExerciseRead:
    """`exercise.kind` selects the model, which ignores the fields of the other kinds."""
    pairs = [
        ExercisePair(
            left=select_translation(locale, pair["left_sv"], pair["left_en"]),
            image_ref=pair["image_path"],
            right=select_translation(locale, pair["right_sv"], pair["right_en"]),
        )
        for pair in exercise.pairs
    ]
    fields = {
        "kind": exercise.kind.value,
        "id": exercise.id,
        "chapter_id": exercise.chapter_id,
        "is_free": is_free,
        "audio_ref": select_translation(locale, exercise.audio_path_sv, exercise.audio_path_en),
        "prompt": select_translation(locale, exercise.prompt_sv, exercise.prompt_en),
        "explanation": select_translation(locale, exercise.explanation_sv, exercise.explanation_en),
        "source": exercise.source,
        "image_ref": exercise.image_path,
        "tap_areas": exercise.tap_areas,
        "order": exercise.answer_ids,
        "target": exercise.answer_ids[0] if exercise.answer_ids else None,
        "steps": select_translation(locale, exercise.steps_sv, exercise.steps_en),
        "pairs": pairs,
    }
    return EXERCISE_ADAPTER.validate_python(fields)


def serialize_film(film: Film, *, is_free: bool, locale: Locale) -> FilmRead:
    """`film.video` must be loaded."""
    return FilmRead(
        id=film.id,
        chapter_id=film.chapter_id,
        is_free=is_free,
        title=select_translation(locale, film.title_sv, film.title_en),
        video_ref=film.video_path,
        poster_ref=film.poster_path,
        duration_sec=film.duration_sec,
        byte_size=film.video.byte_size,
        captions=[
            FilmCaption(
                at_sec=caption["at_sec"],
                text=select_translation(locale, caption["text_sv"], caption["text_en"]),
            )
            for caption in film.captions
        ],
    )


def serialize_sign(sign: RoadSign, locale: Locale) -> SignRead:
    return SignRead(
        id=sign.id,
        group=sign.group,
        code=sign.code,
        name=select_translation(locale, sign.name_sv, sign.name_en),
        meaning=select_translation(locale, sign.meaning_sv, sign.meaning_en),
        audio_ref=select_translation(locale, sign.audio_path_sv, sign.audio_path_en),
        image_ref=sign.image_path,
    )


def serialize_priority_round(priority_round: PriorityRound, locale: Locale) -> PriorityRoundRead:
    return PriorityRoundRead(
        id=priority_round.id,
        level=priority_round.level,
        background_ref=priority_round.background_path,
        road_users=[
            RoadUser.model_validate({**road_user, "sprite_ref": road_user["sprite_path"]})
            for road_user in priority_round.road_users
        ],
        order=priority_round.answer_ids,
        explanation=select_translation(
            locale, priority_round.explanation_sv, priority_round.explanation_en
        ),
        source=priority_round.source,
    )


def serialize_step(step: TrainingStep, locale: Locale) -> DrivingStepContent:
    return DrivingStepContent(
        id=step.id,
        category=step.category,
        order=step.order,
        title=select_translation(locale, step.title_sv, step.title_en),
        help=select_translation(locale, step.help_sv, step.help_en),
    )


def serialize_checklist_step(step: ChecklistStep, locale: Locale) -> ChecklistStepContent:
    common_fields = serialize_step(step, locale).model_dump()
    return ChecklistStepContent(**common_fields, owner_role=step.owner_role)
