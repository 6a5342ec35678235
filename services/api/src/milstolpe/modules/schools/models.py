from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Connection, ForeignKey, Index, event, or_, select, text, update
from sqlalchemy.orm import Mapped, mapped_column, relationship

from milstolpe.core.models import Base, CreatedAt, UuidPrimaryKey
from milstolpe.core.search import build_search_text, build_sort_key
from milstolpe.modules.users.models import User


class School(Base):
    __tablename__ = "schools"
    __table_args__ = (Index(None, "sort_key", "id"),)

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    town: Mapped[str]
    address: Mapped[str]
    phone: Mapped[str]
    email: Mapped[str]
    opening_hours: Mapped[str]
    is_member: Mapped[bool] = mapped_column(default=True)
    search_text: Mapped[str]
    sort_key: Mapped[bytes]


@event.listens_for(School, "before_insert")
@event.listens_for(School, "before_update")
def update_search_columns(_mapper: object, _connection: object, school: School) -> None:
    school.search_text = build_search_text(school.name, school.town)
    school.sort_key = build_sort_key(school.name)


class StaffMember(Base):
    """Exists for exactly the users whose role is instructor or school admin."""

    __tablename__ = "staff_members"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id"), index=True)
    created_at: Mapped[CreatedAt]


class LinkStatus(StrEnum):
    PENDING = auto()
    ACTIVE = auto()
    ENDED = auto()


class SchoolLink(Base):
    """A student's enrolment. Each student has at most one link that has not ended."""

    __tablename__ = "school_links"
    __table_args__ = (
        Index(None, "school_id", "status", "sort_key", "user_id"),
        Index(None, "school_id", "created_at", "id"),
        Index(
            "uq_school_links_current_user_id",
            "user_id",
            unique=True,
            postgresql_where=text("status <> 'ended'"),
        ).ddl_if(dialect="postgresql"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id"))
    status: Mapped[LinkStatus]
    # Copies of the user's, so that listing a school's students reads only one page of users.
    search_text: Mapped[str]
    sort_key: Mapped[bytes]
    created_at: Mapped[CreatedAt]

    user: Mapped[User] = relationship(lazy="raise")
    school: Mapped[School] = relationship(lazy="raise")


@event.listens_for(SchoolLink, "before_insert")
def copy_search_columns_from_user(
    _mapper: object, connection: Connection, link: SchoolLink
) -> None:
    statement = select(User.search_text, User.sort_key).where(User.id == link.user_id)
    link.search_text, link.sort_key = connection.execute(statement).one()


@event.listens_for(User, "after_update")
def copy_search_columns_to_links(_mapper: object, connection: Connection, user: User) -> None:
    """Copy from the stored row: `user` can have been loaded before a concurrent rename."""
    connection.execute(
        update(SchoolLink)
        .where(SchoolLink.user_id == User.id, User.id == user.id)
        .where(
            or_(SchoolLink.search_text != User.search_text, SchoolLink.sort_key != User.sort_key)
        )
        .values(search_text=User.search_text, sort_key=User.sort_key)
    )
