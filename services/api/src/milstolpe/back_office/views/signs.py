from sqlalchemy import case, select
from starlette.requests import Request
from starlette_admin import StringField

from milstolpe.back_office.context import get_db_session
from milstolpe.back_office.inputs.items import SignInput
from milstolpe.back_office.inputs.validation import InvalidInputError
from milstolpe.back_office.views import fields
from milstolpe.back_office.views.base import Values, create_section
from milstolpe.back_office.views.content import ContentView
from milstolpe.modules.content.enums import SignGroup
from milstolpe.modules.content.models import RoadSign

GROUP_POSITION = case(*((RoadSign.group == group, index) for index, group in enumerate(SignGroup)))

COLUMNS = (
    fields.MediaField("image_path", "Picture"),
    fields.TextColumn("code", "Code"),
    fields.TitleColumn("name_sv", "Name"),
    fields.create_choice_field("group", "Group", SignGroup),
)

SECTIONS = (
    create_section(
        "Sign",
        (fields.MediaField("image_path", "Picture"),),
        (
            StringField("code", "Code"),
            fields.create_choice_field("group", "Group", SignGroup),
            fields.create_order_field(),
        ),
        fields.create_text_row("name", "Name"),
        fields.create_text_row("meaning", "Meaning", line_count=3),
    ),
    create_section(
        "Recordings", fields.create_recording_row(), hint="The name and the meaning, read aloud."
    ),
)


class SignView(ContentView[RoadSign]):
    row_model = RoadSign
    input_model = SignInput
    key = "signs"
    menu_label = "Road signs"
    display_name = "road sign"
    icon = "fa-solid fa-diamond-turn-right"
    description = "The sign catalogue, which is free for everyone."
    header_links = (("Replace pictures", "fa-solid fa-images", "/sign-images"),)
    columns = COLUMNS
    sections = SECTIONS
    title_column = "name_sv"
    search_columns = ("code", "name_sv", "name_en", "meaning_sv", "meaning_en")
    fields_default_sort = ("group", "order")
    sortable_field_mapping = {"group": GROUP_POSITION}  # type: ignore[dict-item]  # noqa: RUF012

    async def save_row(self, request: Request, row: RoadSign | None, values: Values) -> RoadSign:
        # The course import identifies a sign by its code, and would recreate a renamed one.
        if row is not None and row.code != values["code"]:
            raise InvalidInputError({"code": "A code cannot change. Retire the sign and add one."})
        statement = select(RoadSign).where(RoadSign.code == values["code"])
        if await get_db_session(request).scalar(statement) is not row:
            raise InvalidInputError({"code": "Another sign has this code."})
        return await super().save_row(request, row, values)
