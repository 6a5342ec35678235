import asyncio

from tests.helpers import get_error, list_notification_kinds, list_values


async def can_read_thread(client, thread):
    return (await client.get(f"/threads/{thread['id']}")).is_success


async def test_two_reports_hide_nothing(thread, report_post, create_student_clients, trial_client):
    await report_post(thread, await create_student_clients(2))

    assert await can_read_thread(trial_client, thread)


async def test_three_reports_hide_a_thread(thread, hide_post, trial_client):
    await hide_post(thread)

    assert not await can_read_thread(trial_client, thread)
    assert list_values(await trial_client.get("/threads?category=car"), "id") == []
    assert (await trial_client.get(f"/threads/{thread['id']}/replies")).status_code == 404


async def test_three_reports_hide_a_reply(
    thread, post_reply, hide_post, classmate_client, trial_client
):
    await hide_post(await post_reply(classmate_client))

    assert list_values(await trial_client.get(f"/threads/{thread['id']}/replies"), "id") == []
    assert (await trial_client.get(f"/threads/{thread['id']}")).json()["replyCount"] == 0


async def test_repeated_reports_count_once(thread, report_post, classmate_client, trial_client):
    await report_post(thread, [classmate_client] * 3)

    assert await can_read_thread(trial_client, thread)


async def test_author_still_sees_the_post_marked_as_hidden(thread, hide_post, student_client):
    await hide_post(thread)

    assert list_values(await student_client.get("/threads?category=car"), "hidden") == [True]


async def test_three_simultaneous_reports_hide_the_post(
    thread, report_post, create_student_clients, trial_client
):
    clients = await create_student_clients(3)

    await asyncio.gather(*(report_post(thread, [client]) for client in clients))

    assert not await can_read_thread(trial_client, thread)


async def test_author_is_notified_once(thread, report_post, create_student_clients, student_client):
    clients = await create_student_clients(5)

    await asyncio.gather(*(report_post(thread, [client]) for client in clients))

    assert await list_notification_kinds(student_client) == ["post_hidden"]


async def test_notification_names_no_reporter(thread, hide_post, student_client):
    await hide_post(thread)

    assert list_values(await student_client.get("/notifications"), "actorName") == [None]


async def test_hidden_thread_takes_no_reply(thread, hide_post, student_client):
    await hide_post(thread)

    response = await student_client.post(f"/threads/{thread['id']}/replies", json={"body": "Hi"})

    assert get_error(response) == (404, "not_found")


async def test_own_post_cannot_be_reported(thread, student_client):
    body = {"targetId": thread["id"], "reason": "spam"}

    assert get_error(await student_client.post("/reports", json=body)) == (403, "forbidden")
