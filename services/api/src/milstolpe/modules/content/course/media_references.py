"""Lists the media files that a course uses and checks them against the build output."""

from collections.abc import Iterator
from dataclasses import dataclass

from milstolpe.modules.content.course.chapter_format import (
    FindHazardEntry,
    TapOrderEntry,
)
from milstolpe.modules.content.course.course_format import ChapterDirectory, Course
from milstolpe.modules.content.course.problems import Problem

TAP_AREAS_FILE = "build/tap-areas.json"
PRIORITY_ROUNDS_FILE = "build/priority-rounds.json"


@dataclass(frozen=True)
class MediaReference:
    """`location` in `file` uses `media_file`. Both files are relative to the content directory."""

    file: str
    location: str
    media_file: str


def get_picture_file(picture: str) -> str:
    return f"build/{picture}.svg"


def get_film_file(film_key: str) -> str:
    return f"films/{film_key}.mp4"


def list_media_references(course: Course) -> Iterator[MediaReference]:
    for file, location, picture in list_pictures(course):
        if picture:
            yield MediaReference(file, location, get_picture_file(picture))
    for directory in course.chapter_directories:
        for film in directory.films:
            yield MediaReference(directory.get_file("films"), film.key, get_film_file(film.key))


def find_media_problems(course: Course) -> Iterator[Problem]:
    for reference in list_media_references(course):
        if not (course.content_directory / reference.media_file).is_file():
            script = "media:films" if reference.media_file.endswith(".mp4") else "media:build"
            cause = f"{reference.media_file} is missing; `npm run {script}` creates it"
            yield Problem(reference.file, reference.location, cause)
    for directory in course.chapter_directories:
        yield from check_tap_areas(course, directory)


def list_pictures(course: Course) -> Iterator[tuple[str, str, str | None]]:
    """Yield (file, location, picture) for every field that can hold a picture."""
    for group, signs in course.signs.items():
        for sign in signs:
            yield f"signs/{group}.yaml", sign.code, sign.image
    for directory in course.chapter_directories:
        yield from list_block_pictures(directory)
        yield from list_item_pictures(directory)
    for priority_round in course.priority_rounds:
        yield PRIORITY_ROUNDS_FILE, priority_round.key, priority_round.background
        for road_user in priority_round.road_users:
            yield PRIORITY_ROUNDS_FILE, priority_round.key, road_user.sprite


def list_block_pictures(
    directory: ChapterDirectory,
) -> Iterator[tuple[str, str, str | None]]:
    file = directory.get_file("chapter")
    yield file, "icon", directory.chapter.icon
    for index, block in enumerate(directory.chapter.blocks):
        if block.type == "text":
            yield file, f"blocks.{index}", block.image
    for series in directory.image_series:
        for step in series.steps:
            yield file, series.key, step.image


def list_item_pictures(
    directory: ChapterDirectory,
) -> Iterator[tuple[str, str, str | None]]:
    for question in directory.questions:
        yield directory.get_file("questions"), question.key, question.image
    for exercise in directory.exercises:
        if exercise.kind == "matchPairs":
            for pair in exercise.pairs:
                yield directory.get_file("exercises"), exercise.key, pair.image
        else:
            yield directory.get_file("exercises"), exercise.key, exercise.image
    for film in directory.films:
        yield directory.get_file("films"), film.key, film.poster


def check_tap_areas(course: Course, directory: ChapterDirectory) -> Iterator[Problem]:
    for exercise in directory.exercises:
        if not isinstance(exercise, TapOrderEntry | FindHazardEntry):
            continue
        area_ids = {area.id for area in course.tap_areas.get(exercise.scene, [])}
        if unknown_ids := sorted(set(exercise.answer_ids) - area_ids):
            cause = f"scene {exercise.scene!r} lacks the ids {unknown_ids} in {TAP_AREAS_FILE}"
            yield Problem(directory.get_file("exercises"), exercise.key, cause)
