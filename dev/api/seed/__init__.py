"""Fictional development data, one module per area."""

from pathlib import Path

from dev.api.seed.access_codes import seed_access_codes
from dev.api.seed.accounts import seed_accounts
from dev.api.seed.back_office import seed_editor, seed_question_reports
from dev.api.seed.battles import seed_battles
from dev.api.seed.chat import seed_chat
from dev.api.seed.forum import seed_forum
from dev.api.seed.lessons import seed_lessons
from dev.api.seed.notifications import seed_notifications
from dev.api.seed.schools import TEST_SCHOOL_ID, seed_schools
from dev.api.seed.study_history import seed_study_history
from dev.api.seed.training import seed_training
from milstolpe.core.database import Database
from milstolpe.modules.schools.models import School


async def seed_database(database: Database, media_directory: Path) -> None:
    """Seed in one transaction, unless the database has been seeded before."""
    async with database.begin_transaction() as db_session:
        if await db_session.get(School, TEST_SCHOOL_ID) is not None:
            return
        await seed_schools(db_session)
        accounts = await seed_accounts(db_session)
        await seed_access_codes(db_session, accounts)
        await seed_study_history(db_session, accounts)
        await seed_forum(db_session, accounts, media_directory)
        await seed_battles(db_session, accounts)
        await seed_lessons(db_session, accounts)
        await seed_training(db_session, accounts)
        await seed_chat(db_session, accounts, media_directory)
        await seed_notifications(db_session, accounts)
        await seed_editor(db_session)
        await seed_question_reports(db_session, accounts)
