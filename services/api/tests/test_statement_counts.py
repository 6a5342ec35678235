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
