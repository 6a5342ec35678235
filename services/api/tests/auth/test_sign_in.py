import asyncio
from datetime import timedelta

import jwt
import pytest

from milstolpe.core.clock import get_now
from tests.helpers import get_error


@pytest.fixture
def fail_sign_in(sign_in):
    async def fail_sign_in(attempt_count, **arguments):
        for _ in range(attempt_count):
            await sign_in(password="wrong password", **arguments)

    return fail_sign_in


async def test_email_ignores_case_and_spaces(sign_in, student):
    response = await sign_in(email=f" {student.email.upper()} ")

    assert response.status_code == 200


@pytest.mark.parametrize("credentials", [{"password": "wrong"}, {"email": "nobody@example.com"}])
async def test_wrong_credentials_share_one_reason(credentials, sign_in):
    assert get_error(await sign_in(**credentials)) == (401, "invalid_credentials")


async def test_ten_failures_throttle_the_correct_password(sign_in, fail_sign_in):
    await fail_sign_in(10)

    response = await sign_in()

    assert get_error(response) == (429, "throttled")
    assert response.headers["Retry-After"] == str(response.json()["retryAfterSec"])


async def test_simultaneous_failures_cannot_exceed_the_limit(sign_in):
    responses = await asyncio.gather(*(sign_in(password="wrong") for _ in range(30)))

    assert [response.status_code for response in responses].count(401) == 10


async def test_throttle_ends_with_its_window(sign_in, fail_sign_in, time_machine):
    await fail_sign_in(10)

    time_machine.move_to(get_now() + timedelta(minutes=15))

    assert (await sign_in()).status_code == 200


async def test_failures_from_one_address_do_not_lock_the_account(
    sign_in, fail_sign_in, create_client
):
    await fail_sign_in(60, client=await create_client(client_address="192.0.2.99"))

    assert (await sign_in()).status_code == 200


async def test_failures_in_a_classroom_do_not_lock_its_address(sign_in, fail_sign_in):
    for index in range(30):
        await fail_sign_in(3, email=f"classmate{index}@example.com")

    assert (await sign_in()).status_code == 200


async def test_successful_sign_ins_are_never_throttled(sign_in):
    responses = await asyncio.gather(*(sign_in() for _ in range(30)))

    assert {response.status_code for response in responses} == {200}


async def test_sign_out_revokes_the_token(student_client):
    await student_client.post("/auth/signout")

    assert get_error(await student_client.get("/me")) == (401, "unauthenticated")


async def test_sign_out_keeps_other_devices_signed_in(student_client, student, create_client):
    other_device_client = await create_client(student)

    await student_client.post("/auth/signout")

    assert (await other_device_client.get("/me")).status_code == 200


async def test_token_expires_after_one_year(student_client, time_machine):
    time_machine.move_to(get_now() + timedelta(days=366))

    assert get_error(await student_client.get("/me")) == (401, "unauthenticated")


async def test_token_expires_after_it_was_used(student_client, time_machine):
    (await student_client.get("/me")).raise_for_status()

    time_machine.move_to(get_now() + timedelta(days=366))

    assert get_error(await student_client.get("/me")) == (401, "unauthenticated")


async def test_token_has_the_stored_role_of_an_outdated_user(admin_client, instructor, issue_token):
    await admin_client.delete(f"/staff/{instructor.id}")

    token = await issue_token(instructor)

    assert jwt.decode(token, options={"verify_signature": False})["role"] == "student"


async def test_token_signed_with_another_key_is_refused(anonymous_client, student, issue_token):
    payload = jwt.decode(await issue_token(student), options={"verify_signature": False})
    token = jwt.encode(payload, jwt.Key.load("x" * 32, "HS256"))

    response = await anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert get_error(response) == (401, "unauthenticated")
