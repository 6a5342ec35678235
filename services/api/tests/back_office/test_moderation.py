import pytest

from tests.helpers import get_error, list_values

NEW_THREAD = {"category": "car", "title": "Title", "body": "Text"}


@pytest.fixture
def list_visible_thread_ids(classmate_client):
    async def list_visible_thread_ids():
        return list_values(await classmate_client.get("/threads?category=car"), "id")

    return list_visible_thread_ids


async def test_queue_shows_the_post_and_its_reasons_as_text(
    editor_client, post_thread, report_post, classmate_client
):
    thread = await post_thread(body="<u>Body</u>")
    await report_post(thread, [classmate_client], reason="<u>Reason</u>")

    page = (await editor_client.get("/moderation")).text

    assert "&lt;u&gt;Body" in page
    assert "&lt;u&gt;Reason" in page


async def test_photo_of_a_reported_post_is_readable(
    editor_client, student_client, create_upload, post_thread, hide_post
):
    path = await create_upload(student_client)
    await hide_post(await post_thread(photoRef=path))

    assert (await editor_client.get(f"/files{path}")).status_code == 200


async def test_same_reporters_cannot_hide_a_restored_post(
    editor_client, thread, hide_post, report_post, list_visible_thread_ids
):
    reporter_clients = await hide_post(thread)
    await editor_client.post(f"/moderation/posts/{thread['id']}/restore")

    await report_post(thread, reporter_clients)

    assert await list_visible_thread_ids() == [thread["id"]]


async def test_removed_post_leaves_the_forum(editor_client, thread, list_visible_thread_ids):
    await editor_client.post(f"/moderation/posts/{thread['id']}/remove")

    assert await list_visible_thread_ids() == []


async def test_action_on_a_removed_post_explains_itself(editor_client, thread):
    await editor_client.post(f"/moderation/posts/{thread['id']}/remove")

    await editor_client.post(f"/moderation/posts/{thread['id']}/restore")

    assert "That no longer exists." in (await editor_client.get("/moderation")).text


async def test_suspended_author_cannot_post(editor_client, student, student_client):
    await editor_client.post(f"/moderation/authors/{student.id}/suspend")

    response = await student_client.post("/threads", json=NEW_THREAD)
    assert get_error(response) == (403, "forum_suspended")


async def test_reinstated_author_can_post(editor_client, student, student_client):
    await editor_client.post(f"/moderation/authors/{student.id}/suspend")

    await editor_client.post(f"/moderation/authors/{student.id}/reinstate")

    assert (await student_client.post("/threads", json=NEW_THREAD)).status_code == 201
