"""Converts exceptions to `ErrorResponse` bodies."""

from collections.abc import Mapping

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic_core import ErrorDetails
from starlette.exceptions import HTTPException

from milstolpe.core.errors import ApiError, ErrorReason, ErrorResponse, FieldError, FieldReason

FIELD_REASON_BY_PYDANTIC_TYPE = {
    "missing": FieldReason.REQUIRED,
    "string_too_short": FieldReason.TOO_SHORT,
    "too_short": FieldReason.TOO_SHORT,
    "string_too_long": FieldReason.TOO_LONG,
    "too_long": FieldReason.TOO_LONG,
    "greater_than": FieldReason.TOO_SMALL,
    "greater_than_equal": FieldReason.TOO_SMALL,
    "less_than": FieldReason.TOO_LARGE,
    "less_than_equal": FieldReason.TOO_LARGE,
}

ERROR_REASON_BY_STATUS_CODE = {
    404: ErrorReason.NOT_FOUND,
    405: ErrorReason.METHOD_NOT_ALLOWED,
    413: ErrorReason.PAYLOAD_TOO_LARGE,
}


def build_error_response(
    status_code: int, body: ErrorResponse, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(body.model_dump(mode="json", exclude_none=True), status_code, headers)


def build_field_error(details: ErrorDetails) -> FieldError:
    request_part, *path = details["loc"]
    is_field_error = bool(path) and details["type"] != "json_invalid"
    return FieldError(
        field=".".join(map(str, path)) if is_field_error else str(request_part),
        reason=FIELD_REASON_BY_PYDANTIC_TYPE.get(details["type"], FieldReason.INVALID),
    )


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error.status_code, error.body, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        """Name the invalid fields without their values, which can be passwords."""
        fields = [build_field_error(details) for details in error.errors()]
        message = "; ".join(f"{field.field}: {field.reason}" for field in fields)
        body = ErrorResponse(reason=ErrorReason.VALIDATION_FAILED, message=message, fields=fields)
        return build_error_response(422, body)

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
        """Report an unparsable body, the framework's 400, as 422 like all other invalid input."""
        status_code = 422 if error.status_code == 400 else error.status_code
        reason = ERROR_REASON_BY_STATUS_CODE.get(status_code, ErrorReason.VALIDATION_FAILED)
        body = ErrorResponse(reason=reason, message=error.detail)
        return build_error_response(status_code, body, error.headers)
