import aiofiles.os
import fontpkg
from sqlalchemy import select
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.responses import FileResponse, Response
from starlette_admin.auth import login_not_required

from milstolpe.back_office.context import get_db_session, get_media_directory
from milstolpe.modules.forum.models import ForumThread
from milstolpe.modules.forum.moderation_queue import QUEUED_POST_IDS
from milstolpe.modules.media import storage
from milstolpe.modules.media_access.router import SECURITY_HEADERS

CACHE_HEADERS = {"Cache-Control": "private, max-age=86400"}

FAMILY_AND_WEIGHT_BY_FONT_NAME = {
    "regular": ("Barlow", 400),
    "semibold": ("Barlow", 600),
    "condensed-bold": ("Barlow Condensed", 700),
}


@login_not_required
async def get_font(request: Request) -> Response:
    font = FAMILY_AND_WEIGHT_BY_FONT_NAME.get(request.path_params["font_name"])
    if font is None:
        raise HTTPException(404)
    family, weight = font
    return FileResponse(fontpkg.path(family, weight=weight), headers=CACHE_HEADERS)


async def can_read_file(request: Request, path: str) -> bool:
    """Editors see course media, and a user's photo only while its post awaits moderation."""
    if path.startswith(storage.COURSE_PATH_PREFIX):
        return True
    statement = select(ForumThread.id).where(
        ForumThread.photo_path == path, ForumThread.id.in_(QUEUED_POST_IDS)
    )
    return await get_db_session(request).scalar(statement) is not None


async def get_media_file(request: Request) -> Response:
    path = f"/media/{request.path_params['collection']}/{request.path_params['file_name']}"
    if not storage.is_media_path(path) or not await can_read_file(request, path):
        raise HTTPException(404)
    file = storage.locate_file(get_media_directory(request), path)
    if not await aiofiles.os.path.isfile(file):
        raise HTTPException(404)
    return FileResponse(
        file, media_type=storage.get_content_type(path), headers=CACHE_HEADERS | SECURITY_HEADERS
    )
