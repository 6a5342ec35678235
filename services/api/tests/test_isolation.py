"""Lists that a caller may request contain no records of another student or school."""

from datetime import timedelta

import pytest

from tests.helpers import list_values


@pytest.fixture
async def path_values(school, student, instructor, admin_client, create_slot):
    """Give each of `school`'s lists an item."""
    await admin_client.post("/invitations", json={"email": "samira@example.com"})
    await create_slot(starts_in=timedelta(days=2))
    await create_slot(student=student)
    return {"instructor": instructor.id}


@pytest.mark.parametrize(
    "path_template",
    [
        "/students",
        "/school-links",
        "/grants",
        "/invitations",
        "/open-days",
        "/slots?open=1",
        "/slots?allInstructors=1",
        "/slots?instructorId={instructor}",
    ],
)
async def test_list_is_empty_for_another_school(
    path_template, path_values, admin_client, other_school_client
):
    path = path_template.format(**path_values)

    assert (await admin_client.get(path)).json()["items"] != []
    assert (await other_school_client.get(path)).json()["items"] == []


@pytest.mark.parametrize("query", ["", "allInstructors=1", "instructorId={instructor}"])
async def test_no_filter_lists_a_classmates_lessons(query, path_values, classmate_client):
    response = await classmate_client.get(f"/slots?{query.format(**path_values)}")

    assert list_values(response, "id") == []


async def test_new_school_does_not_see_lessons_at_the_old_one(
    student_client, other_school_client, student, other_school, create_booking
):
    await create_booking(starts_in=timedelta(days=-1))
    link = await student_client.post("/school-links", json={"schoolId": str(other_school.id)})
    await other_school_client.post(f"/school-links/{link.json()['id']}/approve")

    response = await other_school_client.get(f"/slots?studentId={student.id}")

    assert list_values(response, "id") == []
