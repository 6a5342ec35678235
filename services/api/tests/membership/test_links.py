import asyncio
from datetime import timedelta

import pytest

from milstolpe.core.throttle import count_attempt
from milstolpe.modules.membership import link_service
from tests.helpers import get_error, list_notification_kinds, list_values


def request_link(client, school):
    return client.post("/school-links", json={"schoolId": str(school.id)})


async def get_link(client):
    return (await client.get("/me")).json()["schoolLink"]


@pytest.fixture
async def pending_link_path(trial_client, school):
    return f"/school-links/{(await request_link(trial_client, school)).json()['id']}"


@pytest.fixture
async def active_link_path(student_client):
    return f"/school-links/{(await get_link(student_client))['id']}"


async def test_new_link_is_pending(trial_client, school):
    await request_link(trial_client, school)

    assert (await get_link(trial_client))["status"] == "pending"


async def test_simultaneous_requests_notify_the_admin_once(trial_client, admin_client, school):
    await asyncio.gather(*(request_link(trial_client, school) for _ in range(4)))

    assert await list_notification_kinds(admin_client) == ["link_requested"]


async def test_request_to_the_current_school_keeps_the_link_active(student_client, school):
    assert (await request_link(student_client, school)).json()["status"] == "active"


async def test_former_member_accepts_no_links(trial_client, create_school):
    response = await request_link(trial_client, await create_school(is_member=False))

    assert get_error(response) == (403, "school_not_member")


@pytest.mark.usefixtures("pending_link_path", "student")
async def test_admin_lists_pending_links(admin_client):
    response = await admin_client.get("/school-links?status=pending")

    assert list_values(response, "displayName") == ["Nils Hedman"]


async def test_approval_activates_the_link(admin_client, trial_client, pending_link_path):
    await admin_client.post(f"{pending_link_path}/approve")

    assert (await get_link(trial_client))["status"] == "active"


@pytest.mark.parametrize(
    ("decision", "expected_kind"), [("approve", "link_approved"), ("reject", "link_rejected")]
)
async def test_decision_notifies_the_student(
    decision, expected_kind, admin_client, trial_client, pending_link_path
):
    await admin_client.post(f"{pending_link_path}/{decision}")

    assert await list_notification_kinds(trial_client) == [expected_kind]


async def test_student_cannot_approve_their_own_link(trial_client, pending_link_path):
    assert get_error(await trial_client.post(f"{pending_link_path}/approve")) == (403, "forbidden")


async def test_withdrawn_request_cannot_be_approved(admin_client, trial_client, pending_link_path):
    await trial_client.post(f"{pending_link_path}/end")

    response = await admin_client.post(f"{pending_link_path}/approve")

    assert get_error(response) == (409, "link_not_pending")


async def test_school_change_frees_only_future_lessons(
    student_client, instructor_client, other_school, create_booking
):
    await create_booking(starts_in=timedelta(days=-1))
    await create_booking(starts_in=timedelta(days=2))

    await request_link(student_client, other_school)

    assert list_values(await instructor_client.get("/slots"), "status") == ["booked", "open"]


async def test_school_change_keeps_grants(student_client, other_school):
    await request_link(student_client, other_school)

    account = (await student_client.get("/me")).json()
    assert (account["schoolName"], len(account["grants"])) == (other_school.name, 1)


async def test_old_school_no_longer_sees_the_students_records(
    student_client, instructor_client, student, other_school
):
    await request_link(student_client, other_school)

    response = await instructor_client.get(f"/checklist?studentId={student.id}")
    assert get_error(response) == (404, "not_found")


async def test_school_change_within_24_hours_of_a_lesson_is_refused(
    student_client, other_school, create_booking
):
    await create_booking(starts_in=timedelta(hours=20))

    response = await request_link(student_client, other_school)

    assert get_error(response) == (403, "late_cancellation")


async def test_leaving_within_24_hours_of_a_lesson_is_refused(
    student_client, active_link_path, create_booking
):
    await create_booking(starts_in=timedelta(hours=20))

    response = await student_client.post(f"{active_link_path}/end")

    assert get_error(response) == (403, "late_cancellation")


async def test_admin_ends_a_link_within_24_hours_of_a_lesson(
    admin_client, instructor_client, active_link_path, create_booking
):
    await create_booking(starts_in=timedelta(hours=20))

    await admin_client.post(f"{active_link_path}/end")

    assert list_values(await instructor_client.get("/slots"), "status") == ["open"]


async def test_bookings_during_a_school_change_do_not_outlive_the_link(
    student_client, other_school, create_slot
):
    slots = [await create_slot(starts_in=timedelta(days=days)) for days in range(2, 6)]
    bookings = [student_client.post(f"/slots/{slot.id}/book") for slot in slots]

    await asyncio.gather(*bookings, request_link(student_client, other_school))

    assert list_values(await student_client.get("/slots"), "id") == []


async def test_link_requests_are_rate_limited(trial_student, trial_client, school, database):
    limit = link_service.build_request_limit(trial_student.id)
    await count_attempt(database, [limit] * limit.max_count)

    assert get_error(await request_link(trial_client, school)) == (429, "throttled")
