"""Pins the number of SQL statements per request, of which authentication is one."""

from datetime import timedelta

import pytest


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
        ("/slots", 2),
        ("/slots?open=1", 2),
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
        ("/threads?category=car&q=text", 2),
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
