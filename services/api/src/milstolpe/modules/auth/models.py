from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from milstolpe.core.models import Base, CreatedAt, UuidPrimaryKey


class AuthSession(Base):
    """One sign-in on one device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
    created_at: Mapped[CreatedAt]


class PasswordResetCode(Base):
    """A user's latest reset code. It is valid only while the user's address is `email`."""

    __tablename__ = "password_reset_codes"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    email: Mapped[str]
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
