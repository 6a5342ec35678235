"""The `milstolpe` command."""

from typing import Annotated

import typer
import uvicorn
from sqlalchemy.exc import OperationalError

from milstolpe.back_office.commands import app as back_office_commands
from milstolpe.core.commands import load_settings
from milstolpe.core.garbage_collection import configure_garbage_collector
from milstolpe.core.settings import DatabaseSettings, ProductionSettings, ProxySettings
from milstolpe.migrations import upgrade_database
from milstolpe.modules.content.commands import import_content

MAX_WEBSOCKET_MESSAGE_BYTES = 1024 * 1024

# With uvicorn's 5 s, a busy machine kills workers that are still starting.
WORKER_HEALTHCHECK_TIMEOUT_SEC = 30

app = typer.Typer(
    help="Run and administer the Milstolpe server.",
    callback=configure_garbage_collector,
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


@app.command("migrate")
def migrate_database() -> None:
    """Upgrade the database at DATABASE_URL to the latest schema."""
    settings = load_settings(DatabaseSettings)
    try:
        upgrade_database(settings.database_url)
    except OperationalError as error:
        raise SystemExit(f"Cannot migrate the database at DATABASE_URL: {error.orig}") from None
    typer.echo("The database schema is up to date.")


app.command("import-content")(import_content)
app.add_typer(back_office_commands)


def run_server(app_factory: str, host: str, port: int, worker_count: int) -> None:
    """`app_factory` is the import path of a function that each worker calls."""
    uvicorn.run(
        app_factory,
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        timeout_worker_healthcheck=WORKER_HEALTHCHECK_TIMEOUT_SEC,
        # uvicorn would read this variable from the environment only, and ignore `.env`.
        forwarded_allow_ips=load_settings(ProxySettings).forwarded_allow_ips,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        # Frames are small, and a compressor for each socket would dominate memory use.
        ws_per_message_deflate=False,
    )


@app.command("serve")
def serve_api(
    host: Annotated[str, typer.Option(help="Address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(envvar="API_PORT", min=1, max=65535)] = 8000,
    worker_count: Annotated[int, typer.Option("--workers", min=1)] = 1,
) -> None:
    """Serve the API."""
    # Report invalid settings once, rather than from every worker.
    load_settings(ProductionSettings)
    run_server("milstolpe.main:create_production_app", host, port, worker_count)
