from typing import cast

from starlette.datastructures import UploadFile
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response
from starlette.templating import Jinja2Templates
from starlette_admin import CustomView, flash
from starlette_admin.flash import get_flashed_messages

from milstolpe.back_office.context import BASE_PATH


class Page(CustomView):
    def render_template(
        self, request: Request, template_name: str, *, status_code: int = 200, **context: object
    ) -> Response:
        context = {
            "title": self.menu_label,
            "flashed_messages": get_flashed_messages(request),
            **context,
        }
        templates = cast(Jinja2Templates, self.templates)
        return templates.TemplateResponse(request, template_name, context, status_code)


def redirect_with_message(
    request: Request, path: str, message: str, *, category: str = "success"
) -> Response:
    """`path` is relative to the back office."""
    flash(request, message, category)
    return RedirectResponse(BASE_PATH + path, 303)


async def list_uploaded_files(request: Request) -> list[UploadFile]:
    form = await request.form()
    return [
        file for file in form.getlist("files") if isinstance(file, UploadFile) and file.filename
    ]
