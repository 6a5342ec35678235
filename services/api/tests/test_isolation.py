"""No student reaches another student's records, and no staff member another school's."""

from datetime import timedelta

import pytest

from tests.helpers import list_values

# The owner's client, the method, the path and the body.
OWNED_REQUESTS = [
    ("admin", "GET", "/students/{student}", None),
    ("admin", "GET", "/students/{student}/attempts", None),
    ("admin", "GET", "/checklist?studentId={student}", None),
    ("admin", "PUT", "/checklist/{checklist_step}?studentId={student}", {"done": True}),
    ("admin", "GET", "/self-assessments?studentId={student}", None),
    ("admin", "PATCH", "/self-assessments/{driving_step}?studentId={student}", {}),
    ("admin", "GET", "/private-sessions?studentId={student}", None),
    ("admin", "GET", "/lesson-plan?studentId={student}", None),
    ("admin", "GET", "/slots?studentId={student}", None),
    ("admin", "GET", "/slots/{booking}", None),
    ("admin", "PATCH", "/slots/{booking}", {"place": "Stationen"}),
    ("admin", "POST", "/slots/{booking}/cancel", None),
    ("admin", "POST", "/slots/{booking}/release", None),
    ("student", "PUT", "/slots/{booking}/student-request", {"studentRequest": "Parking"}),
    ("admin", "PUT", "/slots/{past_lesson}/feedback", {"text": "Good."}),
    ("admin", "POST", "/slots/{past_lesson}/complete", {}),
    ("admin", "DELETE", "/slots/{open_slot}", None),
    ("admin", "GET", "/slot-series/preview?instructorId={instructor}&{recurrence}", None),
    ("admin", "POST", "/school-links/{link}/approve", None),
    ("admin", "POST", "/school-links/{link}/reject", None),
    ("admin", "POST", "/school-links/{link}/end", None),
    ("admin", "PATCH", "/schools/{school}", {"town": "Lund"}),
    ("admin", "POST", "/grants/{grant}/revoke", None),
    ("admin", "POST", "/invitations/{invitation}/resend", None),
    ("admin", "POST", "/invitations/{invitation}/revoke", None),
    ("admin", "DELETE", "/staff/{instructor}", None),
]


@pytest.fixture
async def path_values(
    school,
    student,
    instructor,
    admin_client,
    trial_client,
    create_slot,
    create_grant,
    create_checklist_step,
    create_driving_step,
):
    """Create one record of each kind at `school`."""
    link = await trial_client.post("/school-links", json={"schoolId": str(school.id)})
    invitation = await admin_client.post("/invitations", json={"email": "samira@example.com"})
    return {
        "school": school.id,
        "student": student.id,
        "instructor": instructor.id,
        "link": link.json()["id"],
        "invitation": invitation.json()["id"],
        "grant": (await create_grant()).id,
        "checklist_step": (await create_checklist_step()).id,
        "driving_step": (await create_driving_step()).id,
        "open_slot": (await create_slot(starts_in=timedelta(days=2))).id,
        "booking": (await create_slot(student=student)).id,
        "past_lesson": (await create_slot(student=student, starts_in=timedelta(days=-1))).id,
        "recurrence": "start=2099-01-01T09:00:00Z&durationMin=60&weekCount=1",
    }


@pytest.mark.parametrize(("owner", "method", "path_template", "body"), OWNED_REQUESTS)
async def test_request_succeeds_only_for_the_owner(
    owner,
    method,
    path_template,
    body,
    path_values,
    admin_client,
    student_client,
    classmate_client,
    other_school_client,
):
    path = path_template.format(**path_values)
    owner_client = {"admin": admin_client, "student": student_client}[owner]

    assert (await classmate_client.request(method, path, json=body)).status_code in {403, 404}
    assert (await other_school_client.request(method, path, json=body)).status_code in {403, 404}
    assert (await owner_client.request(method, path, json=body)).is_success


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
