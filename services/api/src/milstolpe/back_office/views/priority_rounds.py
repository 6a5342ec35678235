from starlette.requests import Request
from starlette_admin import IntegerField, StringField

from milstolpe.back_office.inputs.items import PriorityRoundInput
from milstolpe.back_office.views import fields
from milstolpe.back_office.views.base import create_section
from milstolpe.back_office.views.content import ContentView
from milstolpe.modules.content.models import PriorityRound

COLUMNS = (
    fields.MediaField("background_path", "Junction"),
    fields.TitleColumn("explanation_sv", "Explanation"),
    fields.TextColumn("level", "Level"),
)

SCENE_FIELD = fields.MediaField(
    "background_path", "Junction", detail_template="fields/round.html", exclude_from_edit=True
)
ANSWER_FIELD = StringField(
    "answer_ids",
    "Driving order",
    getter=lambda _request, priority_round: ", ".join(priority_round.answer_ids),
    exclude_from_edit=True,
)

SECTIONS = (
    create_section(
        "Round",
        (SCENE_FIELD, ANSWER_FIELD),
        fields.create_text_row("explanation", "Explanation", line_count=3),
        (*fields.create_source_row(), IntegerField("level", "Level")),
    ),
)


class PriorityRoundView(ContentView[PriorityRound]):
    row_model = PriorityRound
    input_model = PriorityRoundInput
    key = "game-rounds"
    menu_label = "Game rounds"
    display_name = "game round"
    icon = "fa-solid fa-gamepad"
    description = "The junctions of “Who drives first”. Their scenes come from the shipped course."
    empty_hint = "Load the shipped course with “milstolpe import-content”."
    columns = COLUMNS
    sections = SECTIONS
    search_columns = ("key", "explanation_sv", "explanation_en", "source")
    fields_default_sort = ("level",)

    async def repr(self, obj: PriorityRound, request: Request) -> str:
        return obj.key.replace("-", " ").capitalize()

    def can_create(self, request: Request) -> bool:
        return False
