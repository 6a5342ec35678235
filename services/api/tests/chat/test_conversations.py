import asyncio

import pytest

from milstolpe.modules.chat.models import ChatConversation
from milstolpe.modules.membership.staff_service import add_staff_member
from milstolpe.modules.schools.models import LinkStatus
from milstolpe.modules.users.models import Role, User
from tests.helpers import list_notification_kinds, list_values


def open_conversation(client, partner):
    return client.post("/chats", json={"partnerId": str(partner.id)})


async def get_unread_count(client):
    return (await client.get("/chats")).json()["unreadCount"]


@pytest.fixture
def reemploy_instructor(admin_client, instructor, database, create_client):
    """Remove `instructor`, add them to the staff of `school` and return their new client."""

    async def reemploy_instructor(school):
        await admin_client.delete(f"/staff/{instructor.id}")
        async with database.begin_transaction() as db_session:
            user = await db_session.get_one(User, instructor.id)
            await add_staff_member(db_session, user=user, school_id=school.id, role=Role.INSTRUCTOR)
        return await create_client(user)

    return reemploy_instructor


@pytest.fixture
def mark_read(student_client, conversation):
    path = f"/chats/{conversation.id}/read"
    return lambda sequence: student_client.post(path, json={"sequence": sequence})


@pytest.fixture
async def admin_conversation(save_row, student, admin):
    return await save_row(ChatConversation(student_id=student.id, instructor_id=admin.id))


async def test_simultaneous_first_use_creates_one_conversation(
    student_client, instructor_client, student, instructor
):
    responses = await asyncio.gather(
        open_conversation(student_client, instructor), open_conversation(instructor_client, student)
    )

    [conversation_id] = list_values(await student_client.get("/chats"), "id")
    assert [response.json()["id"] for response in responses] == [conversation_id] * 2


async def test_student_cannot_write_to_a_classmate(student_client, classmate):
    assert (await open_conversation(student_client, classmate)).status_code == 404


async def test_student_cannot_write_to_another_school(student_client, other_school_admin):
    assert (await open_conversation(student_client, other_school_admin)).status_code == 404


async def test_staff_cannot_write_to_another_schools_student(other_school_client, student):
    assert (await open_conversation(other_school_client, student)).status_code == 404


async def test_pending_link_allows_no_conversation(create_client, create_student, instructor):
    client = await create_client(await create_student(link_status=LinkStatus.PENDING))

    assert (await open_conversation(client, instructor)).status_code == 404


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("GET", "/messages"), ("POST", "/read")]
)
async def test_conversation_is_hidden_from_others_at_the_school(
    method, suffix, conversation, classmate_client, admin_client
):
    path = f"/chats/{conversation.id}{suffix}"

    for client in (classmate_client, admin_client):
        assert (await client.request(method, path, json={"sequence": 0})).status_code == 404


async def test_list_shows_the_latest_message_first(
    student_client, instructor, admin, admin_conversation, send_message
):
    await send_message(instructor, "First")
    await send_message(admin, "Second", conversation_id=admin_conversation.id)
    await send_message(instructor, "Third")

    assert list_values(await student_client.get("/chats"), "lastText") == ["Third", "Second"]


async def test_unread_count_excludes_own_messages(
    student_client, student, instructor, send_message
):
    for sender in (instructor, student, instructor):
        await send_message(sender)

    assert list_values(await student_client.get("/chats"), "unreadCount") == [2]


async def test_reading_changes_only_the_readers_unread_count(
    student_client, instructor_client, student, instructor, conversation, send_message
):
    for sender in (student, instructor, student, instructor):
        await send_message(sender)

    await instructor_client.post(f"/chats/{conversation.id}/read", json={"sequence": 2})

    assert await get_unread_count(instructor_client) == 1
    assert await get_unread_count(student_client) == 2


async def test_total_unread_count_covers_all_pages(
    student_client, instructor, admin, admin_conversation, send_message
):
    await send_message(instructor)
    await send_message(admin, conversation_id=admin_conversation.id)

    assert (await student_client.get("/chats?limit=1")).json()["unreadCount"] == 2


async def test_read_position_never_moves_back(student_client, instructor, send_message, mark_read):
    for _ in range(3):
        await send_message(instructor)

    await mark_read(2)
    await mark_read(1)

    assert await get_unread_count(student_client) == 1


async def test_read_position_stops_at_the_last_message(
    student_client, instructor, send_message, mark_read
):
    await mark_read(100)

    await send_message(instructor)

    assert await get_unread_count(student_client) == 1


async def test_several_messages_leave_one_notification(student_client, instructor, send_message):
    for _ in range(3):
        await send_message(instructor)

    assert list_values(await student_client.get("/notifications"), "actorName") == ["Jonas Berg"]


async def test_reading_removes_the_notification(
    student_client, instructor, send_message, mark_read
):
    await send_message(instructor)

    await mark_read(1)

    assert await list_notification_kinds(student_client) == []


@pytest.mark.usefixtures("conversation")
async def test_ended_link_makes_the_conversation_read_only(instructor_client, end_student_link):
    assert list_values(await instructor_client.get("/chats"), "isReadOnly") == [False]

    await end_student_link()

    assert list_values(await instructor_client.get("/chats"), "isReadOnly") == [True]


async def test_removed_instructor_loses_the_conversation(
    admin_client, create_client, instructor, conversation
):
    await admin_client.delete(f"/staff/{instructor.id}")

    client = await create_client(instructor)
    assert (await client.get(f"/chats/{conversation.id}/messages")).status_code == 404


async def test_employment_at_another_school_does_not_restore_the_conversation(
    conversation, other_school, reemploy_instructor
):
    client = await reemploy_instructor(other_school)

    assert list_values(await client.get("/chats"), "id") == []
    assert (await client.get(f"/chats/{conversation.id}/messages")).status_code == 404


async def test_employment_at_another_school_does_not_restore_a_students_photo(
    student, student_client, create_upload, send_message, other_school, reemploy_instructor
):
    photo_path = await create_upload(student_client)
    await send_message(student, photo_path=photo_path)

    client = await reemploy_instructor(other_school)

    assert (await client.get(photo_path)).status_code == 403


async def test_return_to_the_students_school_restores_the_conversation(
    conversation, school, reemploy_instructor
):
    client = await reemploy_instructor(school)

    assert list_values(await client.get("/chats"), "id") == [str(conversation.id)]
