"""A database that keeps its connections open and does not answer."""

import asyncio
from contextlib import closing, suppress
from dataclasses import replace

import pytest
from sqlalchemy import func, make_url, select, text

from milstolpe.core import circuit_breaker
from milstolpe.core.database import Database
from milstolpe.core.engines import create_engines
from milstolpe.core.errors import ServiceUnavailableError
from milstolpe.core.events import PostgresEventBus
from milstolpe.core.settings import DatabaseSettings
from milstolpe.core.timeouts import REQUEST_TIMEOUTS, extend_timeouts

RESPONSE_TIMEOUT_SEC = 2


class PausableProxy:
    """Forwards TCP traffic to the test database while `is_forwarding` is set."""

    def __init__(self, url):
        self.url = url
        self.client_writers = []
        self.is_forwarding = asyncio.Event()
        self.is_forwarding.set()

    async def forward_bytes(self, reader, writer):
        with closing(writer), suppress(ConnectionError):
            while chunk := await reader.read(65536):
                await self.is_forwarding.wait()
                writer.write(chunk)

    async def handle_connection(self, client_reader, client_writer):
        self.client_writers.append(client_writer)
        reader, writer = await asyncio.open_connection(
            self.url.host or "localhost", self.url.port or 5432
        )
        await asyncio.gather(
            self.forward_bytes(client_reader, writer), self.forward_bytes(reader, client_writer)
        )


@pytest.fixture
def proxy(database_url):
    return PausableProxy(make_url(database_url))


@pytest.fixture
async def database(proxy, unused_tcp_port):
    """A `Database` that connects through `proxy`."""
    url = proxy.url.set(host="127.0.0.1", port=unused_tcp_port)
    engines = create_engines(
        DatabaseSettings(database_url=url.render_as_string(hide_password=False)),
        replace(REQUEST_TIMEOUTS, response_sec=RESPONSE_TIMEOUT_SEC),
    )
    async with await asyncio.start_server(proxy.handle_connection, url.host, url.port):
        database = Database(engines, PostgresEventBus(engines.url))
        yield database
        proxy.is_forwarding.set()
        await retry_select(database)
        await engines.dispose()


async def select_one(database):
    return (await database.reader.execute(select(1), {})).scalar()


async def retry_select(database):
    async with asyncio.timeout(30):
        while True:
            with suppress(ServiceUnavailableError):
                return await select_one(database)
            await asyncio.sleep(0.05)


@pytest.fixture
async def detected_stall(database, proxy):
    """A read has timed out, and the database is still stalled."""
    await select_one(database)
    proxy.is_forwarding.clear()
    with pytest.raises(ServiceUnavailableError):
        await select_one(database)


@pytest.mark.parametrize(
    "run_operation",
    [
        lambda db_session: db_session.execute(select(1)),
        lambda db_session: db_session.execute(text("SELECT :n"), [{"n": 1}, {"n": 2}]),
        lambda db_session: db_session.commit(),
        lambda db_session: db_session.rollback(),
    ],
    ids=["statement", "batch", "commit", "rollback"],
)
async def test_unanswered_operation_times_out(run_operation, database, proxy):
    async def stall_transaction():
        async with database.begin_transaction() as db_session:
            await db_session.execute(select(1))
            proxy.is_forwarding.clear()
            await run_operation(db_session)

    with pytest.raises(ServiceUnavailableError) as error_info:
        await stall_transaction()

    assert "No response" in str(error_info.value.__cause__)


@pytest.mark.usefixtures("detected_stall")
async def test_transaction_is_refused_before_it_uses_a_connection(database):
    with pytest.raises(ServiceUnavailableError):
        async with database.begin_transaction():
            pass


@pytest.mark.usefixtures("detected_stall")
async def test_database_is_used_again_when_it_answers(database, proxy):
    proxy.is_forwarding.set()

    assert await retry_select(database) == 1


async def test_timeout_of_an_answering_database_refuses_no_other_work(database, monkeypatch):
    monkeypatch.setattr(circuit_breaker, "PROBE_TIMEOUT_SEC", 30)
    with pytest.raises(ServiceUnavailableError):
        await database.reader.execute(select(func.pg_sleep(RESPONSE_TIMEOUT_SEC + 1)), {})

    assert await select_one(database) == 1


async def test_read_succeeds_after_its_pooled_connection_was_closed(database, proxy):
    await select_one(database)

    for client_writer in proxy.client_writers:
        client_writer.close()

    assert await select_one(database) == 1


async def test_extended_response_timeout_ends_with_its_transaction(database):
    slow_select = select(1, func.pg_sleep(RESPONSE_TIMEOUT_SEC + 1))

    async with database.begin_transaction() as db_session:
        await extend_timeouts(db_session)
        assert await db_session.scalar(slow_select) == 1
    with pytest.raises(ServiceUnavailableError):
        async with database.begin_transaction() as db_session:
            await db_session.scalar(slow_select)
