import re
from datetime import timedelta
from uuid import uuid4

import time_machine
from starlette.routing import Route

from milstolpe.back_office.editors.auth_provider import TOKEN_COOKIE
from milstolpe.core.clock import get_now
from tests.fixtures.back_office import BackOfficeClient

PUBLIC_PATHS = {"/login", "/fonts/{font_name}.ttf"}


def is_sign_in_redirect(response):
    return "/back-office/login" in response.headers.get("Location", "")


async def test_editor_signs_in_whatever_the_case_of_the_address(signed_out_editor_client):
    await signed_out_editor_client.sign_in(" Editor@Example.com ")

    assert "Hi, Maria" in (await signed_out_editor_client.get("/")).text


async def test_app_account_cannot_sign_in(signed_out_editor_client, admin):
    response = await signed_out_editor_client.sign_in(admin.email)

    assert "Wrong e-mail address or password." in response.text


async def test_app_token_opens_no_route(app, admin_client):
    client = BackOfficeClient(admin_client)
    await client.get("/login")
    mount = next(route for route in app.routes if getattr(route, "path", "") == "/back-office")
    open_paths = set()

    for route in filter(lambda route: isinstance(route, Route), mount.routes):
        path = re.sub(r"{.*?}", str(uuid4()), route.path)
        response = await (client.get(path) if "GET" in route.methods else client.post(path))
        if not is_sign_in_redirect(response):
            open_paths.add(route.path)

    assert open_paths == PUBLIC_PATHS


async def test_editor_cookie_does_not_authenticate_api_requests(editor_client):
    token = editor_client.http_client.cookies[TOKEN_COOKIE]

    response = await editor_client.http_client.get(
        "/me", headers={"Authorization": f"Bearer {token}"}
    )

    assert response.status_code == 401


async def test_sign_in_is_throttled_after_ten_failures(signed_out_editor_client):
    for _ in range(10):
        await signed_out_editor_client.sign_in(password="wrong password")

    response = await signed_out_editor_client.sign_in()

    assert "Too many attempts. Try again in 15 min." in response.text


async def test_sign_in_does_not_redirect_to_another_site(signed_out_editor_client):
    response = await signed_out_editor_client.sign_in(query="?next=https://example.com/")

    assert response.headers["Location"] == "http://testserver/back-office/"


async def test_sign_out_revokes_the_token(editor_client):
    token = editor_client.http_client.cookies[TOKEN_COOKIE]

    await editor_client.post("/logout")

    editor_client.http_client.cookies[TOKEN_COOKIE] = token
    assert is_sign_in_redirect(await editor_client.get("/"))


async def test_auth_session_expires_after_twelve_hours(editor_client):
    with time_machine.travel(get_now() + timedelta(hours=12)):
        assert is_sign_in_redirect(await editor_client.get("/"))


async def test_post_without_csrf_token_is_refused(editor_client):
    response = await editor_client.http_client.post(
        "/back-office/schools/create", data={"name": "A"}
    )

    assert response.status_code == 403


async def test_large_body_is_refused_before_sign_in(signed_out_editor_client):
    await signed_out_editor_client.get("/login")

    response = await signed_out_editor_client.upload_files("/uploads", {"a.mp4": bytes(1_000_000)})

    assert response.status_code == 413
