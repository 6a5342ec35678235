from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, event, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from milstolpe.core.clock import get_now
from milstolpe.core.enums import Category
from milstolpe.core.models import Base, CreatedAt, UuidPrimaryKey
from milstolpe.modules.forum.search import build_word_text
from milstolpe.modules.media.models import MediaAsset
from milstolpe.modules.users.models import User


class PostKind(StrEnum):
    THREAD = "thread"
    REPLY = "reply"


class ForumPost(Base):
    """Threads and replies share one table, so that a report refers to either by one key."""

    __tablename__ = "forum_posts"
    __mapper_args__ = {"polymorphic_on": "kind", "with_polymorphic": "*"}  # noqa: RUF012

    id: Mapped[UuidPrimaryKey]
    kind: Mapped[PostKind]
    # Null after the author's account is deleted.
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id, ondelete="SET NULL"))
    body: Mapped[str]
    hidden: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]

    author: Mapped[User | None] = relationship(lazy="raise")


class ForumThread(ForumPost):
    __mapper_args__ = {"polymorphic_identity": PostKind.THREAD}  # noqa: RUF012

    category: Mapped[Category] = mapped_column(nullable=True)
    title: Mapped[str] = mapped_column(nullable=True)
    photo_path: Mapped[str | None] = mapped_column(
        ForeignKey(MediaAsset.path, ondelete="SET NULL"), index=True
    )
    search_text: Mapped[str] = mapped_column(nullable=True)
    last_activity_at: Mapped[datetime] = mapped_column(nullable=True)


class ForumReply(ForumPost):
    __mapper_args__ = {"polymorphic_identity": PostKind.REPLY}  # noqa: RUF012

    thread_id: Mapped[UUID] = mapped_column(
        ForeignKey("forum_posts.id", ondelete="CASCADE"), nullable=True
    )


Index(None, ForumPost.author_id, ForumPost.created_at)
Index(None, ForumPost.hidden, postgresql_where=text("hidden"))
Index(None, ForumThread.category, ForumThread.last_activity_at, ForumThread.id)
Index(None, ForumReply.thread_id, ForumReply.created_at, ForumReply.id)
Index(
    None,
    ForumThread.search_text,
    postgresql_using="gin",
    postgresql_ops={"search_text": "gin_trgm_ops"},
)


@event.listens_for(ForumThread, "before_insert")
def set_derived_columns(_mapper: object, _connection: object, thread: ForumThread) -> None:
    thread.search_text = build_word_text(thread.title, thread.body)
    thread.last_activity_at = thread.created_at = thread.created_at or get_now()


def get_thread_id(post: ForumPost) -> UUID:
    return post.thread_id if isinstance(post, ForumReply) else post.id


class PostReport(Base):
    """Awaits an editor until `resolved_at`. The row then stays, so a user reports a post once."""

    __tablename__ = "post_reports"
    __table_args__ = (UniqueConstraint("target_id", "reporter_id"),)

    id: Mapped[UuidPrimaryKey]
    target_id: Mapped[UUID] = mapped_column(ForeignKey(ForumPost.id, ondelete="CASCADE"))
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    reason: Mapped[str]
    created_at: Mapped[CreatedAt]
    resolved_at: Mapped[datetime | None] = mapped_column(index=True)


class ForumSuspension(Base):
    """The user can read the forum, but neither post nor report."""

    __tablename__ = "forum_suspensions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    created_at: Mapped[CreatedAt]

    user: Mapped[User] = relationship(lazy="raise")
