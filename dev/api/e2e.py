"""The server for Playwright: a temporary database, and the routes under /fixtures."""

from pathlib import Path
from tempfile import TemporaryDirectory

from dev.api.fixtures import router as fixtures_router
from dev.api.mailers import InMemoryMailer
from dev.api.postgres import create_temporary_database
from dev.api.server import create_migrated_app, run_until_signal, serve_app
from dev.api.settings import DevelopmentSettings, build_app_settings
from milstolpe.core.commands import load_settings


def main() -> None:
    settings = load_settings(DevelopmentSettings)
    database_name = f"milstolpe_e2e_{settings.api_port}"
    with (
        create_temporary_database(settings.database_url, database_name) as database_url,
        TemporaryDirectory() as media_directory,
    ):
        mailer = InMemoryMailer()
        app = create_migrated_app(
            build_app_settings(Path(media_directory)),
            DevelopmentSettings(database_url=database_url),
            mailer,
        )
        app.state.mailer = mailer
        app.state.database_url = database_url
        app.include_router(fixtures_router)
        # The fixture routes need no token, so the server is reachable from this machine only.
        run_until_signal(serve_app(app, host="127.0.0.1", port=settings.api_port))


if __name__ == "__main__":
    main()
