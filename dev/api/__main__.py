"""The development server on PostgreSQL: `npm run dev:api`."""

from dev.api.mailers import ConsoleMailer
from dev.api.postgres import create_database_if_missing, get_database_name
from dev.api.server import ALL_INTERFACES, create_migrated_app, run_until_signal, serve_app
from dev.api.settings import DATA_DIRECTORY, DevelopmentSettings, build_app_settings
from milstolpe.core.commands import load_settings


def main() -> None:
    settings = load_settings(DevelopmentSettings)
    create_database_if_missing(settings.database_url)
    media_directory = DATA_DIRECTORY / get_database_name(settings.database_url) / "media"
    media_directory.mkdir(parents=True, exist_ok=True)
    app = create_migrated_app(build_app_settings(media_directory), settings, ConsoleMailer())
    run_until_signal(serve_app(app, host=ALL_INTERFACES, port=settings.api_port))


if __name__ == "__main__":
    main()
