from collections.abc import Collection
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from milstolpe.core.errors import NotFoundError
from milstolpe.core.pagination import fetch_page
from milstolpe.modules.content.models import Question, QuestionReport
from milstolpe.modules.content.schemas.questions import QuestionPage, QuestionQuery
from milstolpe.modules.content.scope import resolve_chapter_scope, resolve_scope
from milstolpe.modules.content.serializers import serialize_question
from milstolpe.modules.content.statements import select_published_questions
from milstolpe.modules.users.models import User


async def list_questions(
    db_session: AsyncSession, *, query: QuestionQuery, user: User | None
) -> QuestionPage:
    if query.chapter_id is None:
        scope = await resolve_scope(db_session, query=query, user=user)
        statement = select_published_questions(scope.category)
    else:
        scope = await resolve_chapter_scope(
            db_session, chapter_id=query.chapter_id, query=query, user=user
        )
        statement = select_published_questions(scope.category).where(
            Question.chapter_id == query.chapter_id
        )
    if not scope.has_full_access:
        statement = statement.where(Question.is_free)

    page = await fetch_page(
        db_session, statement.add_columns(Question.id), query=query, order_by=[Question.id]
    )
    questions = [
        serialize_question(row["Question"], category=scope.category, locale=scope.locale)
        for row in page.items
    ]
    return QuestionPage(items=questions, next_cursor=page.next_cursor)


async def find_questions_by_id(
    db_session: AsyncSession, *, question_ids: Collection[UUID]
) -> dict[UUID, Question]:
    """Include retired questions, and load `Question.chapter`."""
    questions = await db_session.scalars(
        select(Question).where(Question.id.in_(question_ids)).options(joinedload(Question.chapter))
    )
    return {question.id: question for question in questions}


async def report_question(
    db_session: AsyncSession, *, question_id: UUID, reporter_id: UUID, reason: str
) -> None:
    """Queue a report for the editors. A repeat of an unresolved report changes nothing."""
    if await db_session.get(Question, question_id) is None:
        raise NotFoundError("Question", question_id)
    is_repeat = exists().where(
        QuestionReport.question_id == question_id,
        QuestionReport.reporter_id == reporter_id,
        QuestionReport.reason == reason,
        QuestionReport.resolved_at.is_(None),
    )
    if not await db_session.scalar(select(is_repeat)):
        db_session.add(
            QuestionReport(question_id=question_id, reporter_id=reporter_id, reason=reason)
        )
