"""The test editor, and students' reports of faulty questions."""

from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dev.api.factories import hash_test_password
from dev.api.seed.accounts import SeededAccounts
from milstolpe.back_office.editors.service import create_editor
from milstolpe.core.clock import get_now
from milstolpe.core.enums import Category
from milstolpe.modules.content.models import Question, QuestionReport
from milstolpe.modules.content.statements import select_published_questions

EDITOR_EMAIL = "editor@example.com"

REASONS_PER_QUESTION = [
    ["Jag tycker att två av svaren kan vara rätt.", "Svårt att se på bilden vad som menas."],
    ["Förklaringen säger inte varför mitt svar är fel."],
    ["The English wording is hard to follow."],
]


async def seed_editor(db_session: AsyncSession) -> None:
    await create_editor(
        db_session, email=EDITOR_EMAIL, name="Maria Sandell", password_hash=hash_test_password()
    )


async def seed_question_reports(db_session: AsyncSession, accounts: SeededAccounts) -> None:
    questions = await db_session.scalars(
        select_published_questions(Category.CAR)
        .where(Question.image_path.is_not(None))
        .order_by(Question.text_sv)
        .limit(len(REASONS_PER_QUESTION))
    )
    reporters = iter(accounts.classmates)
    created_at = get_now() - timedelta(days=4)
    for question, reasons in zip(questions, REASONS_PER_QUESTION, strict=False):
        for reason in reasons:
            created_at += timedelta(hours=19, minutes=7)
            report = QuestionReport(
                question_id=question.id,
                reporter_id=next(reporters).id,
                reason=reason,
                created_at=created_at,
            )
            db_session.add(report)
