import re
from hashlib import sha256

# A number in Swedish notation ("3 500", "0,2"), or a letter that labels something in a picture.
VALUE_PATTERN = re.compile(r"\d+(?:\s\d{3})*(?:,\d+)?|\b[A-D]\b")


def parse_values(option: str) -> list[float]:
    return [
        ord(value) if value.isalpha() else float("".join(value.split()).replace(",", "."))
        for value in VALUE_PATTERN.findall(option)
    ]


def get_option_order(question_key: str, options_sv: list[str]) -> list[int]:
    """Return the indexes of `options_sv` in display order.

    Options that differ only in numbers or labels ascend. A hash of `question_key` orders others.
    """
    indexes = range(len(options_sv))
    if len({VALUE_PATTERN.sub("", option) for option in options_sv}) == 1:
        return sorted(indexes, key=lambda index: parse_values(options_sv[index]))
    return sorted(indexes, key=lambda index: sha256(f"{question_key}:{index}".encode()).digest())
