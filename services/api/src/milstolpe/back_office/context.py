"""Typed access to what the middleware attaches to a signed-in editor's request."""

from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import Request

from milstolpe.back_office.editors.models import Editor

BASE_PATH = "/back-office"


def get_db_session(request: Request) -> AsyncSession:
    db_session: AsyncSession = request.state.session
    return db_session


def get_current_editor(request: Request) -> Editor:
    editor: Editor = request.state.editor
    return editor


def get_chapter_choices(request: Request) -> list[tuple[str, str]]:
    """Return the id and the title of every chapter."""
    choices: list[tuple[str, str]] = request.state.chapter_choices
    return choices


def get_media_directory(request: Request) -> Path:
    media_directory: Path = request.app.state.settings.media_directory
    return media_directory
