import asyncio

import jwt
import pytest

from milstolpe.core.clock import get_now
from milstolpe.core.throttle import ThrottleCounter
from milstolpe.modules.auth.rate_limits import build_sign_up_limits
from tests.helpers import build_auth_headers, get_error


@pytest.fixture
def sign_up(anonymous_client):
    defaults = {
        "email": "elsa@example.com",
        "password": "a long password",
        "displayName": "Elsa Nyström",
        "username": "elsa",
    }

    def sign_up(client=anonymous_client, **fields):
        return client.post("/auth/signup", json=defaults | fields)

    return sign_up


@pytest.fixture
def create_account(anonymous_client, sign_up):
    async def create_account(**fields):
        headers = build_auth_headers(await sign_up(**fields))
        return (await anonymous_client.get("/me", headers=headers)).json()

    return create_account


async def test_new_account_has_no_category_school_or_grant(create_account):
    account = await create_account()

    assert (account["activeCategory"], account["schoolId"], account["grants"]) == (None, None, [])


async def test_sign_up_ignores_a_requested_role(create_account):
    assert (await create_account(role="schoolAdmin"))["role"] == "student"


async def test_sign_up_stores_the_locale(create_account):
    assert (await create_account(locale="en"))["locale"] == "en"


async def test_token_carries_the_role(sign_up):
    token = (await sign_up()).json()["token"]

    assert jwt.decode(token, options={"verify_signature": False})["role"] == "student"


async def test_email_is_unique_ignoring_case_and_spaces(sign_up):
    await sign_up()

    response = await sign_up(email=" Elsa@Example.com ", username="other")

    assert get_error(response) == (409, "email_taken")


async def test_username_is_unique_ignoring_case_and_spaces(sign_up):
    await sign_up(username="åsa")

    response = await sign_up(email="other@example.com", username=" ÅSA ")

    assert get_error(response) == (409, "username_taken")


async def test_simultaneous_sign_ups_create_one_account(sign_up):
    responses = await asyncio.gather(*(sign_up() for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


@pytest.mark.parametrize(
    ("field", "value", "expected_reason"),
    [
        ("email", "elsa", "invalid"),
        ("email", "åsa@example.com", "invalid"),
        ("password", "short", "too_short"),
        ("displayName", "   ", "too_short"),
        ("displayName", "x" * 81, "too_long"),
        ("displayName", "Elsa\x00", "invalid"),
        ("displayName", "Elsa\nNyström", "invalid"),
        ("username", "elsa nyström", "invalid"),
    ],
)
async def test_invalid_value_names_its_field(field, value, expected_reason, sign_up):
    response = await sign_up(**{field: value})

    assert response.json()["fields"] == [{"field": field, "reason": expected_reason}]


async def test_validation_error_does_not_echo_the_password(sign_up):
    response = await sign_up(password="hemlig")

    assert "hemlig" not in response.text


@pytest.fixture
async def exhausted_address(save_row, create_client, sign_up):
    """An IP address that has just made its last allowed sign-up."""
    address = "192.0.2.200"
    [limit] = build_sign_up_limits(address)
    await save_row(
        ThrottleCounter(
            key_hash=limit.key_hash,
            attempt_count=limit.max_count - 1,
            expires_at=get_now() + limit.window,
        )
    )
    client = await create_client(client_address=address)
    (await sign_up(client, email="omar@example.com", username="omar")).raise_for_status()
    return address


async def test_sign_up_past_the_address_limit_is_429(exhausted_address, create_client, sign_up):
    response = await sign_up(await create_client(client_address=exhausted_address))

    assert response.status_code == 429


async def test_address_limit_does_not_affect_other_addresses(exhausted_address, sign_up):
    assert (await sign_up()).status_code == 201
