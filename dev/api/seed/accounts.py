"""The test logins, and the other staff and students of their school."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dev.api.factories import create_staff_user, create_student
from dev.api.seed.schools import TEST_SCHOOL_ID
from milstolpe.core.clock import get_now
from milstolpe.core.enums import Category, Locale
from milstolpe.core.search import build_search_text
from milstolpe.modules.schools.models import LinkStatus
from milstolpe.modules.users.models import Role, User

TEST_LOGIN_DESCRIPTIONS = {
    "student@example.com": "student with full access for car, lessons and history",
    "trial@example.com": "student on the free trial",
    "instructor@example.com": "instructor",
    "admin@example.com": "school admin",
    "editor@example.com": "editor, in the back office only",
}

OTHER_INSTRUCTOR_NAMES = ["Samira Lund", "Erik Åström", "Lena Öberg"]
APPLICANT_NAMES = ["Tuva Hedlund", "Yusuf Demir", "Moa Sandström"]
CLASSMATE_NAMES_BY_CATEGORY = {
    Category.CAR: (
        "Noah Ek, Ebba Karlsson, Hugo Nilsson, Maja Sjöberg, Liam Forsberg, Wilma Åberg, "
        "Ali Hassan, Saga Lundgren, Elias Holmgren, Freja Nyberg, Lucas Wikström, Nora Ahmed, "
        "Oliver Dahl, Selma Östlund, Adam Kowalski, Astrid Bergman, Leo Marklund, Vera Isaksson, "
        "Amir Rahimi, Ellen Norberg, Viktor Sundin, Linnea Hägglund, Isak Jonsson, Sara Haddad, "
        "Melvin Boström, Agnes Viklund, Arvid Lindgren, Mira Korhonen, Theo Engström, Signe Falk"
    ),
    Category.MOTORCYCLE: "Johan Strand, Emma Löfgren, Daniel Ek, Klara Vestin, Omar Saleh",
    Category.TRUCK: "Patrik Näslund, Frida Granberg, Marko Petrovic, Jenny Edlund",
    Category.MOPED: "Sixten Lund, Ida Bylund, Loke Ström",
}


@dataclass(frozen=True)
class SeededAccounts:
    student: User
    trial_student: User
    instructor: User
    admin: User
    other_instructors: list[User]
    classmates: list[User]


def build_username(display_name: str) -> str:
    return build_search_text(display_name).replace(" ", ".")


async def seed_staff_user(
    db_session: AsyncSession, name: str, *, role: Role = Role.INSTRUCTOR, email: str | None = None
) -> User:
    return await create_staff_user(
        db_session,
        school_id=TEST_SCHOOL_ID,
        role=role,
        display_name=name,
        username=build_username(name),
        email=email or f"{build_username(name)}@example.com",
        locale=Locale.SV,
        created_at=get_now() - timedelta(days=400),
    )


async def seed_student(
    db_session: AsyncSession,
    name: str,
    *,
    email: str | None = None,
    category: Category = Category.CAR,
    link_status: LinkStatus = LinkStatus.ACTIVE,
    account_age: timedelta = timedelta(weeks=10),
) -> User:
    return await create_student(
        db_session,
        school_id=TEST_SCHOOL_ID,
        link_status=link_status,
        display_name=name,
        username=build_username(name),
        email=email or f"{build_username(name)}@example.com",
        active_category=category,
        locale=Locale.SV,
        created_at=get_now() - account_age,
    )


async def seed_accounts(db_session: AsyncSession) -> SeededAccounts:
    for index, name in enumerate(APPLICANT_NAMES):
        account_age = timedelta(hours=2 + 19 * index)
        await seed_student(
            db_session, name, link_status=LinkStatus.PENDING, account_age=account_age
        )
    return SeededAccounts(
        student=await seed_student(db_session, "Alva Lindqvist", email="student@example.com"),
        trial_student=await seed_student(
            db_session, "Nils Hedman", email="trial@example.com", account_age=timedelta(days=2)
        ),
        instructor=await seed_staff_user(db_session, "Jonas Berg", email="instructor@example.com"),
        admin=await seed_staff_user(
            db_session, "Karin Holm", role=Role.SCHOOL_ADMIN, email="admin@example.com"
        ),
        other_instructors=[
            await seed_staff_user(db_session, name) for name in OTHER_INSTRUCTOR_NAMES
        ],
        classmates=[
            await seed_student(db_session, name, category=category)
            for category, names in CLASSMATE_NAMES_BY_CATEGORY.items()
            for name in names.split(", ")
        ],
    )
