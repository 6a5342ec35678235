"""Maps the entries of course files to column values."""

from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID

from milstolpe.modules.content.course.chapter_format import (
    BlockEntry,
    ChapterEntry,
    ExerciseEntry,
    FilmEntry,
    QuestionEntry,
)
from milstolpe.modules.content.course.course_format import (
    PriorityRoundEntry,
    SignEntry,
    StepEntry,
    TapAreaEntry,
)
from milstolpe.modules.content.course.fields import Translations
from milstolpe.modules.content.course.media_references import get_film_file, get_picture_file
from milstolpe.modules.content.editing import QuestionFields
from milstolpe.modules.content.enums import BlockType, ExerciseKind

Values = dict[str, object]


@dataclass(frozen=True)
class MediaPaths:
    path_by_file: Mapping[str, str]

    def get_picture_path(self, picture: str | None) -> str | None:
        return self.path_by_file[get_picture_file(picture)] if picture else None

    def get_film_path(self, film_key: str) -> str:
        return self.path_by_file[get_film_file(film_key)]


def map_translations(**translations_by_name: Translations | None) -> Values:
    """Turn each argument, such as `title`, into the columns `title_sv` and `title_en`."""
    values: Values = {}
    for name, translations in translations_by_name.items():
        values[f"{name}_sv"] = translations.sv if translations else None
        values[f"{name}_en"] = translations.en if translations else None
    return values


def map_chapter(chapter: ChapterEntry, media: MediaPaths) -> Values:
    return {
        "order": chapter.order,
        "subject_area": chapter.subject_area,
        "categories": chapter.categories,
        "is_free": chapter.free,
        "icon_path": media.get_picture_path(chapter.icon),
        **map_translations(title=chapter.title),
    }


def map_block(
    block: BlockEntry,
    media: MediaPaths,
    *,
    film_ids: Mapping[str, UUID],
    exercise_ids: Mapping[str, UUID],
) -> Values:
    values: Values = {"type": BlockType(block.type), "categories": block.categories or []}
    match block.type:
        case "text":
            return values | {
                "style": block.style,
                "image_path": media.get_picture_path(block.image),
                "source": block.source,
                **map_translations(heading=block.heading, body=block.body, caption=block.caption),
            }
        case "imageSeries":
            steps = [
                {"image_path": media.get_picture_path(step.image)}
                | map_translations(caption=step.caption)
                for step in block.steps
            ]
            return values | {"steps": steps, **map_translations(heading=block.title)}
        case "videoRef":
            return values | {"film_id": film_ids[block.film]}
        case "exerciseRef":
            return values | {"exercise_id": exercise_ids[block.exercise]}
        case "gameRef":
            return values | {"game": block.game}


def map_question(
    question: QuestionEntry, media: MediaPaths, *, chapter_id: UUID, is_free: bool
) -> QuestionFields:
    option_order = question.option_order
    return QuestionFields(
        chapter_id=chapter_id,
        categories=question.categories,
        is_free=is_free,
        text_sv=question.sv.text,
        text_en=question.en.text,
        options_sv=[question.sv.options[index] for index in option_order],
        options_en=[question.en.options[index] for index in option_order],
        correct_index=question.correct_index,
        explanation_sv=question.sv.explanation,
        explanation_en=question.en.explanation,
        source=question.source,
        image_path=media.get_picture_path(question.image),
    )


def map_exercise(
    exercise: ExerciseEntry, media: MediaPaths, tap_areas: Mapping[str, list[TapAreaEntry]]
) -> Values:
    values: Values = {
        "kind": ExerciseKind(exercise.kind),
        "source": exercise.source,
        "image_path": None,
        "tap_areas": [],
        "answer_ids": [],
        "steps_sv": [],
        "steps_en": [],
        "pairs": [],
        **map_translations(prompt=exercise.prompt, explanation=exercise.explanation),
    }
    if exercise.kind == "matchPairs":
        values["pairs"] = [
            {"image_path": media.get_picture_path(pair.image)}
            | map_translations(left=pair.left, right=pair.right)
            for pair in exercise.pairs
        ]
        return values

    values["image_path"] = media.get_picture_path(exercise.image)
    if exercise.kind == "orderSteps":
        values["steps_sv"] = [step.sv for step in exercise.steps]
        values["steps_en"] = [step.en for step in exercise.steps]
    else:
        values["tap_areas"] = [area.model_dump() for area in tap_areas[exercise.scene]]
        values["answer_ids"] = exercise.answer_ids
    return values


def map_film(film: FilmEntry, media: MediaPaths) -> Values:
    return {
        "video_path": media.get_film_path(film.key),
        "poster_path": media.get_picture_path(film.poster),
        "duration_sec": film.duration_sec,
        "captions": [
            {"at_sec": caption.at, **map_translations(text=caption)} for caption in film.captions
        ],
        **map_translations(title=film.title),
    }


def map_sign(sign: SignEntry, media: MediaPaths) -> Values:
    return {
        "image_path": media.get_picture_path(sign.image),
        **map_translations(name=sign.name, meaning=sign.meaning),
    }


def map_priority_round(priority_round: PriorityRoundEntry, media: MediaPaths) -> Values:
    return {
        "level": priority_round.level,
        "background_path": media.get_picture_path(priority_round.background),
        "road_users": [
            road_user.model_dump(exclude={"sprite"})
            | {"sprite_path": media.get_picture_path(road_user.sprite)}
            for road_user in priority_round.road_users
        ],
        "answer_ids": priority_round.order,
        "source": priority_round.source,
        **map_translations(explanation=priority_round.explanation),
    }


def map_step(step: StepEntry) -> Values:
    return map_translations(title=step.title, help=step.help)
