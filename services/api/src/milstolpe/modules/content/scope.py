from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.enums import Category, Locale
from milstolpe.core.errors import ErrorReason, ForbiddenError, NotFoundError
from milstolpe.modules.content.models import Chapter
from milstolpe.modules.content.schemas.queries import ContentQuery
from milstolpe.modules.grants import service as grant_service
from milstolpe.modules.users.models import User


class ContentLockedError(ForbiddenError):
    def __init__(self, subject: str) -> None:
        super().__init__(ErrorReason.CONTENT_LOCKED, f"{subject} requires an access grant")


@dataclass(frozen=True)
class ContentScope:
    """The part of the course that a request reads."""

    category: Category
    locale: Locale
    has_full_access: bool


async def resolve_scope(
    db_session: AsyncSession, *, query: ContentQuery, user: User | None
) -> ContentScope:
    active_category = user.active_category if user else None
    category = query.category or active_category or Category.CAR
    unlocked_categories = await grant_service.get_unlocked_categories(db_session, user=user)
    return ContentScope(
        category=category,
        locale=query.locale or (user.locale if user else Locale.SV),
        has_full_access=category in unlocked_categories,
    )


async def resolve_chapter_scope(
    db_session: AsyncSession, *, chapter_id: UUID, query: ContentQuery, user: User | None
) -> ContentScope:
    """Raise NotFoundError or ContentLockedError unless `user` may read the chapter.

    A chapter outside the requested category is read in its own first category.
    """
    chapter = await db_session.get(Chapter, chapter_id)
    if chapter is None or chapter.is_retired or not chapter.categories:
        raise NotFoundError("Chapter", chapter_id)
    scope = await resolve_scope(db_session, query=query, user=user)
    if scope.category not in chapter.categories:
        chapter_query = ContentQuery(category=Category(chapter.categories[0]), locale=scope.locale)
        scope = await resolve_scope(db_session, query=chapter_query, user=user)
    if not (chapter.is_free or scope.has_full_access):
        raise ContentLockedError(f"Chapter {chapter_id}")
    return scope
