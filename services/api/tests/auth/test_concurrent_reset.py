"""A password reset ends every request that is still verifying the previous password."""

import pytest

from dev.api.factories import TEST_PASSWORD
from dev.api.seed.back_office import EDITOR_EMAIL
from milstolpe.back_office.editors import service as editor_service
from milstolpe.modules.auth import password_service
from tests.helpers import extract_code, get_error


@pytest.fixture
def run_during_verification(app, monkeypatch, run_in_transaction):
    """Commit a service call after a request has read the hash and before it has verified it."""
    hasher = app.state.password_hasher
    verify_password = hasher.verify_password

    def run_during_verification(function, **arguments):
        async def run_function_and_verify_password(password, password_hash):
            await run_in_transaction(function, **arguments)
            return await verify_password(password, password_hash)

        monkeypatch.setattr(hasher, "verify_password", run_function_and_verify_password)

    return run_during_verification


@pytest.fixture
def concurrent_reset(run_during_verification, student):
    run_during_verification(
        password_service.replace_password, user_id=student.id, password_hash="new hash"
    )


@pytest.mark.usefixtures("concurrent_reset")
async def test_sign_in_is_refused(sign_in):
    assert get_error(await sign_in()) == (401, "invalid_credentials")


@pytest.mark.usefixtures("concurrent_reset")
async def test_invitation_acceptance_is_refused(
    admin_client, anonymous_client, student, list_sent_mail
):
    await admin_client.post("/invitations", json={"email": student.email})
    body = {"code": extract_code(await list_sent_mail(student.email)), "password": TEST_PASSWORD}

    response = await anonymous_client.post("/invitations/accept", json=body)

    assert get_error(response) == (403, "wrong_password")


@pytest.mark.usefixtures("concurrent_reset")
async def test_account_deletion_is_refused(student_client):
    response = await student_client.request("DELETE", "/me", json={"password": TEST_PASSWORD})

    assert response.status_code == 401


@pytest.mark.usefixtures("concurrent_reset")
async def test_email_change_is_refused(student_client):
    body = {"email": "new@example.com", "password": TEST_PASSWORD}

    assert (await student_client.patch("/me", json=body)).status_code == 401


async def test_editor_sign_in_is_refused(signed_out_editor_client, run_during_verification):
    run_during_verification(
        editor_service.replace_password, email=EDITOR_EMAIL, password_hash="new hash"
    )

    assert "Wrong e-mail address or password." in (await signed_out_editor_client.sign_in()).text
