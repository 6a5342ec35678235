import asyncio
from datetime import timedelta

import pytest

from dev.api.factories import TEST_PASSWORD
from milstolpe.core.clock import get_now
from tests.helpers import build_auth_headers, extract_code, get_error, list_values

INVITEE_EMAIL = "samira@example.com"


@pytest.fixture
def send_invitation(admin_client, list_sent_mail):
    """Send an invitation and return its code."""

    async def send_invitation(email=INVITEE_EMAIL, **fields):
        await admin_client.post("/invitations", json={"email": email, **fields})
        return extract_code(await list_sent_mail(email))

    return send_invitation


@pytest.fixture
def accept_invitation(anonymous_client):
    def accept_invitation(code, **fields):
        body = {"password": TEST_PASSWORD, "displayName": "Samira Lund", "username": "samira"}
        return anonymous_client.post("/invitations/accept", json=body | {"code": code} | fields)

    return accept_invitation


@pytest.mark.parametrize("role", ["instructor", "schoolAdmin"])
async def test_invitee_joins_the_school_in_the_invited_role(
    role, anonymous_client, school, send_invitation, accept_invitation
):
    response = await accept_invitation(await send_invitation(role=role))

    account = (await anonymous_client.get("/me", headers=build_auth_headers(response))).json()
    assert (account["role"], account["schoolId"]) == (role, str(school.id))


async def test_preview_describes_the_invitation(anonymous_client, school, send_invitation):
    response = await anonymous_client.post(
        "/invitations/preview", json={"code": await send_invitation()}
    )

    assert response.json() == {
        "email": INVITEE_EMAIL,
        "role": "instructor",
        "schoolName": school.name,
        "hasAccount": False,
    }


async def test_code_is_single_use(send_invitation, accept_invitation):
    code = await send_invitation()
    await accept_invitation(code)

    assert get_error(await accept_invitation(code)) == (422, "invalid_invitation")


async def test_simultaneous_acceptances_give_one_success(send_invitation, accept_invitation):
    code = await send_invitation()

    responses = await asyncio.gather(*(accept_invitation(code) for _ in range(4)))

    assert [response.is_client_error for response in responses].count(False) == 1


async def test_code_expires_after_14_days(send_invitation, accept_invitation, time_machine):
    code = await send_invitation()

    time_machine.move_to(get_now() + timedelta(days=14, minutes=1))

    assert get_error(await accept_invitation(code)) == (422, "invalid_invitation")


@pytest.mark.parametrize("action", ["resend", "revoke"])
async def test_action_invalidates_the_code(
    action, admin_client, send_invitation, accept_invitation
):
    code = await send_invitation()
    [invitation_id] = list_values(await admin_client.get("/invitations"), "id")

    await admin_client.post(f"/invitations/{invitation_id}/{action}")

    assert get_error(await accept_invitation(code)) == (422, "invalid_invitation")


async def test_resent_code_is_valid(
    admin_client, send_invitation, accept_invitation, list_sent_mail
):
    await send_invitation()
    [invitation_id] = list_values(await admin_client.get("/invitations"), "id")

    await admin_client.post(f"/invitations/{invitation_id}/resend")

    response = await accept_invitation(extract_code(await list_sent_mail(INVITEE_EMAIL)))
    assert response.status_code == 200


async def test_taken_username_leaves_the_code_usable(admin, send_invitation, accept_invitation):
    code = await send_invitation()

    await accept_invitation(code, username=admin.username)

    assert (await accept_invitation(code)).status_code == 200


async def test_existing_student_account_becomes_staff(
    admin_client, student, send_invitation, accept_invitation
):
    await accept_invitation(await send_invitation(student.email))

    assert student.email in list_values(await admin_client.get("/staff"), "email")
    assert list_values(await admin_client.get("/students"), "id") == []


async def test_existing_account_requires_its_password(student, send_invitation, accept_invitation):
    response = await accept_invitation(
        await send_invitation(student.email), password="another password"
    )

    assert get_error(response) == (403, "wrong_password")


async def test_staff_of_another_school_cannot_accept(
    other_school_admin, send_invitation, accept_invitation
):
    response = await accept_invitation(await send_invitation(other_school_admin.email))

    assert get_error(response) == (409, "already_staff")


async def test_own_staff_cannot_be_invited(admin_client, instructor):
    response = await admin_client.post("/invitations", json={"email": instructor.email})

    assert get_error(response) == (409, "already_staff")
