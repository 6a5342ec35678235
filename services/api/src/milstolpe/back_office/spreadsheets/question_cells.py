"""The columns of the question table, and the conversions of their cells."""

import re
from collections import defaultdict
from collections.abc import Sequence
from hashlib import sha256

from milstolpe.back_office.inputs.questions import OPTION_NUMBERS, flatten_options
from milstolpe.back_office.inputs.validation import MESSAGE_BY_ERROR_TYPE, InvalidInputError
from milstolpe.back_office.labels import get_label
from milstolpe.back_office.spreadsheets.cells import format_boolean
from milstolpe.back_office.spreadsheets.tables import Cells, Column
from milstolpe.core.enums import Category, Locale
from milstolpe.modules.content.course.fields import KEY_PATTERN
from milstolpe.modules.content.models import Chapter, Question
from milstolpe.modules.media.models import MediaAsset, MediaKind

MAX_KEY_LENGTH = 100
TEXT_COLUMN_NAMES = ("key", "text_sv", "text_en", "explanation_sv", "explanation_en", "source")

CATEGORY_BY_WORD = {category.value: category for category in Category} | {
    "bil": Category.CAR,
    "personbil": Category.CAR,
    "lastbil": Category.TRUCK,
    "motorcykel": Category.MOTORCYCLE,
    "mc": Category.MOTORCYCLE,
}
ANSWER_PATTERN = re.compile(r"(?P<number>[1-4])([.,]0*|\))?|(?P<letter>[A-D])[.)]?")


def list_language_columns(locale: Locale, language: str) -> list[Column]:
    return [
        Column(f"text_{locale}", f"The question in {language}."),
        *(
            Column(
                f"option_{number}_{locale}",
                f"Option {number} in {language}{', or empty' if number > 2 else ''}.",
            )
            for number in OPTION_NUMBERS
        ),
        Column(f"explanation_{locale}", f"Why the answer is right, in {language}."),
    ]


COLUMNS = (
    Column("key", "Identifies the question to update. Empty for a new question.", is_optional=True),
    Column("chapter", "The chapter’s title or key."),
    Column("categories", "One or more of car, truck, motorcycle and moped."),
    *list_language_columns(Locale.SV, "Swedish"),
    *list_language_columns(Locale.EN, "English"),
    Column("answer", "The position of the correct option: 1 to 4, or A to D."),
    Column("source", "The statute or other basis."),
    Column("free", "yes or no. A new question follows its chapter by default.", is_optional=True),
    Column("image", "The name of a picture under Media.", is_optional=True),
    Column("audio_sv", "The name of a Swedish recording under Media.", is_optional=True),
    Column("audio_en", "The name of an English recording under Media.", is_optional=True),
    Column("retired", "yes takes the question out of the app.", is_optional=True),
)


class ReferenceIndex:
    """Resolves the chapters and media files that cells name."""

    def __init__(self, chapters: Sequence[Chapter], assets: Sequence[MediaAsset]) -> None:
        self.chapter_by_id = {chapter.id: chapter for chapter in chapters}
        self._chapters_by_name: defaultdict[str, set[Chapter]] = defaultdict(set)
        for chapter in chapters:
            for title in (chapter.title_sv, chapter.title_en):
                self._chapters_by_name[title.casefold()].add(chapter)
        self._chapters_by_name.update({chapter.key: {chapter} for chapter in chapters})

        self._assets_by_name: defaultdict[str, list[MediaAsset]] = defaultdict(list)
        for asset in assets:
            for name in (asset.path, asset.name.casefold()):
                self._assets_by_name[name].append(asset)

    def parse_chapter(self, text: str) -> Chapter:
        if not text:
            raise InvalidInputError({"chapter": MESSAGE_BY_ERROR_TYPE["missing"]})
        chapters = list(self._chapters_by_name[text.casefold()])
        if len(chapters) != 1:
            subject = "Several chapters are" if chapters else "No chapter is"
            raise InvalidInputError({"chapter": f"{subject} called “{text}”."})
        return chapters[0]

    def parse_media_path(self, cells: Cells, column_name: str, kind: MediaKind) -> str | None:
        text = cells.get(column_name)
        if not text:
            return None
        paths = [
            asset.path for asset in self._assets_by_name[text.casefold()] if asset.kind is kind
        ]
        if not paths:
            cause = f"Media has no {get_label(kind).lower()} called “{text}”. Upload it first."
            raise InvalidInputError({column_name: cause})
        if len(paths) > 1:
            cause = f"Several files are called “{text}”. Write one of {', '.join(paths)}."
            raise InvalidInputError({column_name: cause})
        return paths[0]

    def format_media_path(self, path: str | None) -> str:
        """Return the file's name, or `path` if the name is ambiguous."""
        if path is None:
            return ""
        name = self._assets_by_name[path][0].name
        return name if len(self._assets_by_name[name.casefold()]) == 1 else path


def format_question(question: Question, references: ReferenceIndex) -> Cells:
    return {
        **{name: getattr(question, name) for name in TEXT_COLUMN_NAMES},
        **flatten_options(question),
        "chapter": references.chapter_by_id[question.chapter_id].key,
        "categories": ", ".join(question.categories),
        "free": format_boolean(question.is_free),
        "image": references.format_media_path(question.image_path),
        "audio_sv": references.format_media_path(question.audio_path_sv),
        "audio_en": references.format_media_path(question.audio_path_en),
        "retired": format_boolean(question.is_retired),
    }


def get_key(cells: Cells) -> str:
    """Derive a missing key from the wording, so that a repeated import creates no duplicates."""
    if key := cells.get("key"):
        return key.lower()
    options = [cells[f"option_{number}_sv"] for number in OPTION_NUMBERS]
    wording = "\n".join([cells["text_sv"], *options, cells.get("image", "")])
    return f"import-{sha256(wording.encode()).hexdigest()[:16]}"


def check_key(key: str) -> None:
    if len(key) > MAX_KEY_LENGTH or not re.fullmatch(KEY_PATTERN, key):
        cause = f"Use at most {MAX_KEY_LENGTH} letters a-z, digits and hyphens, not “{key}”."
        raise InvalidInputError({"key": cause})


def parse_categories(text: str) -> list[Category]:
    words = re.findall(r"\w+", text.lower())
    if not words or not all(word in CATEGORY_BY_WORD for word in words):
        cause = f"Write one or more of car, truck, motorcycle and moped, not “{text}”."
        raise InvalidInputError({"categories": cause})
    return list(dict.fromkeys(CATEGORY_BY_WORD[word] for word in words))


def parse_answer(text: str) -> int:
    match = ANSWER_PATTERN.fullmatch(text.upper())
    if match is None:
        cause = f"Write the correct option’s position as 1 to 4 or A to D, not “{text}”."
        raise InvalidInputError({"answer": cause})
    return int(match["number"]) if match["number"] else "ABCD".index(match["letter"]) + 1
