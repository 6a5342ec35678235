from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.back_office.inputs.questions import QuestionInput, save_question
from milstolpe.back_office.inputs.validation import InvalidInputError, normalize_input, parse_input
from milstolpe.back_office.spreadsheets import question_cells
from milstolpe.back_office.spreadsheets.cells import merge_cells, parse_boolean
from milstolpe.back_office.spreadsheets.question_cells import ReferenceIndex, format_question
from milstolpe.back_office.spreadsheets.tables import Cells, ImportReport, Row, Table, split_batches
from milstolpe.modules.content.editing import set_retired
from milstolpe.modules.content.models import Chapter, Question
from milstolpe.modules.media.models import MediaAsset, MediaKind


async def load_references(db_session: AsyncSession) -> ReferenceIndex:
    chapters = await db_session.scalars(select(Chapter))
    assets = await db_session.scalars(select(MediaAsset).where(MediaAsset.owner_id.is_(None)))
    return ReferenceIndex(chapters.all(), assets.all())


def save_cells(
    db_session: AsyncSession, *, question: Question | None, cells: Cells, references: ReferenceIndex
) -> Question:
    question_cells.check_key(cells["key"])
    chapter = references.parse_chapter(cells["chapter"])
    is_retired = parse_boolean(cells, "retired", default=bool(question and question.is_retired))
    values = cells | {
        "chapter_id": chapter.id,
        "categories": question_cells.parse_categories(cells["categories"]),
        "answer": question_cells.parse_answer(cells["answer"]),
        "is_free": parse_boolean(cells, "free", default=(question or chapter).is_free),
        "image_path": references.parse_media_path(cells, "image", MediaKind.IMAGE),
        "audio_path_sv": references.parse_media_path(cells, "audio_sv", MediaKind.AUDIO),
        "audio_path_en": references.parse_media_path(cells, "audio_en", MediaKind.AUDIO),
    }
    fields = parse_input(QuestionInput, normalize_input(values)).build_fields()
    question = save_question(db_session, question=question, fields=fields, chapter=chapter)
    question.key = cells["key"]
    set_retired(question, is_retired=is_retired)
    return question


async def import_questions(
    db_session: AsyncSession, rows: Sequence[Row], report: ImportReport
) -> None:
    references = await load_references(db_session)
    row_number_by_key: dict[str, int] = {}
    for batch in split_batches(rows):
        keys = [question_cells.get_key(row.cells) for row in batch]
        questions = await db_session.scalars(
            select(Question).where(Question.is_latest_version, Question.key.in_(keys))
        )
        question_by_key = {question.key: question for question in questions}
        for key, row in zip(keys, batch, strict=True):
            with report.collect_problems(row):
                if key in row_number_by_key:
                    cause = f"Row {row_number_by_key[key]} has the same question."
                    raise InvalidInputError({"key": cause})
                row_number_by_key[key] = row.number
                question = question_by_key.get(key)
                old_cells = format_question(question, references) if question else {}
                cells = merge_cells(old_cells, row.cells) | {"key": key}
                if question is None or cells != old_cells:
                    question = save_cells(
                        db_session, question=question, cells=cells, references=references
                    )
                new_cells = format_question(question, references)
                report.record_row(
                    row, title=question.text_sv, old_cells=old_cells, new_cells=new_cells
                )
        await db_session.flush()


async def export_questions(db_session: AsyncSession) -> list[Cells]:
    questions = await db_session.scalars(
        select(Question)
        .join(Question.chapter)
        .where(Question.is_latest_version)
        .order_by(Chapter.order, Chapter.key, Question.key)
    )
    references = await load_references(db_session)
    return [format_question(question, references) for question in questions]


QUESTION_TABLE = Table("questions", question_cells.COLUMNS, export_questions, import_questions)
