from enum import StrEnum

from sqlalchemy import Index, event, text
from sqlalchemy.orm import Mapped, mapped_column

from milstolpe.core.enums import Category, Locale
from milstolpe.core.models import Base, CreatedAt, UuidPrimaryKey
from milstolpe.core.search import build_search_text, build_sort_key


class Role(StrEnum):
    STUDENT = "student"
    INSTRUCTOR = "instructor"
    SCHOOL_ADMIN = "schoolAdmin"


class User(Base):
    """`email` and `username` are stored in lower case."""

    __tablename__ = "users"
    __table_args__ = (
        Index(None, "id", "active_category", postgresql_where=text("open_slot_alerts_enabled")),
    )

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    username: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    password_hash: Mapped[str]
    role: Mapped[Role]
    active_category: Mapped[Category | None]
    locale: Mapped[Locale]
    open_slot_alerts_enabled: Mapped[bool] = mapped_column(default=False)
    search_text: Mapped[str]
    sort_key: Mapped[bytes]
    created_at: Mapped[CreatedAt]

    @property
    def is_staff(self) -> bool:
        return self.role is not Role.STUDENT


@event.listens_for(User, "before_insert")
@event.listens_for(User, "before_update")
def update_search_columns(_mapper: object, _connection: object, user: User) -> None:
    user.search_text = build_search_text(user.display_name, user.username)
    user.sort_key = build_sort_key(user.display_name)
