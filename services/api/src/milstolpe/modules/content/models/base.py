from datetime import datetime
from typing import Annotated
from uuid import uuid4

from sqlalchemy import ForeignKey, event
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, Session, mapped_column

from milstolpe.core.models import Base, UuidPrimaryKey
from milstolpe.modules.content.enums import ReviewStatus


def generate_key() -> str:
    return uuid4().hex


MediaPath = Annotated[str, mapped_column(ForeignKey("media_assets.path"))]

# Identifies an item in the course files. An item that an editor creates gets a random key.
ItemKey = Annotated[str, mapped_column(default=generate_key)]


class ContentRow(Base):
    """A row that bundles are built from. Flushing a change to it changes the content version."""

    __abstract__ = True

    id: Mapped[UuidPrimaryKey] = mapped_column(sort_order=-1)


class ContentItem(ContentRow):
    """A unit that editors review. It is retired instead of deleted, because results refer to it.

    The course import neither changes nor retires an item whose `edited_at` is set.
    """

    __abstract__ = True

    review_status: Mapped[ReviewStatus] = mapped_column(default=ReviewStatus.UNREVIEWED)
    reviewer_name: Mapped[str | None]
    reviewed_at: Mapped[datetime | None]
    edited_at: Mapped[datetime | None]
    is_retired: Mapped[bool] = mapped_column(default=False)


class ContentVersion(Base):
    """A single row. `value` is random, so a restored database never repeats a version."""

    __tablename__ = "content_version"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    value: Mapped[str]


@event.listens_for(Session, "before_flush")
def update_content_version(db_session: Session, _context: object, _instances: object) -> None:
    changed_rows = [
        *db_session.new,
        *db_session.deleted,
        *filter(db_session.is_modified, db_session.dirty),
    ]
    if any(isinstance(row, ContentRow) for row in changed_rows):
        value = generate_key()
        db_session.execute(
            insert(ContentVersion)
            .values(id=1, value=value)
            .on_conflict_do_update(index_elements=[ContentVersion.id], set_={"value": value})
        )
