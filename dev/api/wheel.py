"""Builds the server's wheel, for the packaging tests and the fault run."""

import subprocess
from pathlib import Path

from dev.api.settings import REPOSITORY_DIRECTORY

PROJECT_DIRECTORY = REPOSITORY_DIRECTORY / "services" / "api"


def build_wheel(output_directory: Path) -> Path:
    command = ["poetry", "build", "--quiet", "--format=wheel", f"--output={output_directory}"]
    subprocess.run(command, cwd=PROJECT_DIRECTORY, check=True)
    [wheel_path] = output_directory.glob("*.whl")
    return wheel_path
