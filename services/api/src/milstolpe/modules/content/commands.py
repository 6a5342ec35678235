import asyncio
import gc
from pathlib import Path
from typing import Annotated

import typer

from milstolpe.core.commands import exit_on_database_error, load_settings
from milstolpe.core.database import open_database
from milstolpe.core.settings import DatabaseSettings, MediaSettings
from milstolpe.modules.content.course.course_format import Course
from milstolpe.modules.content.course.importer import import_course
from milstolpe.modules.content.course.loader import load_course
from milstolpe.modules.content.course.problems import InvalidCourseError
from milstolpe.modules.content.course.row_writer import ImportResult


class ImportSettings(DatabaseSettings, MediaSettings):
    pass


async def run_import(course: Course, settings: ImportSettings) -> ImportResult:
    async with open_database(settings) as database, database.begin_transaction() as db_session:
        return await import_course(
            db_session, course=course, media_directory=settings.media_directory
        )


def import_content(
    content_directory: Annotated[Path, typer.Argument(exists=True, file_okay=False)],
) -> None:
    """Validate the course in CONTENT_DIRECTORY and load it, all or nothing."""
    # Parsing triggers full garbage collections, which need not scan the imported modules.
    gc.freeze()
    settings = load_settings(ImportSettings)
    try:
        with exit_on_database_error():
            result = asyncio.run(run_import(load_course(content_directory), settings))
    except InvalidCourseError as error:
        raise SystemExit(f"Nothing was imported, because the course is invalid:\n{error}") from None
    except OSError as error:
        raise SystemExit(f"Cannot copy media files to MEDIA_DIRECTORY: {error}") from None
    typer.echo(
        f"{len(result.created_ids)} created, {len(result.updated_ids)} updated, "
        f"{len(result.retired_ids)} retired, {len(result.skipped_ids)} kept as edited."
    )
