"""Accent-insensitive search and Swedish ordering, independent of the database's collation."""

import unicodedata

from sqlalchemy import ColumnElement, and_, true
from sqlalchemy.orm import InstrumentedAttribute

# Unicode defines no decomposition for these letters.
UNDECOMPOSABLE_LETTERS = str.maketrans("æø", "ao")

# "{", "|" and "}" are the three code points after "z".
LETTERS_AFTER_Z = str.maketrans({"å": "{", "ä": "|", "æ": "|", "ö": "}", "ø": "}"})


def build_search_text(*texts: str) -> str:
    """Join `texts` in lower case without diacritics, so that "malmo" matches "Malmö"."""
    decomposed = unicodedata.normalize("NFKD", " ".join(texts)).casefold()
    base_letters = "".join(letter for letter in decomposed if not unicodedata.combining(letter))
    return base_letters.translate(UNDECOMPOSABLE_LETTERS)


def build_sort_key(text: str) -> bytes:
    """Return a key whose bytewise order is the Swedish alphabet's: ..., z, å, ä, ö."""
    composed = unicodedata.normalize("NFC", text).casefold()
    return build_search_text(composed.translate(LETTERS_AFTER_Z)).encode()


def match_search_terms(column: InstrumentedAttribute[str], search: str) -> ColumnElement[bool]:
    """Match rows whose `column`, filled by `build_search_text`, has every word of `search`."""
    terms = build_search_text(search).split()
    return and_(true(), *(column.contains(term, autoescape=True) for term in terms))
