"""The shipped course, imported and read back through the API."""

import pytest

from milstolpe.core.enums import Category, Locale
from milstolpe.modules.content.course.importer import import_course
from milstolpe.modules.content.course.row_writer import ImportResult

MAX_GZIPPED_BUNDLE_BYTES = 500_000


@pytest.fixture
def import_shipped_course(run_in_transaction, course, settings):
    return lambda: run_in_transaction(
        import_course, course=course, media_directory=settings.media_directory
    )


async def test_second_import_changes_nothing(import_shipped_course):
    await import_shipped_course()

    assert await import_shipped_course() == ImportResult()


async def test_api_returns_every_question(import_shipped_course, instructor_client, questions):
    await import_shipped_course()

    for category in Category:
        response = await instructor_client.get("/content/bundle", params={"category": category})

        expected_count = sum(category in question.categories for question in questions)
        assert len(response.json()["questions"]) == expected_count


async def test_car_bundle_is_under_500_kb_gzipped(import_shipped_course, student_client):
    await import_shipped_course()

    for locale in Locale:
        response = await student_client.get("/content/bundle", params={"locale": locale})

        assert int(response.headers["Content-Length"]) < MAX_GZIPPED_BUNDLE_BYTES
