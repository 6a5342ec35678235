"""Limits on how long a database operation can take, on the server and in this process."""

from dataclasses import dataclass
from typing import Any, Literal, TypeVar

from psycopg import AsyncConnection, OperationalError
from psycopg.abc import PQGen
from psycopg.pq import TransactionStatus
from sqlalchemy.ext.asyncio import AsyncSession

ResultT = TypeVar("ResultT")


@dataclass(frozen=True)
class Timeouts:
    """PostgreSQL enforces all but `response_sec`, which ends the wait for a stalled server."""

    lock_sec: float
    statement_sec: float
    response_sec: float
    idle_transaction_sec: float

    def build_sql(self, *, scope: Literal["SESSION", "LOCAL"]) -> str:
        return (
            f"SET {scope} lock_timeout = '{self.lock_sec}s'; "
            f"SET {scope} statement_timeout = '{self.statement_sec}s'; "
            f"SET {scope} idle_in_transaction_session_timeout = '{self.idle_transaction_sec}s'"
        )


# The app abandons a request after 15 s.
REQUEST_TIMEOUTS = Timeouts(lock_sec=3, statement_sec=4, response_sec=5, idle_transaction_sec=15)
BULK_TIMEOUTS = Timeouts(
    lock_sec=600, statement_sec=600, response_sec=610, idle_transaction_sec=600
)


class ResponseTimeoutError(OperationalError):
    """The server did not answer in time. The connection is closed."""


class DeadlineConnection(AsyncConnection[Any]):
    """Closes itself when the server does not answer a statement, a commit or a rollback.

    `asyncio.timeout` returns 10 s late: on cancellation psycopg waits 5 s for the stalled server
    to accept a cancel request, and 5 s more for the statement to end.
    """

    session_timeouts = REQUEST_TIMEOUTS
    transaction_timeouts: Timeouts | None = None

    async def wait(
        self,
        gen: PQGen[ResultT],
        interval: float = 0.1,
        timeout: float | None = None,  # noqa: ASYNC109
    ) -> ResultT:
        if self.transaction_timeouts and self.pgconn.transaction_status == TransactionStatus.IDLE:
            self.transaction_timeouts = None
        timeout_sec = timeout or (self.transaction_timeouts or self.session_timeouts).response_sec
        try:
            return await super().wait(gen, interval, timeout_sec)
        except OperationalError as error:
            # An error from the server has an SQLSTATE, and a lost connection is already closed.
            if error.sqlstate or self.pgconn.transaction_status != TransactionStatus.ACTIVE:
                raise
            await self.close()
            raise ResponseTimeoutError(f"No response within {timeout_sec} s") from error


async def extend_timeouts(db_session: AsyncSession) -> None:
    """Apply BULK_TIMEOUTS until the transaction ends."""
    connection = await db_session.connection()
    driver_connection = (await connection.get_raw_connection()).driver_connection
    if isinstance(driver_connection, DeadlineConnection):
        await connection.exec_driver_sql(BULK_TIMEOUTS.build_sql(scope="LOCAL"))
        driver_connection.transaction_timeouts = BULK_TIMEOUTS
