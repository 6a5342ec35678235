"""Weeks of improving test results and chapter completions, drawn from the imported course."""

from datetime import datetime, timedelta
from random import Random
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.api.seed.accounts import SeededAccounts
from milstolpe.core.clock import combine_local_time, get_today
from milstolpe.core.enums import Category
from milstolpe.modules.attempts.completion_service import merge_completions
from milstolpe.modules.attempts.models import AttemptType
from milstolpe.modules.attempts.schemas import AttemptCreate
from milstolpe.modules.attempts.service import score_attempt
from milstolpe.modules.content.limits import ATTEMPT_LIMITS
from milstolpe.modules.content.models import Question
from milstolpe.modules.content.statements import (
    select_published_chapters,
    select_published_questions,
)
from milstolpe.modules.grants.service import get_unlocked_categories
from milstolpe.modules.users.models import User

MAX_WEEK_COUNT = 6
COMPLETED_CHAPTER_SHARE_PER_WEEK = 0.1
# The share of correct answers in each week. The last two final tests reach the official level.
WEEKLY_ACCURACIES = [0.57, 0.66, 0.71, 0.76, 0.81, 0.84]
# (day of the week, type, question count)
WEEKLY_ATTEMPTS = [
    (0, AttemptType.QUICK, ATTEMPT_LIMITS.quick_question_count),
    (2, AttemptType.CUSTOM, 20),
    (3, AttemptType.REVIEW, ATTEMPT_LIMITS.review_max_question_count),
    (5, AttemptType.QUICK, ATTEMPT_LIMITS.quick_question_count),
    (6, AttemptType.FINAL, ATTEMPT_LIMITS.final_question_count),
]


def generate_answers(
    questions: list[Question], accuracy: float, random: Random
) -> list[int | None]:
    correct_questions = random.sample(questions, round(accuracy * len(questions)))
    return [
        question.correct_index
        if question in correct_questions
        else (question.correct_index + 1) % len(question.options_sv)
        for question in questions
    ]


def generate_start_time(days_ago: int, random: Random) -> datetime:
    midnight = combine_local_time(get_today() - timedelta(days=days_ago))
    return midnight + timedelta(hours=16, minutes=random.randrange(300))


def seed_attempts(
    db_session: AsyncSession,
    *,
    student: User,
    category: Category,
    all_questions: list[Question],
    week_count: int,
) -> None:
    random = Random(student.username)
    free_questions = [question for question in all_questions if question.is_free]
    for week, accuracy in enumerate(WEEKLY_ACCURACIES[:week_count]):
        for day, attempt_type, question_count in WEEKLY_ATTEMPTS:
            candidates = free_questions if attempt_type is AttemptType.QUICK else all_questions
            if len(candidates) < question_count:
                continue
            questions = random.sample(candidates, question_count)
            started_at = generate_start_time(7 * (week_count - week) - day, random)
            submission = AttemptCreate(
                id=uuid4(),
                type=attempt_type,
                category=category,
                question_ids=[question.id for question in questions],
                answers=generate_answers(questions, accuracy, random),
                started_at=started_at,
                finished_at=started_at + timedelta(seconds=question_count * random.randint(22, 36)),
            )
            db_session.add(score_attempt(submission, questions, user_id=student.id))


async def seed_category(
    db_session: AsyncSession, category: Category, week_count_by_student: dict[User, int]
) -> None:
    chapters = list(await db_session.scalars(select_published_chapters(category)))
    questions = list(
        await db_session.scalars(select_published_questions(category).order_by(Question.key))
    )
    for student, week_count in week_count_by_student.items():
        seed_attempts(
            db_session,
            student=student,
            category=category,
            all_questions=questions,
            week_count=week_count,
        )
        completed_count = round(len(chapters) * COMPLETED_CHAPTER_SHARE_PER_WEEK * week_count)
        chapter_ids = [chapter.id for chapter in chapters[:completed_count]]
        await merge_completions(db_session, user_id=student.id, chapter_ids=chapter_ids)


async def seed_study_history(db_session: AsyncSession, accounts: SeededAccounts) -> None:
    """Give the test student the longest history, and classmates with a grant varying ones."""
    week_counts: dict[Category, dict[User, int]] = {category: {} for category in Category}
    for index, student in enumerate([accounts.student, *accounts.classmates]):
        for category in await get_unlocked_categories(db_session, user=student):
            week_counts[category][student] = MAX_WEEK_COUNT - index % MAX_WEEK_COUNT
    for category, week_count_by_student in week_counts.items():
        await seed_category(db_session, category, week_count_by_student)
