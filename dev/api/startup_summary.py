"""Prints what a developer needs to try the app."""

from sqlalchemy import select

from dev.api.factories import TEST_PASSWORD
from dev.api.seed.access_codes import get_or_create_unused_code
from dev.api.seed.accounts import TEST_LOGIN_DESCRIPTIONS
from dev.api.seed.schools import TEST_SCHOOL_ID
from milstolpe.core.database import Database
from milstolpe.core.enums import Category
from milstolpe.modules.schools.models import School


async def print_startup_summary(database: Database, *, port: int) -> None:
    async with database.begin_transaction() as db_session:
        school_name = await db_session.scalar(select(School.name).filter_by(id=TEST_SCHOOL_ID))
        code_by_category = {
            category: await get_or_create_unused_code(db_session, category) for category in Category
        }
    lines = [
        f"\nAPI: http://localhost:{port}",
        f"Back office: http://localhost:{port}/back-office",
        f"\nTest logins (password {TEST_PASSWORD}, school {school_name}):",
        *(f"  {email:<24}{description}" for email, description in TEST_LOGIN_DESCRIPTIONS.items()),
        "\nUnused access codes:",
        *(f"  {category:<24}{code}" for category, code in code_by_category.items()),
    ]
    print(*lines, sep="\n", end="\n\n", flush=True)
