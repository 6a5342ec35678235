"""The mail that a student causes by booking and cancelling repeatedly."""

from datetime import datetime, timedelta

import pytest

from milstolpe.core.clock import get_now
from tests.helpers import list_notification_kinds


@pytest.fixture
async def slots(create_slot):
    """Open slots on 1 to 6 March 2100."""
    starts = [datetime.fromisoformat(f"2100-03-0{day}T09:00Z") for day in range(1, 7)]
    return [await create_slot(starts_at=start) for start in starts]


@pytest.fixture
def book_and_cancel(student_client):
    async def book_and_cancel(slots, client=student_client):
        for slot in slots:
            (await client.post(f"/slots/{slot.id}/book")).raise_for_status()
            (await client.post(f"/slots/{slot.id}/cancel")).raise_for_status()

    return book_and_cancel


async def test_instructor_gets_three_mails_at_once(
    slots, book_and_cancel, instructor, list_sent_mail
):
    await book_and_cancel(slots)

    assert len(await list_sent_mail(instructor.email)) == 3


async def test_one_digest_lists_each_further_lesson_once(
    slots, book_and_cancel, instructor, list_sent_mail, time_machine
):
    await book_and_cancel([*slots, slots[-1]])

    time_machine.move_to(get_now() + timedelta(minutes=62))

    [digest] = (await list_sent_mail(instructor.email))[3:]
    assert [digest.body.count(str(slot.starts_at.date())) for slot in slots] == [0, 0, 0, 1, 1, 1]


async def test_instructor_is_notified_of_every_cancellation_in_the_app(
    slots, book_and_cancel, instructor_client
):
    await book_and_cancel(slots)

    assert (await list_notification_kinds(instructor_client)).count("lesson_cancelled") == 6


async def test_another_students_cancellation_is_not_delayed(
    slots, book_and_cancel, classmate_client, instructor, list_sent_mail
):
    await book_and_cancel(slots)

    await book_and_cancel(slots[:1], classmate_client)

    assert "Noah Ek" in (await list_sent_mail(instructor.email))[-1].body


async def test_subscriber_gets_three_mails_and_every_alert_in_the_app(
    slots, book_and_cancel, classmate, classmate_client, list_sent_mail
):
    await classmate_client.patch("/me", json={"openSlotAlertsEnabled": True})

    await book_and_cancel(slots)

    assert len(await list_sent_mail(classmate.email)) == 3
    assert await list_notification_kinds(classmate_client) == ["slot_opened"] * 6
