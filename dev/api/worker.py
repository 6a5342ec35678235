"""A further API process on the DATABASE_URL and MEDIA_DIRECTORY of a test's main server.

Tests start it to exchange events between processes, or to kill it. It prints its port, which the
system chooses if API_PORT is 0.
"""

import socket

from dev.api.mailers import InMemoryMailer
from dev.api.server import create_server, run_until_signal
from dev.api.settings import DevelopmentSettings, build_app_settings
from milstolpe.app import create_app
from milstolpe.core.commands import load_settings
from milstolpe.core.engines import create_engines
from milstolpe.core.events import PostgresEventBus
from milstolpe.core.settings import MediaSettings

HOST = "127.0.0.1"


async def serve_worker() -> None:
    settings = load_settings(DevelopmentSettings)
    app_settings = build_app_settings(load_settings(MediaSettings).media_directory)
    engines = create_engines(settings)
    event_bus = PostgresEventBus(engines.url)
    app = create_app(app_settings, engines, event_bus, InMemoryMailer())
    # The lifespan would start the periodic jobs, which would take the main server's mail.
    server = create_server(app, host=HOST, port=settings.api_port, lifespan="off")

    async with event_bus.attach_subscriber(app.state.socket_hub):
        with socket.create_server((HOST, settings.api_port)) as listener:
            print(listener.getsockname()[1], flush=True)
            await server.serve([listener])


if __name__ == "__main__":
    run_until_signal(serve_worker())
