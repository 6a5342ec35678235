import pytest

from tests.helpers import get_error, list_values


@pytest.fixture
def questions(free_questions, locked_questions):
    return [locked_questions[0], free_questions[0]]


@pytest.fixture
def submit_attempt(student_client, build_attempt, questions):
    async def submit_attempt(questions=questions, **fields):
        attempt = build_attempt("retry", questions, correct_count=1, **fields)
        return (await student_client.post("/attempts", json=attempt)).raise_for_status().json()

    return submit_attempt


async def test_item_describes_each_question(student_client, submit_attempt, questions):
    await submit_attempt()

    [item] = (await student_client.get("/attempts")).json()["items"]

    assert item["correctness"] == [True, False]
    assert item["chapterIds"] == [question["chapterId"] for question in questions]
    assert item["subjectAreas"] == ["safety", "rules"]


async def test_pages_are_ordered_by_finish_time(student_client, submit_attempt):
    times = [f"2026-05-0{day}T12:00:00Z" for day in (6, 7, 5)]
    for finished_at in times:
        await submit_attempt(finishedAt=finished_at)

    first_page = await student_client.get("/attempts?limit=2")
    cursor = first_page.json()["nextCursor"]
    second_page = await student_client.get("/attempts", params={"cursor": cursor})

    listed_times = list_values(first_page, "finishedAt") + list_values(second_page, "finishedAt")
    assert listed_times == sorted(times, reverse=True)


async def test_list_can_be_filtered_by_category(student_client, submit_attempt, free_questions):
    await submit_attempt()
    await submit_attempt(free_questions, category="moped")

    response = await student_client.get("/attempts?category=moped")

    assert list_values(response, "category") == ["moped"]


async def test_received_after_finds_an_old_result_that_arrived_late(student_client, submit_attempt):
    known_attempt = await submit_attempt(finishedAt="2026-06-01T12:00:00Z")
    late_attempt = await submit_attempt(finishedAt="2026-05-05T12:00:00Z")

    params = {"receivedAfter": known_attempt["receivedAt"]}
    response = await student_client.get("/attempts", params=params)

    assert list_values(response, "id") == [late_attempt["id"]]


async def test_list_omits_attempts_of_other_users(trial_client, submit_attempt):
    await submit_attempt()

    assert list_values(await trial_client.get("/attempts"), "id") == []


async def test_attempt_of_another_user_is_a_404(trial_client, submit_attempt):
    attempt = await submit_attempt()

    assert get_error(await trial_client.get(f"/attempts/{attempt['id']}")) == (404, "not_found")


async def test_detail_has_the_questions_as_they_were_answered(
    student_client, submit_attempt, questions, course_files, import_sample_course
):
    attempt = await submit_attempt()
    course_files["chapters/motorways/questions.yaml"][0]["en"]["correct"] = "Another answer"
    await import_sample_course()

    response = await student_client.get(f"/attempts/{attempt['id']}")

    assert response.json() == attempt | {"questions": questions}


async def test_limits_equal_those_of_the_bundle(student_client):
    bundle = (await student_client.get("/content/bundle")).json()

    response = await student_client.get("/test-limits")

    assert response.json() == bundle["testLimits"]
