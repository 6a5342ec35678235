from pydantic import BaseModel
from starlette.requests import Request
from starlette_admin import ListField, StringField

from milstolpe.back_office.inputs.exercises import INPUT_BY_EXERCISE_KIND, ExerciseInput
from milstolpe.back_office.views import fields
from milstolpe.back_office.views.base import Values, create_section
from milstolpe.back_office.views.content import ContentView
from milstolpe.modules.content.enums import ExerciseKind
from milstolpe.modules.content.models import Exercise


def get_steps(_request: Request, exercise: Exercise) -> list[dict[str, str]]:
    steps = zip(exercise.steps_sv, exercise.steps_en, strict=True)
    return [{"sv": swedish, "en": english} for swedish, english in steps]


def get_answer_text(_request: Request, exercise: Exercise) -> str:
    return ", ".join(exercise.answer_ids)


def create_steps_field() -> ListField:
    steps_field = fields.create_list_field(
        "steps", "In the correct order", StringField("sv", "Swedish"), StringField("en", "English")
    )
    steps_field.getter = get_steps
    return steps_field


TAP_AREAS_FIELD = fields.create_list_field(
    "tap_areas",
    "Areas",
    StringField("id", "Name"),
    StringField("label", "Letter in picture"),
    fields.DecimalNumberField("x", "From left"),
    fields.DecimalNumberField("y", "From top"),
    fields.DecimalNumberField("radius", "Radius"),
    fields.HiddenField("kind"),
)

ANSWER_FIELD = StringField(
    "answer_ids",
    "Answer",
    help_text="The hazard’s name, or the names in driving order with commas between them.",
    getter=get_answer_text,
)

PAIRS_FIELD = fields.create_list_field(
    "pairs",
    "Matching pairs",
    fields.MediaField("image_path", "Left picture"),
    *fields.create_text_row("left", "Left", line_count=2),
    *fields.create_text_row("right", "Right", line_count=2),
)

COLUMNS = (
    fields.MediaField("image_path", "Picture"),
    fields.TitleColumn("prompt_sv", "Task"),
    fields.create_choice_field("kind", "Kind", ExerciseKind),
    fields.ChapterField(),
)

SECTIONS = (
    create_section(
        "Exercise",
        (fields.create_choice_field("kind", "Kind", ExerciseKind), fields.ChapterField()),
        fields.create_text_row("prompt", "Task", line_count=2),
    ),
    create_section(
        "Scene",
        (fields.MediaField("image_path", "Picture", detail_template="fields/scene.html"),),
        variants=[kind for kind in ExerciseKind if kind is not ExerciseKind.MATCH_PAIRS],
    ),
    create_section(
        "Areas to tap",
        (TAP_AREAS_FIELD,),
        (ANSWER_FIELD,),
        variants=[ExerciseKind.TAP_ORDER, ExerciseKind.FIND_HAZARD],
        hint="Fractions of the picture, from 0 to 1. Click in an area’s row, then in the picture.",
    ),
    create_section("Steps", (create_steps_field(),), variants=[ExerciseKind.ORDER_STEPS]),
    create_section(
        "Pairs",
        (PAIRS_FIELD,),
        variants=[ExerciseKind.MATCH_PAIRS],
        hint="The left side is either a picture or a text.",
    ),
    create_section(
        "Explanation",
        fields.create_text_row("explanation", "Explanation", line_count=3),
        fields.create_source_row(),
    ),
    create_section("Recordings", fields.create_recording_row(), hint="The task, read aloud."),
)


class ExerciseView(ContentView[Exercise]):
    row_model = Exercise
    key = "exercises"
    menu_label = "Exercises"
    display_name = "exercise"
    icon = "fa-solid fa-hand-pointer"
    description = "Interactive tasks. An exercise block places one in its chapter."
    columns = COLUMNS
    sections = SECTIONS
    variant_field = "kind"
    title_column = "prompt_sv"
    search_columns = ("key", "prompt_sv", "prompt_en", "source")
    fields_default_sort = ("key",)

    def get_input_model(self, data: Values) -> type[BaseModel]:
        return INPUT_BY_EXERCISE_KIND.get(str(data["kind"]), ExerciseInput)
