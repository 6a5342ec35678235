from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from milstolpe.core.models import Base, CreatedAt, UuidPrimaryKey


class NotificationKind(StrEnum):
    # The subject is a school link.
    LINK_REQUESTED = auto()
    LINK_APPROVED = auto()
    LINK_REJECTED = auto()
    LINK_ENDED = auto()

    # The subject is a lesson slot.
    LESSON_BOOKED = auto()
    LESSON_CANCELLED = auto()
    LESSON_MOVED = auto()
    LESSON_FEEDBACK = auto()
    SLOT_OPENED = auto()

    # The subject is a conversation.
    CHAT_MESSAGE = auto()

    # The subject is a forum thread.
    FORUM_REPLY = auto()
    POST_HIDDEN = auto()
    POST_RESTORED = auto()
    POST_REMOVED = auto()

    # The subject is the notified user.
    FORUM_SUSPENDED = auto()
    FORUM_REINSTATED = auto()

    # The subject is a battle.
    BATTLE_INVITATION = auto()
    BATTLE_ACCEPTED = auto()
    BATTLE_DECLINED = auto()
    BATTLE_FINISHED = auto()
    BATTLE_EXPIRED = auto()


class Notification(Base):
    """Holds data rather than text: the app builds the sentence in its current language."""

    __tablename__ = "notifications"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[NotificationKind]
    subject_id: Mapped[UUID]
    actor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    school_name: Mapped[str | None]
    starts_at: Mapped[datetime | None]
    previous_starts_at: Mapped[datetime | None]
    read_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]
