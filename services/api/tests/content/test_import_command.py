import asyncio

import pytest
from typer.testing import CliRunner

from dev.api.postgres import create_temporary_database, get_database_name
from milstolpe import cli


@pytest.fixture
def run_command(app, database_url, write_course):
    def run_command(**variables):
        environment = {
            "DATABASE_URL": database_url,
            "MEDIA_DIRECTORY": str(app.state.settings.media_directory),
        }
        arguments = ["import-content", str(write_course())]
        # The command starts its own event loop.
        return asyncio.to_thread(
            CliRunner().invoke, cli.app, arguments, env=environment | variables
        )

    return run_command


async def test_command_reports_what_it_changed(run_command):
    result = await run_command()

    assert result.exit_code == 0
    assert result.output == "84 created, 0 updated, 0 retired, 0 kept as edited.\n"


async def test_command_lists_the_problems_of_an_invalid_course(run_command, course_files):
    del course_files["films/joining.mp4"]

    result = await run_command()

    assert result.exit_code == 1
    assert "films.yaml: joining: films/joining.mp4 is missing" in result.output


async def test_command_asks_for_migration_of_an_empty_database(run_command, database_url):
    database_name = f"{get_database_name(database_url)}_empty"
    with create_temporary_database(database_url, database_name) as empty_database_url:
        result = await run_command(DATABASE_URL=empty_database_url)

    assert "Run `milstolpe migrate`" in result.output
