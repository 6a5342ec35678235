import asyncio
from uuid import uuid4

import pytest


@pytest.fixture
def chapter_ids(bundle):
    return sorted(chapter["id"] for chapter in bundle["chapters"])


async def merge_completions(client, chapter_ids):
    response = await client.post("/chapter-completions", json={"chapterIds": chapter_ids})
    return response.raise_for_status().json()["chapterIds"]


async def test_merge_returns_the_union(student_client, chapter_ids):
    await merge_completions(student_client, chapter_ids[:1])

    assert await merge_completions(student_client, chapter_ids[1:]) == chapter_ids


async def test_concurrent_repeats_are_harmless(student_client, chapter_ids):
    requests = [merge_completions(student_client, chapter_ids) for _ in range(4)]

    assert await asyncio.gather(*requests) == [chapter_ids] * 4


async def test_unknown_chapter_is_ignored(student_client, chapter_ids):
    assert await merge_completions(student_client, [str(uuid4()), *chapter_ids]) == chapter_ids


async def test_completions_are_per_user(student_client, trial_client, chapter_ids):
    await merge_completions(student_client, chapter_ids)

    assert await merge_completions(trial_client, []) == []
