from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import Request

from milstolpe.back_office.context import get_db_session
from milstolpe.back_office.inputs.blocks import INPUT_BY_BLOCK_TYPE, BlockInput
from milstolpe.back_office.inputs.validation import InvalidInputError, assign_values
from milstolpe.back_office.labels import get_label
from milstolpe.back_office.views import fields
from milstolpe.back_office.views.base import TableView, Values, create_section
from milstolpe.modules.content.editing import record_edit
from milstolpe.modules.content.enums import BlockType, Game, TextStyle
from milstolpe.modules.content.models import Chapter, ChapterBlock, Exercise, Film

SECTIONS = (
    create_section(
        "Block",
        (fields.create_choice_field("type", "Type", BlockType), fields.ChapterField()),
        (fields.CategoriesField(help_text="With none ticked, all of the chapter’s apply."),),
    ),
    create_section(
        "Heading",
        fields.create_text_row("heading", "Heading"),
        variants=[BlockType.TEXT, BlockType.IMAGE_SERIES],
    ),
    create_section(
        "Text",
        fields.create_text_row("body", "Text", line_count=8),
        (fields.create_choice_field("style", "Style", TextStyle), *fields.create_source_row()),
        variants=[BlockType.TEXT],
        hint="Each line is a paragraph. Start a line with “- ” to make it a bullet.",
    ),
    create_section(
        "Picture and recordings",
        (fields.MediaField("image_path", "Picture"),),
        fields.create_text_row("caption", "Caption"),
        fields.create_recording_row(),
        variants=[BlockType.TEXT],
    ),
    create_section(
        "Image series",
        (
            fields.create_list_field(
                "steps",
                "Steps",
                fields.MediaField("image_path", "Picture"),
                *fields.create_text_row("caption", "Caption", line_count=4),
            ),
        ),
        variants=[BlockType.IMAGE_SERIES],
    ),
    create_section(
        "Film",
        (fields.LookupField("film_id", "One of the chapter’s films", source="films"),),
        variants=[BlockType.VIDEO_REF],
    ),
    create_section(
        "Exercise",
        (fields.LookupField("exercise_id", "One of the chapter’s exercises", source="exercises"),),
        variants=[BlockType.EXERCISE_REF],
    ),
    create_section(
        "Game", (fields.create_choice_field("game", "Game", Game),), variants=[BlockType.GAME_REF]
    ),
)

# A block whose type changes must not keep the reference of its previous type.
EMPTY_REFERENCES: Values = {"film_id": None, "exercise_id": None, "game": None}


async def check_references(db_session: AsyncSession, values: Values) -> None:
    """The app shows a film or an exercise only in the chapter that it belongs to."""
    for field_name, model in (("film_id", Film), ("exercise_id", Exercise)):
        if field_name in values:
            statement = select(model.chapter_id).where(model.id == values[field_name])
            if await db_session.scalar(statement) != values["chapter_id"]:
                raise InvalidInputError({field_name: "Choose one that belongs to this chapter."})


class BlockView(TableView[ChapterBlock]):
    """Only the form is used. The chapter's detail page lists its blocks."""

    row_model = ChapterBlock
    key = "blocks"
    menu_label = "Chapter"
    display_name = "block"
    sections = SECTIONS
    variant_field = "type"

    def is_accessible(self, request: Request) -> bool:
        return request.url.path.endswith(("/create", "/edit"))

    async def repr(self, obj: ChapterBlock, request: Request) -> str:
        return f"{get_label(obj.type)} block"

    def get_input_model(self, data: Values) -> type[BaseModel]:
        return INPUT_BY_BLOCK_TYPE.get(str(data["type"]), BlockInput)

    async def save_row(
        self, request: Request, row: ChapterBlock | None, values: Values
    ) -> ChapterBlock:
        db_session = get_db_session(request)
        await check_references(db_session, values)
        block = row or ChapterBlock()
        chapters = await db_session.scalars(
            select(Chapter).where(Chapter.id.in_([block.chapter_id, values["chapter_id"]]))
        )
        if block.chapter_id != values["chapter_id"]:
            last_order = await db_session.scalar(
                select(func.max(ChapterBlock.order)).filter_by(chapter_id=values["chapter_id"])
            )
            block.order = (last_order or 0) + 1
        if assign_values(block, EMPTY_REFERENCES | values):
            for chapter in chapters:
                record_edit(chapter)
        db_session.add(block)
        return block
