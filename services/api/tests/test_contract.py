"""The error contract and the development data, on PostgreSQL and on the in-memory stand-in."""

from datetime import time, timedelta

import pytest

from dev.api.factories import TEST_PASSWORD
from dev.api.in_memory import create_in_memory_app
from dev.api.seed import seed_database
from milstolpe.core.body_limit import DEFAULT_MAX_BODY_BYTES
from milstolpe.core.clock import combine_local_time, get_today
from tests.helpers import build_auth_headers, get_error, list_values


@pytest.fixture(params=["postgresql", "in_memory"])
async def app(request, app):
    if request.param == "postgresql":
        yield app
    else:
        async with create_in_memory_app() as in_memory_app:
            yield in_memory_app


async def test_health_is_200(anonymous_client):
    response = await anonymous_client.get("/health")

    assert response.status_code == 200


async def test_missing_token_is_401(anonymous_client):
    response = await anonymous_client.get("/me")

    assert get_error(response) == (401, "unauthenticated")


async def test_wrong_role_is_403(student_client):
    response = await student_client.get("/grants")

    assert get_error(response) == (403, "forbidden")


async def test_unknown_path_is_404(anonymous_client):
    response = await anonymous_client.get("/unknown")

    assert get_error(response) == (404, "not_found")


async def test_duplicate_username_is_409(student_client, classmate):
    response = await student_client.patch("/me", json={"username": classmate.username})

    assert get_error(response) == (409, "username_taken")


async def test_taken_slot_is_409(student_client, classmate_client, create_slot):
    slot = await create_slot()
    await student_client.post(f"/slots/{slot.id}/book")

    response = await classmate_client.post(f"/slots/{slot.id}/book")

    assert get_error(response) == (409, "slot_unavailable")


async def test_booking_moves_a_slot_between_the_lists(student_client, admin, create_slot):
    booked_slot = await create_slot()
    open_slot = await create_slot(instructor=admin)

    await student_client.post(f"/slots/{booked_slot.id}/book")

    assert list_values(await student_client.get("/slots"), "id") == [str(booked_slot.id)]
    assert list_values(await student_client.get("/slots?open=1"), "id") == [str(open_slot.id)]


async def test_open_days_count_slots_per_stockholm_date(student_client, create_slot):
    day = get_today() + timedelta(days=2)
    await create_slot(starts_at=combine_local_time(day, time(0, 30)))
    await create_slot(starts_at=combine_local_time(day, time(12)))

    response = await student_client.get("/open-days")

    assert response.json()["items"] == [{"date": str(day), "openSlotCount": 2}]


async def test_oversized_body_is_413(anonymous_client):
    response = await anonymous_client.post("/auth/signin", json="x" * DEFAULT_MAX_BODY_BYTES)

    assert get_error(response) == (413, "payload_too_large")


async def test_used_code_is_422(trial_client, create_grant):
    grant = await create_grant()
    await trial_client.post("/grants/redeem", json={"code": grant.code})

    response = await trial_client.post("/grants/redeem", json={"code": grant.code})

    assert get_error(response) == (422, "used")


async def test_eleventh_wrong_code_is_429(trial_client):
    for _ in range(10):
        await trial_client.post("/grants/redeem", json={"code": "AAAAAAAAAA"})

    response = await trial_client.post("/grants/redeem", json={"code": "AAAAAAAAAA"})

    assert get_error(response) == (429, "throttled")


@pytest.mark.parametrize(
    "now", ["2027-01-11T00:30+01:00", "2027-03-24T11:00+01:00", "2027-03-28T22:00+02:00"]
)
async def test_seeded_student_has_lessons_at_any_time_of_the_week(
    now, database, settings, anonymous_client, time_machine
):
    time_machine.move_to(now)
    await seed_database(database, settings.media_directory)
    credentials = {"email": "student@example.com", "password": TEST_PASSWORD}
    headers = build_auth_headers(await anonymous_client.post("/auth/signin", json=credentials))

    response = await anonymous_client.get("/slots", headers=headers)

    assert list_values(response, "status") == ["completed"] * 9 + ["booked"] * 3


async def test_hidden_thread_is_404(thread, post_reply, hide_post, classmate_client):
    await post_reply(classmate_client)
    await hide_post(thread)

    response = await classmate_client.get(f"/threads/{thread['id']}")

    assert get_error(response) == (404, "not_found")


async def test_second_battle_round_is_409(battle_path, play_round, student_client):
    await play_round(student_client, battle_path)

    response = await student_client.post(f"{battle_path}/round")

    assert get_error(response) == (409, "round_submitted")
