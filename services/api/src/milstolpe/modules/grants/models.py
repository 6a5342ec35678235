from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, event
from sqlalchemy.orm import Mapped, mapped_column

from milstolpe.core.enums import Category
from milstolpe.core.models import Base, CreatedAt, UuidPrimaryKey
from milstolpe.core.search import build_search_text


class AccessGrant(Base):
    """A single-use code and, once redeemed, full access to one category through `valid_until`.

    `redeemed_at` marks the code as used, also after the user's account has been deleted.
    """

    __tablename__ = "access_grants"
    __table_args__ = (Index(None, "issued_by_school_id", "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    code: Mapped[str] = mapped_column(unique=True)
    category: Mapped[Category]
    issued_by_school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id"))
    valid_until: Mapped[date]
    buyer_note: Mapped[str] = mapped_column(default="")
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    redeemed_at: Mapped[datetime | None]
    revoked_at: Mapped[datetime | None]
    search_text: Mapped[str]
    created_at: Mapped[CreatedAt]


@event.listens_for(AccessGrant, "before_insert")
@event.listens_for(AccessGrant, "before_update")
def update_search_text(_mapper: object, _connection: object, grant: AccessGrant) -> None:
    grant.search_text = build_search_text(grant.code, grant.buyer_note or "")
