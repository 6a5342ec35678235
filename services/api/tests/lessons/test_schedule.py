import asyncio
from collections import Counter
from datetime import timedelta

import pytest
from sqlalchemy.exc import IntegrityError

from milstolpe.core.clock import get_now
from milstolpe.modules.lessons.models import SlotStatus
from milstolpe.modules.lessons.schedule_service import list_weekly_starts
from tests.helpers import get_error, list_notification_kinds, list_values


def build_slot_body(start=None, **fields):
    start = start or get_now() + timedelta(days=3)
    defaults = {"start": str(start), "durationMin": 60, "place": "Storgatan 14", "category": "car"}
    return defaults | fields


@pytest.fixture
async def series_with_conflict(create_slot):
    """The body of a three-week series whose second occurrence overlaps an existing slot."""
    first_start, second_start = list_weekly_starts(get_now() + timedelta(days=1), 2)
    await create_slot(starts_at=second_start)
    return build_slot_body(first_start, weekCount=3)


async def test_created_slot_is_open_to_students(instructor_client, student_client):
    response = await instructor_client.post("/slots", json=build_slot_body())

    assert (await student_client.get("/slots?open=1")).json()["items"] == [response.json()]


async def test_slot_in_the_past_is_refused(instructor_client):
    body = build_slot_body(get_now() - timedelta(minutes=1))

    response = await instructor_client.post("/slots", json=body)

    assert get_error(response) == (409, "slot_in_past")


@pytest.mark.parametrize("start", ["2099-01-01T09:00:00", "9999-12-31T23:59:59-12:00"])
async def test_naive_or_out_of_range_start_is_invalid(start, instructor_client):
    response = await instructor_client.post("/slots", json=build_slot_body(start))

    assert get_error(response) == (422, "validation_failed")


async def test_overlapping_slot_names_the_conflict(instructor_client, create_slot):
    slot = await create_slot()
    body = build_slot_body(slot.starts_at - timedelta(minutes=30))

    response = await instructor_client.post("/slots", json=body)

    assert get_error(response) == (409, "instructor_overlap")
    assert response.json()["conflict"]["slotId"] == str(slot.id)


async def test_last_minute_of_the_longest_slot_is_a_conflict(instructor_client):
    start = get_now() + timedelta(days=3)
    await instructor_client.post("/slots", json=build_slot_body(start, durationMin=480))
    body = build_slot_body(start + timedelta(minutes=479))

    response = await instructor_client.post("/slots", json=body)

    assert get_error(response) == (409, "instructor_overlap")


async def test_cancelled_lesson_blocks_no_new_slot(instructor_client, create_booking):
    slot = await create_booking(status=SlotStatus.CANCELLED)

    response = await instructor_client.post("/slots", json=build_slot_body(slot.starts_at))

    assert response.status_code == 201


async def test_simultaneous_overlapping_slots_give_one_success(instructor_client):
    requests = [instructor_client.post("/slots", json=build_slot_body()) for _ in range(10)]

    responses = await asyncio.gather(*requests)

    assert Counter(map(get_error, responses)) == {(201, None): 1, (409, "instructor_overlap"): 9}


async def test_database_refuses_an_instructor_overlap(create_slot):
    await create_slot()

    with pytest.raises(IntegrityError, match="ex_lesson_slots_instructor_id_overlap"):
        await create_slot()


async def test_database_refuses_a_student_overlap(create_booking, admin):
    await create_booking()

    with pytest.raises(IntegrityError, match="ex_lesson_slots_student_id_overlap"):
        await create_booking(instructor=admin)


async def test_weekly_series_keeps_stockholm_time_across_a_clock_change(
    instructor, create_client, time_machine
):
    time_machine.move_to("2027-03-01T12:00Z")
    client = await create_client(instructor)
    body = build_slot_body("2027-03-22T09:00:00+01:00", weekCount=2)

    response = await client.post("/slot-series", json=body)

    assert list_values(response, "start") == ["2027-03-22T08:00:00Z", "2027-03-29T07:00:00Z"]


async def test_preview_marks_the_conflicting_occurrence(instructor_client, series_with_conflict):
    response = await instructor_client.get("/slot-series/preview", params=series_with_conflict)

    assert [bool(conflict) for conflict in list_values(response, "conflict")] == [
        False,
        True,
        False,
    ]


async def test_preview_ignores_the_moved_slot(instructor_client, create_slot):
    slot = await create_slot()
    query = build_slot_body(slot.starts_at, weekCount=1, movedSlotId=str(slot.id))

    response = await instructor_client.get("/slot-series/preview", params=query)

    assert list_values(response, "conflict") == [None]


async def test_series_repeats_consecutive_slots_with_breaks(instructor_client):
    body = build_slot_body("2100-01-04T08:00Z", weekCount=2, consecutiveCount=2, breakMin=15)

    response = await instructor_client.post("/slot-series", json=body)

    assert list_values(response, "start") == [
        "2100-01-04T08:00:00Z",
        "2100-01-04T09:15:00Z",
        "2100-01-11T08:00:00Z",
        "2100-01-11T09:15:00Z",
    ]


async def test_series_fits_around_an_adjacent_slot(instructor_client, create_slot):
    slot = await create_slot()
    start = slot.starts_at - timedelta(hours=1)
    body = build_slot_body(start, weekCount=1, consecutiveCount=2, breakMin=60)

    assert (await instructor_client.post("/slot-series", json=body)).status_code == 201


async def test_series_with_a_conflict_creates_nothing(instructor_client, series_with_conflict):
    response = await instructor_client.post("/slot-series", json=series_with_conflict)

    assert get_error(response) == (409, "instructor_overlap")
    assert len(list_values(await instructor_client.get("/slots"), "id")) == 1


async def test_series_can_skip_conflicts(instructor_client, series_with_conflict):
    body = series_with_conflict | {"skipConflicts": True}

    response = await instructor_client.post("/slot-series", json=body)

    assert len(list_values(response, "id")) == 2


async def test_admin_creates_a_slot_for_an_instructor(admin_client, instructor):
    body = build_slot_body(instructorId=str(instructor.id))

    response = await admin_client.post("/slots", json=body)

    assert response.json()["instructorName"] == "Jonas Berg"


async def test_instructor_cannot_create_a_slot_for_a_colleague(instructor_client, admin):
    body = build_slot_body(instructorId=str(admin.id))

    response = await instructor_client.post("/slots", json=body)

    assert get_error(response) == (403, "forbidden")


async def test_slot_can_move_within_its_own_time(instructor_client, create_slot):
    slot = await create_slot()
    new_start = slot.starts_at + timedelta(minutes=15)

    response = await instructor_client.patch(f"/slots/{slot.id}", json={"start": str(new_start)})

    assert (response.status_code, response.json()["durationMin"]) == (200, 60)


async def test_moved_lesson_notifies_the_student_in_the_app_and_by_mail(
    instructor_client, student_client, student, create_booking, list_sent_mail
):
    slot = await create_booking()

    await instructor_client.patch(
        f"/slots/{slot.id}", json={"start": str(slot.ends_at), "place": "Stationen"}
    )

    assert await list_notification_kinds(student_client) == ["lesson_moved"]
    [mail] = await list_sent_mail(student.email)
    assert "Place: Stationen" in mail.body


async def test_saving_a_lesson_unchanged_notifies_nobody(
    instructor_client, student_client, create_booking
):
    slot = await create_booking()

    await instructor_client.patch(f"/slots/{slot.id}", json=build_slot_body(slot.starts_at))

    assert await list_notification_kinds(student_client) == []


async def test_admin_hands_a_lesson_to_another_instructor(admin_client, admin, create_booking):
    slot = await create_booking()

    response = await admin_client.patch(f"/slots/{slot.id}", json={"instructorId": str(admin.id)})

    assert response.json()["instructorName"] == "Karin Holm"


async def test_move_onto_the_students_other_lesson_is_refused(
    instructor_client, admin, create_booking
):
    slot = await create_booking()
    other_lesson = await create_booking(instructor=admin, starts_in=timedelta(days=5))

    response = await instructor_client.patch(
        f"/slots/{slot.id}", json={"start": str(other_lesson.starts_at)}
    )

    assert get_error(response) == (409, "student_overlap")


async def test_booked_lesson_keeps_its_category(instructor_client, create_booking):
    slot = await create_booking()

    response = await instructor_client.patch(f"/slots/{slot.id}", json={"category": "truck"})

    assert get_error(response) == (409, "slot_not_open")


async def test_open_slot_can_be_deleted(instructor_client, create_slot):
    slot = await create_slot()

    await instructor_client.delete(f"/slots/{slot.id}")

    assert list_values(await instructor_client.get("/slots"), "id") == []


async def test_booked_slot_cannot_be_deleted(instructor_client, create_booking):
    slot = await create_booking()

    response = await instructor_client.delete(f"/slots/{slot.id}")

    assert get_error(response) == (409, "slot_not_open")
