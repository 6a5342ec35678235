import asyncio
from collections import Counter
from datetime import timedelta
from uuid import uuid4

import pytest

from milstolpe.modules.schools.models import LinkStatus
from tests.helpers import get_error, list_notification_kinds, list_values


async def test_booked_slot_appears_among_the_students_lessons(student_client, create_slot):
    slot = await create_slot()

    await student_client.post(f"/slots/{slot.id}/book")

    assert list_values(await student_client.get("/slots"), "id") == [str(slot.id)]


async def test_instructor_sees_the_booking(student_client, instructor_client, create_slot):
    slot = await create_slot()

    await student_client.post(f"/slots/{slot.id}/book")

    [item] = (await instructor_client.get("/slots")).json()["items"]
    assert (item["status"], item["studentName"]) == ("booked", "Alva Lindqvist")


async def test_repeated_booking_succeeds(student_client, create_booking):
    slot = await create_booking()

    response = await student_client.post(f"/slots/{slot.id}/book")

    assert response.status_code == 200


async def test_repeated_booking_notifies_the_instructor_once(
    student_client, instructor_client, create_slot
):
    slot = await create_slot()

    await student_client.post(f"/slots/{slot.id}/book")
    await student_client.post(f"/slots/{slot.id}/book")

    assert await list_notification_kinds(instructor_client) == ["lesson_booked"]


async def test_slot_of_another_student_is_unavailable(classmate_client, create_booking):
    slot = await create_booking()

    response = await classmate_client.post(f"/slots/{slot.id}/book")

    assert get_error(response) == (409, "slot_unavailable")


async def test_deleted_slot_is_unavailable(student_client):
    response = await student_client.post(f"/slots/{uuid4()}/book")

    assert get_error(response) == (409, "slot_unavailable")


async def test_50_simultaneous_bookings_give_one_success(
    create_student, create_client, create_slot
):
    slot = await create_slot()
    clients = [await create_client(await create_student()) for _ in range(50)]

    responses = await asyncio.gather(*(client.post(f"/slots/{slot.id}/book") for client in clients))

    assert Counter(map(get_error, responses)) == {(200, None): 1, (409, "slot_unavailable"): 49}


async def test_past_slot_is_refused(student_client, create_slot):
    slot = await create_slot(starts_in=timedelta(minutes=-1))

    response = await student_client.post(f"/slots/{slot.id}/book")

    assert get_error(response) == (409, "slot_in_past")


async def test_overlap_with_own_lesson_names_the_conflict(
    student_client, admin, create_slot, create_booking
):
    lesson = await create_booking()
    slot = await create_slot(instructor=admin, starts_at=lesson.starts_at + timedelta(minutes=59))

    response = await student_client.post(f"/slots/{slot.id}/book")

    assert get_error(response) == (409, "student_overlap")
    assert response.json()["conflict"]["slotId"] == str(lesson.id)


async def test_adjacent_lesson_can_be_booked(student_client, create_slot, create_booking):
    lesson = await create_booking()
    slot = await create_slot(starts_at=lesson.ends_at)

    response = await student_client.post(f"/slots/{slot.id}/book")

    assert response.status_code == 200


async def test_simultaneous_bookings_of_overlapping_slots_give_one_success(
    student_client, create_staff_user, create_slot
):
    slots = [await create_slot(instructor=await create_staff_user()) for _ in range(5)]

    responses = await asyncio.gather(
        *(student_client.post(f"/slots/{slot.id}/book") for slot in slots)
    )

    assert Counter(map(get_error, responses)) == {(200, None): 1, (409, "student_overlap"): 4}


@pytest.mark.parametrize("link_status", [LinkStatus.PENDING, LinkStatus.ENDED])
async def test_booking_requires_an_active_link(
    link_status, create_student, create_client, create_slot
):
    client = await create_client(await create_student(link_status=link_status))
    slot = await create_slot()

    response = await client.post(f"/slots/{slot.id}/book")

    assert get_error(response) == (403, "active_link_required")


async def test_student_of_another_school_cannot_book(
    create_student, create_client, other_school, create_slot
):
    client = await create_client(await create_student(school_id=other_school.id))
    slot = await create_slot()

    response = await client.post(f"/slots/{slot.id}/book")

    assert get_error(response) == (403, "active_link_required")


async def test_booking_by_staff_notifies_the_student(
    instructor_client, student_client, student, create_slot
):
    slot = await create_slot()

    await instructor_client.post(f"/slots/{slot.id}/assign", json={"studentId": str(student.id)})

    assert await list_notification_kinds(student_client) == ["lesson_booked"]


async def test_staff_cannot_book_for_an_unlinked_student(
    instructor_client, trial_student, create_slot
):
    slot = await create_slot()

    response = await instructor_client.post(
        f"/slots/{slot.id}/assign", json={"studentId": str(trial_student.id)}
    )

    assert get_error(response) == (404, "not_found")


async def test_instructor_sees_the_student_request(
    student_client, instructor_client, create_booking
):
    slot = await create_booking()

    await student_client.put(
        f"/slots/{slot.id}/student-request", json={"studentRequest": "Parking"}
    )

    assert list_values(await instructor_client.get("/slots"), "studentRequest") == ["Parking"]
