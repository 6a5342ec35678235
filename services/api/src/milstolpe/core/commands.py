"""Support for command-line entry points."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import TypeVar

from psycopg.errors import UndefinedColumn, UndefinedTable
from pydantic import ValidationError
from sqlalchemy.exc import ProgrammingError

from milstolpe.core.errors import ServiceUnavailableError
from milstolpe.core.settings import EnvironmentSettings

SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the settings, or exit with a message that names each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Invalid environment variables:", *lines])) from None


@contextmanager
def exit_on_database_error() -> Iterator[None]:
    """Exit with the cause if the database is unreachable or has not been migrated."""
    try:
        yield
    except ServiceUnavailableError as error:
        raise SystemExit(f"Cannot use the database at DATABASE_URL: {error.__cause__}") from None
    except ProgrammingError as error:
        if not isinstance(error.orig, UndefinedTable | UndefinedColumn):
            raise
        raise SystemExit("The database schema is out of date. Run `milstolpe migrate`.") from None
