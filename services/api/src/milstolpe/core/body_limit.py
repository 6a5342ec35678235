"""Refuses oversized request bodies before they are read."""

from fastapi import FastAPI
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from milstolpe.core.error_handlers import build_error_response
from milstolpe.core.errors import PayloadTooLargeError

DEFAULT_MAX_BODY_BYTES = 256 * 1024


class PayloadTooLargeResponseMiddleware:
    """Replaces Starlette's plain-text 413, which bypasses exception handlers, with JSON."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_too_large = False

        async def send_unless_too_large(message: Message) -> None:
            nonlocal is_too_large
            if message["type"] == "http.response.start":
                is_too_large = message["status"] == PayloadTooLargeError.status_code
            if not is_too_large:
                await send(message)

        await self.app(scope, receive, send_unless_too_large)
        if is_too_large:
            error = PayloadTooLargeError()
            await build_error_response(error.status_code, error.body)(scope, receive, send)


def register_body_limit(app: FastAPI) -> None:
    """Apply the default limit. A route overrides it with its `max_body_size` argument."""
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=DEFAULT_MAX_BODY_BYTES)
    app.add_middleware(PayloadTooLargeResponseMiddleware)
