import os
from pathlib import PurePath
from typing import BinaryIO

from anyio import to_thread
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.back_office.spreadsheets.csv_reader import read_csv
from milstolpe.back_office.spreadsheets.limits import MAX_FILE_MEGABYTES, FileTooLargeError
from milstolpe.back_office.spreadsheets.questions import QUESTION_TABLE
from milstolpe.back_office.spreadsheets.schools import SCHOOL_TABLE
from milstolpe.back_office.spreadsheets.tables import ImportReport, InvalidFileError, Problem, Table
from milstolpe.back_office.spreadsheets.xlsx_reader import read_xlsx
from milstolpe.modules.content.editing import lock_content
from milstolpe.modules.media.course_uploads import MEGABYTE

TABLE_BY_NAME = {table.name: table for table in (QUESTION_TABLE, SCHOOL_TABLE)}

READER_BY_SUFFIX = {".csv": read_csv, ".tsv": read_csv, ".txt": read_csv, ".xlsx": read_xlsx}

FORMAT_CAUSE = "Save the file as “Excel Workbook (.xlsx)” or “CSV UTF-8 (.csv)”."


async def import_file(
    db_session: AsyncSession, *, table: Table, file_name: str, stream: BinaryIO, is_dry_run: bool
) -> ImportReport:
    """Apply every row, or raise InvalidFileError and apply none. A dry run is rolled back."""
    read_file = READER_BY_SUFFIX.get(PurePath(file_name).suffix.lower())
    if read_file is None:
        raise InvalidFileError(Problem(FORMAT_CAUSE))
    if stream.seek(0, os.SEEK_END) > MAX_FILE_MEGABYTES * MEGABYTE:
        raise FileTooLargeError(f"{MAX_FILE_MEGABYTES} MB")
    stream.seek(0)
    header, rows = await to_thread.run_sync(read_file, stream, table.columns)

    report = ImportReport(header.ignored_headings)
    async with db_session.begin_nested() as savepoint:
        # Imports run one at a time, so that a file submitted twice creates its rows once.
        await lock_content(db_session)
        await table.import_rows(db_session, rows, report)
        if report.problems:
            raise InvalidFileError(*report.problems)
        if is_dry_run:
            await savepoint.rollback()
    return report
