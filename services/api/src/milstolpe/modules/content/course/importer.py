from collections.abc import Iterator
from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.timeouts import extend_timeouts
from milstolpe.modules.content.course import row_values
from milstolpe.modules.content.course.course_format import Course
from milstolpe.modules.content.course.media_references import get_film_file, list_media_references
from milstolpe.modules.content.course.row_values import MediaPaths
from milstolpe.modules.content.course.row_writer import ImportResult, RowWriter
from milstolpe.modules.content.editing import lock_content
from milstolpe.modules.content.models import (
    Chapter,
    ChecklistStep,
    DrivingStep,
    Exercise,
    Film,
    PriorityRound,
    RoadSign,
)
from milstolpe.modules.media.service import CourseFile, store_course_files


async def import_course(
    db_session: AsyncSession, *, course: Course, media_directory: Path
) -> ImportResult:
    """Create, update and retire items to match `course`. An unchanged course writes nothing."""
    await extend_timeouts(db_session)
    await lock_content(db_session)
    path_by_file = await store_course_files(
        db_session, files=read_media_files(course), media_directory=media_directory
    )
    media = MediaPaths(path_by_file)
    writer = RowWriter(db_session)
    await import_chapters(writer, course, media)
    await import_signs(writer, course, media)
    await import_priority_rounds(writer, course, media)
    await import_training_steps(writer, course)
    return writer.result


def read_media_files(course: Course) -> Iterator[CourseFile]:
    duration_by_file = {
        get_film_file(film.key): film.duration_sec
        for directory in course.chapter_directories
        for film in directory.films
    }
    for file in sorted({reference.media_file for reference in list_media_references(course)}):
        content = (course.content_directory / file).read_bytes()
        yield CourseFile(file, content, duration_by_file.get(file))


async def import_chapters(writer: RowWriter, course: Course, media: MediaPaths) -> None:
    directories = course.chapter_directories
    chapters = {
        directory.key: row_values.map_chapter(directory.chapter, media) for directory in directories
    }
    chapter_ids = await writer.write_items(Chapter, chapters)

    questions, exercises, films = {}, {}, {}
    for directory in directories:
        chapter_id = chapter_ids[directory.key]
        for question in directory.questions:
            questions[question.key] = row_values.map_question(
                question, media, chapter_id=chapter_id, is_free=directory.is_question_free(question)
            )
        for exercise in directory.exercises:
            values = row_values.map_exercise(exercise, media, course.tap_areas)
            exercises[exercise.key] = values | {"chapter_id": chapter_id}
        for order, film in enumerate(directory.films, 1):
            values = row_values.map_film(film, media)
            films[film.key] = values | {"chapter_id": chapter_id, "order": order}
    await writer.write_questions(questions)
    exercise_ids = await writer.write_items(Exercise, exercises)
    film_ids = await writer.write_items(Film, films)

    blocks_by_chapter_key = {
        directory.key: [
            row_values.map_block(block, media, film_ids=film_ids, exercise_ids=exercise_ids)
            for block in directory.chapter.blocks
        ]
        for directory in directories
    }
    await writer.write_blocks(blocks_by_chapter_key)


async def import_signs(writer: RowWriter, course: Course, media: MediaPaths) -> None:
    signs = {
        sign.code: row_values.map_sign(sign, media) | {"group": group, "order": order}
        for group, group_signs in course.signs.items()
        for order, sign in enumerate(group_signs, 1)
    }
    await writer.write_items(RoadSign, signs, key_column="code")


async def import_priority_rounds(writer: RowWriter, course: Course, media: MediaPaths) -> None:
    priority_rounds = {
        priority_round.key: row_values.map_priority_round(priority_round, media)
        for priority_round in course.priority_rounds
    }
    await writer.write_items(PriorityRound, priority_rounds)


async def import_training_steps(writer: RowWriter, course: Course) -> None:
    for category, training in course.training.items():
        checklist_steps = {
            step.key: row_values.map_step(step) | {"order": order, "owner_role": step.owner_role}
            for order, step in enumerate(training.checklist, 1)
        }
        driving_steps = {
            step.key: row_values.map_step(step) | {"order": order}
            for order, step in enumerate(training.driving_steps, 1)
        }
        await writer.write_items(ChecklistStep, checklist_steps, category=category)
        await writer.write_items(DrivingStep, driving_steps, category=category)
