from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from milstolpe.core.database import DbSession
from milstolpe.core.enums import Locale
from milstolpe.core.errors import describe_errors
from milstolpe.modules.attempts import completion_service
from milstolpe.modules.attempts import service as attempt_service
from milstolpe.modules.attempts.schemas import (
    AttemptCreate,
    AttemptDetail,
    AttemptPage,
    AttemptQuery,
    AttemptRead,
    ChapterCompletions,
)
from milstolpe.modules.auth.dependencies import CurrentUser
from milstolpe.modules.content.limits import ATTEMPT_LIMITS, AttemptLimits

router = APIRouter(tags=["attempts"])


@router.post("/attempts", status_code=201, responses=describe_errors(403, 409))
async def submit_attempt(
    body: AttemptCreate, user: CurrentUser, db_session: DbSession
) -> AttemptRead:
    """Score and store a finished test. A repeated `id` returns the first response."""
    attempt = await attempt_service.submit_attempt(db_session, submission=body, user=user)
    return AttemptRead.model_validate(attempt)


@router.get("/attempts")
async def list_attempts(
    query: Annotated[AttemptQuery, Query()], user: CurrentUser, db_session: DbSession
) -> AttemptPage:
    """List the caller's attempts, the latest `finishedAt` first."""
    return await attempt_service.list_attempts(db_session, user_id=user.id, query=query)


@router.get("/attempts/{attempt_id}", responses=describe_errors(404))
async def get_attempt(
    attempt_id: UUID, user: CurrentUser, db_session: DbSession, locale: Locale | None = None
) -> AttemptDetail:
    return await attempt_service.get_attempt_detail(
        db_session, attempt_id=attempt_id, user_id=user.id, locale=locale or user.locale
    )


@router.get("/test-limits")
async def get_test_limits() -> AttemptLimits:
    """Return the bundle's `testLimits`, for staff, who download no bundle."""
    return ATTEMPT_LIMITS


@router.post("/chapter-completions")
async def merge_chapter_completions(
    body: ChapterCompletions, user: CurrentUser, db_session: DbSession
) -> ChapterCompletions:
    """Return the union of `chapterIds` and the stored set. Unknown ids are ignored."""
    chapter_ids = await completion_service.merge_completions(
        db_session, user_id=user.id, chapter_ids=body.chapter_ids
    )
    return ChapterCompletions(chapter_ids=chapter_ids)
