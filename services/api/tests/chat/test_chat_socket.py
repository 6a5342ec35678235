import asyncio
import os
import sys
from dataclasses import replace

import pytest

from dev.api.settings import REPOSITORY_DIRECTORY
from milstolpe.modules.chat import message_service
from tests.helpers import exchange_frame, receive_frame


@pytest.fixture
async def student_socket(connect_socket, student_client):
    return await connect_socket(student_client)


@pytest.fixture
async def worker_socket_url(app, settings, database_url):
    """The socket of a server in another operating system process."""
    environment = {
        "API_PORT": "0",
        "DATABASE_URL": database_url,
        "MEDIA_DIRECTORY": str(settings.media_directory),
    }
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "dev.api.worker"),
        cwd=REPOSITORY_DIRECTORY,
        env=os.environ | environment,
        stdout=asyncio.subprocess.PIPE,
    )
    yield f"ws://127.0.0.1:{int(await process.stdout.readline())}/chat"
    process.kill()
    await process.wait()


async def test_message_reaches_the_partner_on_another_process(
    student,
    student_socket,
    instructor_client,
    connect_socket,
    worker_socket_url,
    build_message_frame,
):
    instructor_socket = await connect_socket(instructor_client, url=worker_socket_url)

    ack = await exchange_frame(student_socket, build_message_frame(text="Vi ses!"))

    frame = await receive_frame(instructor_socket)
    assert (ack["type"], ack["from"], ack["text"]) == ("ack", str(student.id), "Vi ses!")
    assert frame == ack | {"type": "message"}


async def test_message_reaches_the_senders_other_device(student, student_socket, send_message):
    message = await send_message(student)

    assert (await receive_frame(student_socket))["id"] == str(message.id)


async def test_message_frame_has_the_protocols_fields(instructor, student_socket, send_message):
    await send_message(instructor)

    frame = await receive_frame(student_socket)

    assert frame.keys() >= {"type", "id", "from", "text", "photoPath", "at"}


@pytest.mark.parametrize(
    "text", ["<b>Hej</b> & {name}\n%s", "🚗" * 2000], ids=["markup", "longest"]
)
async def test_text_arrives_as_typed(
    text, student_socket, instructor_client, connect_socket, build_message_frame
):
    instructor_socket = await connect_socket(instructor_client)

    await exchange_frame(student_socket, build_message_frame(text=text))

    assert (await receive_frame(instructor_socket))["text"] == text


async def test_resend_after_a_lost_ack_gets_the_stored_id(
    student, student_client, connect_socket, send_message, build_message_frame
):
    message = await send_message(student, client_id="a")
    websocket = await connect_socket(student_client)

    ack = await exchange_frame(websocket, build_message_frame(clientId="a"))

    assert (ack["type"], ack["id"]) == ("ack", str(message.id))


async def test_photo_needs_no_text(
    student_socket, student_client, create_upload, build_message_frame
):
    photo_path = await create_upload(student_client)

    ack = await exchange_frame(student_socket, build_message_frame(text="", photoPath=photo_path))

    assert ack["photoPath"] == photo_path


async def test_another_users_upload_is_refused(
    student_socket, classmate_client, create_upload, build_message_frame
):
    frame = build_message_frame(photoPath=await create_upload(classmate_client))

    assert (await exchange_frame(student_socket, frame))["reason"] == "validation_failed"


@pytest.mark.parametrize(
    "fields", [{"text": " "}, {"text": "a" * 2001}, {"text": "a\x00"}, {"conversationId": "1"}]
)
async def test_invalid_message_is_refused_with_its_client_id(
    fields, student_socket, build_message_frame
):
    reply = await exchange_frame(student_socket, build_message_frame(clientId="a", **fields))

    assert (reply["reason"], reply["clientId"]) == ("validation_failed", "a")


async def test_only_participants_can_send(classmate_client, connect_socket, build_message_frame):
    websocket = await connect_socket(classmate_client)

    assert (await exchange_frame(websocket, build_message_frame()))["reason"] == "not_found"


async def test_ended_link_stops_messages_on_an_open_socket(
    student_socket, end_student_link, build_message_frame
):
    await end_student_link()

    reply = await exchange_frame(student_socket, build_message_frame())

    assert reply["reason"] == "conversation_read_only"


async def test_message_over_the_rate_limit_is_refused(
    student, student_socket, build_message_frame, monkeypatch
):
    [limit] = message_service.build_message_limits(student.id)
    exhausted_limits = [replace(limit, max_count=0)]
    monkeypatch.setattr(message_service, "build_message_limits", lambda _user_id: exhausted_limits)

    assert (await exchange_frame(student_socket, build_message_frame()))["reason"] == "throttled"
