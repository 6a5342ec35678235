"""Periodic jobs. Every worker runs them, so each job must be idempotent and concurrency-safe."""

from collections.abc import AsyncIterator, Awaitable, Callable, Sequence
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from milstolpe.core.database import Database
from milstolpe.core.errors import ServiceUnavailableError


@dataclass(frozen=True)
class PeriodicJob:
    function: Callable[[Database], Awaitable[None]]
    interval: timedelta


async def run_job(job: PeriodicJob, database: Database) -> None:
    # During a database outage the job's next run is its retry.
    with suppress(ServiceUnavailableError):
        await job.function(database)


@asynccontextmanager
async def run_scheduler(database: Database, jobs: Sequence[PeriodicJob]) -> AsyncIterator[None]:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in jobs:
        scheduler.add_job(
            run_job, "interval", args=[job, database], seconds=job.interval.total_seconds()
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
