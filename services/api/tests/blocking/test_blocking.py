import asyncio
from uuid import uuid4

import pytest

from tests.helpers import get_error, list_notification_kinds, list_values


@pytest.fixture
def block_classmate(student_client, classmate):
    async def block_classmate():
        (await student_client.put(f"/blocks/{classmate.id}")).raise_for_status()

    return block_classmate


async def list_titles(client):
    return list_values(await client.get("/threads?category=car"), "title")


async def test_block_hides_threads_in_both_directions(
    post_thread, block_classmate, student_client, classmate_client, trial_client
):
    await post_thread(student_client, title="Blocker")
    await post_thread(classmate_client, title="Blocked")

    await block_classmate()

    assert await list_titles(student_client) == ["Blocker"]
    assert await list_titles(classmate_client) == ["Blocked"]
    assert await list_titles(trial_client) == ["Blocked", "Blocker"]


async def test_block_hides_replies(
    thread, post_reply, block_classmate, student_client, classmate_client
):
    await post_reply(classmate_client)

    await block_classmate()

    assert list_values(await student_client.get(f"/threads/{thread['id']}/replies"), "id") == []


async def test_blocked_user_cannot_reply_to_the_blocker(thread, block_classmate, classmate_client):
    await block_classmate()

    response = await classmate_client.post(f"/threads/{thread['id']}/replies", json={"body": "Hi"})

    assert get_error(response) == (404, "not_found")


async def test_reply_from_a_blocked_user_sends_no_notification(
    post_thread, block_classmate, student_client, classmate_client, trial_client
):
    replies_path = f"/threads/{(await post_thread(trial_client))['id']}/replies"
    await student_client.post(replies_path, json={"body": "First"})
    await block_classmate()

    (await classmate_client.post(replies_path, json={"body": "Second"})).raise_for_status()

    assert await list_notification_kinds(student_client) == []


async def test_blocker_is_unknown_to_the_blocked_challenger(
    block_classmate, student, classmate_client
):
    await block_classmate()

    response = await classmate_client.post("/battles", json={"username": student.username})

    assert get_error(response) == (422, "opponent_not_found")


async def test_blocker_cannot_challenge(block_classmate, classmate, student_client):
    await block_classmate()

    response = await student_client.post("/battles", json={"username": classmate.username})

    assert get_error(response) == (422, "opponent_blocked")


async def test_block_declines_a_pending_invitation(invited_battle_path, student, classmate_client):
    await classmate_client.put(f"/blocks/{student.id}")

    assert (await classmate_client.get(invited_battle_path)).json()["outcome"] == "declined"


async def test_block_leaves_an_accepted_battle_open(battle_path, block_classmate, student_client):
    await block_classmate()

    assert (await student_client.get(battle_path)).json()["status"] == "active"


@pytest.mark.usefixtures("bundle")
async def test_invitation_during_a_block_does_not_stay_open(
    block_classmate, student, student_client, classmate_client
):
    await asyncio.gather(
        classmate_client.post("/battles", json={"username": student.username}), block_classmate()
    )

    assert list_values(await student_client.get("/battles?open=1"), "id") == []


async def test_only_the_blocker_lists_the_block_and_once(
    block_classmate, classmate, student_client, classmate_client
):
    await asyncio.gather(block_classmate(), block_classmate())

    assert list_values(await student_client.get("/blocks"), "username") == [classmate.username]
    assert list_values(await classmate_client.get("/blocks"), "username") == []


async def test_unblocking_shows_the_posts_again(
    thread, block_classmate, classmate, student_client, classmate_client
):
    await block_classmate()

    await student_client.delete(f"/blocks/{classmate.id}")

    assert await list_titles(classmate_client) == [thread["title"]]


async def test_blocked_user_cannot_remove_the_block(
    thread, block_classmate, student, classmate_client
):
    await block_classmate()

    await classmate_client.delete(f"/blocks/{student.id}")

    assert await list_titles(classmate_client) == []


async def test_user_cannot_block_themself(student, student_client):
    assert get_error(await student_client.put(f"/blocks/{student.id}")) == (403, "forbidden")


async def test_unknown_user_cannot_be_blocked(student_client):
    assert get_error(await student_client.put(f"/blocks/{uuid4()}")) == (404, "not_found")
