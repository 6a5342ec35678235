"""Every HTTP route against every role, at the records' own school and at another."""

import pytest
from fastapi.routing import APIRoute, iter_route_contexts

from milstolpe.modules.auth import service as auth_service
from tests.access.route_table import PUBLIC, RULES, fill_placeholders, strip_parameters
from tests.helpers import encode_photo


def test_table_lists_every_route(shared_app):
    routes = {
        strip_parameters(f"{method} {route.path}")
        for route in iter_route_contexts(shared_app.routes)
        if isinstance(route.original_route, APIRoute)
        for method in route.methods
    }

    assert {strip_parameters(rule.route) for rule in RULES} == routes


def get_expected_status_codes(rule, caller):
    if caller in rule.allowed_callers:
        return {200, 201, 204}
    return {401, 403} if caller == "anonymous" else {403, 404}


@pytest.fixture
def request_route(records, send_request):
    def request_route(rule):
        method, url = rule.route.format(**records).split()
        files = {"file": encode_photo()} if url == "/media" else None
        return send_request(method, url, json=fill_placeholders(rule.body, records), files=files)

    return request_route


@pytest.mark.parametrize("caller", sorted(PUBLIC))
async def test_caller_reaches_exactly_the_allowed_routes(caller, request_route):
    violations = []

    for rule in RULES:
        response = await request_route(rule)
        if response.status_code not in get_expected_status_codes(rule, caller):
            violations.append(f"{rule.route}: {response.status_code} {response.text[:120]}")

    assert not violations, "\n".join(violations)


@pytest.mark.parametrize("caller", ["student", "admin"])
async def test_revoked_token_is_401_on_every_protected_route(
    caller, user_by_caller, request_route, run_in_transaction
):
    rules = [rule for rule in RULES if "anonymous" not in rule.allowed_callers]
    user_id = user_by_caller[caller].id
    await run_in_transaction(auth_service.revoke_all_auth_sessions, user_id=user_id)

    violations = [rule.route for rule in rules if (await request_route(rule)).status_code != 401]

    assert violations == []
