from typing import Annotated

import aiofiles.os
from fastapi import APIRouter, Depends, Request
from fastapi.responses import FileResponse

from milstolpe.core.database import DbSession
from milstolpe.core.errors import NotFoundError, describe_errors
from milstolpe.core.settings import AppSettings
from milstolpe.modules.auth.dependencies import OptionalUser
from milstolpe.modules.media import storage
from milstolpe.modules.media_access import service as media_access_service
from milstolpe.modules.media_access.course_rules import MediaUsageCache
from milstolpe.modules.media_access.service import Visibility

ONE_YEAR_SEC = 365 * 24 * 60 * 60

# An SVG that is opened as a document can neither run a script nor load another resource.
SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; img-src data:; style-src 'unsafe-inline'; sandbox"
    ),
    "X-Content-Type-Options": "nosniff",
}

FILE_CONTENT = {"*/*": {"schema": {"type": "string", "format": "binary"}}}

router = APIRouter(tags=["media"])


async def get_usage_cache(request: Request) -> MediaUsageCache:
    cache: MediaUsageCache = request.app.state.media_usage_cache
    return cache


@router.head("/media/{collection}/{file_name}", include_in_schema=False)
@router.get(
    "/media/{collection}/{file_name}",
    response_class=FileResponse,
    responses={
        200: {"description": "The file.", "content": FILE_CONTENT},
        206: {"description": "The part that the `Range` header selects.", "content": FILE_CONTENT},
        **describe_errors(403, 404),
    },
)
async def get_media_file(
    collection: str,
    file_name: str,
    user: OptionalUser,
    db_session: DbSession,
    settings: AppSettings,
    cache: Annotated[MediaUsageCache, Depends(get_usage_cache)],
) -> FileResponse:
    """Serve an image, a film or a recording. The content at a path never changes."""
    path = f"/media/{collection}/{file_name}"
    file = storage.locate_file(settings.media_directory, path)
    if not storage.is_media_path(path) or not await aiofiles.os.path.isfile(file):
        raise NotFoundError("Media file", path)
    visibility = await media_access_service.authorize_read(
        db_session, path=path, user=user, cache=cache
    )
    headers = {"Cache-Control": f"{visibility}, max-age={ONE_YEAR_SEC}, immutable"}
    if visibility is Visibility.PRIVATE:
        headers["Vary"] = "Authorization"
    return FileResponse(
        file, media_type=storage.get_content_type(path), headers=headers | SECURITY_HEADERS
    )
