"""Every HTTP route against every role, at the records' own school and at another."""

import pytest
from fastapi.routing import APIRoute, iter_route_contexts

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


@pytest.mark.parametrize("caller", sorted(PUBLIC))
async def test_caller_reaches_exactly_the_allowed_routes(caller, records, send_request):
    violations = []

    for rule in RULES:
        method, url = rule.route.format(**records).split()
        files = {"file": encode_photo()} if url == "/media" else None
        body = fill_placeholders(rule.body, records)
        response = await send_request(method, url, json=body, files=files)
        if response.status_code not in get_expected_status_codes(rule, caller):
            violations.append(f"{rule.route}: {response.status_code} {response.text[:120]}")

    assert not violations, "\n".join(violations)
