import re
from enum import StrEnum
from pathlib import Path
from typing import TypeVar

from pydantic import TypeAdapter

from milstolpe.core.enums import Category
from milstolpe.modules.content.course.chapter_format import (
    ChapterEntry,
    ExerciseEntry,
    FilmEntry,
    QuestionEntry,
)
from milstolpe.modules.content.course.course_format import (
    ChapterDirectory,
    Course,
    PriorityRoundEntry,
    SignEntry,
    TapAreaEntry,
    TrainingEntry,
)
from milstolpe.modules.content.course.fields import KEY_PATTERN
from milstolpe.modules.content.course.file_reader import FileReader
from milstolpe.modules.content.course.media_references import (
    PRIORITY_ROUNDS_FILE,
    TAP_AREAS_FILE,
    find_media_problems,
)
from milstolpe.modules.content.course.problems import InvalidCourseError, Problem
from milstolpe.modules.content.course.references import find_reference_problems
from milstolpe.modules.content.enums import SignGroup

T = TypeVar("T")
Name = TypeVar("Name", bound=StrEnum)

CHAPTER_ADAPTER = TypeAdapter(ChapterEntry)
QUESTIONS_ADAPTER = TypeAdapter(list[QuestionEntry])
EXERCISES_ADAPTER = TypeAdapter(list[ExerciseEntry])
FILMS_ADAPTER = TypeAdapter(list[FilmEntry])
SIGNS_ADAPTER = TypeAdapter(list[SignEntry])
TRAINING_ADAPTER = TypeAdapter(TrainingEntry)
TAP_AREAS_ADAPTER = TypeAdapter(dict[str, list[TapAreaEntry]])
PRIORITY_ROUNDS_ADAPTER = TypeAdapter(list[PriorityRoundEntry])


def load_course(content_directory: Path) -> Course:
    """Return the validated course. Raise InvalidCourseError with every problem that it has."""
    course, problems = read_course(content_directory)
    problems += find_reference_problems(course)
    problems += find_media_problems(course)
    if problems:
        raise InvalidCourseError(problems)
    return course


def read_course(content_directory: Path) -> tuple[Course, list[Problem]]:
    """Return the well-formed part of the course and the problems of the other files."""
    reader = FileReader(content_directory)
    chapter_keys = sorted(path.name for path in content_directory.glob("chapters/[!.]*/"))
    if not chapter_keys:
        reader.problems.append(Problem("chapters", "", "contains no chapter directory"))
    directories = [read_chapter_directory(reader, key) for key in chapter_keys]
    course = Course(
        content_directory=content_directory,
        chapter_directories=[directory for directory in directories if directory],
        signs=read_named_files(reader, "signs", SignGroup, SIGNS_ADAPTER),
        training=read_named_files(reader, "training", Category, TRAINING_ADAPTER),
        tap_areas=reader.read_file(TAP_AREAS_FILE, TAP_AREAS_ADAPTER, default={}) or {},
        priority_rounds=reader.read_file(PRIORITY_ROUNDS_FILE, PRIORITY_ROUNDS_ADAPTER, default=[])
        or [],
    )
    return course, reader.problems


def read_chapter_directory(reader: FileReader, key: str) -> ChapterDirectory | None:
    directory = f"chapters/{key}"
    if not re.match(KEY_PATTERN, key):
        reader.problems.append(Problem(directory, "", f"the name must match {KEY_PATTERN}"))
    check_file_names(
        reader,
        directory,
        ["chapter", "questions", "exercises", "films", "scenes", "signposts"],
    )
    chapter = reader.read_file(f"{directory}/chapter.yaml", CHAPTER_ADAPTER)
    questions = reader.read_file(f"{directory}/questions.yaml", QUESTIONS_ADAPTER, default=[])
    exercises = reader.read_file(f"{directory}/exercises.yaml", EXERCISES_ADAPTER, default=[])
    films = reader.read_file(f"{directory}/films.yaml", FILMS_ADAPTER, default=[])
    if chapter is None or questions is None or exercises is None or films is None:
        return None
    return ChapterDirectory(key, chapter, questions, exercises, films)


def read_named_files(
    reader: FileReader, directory: str, names: type[Name], adapter: TypeAdapter[T]
) -> dict[Name, T]:
    """Read `<directory>/<name>.yaml` for each member of `names` that has a file."""
    check_file_names(reader, directory, list(names))
    entries = {}
    for name in names:
        file = f"{directory}/{name}.yaml"
        if (reader.content_directory / file).exists() and (
            entry := reader.read_file(file, adapter)
        ):
            entries[name] = entry
    return entries


def check_file_names(reader: FileReader, directory: str, stems: list[str]) -> None:
    """Refuse a misnamed YAML file, whose items the import would otherwise retire."""
    file_names = [f"{stem}.yaml" for stem in stems]
    for path in sorted((reader.content_directory / directory).glob("[!.]*.y*ml")):
        if path.name not in file_names:
            cause = f"the file name must be one of {', '.join(file_names)}"
            reader.problems.append(Problem(f"{directory}/{path.name}", "", cause))
