"""Media files on disk. The media path `/media/x/y` is the file `<media_directory>/x/y`."""

import re
from collections.abc import Iterable
from contextlib import suppress
from pathlib import Path, PurePosixPath
from uuid import uuid4

import aiofiles
import aiofiles.os

COURSE_PATH_PREFIX = "/media/course/"
UPLOAD_PATH_PREFIX = "/media/uploads/"

CONTENT_TYPE_BY_SUFFIX = {
    ".svg": "image/svg+xml",
    ".jpg": "image/jpeg",
    ".png": "image/png",
    ".webp": "image/webp",
    ".mp4": "video/mp4",
    ".mp3": "audio/mpeg",
    ".m4a": "audio/mp4",
    ".wav": "audio/wav",
}

MEDIA_PATH_PATTERN = re.compile(
    rf"(?:{COURSE_PATH_PREFIX}|{UPLOAD_PATH_PREFIX})[0-9a-f]{{1,64}}(?P<suffix>\.\w+)"
)


def is_media_path(path: str) -> bool:
    match = MEDIA_PATH_PATTERN.fullmatch(path)
    return match is not None and match["suffix"] in CONTENT_TYPE_BY_SUFFIX


def get_content_type(path: str) -> str:
    return CONTENT_TYPE_BY_SUFFIX[PurePosixPath(path).suffix]


def locate_file(media_directory: Path, path: str) -> Path:
    return media_directory / path.removeprefix("/media/")


async def write_file(media_directory: Path, path: str, content: bytes) -> None:
    """Write atomically, so that an interrupted write leaves no partial file at `path`."""
    file = locate_file(media_directory, path)
    temporary_file = file.with_name(f".{uuid4().hex}.tmp")
    await aiofiles.os.makedirs(file.parent, exist_ok=True)
    async with aiofiles.open(temporary_file, "wb") as stream:
        await stream.write(content)
    await aiofiles.os.replace(temporary_file, file)


async def delete_files(media_directory: Path, paths: Iterable[str]) -> None:
    """Call this after the deletion of the files' rows has been committed."""
    for path in paths:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(locate_file(media_directory, path))
