from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from milstolpe.core.models import JSON_DOCUMENT, Base, CreatedAt, UuidPrimaryKey
from milstolpe.modules.content.models.base import ContentItem, ItemKey, MediaPath
from milstolpe.modules.content.models.chapters import Chapter


class Question(ContentItem):
    """One version of the question `key`. Change it only through `editing.change_question`.

    All versions but the highest are retired, and stay scorable.
    """

    __tablename__ = "questions"
    __table_args__ = (
        UniqueConstraint("key", "version"),
        CheckConstraint("is_latest_version OR is_retired", name="old_version_is_retired"),
    )

    key: Mapped[ItemKey]
    version: Mapped[int] = mapped_column(default=1)
    is_latest_version: Mapped[bool] = mapped_column(default=True)
    chapter_id: Mapped[UUID] = mapped_column(ForeignKey("chapters.id"), index=True)
    categories: Mapped[list[str]] = mapped_column(JSON_DOCUMENT)
    is_free: Mapped[bool] = mapped_column(default=False)
    text_sv: Mapped[str]
    text_en: Mapped[str]
    options_sv: Mapped[list[str]] = mapped_column(JSON_DOCUMENT)
    options_en: Mapped[list[str]] = mapped_column(JSON_DOCUMENT)
    correct_index: Mapped[int]
    explanation_sv: Mapped[str]
    explanation_en: Mapped[str]
    source: Mapped[str]
    image_path: Mapped[MediaPath | None]
    # A recording of the text and the options.
    audio_path_sv: Mapped[MediaPath | None]
    audio_path_en: Mapped[MediaPath | None]

    chapter: Mapped[Chapter] = relationship(lazy="raise")

    @property
    def media_paths(self) -> list[str | None]:
        return [self.image_path, self.audio_path_sv, self.audio_path_en]


class QuestionReport(Base):
    """A user's report that a question is faulty. It awaits an editor until `resolved_at`."""

    __tablename__ = "question_reports"

    id: Mapped[UuidPrimaryKey]
    question_id: Mapped[UUID] = mapped_column(ForeignKey("questions.id"), index=True)
    reporter_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    reason: Mapped[str]
    created_at: Mapped[CreatedAt]
    resolved_at: Mapped[datetime | None]
