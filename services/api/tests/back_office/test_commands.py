import asyncio
import subprocess
import sys

import pytest
from typer.testing import CliRunner

from dev.api.seed.back_office import EDITOR_EMAIL
from milstolpe import cli
from milstolpe.modules.schools.models import School
from tests.fixtures.back_office import BackOfficeClient

SCHOOL_FILE_TEXT = "Namn;Ort;Adress;Telefon;E-post\nNorr;Kiruna;Gatan 1;98012345;norr@example.com"


@pytest.fixture
def run_command(app, database_url):
    def run_command(*arguments, stdin=None):
        environment = {"DATABASE_URL": database_url, "BCRYPT_ROUNDS": "4"}
        # A command starts its own event loop.
        return asyncio.to_thread(
            CliRunner().invoke, cli.app, list(map(str, arguments)), input=stdin, env=environment
        )

    return run_command


@pytest.fixture
def school_file(tmp_path):
    path = tmp_path / "skolor.csv"
    path.write_text(SCHOOL_FILE_TEXT)
    return path


async def test_created_editor_can_sign_in(run_command, anonymous_client):
    await run_command("create-editor", "Eva@example.com", stdin="Eva Ek\nlösenord 1\nlösenord 1\n")

    response = await BackOfficeClient(anonymous_client).sign_in("eva@example.com", "lösenord 1")
    assert response.status_code == 303


async def test_create_editor_refuses_a_short_password(run_command):
    result = await run_command("create-editor", "eva@example.com", "--name=Eva", "--password=kort")

    assert (result.exit_code, result.output) == (1, "password: Use at least 8 characters.\n")


@pytest.mark.usefixtures("signed_out_editor_client")
async def test_create_editor_refuses_a_taken_address(run_command):
    result = await run_command("create-editor", EDITOR_EMAIL, "--name=Eva", "--password=lösenord")

    assert (result.exit_code, result.output) == (1, f"Editor {EDITOR_EMAIL} already exists.\n")


@pytest.mark.parametrize(
    "arguments", [["reset-editor-password", "--password=lösenord"], ["delete-editor"]]
)
async def test_command_signs_the_editor_out(run_command, editor_client, arguments):
    await run_command(*arguments, EDITOR_EMAIL)

    assert (await editor_client.get("/")).status_code == 303


async def test_import_saves_the_rows(run_command, school_file, find_row):
    await run_command("import-schools", school_file)

    assert (await find_row(School)).name == "Norr"


async def test_dry_run_lists_the_changes_and_saves_nothing(run_command, school_file, find_row):
    result = await run_command("import-schools", school_file, "--dry-run")

    assert result.output.splitlines() == [
        "Row 2: create 'Norr, Kiruna, 098012345'",
        "Dry run, nothing saved: 1 created, 0 updated, 0 unchanged.",
    ]
    assert await find_row(School) is None


async def test_invalid_file_fails_with_its_problems(run_command, school_file):
    result = await run_command("import-questions", school_file)

    assert result.exit_code == 1
    assert "Nothing was imported from skolor.csv:\nNo header row was found." in result.output


@pytest.mark.usefixtures("chapter")
async def test_exported_file_imports_unchanged(run_command, tmp_path):
    await run_command("export-questions", tmp_path / "questions.xlsx")

    result = await run_command("import-questions", tmp_path / "questions.xlsx")

    assert result.output == "0 created, 0 updated, 72 unchanged.\n"


async def test_export_overwrites_no_file(run_command, school_file):
    await run_command("export-schools", school_file)

    assert school_file.read_text() == SCHOOL_FILE_TEXT


def test_cli_starts_without_the_slow_imports():
    code = "import sys, milstolpe.cli; print(*sys.modules)"

    module_names = subprocess.check_output([sys.executable, "-c", code], text=True).split()

    assert {"milstolpe.app", "starlette_admin", "openpyxl"}.isdisjoint(module_names)
