import wave
from functools import partial
from io import BytesIO

import pytest

from milstolpe.back_office.spreadsheets.service import TABLE_BY_NAME, import_file
from milstolpe.modules.content.models import Chapter, Question


@pytest.fixture
def find_question(find_row):
    return partial(find_row, Question, is_latest_version=True)


@pytest.fixture
async def chapter(import_sample_course, find_row):
    """Import the sample course, and return its free chapter."""
    await import_sample_course()
    return await find_row(Chapter, key="junctions")


@pytest.fixture
async def question(chapter, find_question):
    return await find_question(key="junctions-0")


@pytest.fixture
def recording():
    """Two seconds of silence as WAV."""
    output = BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setparams((1, 1, 8000, 0, "NONE", ""))
        writer.writeframes(bytes(16000))
    return output.getvalue()


@pytest.fixture
def import_table(run_in_transaction):
    def import_table(table_name, content, *, file_name="file.csv", is_dry_run=False):
        return run_in_transaction(
            import_file,
            table=TABLE_BY_NAME[table_name],
            file_name=file_name,
            stream=BytesIO(content.encode() if isinstance(content, str) else content),
            is_dry_run=is_dry_run,
        )

    return import_table
