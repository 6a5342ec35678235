from datetime import timedelta

import pytest
from sqlalchemy import select

from milstolpe.core.clock import get_now
from milstolpe.core.mail import OutboxMail, delete_undeliverable_mail
from milstolpe.core.throttle import ThrottleCounter, delete_expired_counters
from milstolpe.modules.auth.models import AuthSession
from milstolpe.modules.auth.service import delete_expired_credentials


@pytest.fixture
def past_and_future():
    return [get_now() - timedelta(hours=1), get_now() + timedelta(hours=1)]


@pytest.fixture
def list_column(database):
    async def list_column(column):
        async with database.begin_transaction() as db_session:
            return list(await db_session.scalars(select(column)))

    return list_column


async def test_only_expired_counters_are_deleted(database, save_row, list_column, past_and_future):
    for instant in past_and_future:
        await save_row(ThrottleCounter(key_hash=str(instant), attempt_count=1, expires_at=instant))

    await delete_expired_counters(database)

    assert await list_column(ThrottleCounter.expires_at) == past_and_future[1:]


async def test_only_expired_auth_sessions_are_deleted(
    database, student, save_row, list_column, past_and_future
):
    for instant in past_and_future:
        await save_row(AuthSession(user_id=student.id, expires_at=instant))

    await delete_expired_credentials(database)

    assert await list_column(AuthSession.expires_at) == past_and_future[1:]


async def test_undelivered_mail_is_kept_for_14_days(database, save_row, list_column):
    for age_days in (13, 15):
        created_at = get_now() - timedelta(days=age_days)
        await save_row(
            OutboxMail(
                recipient="a@example.com", subject=str(age_days), body="", created_at=created_at
            )
        )

    await delete_undeliverable_mail(database)

    assert await list_column(OutboxMail.subject) == ["13"]
