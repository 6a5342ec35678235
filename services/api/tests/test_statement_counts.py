"""Pins the number of SQL statements per request, including authentication."""

from datetime import timedelta

import pytest

from milstolpe.core.clock import get_today


@pytest.fixture(autouse=True)
async def create_rows(create_slot, create_booking, create_checklist_step, create_driving_step):
    for days in range(1, 4):
        await create_slot(starts_in=timedelta(days=days))
        await create_booking(starts_in=timedelta(days=-days))
        await create_checklist_step()
        await create_driving_step()


@pytest.fixture
def count_statements(record_statements):
    async def count_statements(client, path):
        with record_statements() as statements:
            (await client.get(path)).raise_for_status()
        return len(statements)

    return count_statements


@pytest.mark.parametrize(
    ("path", "expected_count"),
    [
        ("/schools?q=centrum", 1),
        ("/slots", 1),
        ("/slots?open=1", 1),
        ("/open-days", 2),
        ("/checklist", 2),
        ("/self-assessments", 2),
        ("/driving-steps", 2),
        ("/private-sessions", 3),
        ("/notifications", 3),
        ("/me", 3),
    ],
)
async def test_student_route_has_a_fixed_statement_count(
    path, expected_count, student_client, count_statements
):
    assert await count_statements(student_client, path) == expected_count


@pytest.mark.usefixtures("classmate")
@pytest.mark.parametrize(
    "path",
    ["/slots?allInstructors=1", "/students", "/school-links", "/grants", "/staff", "/invitations"],
)
async def test_staff_list_takes_two_statements(path, admin_client, count_statements):
    assert await count_statements(admin_client, path) == 2


@pytest.mark.parametrize(
    ("path_template", "expected_count"),
    [
        ("/threads?category=car", 2),
        ("/threads?category=car&q=text", 3),
        ("/threads/{thread_id}/replies", 3),
        ("/blocks", 2),
    ],
)
async def test_forum_route_has_a_fixed_statement_count(
    path_template, expected_count, thread, post_thread, post_reply, trial_client, count_statements
):
    for body in "ABC":
        await post_thread()
        await post_reply(trial_client, body)
    path = path_template.format(thread_id=thread["id"])

    assert await count_statements(trial_client, path) == expected_count


@pytest.mark.usefixtures("bundle")
async def test_battle_list_takes_three_statements(student_client, create_student, count_statements):
    for _ in range(3):
        await student_client.post("/battles", json={"username": (await create_student()).username})

    assert await count_statements(student_client, "/battles") == 3


@pytest.mark.usefixtures("bundle")
@pytest.mark.parametrize(
    ("path", "expected_count"),
    [("/content/bundle", 3), ("/chapters", 3), ("/signs", 3), ("/questions", 3)],
)
async def test_repeated_content_request_has_a_fixed_statement_count(
    path, expected_count, student_client, count_statements
):
    await student_client.get(path)

    assert await count_statements(student_client, path) == expected_count


@pytest.fixture
async def attempts(student_client, build_attempt, free_questions):
    for _ in range(3):
        response = await student_client.post(
            "/attempts", json=build_attempt("retry", free_questions)
        )
        response.raise_for_status()


@pytest.mark.usefixtures("attempts")
async def test_attempt_list_takes_two_statements(student_client, count_statements):
    assert await count_statements(student_client, "/attempts") == 2


@pytest.mark.usefixtures("attempts")
@pytest.mark.parametrize("path_template", ["/students/{id}/attempts", "/slots?studentId={id}"])
async def test_staff_list_of_one_student_takes_three_statements(
    path_template, student, instructor_client, count_statements
):
    assert await count_statements(instructor_client, path_template.format(id=student.id)) == 3


async def test_conversation_list_takes_three_statements(
    instructor_client, create_student, count_statements
):
    for _ in range(3):
        await instructor_client.post("/chats", json={"partnerId": str((await create_student()).id)})

    assert await count_statements(instructor_client, "/chats") == 3


async def test_message_list_takes_three_statements(
    conversation, send_message, student, student_client, count_statements
):
    for _ in range(3):
        await send_message(student)

    assert await count_statements(student_client, f"/chats/{conversation.id}/messages") == 3


async def test_series_preview_takes_four_statements(instructor_client, count_statements):
    start = f"{get_today() + timedelta(days=7)}T09:00:00Z"
    path = f"/slot-series/preview?start={start}&durationMin=60&weekCount=26"

    assert await count_statements(instructor_client, path) == 4
