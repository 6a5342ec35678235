from enum import StrEnum

from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.errors import ErrorReason, ForbiddenError
from milstolpe.modules.content.scope import ContentLockedError
from milstolpe.modules.media.storage import UPLOAD_PATH_PREFIX
from milstolpe.modules.media_access import course_rules, upload_rules
from milstolpe.modules.media_access.course_rules import MediaUsageCache
from milstolpe.modules.users.models import User


class Visibility(StrEnum):
    """The values are Cache-Control directives."""

    PUBLIC = "public"
    PRIVATE = "private"


async def authorize_read(
    db_session: AsyncSession, *, path: str, user: User | None, cache: MediaUsageCache
) -> Visibility:
    """Raise ForbiddenError unless `user` may read the file at `path`."""
    if path.startswith(UPLOAD_PATH_PREFIX):
        if user and await upload_rules.can_read_upload(db_session, path=path, user=user):
            return Visibility.PRIVATE
        raise ForbiddenError(ErrorReason.FORBIDDEN, f"The caller may not read {path}")

    usage = await course_rules.find_usage(db_session, path=path, cache=cache)
    if usage and usage.is_free:
        return Visibility.PUBLIC
    if user and await course_rules.can_read_locked_media(db_session, usage=usage, user=user):
        return Visibility.PRIVATE
    raise ContentLockedError(path)
