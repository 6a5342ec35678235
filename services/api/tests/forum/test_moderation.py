import asyncio
from uuid import UUID

import pytest

from milstolpe.modules.forum import moderation_queue, moderation_service
from tests.helpers import get_error, list_notification_kinds, list_values


async def list_thread_ids(client):
    return list_values(await client.get("/threads?category=car"), "id")


@pytest.fixture
def restore_thread(run_in_transaction, thread):
    return lambda: run_in_transaction(moderation_service.restore_post, post_id=UUID(thread["id"]))


@pytest.fixture
def suspend_student(run_in_transaction, student):
    return lambda: run_in_transaction(moderation_service.suspend_author, user_id=student.id)


async def test_queue_lists_hidden_posts_before_reported_ones(
    thread, post_thread, post_reply, report_post, hide_post, classmate_client, run_in_transaction
):
    await post_thread(title="Unreported")
    await report_post(thread, [classmate_client])
    reply = await post_reply(classmate_client)
    await hide_post(reply)

    entries = await run_in_transaction(moderation_queue.list_queued_posts)

    assert [str(entry.post.id) for entry in entries] == [reply["id"], thread["id"]]


async def test_queue_entry_has_the_thread_the_author_and_the_reasons(
    thread, post_reply, report_post, classmate, classmate_client, trial_client, run_in_transaction
):
    await report_post(await post_reply(classmate_client), [trial_client], "abuse")

    [entry] = await run_in_transaction(moderation_queue.list_queued_posts)

    assert entry.thread.title == thread["title"]
    assert entry.post.author.username == classmate.username
    assert [report.reason for report in entry.unresolved_reports] == ["abuse"]


async def test_restored_post_is_visible(thread, hide_post, restore_thread, trial_client):
    await hide_post(thread)

    await restore_thread()

    assert await list_thread_ids(trial_client) == [thread["id"]]


async def test_restored_post_leaves_the_queue(
    thread, hide_post, restore_thread, run_in_transaction
):
    await hide_post(thread)
    count_before = await run_in_transaction(moderation_queue.count_queued_posts)

    await restore_thread()

    assert (count_before, await run_in_transaction(moderation_queue.count_queued_posts)) == (1, 0)


async def test_same_reporters_cannot_hide_a_restored_post(
    thread, hide_post, report_post, restore_thread, trial_client
):
    reporters = await hide_post(thread)
    await restore_thread()

    await report_post(thread, [*reporters, trial_client])

    assert await list_thread_ids(trial_client) == [thread["id"]]


async def test_three_other_reporters_hide_a_restored_post(
    thread, hide_post, restore_thread, trial_client
):
    await hide_post(thread)
    await restore_thread()

    await hide_post(thread)

    assert await list_thread_ids(trial_client) == []


async def test_removal_deletes_the_post_and_notifies_the_author(
    thread, post_reply, student_client, run_in_transaction
):
    await post_reply(student_client)

    await run_in_transaction(moderation_service.remove_post, post_id=UUID(thread["id"]))

    assert await list_thread_ids(student_client) == []
    assert await list_notification_kinds(student_client) == ["post_removed"]


async def test_suspended_user_cannot_write(thread, suspend_student, student_client):
    await suspend_student()

    responses = [
        await student_client.post("/threads", json={"category": "car", "title": "A", "body": "B"}),
        await student_client.post(f"/threads/{thread['id']}/replies", json={"body": "B"}),
        await student_client.post("/reports", json={"targetId": thread["id"], "reason": "spam"}),
    ]

    assert {get_error(response) for response in responses} == {(403, "forum_suspended")}


async def test_suspended_user_still_reads(thread, suspend_student, student_client):
    await suspend_student()

    assert await list_thread_ids(student_client) == [thread["id"]]


async def test_simultaneous_suspensions_are_stored_once(
    suspend_student, student, run_in_transaction
):
    await asyncio.gather(suspend_student(), suspend_student())

    suspensions = await run_in_transaction(moderation_queue.list_suspensions)
    assert [suspension.user.username for suspension in suspensions] == [student.username]


async def test_reinstated_user_posts_again(
    suspend_student, student, student_client, post_thread, run_in_transaction
):
    await suspend_student()

    await run_in_transaction(moderation_service.reinstate_author, user_id=student.id)

    thread = await post_thread()
    assert await list_thread_ids(student_client) == [thread["id"]]
