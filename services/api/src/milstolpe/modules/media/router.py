from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter, Request
from starlette.datastructures import UploadFile

from milstolpe.core.database import AppDatabase
from milstolpe.core.errors import (
    FieldReason,
    InvalidFieldError,
    PayloadTooLargeError,
    describe_errors,
)
from milstolpe.core.settings import AppSettings
from milstolpe.core.throttle import RateLimit, count_attempt
from milstolpe.modules.auth.dependencies import DetachedUser
from milstolpe.modules.media import service as media_service
from milstolpe.modules.media.photos import MAX_PHOTO_BYTES, convert_photo
from milstolpe.modules.media.schemas import UploadRead

MAX_MULTIPART_OVERHEAD_BYTES = 64 * 1024

# FastAPI reads a declared form before it authenticates, so the route parses the form itself.
UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {
        "multipart/form-data": {
            "schema": {
                "type": "object",
                "required": ["file"],
                "properties": {"file": {"type": "string", "format": "binary"}},
            }
        }
    },
}

router = APIRouter(tags=["media"])


def build_upload_limits(user_id: UUID) -> list[RateLimit]:
    return [
        RateLimit(f"upload:{user_id}", max_count=100, window=timedelta(hours=1)),
        RateLimit(f"upload-daily:{user_id}", max_count=300, window=timedelta(days=1)),
    ]


async def read_uploaded_file(request: Request) -> bytes:
    async with request.form(max_files=1) as form:
        file = form.get("file")
        if not isinstance(file, UploadFile):
            raise InvalidFieldError("file", FieldReason.REQUIRED, "file must be a multipart file")
        content = await file.read()
    if len(content) > MAX_PHOTO_BYTES:
        raise PayloadTooLargeError
    return content


@router.post(
    "/media",
    status_code=201,
    responses=describe_errors(429),
    max_body_size=MAX_PHOTO_BYTES + MAX_MULTIPART_OVERHEAD_BYTES,
    openapi_extra={"requestBody": UPLOAD_REQUEST_BODY},
)
async def upload_photo(
    request: Request, user: DetachedUser, database: AppDatabase, settings: AppSettings
) -> UploadRead:
    """Store a JPEG, PNG, WebP or HEIC photo of at most 10 MB.

    Other content is a 422 with the reason `unsupported_photo` or `too_many_pixels`.
    """
    await count_attempt(database, build_upload_limits(user.id))
    jpeg = await convert_photo(await read_uploaded_file(request))
    async with database.begin_transaction() as db_session:
        asset = await media_service.store_photo(
            db_session, jpeg=jpeg, owner_id=user.id, media_directory=settings.media_directory
        )
    return UploadRead.model_validate(asset)
