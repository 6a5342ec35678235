import re
from datetime import timedelta

import pytest

from milstolpe.core.clock import get_today
from milstolpe.modules.users.models import Role
from tests.helpers import get_error, list_values


def build_batch(valid_days=30, **fields):
    return {"category": "car", "validUntil": str(get_today() + timedelta(days=valid_days))} | fields


async def test_batch_has_the_requested_count_and_note(admin_client):
    response = await admin_client.post("/grants", json=build_batch(codeCount=3, buyerNote="9B"))

    assert list_values(response, "buyerNote") == ["9B", "9B", "9B"]


async def test_codes_have_ten_characters_without_look_alikes(admin_client):
    response = await admin_client.post("/grants", json=build_batch(codeCount=200))

    assert all(re.fullmatch("[2-9A-HJKMNP-Z]{10}", code) for code in list_values(response, "code"))


@pytest.mark.parametrize(
    ("valid_days", "expected_reason"), [(-1, "too_small"), (2000, "too_large")]
)
async def test_validity_is_bounded(valid_days, expected_reason, admin_client):
    response = await admin_client.post("/grants", json=build_batch(valid_days))

    assert response.json()["fields"] == [{"field": "validUntil", "reason": expected_reason}]


async def test_former_member_cannot_issue_codes(create_school, create_staff_user, create_client):
    school = await create_school(is_member=False)
    admin = await create_staff_user(school_id=school.id, role=Role.SCHOOL_ADMIN)

    response = await (await create_client(admin)).post("/grants", json=build_batch())

    assert get_error(response) == (403, "school_not_member")


async def test_list_names_who_redeemed_a_code(admin_client, classmate, create_grant):
    await create_grant(user=classmate)

    assert list_values(await admin_client.get("/grants"), "redeemedByName") == ["Noah Ek"]


async def test_list_filters_by_status(admin_client, create_grant):
    expired_grant = await create_grant(valid_until=get_today() - timedelta(days=1))
    await create_grant()

    response = await admin_client.get("/grants?status=expired")

    assert list_values(response, "code") == [expired_grant.code]


async def test_revoked_code_cannot_be_redeemed(admin_client, trial_client, create_grant):
    grant = await create_grant()

    await admin_client.post(f"/grants/{grant.id}/revoke")

    response = await trial_client.post("/grants/redeem", json={"code": grant.code})
    assert get_error(response) == (422, "not_found")


async def test_redeemed_code_cannot_be_revoked(admin_client, classmate, create_grant):
    grant = await create_grant(user=classmate)

    assert get_error(await admin_client.post(f"/grants/{grant.id}/revoke")) == (409, "used")


@pytest.mark.parametrize("search", ["abcde-23456", "akesson", "noah"])
async def test_search_matches_code_note_or_redeemer(search, admin_client, classmate, create_grant):
    await create_grant(code="ABCDE23456", buyer_note="Familjen Åkesson", user=classmate)
    await create_grant()

    response = await admin_client.get("/grants", params={"q": search})

    assert list_values(response, "code") == ["ABCDE23456"]


async def test_list_selects_one_batch(admin_client):
    batch = await admin_client.post("/grants", json=build_batch(codeCount=2, buyerNote="9B"))
    await admin_client.post("/grants", json=build_batch(buyerNote="9C"))
    created_at = list_values(batch, "createdAt")[0]

    response = await admin_client.get("/grants", params={"createdAt": created_at})

    assert list_values(response, "buyerNote") == ["9B", "9B"]
