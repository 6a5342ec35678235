"""Creates and drops development and test databases on the server at DATABASE_URL."""

from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg.errors import InsufficientPrivilege
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

SET_URL_ADVICE = (
    "To use another server or role, set DATABASE_URL in the environment or in .env:\n"
    "  DATABASE_URL=postgresql://USER:PASSWORD@localhost:5432/milstolpe_dev"
)
START_SERVER_ADVICE = (
    "Start PostgreSQL, for example with `sudo service postgresql start` or "
    "`brew services start postgresql`, and run this command again."
)
CREATE_ROLE_ADVICE = (
    "Use a role that may create databases. To create one for your login, run "
    "`sudo -u postgres createuser --createdb --pwprompt $USER`."
)


def replace_database_name(database_url: str, database_name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def get_database_name(database_url: str) -> str:
    database_name = make_url(database_url).database
    if not database_name:
        raise SystemExit(f"DATABASE_URL names no database.\n{SET_URL_ADVICE}")
    return database_name


def describe_failure(database_url: str, error: psycopg.Error) -> str:
    # Only a server that answers reports the severity FATAL.
    is_role_refused = isinstance(error, InsufficientPrivilege) or "FATAL" in str(error)
    cause = "refused the role" if is_role_refused else "is unreachable"
    advice = CREATE_ROLE_ADVICE if is_role_refused else START_SERVER_ADVICE
    return (
        f"PostgreSQL at DATABASE_URL={make_url(database_url)} {cause}:\n"
        f"  {str(error).splitlines()[0]}\n{advice}\n{SET_URL_ADVICE}"
    )


@contextmanager
def connect_to_server(database_url: str) -> Iterator[psycopg.Connection]:
    """Connect to the maintenance database, or exit with the cause and the next command."""
    maintenance_url = replace_database_name(database_url, "postgres")
    try:
        connection = psycopg.connect(maintenance_url, autocommit=True, connect_timeout=10)
    except psycopg.OperationalError as error:
        raise SystemExit(describe_failure(database_url, error)) from None
    with connection:
        try:
            yield connection
        except InsufficientPrivilege as error:
            raise SystemExit(describe_failure(database_url, error)) from None


def create_database_if_missing(database_url: str) -> None:
    database_name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        cursor = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name])
        if cursor.fetchone() is None:
            connection.execute(SQL("CREATE DATABASE {}").format(Identifier(database_name)))


@contextmanager
def create_temporary_database(server_url: str, database_name: str) -> Iterator[str]:
    """Yield the URL of an empty database, replacing one that a killed process left behind."""
    identifier = Identifier(database_name)
    with connect_to_server(server_url) as connection:
        connection.execute(SQL("DROP DATABASE IF EXISTS {}").format(identifier))
        connection.execute(SQL("CREATE DATABASE {}").format(identifier))
        connection.execute(SQL("ALTER DATABASE {} SET synchronous_commit = off").format(identifier))
    try:
        yield replace_database_name(server_url, database_name)
    finally:
        with connect_to_server(server_url) as connection:
            connection.execute(SQL("DROP DATABASE {} WITH (FORCE)").format(identifier))
