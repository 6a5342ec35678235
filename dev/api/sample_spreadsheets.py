"""Valid import files of any size, for tests and benchmarks."""

from pathlib import Path

from milstolpe.back_office.spreadsheets.question_cells import COLUMNS
from milstolpe.back_office.spreadsheets.tables import Cells
from milstolpe.back_office.spreadsheets.writer import WRITER_BY_SUFFIX
from milstolpe.core.enums import Locale

SENTENCE = "Du närmar dig en korsning i mörker. "


def build_question_cells(index: int, *, chapter_key: str) -> Cells:
    """Return a car question of about 1 kB."""
    cells = {column.name: "" for column in COLUMNS} | {
        "key": f"sample-{index}",
        "chapter": chapter_key,
        "categories": "car",
        "answer": "2",
        "source": "1998:1276 3 kap. 18 §",
    }
    for locale in Locale:
        cells[f"text_{locale}"] = f"{SENTENCE * 3}{locale} {index}"
        cells[f"explanation_{locale}"] = f"{SENTENCE * 5}{locale} {index}"
        for number in range(1, 5):
            cells[f"option_{number}_{locale}"] = f"{SENTENCE}{locale} {index}.{number}"
    return cells


def write_question_file(path: Path, *, row_count: int, chapter_key: str) -> None:
    """Write a file for `milstolpe import-questions`. The suffix of `path` selects CSV or XLSX."""
    rows = (build_question_cells(index, chapter_key=chapter_key) for index in range(row_count))
    path.write_bytes(WRITER_BY_SUFFIX[path.suffix](COLUMNS, rows))
