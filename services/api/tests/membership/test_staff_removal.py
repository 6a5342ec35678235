import asyncio
from datetime import timedelta

from milstolpe.modules.users.models import Role
from tests.helpers import get_error, list_notification_kinds, list_values


async def test_removed_instructor_loses_access_at_once(admin_client, instructor_client, instructor):
    await admin_client.delete(f"/staff/{instructor.id}")

    assert get_error(await instructor_client.get("/students")) == (401, "unauthenticated")


async def test_removed_instructor_keeps_a_student_account(admin_client, instructor, create_client):
    await admin_client.delete(f"/staff/{instructor.id}")

    account = (await (await create_client(instructor)).get("/me")).json()
    assert (account["role"], account["schoolId"]) == ("student", None)


async def test_removed_instructor_keeps_no_notification_that_names_a_student(
    admin_client, student_client, student, instructor, create_slot, send_message, create_client
):
    await student_client.post(f"/slots/{(await create_slot()).id}/book")
    await send_message(student)

    await admin_client.delete(f"/staff/{instructor.id}")

    assert await list_notification_kinds(await create_client(instructor)) == []


async def test_booked_student_is_told_in_the_app_and_by_mail(
    admin_client, student_client, student, instructor, create_booking, list_sent_mail
):
    await create_booking()

    await admin_client.delete(f"/staff/{instructor.id}")

    assert await list_notification_kinds(student_client) == ["lesson_cancelled"]
    assert len(await list_sent_mail(student.email)) == 1


async def test_open_slots_are_deleted(admin_client, student_client, instructor, create_slot):
    await create_slot()

    await admin_client.delete(f"/staff/{instructor.id}")

    assert list_values(await student_client.get("/slots?open=1"), "id") == []


async def test_past_lessons_keep_the_instructors_name(
    admin_client, student_client, instructor, create_booking
):
    await create_booking(starts_in=timedelta(days=-1))

    await admin_client.delete(f"/staff/{instructor.id}")

    assert list_values(await student_client.get("/slots"), "instructorName") == ["Jonas Berg"]


async def test_admin_cannot_remove_themselves(admin_client, admin):
    assert get_error(await admin_client.delete(f"/staff/{admin.id}")) == (409, "cannot_remove_self")


async def test_two_admins_cannot_remove_each_other(
    admin_client, admin, create_staff_user, create_client
):
    second_admin = await create_staff_user(role=Role.SCHOOL_ADMIN)
    second_client = await create_client(second_admin)

    responses = await asyncio.gather(
        admin_client.delete(f"/staff/{second_admin.id}"), second_client.delete(f"/staff/{admin.id}")
    )

    assert [response.status_code for response in responses].count(204) == 1
