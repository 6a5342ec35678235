from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from milstolpe.core.clock import get_now
from milstolpe.core.models import Base, CreatedAt, UuidPrimaryKey
from milstolpe.modules.media.models import MediaAsset


class ChatConversation(Base):
    """Each participant has read the messages up to and including their `read_sequence`.

    Their `unread_count` is the number of their partner's messages after it.
    """

    __tablename__ = "chat_conversations"
    __table_args__ = (
        UniqueConstraint("student_id", "instructor_id"),
        Index(None, "instructor_id", "last_activity_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    student_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    instructor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    last_sequence: Mapped[int] = mapped_column(default=0)
    student_read_sequence: Mapped[int] = mapped_column(default=0)
    instructor_read_sequence: Mapped[int] = mapped_column(default=0)
    student_unread_count: Mapped[int] = mapped_column(server_default="0")
    instructor_unread_count: Mapped[int] = mapped_column(server_default="0")
    last_activity_at: Mapped[datetime] = mapped_column(default=get_now)


class ChatMessage(Base):
    """Within a conversation, `sequence` counts from 1 in commit order and has no gaps."""

    __tablename__ = "chat_messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence"),
        UniqueConstraint("sender_id", "conversation_id", "client_id"),
    )

    id: Mapped[UuidPrimaryKey]
    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("chat_conversations.id", ondelete="CASCADE")
    )
    sequence: Mapped[int]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    client_id: Mapped[str | None]
    text: Mapped[str]
    photo_path: Mapped[str | None] = mapped_column(ForeignKey(MediaAsset.path), index=True)
    created_at: Mapped[CreatedAt]
