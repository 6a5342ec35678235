"""Reads the course's checklist steps and driving steps."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.database import ColumnSelect
from milstolpe.core.enums import Category, Locale
from milstolpe.core.errors import FieldReason, InvalidFieldError
from milstolpe.modules.content.models import ChecklistStep, DrivingStep
from milstolpe.modules.content.schemas.bundle import DrivingStepContent
from milstolpe.modules.content.serializers import select_translation


def select_current_steps(model: type[ChecklistStep | DrivingStep], locale: Locale) -> ColumnSelect:
    return (
        select(
            model.id,
            model.category,
            model.order,
            select_translation(locale, model.title_sv, model.title_en).label("title"),
            select_translation(locale, model.help_sv, model.help_en).label("help"),
        )
        .select_from(model)
        .where(~model.is_retired)
        .order_by(model.category, model.order, model.key)
    )


async def list_driving_steps(
    db_session: AsyncSession, *, locale: Locale
) -> list[DrivingStepContent]:
    rows = await db_session.execute(select_current_steps(DrivingStep, locale))
    return [DrivingStepContent.model_validate(row) for row in rows]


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
