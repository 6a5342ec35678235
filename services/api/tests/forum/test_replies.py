import asyncio

from tests.helpers import get_error, list_notification_kinds, list_values


async def test_replies_are_listed_oldest_first(thread, post_reply, classmate_client):
    await post_reply(classmate_client, "First")
    await post_reply(classmate_client, "Second")

    response = await classmate_client.get(f"/threads/{thread['id']}/replies")

    assert list_values(response, "body") == ["First", "Second"]


async def test_each_thread_counts_its_own_replies(post_thread, post_reply, classmate_client):
    await post_reply(classmate_client, "First")
    await post_reply(classmate_client, "Second")
    await post_thread()

    assert list_values(await classmate_client.get("/threads?category=car"), "replyCount") == [0, 2]


async def test_thread_is_marked_once_an_instructor_replies(
    thread, post_reply, classmate_client, instructor_client
):
    await post_reply(classmate_client)
    before = (await classmate_client.get(f"/threads/{thread['id']}")).json()

    await post_reply(instructor_client)

    after = (await classmate_client.get(f"/threads/{thread['id']}")).json()
    assert (before["hasInstructorReply"], after["hasInstructorReply"]) == (False, True)


async def test_reply_notifies_the_thread_author_with_the_username(
    post_reply, student_client, classmate, classmate_client
):
    await post_reply(classmate_client)

    inbox = await student_client.get("/notifications")
    assert list_values(inbox, "kind") == ["forum_reply"]
    assert list_values(inbox, "actorName") == [classmate.username]


async def test_reply_notifies_earlier_repliers(post_reply, student_client, classmate_client):
    await post_reply(classmate_client)

    await post_reply(student_client)

    assert await list_notification_kinds(classmate_client) == ["forum_reply"]


async def test_own_reply_notifies_nobody(post_reply, student_client):
    await post_reply(student_client)

    assert await list_notification_kinds(student_client) == []


async def test_simultaneous_repeats_are_stored_once(post_reply, classmate_client):
    replies = await asyncio.gather(*(post_reply(classmate_client) for _ in range(3)))

    assert len({reply["id"] for reply in replies}) == 1


async def test_reply_cannot_be_used_as_a_thread(post_reply, classmate_client):
    reply = await post_reply(classmate_client)

    response = await classmate_client.post(f"/threads/{reply['id']}/replies", json={"body": "Hi"})

    assert get_error(response) == (404, "not_found")


async def test_author_deletes_a_reply(thread, post_reply, classmate_client):
    reply = await post_reply(classmate_client)

    await classmate_client.delete(f"/posts/{reply['id']}")

    assert list_values(await classmate_client.get(f"/threads/{thread['id']}/replies"), "id") == []


async def test_reply_during_thread_deletion_succeeds_or_is_not_found(
    thread, student_client, classmate_client
):
    reply_response, delete_response = await asyncio.gather(
        classmate_client.post(f"/threads/{thread['id']}/replies", json={"body": "Hi"}),
        student_client.delete(f"/posts/{thread['id']}"),
    )

    assert reply_response.status_code in {201, 404}
    assert delete_response.status_code == 204
