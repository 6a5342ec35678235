from datetime import timedelta

import pytest

from milstolpe.core.clock import get_now
from milstolpe.modules.media import storage
from milstolpe.modules.media.service import CourseFile, store_course_files
from milstolpe.modules.media_access.upload_cleanup import delete_unused_uploads


@pytest.fixture
def survives_cleanup(database, settings, time_machine):
    async def survives_cleanup(path, *, age_days):
        time_machine.move_to(get_now() + timedelta(days=age_days))
        await delete_unused_uploads(database, settings.media_directory)
        return storage.locate_file(settings.media_directory, path).exists()

    return survives_cleanup


@pytest.fixture
async def photo_path(student_client, create_upload):
    return await create_upload(student_client)


@pytest.mark.parametrize(("age_days", "expected"), [(6, True), (8, False)])
async def test_unused_photo_is_kept_for_a_week(age_days, expected, photo_path, survives_cleanup):
    assert await survives_cleanup(photo_path, age_days=age_days) is expected


async def test_chat_photo_is_kept(photo_path, student, send_message, survives_cleanup):
    await send_message(student, photo_path=photo_path)

    assert await survives_cleanup(photo_path, age_days=8)


async def test_forum_photo_is_kept(photo_path, student_client, survives_cleanup):
    thread_body = {"category": "car", "title": "Sign", "body": "Which?", "photoRef": photo_path}
    await student_client.post("/threads", json=thread_body)

    assert await survives_cleanup(photo_path, age_days=8)


async def test_course_media_is_kept(run_in_transaction, settings, survives_cleanup):
    path_by_name = await run_in_transaction(
        store_course_files,
        files=[CourseFile("sign.svg", b"<svg/>")],
        media_directory=settings.media_directory,
    )

    assert await survives_cleanup(path_by_name["sign.svg"], age_days=8)
