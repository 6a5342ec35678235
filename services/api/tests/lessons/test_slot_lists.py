from datetime import time, timedelta

import pytest

from milstolpe.core.clock import combine_local_time, get_today
from milstolpe.core.enums import Category
from tests.helpers import get_error, list_values


async def test_open_list_has_only_bookable_slots_of_the_active_category(
    student_client, classmate, other_school, other_school_admin, create_slot
):
    bookable_slot = await create_slot(starts_in=timedelta(days=1))
    await create_slot(starts_in=timedelta(days=-1))
    await create_slot(starts_in=timedelta(days=2), student=classmate)
    await create_slot(starts_in=timedelta(days=3), category=Category.TRUCK)
    await create_slot(school_id=other_school.id, instructor=other_school_admin)

    response = await student_client.get("/slots?open=1")

    assert list_values(response, "id") == [str(bookable_slot.id)]


async def test_open_list_has_every_category_until_the_student_chooses_one(
    create_student, create_client, create_slot
):
    client = await create_client(await create_student(active_category=None))
    await create_slot(starts_in=timedelta(days=1))
    await create_slot(starts_in=timedelta(days=2), category=Category.TRUCK)

    assert list_values(await client.get("/slots?open=1"), "category") == ["car", "truck"]


async def test_category_parameter_overrides_the_active_category(student_client, create_slot):
    await create_slot(starts_in=timedelta(days=1))
    await create_slot(starts_in=timedelta(days=2), category=Category.TRUCK)

    response = await student_client.get("/slots?open=1&category=truck")

    assert list_values(response, "category") == ["truck"]


async def test_open_list_of_staff_has_only_their_own_school(
    instructor_client, other_school, other_school_admin, create_slot
):
    slot = await create_slot(category=Category.TRUCK)
    await create_slot(school_id=other_school.id, instructor=other_school_admin)

    assert list_values(await instructor_client.get("/slots?open=1"), "id") == [str(slot.id)]


async def test_open_list_is_empty_with_a_pending_link(trial_client, school, create_slot):
    await create_slot()
    (await trial_client.post("/school-links", json={"schoolId": str(school.id)})).raise_for_status()

    assert list_values(await trial_client.get("/slots?open=1"), "id") == []


async def test_open_list_is_empty_without_a_school(trial_client, create_slot):
    await create_slot()

    assert list_values(await trial_client.get("/slots?open=1"), "id") == []


async def test_open_list_filters_by_instructor(student_client, admin, create_slot):
    await create_slot()
    await create_slot(instructor=admin)

    response = await student_client.get(f"/slots?open=1&instructorId={admin.id}")

    assert list_values(response, "instructorName") == ["Karin Holm"]


async def test_date_filter_uses_stockholm_dates(instructor_client, create_slot):
    day = get_today() + timedelta(days=2)
    slot = await create_slot(starts_at=combine_local_time(day, time(0, 30)))
    await create_slot(starts_at=combine_local_time(day + timedelta(days=1), time(0, 30)))

    response = await instructor_client.get(f"/slots?fromDate={day}&toDate={day}")

    assert list_values(response, "id") == [str(slot.id)]


async def test_student_lists_only_their_own_lessons(student_client, classmate, create_booking):
    lesson = await create_booking(starts_in=timedelta(days=1))
    await create_booking(starts_in=timedelta(days=2), student=classmate)

    assert list_values(await student_client.get("/slots"), "id") == [str(lesson.id)]


@pytest.mark.parametrize(
    ("query", "expected_field"),
    [
        ("limit=501", {"field": "limit", "reason": "too_large"}),
        ("fromDate=tomorrow", {"field": "fromDate", "reason": "invalid"}),
    ],
)
async def test_invalid_parameter_is_named(query, expected_field, student_client):
    response = await student_client.get(f"/slots?{query}")

    assert (response.status_code, response.json()["fields"]) == (422, [expected_field])


async def test_cursor_continues_a_descending_list(student_client, create_booking):
    earlier_lesson = await create_booking(starts_in=timedelta(days=1))
    await create_booking(starts_in=timedelta(days=2))
    query = {"newestFirst": True, "limit": 1}
    cursor = (await student_client.get("/slots", params=query)).json()["nextCursor"]

    response = await student_client.get("/slots", params=query | {"cursor": cursor})

    assert list_values(response, "id") == [str(earlier_lesson.id)]


async def test_admin_lists_every_instructors_slots(admin_client, admin, create_slot):
    await create_slot(starts_in=timedelta(days=1))
    await create_slot(starts_in=timedelta(days=2), instructor=admin)

    response = await admin_client.get("/slots?allInstructors=1")

    assert list_values(response, "instructorName") == ["Jonas Berg", "Karin Holm"]


async def test_instructor_cannot_list_every_instructors_slots(instructor_client):
    response = await instructor_client.get("/slots?allInstructors=1")

    assert get_error(response) == (403, "forbidden")


async def test_instructor_lists_a_students_lessons_with_colleagues(
    instructor_client, student, admin, create_booking
):
    await create_booking(instructor=admin)

    response = await instructor_client.get(f"/slots?studentId={student.id}")

    assert list_values(response, "instructorName") == ["Karin Holm"]
