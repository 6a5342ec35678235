import pytest

from milstolpe.modules.media.service import store_photo


@pytest.fixture
async def photo_path(run_in_transaction, student, settings):
    asset = await run_in_transaction(
        store_photo, jpeg=b"jpeg", owner_id=student.id, media_directory=settings.media_directory
    )
    return asset.path


@pytest.fixture
async def thread(post_thread, photo_path):
    return await post_thread(photoRef=photo_path)


async def test_signed_in_user_reads_the_photo(thread, trial_client):
    assert (await trial_client.get(thread["photoRef"])).status_code == 200


async def test_anonymous_caller_cannot_read_the_photo(thread, anonymous_client):
    assert (await anonymous_client.get(thread["photoRef"])).status_code == 403


async def test_photo_of_a_hidden_thread_is_unreadable(thread, hide_post, trial_client):
    await hide_post(thread)

    assert (await trial_client.get(thread["photoRef"])).status_code == 403


async def test_photo_of_a_deleted_thread_is_unreadable(thread, student_client, trial_client):
    await student_client.delete(f"/posts/{thread['id']}")

    assert (await trial_client.get(thread["photoRef"])).status_code == 403


async def test_only_an_own_upload_can_be_attached(photo_path, classmate_client):
    body = {"category": "car", "title": "Title", "body": "Text", "photoRef": photo_path}

    response = await classmate_client.post("/threads", json=body)

    assert response.json()["fields"] == [{"field": "photoRef", "reason": "invalid"}]
