"""Assembles the back office and mounts it on the application."""

from pathlib import Path

from starlette.applications import Starlette
from starlette.middleware import Middleware
from starlette.middleware.base import BaseHTTPMiddleware
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response
from starlette_admin import BaseAdmin, DropDown, flash
from starlette_admin.contrib.sqla import ModelView
from starlette_admin.helpers import index_url, safe_redirect_url
from starlette_admin.theme import DefaultTheme, TablerSettings

from milstolpe.back_office import labels, middleware
from milstolpe.back_office.context import BASE_PATH
from milstolpe.back_office.editors.auth_provider import EditorAuthProvider
from milstolpe.back_office.pages.access_codes import AccessCodePage
from milstolpe.back_office.pages.moderation import ModerationPage
from milstolpe.back_office.pages.question_reports import QuestionReportPage
from milstolpe.back_office.pages.sign_images import SignImagePage
from milstolpe.back_office.pages.spreadsheets import SpreadsheetPage
from milstolpe.back_office.pages.start import StartPage
from milstolpe.back_office.pages.uploads import UploadPage
from milstolpe.back_office.routes import ROUTES
from milstolpe.back_office.views.blocks import BlockView
from milstolpe.back_office.views.chapters import ChapterView
from milstolpe.back_office.views.exercises import ExerciseView
from milstolpe.back_office.views.films import FilmView
from milstolpe.back_office.views.media import MediaView
from milstolpe.back_office.views.priority_rounds import PriorityRoundView
from milstolpe.back_office.views.questions import QuestionView
from milstolpe.back_office.views.schools import SchoolView
from milstolpe.back_office.views.signs import SignView
from milstolpe.back_office.views.steps import ChecklistStepView, DrivingStepView
from milstolpe.core.database import Database
from milstolpe.core.errors import NotFoundError
from milstolpe.core.settings import Settings
from milstolpe.modules.auth.passwords import PasswordHasher
from milstolpe.modules.media.course_uploads import MAX_MEGABYTES_BY_KIND, SUFFIXES_BY_KIND

PACKAGE_DIRECTORY = Path(__file__).parent


async def report_missing_row(request: Request, _error: Exception) -> Response:
    """Handle an action on a post, user or invitation that was deleted after its page was loaded."""
    flash(request, "That no longer exists. Someone else may have removed it.", "warning")
    referrer = request.headers.get("Referer", "")
    return RedirectResponse(safe_redirect_url(referrer, request, index_url(request)), 303)


def mount_back_office(
    app: Starlette, settings: Settings, database: Database, hasher: PasswordHasher
) -> None:
    content_views: list[ModelView] = [
        ChapterView(),
        QuestionView(),
        ExerciseView(),
        FilmView(),
        SignView(),
        PriorityRoundView(),
        ChecklistStepView(),
        DrivingStepView(),
    ]
    admin = BaseAdmin(
        title="Milstolpe back office",
        base_url=BASE_PATH,
        templates_dir=str(PACKAGE_DIRECTORY / "templates"),
        static_dir=str(PACKAGE_DIRECTORY / "static"),
        index_view=StartPage(content_views),
        theme=DefaultTheme(TablerSettings(mode="dark", base=None, primary=None, radius=None)),
        auth_provider=EditorAuthProvider(hasher),
        secret_key=settings.signing_key.get_secret_value(),
        timezone_config=None,
        middlewares=[
            Middleware(BaseHTTPMiddleware, dispatch=middleware.add_default_headers),
            Middleware(BaseHTTPMiddleware, dispatch=middleware.identify_editor),
            Middleware(middleware.EditorBodyLimitMiddleware),
        ],
    )
    # Innermost, so that no connection is held while the CSRF check receives an upload.
    admin.middlewares.append(Middleware(BaseHTTPMiddleware, dispatch=middleware.run_in_transaction))
    admin.templates.env.filters.update(instant=labels.format_instant, label=labels.get_label)
    admin.templates.env.globals.update(
        base_path=BASE_PATH,
        suffixes_by_kind=SUFFIXES_BY_KIND,
        max_megabytes_by_kind=MAX_MEGABYTES_BY_KIND,
        max_upload_megabytes=middleware.MAX_UPLOAD_MEGABYTES,
    )

    # The menu shows the views of each DropDown under its heading, and no other views.
    admin.add_view(DropDown("Inbox", [QuestionReportPage, ModerationPage]))
    admin.add_view(DropDown("Course", [*content_views, MediaView]))
    admin.add_view(DropDown("Members", [SchoolView, AccessCodePage]))
    for view in (BlockView, SignImagePage, SpreadsheetPage, UploadPage):
        admin.add_view(view)
    admin.routes.extend(ROUTES)

    admin.mount_to(app)
    admin.app.add_exception_handler(NotFoundError, report_missing_row)
    admin.app.state.settings = settings
    admin.app.state.database = database
