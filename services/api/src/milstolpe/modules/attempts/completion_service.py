from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.modules.attempts.models import ChapterCompletion
from milstolpe.modules.content.models import Chapter
from milstolpe.modules.users import service as user_service


async def merge_completions(
    db_session: AsyncSession, *, user_id: UUID, chapter_ids: list[UUID]
) -> list[UUID]:
    """Add the known ids among `chapter_ids` to the user's set, and return the whole set."""
    await user_service.lock_users(db_session, user_ids=[user_id])
    stored_ids = set(
        await db_session.scalars(
            select(ChapterCompletion.chapter_id).where(ChapterCompletion.user_id == user_id)
        )
    )
    known_ids = set(await db_session.scalars(select(Chapter.id).where(Chapter.id.in_(chapter_ids))))
    db_session.add_all(
        ChapterCompletion(user_id=user_id, chapter_id=chapter_id)
        for chapter_id in known_ids - stored_ids
    )
    return sorted(stored_ids | known_ids)
