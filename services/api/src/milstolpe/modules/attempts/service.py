from collections.abc import Collection, Iterable
from uuid import UUID

from sqlalchemy import Text, cast, exists, false, or_, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.enums import Locale
from milstolpe.core.errors import ConflictError, ErrorReason, NotFoundError
from milstolpe.core.pagination import fetch_page
from milstolpe.modules.attempts import validation
from milstolpe.modules.attempts.models import Attempt, AttemptType
from milstolpe.modules.attempts.schemas import (
    AttemptCreate,
    AttemptDetail,
    AttemptPage,
    AttemptQuery,
    AttemptRead,
)
from milstolpe.modules.content.limits import ATTEMPT_LIMITS
from milstolpe.modules.content.models import Question
from milstolpe.modules.content.question_service import find_questions_by_id
from milstolpe.modules.content.scope import ContentLockedError
from milstolpe.modules.content.serializers import serialize_question
from milstolpe.modules.grants import service as grant_service
from milstolpe.modules.users import service as user_service
from milstolpe.modules.users.models import User


class AttemptIdTakenError(ConflictError):
    def __init__(self, attempt_id: UUID) -> None:
        super().__init__(ErrorReason.ATTEMPT_ID_TAKEN, f"id {attempt_id} belongs to another user")


async def submit_attempt(
    db_session: AsyncSession, *, submission: AttemptCreate, user: User
) -> Attempt:
    """Score and store `submission`. For an id that `user` has sent before, return that attempt."""
    await user_service.lock_users(db_session, user_ids=[user.id])
    if stored_attempt := await find_attempt(db_session, attempt_id=submission.id, user_id=user.id):
        return stored_attempt

    question_by_id = await find_questions_by_id(db_session, question_ids=submission.question_ids)
    await check_access(db_session, submission, question_by_id.values(), user)
    validation.check_counts(submission)
    validation.check_times(submission)
    validation.check_questions(submission, question_by_id)

    questions = [question_by_id[question_id] for question_id in submission.question_ids]
    attempt = score_attempt(submission, questions, user_id=user.id)
    db_session.add(attempt)
    try:
        await db_session.flush()
    except IntegrityError as error:
        raise AttemptIdTakenError(submission.id) from error
    return attempt


async def check_access(
    db_session: AsyncSession, submission: AttemptCreate, questions: Iterable[Question], user: User
) -> None:
    """An expired grant suffices, because a result can be synchronised long after the test."""
    has_free_type = submission.type not in (AttemptType.FINAL, AttemptType.CUSTOM)
    if user.is_staff or (has_free_type and all(question.is_free for question in questions)):
        return
    if not await grant_service.has_ever_held_grant(
        db_session, user_id=user.id, category=submission.category
    ):
        raise ContentLockedError(f"This {submission.type} attempt in {submission.category}")


def score_attempt(
    submission: AttemptCreate, questions: list[Question], *, user_id: UUID
) -> Attempt:
    correctness = [
        answer == question.correct_index
        for question, answer in zip(questions, submission.answers, strict=True)
    ]
    attempt = Attempt(
        **submission.model_dump(by_alias=False, exclude={"question_ids"}),
        user_id=user_id,
        question_ids=[str(question.id) for question in questions],
        correctness=correctness,
        chapter_ids=[str(question.chapter_id) for question in questions],
        subject_areas=[question.chapter.subject_area for question in questions],
        score=sum(correctness),
    )
    if submission.type is AttemptType.FINAL:
        attempt.time_limit_min = submission.time_limit_min or ATTEMPT_LIMITS.final_time_limit_min
        attempt.passed = attempt.score >= ATTEMPT_LIMITS.final_pass_score
    return attempt


async def find_attempt(
    db_session: AsyncSession, *, attempt_id: UUID, user_id: UUID
) -> Attempt | None:
    return await db_session.scalar(
        select(Attempt).where(Attempt.id == attempt_id, Attempt.user_id == user_id)
    )


async def list_attempts(
    db_session: AsyncSession, *, user_id: UUID, query: AttemptQuery
) -> AttemptPage:
    """Return the latest `finished_at` first."""
    statement = select(Attempt.__table__).where(Attempt.user_id == user_id)
    if query.category:
        statement = statement.where(Attempt.category == query.category)
    if query.received_after:
        statement = statement.where(Attempt.received_at > query.received_after)
    page = await fetch_page(
        db_session,
        statement,
        query=query,
        order_by=[Attempt.finished_at, Attempt.id],
        descending=True,
    )
    return AttemptPage.model_validate(page)


async def get_attempt_detail(
    db_session: AsyncSession, *, attempt_id: UUID, user_id: UUID, locale: Locale
) -> AttemptDetail:
    attempt = await find_attempt(db_session, attempt_id=attempt_id, user_id=user_id)
    if attempt is None:
        raise NotFoundError("Attempt", attempt_id)
    question_ids = [UUID(question_id) for question_id in attempt.question_ids]
    question_by_id = await find_questions_by_id(db_session, question_ids=question_ids)
    questions = [
        serialize_question(question_by_id[question_id], category=attempt.category, locale=locale)
        for question_id in question_ids
    ]
    return AttemptDetail(**dict(AttemptRead.model_validate(attempt)), questions=questions)


async def has_attempted_any_question(
    db_session: AsyncSession, *, user_id: UUID, question_ids: Collection[UUID]
) -> bool:
    stored_ids = cast(Attempt.question_ids, Text)
    conditions = [stored_ids.contains(str(question_id)) for question_id in question_ids]
    attempt_exists = exists().where(Attempt.user_id == user_id, or_(false(), *conditions))
    return bool(await db_session.scalar(select(attempt_exists)))
