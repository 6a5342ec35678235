from datetime import UTC, datetime

from milstolpe.back_office.pages.access_codes import count_codes
from milstolpe.core.clock import get_today
from milstolpe.modules.membership.models import StaffInvitation
from tests.fixtures.back_office import list_field_errors
from tests.helpers import extract_code, get_error, list_values

CONTACT_DETAILS = {
    "name": "Älvdalens Körskola",
    "town": "Älvdalen",
    "address": "Dalgatan 1",
    "phone": "0251-123 45",
    "email": "info@example.com",
}


async def test_new_school_appears_in_the_search(editor_client, student_client):
    await editor_client.submit_form("schools", **CONTACT_DETAILS)

    response = await student_client.get("/schools", params={"q": "alvdalen"})
    assert list_values(response, "name") == ["Älvdalens Körskola"]


async def test_invalid_phone_number_is_marked(editor_client, school):
    response = await editor_client.submit_form("schools", school, phone="ring oss")

    assert list(list_field_errors(response)) == ["phone"]


async def test_invitation_is_for_a_school_admin(
    editor_client, school, list_sent_mail, anonymous_client
):
    await editor_client.post(f"/schools/{school.id}/invitations", {"email": "Karin@example.com"})

    code = extract_code(await list_sent_mail("karin@example.com"))
    response = await anonymous_client.post("/invitations/preview", json={"code": code})
    assert response.json()["role"] == "schoolAdmin"


async def test_revoked_invitation_is_deleted(editor_client, school, find_row):
    await editor_client.post(f"/schools/{school.id}/invitations", {"email": "karin@example.com"})
    invitation = await find_row(StaffInvitation)

    await editor_client.post(f"/schools/{school.id}/invitations/{invitation.id}/revoke")

    assert await find_row(StaffInvitation) is None


async def test_former_member_leaves_the_search(editor_client, school, student_client):
    await editor_client.run_action("schools", school, "end_membership")

    assert list_values(await student_client.get("/schools"), "name") == []


async def test_former_member_issues_no_codes(editor_client, school, admin_client):
    await editor_client.run_action("schools", school, "end_membership")

    body = {"category": "car", "validUntil": str(get_today()), "codeCount": 1}
    assert get_error(await admin_client.post("/grants", json=body)) == (403, "school_not_member")


async def test_grants_of_a_former_member_stay_valid(editor_client, school, fetch_bundle):
    await editor_client.run_action("schools", school, "end_membership")

    assert (await fetch_bundle())["hasFullAccess"]


async def test_codes_are_counted_by_month_in_swedish_time(create_grant, run_in_transaction):
    await create_grant(created_at=datetime(2026, 1, 31, 22, 30, tzinfo=UTC))
    await create_grant(created_at=datetime(2026, 1, 31, 23, 30, tzinfo=UTC))
    await create_grant(created_at=datetime(2026, 2, 10, tzinfo=UTC))

    [counts] = (await run_in_transaction(count_codes, year=2026, search="")).values()

    assert counts[:3] == [1, 2, 0]


async def test_school_name_is_shown_as_text(editor_client, create_school, create_grant):
    school = await create_school(name="<u>Skolan</u>")
    await create_grant(school_id=school.id)

    for path in ("/schools/list", f"/schools/detail?pk={school.id}", "/access-codes"):
        page = (await editor_client.get(path)).text
        assert "&lt;u&gt;Skolan" in page
        assert "<u>" not in page
