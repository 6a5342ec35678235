"""SELECT statements for published content, which is all that is not retired."""

from typing import TypeVar

from sqlalchemy import ColumnElement, Select, Text, cast, select
from sqlalchemy.orm import InstrumentedAttribute, contains_eager

from milstolpe.core.enums import Category
from milstolpe.modules.content.models import Chapter, ContentItem, Question
from milstolpe.modules.content.models.steps import TrainingStep

ItemT = TypeVar("ItemT", bound=ContentItem)
StepT = TypeVar("StepT", bound=TrainingStep)


def contains_category(
    column: InstrumentedAttribute[list[str]], category: Category
) -> ColumnElement[bool]:
    """Search the JSON array as text, because JSON containment is not standard SQL."""
    return cast(column, Text).contains(f'"{category}"')


def select_published_items(model: type[ItemT]) -> Select[ItemT]:
    return select(model).where(~model.is_retired)


def select_published_steps(model: type[StepT], category: Category) -> Select[StepT]:
    return (
        select_published_items(model)
        .where(model.category == category)
        .order_by(model.order, model.key)
    )


def select_published_chapters(category: Category) -> Select[Chapter]:
    return (
        select_published_items(Chapter)
        .where(contains_category(Chapter.categories, category))
        .order_by(Chapter.order, Chapter.key)
    )


def select_published_questions(category: Category) -> Select[Question]:
    """Loads `Question.chapter`. Retiring a chapter unpublishes its questions."""
    return (
        select_published_items(Question)
        .join(Question.chapter)
        .options(contains_eager(Question.chapter))
        .where(
            ~Chapter.is_retired,
            contains_category(Chapter.categories, category),
            contains_category(Question.categories, category),
        )
    )
