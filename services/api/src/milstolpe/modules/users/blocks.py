"""Blocks between users. One user creates a block, and it applies in both directions."""

from uuid import UUID

from sqlalchemy import BindParameter, CompoundSelect, ForeignKey, select, union_all
from sqlalchemy.orm import Mapped, mapped_column

from milstolpe.core.models import Base, CreatedAt


class UserBlock(Base):
    __tablename__ = "user_blocks"

    blocker_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    blocked_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[CreatedAt]


def select_blocked_user_ids(user_id: UUID | BindParameter[UUID]) -> CompoundSelect[UUID]:
    """Select the users whom `user_id` has blocked, and those who have blocked `user_id`."""
    return union_all(
        select(UserBlock.blocked_id).where(UserBlock.blocker_id == user_id),
        select(UserBlock.blocker_id).where(UserBlock.blocked_id == user_id),
    )
