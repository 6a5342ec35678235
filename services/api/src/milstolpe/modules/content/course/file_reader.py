"""Parses and validates single course files, collecting every problem instead of raising."""

import json
from collections.abc import Hashable
from pathlib import Path
from typing import TypeVar

import yaml
from pydantic import TypeAdapter, ValidationError
from pydantic_core import ErrorDetails
from yaml.constructor import ConstructorError

from milstolpe.modules.content.course.problems import Problem

T = TypeVar("T")


class CourseYamlLoader(yaml.CBaseLoader):
    """Refuses duplicate mapping keys, and leaves scalars as strings for Pydantic to convert.

    YAML's own conversion would turn the options `No` and `4:30` into False and 270.
    """

    def construct_mapping(
        self, node: yaml.MappingNode, deep: bool = False
    ) -> dict[Hashable, object]:
        mapping: dict[Hashable, object] = super().construct_mapping(node, deep)
        seen_keys = set()
        for key_node, _ in node.value:
            if key_node.value in seen_keys:
                raise ConstructorError(
                    problem=f"duplicate field {key_node.value!r}",
                    problem_mark=key_node.start_mark,
                )
            seen_keys.add(key_node.value)
        return mapping


class FileReader:
    def __init__(self, content_directory: Path) -> None:
        self.content_directory = content_directory
        self.problems: list[Problem] = []

    def read_file(
        self, file: str, adapter: TypeAdapter[T], *, default: T | None = None
    ) -> T | None:
        """Return the validated content of `file`, or None after recording its problems.

        A missing file is a problem unless `default` is given.
        """
        path = self.content_directory / file
        if default is not None and not path.exists():
            return default
        try:
            document = parse_file(path)
            return adapter.validate_python(default if document is None else document)
        except OSError as error:
            self.problems.append(Problem(file, "", str(error.strerror)))
        except UnicodeDecodeError as error:
            self.problems.append(Problem(file, f"byte {error.start}", "save the file as UTF-8"))
        except yaml.MarkedYAMLError as error:
            location = f"line {error.problem_mark.line + 1}" if error.problem_mark else ""
            self.problems.append(Problem(file, location, str(error.problem)))
        except (yaml.YAMLError, json.JSONDecodeError) as error:
            self.problems.append(Problem(file, "", str(error)))
        except ValidationError as error:
            self.problems.extend(
                Problem(
                    file,
                    describe_location(details, document),
                    describe_cause(details),
                )
                for details in error.errors()
            )
        return None


def parse_file(path: Path) -> object:
    text = path.read_text(encoding="utf-8-sig")
    if path.suffix == ".json":
        return json.loads(text)
    return yaml.load(text, CourseYamlLoader)


def describe_location(details: ErrorDetails, document: object) -> str:
    """Join the error's path with dots, naming a top-level list item by its key or code."""
    parts = list(details["loc"])
    if isinstance(document, list) and parts and isinstance(parts[0], int):
        entry = document[parts[0]]
        if isinstance(entry, dict):
            parts[0] = entry.get("key") or entry.get("code") or parts[0]
    return ".".join(map(str, parts))


def describe_cause(details: ErrorDetails) -> str:
    if details["type"] == "extra_forbidden":
        has_value = details["input"] != ""
        return "unknown field" if has_value else "unknown field; quote a text that has a comma"
    if details["type"] == "string_type" and isinstance(details["input"], dict):
        return "expected text, found a mapping; quote a text that has a colon"
    if isinstance(details["input"], str):
        return f"{details['msg']}, found {details['input'][:60]!r}"
    return details["msg"].removeprefix("Value error, ")
