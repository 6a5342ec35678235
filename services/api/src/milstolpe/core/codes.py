"""Random codes that a person reads and types: access codes, invitations and reset codes."""

import hashlib
import secrets
from typing import Annotated

from pydantic import AfterValidator, Field

from milstolpe.core.schemas import Text

# Excludes the look-alikes 0, O, 1, I and L.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 10


def generate_code(alphabet: str = CODE_ALPHABET, length: int = CODE_LENGTH) -> str:
    return "".join(secrets.choice(alphabet) for _ in range(length))


def normalize_code(code: str) -> str:
    """Ignore case and separators such as spaces and hyphens."""
    return "".join(character for character in code.upper() if character.isalnum())


def hash_code(code: str) -> str:
    return hashlib.sha256(code.encode()).hexdigest()


EnteredCode = Annotated[Text, Field(min_length=1, max_length=40), AfterValidator(normalize_code)]
