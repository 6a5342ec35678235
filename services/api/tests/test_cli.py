from unittest.mock import patch

import pytest
from typer.testing import CliRunner

from dev.api.postgres import create_database_if_missing
from milstolpe import cli


@pytest.mark.parametrize("signing_key", [None, "too short"])
def test_serve_refuses_to_start_without_a_strong_signing_key(signing_key):
    result = CliRunner().invoke(cli.app, ["serve"], env={"SIGNING_KEY": signing_key})

    assert result.exit_code == 1
    assert "SIGNING_KEY" in result.output


def test_server_trusts_the_proxy_named_in_the_env_file(tmp_path, monkeypatch):
    (tmp_path / ".env").write_text("FORWARDED_ALLOW_IPS=192.0.2.7")
    monkeypatch.chdir(tmp_path)

    with patch("uvicorn.run") as run_uvicorn:
        cli.run_server("milstolpe.main:create_production_app", "127.0.0.1", 8000, 1)

    assert run_uvicorn.call_args.kwargs["forwarded_allow_ips"] == "192.0.2.7"


@pytest.mark.usefixtures("shared_app")
def test_migrate_accepts_an_up_to_date_database(database_url):
    result = CliRunner().invoke(cli.app, ["migrate"], env={"DATABASE_URL": database_url})

    assert result.exit_code == 0


def test_unreachable_development_database_names_the_setting_but_not_the_password(unused_tcp_port):
    database_url = f"postgresql://alva:hemlig@127.0.0.1:{unused_tcp_port}/milstolpe_dev"

    with pytest.raises(
        SystemExit, match=r"DATABASE_URL=postgresql://alva:\*\*\*@.* is unreachable"
    ):
        create_database_if_missing(database_url)
