"""Who may read a photo that a user has uploaded."""

from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.modules.chat import message_service
from milstolpe.modules.forum import access as forum_access
from milstolpe.modules.media import service as media_service
from milstolpe.modules.users.models import User


async def can_read_upload(db_session: AsyncSession, *, path: str, user: User) -> bool:
    if await forum_access.can_read_photo(db_session, photo_path=path, viewer_id=user.id):
        return True
    asset = await media_service.find_asset(db_session, path=path)
    if asset is not None and asset.owner_id == user.id:
        return True
    return await message_service.can_read_photo(db_session, photo_path=path, user=user)
