from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from milstolpe.core.models import Base, CreatedAt, UuidPrimaryKey
from milstolpe.modules.users.models import Role


class StaffInvitation(Base):
    """Exists until it is accepted or revoked. Only the invitee's e-mail holds the code itself."""

    __tablename__ = "staff_invitations"
    __table_args__ = (UniqueConstraint("school_id", "email"),)

    id: Mapped[UuidPrimaryKey]
    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id"))
    email: Mapped[str]
    role: Mapped[Role]
    code_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
    created_at: Mapped[CreatedAt]
