"""A question with one field per option, as the form and the spreadsheet both have it."""

from typing import Self
from uuid import UUID, uuid4

from pydantic import Field, model_validator
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.back_office.inputs.items import RecordingsInput
from milstolpe.back_office.inputs.validation import InvalidInputError, find_changed_values
from milstolpe.core.enums import Locale
from milstolpe.modules.content.course.fields import Categories
from milstolpe.modules.content.editing import (
    QuestionFields,
    RequiredText,
    change_question,
    record_edit,
)
from milstolpe.modules.content.models import Chapter, Question

OPTION_NUMBERS = (1, 2, 3, 4)


class QuestionInput(RecordingsInput):
    chapter_id: UUID
    categories: Categories
    is_free: bool
    text_sv: RequiredText
    text_en: RequiredText
    option_1_sv: RequiredText
    option_1_en: RequiredText
    option_2_sv: RequiredText
    option_2_en: RequiredText
    option_3_sv: RequiredText | None = None
    option_3_en: RequiredText | None = None
    option_4_sv: RequiredText | None = None
    option_4_en: RequiredText | None = None
    answer: int = Field(ge=1, le=4)
    explanation_sv: RequiredText
    explanation_en: RequiredText
    source: RequiredText
    image_path: str | None = None

    def get_option_by_number(self, locale: Locale) -> dict[int, str]:
        texts = {number: getattr(self, f"option_{number}_{locale}") for number in OPTION_NUMBERS}
        return {number: text for number, text in texts.items() if text}

    @model_validator(mode="after")
    def check_options(self) -> Self:
        options_by_locale = {locale: self.get_option_by_number(locale) for locale in Locale}
        option_count = max(max(options) for options in options_by_locale.values())
        for locale, options in options_by_locale.items():
            for number in range(1, option_count + 1):
                field_name = f"option_{number}_{locale}"
                if number not in options:
                    message = f"Fill in options 1 to {option_count} in both languages."
                    raise InvalidInputError({field_name: message})
                if any(options[earlier] == options[number] for earlier in range(1, number)):
                    raise InvalidInputError({field_name: "Another option has the same text."})
        if self.answer > option_count:
            raise InvalidInputError({"answer": f"Option {self.answer} is empty."})
        return self

    def build_fields(self) -> QuestionFields:
        return QuestionFields(
            **self.model_dump(include=set(QuestionFields.model_fields)),
            options_sv=list(self.get_option_by_number(Locale.SV).values()),
            options_en=list(self.get_option_by_number(Locale.EN).values()),
            correct_index=self.answer - 1,
        )


def flatten_options(question: Question) -> dict[str, str]:
    """Return the `option_…` and `answer` fields of `question`."""
    options_by_locale = {Locale.SV: question.options_sv, Locale.EN: question.options_en}
    return {"answer": str(question.correct_index + 1)} | {
        f"option_{number}_{locale}": options[number - 1] if number <= len(options) else ""
        for locale, options in options_by_locale.items()
        for number in OPTION_NUMBERS
    }


def save_question(
    db_session: AsyncSession, *, question: Question | None, fields: QuestionFields, chapter: Chapter
) -> Question:
    """Create a question or change `question`, and return the row that now holds it."""
    if question is not None and not find_changed_values(question, dict(fields)):
        return question
    if other_categories := sorted(set(fields.categories).difference(chapter.categories)):
        message = f"The chapter {chapter.title_sv} is not shown for {', '.join(other_categories)}."
        raise InvalidInputError({"categories": message})
    if question is None:
        question = Question(id=uuid4(), is_retired=False, **fields.model_dump())
        db_session.add(question)
    else:
        question = change_question(db_session, question=question, fields=fields)
    record_edit(question)
    return question
