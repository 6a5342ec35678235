"""The timeouts that PostgreSQL enforces, and the work that gets longer ones."""

import asyncio
from contextlib import AsyncExitStack
from dataclasses import replace

import pytest
from sqlalchemy import func, select

from milstolpe.core.database import Database, open_database
from milstolpe.core.engines import create_engines
from milstolpe.core.errors import ServiceUnavailableError
from milstolpe.core.events import PostgresEventBus
from milstolpe.core.settings import DatabaseSettings
from milstolpe.core.timeouts import BULK_TIMEOUTS, extend_timeouts
from milstolpe.modules.users.service import lock_users

SELECT_TIMEOUTS = select(
    func.current_setting("lock_timeout"),
    func.current_setting("statement_timeout"),
    func.current_setting("idle_in_transaction_session_timeout"),
)
EXTENSION_SQL = BULK_TIMEOUTS.build_sql(scope="LOCAL")


async def read_timeouts(db_session):
    return tuple((await db_session.execute(SELECT_TIMEOUTS)).one())


@pytest.fixture
async def create_database(database_url):
    """Create a worker's `Database`, with one connection in each pool and the given timeouts."""
    settings = DatabaseSettings(database_url=database_url, database_pool_size=2)
    async with AsyncExitStack() as exit_stack:

        def create_database(**timeouts):
            engines = create_engines(settings, replace(BULK_TIMEOUTS, **timeouts))
            exit_stack.push_async_callback(engines.dispose)
            return Database(engines, PostgresEventBus(engines.url))

        yield create_database


async def test_transaction_has_the_request_timeouts(run_in_transaction):
    assert await run_in_transaction(read_timeouts) == ("3s", "4s", "15s")


async def test_reader_has_the_request_timeouts(database):
    assert (await database.reader.execute(SELECT_TIMEOUTS, {})).one() == ("3s", "4s", "15s")


async def test_runaway_query_is_ended(create_database):
    with pytest.raises(ServiceUnavailableError):
        await create_database(statement_sec=0.1).reader.execute(select(func.pg_sleep(30)), {})


async def test_wait_for_a_lock_is_ended(database, create_database, student):
    async with database.begin_transaction() as holder_db_session:
        await lock_users(holder_db_session, user_ids=[student.id])

        with pytest.raises(ServiceUnavailableError):
            async with create_database(lock_sec=0.1).begin_transaction() as db_session:
                await lock_users(db_session, user_ids=[student.id])


async def test_idle_transaction_loses_its_locks(create_database, run_in_transaction, student):
    lock_acquired, worker_resumed = asyncio.Event(), asyncio.Event()

    async def hold_lock():
        async with create_database(idle_transaction_sec=2).begin_transaction() as db_session:
            await lock_users(db_session, user_ids=[student.id])
            lock_acquired.set()
            await worker_resumed.wait()

    frozen_worker = asyncio.create_task(hold_lock())
    await asyncio.wait_for(lock_acquired.wait(), 30)

    await run_in_transaction(lock_users, user_ids=[student.id])

    worker_resumed.set()
    with pytest.raises(ServiceUnavailableError):
        await frozen_worker


async def test_extension_ends_with_its_transaction(create_database):
    database = create_database(lock_sec=30, statement_sec=40, idle_transaction_sec=50)

    async with database.begin_transaction() as db_session:
        await extend_timeouts(db_session)
        assert await read_timeouts(db_session) == ("10min",) * 3
    async with database.begin_transaction() as db_session:
        assert await read_timeouts(db_session) == ("30s", "40s", "50s")


async def test_command_has_the_bulk_timeouts(database_url):
    settings = DatabaseSettings(database_url=database_url)

    async with open_database(settings) as database, database.begin_transaction() as db_session:
        assert await read_timeouts(db_session) == ("10min",) * 3


async def test_back_office_import_has_the_bulk_timeouts(editor_client, record_statements):
    with record_statements() as statements:
        await editor_client.upload_files("/spreadsheets/schools/import", {"a.csv": b"name"})

    assert EXTENSION_SQL in statements


async def test_back_office_export_has_the_bulk_timeouts(editor_client, record_statements):
    with record_statements() as statements:
        await editor_client.get("/spreadsheets/schools/export.csv")

    assert EXTENSION_SQL in statements


async def test_account_export_has_the_bulk_timeouts(student_client, record_statements):
    with record_statements() as statements:
        await student_client.get("/me/export")

    assert EXTENSION_SQL in statements
