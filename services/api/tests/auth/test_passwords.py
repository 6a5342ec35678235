from datetime import timedelta

import pytest

from dev.api.factories import TEST_PASSWORD
from milstolpe.core.clock import get_now
from milstolpe.core.errors import ServiceUnavailableError
from milstolpe.modules.auth import password_service
from tests.helpers import extract_code, get_error

NEW_PASSWORD = "a new password"


@pytest.fixture
def request_reset_code(anonymous_client, student, list_sent_mail):
    async def request_reset_code():
        await anonymous_client.post("/auth/password-reset", json={"email": student.email})
        return extract_code(await list_sent_mail(student.email))

    return request_reset_code


@pytest.fixture
def confirm_reset(anonymous_client, student):
    return lambda code: anonymous_client.post(
        "/auth/password-reset/confirm",
        json={"email": student.email, "code": code, "newPassword": NEW_PASSWORD},
    )


@pytest.fixture
def change_password(student_client):
    defaults = {"currentPassword": TEST_PASSWORD, "newPassword": NEW_PASSWORD}
    return lambda **fields: student_client.post("/auth/password", json=defaults | fields)


async def test_reset_sets_the_new_password(request_reset_code, confirm_reset, sign_in):
    await confirm_reset(await request_reset_code())

    assert (await sign_in(password=NEW_PASSWORD)).status_code == 200


async def test_reset_revokes_existing_tokens(student_client, request_reset_code, confirm_reset):
    await confirm_reset(await request_reset_code())

    assert (await student_client.get("/me")).status_code == 401


async def test_reset_code_is_single_use(request_reset_code, confirm_reset):
    code = await request_reset_code()
    await confirm_reset(code)

    assert get_error(await confirm_reset(code)) == (422, "invalid_reset_code")


async def test_reset_code_expires(request_reset_code, confirm_reset, time_machine):
    code = await request_reset_code()

    time_machine.move_to(get_now() + timedelta(minutes=31))

    assert get_error(await confirm_reset(code)) == (422, "invalid_reset_code")


async def test_latest_of_two_reset_codes_is_valid(request_reset_code, confirm_reset):
    await request_reset_code()

    response = await confirm_reset(await request_reset_code())

    assert response.status_code == 200


async def test_five_wrong_codes_throttle_the_correct_one(request_reset_code, confirm_reset):
    code = await request_reset_code()
    for _ in range(5):
        await confirm_reset("0")

    assert get_error(await confirm_reset(code)) == (429, "throttled")


async def test_reset_for_an_unknown_address_succeeds_without_mail(anonymous_client, list_sent_mail):
    response = await anonymous_client.post("/auth/password-reset", json={"email": "x@example.com"})

    assert response.status_code == 204
    assert await list_sent_mail("x@example.com") == []


async def test_failed_reset_requests_do_not_count_toward_the_limit(anonymous_client, monkeypatch):
    body = {"email": "x@example.com"}

    async def raise_timeout(_db_session, *, email):
        raise ServiceUnavailableError("The lock timeout has expired")

    with monkeypatch.context() as patch:
        patch.setattr(password_service, "send_reset_code", raise_timeout)
        for _ in range(5):
            await anonymous_client.post("/auth/password-reset", json=body)

    assert (await anonymous_client.post("/auth/password-reset", json=body)).status_code == 204


async def test_change_sets_the_new_password(change_password, sign_in):
    await change_password()

    assert (await sign_in(password=NEW_PASSWORD)).status_code == 200


async def test_change_requires_the_current_password(change_password):
    assert get_error(await change_password(currentPassword="wrong")) == (403, "wrong_password")


async def test_change_signs_out_only_other_devices(
    student_client, student, create_client, change_password
):
    other_device_client = await create_client(student)

    await change_password()

    assert (await student_client.get("/me")).status_code == 200
    assert (await other_device_client.get("/me")).status_code == 401


async def test_change_is_refused_when_the_token_is_revoked_during_hashing(
    app, monkeypatch, student_client, change_password
):
    hash_password = app.state.password_hasher.hash_password

    async def revoke_token_and_hash_password(password):
        await student_client.post("/auth/signout")
        return await hash_password(password)

    monkeypatch.setattr(app.state.password_hasher, "hash_password", revoke_token_and_hash_password)

    assert (await change_password()).status_code == 401


async def test_characters_after_72_bytes_are_significant(change_password, sign_in):
    await change_password(newPassword="x" * 80 + "a")

    assert (await sign_in(password="x" * 80 + "a")).status_code == 200
    assert (await sign_in(password="x" * 80 + "b")).status_code == 401
