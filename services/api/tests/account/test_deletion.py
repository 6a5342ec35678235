from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.api.factories import TEST_PASSWORD
from milstolpe.core.models import Base
from milstolpe.modules.forum.models import ForumThread
from milstolpe.modules.media import storage
from tests.helpers import get_error, list_notification_kinds, list_values, wait_for_close_code


def request_deletion(client, password=TEST_PASSWORD):
    return client.request("DELETE", "/me", json={"password": password})


async def delete_account(client):
    (await request_deletion(client)).raise_for_status()


async def dump_database(db_session):
    tables = Base.metadata.sorted_tables
    return str([tuple(row) for table in tables for row in await db_session.execute(select(table))])


async def test_wrong_password_keeps_the_account(student_client):
    response = await request_deletion(student_client, "not the password")

    assert get_error(response) == (403, "wrong_password")
    assert (await student_client.get("/me")).is_success


@pytest.mark.usefixtures("open_battle")
async def test_database_keeps_nothing_about_a_student(
    student_client, admin_client, student, personal_texts, create_grant, run_in_transaction
):
    await create_grant(user=student, buyer_note=student.display_name)
    await admin_client.post("/invitations", json={"email": student.email})
    identifiers = [str(student.id), student.email, student.username, student.display_name]

    await delete_account(student_client)

    dump = await run_in_transaction(dump_database)
    assert [text for text in identifiers + personal_texts if text.lower() in dump.lower()] == []


@pytest.mark.usefixtures("personal_texts")
async def test_database_keeps_nothing_that_identifies_an_instructor(
    instructor_client, instructor, run_in_transaction
):
    identifiers = [str(instructor.id), instructor.email, instructor.display_name]

    await delete_account(instructor_client)

    dump = await run_in_transaction(dump_database)
    assert [text for text in identifiers if text.lower() in dump.lower()] == []


async def test_photo_file_is_deleted(
    student_client, student, settings, create_upload, send_message
):
    photo_path = await create_upload(student_client)
    await send_message(student, photo_path=photo_path)

    await delete_account(student_client)

    assert not storage.locate_file(settings.media_directory, photo_path).exists()


async def test_thread_remains_without_author_and_photo(student_client, database, create_upload):
    thread_body = {"category": "car", "title": "Roundabouts", "body": "When do I signal?"}
    photo_path = await create_upload(student_client)
    await student_client.post("/threads", json=thread_body | {"photoRef": photo_path})

    await delete_account(student_client)

    async with database.begin_transaction() as db_session:
        thread = await db_session.scalar(select(ForumThread))
    assert (thread.body, thread.author_id, thread.photo_path) == ("When do I signal?", None, None)


async def test_booking_reopens_also_within_24_hours(
    student_client, classmate_client, create_booking
):
    slot = await create_booking(starts_in=timedelta(hours=5))

    await delete_account(student_client)

    assert list_values(await classmate_client.get("/slots?open=1"), "id") == [str(slot.id)]


async def test_instructors_future_lesson_is_cancelled(
    instructor_client, student_client, create_booking
):
    await create_booking()

    await delete_account(instructor_client)

    assert list_values(await student_client.get("/slots"), "status") == ["cancelled"]


async def test_cancellation_mail_shows_markup_in_a_name_as_typed(
    create_student, create_client, create_slot, instructor, list_sent_mail
):
    student = await create_student(display_name="<b>Åsa</b> & {place}")
    await create_slot(student=student)

    await delete_account(await create_client(student))

    [mail] = await list_sent_mail(instructor.email)
    assert "<b>Åsa</b> & {place}" in mail.body


async def test_open_battle_ends(student_client, classmate_client, open_battle):
    await delete_account(student_client)

    assert (await classmate_client.get(f"/battles/{open_battle.id}")).json()["status"] == "finished"


async def test_used_code_stays_used(student_client, classmate_client, student, create_grant):
    grant = await create_grant(user=student)

    await delete_account(student_client)

    response = await classmate_client.post("/grants/redeem", json={"code": grant.code})
    assert get_error(response) == (422, "used")


async def test_notification_of_a_deleted_conversation_is_removed(
    student_client, instructor_client, student, send_message
):
    await send_message(student)

    await delete_account(student_client)

    assert await list_notification_kinds(instructor_client) == []


async def test_other_devices_are_signed_out(student_client, student, create_client, connect_socket):
    websocket = await connect_socket(await create_client(student))

    await delete_account(student_client)

    assert await wait_for_close_code(websocket) == 4401


async def test_last_admin_of_a_school_can_delete_their_account(admin_client):
    assert (await request_deletion(admin_client)).status_code == 204
