from sqlalchemy import select
from starlette.requests import Request
from starlette_admin import BooleanField

from milstolpe.back_office.context import get_db_session
from milstolpe.back_office.inputs.items import ChapterInput
from milstolpe.back_office.views import fields
from milstolpe.back_office.views.base import Values, create_section
from milstolpe.back_office.views.content import ContentView
from milstolpe.modules.content.enums import SubjectArea
from milstolpe.modules.content.models import Chapter, ChapterBlock, Exercise, Film

COLUMNS = (
    fields.TextColumn("order", "Order"),
    fields.MediaField("icon_path", "Icon"),
    fields.TitleColumn("title_sv", "Title"),
    fields.create_choice_field("subject_area", "Subject area", SubjectArea),
    fields.CategoriesField(),
    fields.create_access_column(),
)

SECTIONS = (
    create_section(
        "Chapter",
        fields.create_text_row("title", "Title"),
        (
            fields.create_choice_field("subject_area", "Subject area", SubjectArea),
            fields.create_order_field(),
        ),
        (fields.CategoriesField(), BooleanField("is_free", "Part of the free trial")),
        (fields.MediaField("icon_path", "Icon", detail_template="fields/thumbnail.html"),),
    ),
)


class ChapterView(ContentView[Chapter]):
    row_model = Chapter
    input_model = ChapterInput
    key = "chapters"
    menu_label = "Chapters"
    display_name = "chapter"
    icon = "fa-solid fa-book-open"
    description = "The theory course. Open a chapter to edit its blocks."
    columns = COLUMNS
    sections = SECTIONS
    search_columns = ("key", "title_sv", "title_en")
    fields_default_sort = ("order",)
    detail_template = "views/chapter_detail.html"

    async def load_related_rows(self, request: Request, row: Chapter) -> Values:
        blocks = await get_db_session(request).execute(
            select(ChapterBlock, Film, Exercise)
            .outerjoin(Film, Film.id == ChapterBlock.film_id)
            .outerjoin(Exercise, Exercise.id == ChapterBlock.exercise_id)
            .where(ChapterBlock.chapter_id == row.id)
            .order_by(ChapterBlock.order, ChapterBlock.id)
        )
        return {"blocks": blocks.all()}
