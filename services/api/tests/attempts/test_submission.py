import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from milstolpe.core.clock import get_today
from tests.helpers import get_error, list_values


@pytest.fixture
def quick_attempt(build_attempt, free_questions):
    return build_attempt("quick", free_questions[:10], correct_count=7)


@pytest.fixture
def final_questions(bundle):
    return bundle["questions"][:70]


def list_invalid_fields(response):
    assert get_error(response) == (422, "validation_failed")
    return [error["field"] for error in response.json()["fields"]]


async def test_server_scores_the_attempt(trial_client, quick_attempt):
    response = await trial_client.post("/attempts", json=quick_attempt | {"score": 10})

    assert (response.json()["score"], response.json()["passed"]) == (7, None)


@pytest.mark.parametrize(("correct_count", "expected_passed"), [(51, False), (52, True)])
async def test_final_is_passed_at_52(
    student_client, build_attempt, final_questions, correct_count, expected_passed
):
    attempt = build_attempt("final", final_questions, correct_count=correct_count)

    response = await student_client.post("/attempts", json=attempt)

    assert response.json()["passed"] is expected_passed


async def test_unanswered_questions_count_as_wrong(trial_client, quick_attempt):
    quick_attempt["answers"][2:] = [None] * 8

    response = await trial_client.post("/attempts", json=quick_attempt)

    assert response.json()["correctness"] == [True] * 2 + [False] * 8


@pytest.mark.parametrize(("time_limit", "expected_limit"), [(None, 50), (50, 50), (75, 75)])
async def test_final_records_its_time_limit(
    student_client, build_attempt, final_questions, time_limit, expected_limit
):
    attempt = build_attempt("final", final_questions, timeLimitMin=time_limit)

    response = await student_client.post("/attempts", json=attempt)

    assert response.json()["timeLimitMin"] == expected_limit


async def test_final_refuses_another_time_limit(student_client, build_attempt, final_questions):
    attempt = build_attempt("final", final_questions, timeLimitMin=60)

    response = await student_client.post("/attempts", json=attempt)

    assert list_invalid_fields(response) == ["timeLimitMin"]


async def test_repeated_id_returns_the_first_result(trial_client, quick_attempt):
    first_response = await trial_client.post("/attempts", json=quick_attempt)

    response = await trial_client.post("/attempts", json=quick_attempt | {"answers": [None] * 10})

    assert (response.status_code, response.json()) == (201, first_response.json())


async def test_concurrent_repeats_store_one_attempt(trial_client, quick_attempt):
    requests = [trial_client.post("/attempts", json=quick_attempt) for _ in range(5)]

    responses = await asyncio.gather(*requests)

    assert {response.status_code for response in responses} == {201}
    assert list_values(await trial_client.get("/attempts"), "id") == [quick_attempt["id"]]


async def test_id_of_another_user_is_a_409(trial_client, student_client, quick_attempt):
    await student_client.post("/attempts", json=quick_attempt)

    response = await trial_client.post("/attempts", json=quick_attempt)

    assert get_error(response) == (409, "attempt_id_taken")


@pytest.mark.parametrize("attempt_type", ["final", "custom"])
async def test_type_requires_a_grant(trial_client, quick_attempt, attempt_type):
    response = await trial_client.post("/attempts", json=quick_attempt | {"type": attempt_type})

    assert get_error(response) == (403, "content_locked")


@pytest.mark.parametrize("attempt_type", ["retry", "review"])
async def test_type_is_open_to_the_trial(trial_client, build_attempt, free_questions, attempt_type):
    attempt = build_attempt(attempt_type, free_questions[:1])

    assert (await trial_client.post("/attempts", json=attempt)).status_code == 201


async def test_locked_question_requires_a_grant_of_its_category(
    trial_client, trial_student, create_grant, build_attempt, locked_questions
):
    await create_grant(user=trial_student, category="truck")

    response = await trial_client.post("/attempts", json=build_attempt("retry", locked_questions))

    assert get_error(response) == (403, "content_locked")


async def test_result_is_accepted_after_the_grant_expired(
    trial_client, trial_student, create_grant, build_attempt, final_questions
):
    await create_grant(user=trial_student, valid_until=get_today() - timedelta(days=30))

    response = await trial_client.post("/attempts", json=build_attempt("final", final_questions))

    assert response.status_code == 201


async def test_quick_refuses_locked_questions(student_client, build_attempt, locked_questions):
    attempt = build_attempt("quick", locked_questions[:10])

    response = await student_client.post("/attempts", json=attempt)

    assert list_invalid_fields(response) == ["questionIds.0"]


@pytest.mark.parametrize(
    ("attempt_type", "question_count"),
    [("quick", 9), ("final", 69), ("custom", 4), ("custom", 71), ("review", 11), ("retry", 0)],
)
async def test_wrong_question_count_is_refused(
    student_client, build_attempt, bundle, attempt_type, question_count
):
    attempt = build_attempt(attempt_type, bundle["questions"][:question_count])

    response = await student_client.post("/attempts", json=attempt)

    assert "questionIds" in list_invalid_fields(response)


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"answers": [0, 0]}, "answers"),
        ({"answers": [3]}, "answers.0"),
        ({"answers": [-1]}, "answers.0"),
        ({"answers": [True]}, "answers.0"),
        ({"questionIds": [str(uuid4())]}, "questionIds.0"),
        ({"finishedAt": "2026-05-04T09:59:59Z"}, "finishedAt"),
        ({"timeLimitMin": 50}, "timeLimitMin"),
    ],
)
async def test_invalid_field_is_named(
    student_client, build_attempt, free_questions, fields, expected_field
):
    attempt = build_attempt("retry", free_questions[:1], **fields)

    response = await student_client.post("/attempts", json=attempt)

    assert list_invalid_fields(response) == [expected_field]


async def test_repeated_question_is_refused(student_client, build_attempt, free_questions):
    attempt = build_attempt("retry", free_questions[:1] * 2)

    response = await student_client.post("/attempts", json=attempt)

    assert list_invalid_fields(response) == ["questionIds"]


async def test_question_of_another_category_is_refused(
    student_client, student, create_grant, build_attempt, locked_questions
):
    await create_grant(user=student, category="moped")
    attempt = build_attempt("retry", locked_questions[:1], category="moped")

    response = await student_client.post("/attempts", json=attempt)

    assert list_invalid_fields(response) == ["questionIds.0"]


@pytest.mark.parametrize("changes", [{"free": False}, {"categories": ["moped"]}, {"key": "other"}])
async def test_content_change_does_not_affect_an_unsynchronised_result(
    trial_client, quick_attempt, course_files, import_sample_course, changes
):
    course_files["chapters/junctions/questions.yaml"][0].update(changes)
    await import_sample_course()

    response = await trial_client.post("/attempts", json=quick_attempt)

    assert response.json()["score"] == 7
