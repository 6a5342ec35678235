from collections import Counter
from collections.abc import Sequence

from sqlalchemy import func, select
from starlette.requests import Request
from starlette.responses import Response
from starlette_admin import route
from starlette_admin.contrib.sqla import ModelView

from milstolpe.back_office.context import get_db_session
from milstolpe.back_office.pages.base import Page
from milstolpe.back_office.pages.question_reports import count_reported_questions
from milstolpe.modules.content.enums import ReviewStatus
from milstolpe.modules.forum.moderation_queue import count_queued_posts
from milstolpe.modules.schools.models import School


async def count_by_review_status(request: Request, view: ModelView) -> Counter[ReviewStatus]:
    """Count the published items of `view`."""
    counts = await get_db_session(request).execute(
        select(view.model.review_status, func.count())
        .where(~view.model.is_retired)
        .group_by(view.model.review_status)
    )
    return Counter(dict(counts.all()))


class StartPage(Page):
    menu_label = "Start"
    route_name = "index"

    def __init__(self, content_views: Sequence[ModelView]) -> None:
        super().__init__()
        self._content_views = content_views

    @route("")
    async def index(self, request: Request) -> Response:
        db_session = get_db_session(request)
        counts_by_view = {
            view: await count_by_review_status(request, view) for view in self._content_views
        }
        return self.render_template(
            request,
            "pages/start.html",
            counts_by_view=counts_by_view,
            unreviewed_count=sum(
                counts[ReviewStatus.UNREVIEWED] for counts in counts_by_view.values()
            ),
            reported_question_count=await count_reported_questions(db_session),
            queued_post_count=await count_queued_posts(db_session),
            school_count=await db_session.scalar(select(func.count()).where(School.is_member)),
        )
