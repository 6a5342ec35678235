from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Request, Response

from milstolpe.core.database import AppDatabase, DbSession
from milstolpe.core.enums import Locale
from milstolpe.core.errors import describe_errors
from milstolpe.core.throttle import RateLimit, count_attempt
from milstolpe.modules.auth.dependencies import DetachedUser, OptionalUser
from milstolpe.modules.content import bundle_service, question_service
from milstolpe.modules.content.bundle_response import build_bundle_response
from milstolpe.modules.content.bundle_service import BundleCache
from milstolpe.modules.content.schemas.bundle import ContentBundle, SignPage
from milstolpe.modules.content.schemas.chapters import ChapterPage, ChapterRead
from milstolpe.modules.content.schemas.queries import ContentQuery
from milstolpe.modules.content.schemas.questions import (
    QuestionPage,
    QuestionQuery,
    QuestionReportCreate,
)
from milstolpe.modules.content.scope import resolve_scope

router = APIRouter(tags=["content"])


async def get_bundle_cache(request: Request) -> BundleCache:
    cache: BundleCache = request.app.state.bundle_cache
    return cache


AppBundleCache = Annotated[BundleCache, Depends(get_bundle_cache)]
ContentParameters = Annotated[ContentQuery, Query()]


@router.get(
    "/content/bundle",
    response_model=ContentBundle,
    responses={304: {"description": "The `If-None-Match` header holds the current `ETag`."}},
)
async def get_content_bundle(
    request: Request,
    query: ContentParameters,
    user: OptionalUser,
    db_session: DbSession,
    cache: AppBundleCache,
) -> Response:
    scope = await resolve_scope(db_session, query=query, user=user)
    bundle = await bundle_service.get_bundle(db_session, scope=scope, cache=cache)
    return build_bundle_response(request, bundle)


@router.get("/chapters")
async def list_chapters(
    query: ContentParameters, user: OptionalUser, db_session: DbSession, cache: AppBundleCache
) -> ChapterPage:
    """List all chapters of the category on one page, locked ones included."""
    scope = await resolve_scope(db_session, query=query, user=user)
    bundle = await bundle_service.get_bundle(db_session, scope=scope, cache=cache)
    return ChapterPage(items=list(bundle.chapters), next_cursor=None)


@router.get("/chapters/{chapter_id}", responses=describe_errors(403, 404))
async def get_chapter(
    chapter_id: UUID,
    query: ContentParameters,
    user: OptionalUser,
    db_session: DbSession,
    cache: AppBundleCache,
) -> ChapterRead:
    return await bundle_service.get_chapter(
        db_session, chapter_id=chapter_id, query=query, user=user, cache=cache
    )


@router.get("/signs")
async def list_signs(
    user: OptionalUser, db_session: DbSession, cache: AppBundleCache, locale: Locale | None = None
) -> SignPage:
    """List all signs on one page."""
    scope = await resolve_scope(db_session, query=ContentQuery(locale=locale), user=user)
    bundle = await bundle_service.get_bundle(db_session, scope=scope, cache=cache)
    return SignPage(items=bundle.signs, next_cursor=None)


@router.get("/questions", responses=describe_errors(403, 404))
async def list_questions(
    query: Annotated[QuestionQuery, Query()], user: OptionalUser, db_session: DbSession
) -> QuestionPage:
    """List the questions that the caller may read. A locked `chapterId` is a 403."""
    return await question_service.list_questions(db_session, query=query, user=user)


@router.post(
    "/questions/{question_id}/reports", status_code=204, responses=describe_errors(404, 429)
)
async def report_question(
    question_id: UUID, body: QuestionReportCreate, user: DetachedUser, database: AppDatabase
) -> None:
    """Tell the editors that a question is faulty."""
    limit = RateLimit(f"report-question:{user.id}", max_count=60, window=timedelta(hours=1))
    await count_attempt(database, [limit])
    async with database.begin_transaction() as db_session:
        await question_service.report_question(
            db_session, question_id=question_id, reporter_id=user.id, reason=body.reason
        )
