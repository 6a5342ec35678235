import asyncio

import pytest

from tests.helpers import get_error, list_values


@pytest.fixture
async def assessment_path(student, create_driving_step):
    step = await create_driving_step()
    return f"/self-assessments/{step.id}?studentId={student.id}"


async def test_simultaneous_ratings_of_both_sides_are_kept(
    student_client, instructor_client, assessment_path
):
    await asyncio.gather(
        student_client.patch(assessment_path, json={"studentRating": 4, "note": "Nearly"}),
        instructor_client.patch(assessment_path, json={"instructorRating": 2}),
    )

    [item] = (await student_client.get("/self-assessments")).json()["items"]
    assert (item["studentRating"], item["note"], item["instructorRating"]) == (4, "Nearly", 2)


async def test_null_clears_a_rating(student_client, assessment_path):
    await student_client.patch(assessment_path, json={"studentRating": 4})

    await student_client.patch(assessment_path, json={"studentRating": None})

    assert list_values(await student_client.get("/self-assessments"), "studentRating") == [None]


async def test_student_cannot_write_the_instructor_rating(student_client, assessment_path):
    response = await student_client.patch(assessment_path, json={"instructorRating": 5})

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize("body", [{"studentRating": 1}, {"note": "Changed"}])
async def test_instructor_cannot_write_the_students_fields(
    body, instructor_client, assessment_path
):
    response = await instructor_client.patch(assessment_path, json=body)

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize(
    ("field", "value", "expected_reason"),
    [
        ("studentRating", 0, "too_small"),
        ("studentRating", 6, "too_large"),
        ("studentRating", 2.5, "invalid"),
        pytest.param("note", "x" * 501, "too_long", id="long-note"),
    ],
)
async def test_invalid_value_names_its_field(
    field, value, expected_reason, student_client, assessment_path
):
    response = await student_client.patch(assessment_path, json={field: value})

    assert response.json()["fields"] == [{"field": field, "reason": expected_reason}]
