"""Makes tables match the course files, without touching what an editor has changed."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field
from typing import TypeVar
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from milstolpe.modules.content.course.row_values import Values
from milstolpe.modules.content.editing import QuestionFields, change_question, discard_review
from milstolpe.modules.content.models import Chapter, ChapterBlock, ContentItem, Question

ItemT = TypeVar("ItemT", bound=ContentItem)


@dataclass(frozen=True)
class ImportResult:
    """Ids of items. A skipped item differs from the files, but an editor has changed it."""

    created_ids: set[UUID] = field(default_factory=set)
    updated_ids: set[UUID] = field(default_factory=set)
    retired_ids: set[UUID] = field(default_factory=set)
    skipped_ids: set[UUID] = field(default_factory=set)


def has_values(row: object, values: Values) -> bool:
    return all(getattr(row, name) == value for name, value in values.items())


class RowWriter:
    def __init__(self, db_session: AsyncSession) -> None:
        self._db_session = db_session
        self.result = ImportResult()

    async def write_items(
        self,
        model: type[ItemT],
        values_by_key: Mapping[str, Values],
        *,
        key_column: str = "key",
        **partition: object,
    ) -> dict[str, UUID]:
        """Write the rows of `model` that have the column values `partition`. Return ids by key."""
        items = await self._db_session.scalars(select(model).filter_by(**partition))
        item_by_key: dict[str, ItemT] = {getattr(item, key_column): item for item in items}
        for key, values in values_by_key.items():
            item = item_by_key.get(key)
            if item is None:
                item_by_key[key] = self._add_item(model(**{key_column: key}, **partition, **values))
            elif self._should_update(item, is_equal=has_values(item, values)):
                for name, value in values.items():
                    setattr(item, name, value)
                self._record_update(item)
        self._retire_items(item for key, item in item_by_key.items() if key not in values_by_key)
        await self._db_session.flush()
        return {key: item.id for key, item in item_by_key.items()}

    async def write_questions(self, fields_by_key: Mapping[str, QuestionFields]) -> None:
        rows = await self._db_session.scalars(select(Question).where(Question.is_latest_version))
        question_by_key = {question.key: question for question in rows}
        for key, fields in fields_by_key.items():
            question = question_by_key.pop(key, None)
            if question is None:
                self._add_item(Question(key=key, **fields.model_dump()))
            elif self._should_update(question, is_equal=has_values(question, fields.model_dump())):
                current = change_question(self._db_session, question=question, fields=fields)
                self._record_update(current)
        self._retire_items(question_by_key.values())
        await self._db_session.flush()

    async def write_blocks(self, blocks_by_chapter_key: Mapping[str, list[Values]]) -> None:
        """Replace all blocks of each chapter in which one differs."""
        chapters = await self._db_session.scalars(
            select(Chapter)
            .where(Chapter.key.in_(blocks_by_chapter_key))
            .options(selectinload(Chapter.blocks))
        )
        for chapter in chapters:
            blocks = blocks_by_chapter_key[chapter.key]
            has_same_length = len(chapter.blocks) == len(blocks)
            is_equal = has_same_length and all(map(has_values, chapter.blocks, blocks))
            if self._should_update(chapter, is_equal=is_equal):
                chapter.blocks = [
                    ChapterBlock(order=order, **values) for order, values in enumerate(blocks, 1)
                ]
                self._record_update(chapter)
        await self._db_session.flush()

    def _add_item(self, item: ItemT) -> ItemT:
        item.id = uuid4()
        self._db_session.add(item)
        self.result.created_ids.add(item.id)
        return item

    def _should_update(self, item: ContentItem, *, is_equal: bool) -> bool:
        if is_equal and not item.is_retired:
            return False
        if item.edited_at is not None:
            self.result.skipped_ids.add(item.id)
            return False
        return True

    def _record_update(self, item: ContentItem) -> None:
        """Publish `item`, and discard its review, which applied to the previous content."""
        item.is_retired = False
        discard_review(item)
        if item.id not in self.result.created_ids:
            self.result.updated_ids.add(item.id)

    def _retire_items(self, items: Iterable[ContentItem]) -> None:
        for item in items:
            if item.edited_at is None and not item.is_retired:
                item.is_retired = True
                self.result.retired_ids.add(item.id)
