from datetime import timedelta

from milstolpe.core.clock import get_now
from milstolpe.modules.notifications.service import delete_old_notifications
from tests.helpers import list_values


async def get_unread_count(client):
    return (await client.get("/notifications?limit=1")).json()["unreadCount"]


async def test_inbox_has_own_notifications_newest_first(
    student_client, student, classmate, notify_user
):
    older_subject_id = await notify_user(student)
    await notify_user(classmate)
    newer_subject_id = await notify_user(student)

    response = await student_client.get("/notifications")

    assert list_values(response, "subjectId") == [newer_subject_id, older_subject_id]


async def test_selected_notification_is_marked_read(student_client, student, notify_user):
    for _ in range(3):
        await notify_user(student)
    ids = list_values(await student_client.get("/notifications?limit=1"), "id")

    await student_client.post("/notifications/read", json={"ids": ids})

    assert await get_unread_count(student_client) == 2


async def test_marking_all_affects_only_the_caller(
    student_client, classmate_client, student, classmate, notify_user
):
    await notify_user(student)
    await notify_user(classmate)

    await student_client.post("/notifications/read", json={})

    assert await get_unread_count(student_client) == 0
    assert await get_unread_count(classmate_client) == 1


async def test_notifications_are_deleted_after_180_days(
    student_client, student, database, notify_user, time_machine
):
    await notify_user(student)
    time_machine.move_to(get_now() + timedelta(days=181))
    recent_subject_id = await notify_user(student)

    await delete_old_notifications(database)

    response = await student_client.get("/notifications")
    assert list_values(response, "subjectId") == [recent_subject_id]
