from starlette.requests import Request
from starlette.responses import Response
from starlette_admin import route

from milstolpe.back_office.context import get_db_session
from milstolpe.back_office.pages.base import Page, redirect_with_message
from milstolpe.modules.forum import moderation_queue, moderation_service


class ModerationPage(Page):
    menu_label = "Forum moderation"
    icon = "fa-solid fa-comments"
    path = "/moderation"
    route_name = "moderation"

    @route("")
    async def index(self, request: Request) -> Response:
        db_session = get_db_session(request)
        return self.render_template(
            request,
            "pages/moderation.html",
            entries=await moderation_queue.list_queued_posts(db_session),
            total_count=await moderation_queue.count_queued_posts(db_session),
            suspensions=await moderation_queue.list_suspensions(db_session),
        )

    @route("/posts/{post_id:uuid}/restore", methods=["POST"])
    async def restore_post(self, request: Request) -> Response:
        post_id = request.path_params["post_id"]
        await moderation_service.restore_post(get_db_session(request), post_id=post_id)
        return redirect_with_message(request, self.path, "The post is visible in the forum.")

    @route("/posts/{post_id:uuid}/remove", methods=["POST"])
    async def remove_post(self, request: Request) -> Response:
        post_id = request.path_params["post_id"]
        await moderation_service.remove_post(get_db_session(request), post_id=post_id)
        return redirect_with_message(request, self.path, "The post was removed.")

    @route("/authors/{user_id:uuid}/suspend", methods=["POST"])
    async def suspend_author(self, request: Request) -> Response:
        user_id = request.path_params["user_id"]
        await moderation_service.suspend_author(get_db_session(request), user_id=user_id)
        return redirect_with_message(request, self.path, "The author is suspended from the forum.")

    @route("/authors/{user_id:uuid}/reinstate", methods=["POST"])
    async def reinstate_author(self, request: Request) -> Response:
        user_id = request.path_params["user_id"]
        await moderation_service.reinstate_author(get_db_session(request), user_id=user_id)
        return redirect_with_message(request, self.path, "The author can post again.")
