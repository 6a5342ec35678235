from dataclasses import dataclass


@dataclass(frozen=True)
class Problem:
    """A defect in `file`, which is relative to the content directory."""

    file: str
    location: str
    cause: str

    def __str__(self) -> str:
        return ": ".join(part for part in (self.file, self.location, self.cause) if part)


class InvalidCourseError(Exception):
    def __init__(self, problems: list[Problem]) -> None:
        super().__init__("\n".join(map(str, problems)))
        self.problems = problems
