from collections.abc import Iterable
from dataclasses import dataclass
from hashlib import sha256
from pathlib import Path, PurePosixPath
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.errors import FieldReason, InvalidFieldError
from milstolpe.modules.media import storage
from milstolpe.modules.media.models import MediaAsset, MediaKind

CONTENT_HASH_LENGTH = 16


@dataclass(frozen=True)
class CourseFile:
    """The suffix of `name` must be a key of `storage.CONTENT_TYPE_BY_SUFFIX`."""

    name: str
    content: bytes
    duration_sec: int | None = None


async def store_course_files(
    db_session: AsyncSession, *, files: Iterable[CourseFile], media_directory: Path
) -> dict[str, str]:
    """Store the files whose content is new, and return the media path of each by its name.

    A path is the hash of the content, so clients may cache it for ever.
    """
    stored_paths = set(
        await db_session.scalars(select(MediaAsset.path).where(MediaAsset.owner_id.is_(None)))
    )
    path_by_name = {}
    for file in files:
        content_hash = sha256(file.content).hexdigest()[:CONTENT_HASH_LENGTH]
        path = f"{storage.COURSE_PATH_PREFIX}{content_hash}{PurePosixPath(file.name).suffix}"
        path_by_name[file.name] = path
        if not storage.locate_file(media_directory, path).exists():
            await storage.write_file(media_directory, path, file.content)
        if path not in stored_paths:
            stored_paths.add(path)
            asset = MediaAsset(
                kind=MediaKind(storage.get_content_type(path).partition("/")[0]),
                path=path,
                name=file.name,
                byte_size=len(file.content),
                duration_sec=file.duration_sec,
            )
            db_session.add(asset)
    await db_session.flush()
    return path_by_name


async def store_photo(
    db_session: AsyncSession, *, jpeg: bytes, owner_id: UUID, media_directory: Path
) -> MediaAsset:
    """Store the output of `photos.convert_photo` under a random path."""
    asset = MediaAsset(
        kind=MediaKind.IMAGE,
        path=f"{storage.UPLOAD_PATH_PREFIX}{uuid4().hex}.jpg",
        byte_size=len(jpeg),
        owner_id=owner_id,
    )
    db_session.add(asset)
    await db_session.flush()
    await storage.write_file(media_directory, asset.path, jpeg)
    return asset


async def find_asset(db_session: AsyncSession, *, path: str) -> MediaAsset | None:
    return await db_session.scalar(select(MediaAsset).where(MediaAsset.path == path))


async def check_own_upload(
    db_session: AsyncSession, *, photo_path: str, user_id: UUID, field: str = "photoPath"
) -> None:
    """Raise InvalidFieldError for `field` unless the user uploaded the photo at `photo_path`."""
    asset = await find_asset(db_session, path=photo_path)
    if asset is None or asset.owner_id != user_id:
        raise InvalidFieldError(
            field, FieldReason.INVALID, f"{field} is not an upload of the caller"
        )
