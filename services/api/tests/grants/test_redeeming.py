import asyncio
from collections import Counter
from datetime import date

import pytest

from milstolpe.core.enums import Category
from milstolpe.modules.grants import service as grant_service
from tests.helpers import get_error


def redeem_code(client, code):
    return client.post("/grants/redeem", json={"code": code})


async def test_code_unlocks_its_category(
    trial_client, trial_student, create_grant, run_in_transaction
):
    grant = await create_grant()

    await redeem_code(trial_client, grant.code)

    categories = await run_in_transaction(grant_service.get_unlocked_categories, user=trial_student)
    assert categories == {Category.CAR}


async def test_code_ignores_case_spaces_and_hyphens(trial_client, create_grant):
    await create_grant(code="ABCDE23456")

    assert (await redeem_code(trial_client, " abcde-234 56 ")).status_code == 200


async def test_unknown_code_is_refused(trial_client):
    assert get_error(await redeem_code(trial_client, "ABCDE23456")) == (422, "not_found")


async def test_wrong_category_names_the_codes_category(trial_client, create_grant):
    grant = await create_grant(category=Category.MOPED)

    response = await redeem_code(trial_client, grant.code)

    assert get_error(response) == (422, "wrong_category")
    assert response.json()["category"] == "moped"


async def test_wrong_category_leaves_the_code_unused(trial_client, create_grant):
    grant = await create_grant(category=Category.MOPED)
    await redeem_code(trial_client, grant.code)

    await trial_client.patch("/me", json={"activeCategory": "moped"})

    assert (await redeem_code(trial_client, grant.code)).status_code == 200


@pytest.mark.parametrize(
    ("now", "expected_result"),
    [("2027-06-30T23:59+02:00", (200, None)), ("2027-07-01T00:00+02:00", (422, "expired"))],
)
async def test_code_can_be_redeemed_through_its_last_stockholm_day(
    now, expected_result, trial_student, create_client, create_grant, time_machine
):
    time_machine.move_to(now)
    grant = await create_grant(valid_until=date(2027, 6, 30))

    response = await redeem_code(await create_client(trial_student), grant.code)

    assert get_error(response) == expected_result


@pytest.mark.parametrize(
    ("now", "expected_categories"),
    [("2027-06-30T23:59+02:00", {Category.CAR}), ("2027-07-01T00:00+02:00", set())],
)
async def test_access_lasts_through_the_last_stockholm_day(
    now, expected_categories, trial_student, create_grant, run_in_transaction, time_machine
):
    time_machine.move_to(now)
    await create_grant(user=trial_student, valid_until=date(2027, 6, 30))

    categories = await run_in_transaction(grant_service.get_unlocked_categories, user=trial_student)

    assert categories == expected_categories


async def test_simultaneous_redemptions_give_one_success(
    create_student, create_client, create_grant
):
    grant = await create_grant()
    clients = [await create_client(await create_student()) for _ in range(10)]

    responses = await asyncio.gather(*(redeem_code(client, grant.code) for client in clients))

    assert Counter(map(get_error, responses)) == {(200, None): 1, (422, "used"): 9}


async def test_throttled_student_does_not_block_a_classmate(
    trial_client, classmate_client, create_grant
):
    grant = await create_grant()
    for _ in range(11):
        await redeem_code(trial_client, "AAAAAAAAAA")

    assert (await redeem_code(classmate_client, grant.code)).status_code == 200
