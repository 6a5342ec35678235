"""Conversions between values and the text of cells."""

import re
import unicodedata

from milstolpe.back_office.inputs.validation import InvalidInputError
from milstolpe.back_office.spreadsheets.tables import Cells

# Text that already has apostrophes is escaped too, so that unescaping restores every text.
FORMULA_PATTERN = re.compile(r"'*[=+\-@]")

TRUE_WORDS = {"yes", "y", "ja", "j", "true", "sant", "1", "x"}
FALSE_WORDS = {"no", "n", "nej", "false", "falskt", "0"}


def escape_formula(text: str) -> str:
    """Prefix an apostrophe to text that a spreadsheet program would evaluate."""
    return f"'{text}" if FORMULA_PATTERN.match(text) else text


def unescape_formula(text: str) -> str:
    return text.removeprefix("'") if FORMULA_PATTERN.match(text) else text


def normalize_text(text: str) -> str:
    """Use composed letters, LF line breaks and ordinary spaces."""
    composed_text = unicodedata.normalize("NFC", text).replace("\N{NO-BREAK SPACE}", " ")
    return composed_text.replace("\r\n", "\n").replace("\r", "\n").strip()


def merge_cells(old_cells: Cells, file_cells: Cells) -> Cells:
    """Apply `file_cells`, keeping stored text from which they differ only by normalization."""
    return old_cells | {
        name: text
        for name, text in file_cells.items()
        if name not in old_cells or text != normalize_text(old_cells[name])
    }


def format_boolean(value: bool) -> str:
    return "yes" if value else "no"


def parse_boolean(cells: Cells, column_name: str, *, default: bool) -> bool:
    text = cells.get(column_name, "")
    if not text:
        return default
    if text.lower() not in TRUE_WORDS | FALSE_WORDS:
        raise InvalidInputError({column_name: f"Write yes or no, not “{text}”."})
    return text.lower() in TRUE_WORDS
