import math

from pydantic import ValidationError
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response
from starlette_admin.auth import AdminUser, AuthProvider
from starlette_admin.exceptions import LoginFailed
from starlette_admin.helpers import index_url, safe_redirect_url

from milstolpe.back_office.context import BASE_PATH, get_db_session
from milstolpe.back_office.editors import service as editor_service
from milstolpe.core.database import get_database
from milstolpe.core.errors import ThrottledError, UnauthorizedError
from milstolpe.core.throttle import get_client_address
from milstolpe.modules.auth.passwords import PasswordHasher
from milstolpe.modules.auth.schemas import SignInRequest

TOKEN_COOKIE = "milstolpe_editor"


class EditorAuthProvider(AuthProvider):
    def __init__(self, hasher: PasswordHasher) -> None:
        super().__init__()
        self._hasher = hasher

    async def authenticate(self, request: Request) -> AdminUser | None:
        editor = request.state.editor
        return AdminUser(username=editor.name) if editor else None

    async def login(
        self, username: str, password: str, remember_me: bool, request: Request
    ) -> Response:
        request.state.entered_email = username
        try:
            token = await editor_service.sign_in(
                await get_database(request),
                credentials=SignInRequest(email=username.strip(), password=password),
                client_address=await get_client_address(request),
                hasher=self._hasher,
            )
        except (ValidationError, UnauthorizedError):
            raise LoginFailed("Wrong e-mail address or password.") from None
        except ThrottledError as error:
            minute_count = math.ceil((error.body.retry_after_sec or 1) / 60)
            raise LoginFailed(f"Too many attempts. Try again in {minute_count} min.") from None

        next_url = request.query_params.get("next", "")
        response = RedirectResponse(safe_redirect_url(next_url, request, index_url(request)), 303)
        is_https = request.url.scheme == "https"
        response.set_cookie(TOKEN_COOKIE, token, path=BASE_PATH, httponly=True, secure=is_https)
        return response

    async def logout(self, request: Request) -> Response:
        token = request.cookies[TOKEN_COOKIE]
        await editor_service.revoke_token(get_db_session(request), token=token)
        response = RedirectResponse(index_url(request), 303)
        response.delete_cookie(TOKEN_COOKIE, path=BASE_PATH)
        return response
