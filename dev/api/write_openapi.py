"""Writes services/api/openapi.json. Connects to no database."""

import json

from dev.api.in_memory import InMemoryEventBus, create_in_memory_engines
from dev.api.mailers import ConsoleMailer
from dev.api.settings import DATA_DIRECTORY, REPOSITORY_DIRECTORY, build_app_settings
from milstolpe.app import create_app

OUTPUT_PATH = REPOSITORY_DIRECTORY / "services" / "api" / "openapi.json"


def main() -> None:
    settings = build_app_settings(DATA_DIRECTORY)
    app = create_app(settings, create_in_memory_engines(), InMemoryEventBus(), ConsoleMailer())
    document = json.dumps(app.openapi(), indent=2, ensure_ascii=False)
    OUTPUT_PATH.write_text(f"{document}\n", encoding="utf-8")


if __name__ == "__main__":
    main()
