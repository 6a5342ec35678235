"""Thread search, restricted to patterns that a trigram index can serve."""

import re

from sqlalchemy import ColumnElement, and_, true
from sqlalchemy.orm import InstrumentedAttribute

from milstolpe.core.search import build_search_text

TRIGRAM_LENGTH = 3
WORD_PATTERN = re.compile(r"[^\W_]+")


def split_words(*texts: str) -> list[str]:
    return WORD_PATTERN.findall(build_search_text(*texts))


def build_word_text(*texts: str) -> str:
    """Return the words of `texts`, each preceded by a space."""
    return "".join(f" {word}" for word in split_words(*texts))


def match_words(column: InstrumentedAttribute[str], search: str) -> ColumnElement[bool]:
    """Match rows whose `column`, filled by `build_word_text`, has every word of `search`.

    A word also matches inside a compound. One shorter than TRIGRAM_LENGTH has trigrams only with
    a leading space, so it matches at the start of a word.
    """
    terms = [word if len(word) >= TRIGRAM_LENGTH else f" {word}" for word in split_words(search)]
    return and_(true(), *(column.contains(term) for term in terms))
