from starlette.requests import Request

from milstolpe.back_office.context import get_db_session
from milstolpe.back_office.inputs.items import FilmInput
from milstolpe.back_office.inputs.validation import InvalidInputError
from milstolpe.back_office.views import fields
from milstolpe.back_office.views.base import Values, create_section
from milstolpe.back_office.views.content import ContentView
from milstolpe.modules.content.models import Film
from milstolpe.modules.media.models import MediaKind
from milstolpe.modules.media.service import find_asset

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
        video = await find_asset(get_db_session(request), path=str(values["video_path"]))
        if video is None or video.kind is not MediaKind.VIDEO:
            raise InvalidInputError({"video_path": "Choose or upload a film."})
        return await super().save_row(request, row, values | {"duration_sec": video.duration_sec})
