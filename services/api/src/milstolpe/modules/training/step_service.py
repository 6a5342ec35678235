"""Reads the course's checklist steps and driving steps."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.enums import Category, Locale
from milstolpe.core.errors import FieldReason, InvalidFieldError
from milstolpe.core.pagination import ColumnSelect
from milstolpe.modules.content.models import ChecklistStep, DrivingStep
from milstolpe.modules.training.schemas import StepRead


def select_current_steps(model: type[ChecklistStep | DrivingStep], locale: Locale) -> ColumnSelect:
    is_swedish = locale is Locale.SV
    return (
        select(
            model.id,
            model.category,
            model.order,
            (model.title_sv if is_swedish else model.title_en).label("title"),
            (model.help_sv if is_swedish else model.help_en).label("help"),
        )
        .select_from(model)
        .where(~model.is_retired)
        .order_by(model.category, model.order)
    )


async def list_driving_steps(db_session: AsyncSession, *, locale: Locale) -> list[StepRead]:
    rows = await db_session.execute(select_current_steps(DrivingStep, locale))
    return [StepRead.model_validate(row) for row in rows]


async def check_driving_step_ids(
    db_session: AsyncSession, *, step_ids: Collection[UUID], category: Category, field: str
) -> None:
    """Raise InvalidFieldError for `field` unless each id is a driving step of `category`.

    Retired steps pass, so that a record that refers to one stays editable.
    """
    known_ids = await db_session.scalars(
        select(DrivingStep.id).where(DrivingStep.id.in_(step_ids), DrivingStep.category == category)
    )
    if unknown_ids := set(step_ids) - set(known_ids):
        raise InvalidFieldError(
            field, FieldReason.INVALID, f"{min(unknown_ids)} is no driving step of {category}"
        )
