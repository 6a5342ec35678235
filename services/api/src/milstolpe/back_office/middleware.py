from sqlalchemy import select
from starlette.middleware.base import RequestResponseEndpoint
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.requests import Request
from starlette.responses import PlainTextResponse, Response
from starlette.types import ASGIApp, Receive, Scope, Send

from milstolpe.back_office.context import BASE_PATH
from milstolpe.back_office.editors.auth_provider import TOKEN_COOKIE
from milstolpe.back_office.editors.service import find_editor_by_token
from milstolpe.core.database import get_database
from milstolpe.core.errors import ServiceUnavailableError
from milstolpe.core.timeouts import extend_timeouts
from milstolpe.modules.content.models import Chapter
from milstolpe.modules.media.course_uploads import MAX_MEGABYTES_BY_KIND, MEGABYTE

MAX_UPLOAD_MEGABYTES = max(MAX_MEGABYTES_BY_KIND.values())

DEFAULT_HEADERS = {
    # starlette-admin's templates contain inline scripts and styles.
    "Content-Security-Policy": (
        "default-src 'self' 'unsafe-inline'; img-src 'self' data:; object-src 'none'; "
        "base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
    ),
    "X-Content-Type-Options": "nosniff",
    "Cache-Control": "private, no-cache",
}


async def add_default_headers(request: Request, call_next: RequestResponseEndpoint) -> Response:
    response = await call_next(request)
    for name, value in DEFAULT_HEADERS.items():
        response.headers.setdefault(name, value)
    return response


async def identify_editor(request: Request, call_next: RequestResponseEndpoint) -> Response:
    """Set `request.state.editor`, which is None without a valid cookie and for static files."""
    request.state.editor = None
    token = request.cookies.get(TOKEN_COOKIE)
    try:
        if token and not request.url.path.startswith(f"{BASE_PATH}/static/"):
            database = await get_database(request)
            async with database.begin_transaction() as db_session:
                request.state.editor = await find_editor_by_token(db_session, token=token)
        return await call_next(request)
    except ServiceUnavailableError:
        return PlainTextResponse("The database is unavailable. Reload the page in a moment.", 503)


async def run_in_transaction(request: Request, call_next: RequestResponseEndpoint) -> Response:
    """Commit before the response is sent, unless it is an error. Sign-in opens its own."""
    if request.state.editor is None:
        return await call_next(request)
    if "%00" in request.url.query:
        return PlainTextResponse("The query contains a NUL character.", 400)
    database = await get_database(request)
    async with database.begin_transaction() as db_session:
        request.state.session = db_session
        # starlette-admin loads a field's choices synchronously, so they are fetched beforehand.
        chapters = await db_session.execute(
            select(Chapter.id, Chapter.title_sv).order_by(Chapter.order, Chapter.key)
        )
        request.state.chapter_choices = [(str(row.id), row.title_sv) for row in chapters]
        if request.method == "POST":
            # An import or an upload is slow, and other changes wait for its lock on the content.
            await extend_timeouts(db_session)
        response = await call_next(request)
        if response.status_code >= 400:
            await db_session.rollback()
        return response


class EditorBodyLimitMiddleware:
    """Raises the application's request body limit for signed-in editors only."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app
        # The extra megabyte covers the multipart headers.
        self._editor_app = RequestBodyLimitMiddleware(app, (MAX_UPLOAD_MEGABYTES + 1) * MEGABYTE)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_editor = scope.get("state", {}).get("editor") is not None
        app = self._editor_app if is_editor else self._app
        await app(scope, receive, send)
