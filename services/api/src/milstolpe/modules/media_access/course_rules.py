"""Who may read course media: a file is as accessible as the most accessible item that uses it."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.modules.attempts import service as attempt_service
from milstolpe.modules.battles.query_service import has_battle_with_any_question
from milstolpe.modules.content.cache import ContentCache, get_content_version
from milstolpe.modules.content.models import (
    Chapter,
    ChapterBlock,
    Exercise,
    Film,
    PriorityRound,
    Question,
    RoadSign,
)
from milstolpe.modules.grants import service as grant_service
from milstolpe.modules.users.models import User


@dataclass
class MediaUsage:
    is_free: bool = False
    categories: set[str] = field(default_factory=set)
    question_ids: set[UUID] = field(default_factory=set)


MediaUsageCache = ContentCache[dict[str, MediaUsage]]


async def build_usage_index(db_session: AsyncSession) -> dict[str, MediaUsage]:
    """Return the usage by media path. Retired items count, since past attempts show them."""
    usage_by_path: defaultdict[str, MediaUsage] = defaultdict(MediaUsage)

    def add_usage(
        paths: Iterable[str | None], *, is_free: bool, categories: Iterable[str] = ()
    ) -> None:
        for path in filter(None, paths):
            usage_by_path[path].is_free |= is_free
            usage_by_path[path].categories.update(categories)

    chapter_by_id = {chapter.id: chapter for chapter in await db_session.scalars(select(Chapter))}
    add_usage([chapter.icon_path for chapter in chapter_by_id.values()], is_free=True)
    for sign in await db_session.scalars(select(RoadSign)):
        add_usage(sign.media_paths, is_free=True)
    for priority_round in await db_session.scalars(select(PriorityRound)):
        add_usage(priority_round.media_paths, is_free=True)

    chapter_parts: list[ChapterBlock | Exercise | Film] = [
        *await db_session.scalars(select(ChapterBlock)),
        *await db_session.scalars(select(Exercise)),
        *await db_session.scalars(select(Film)),
    ]
    for part in chapter_parts:
        # A chapter that is committed during this build is absent; its commit forces a rebuild.
        if chapter := chapter_by_id.get(part.chapter_id):
            add_usage(part.media_paths, is_free=chapter.is_free, categories=chapter.categories)

    for question in await db_session.scalars(select(Question)):
        add_usage(question.media_paths, is_free=question.is_free, categories=question.categories)
        for path in filter(None, question.media_paths):
            usage_by_path[path].question_ids.add(question.id)
    return dict(usage_by_path)


async def find_usage(
    db_session: AsyncSession, *, path: str, cache: MediaUsageCache
) -> MediaUsage | None:
    usage_by_path = await cache.get_or_build(
        version=await get_content_version(db_session),
        build_value=lambda: build_usage_index(db_session),
    )
    return usage_by_path.get(path)


async def can_read_locked_media(
    db_session: AsyncSession, *, usage: MediaUsage | None, user: User
) -> bool:
    """Any grant opens a file without `usage`, which a phone's older bundle may still refer to.

    The media of the questions in one's attempts and battles stays readable after the grant expires.
    """
    unlocked_categories = await grant_service.get_unlocked_categories(db_session, user=user)
    if usage is None:
        return bool(unlocked_categories)
    if usage.categories & unlocked_categories:
        return True
    if await attempt_service.has_attempted_any_question(
        db_session, user_id=user.id, question_ids=usage.question_ids
    ):
        return True
    return await has_battle_with_any_question(
        db_session, player_id=user.id, question_ids=usage.question_ids
    )
