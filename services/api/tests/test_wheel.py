from zipfile import ZipFile

import pytest

from dev.api.factories import TEST_PASSWORD
from dev.api.settings import SIGNING_KEY
from dev.api.wheel import build_wheel


@pytest.fixture(scope="module")
def content_by_file_name(tmp_path_factory):
    with ZipFile(build_wheel(tmp_path_factory.mktemp("wheel"))) as wheel:
        return {file_name: wheel.read(file_name) for file_name in wheel.namelist()}


@pytest.mark.parametrize("text", ["@example.com", TEST_PASSWORD, SIGNING_KEY.get_secret_value()])
def test_wheel_contains_no_development_credentials(text, content_by_file_name):
    matches = [name for name, content in content_by_file_name.items() if text.encode() in content]

    assert matches == []


def test_wheel_contains_only_the_server_package(content_by_file_name):
    top_level_names = {file_name.partition("/")[0] for file_name in content_by_file_name}

    assert {name for name in top_level_names if not name.endswith(".dist-info")} == {"milstolpe"}
