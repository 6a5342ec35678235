import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import delete

from dev.api.settings import DevelopmentSettings
from milstolpe.app import create_app
from milstolpe.core.body_limit import DEFAULT_MAX_BODY_BYTES
from milstolpe.core.engines import create_engines
from milstolpe.core.errors import ServiceUnavailableError
from milstolpe.core.events import PostgresEventBus
from milstolpe.modules.auth import service as auth_service
from milstolpe.modules.users.models import User
from tests.helpers import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"[]", b'{"email": "\xff"}', rb'{"email": "a@example.com", "password": "\ud800"}'],
)
async def test_malformed_body_is_422(content, anonymous_client):
    response = await anonymous_client.post("/auth/signin", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (422, "validation_failed")


async def test_every_missing_field_is_named(anonymous_client):
    response = await anonymous_client.post("/auth/signin", json={})

    assert response.json()["fields"] == [
        {"field": "email", "reason": "required"},
        {"field": "password", "reason": "required"},
    ]


async def test_unsupported_method_is_405(anonymous_client):
    assert get_error(await anonymous_client.put("/schools")) == (405, "method_not_allowed")


async def test_endless_body_without_content_length_is_413(anonymous_client):
    async def generate_chunks():
        while True:
            yield b" " * (DEFAULT_MAX_BODY_BYTES // 4)

    response = await anonymous_client.post(
        "/auth/signin", content=generate_chunks(), headers=JSON_HEADERS
    )

    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize("path", ["/health", "/schools"])
async def test_unreachable_database_is_503(path, settings, mailer, unused_tcp_port):
    database_url = f"postgresql://127.0.0.1:{unused_tcp_port}/milstolpe"
    engines = create_engines(DevelopmentSettings(database_url=database_url))
    app = create_app(settings, engines, PostgresEventBus(engines.url), mailer)

    async with AsyncClient(transport=ASGITransport(app), base_url="http://testserver") as client:
        response = await client.get(path)

    assert get_error(response) == (503, "service_unavailable")


async def test_account_deletion_during_a_request_is_503(
    student_client, student, classmate, database, monkeypatch
):
    authenticate_user = auth_service.authenticate_user

    async def authenticate_and_delete_user(db_session, *, claims):
        user = await authenticate_user(db_session, claims=claims)
        async with database.begin_transaction() as other_db_session:
            await other_db_session.execute(delete(User).filter_by(id=student.id))
        return user

    monkeypatch.setattr(auth_service, "authenticate_user", authenticate_and_delete_user)

    response = await student_client.put(f"/blocks/{classmate.id}")

    assert get_error(response) == (503, "service_unavailable")


async def test_updating_a_concurrently_deleted_row_is_unavailable(student, database):
    async def rename_deleted_user():
        async with database.begin_transaction() as db_session:
            user = await db_session.get_one(User, student.id)
            async with database.begin_transaction() as other_db_session:
                await other_db_session.execute(delete(User).filter_by(id=student.id))
            user.display_name = "New Name"

    with pytest.raises(ServiceUnavailableError):
        await rename_deleted_user()
