"""Schemathesis: no valid or invalid request causes a 5xx or an undocumented response.

For a longer run, set FUZZ_EXAMPLE_COUNT (for each operation and mode) and FUZZ_SEED.
"""

import os
import re
from contextlib import suppress
from urllib.parse import parse_qsl

import hypothesis
import pytest
import requests
import schemathesis
from hypothesis.errors import Unsatisfiable
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.access.route_table import RULES, fill_placeholders, strip_parameters

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "2"))
SEED = int(os.environ.get("FUZZ_SEED", "1"))

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


def generate_cases(operation, mode):
    cases = []

    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        database=None,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(operation.as_strategy(generation_mode=mode))
    def collect_case(case):
        cases.append(case)

    # An operation without constrained input has no invalid request.
    with suppress(Unsatisfiable):
        collect_case()
    return cases


@pytest.fixture(scope="module")
def cases(shared_app):
    schema = schemathesis.openapi.from_dict(shared_app.openapi())
    operations = [result.ok() for result in schema.get_all_operations()]
    return [
        case
        for operation in operations
        for mode in schemathesis.GenerationMode
        for case in generate_cases(operation, mode)
    ]


def select_references(values):
    return {name: value for name, value in values.items() if "{" in str(value)}


def refer_to_records(case, records):
    """Take ids and codes from the route table: with random ones, most requests end in a 404."""
    route = strip_parameters(case.operation.label)
    rule = next(rule for rule in RULES if strip_parameters(rule.route) == route)
    path, _, query = rule.route.partition("?")
    path_values = fill_placeholders(re.findall(r"\{\w+\}", path), records)
    query_references = fill_placeholders(select_references(dict(parse_qsl(query))), records)
    body_references = fill_placeholders(select_references(rule.body or {}), records)
    return case.operation.Case(
        path_parameters=dict(zip(re.findall(r"\{(\w+)\}", case.path), path_values, strict=True)),
        query=case.query | query_references,
        body=case.body | body_references if isinstance(case.body, dict) else case.body,
        media_type=case.media_type,
    )


def test_every_operation_has_a_case(cases, shared_app):
    operation_count = sum(len(path) for path in shared_app.openapi()["paths"].values())

    assert len({case.operation.label for case in cases}) == operation_count


@pytest.mark.parametrize("caller", ["anonymous", "student", "instructor", "admin"])
async def test_every_response_is_documented(caller, cases, records, send_request):
    for index, generated_case in enumerate(cases):
        case = refer_to_records(generated_case, records) if index % 2 else generated_case
        request = requests.Request(**case.as_transport_kwargs("http://testserver")).prepare()
        request.headers.pop("Authorization", None)

        response = await send_request(
            request.method, request.url, headers=request.headers, content=request.body
        )

        case.validate_response(response, checks=CHECKS)
