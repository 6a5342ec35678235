"""What the development entry points share: loading data, CORS and running uvicorn."""

import asyncio
import signal
from collections.abc import Coroutine
from contextlib import suppress
from typing import Literal

import uvicorn
from fastapi import FastAPI
from starlette.middleware.cors import CORSMiddleware

from dev.api.seed import seed_database
from dev.api.settings import CONTENT_DIRECTORY
from dev.api.startup_summary import print_startup_summary
from milstolpe.app import create_app
from milstolpe.core.database import Database
from milstolpe.core.engines import create_engines
from milstolpe.core.events import PostgresEventBus
from milstolpe.core.mail import Mailer
from milstolpe.core.settings import DatabaseSettings, Settings
from milstolpe.migrations import upgrade_database
from milstolpe.modules.content.course.importer import import_course
from milstolpe.modules.content.course.loader import load_course
from milstolpe.modules.content.course.problems import InvalidCourseError

# Phones on the same network reach the development server.
ALL_INTERFACES = "0.0.0.0"


def create_migrated_app(
    settings: Settings, database_settings: DatabaseSettings, mailer: Mailer
) -> FastAPI:
    upgrade_database(database_settings.database_url)
    engines = create_engines(database_settings)
    return create_app(settings, engines, PostgresEventBus(engines.url), mailer)


async def load_development_data(app: FastAPI) -> None:
    database: Database = app.state.database
    try:
        course = load_course(CONTENT_DIRECTORY)
    except InvalidCourseError as error:
        raise SystemExit(f"The course in {CONTENT_DIRECTORY} is invalid:\n{error}") from None
    async with database.begin_transaction() as db_session:
        await import_course(
            db_session, course=course, media_directory=app.state.settings.media_directory
        )
    await seed_database(database, app.state.settings.media_directory)


def create_server(
    app: FastAPI, *, host: str, port: int, lifespan: Literal["on", "off"] = "on"
) -> uvicorn.Server:
    # The browser preview runs on another origin. Phones need no CORS, so production has none.
    app_with_cors = CORSMiddleware(
        app, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"], expose_headers=["ETag"]
    )
    config = uvicorn.Config(
        app_with_cors,
        host=host,
        port=port,
        lifespan=lifespan,
        log_level="warning",
        timeout_graceful_shutdown=2,
    )
    return uvicorn.Server(config)


async def serve_app(app: FastAPI, *, host: str, port: int) -> None:
    await load_development_data(app)
    await print_startup_summary(app.state.database, port=port)
    await create_server(app, host=host, port=port).serve()


def run_until_signal(coroutine: Coroutine[None, None, None]) -> None:
    """Return normally on SIGINT or SIGTERM, so that the caller's cleanup runs."""
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with suppress(KeyboardInterrupt):
        asyncio.run(coroutine)
