from typing import TypeVar

from starlette.requests import Request
from starlette_admin import BaseField

from milstolpe.back_office.inputs.items import ChecklistStepInput, DrivingStepInput
from milstolpe.back_office.inputs.validation import InvalidInputError
from milstolpe.back_office.views.base import Section, Values, create_section
from milstolpe.back_office.views.content import ContentView
from milstolpe.back_office.views.fields import (
    TextColumn,
    TitleColumn,
    create_choice_field,
    create_order_field,
    create_text_row,
)
from milstolpe.core.enums import Category
from milstolpe.modules.content.enums import StepOwnerRole
from milstolpe.modules.content.models import ChecklistStep, DrivingStep
from milstolpe.modules.content.models.steps import TrainingStep

StepT = TypeVar("StepT", bound=TrainingStep)


def create_step_columns() -> tuple[BaseField, ...]:
    return (
        create_choice_field("category", "Category", Category),
        TextColumn("order", "Order"),
        TitleColumn("title_sv", "Title"),
        TextColumn("title_en", "In English"),
    )


def create_step_section(*extra_fields: BaseField) -> Section:
    return create_section(
        "Step",
        create_text_row("title", "Title"),
        create_text_row("help", "Description", line_count=3),
        (
            create_choice_field("category", "Category", Category),
            create_order_field(),
            *extra_fields,
        ),
    )


class StepView(ContentView[StepT]):
    fields_default_sort = ("category", "order")

    async def save_row(self, request: Request, row: StepT | None, values: Values) -> StepT:
        # Students' progress and the course import both identify a step within its category.
        if row is not None and row.category != values["category"]:
            message = "A step cannot change category. Retire it and add one."
            raise InvalidInputError({"category": message})
        return await super().save_row(request, row, values)


class ChecklistStepView(StepView[ChecklistStep]):
    row_model = ChecklistStep
    input_model = ChecklistStepInput
    key = "checklist-steps"
    menu_label = "Checklist steps"
    display_name = "checklist step"
    icon = "fa-solid fa-list-check"
    description = "The steps to the licence, from which a student’s progress is counted."
    columns = (
        *create_step_columns(),
        create_choice_field("owner_role", "Ticked by", StepOwnerRole),
    )
    sections = (create_step_section(create_choice_field("owner_role", "Ticked by", StepOwnerRole)),)


class DrivingStepView(StepView[DrivingStep]):
    row_model = DrivingStep
    input_model = DrivingStepInput
    key = "driving-steps"
    menu_label = "Driving steps"
    display_name = "driving step"
    icon = "fa-solid fa-car-side"
    description = "What students and instructors rate, and focus on in lessons."
    columns = create_step_columns()
    sections = (create_step_section(),)
