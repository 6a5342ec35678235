from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from milstolpe.core.models import Base, CreatedAt, UuidPrimaryKey
from milstolpe.modules.users.models import User


class MediaKind(StrEnum):
    IMAGE = "image"
    VIDEO = "video"
    AUDIO = "audio"


class MediaAsset(Base):
    """An immutable file, served at `path`: course media, or a photo that `owner_id` uploaded."""

    __tablename__ = "media_assets"

    id: Mapped[UuidPrimaryKey]
    kind: Mapped[MediaKind]
    path: Mapped[str] = mapped_column(unique=True)
    # The original file name of course media, by which an editor finds it.
    name: Mapped[str] = mapped_column(default="")
    byte_size: Mapped[int]
    duration_sec: Mapped[int | None]
    owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), index=True
    )
    created_at: Mapped[CreatedAt]
