from datetime import timedelta
from pathlib import Path

from sqlalchemy import delete, exists

from milstolpe.core.clock import get_now
from milstolpe.core.database import Database
from milstolpe.core.timeouts import extend_timeouts
from milstolpe.modules.chat.models import ChatMessage
from milstolpe.modules.forum.models import ForumThread
from milstolpe.modules.media import storage
from milstolpe.modules.media.models import MediaAsset

# Long enough for a phone that went offline between the upload and the message.
UNUSED_UPLOAD_RETENTION = timedelta(days=7)


async def delete_unused_uploads(database: Database, media_directory: Path) -> None:
    """Delete the photos that were never sent, or whose message or thread has been deleted."""
    statement = delete(MediaAsset).where(
        MediaAsset.owner_id.is_not(None),
        MediaAsset.created_at < get_now() - UNUSED_UPLOAD_RETENTION,
        ~exists().where(ChatMessage.photo_path == MediaAsset.path),
        ~exists().where(ForumThread.photo_path == MediaAsset.path),
    )
    async with database.begin_transaction() as db_session:
        await extend_timeouts(db_session)
        paths = list(await db_session.scalars(statement.returning(MediaAsset.path)))
    await storage.delete_files(media_directory, paths)
