"""Commands for editor accounts and spreadsheets.

The spreadsheet commands import their modules when they run, since openpyxl would otherwise delay
the start of every `milstolpe` command.
"""

import asyncio
from collections.abc import Awaitable, Callable
from functools import partial
from pathlib import Path
from typing import Annotated, TypeVar

import typer
from pydantic import BaseModel
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.back_office.editors import service as editor_service
from milstolpe.back_office.inputs.validation import InvalidInputError, parse_input
from milstolpe.back_office.spreadsheets.tables import InvalidFileError
from milstolpe.core.commands import exit_on_database_error, load_settings
from milstolpe.core.database import open_database
from milstolpe.core.errors import ConflictError, NotFoundError
from milstolpe.core.schemas import EmailAddress
from milstolpe.core.settings import DatabaseSettings, PasswordSettings
from milstolpe.modules.auth.passwords import PasswordHasher
from milstolpe.modules.auth.schemas import NewPassword
from milstolpe.modules.users.schemas import DisplayName

ResultT = TypeVar("ResultT")
ModelT = TypeVar("ModelT", bound=BaseModel)

PasswordOption = Annotated[
    str,
    typer.Option(envvar="EDITOR_PASSWORD", prompt=True, confirmation_prompt=True, hide_input=True),
]
InputFile = Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="A CSV or XLSX file.")]
OutputFile = Annotated[Path, typer.Argument(dir_okay=False, help="A new .csv or .xlsx file.")]
DryRunOption = Annotated[bool, typer.Option("--dry-run", help="List the changes and save nothing.")]

app = typer.Typer()


class EditorCredentials(BaseModel):
    email: EmailAddress
    password: NewPassword


class NewEditor(EditorCredentials):
    name: DisplayName


def parse_arguments(model: type[ModelT], **arguments: str) -> ModelT:
    try:
        return parse_input(model, arguments)
    except InvalidInputError as error:
        raise SystemExit(str(error)) from None


def hash_password(password: str) -> str:
    hasher = PasswordHasher(load_settings(PasswordSettings).bcrypt_rounds)
    return asyncio.run(hasher.hash_password(password))


def run_in_transaction(function: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    settings = load_settings(DatabaseSettings)

    async def run_function() -> ResultT:
        async with open_database(settings) as database, database.begin_transaction() as db_session:
            return await function(db_session)

    try:
        with exit_on_database_error():
            return asyncio.run(run_function())
    except (ConflictError, NotFoundError) as error:
        raise SystemExit(f"{error}.") from None


@app.command()
def create_editor(
    email: str,
    name: Annotated[str, typer.Option(prompt=True, help="Shown beside the editor's reviews.")],
    password: PasswordOption,
) -> None:
    """Create an account for the back office."""
    editor = parse_arguments(NewEditor, email=email, name=name, password=password)
    run_in_transaction(
        partial(
            editor_service.create_editor,
            email=editor.email,
            name=editor.name,
            password_hash=hash_password(password),
        )
    )
    typer.echo(f"{editor.email} can now sign in at /back-office.")


@app.command()
def reset_editor_password(email: str, password: PasswordOption) -> None:
    """Replace an editor's password, and sign the editor out everywhere."""
    email = parse_arguments(EditorCredentials, email=email, password=password).email
    run_in_transaction(
        partial(editor_service.replace_password, email=email, password_hash=hash_password(password))
    )
    typer.echo(f"{email} has a new password.")


@app.command()
def delete_editor(email: str) -> None:
    """Delete an editor's account. The editor's changes and reviews remain."""
    run_in_transaction(partial(editor_service.delete_editor, email=email.lower()))
    typer.echo(f"{email} was deleted.")


def import_table(table_name: str, file: Path, *, is_dry_run: bool) -> None:
    from milstolpe.back_office.spreadsheets.service import TABLE_BY_NAME, import_file

    try:
        with file.open("rb") as stream:
            report = run_in_transaction(
                partial(
                    import_file,
                    table=TABLE_BY_NAME[table_name],
                    file_name=file.name,
                    stream=stream,
                    is_dry_run=is_dry_run,
                )
            )
    except InvalidFileError as error:
        raise SystemExit(f"Nothing was imported from {file.name}:\n{error}") from None
    if report.ignored_headings:
        typer.echo(f"Ignored columns: {', '.join(report.ignored_headings)}", err=True)
    if is_dry_run:
        for change in report.changes:
            typer.echo(change)
    typer.echo(f"Dry run, nothing saved: {report}." if is_dry_run else f"{report}.")


def export_table(table_name: str, file: Path) -> None:
    from milstolpe.back_office.spreadsheets.service import TABLE_BY_NAME
    from milstolpe.back_office.spreadsheets.writer import WRITER_BY_SUFFIX

    write_rows = WRITER_BY_SUFFIX.get(file.suffix.lower())
    if write_rows is None:
        raise SystemExit(f"{file.name} must end in .csv or .xlsx.")
    table = TABLE_BY_NAME[table_name]
    content = write_rows(table.columns, run_in_transaction(table.export_rows))
    try:
        with file.open("xb") as stream:
            stream.write(content)
    except OSError as error:
        raise SystemExit(f"Cannot create {file}: {error.strerror}.") from None


@app.command()
def import_questions(file: InputFile, is_dry_run: DryRunOption = False) -> None:
    """Create and update questions from FILE, all or nothing."""
    import_table("questions", file, is_dry_run=is_dry_run)


@app.command()
def import_schools(file: InputFile, is_dry_run: DryRunOption = False) -> None:
    """Create and update schools from FILE, all or nothing."""
    import_table("schools", file, is_dry_run=is_dry_run)


@app.command()
def export_questions(file: OutputFile) -> None:
    """Write all questions to FILE."""
    export_table("questions", file)


@app.command()
def export_schools(file: OutputFile) -> None:
    """Write all schools to FILE."""
    export_table("schools", file)
