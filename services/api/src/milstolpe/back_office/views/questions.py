from dataclasses import dataclass

from sqlalchemy import Select, select
from starlette.requests import Request
from starlette_admin import BooleanField, EnumField, RequestAction, TextAreaField, flash

from milstolpe.back_office.context import get_db_session
from milstolpe.back_office.inputs.questions import (
    OPTION_NUMBERS,
    QuestionInput,
    flatten_options,
    save_question,
)
from milstolpe.back_office.inputs.validation import InvalidInputError
from milstolpe.back_office.views import fields
from milstolpe.back_office.views.base import Values, create_section
from milstolpe.back_office.views.content import ContentView
from milstolpe.modules.content.editing import lock_content
from milstolpe.modules.content.models import Chapter, Question, QuestionReport


@dataclass
class OptionField(TextAreaField):
    rows: int = 1
    detail_template: str = "fields/option.html"
    number: int = 1

    async def parse_obj(self, request: Request, obj: Question) -> str | None:
        return flatten_options(obj)[self.name] or None


def create_option_row(number: int) -> fields.FieldRow:
    return tuple(
        OptionField(f"option_{number}_{locale}", f"Option {number} ({language})", number=number)
        for locale, language in fields.LANGUAGE_BY_LOCALE.items()
    )


ANSWER_FIELD = EnumField(
    "answer",
    "Correct answer",
    choices=[(str(number), f"Option {number}") for number in OPTION_NUMBERS],
    getter=lambda _request, question: flatten_options(question)["answer"],
    exclude_from_detail=True,
)

COLUMNS = (
    fields.MediaField("image_path", "Picture"),
    fields.TitleColumn("text_sv", "Question"),
    fields.ChapterField(),
    fields.CategoriesField(),
    fields.create_access_column(),
)

SECTIONS = (
    create_section(
        "Question",
        fields.create_text_row("text", "Question", line_count=2),
        (fields.MediaField("image_path", "Picture"),),
    ),
    create_section(
        "Options",
        *map(create_option_row, OPTION_NUMBERS),
        (ANSWER_FIELD,),
        hint="Two to four. Changing them makes a new version, so past results stay as they were.",
    ),
    create_section(
        "Explanation",
        fields.create_text_row("explanation", "Explanation", line_count=3),
        fields.create_source_row(),
    ),
    create_section(
        "Recordings",
        fields.create_recording_row(),
        hint="The question and its options, read aloud. Without one, the phone’s voice reads them.",
    ),
    create_section(
        "Placement",
        (fields.ChapterField(), fields.CategoriesField()),
        (BooleanField("is_free", "Part of the free trial"),),
    ),
)


class QuestionView(ContentView[Question]):
    row_model = Question
    input_model = QuestionInput
    key = "questions"
    menu_label = "Questions"
    display_name = "question"
    icon = "fa-solid fa-circle-question"
    description = "Drawn for tests and battles."
    empty_hint = "Create one in a chapter, or import a spreadsheet."
    header_links = (("Import and export", "fa-solid fa-table", "/spreadsheets/questions"),)
    columns = COLUMNS
    sections = SECTIONS
    title_column = "text_sv"
    search_columns = ("key", "text_sv", "text_en", "options_sv", "options_en", "source")
    fields_default_sort = ("key",)
    detail_template = "views/question_detail.html"

    def get_list_query(self, request: Request) -> Select[Question]:
        return select(Question).where(Question.is_latest_version)

    async def find_by_pk(self, request: Request, pk: object) -> Question | None:
        """The detail page of an old version shows the latest, since links to it outlive edits."""
        question = await super().find_by_pk(request, pk)
        if question is None or request.state.action is not RequestAction.DETAIL:
            return question
        statement = self.get_list_query(request).where(Question.key == question.key)
        return await get_db_session(request).scalar(statement)

    async def load_related_rows(self, request: Request, row: Question) -> Values:
        reports = await get_db_session(request).scalars(
            select(QuestionReport)
            .join(Question)
            .where(Question.key == row.key, QuestionReport.resolved_at.is_(None))
            .order_by(QuestionReport.created_at)
        )
        return {"reports": reports.all()}

    async def save_row(self, request: Request, row: Question | None, values: Values) -> Question:
        db_session = get_db_session(request)
        await lock_content(db_session)
        if row is not None:
            await db_session.refresh(row)
            if not row.is_latest_version:
                message = (
                    "Someone saved a newer version. Copy your text and open the question again."
                )
                raise InvalidInputError({"form": message})
        entered = QuestionInput.model_validate(values).build_fields()
        chapter = await db_session.get(Chapter, entered.chapter_id)
        if chapter is None:
            raise InvalidInputError({"chapter_id": "Choose a chapter."})
        question = save_question(db_session, question=row, fields=entered, chapter=chapter)
        entered_recordings = (entered.audio_path_sv, entered.audio_path_en)
        if (question.audio_path_sv, question.audio_path_en) != entered_recordings:
            flash(request, "The recording was detached, since it reads the old options.", "warning")
        return question
