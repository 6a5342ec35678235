import asyncio

import pytest

from tests.helpers import list_values


@pytest.fixture
def list_messages(student_client, conversation):
    return lambda **query: student_client.get(f"/chats/{conversation.id}/messages", params=query)


@pytest.fixture
async def five_messages(send_message, instructor):
    return [await send_message(instructor) for _ in range(5)]


@pytest.mark.usefixtures("five_messages")
@pytest.mark.parametrize(
    ("query", "expected_sequences"),
    [
        ({}, [4, 5]),
        ({"before": 4}, [2, 3]),
        ({"since": 0}, [1, 2]),
        ({"since": 2}, [3, 4]),
        ({"since": 5}, []),
    ],
)
async def test_page_holds_the_adjacent_messages(query, expected_sequences, list_messages):
    assert list_values(await list_messages(limit=2, **query), "sequence") == expected_sequences


@pytest.mark.usefixtures("five_messages")
@pytest.mark.parametrize(("query", "expected_sequences"), [({}, [2, 3]), ({"since": 1}, [4, 5])])
async def test_cursor_continues_in_the_same_direction(query, expected_sequences, list_messages):
    cursor = (await list_messages(limit=2, **query)).json()["nextCursor"]

    response = await list_messages(limit=2, cursor=cursor, **query)

    assert list_values(response, "sequence") == expected_sequences


async def test_simultaneous_messages_are_numbered_without_gaps(
    student, instructor, send_message, list_messages
):
    await asyncio.gather(*(send_message(sender) for sender in [student, instructor] * 5))

    assert list_values(await list_messages(), "sequence") == list(range(1, 11))


async def test_simultaneous_resends_are_stored_once(student, send_message, list_messages):
    await asyncio.gather(*(send_message(student, client_id="a") for _ in range(4)))

    assert list_values(await list_messages(), "clientId") == ["a"]


async def test_both_participants_may_use_the_same_client_id(
    student, instructor, send_message, list_messages
):
    await send_message(student, "Question", client_id="1")
    await send_message(instructor, "Answer", client_id="1")

    assert list_values(await list_messages(), "text") == ["Question", "Answer"]


async def test_photo_is_readable_by_the_participants_alone(
    student,
    instructor,
    classmate,
    admin,
    student_client,
    create_client,
    create_upload,
    send_message,
):
    photo_path = await create_upload(student_client)

    await send_message(student, photo_path=photo_path)

    clients = [await create_client(user) for user in (student, instructor, classmate, admin, None)]
    status_codes = [(await client.get(photo_path)).status_code for client in clients]
    assert status_codes == [200, 200, 403, 403, 403]


@pytest.mark.usefixtures("five_messages")
@pytest.mark.parametrize("path_template", ["/chats", "/chats/{}/messages"])
async def test_list_takes_three_statements(
    path_template, student_client, conversation, record_statements
):
    with record_statements() as statements:
        (await student_client.get(path_template.format(conversation.id))).raise_for_status()

    assert len(statements) == 3
