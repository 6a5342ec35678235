"""Assembles the application from its modules and the infrastructure that an entry point passes."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from functools import partial
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from milstolpe.back_office.admin import mount_back_office
from milstolpe.core.body_limit import register_body_limit
from milstolpe.core.cache_control import DefaultNoStoreMiddleware
from milstolpe.core.database import Database
from milstolpe.core.engines import Engines
from milstolpe.core.error_handlers import register_error_handlers
from milstolpe.core.errors import describe_errors
from milstolpe.core.events import EventBus
from milstolpe.core.health import router as health_router
from milstolpe.core.log_redaction import install_log_redaction
from milstolpe.core.mail import Mailer, delete_undeliverable_mail, deliver_due_mail
from milstolpe.core.openapi import add_component_schemas, get_operation_id
from milstolpe.core.scheduler import PeriodicJob, run_scheduler
from milstolpe.core.settings import Settings
from milstolpe.core.throttle import delete_expired_counters
from milstolpe.modules.account.router import router as account_router
from milstolpe.modules.attempts.router import router as attempts_router
from milstolpe.modules.auth import service as auth_service
from milstolpe.modules.auth.passwords import PasswordHasher
from milstolpe.modules.auth.router import router as auth_router
from milstolpe.modules.battles.closing_service import close_overdue_battles
from milstolpe.modules.battles.router import router as battles_router
from milstolpe.modules.blocking.router import router as blocking_router
from milstolpe.modules.chat import socket_handlers as chat_handlers
from milstolpe.modules.chat.message_service import MESSAGE_TOPIC
from milstolpe.modules.chat.router import router as chat_router
from milstolpe.modules.chat.schemas import CHAT_FRAME_MODELS
from milstolpe.modules.content.cache import ContentCache
from milstolpe.modules.content.router import router as content_router
from milstolpe.modules.forum.router import router as forum_router
from milstolpe.modules.grants.router import router as grants_router
from milstolpe.modules.lessons.booking_router import router as booking_router
from milstolpe.modules.lessons.schedule_router import router as schedule_router
from milstolpe.modules.media.router import router as media_router
from milstolpe.modules.media_access.router import router as media_access_router
from milstolpe.modules.media_access.upload_cleanup import delete_unused_uploads
from milstolpe.modules.membership.router import router as membership_router
from milstolpe.modules.notifications import service as notification_service
from milstolpe.modules.notifications.router import router as notifications_router
from milstolpe.modules.notifications.schemas import SOCKET_FRAME_MODELS
from milstolpe.modules.notifications.socket_hub import SocketHub
from milstolpe.modules.schools.router import router as schools_router
from milstolpe.modules.student_overview.router import router as student_overview_router
from milstolpe.modules.training.router import router as training_router

# Routers are matched in order, and slot lists are the most frequent requests.
ROUTERS = (
    booking_router,
    schedule_router,
    health_router,
    auth_router,
    notifications_router,
    schools_router,
    grants_router,
    content_router,
    attempts_router,
    media_router,
    media_access_router,
    training_router,
    chat_router,
    membership_router,
    forum_router,
    battles_router,
    blocking_router,
    student_overview_router,
    account_router,
)


def create_socket_hub() -> SocketHub:
    return SocketHub(
        frame_handlers={"message": chat_handlers.handle_message_frame},
        frame_loaders={
            MESSAGE_TOPIC: chat_handlers.load_message_frame,
            notification_service.NOTIFICATION_TOPIC: notification_service.load_notification_frame,
        },
    )


def list_periodic_jobs(settings: Settings, mailer: Mailer) -> list[PeriodicJob]:
    return [
        PeriodicJob(partial(deliver_due_mail, mailer=mailer), timedelta(seconds=2)),
        PeriodicJob(close_overdue_battles, timedelta(minutes=1)),
        PeriodicJob(delete_undeliverable_mail, timedelta(hours=1)),
        PeriodicJob(delete_expired_counters, timedelta(hours=1)),
        PeriodicJob(
            partial(delete_unused_uploads, media_directory=settings.media_directory),
            timedelta(hours=6),
        ),
        PeriodicJob(auth_service.delete_expired_credentials, timedelta(hours=6)),
        PeriodicJob(notification_service.delete_old_notifications, timedelta(hours=6)),
    ]


def create_app(
    settings: Settings, engines: Engines, event_bus: EventBus, mailer: Mailer
) -> FastAPI:
    """Build the application. It connects on startup and disposes of `engines` on shutdown."""
    database = Database(engines, event_bus)
    socket_hub = create_socket_hub()

    @asynccontextmanager
    async def run_background_services(_app: FastAPI) -> AsyncIterator[None]:
        install_log_redaction()
        async with (
            event_bus.attach_subscriber(socket_hub),
            run_scheduler(database, list_periodic_jobs(settings, mailer)),
        ):
            yield
        await engines.dispose()

    app = FastAPI(
        title="Milstolpe API",
        version=version("milstolpe"),
        lifespan=run_background_services,
        generate_unique_id_function=get_operation_id,
        responses=describe_errors(401, 413, 422, 503),
        # The documentation pages load scripts from a third-party CDN.
        docs_url=None,
        redoc_url=None,
        # Otherwise every request looks for OpenTelemetry providers.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    app.state.settings = settings
    app.state.database = database
    app.state.socket_hub = socket_hub
    app.state.password_hasher = PasswordHasher(settings.bcrypt_rounds)
    app.state.bundle_cache = ContentCache()
    app.state.media_usage_cache = ContentCache()

    register_error_handlers(app)
    register_body_limit(app)
    app.add_middleware(GZipMiddleware, minimum_size=4096, compresslevel=3)
    app.add_middleware(DefaultNoStoreMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    add_component_schemas(app, [*SOCKET_FRAME_MODELS, *CHAT_FRAME_MODELS])
    mount_back_office(app, settings, database, app.state.password_hasher)
    return app
