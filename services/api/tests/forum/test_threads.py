import asyncio
from datetime import timedelta

import pytest

from milstolpe.core.clock import get_now
from milstolpe.core.throttle import count_attempt
from milstolpe.modules.forum.models import ForumThread
from milstolpe.modules.forum.query_service import RECENT_THREAD_COUNT
from milstolpe.modules.forum.router import build_write_limit
from tests.helpers import get_error, list_values

DRAFT = {"category": "car", "title": "Roundabouts", "body": "When do I signal?"}


async def list_titles(client, **params):
    return list_values(await client.get("/threads", params={"category": "car", **params}), "title")


async def test_list_has_only_the_requested_category(post_thread, trial_client):
    await post_thread(title="Car")
    await post_thread(title="Moped", category="moped")

    assert await list_titles(trial_client, category="moped") == ["Moped"]


async def test_reply_moves_its_thread_first(thread, post_thread, post_reply, classmate_client):
    await post_thread(title="Newer")

    await post_reply(classmate_client)

    assert await list_titles(classmate_client) == [thread["title"], "Newer"]


async def test_cursor_continues_the_list(post_thread, student_client):
    for title in "ABC":
        await post_thread(title=title)
    first_page = (await student_client.get("/threads?category=car&limit=2")).json()

    assert await list_titles(student_client, cursor=first_page["nextCursor"]) == ["A"]


@pytest.mark.parametrize(
    ("search", "expected_titles"),
    [
        ("HOGERREGEL", ["Högerregeln"]),
        ("parkering gäller", ["Högerregeln"]),
        ("regeln?", ["Högerregeln"]),
        ("10%", ["Lutning"]),
        ("ba", ["Lutning"]),
        ("ke", []),
        ("parkering backe", []),
    ],
)
async def test_search_matches_every_word_in_title_or_body(
    search, expected_titles, post_thread, student_client
):
    await post_thread(title="Högerregeln", body="Gäller den på en parkering?")
    await post_thread(title="Lutning", body="En backe på 10 %")

    assert await list_titles(student_client, q=search) == expected_titles


@pytest.mark.parametrize("old_match_count", [0, 2])
async def test_search_pages_continue_beyond_the_recent_threads(
    old_match_count, student_client, database
):
    titles = ["Match"] * 3 + ["Other"] * RECENT_THREAD_COUNT + ["Match"] * old_match_count
    threads = [
        ForumThread(
            category="car", title=title, body="", created_at=get_now() - timedelta(days=index)
        )
        for index, title in enumerate(titles)
    ]
    async with database.begin_transaction() as db_session:
        db_session.add_all(threads)
    query = {"category": "car", "q": "match"}

    first_page = await student_client.get("/threads", params=query | {"limit": 2})
    cursor = first_page.json()["nextCursor"]
    second_page = await student_client.get("/threads", params=query | {"cursor": cursor})

    expected_ids = [str(thread.id) for thread in threads if thread.title == "Match"]
    assert list_values(first_page, "id") + list_values(second_page, "id") == expected_ids


async def test_thread_shows_the_username_and_no_other_name(thread, student, classmate_client):
    response = await classmate_client.get(f"/threads/{thread['id']}")

    assert response.json()["authorUsername"] == student.username
    assert student.display_name not in response.text
    assert student.email not in response.text


async def test_only_staff_posts_are_marked(post_thread, instructor_client, admin_client):
    threads = [
        await post_thread(),
        await post_thread(instructor_client),
        await post_thread(admin_client),
    ]

    assert [thread["isByInstructor"] for thread in threads] == [False, True, True]


@pytest.mark.parametrize(
    ("body", "expected_status"), [(" \n", 422), ("a", 201), ("å" * 2000, 201), ("a" * 2001, 422)]
)
async def test_body_takes_1_to_2000_characters(body, expected_status, student_client):
    response = await student_client.post("/threads", json=DRAFT | {"body": body})

    assert response.status_code == expected_status


async def test_markup_is_stored_as_typed(post_thread):
    markup = "<b>bold</b> &amp; **stars** {{name}}"

    thread = await post_thread(title=markup, body=markup)

    assert (thread["title"], thread["body"]) == (markup, markup)


async def test_simultaneous_repeats_are_stored_once(student_client):
    await asyncio.gather(*(student_client.post("/threads", json=DRAFT) for _ in range(3)))

    assert await list_titles(student_client) == ["Roundabouts"]


async def test_author_deletes_a_thread_that_has_replies(
    thread, post_reply, student_client, classmate_client
):
    await post_reply(classmate_client)

    await student_client.delete(f"/posts/{thread['id']}")

    assert await list_titles(classmate_client) == []


async def test_only_the_author_deletes_a_post(thread, classmate_client):
    response = await classmate_client.delete(f"/posts/{thread['id']}")

    assert get_error(response) == (404, "not_found")
    assert await list_titles(classmate_client) == [thread["title"]]


async def test_forum_requires_a_token(anonymous_client):
    assert (await anonymous_client.get("/threads?category=car")).status_code == 401


async def test_revoked_token_cannot_exhaust_the_rate_limit(
    student, student_client, create_client, database
):
    limit = build_write_limit(student.id)
    await count_attempt(database, [limit] * (limit.max_count - 1))
    revoked_client = await create_client(student)
    await revoked_client.post("/auth/signout")

    await revoked_client.post("/threads", json=DRAFT)

    assert (await student_client.post("/threads", json=DRAFT)).status_code == 201


async def test_posting_is_rate_limited(student, student_client, database):
    limit = build_write_limit(student.id)
    await count_attempt(database, [limit] * limit.max_count)

    assert get_error(await student_client.post("/threads", json=DRAFT)) == (429, "throttled")
