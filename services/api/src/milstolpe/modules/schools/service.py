from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from milstolpe.core.database import Reader
from milstolpe.core.errors import ErrorReason, ForbiddenError, NotFoundError
from milstolpe.core.pagination import fetch_page
from milstolpe.core.search import match_search_terms
from milstolpe.modules.schools.models import LinkStatus, School, SchoolLink, StaffMember
from milstolpe.modules.schools.schemas import (
    InstructorSummary,
    SchoolDetail,
    SchoolLinkRead,
    SchoolPage,
    SchoolQuery,
    SchoolRead,
    SchoolUpdate,
)
from milstolpe.modules.users.models import User

MEMBER_SCHOOL_STATEMENT = select(
    School.id, School.name, School.town, School.address, School.sort_key
).where(School.is_member)


async def list_member_schools(reader: Reader, *, query: SchoolQuery) -> SchoolPage:
    statement = MEMBER_SCHOOL_STATEMENT.where(match_search_terms(School.search_text, query.q))
    page = await fetch_page(reader, statement, query=query, order_by=[School.sort_key, School.id])
    return SchoolPage.model_validate(page)


async def get_school(db_session: AsyncSession, *, school_id: UUID) -> School:
    school = await db_session.get(School, school_id)
    if school is None:
        raise NotFoundError("School", school_id)
    return school


async def get_member_school(db_session: AsyncSession, *, school_id: UUID) -> School:
    """Raise ForbiddenError if the school has left the association."""
    school = await get_school(db_session, school_id=school_id)
    if not school.is_member:
        raise ForbiddenError(ErrorReason.SCHOOL_NOT_MEMBER, f"School {school_id} is not a member")
    return school


async def list_staff(db_session: AsyncSession, *, school_id: UUID) -> list[User]:
    users = await db_session.scalars(
        select(User)
        .join(StaffMember)
        .where(StaffMember.school_id == school_id)
        .order_by(User.sort_key, User.id)
    )
    return list(users)


async def get_school_detail(db_session: AsyncSession, *, school_id: UUID) -> SchoolDetail:
    school = await get_school(db_session, school_id=school_id)
    staff_users = await list_staff(db_session, school_id=school_id)
    return SchoolDetail(
        **dict(SchoolRead.model_validate(school)),
        instructors=[InstructorSummary.model_validate(user) for user in staff_users],
    )


async def update_school(
    db_session: AsyncSession, *, school_id: UUID, changes: SchoolUpdate
) -> None:
    school = await get_school(db_session, school_id=school_id)
    for field_name, value in changes:
        if value is not None:
            setattr(school, field_name, value)


async def find_current_link(db_session: AsyncSession, *, student_id: UUID) -> SchoolLink | None:
    """Return the student's pending or active link, with its school loaded."""
    return await db_session.scalar(
        select(SchoolLink)
        .options(joinedload(SchoolLink.school))
        .where(SchoolLink.user_id == student_id, SchoolLink.status != LinkStatus.ENDED)
    )


def build_link_read(link: SchoolLink) -> SchoolLinkRead:
    return SchoolLinkRead(
        id=link.id,
        user_id=link.user_id,
        school_id=link.school_id,
        status=link.status,
        created_at=link.created_at,
        school_name=link.school.name,
        school_phone=link.school.phone,
    )


async def find_staff_school(db_session: AsyncSession, *, user_id: UUID) -> School | None:
    return await db_session.scalar(
        select(School).join(StaffMember).where(StaffMember.user_id == user_id)
    )


async def get_staff_user(db_session: AsyncSession, *, school_id: UUID, user_id: UUID) -> User:
    """Raise NotFoundError unless the user works at the school."""
    user = await db_session.scalar(
        select(User).join(StaffMember).where(User.id == user_id, StaffMember.school_id == school_id)
    )
    if user is None:
        raise NotFoundError("Instructor", user_id)
    return user


async def get_linked_student(
    db_session: AsyncSession, *, school_id: UUID, student_id: UUID
) -> User:
    """Authorise staff access to a student: raise NotFoundError without an active link."""
    student = await db_session.scalar(
        select(User)
        .join(SchoolLink)
        .where(
            User.id == student_id,
            SchoolLink.school_id == school_id,
            SchoolLink.status == LinkStatus.ACTIVE,
        )
    )
    if student is None:
        raise NotFoundError("Student", student_id)
    return student
