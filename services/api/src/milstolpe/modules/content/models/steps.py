from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from milstolpe.core.enums import Category
from milstolpe.modules.content.enums import StepOwnerRole
from milstolpe.modules.content.models.base import ContentItem, ItemKey


class TrainingStep(ContentItem):
    __abstract__ = True

    category: Mapped[Category]
    key: Mapped[ItemKey]
    order: Mapped[int]
    title_sv: Mapped[str]
    title_en: Mapped[str]
    help_sv: Mapped[str]
    help_en: Mapped[str]


class ChecklistStep(TrainingStep):
    __tablename__ = "checklist_steps"
    __table_args__ = (UniqueConstraint("category", "key"),)

    owner_role: Mapped[StepOwnerRole]


class DrivingStep(TrainingStep):
    __tablename__ = "driving_steps"
    __table_args__ = (UniqueConstraint("category", "key"),)
