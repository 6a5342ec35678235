import logging
from uuid import uuid4

import pytest
from sqlalchemy import text
from websockets.asyncio.client import connect

from milstolpe.modules.auth import service as auth_service
from milstolpe.modules.notifications.socket_connection import MAX_FRAME_LENGTH
from milstolpe.modules.schools.schemas import InstructorSummary
from tests.helpers import exchange_frame, receive_frame, wait_for_close_code

TERMINATE_LISTENER_STATEMENT = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
    "WHERE datname = current_database() AND query LIKE 'LISTEN%'"
)


async def test_booking_reaches_the_instructors_socket(
    student_client, instructor_client, create_slot, connect_socket
):
    slot = await create_slot()
    websocket = await connect_socket(instructor_client)

    await student_client.post(f"/slots/{slot.id}/book")

    [notification] = (await instructor_client.get("/notifications")).json()["items"]
    assert await receive_frame(websocket) == {"type": "notification", **notification}


async def test_notification_reaches_each_of_the_users_devices(
    student_client, student, connect_socket, notify_user
):
    websockets = [await connect_socket(student_client) for _ in range(2)]

    subject_id = await notify_user(student)

    frames = [await receive_frame(websocket) for websocket in websockets]
    assert [frame["subjectId"] for frame in frames] == [subject_id, subject_id]


async def test_socket_receives_no_other_users_notification(
    student_client, student, classmate, connect_socket, notify_user
):
    websocket = await connect_socket(student_client)

    await notify_user(classmate)
    own_subject_id = await notify_user(student)

    assert (await receive_frame(websocket))["subjectId"] == own_subject_id


async def test_event_of_a_rolled_back_transaction_is_not_delivered(
    student_client, student, database, connect_socket, notify_user
):
    websocket = await connect_socket(student_client)

    async with database.begin_transaction() as db_session:
        await auth_service.revoke_all_auth_sessions(db_session, user_id=student.id)
        await db_session.rollback()
    await notify_user(student)

    assert (await receive_frame(websocket))["type"] == "notification"


@pytest.mark.parametrize("query", ["", "?token=invalid"])
async def test_invalid_token_closes_with_4401(query, socket_url):
    async with connect(f"{socket_url}{query}", proxy=None) as websocket:
        assert await wait_for_close_code(websocket) == 4401


async def test_revoked_token_closes_with_4401(socket_url, student, issue_token, run_in_transaction):
    token = await issue_token(student)
    await run_in_transaction(auth_service.revoke_all_auth_sessions, user_id=student.id)

    async with connect(f"{socket_url}?token={token}", proxy=None) as websocket:
        assert await wait_for_close_code(websocket) == 4401


async def test_sign_out_closes_only_that_devices_socket(
    student_client, student, create_client, connect_socket
):
    websocket = await connect_socket(student_client)
    other_websocket = await connect_socket(await create_client(student))

    await student_client.post("/auth/signout")

    assert await wait_for_close_code(websocket) == 4401
    assert await exchange_frame(other_websocket, {"type": "ping"}) == {"type": "pong"}


async def test_removal_closes_the_instructors_socket(
    admin_client, instructor_client, instructor, connect_socket
):
    websocket = await connect_socket(instructor_client)

    await admin_client.delete(f"/staff/{instructor.id}")

    assert await wait_for_close_code(websocket) == 4401


@pytest.mark.parametrize(
    ("message", "expected_reason"),
    [
        ("not json", "validation_failed"),
        ("[]", "validation_failed"),
        (b"\x00", "validation_failed"),
        ('{"type": "unknown"}', "validation_failed"),
        pytest.param("x" * (MAX_FRAME_LENGTH + 1), "payload_too_large", id="oversized"),
    ],
)
async def test_invalid_frame_gets_an_error_and_leaves_the_socket_open(
    message, expected_reason, student_client, connect_socket
):
    websocket = await connect_socket(student_client)

    await websocket.send(message)

    assert (await receive_frame(websocket))["reason"] == expected_reason
    assert await exchange_frame(websocket, {"type": "ping"}) == {"type": "pong"}


async def test_registered_handler_receives_the_user(socket_app, instructor_client, connect_socket):
    async def describe_sender(db_session, user, frame_json):
        return InstructorSummary.model_validate(user)

    socket_app.state.socket_hub.frame_handlers = {"describe": describe_sender}
    websocket = await connect_socket(instructor_client)

    frame = await exchange_frame(websocket, {"type": "describe"})

    assert frame["displayName"] == "Jonas Berg"


async def test_error_frame_repeats_the_client_id(student_client, connect_socket):
    websocket = await connect_socket(student_client)
    client_id = str(uuid4())

    frame = await exchange_frame(websocket, {"type": "unknown", "clientId": client_id})

    assert frame["clientId"] == client_id


async def test_lost_listener_closes_sockets_and_then_delivers_again(
    student_client, student, database, connect_socket, notify_user
):
    websocket = await connect_socket(student_client)

    async with database.begin_transaction() as db_session:
        await db_session.execute(TERMINATE_LISTENER_STATEMENT)

    assert await wait_for_close_code(websocket) == 1013
    new_websocket = await connect_socket(student_client)
    subject_id = await notify_user(student)
    assert (await receive_frame(new_websocket))["subjectId"] == subject_id


async def test_log_redacts_the_token(student_client, connect_socket, caplog):
    caplog.set_level(logging.INFO, logger="uvicorn.error")

    await connect_socket(student_client)

    assert "/chat?token=[redacted]" in caplog.text
