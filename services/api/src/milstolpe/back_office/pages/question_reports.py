from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.responses import Response
from starlette_admin import route

from milstolpe.back_office.context import get_db_session
from milstolpe.back_office.pages.base import Page, redirect_with_message
from milstolpe.core.clock import get_now
from milstolpe.modules.content.models import Question, QuestionReport

MAX_LISTED_QUESTIONS = 50

# A report refers to one version of a question, and the queue groups them by key.
REPORTED_KEYS = (
    select(Question.key, func.min(QuestionReport.created_at).label("first_reported_at"))
    .join(QuestionReport)
    .where(QuestionReport.resolved_at.is_(None))
    .group_by(Question.key)
    .subquery()
)


async def count_reported_questions(db_session: AsyncSession) -> int:
    counts = await db_session.scalars(select(func.count()).select_from(REPORTED_KEYS))
    return counts.one()


async def list_reported_questions(db_session: AsyncSession) -> dict[Question, list[QuestionReport]]:
    """Return the latest version of the questions that have waited longest, with their reports."""
    questions = await db_session.scalars(
        select(Question)
        .join(REPORTED_KEYS, REPORTED_KEYS.c["key"] == Question.key)
        .where(Question.is_latest_version)
        .order_by(REPORTED_KEYS.c.first_reported_at)
        .limit(MAX_LISTED_QUESTIONS)
    )
    question_by_key = {question.key: question for question in questions}
    reports = await db_session.execute(
        select(Question.key, QuestionReport)
        .join(QuestionReport)
        .where(Question.key.in_(question_by_key), QuestionReport.resolved_at.is_(None))
        .order_by(QuestionReport.created_at)
    )
    reports_by_question: dict[Question, list[QuestionReport]] = {}
    for key, report in reports:
        reports_by_question.setdefault(question_by_key[key], []).append(report)
    return reports_by_question


class QuestionReportPage(Page):
    menu_label = "Question reports"
    icon = "fa-solid fa-flag"
    path = "/question-reports"
    route_name = "question-reports"

    @route("")
    async def index(self, request: Request) -> Response:
        db_session = get_db_session(request)
        return self.render_template(
            request,
            "pages/question_reports.html",
            reports_by_question=await list_reported_questions(db_session),
            total_count=await count_reported_questions(db_session),
        )

    @route("/{question_id:uuid}/resolve", methods=["POST"])
    async def resolve_reports(self, request: Request) -> Response:
        db_session = get_db_session(request)
        question = await db_session.get(Question, request.path_params["question_id"])
        if question is None:
            raise HTTPException(404)
        version_ids = select(Question.id).where(Question.key == question.key)
        await db_session.execute(
            update(QuestionReport)
            .where(
                QuestionReport.question_id.in_(version_ids), QuestionReport.resolved_at.is_(None)
            )
            .values(resolved_at=get_now())
        )
        return redirect_with_message(request, self.path, "The reports are marked as handled.")
