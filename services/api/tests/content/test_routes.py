from uuid import uuid4

import pytest

from milstolpe.modules.content.models import QuestionReport
from tests.helpers import get_error, list_values


@pytest.fixture
def free_chapter(bundle):
    return bundle["chapters"][0]


@pytest.fixture
def locked_chapter(bundle):
    return bundle["chapters"][1]


@pytest.fixture
def reports_url(free_questions):
    return f"/questions/{free_questions[0]['id']}/reports"


async def test_database_without_content_has_an_empty_bundle(fetch_bundle):
    assert (await fetch_bundle())["chapters"] == []


async def test_chapter_list_has_no_content(trial_client, locked_chapter):
    item = (await trial_client.get("/chapters")).json()["items"][1]

    assert (item["title"], item["isLocked"]) == (locked_chapter["title"], True)
    assert "blocks" not in item


async def test_free_chapter_needs_no_token(anonymous_client, free_chapter):
    response = await anonymous_client.get(f"/chapters/{free_chapter['id']}?locale=en")

    assert response.json() == free_chapter


async def test_grant_opens_a_locked_chapter(student_client, locked_chapter):
    assert (await student_client.get(f"/chapters/{locked_chapter['id']}")).json() == locked_chapter


@pytest.mark.parametrize("category", ["car", "moped"])
async def test_locked_chapter_is_a_403(trial_client, locked_chapter, category):
    response = await trial_client.get(f"/chapters/{locked_chapter['id']}?category={category}")

    assert get_error(response) == (403, "content_locked")


async def test_unknown_chapter_is_a_404(student_client):
    assert get_error(await student_client.get(f"/chapters/{uuid4()}")) == (404, "not_found")


async def test_unknown_category_is_a_422(anonymous_client):
    response = await anonymous_client.get("/content/bundle?category=tractor")

    assert get_error(response) == (422, "validation_failed")


async def test_signs_need_no_token(anonymous_client, bundle):
    assert (await anonymous_client.get("/signs?locale=en")).json()["items"] == bundle["signs"]


async def test_anonymous_caller_lists_only_free_questions(anonymous_client, free_questions):
    response = await anonymous_client.get("/questions")

    assert list_values(response, "id") == sorted(question["id"] for question in free_questions)


async def test_question_pages_cover_the_bank(student_client, bundle):
    first_page = await student_client.get("/questions")
    cursor = first_page.json()["nextCursor"]
    second_page = await student_client.get("/questions", params={"cursor": cursor})

    question_ids = list_values(first_page, "id") + list_values(second_page, "id")
    assert question_ids == sorted(question["id"] for question in bundle["questions"])


async def test_questions_can_be_filtered_by_chapter(student_client, free_chapter):
    response = await student_client.get("/questions", params={"chapterId": free_chapter["id"]})

    assert (
        list_values(response, "chapterId") == [free_chapter["id"]] * free_chapter["questionCount"]
    )


async def test_questions_of_a_locked_chapter_are_a_403(trial_client, locked_chapter):
    response = await trial_client.get("/questions", params={"chapterId": locked_chapter["id"]})

    assert get_error(response) == (403, "content_locked")


async def test_repeated_report_is_stored_once(student_client, student, reports_url, get_row):
    for _ in range(2):
        await student_client.post(reports_url, json={"reason": "Two answers fit."})

    report = await get_row(QuestionReport)

    assert (report.reporter_id, report.reason) == (student.id, "Two answers fit.")


async def test_blank_report_is_refused(student_client, reports_url):
    response = await student_client.post(reports_url, json={"reason": "  "})

    assert response.json()["fields"] == [{"field": "reason", "reason": "too_short"}]


async def test_report_of_an_unknown_question_is_a_404(student_client):
    response = await student_client.post(f"/questions/{uuid4()}/reports", json={"reason": "Wrong"})

    assert get_error(response) == (404, "not_found")
