"""Rows with valid defaults, for the seed, the fixture routes and pytest.

`columns` override the defaults of the row that a function returns.
"""

from datetime import datetime, timedelta
from functools import cache
from secrets import token_hex
from typing import TypeVar
from uuid import UUID

from passlib.context import CryptContext
from sqlalchemy.ext.asyncio import AsyncSession

from dev.api.settings import MIN_BCRYPT_ROUNDS
from milstolpe.core.clock import get_now, get_today
from milstolpe.core.codes import generate_code
from milstolpe.core.enums import Category, Locale
from milstolpe.core.models import Base
from milstolpe.modules.grants.models import AccessGrant
from milstolpe.modules.lessons.models import LessonSlot, SlotStatus
from milstolpe.modules.schools.models import LinkStatus, School, SchoolLink, StaffMember
from milstolpe.modules.users.models import Role, User

RowT = TypeVar("RowT", bound=Base)

TEST_PASSWORD = "milstolpe-dev"


@cache
def hash_test_password() -> str:
    context = CryptContext(["bcrypt_sha256"], bcrypt_sha256__rounds=MIN_BCRYPT_ROUNDS)
    return str(context.hash(TEST_PASSWORD))


async def save_row(db_session: AsyncSession, row: RowT) -> RowT:
    db_session.add(row)
    await db_session.flush()
    return row


async def create_school(db_session: AsyncSession, **columns: object) -> School:
    defaults = {
        "name": "Centrum Trafikskola",
        "town": "Uppsala",
        "address": "Kungsgatan 12",
        "phone": "08-465 004 12",
        "email": "info@centrum.example.com",
        "opening_hours": "Mån–fre 08–17",
    }
    return await save_row(db_session, School(**defaults | columns))


async def create_user(db_session: AsyncSession, **columns: object) -> User:
    username = f"user_{token_hex(5)}"
    defaults = {
        "email": f"{username}@example.com",
        "username": username,
        "display_name": "Kim Andersson",
        "password_hash": hash_test_password(),
        "role": Role.STUDENT,
        "active_category": Category.CAR,
        "locale": Locale.EN,
    }
    return await save_row(db_session, User(**defaults | columns))


async def create_student(
    db_session: AsyncSession,
    *,
    school_id: UUID | None = None,
    link_status: LinkStatus = LinkStatus.ACTIVE,
    **columns: object,
) -> User:
    student = await create_user(db_session, **columns)
    if school_id is not None:
        link = SchoolLink(
            user_id=student.id,
            school_id=school_id,
            status=link_status,
            created_at=student.created_at,
        )
        await save_row(db_session, link)
    return student


async def create_staff_user(
    db_session: AsyncSession, *, school_id: UUID, role: Role = Role.INSTRUCTOR, **columns: object
) -> User:
    user = await create_user(db_session, role=role, **columns)
    await save_row(db_session, StaffMember(user_id=user.id, school_id=school_id))
    return user


async def create_grant(
    db_session: AsyncSession, *, school_id: UUID, user: User | None = None, **columns: object
) -> AccessGrant:
    """Create a code that `user` has redeemed, or an unused one."""
    defaults = {
        "code": generate_code(),
        "category": Category.CAR,
        "issued_by_school_id": school_id,
        "valid_until": get_today() + timedelta(days=365),
        "user_id": user.id if user else None,
        "redeemed_at": get_now() if user else None,
    }
    return await save_row(db_session, AccessGrant(**defaults | columns))


async def create_slot(
    db_session: AsyncSession,
    *,
    school_id: UUID,
    instructor: User,
    starts_at: datetime,
    student: User | None = None,
    **columns: object,
) -> LessonSlot:
    """Create a one-hour slot that `student` has booked, or an open one."""
    defaults = {
        "school_id": school_id,
        "instructor_id": instructor.id,
        "category": Category.CAR,
        "starts_at": starts_at,
        "ends_at": starts_at + timedelta(hours=1),
        "place": "Storgatan 14",
        "status": SlotStatus.BOOKED if student else SlotStatus.OPEN,
        "student_id": student.id if student else None,
    }
    return await save_row(db_session, LessonSlot(**defaults | columns))
