"""Properties of the OpenAPI document that the app's generated client depends on."""

import pytest


@pytest.fixture
def operations(shared_app):
    paths = shared_app.openapi()["paths"].values()
    return [operation for path in paths for operation in path.values()]


@pytest.fixture
def schemas(shared_app):
    return shared_app.openapi()["components"]["schemas"]


def test_operation_ids_are_unique(operations):
    operation_ids = [operation["operationId"] for operation in operations]

    assert sorted(operation_ids) == sorted(set(operation_ids))


def test_every_operation_has_one_tag(operations):
    assert {len(operation["tags"]) for operation in operations} == {1}


def test_schema_names_are_plain_identifiers(schemas):
    assert [name for name in schemas if not name.isalnum()] == []


def test_default_validation_error_schema_is_absent(schemas):
    assert "HTTPValidationError" not in schemas


def test_socket_frames_are_published(schemas):
    assert {"NotificationFrame", "ErrorFrame", "PingFrame", "PongFrame"} <= schemas.keys()
