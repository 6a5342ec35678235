"""The options of a `LookupField`, in Select2's format."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import InstrumentedAttribute
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.responses import JSONResponse, Response

from milstolpe.back_office.context import get_db_session
from milstolpe.back_office.views.base import parse_id
from milstolpe.modules.content.models import Exercise, Film
from milstolpe.modules.media.models import MediaAsset, MediaKind

MAX_OPTION_COUNT = 40


def select_media_options(request: Request, kind: MediaKind) -> Select[str, str]:
    statement = select(MediaAsset.path, MediaAsset.name).filter_by(kind=kind, owner_id=None)
    if path := request.query_params.get("id"):
        return statement.where(MediaAsset.path == path)
    return statement.order_by(MediaAsset.created_at.desc())


def select_item_options(
    request: Request, model: type[Film | Exercise], title: InstrumentedAttribute[str]
) -> Select[UUID, str]:
    statement = select(model.id, title)
    if item_id := request.query_params.get("id"):
        return statement.where(model.id == parse_id(item_id))
    chapter_id = parse_id(request.query_params.get("chapter_id"))
    return statement.where(model.chapter_id == chapter_id, ~model.is_retired).order_by(title)


def select_options(request: Request) -> Select[str, str] | Select[UUID, str]:
    source = request.path_params["source"]
    if source == "films":
        return select_item_options(request, Film, Film.title_sv)
    if source == "exercises":
        return select_item_options(request, Exercise, Exercise.prompt_sv)
    if source not in list(MediaKind):
        raise HTTPException(404)
    return select_media_options(request, MediaKind(source))


async def search_options(request: Request) -> Response:
    """Return the option with `id`, or those whose text has every word of `q`."""
    statement = select_options(request)
    _id_column, text_column = statement.selected_columns
    for word in request.query_params.get("q", "").split():
        statement = statement.where(text_column.icontains(word, autoescape=True))
    rows = await get_db_session(request).execute(statement.limit(MAX_OPTION_COUNT))
    return JSONResponse({"results": [{"id": str(value), "text": text} for value, text in rows]})
