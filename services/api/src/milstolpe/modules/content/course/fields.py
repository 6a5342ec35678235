"""The base model and the field types that all course files share."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

from milstolpe.core.enums import Category
from milstolpe.core.schemas import WITHOUT_NUL_PATTERN

KEY_PATTERN = r"^[a-z0-9]+(-[a-z0-9]+)*$"

Key = Annotated[str, StringConstraints(pattern=KEY_PATTERN, max_length=100)]
Text = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=10_000, pattern=WITHOUT_NUL_PATTERN
    ),
]
PictureReference = Annotated[
    str,
    StringConstraints(pattern=r"^(signs|signposts|scenes|diagrams|games)(/[\w-][\w.,@-]*)+$"),
]
Categories = Annotated[list[Category], Field(min_length=1)]


class FileModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, extra="forbid", frozen=True, allow_inf_nan=False
    )


class Translations(FileModel):
    sv: Text
    en: Text
