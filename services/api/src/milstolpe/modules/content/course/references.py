"""Checks that keys are unique and that references between course files resolve."""

from collections.abc import Iterable, Iterator

from milstolpe.modules.content.course.course_format import ChapterDirectory, Course
from milstolpe.modules.content.course.media_references import PRIORITY_ROUNDS_FILE
from milstolpe.modules.content.course.problems import Problem


def find_reference_problems(course: Course) -> Iterator[Problem]:
    yield from find_duplicate_keys(list_keys(course))
    for directory in course.chapter_directories:
        yield from check_questions(directory)
        yield from check_blocks(directory)


def list_keys(course: Course) -> Iterator[tuple[str, str, str]]:
    """Yield (namespace, key, file) for every keyed item."""
    for directory in course.chapter_directories:
        yield from list_chapter_keys(directory)
    for group, signs in course.signs.items():
        for sign in signs:
            yield "sign", sign.code, f"signs/{group}.yaml"
    for category, training in course.training.items():
        for checklist_step in training.checklist:
            yield (
                f"{category} checklist step",
                checklist_step.key,
                f"training/{category}.yaml",
            )
        for driving_step in training.driving_steps:
            yield (
                f"{category} driving step",
                driving_step.key,
                f"training/{category}.yaml",
            )
    for priority_round in course.priority_rounds:
        yield "priority round", priority_round.key, PRIORITY_ROUNDS_FILE


def list_chapter_keys(directory: ChapterDirectory) -> Iterator[tuple[str, str, str]]:
    for series in directory.image_series:
        yield "image series", series.key, directory.get_file("chapter")
    for question in directory.questions:
        yield "question", question.key, directory.get_file("questions")
    for exercise in directory.exercises:
        yield "exercise", exercise.key, directory.get_file("exercises")
    for film in directory.films:
        yield "film", film.key, directory.get_file("films")


def find_duplicate_keys(keys: Iterable[tuple[str, str, str]]) -> Iterator[Problem]:
    first_files: dict[tuple[str, str], str] = {}
    for namespace, key, file in keys:
        if first_file := first_files.get((namespace, key)):
            yield Problem(file, key, f"duplicate {namespace} key, first used in {first_file}")
        else:
            first_files[namespace, key] = file


def check_questions(directory: ChapterDirectory) -> Iterator[Problem]:
    file = directory.get_file("questions")
    for question in directory.questions:
        if question.learning_point not in directory.chapter.learning_points:
            cause = f"learningPoint {question.learning_point!r} is not in chapter.yaml"
            yield Problem(file, question.key, cause)
        for category in question.categories:
            if category not in directory.chapter.categories:
                yield Problem(file, question.key, f"the chapter lacks the category {category}")


def check_blocks(directory: ChapterDirectory) -> Iterator[Problem]:
    file = directory.get_file("chapter")
    film_keys = {film.key for film in directory.films}
    exercise_keys = {exercise.key for exercise in directory.exercises}
    for index, block in enumerate(directory.chapter.blocks):
        location = f"blocks.{index}"
        if block.type == "videoRef" and block.film not in film_keys:
            yield Problem(file, location, f"film {block.film!r} is not in films.yaml")
        if block.type == "exerciseRef" and block.exercise not in exercise_keys:
            yield Problem(file, location, f"exercise {block.exercise!r} is not in exercises.yaml")
        for category in block.categories or []:
            if category not in directory.chapter.categories:
                yield Problem(file, location, f"the chapter lacks the category {category}")
