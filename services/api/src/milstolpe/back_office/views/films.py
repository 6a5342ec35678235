from sqlalchemy import select
from starlette.requests import Request

from milstolpe.back_office.context import get_db_session
from milstolpe.back_office.inputs.items import FilmInput
from milstolpe.back_office.views import fields
from milstolpe.back_office.views.base import Values, create_section
from milstolpe.back_office.views.content import ContentView
from milstolpe.modules.content.models import Film
from milstolpe.modules.media.models import MediaAsset, MediaKind

COLUMNS = (
    fields.MediaField("poster_path", "Poster"),
    fields.TitleColumn("title_sv", "Title"),
    fields.ChapterField(),
    fields.TextColumn("duration_sec", "Seconds"),
)

CAPTIONS_FIELD = fields.create_list_field(
    "captions",
    "Each is shown until the next",
    fields.DecimalNumberField("at_sec", "Starts at second"),
    *fields.create_text_row("text", "Caption", line_count=2),
)

SECTIONS = (
    create_section(
        "Film",
        fields.create_text_row("title", "Title"),
        (
            fields.MediaField("video_path", "Film", source=MediaKind.VIDEO),
            fields.MediaField("poster_path", "Poster"),
        ),
        (fields.ChapterField(), fields.create_order_field()),
    ),
    create_section("Captions", (CAPTIONS_FIELD,)),
)


class FilmView(ContentView[Film]):
    row_model = Film
    input_model = FilmInput
    key = "films"
    menu_label = "Films"
    display_name = "film"
    icon = "fa-solid fa-film"
    description = "Short films with captions. A film block places one in its chapter."
    columns = COLUMNS
    sections = SECTIONS
    fields_default_sort = ("key",)

    async def save_row(self, request: Request, row: Film | None, values: Values) -> Film:
        duration_sec = await get_db_session(request).scalar(
            select(MediaAsset.duration_sec).filter_by(path=values["video_path"])
        )
        return await super().save_row(request, row, values | {"duration_sec": duration_sec})
