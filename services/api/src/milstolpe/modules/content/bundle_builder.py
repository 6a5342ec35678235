"""Builds the content bundle of one scope from the database."""

from collections import Counter
from collections.abc import Iterator
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from milstolpe.core.enums import Category
from milstolpe.modules.content import serializers
from milstolpe.modules.content.chapter_serializer import ChapterRows, serialize_chapter
from milstolpe.modules.content.enums import SignGroup
from milstolpe.modules.content.limits import ATTEMPT_LIMITS
from milstolpe.modules.content.models import (
    Chapter,
    ChecklistStep,
    DrivingStep,
    Exercise,
    Film,
    PriorityRound,
    Question,
    RoadSign,
)
from milstolpe.modules.content.schemas.bundle import BundleItems, ContentBundle, MediaSizes
from milstolpe.modules.content.scope import ContentScope
from milstolpe.modules.content.statements import (
    select_published_chapters,
    select_published_items,
    select_published_questions,
    select_published_steps,
)
from milstolpe.modules.media.models import MediaAsset, MediaKind


async def build_bundle(
    db_session: AsyncSession, *, scope: ContentScope, version: str
) -> ContentBundle:
    items = await build_items(db_session, scope)
    return ContentBundle(
        **dict(items),
        version=version,
        category=scope.category,
        locale=scope.locale,
        has_full_access=scope.has_full_access,
        test_limits=ATTEMPT_LIMITS,
        media_sizes=await sum_media_sizes(db_session, items),
    )


async def build_items(db_session: AsyncSession, scope: ContentScope) -> BundleItems:
    category, locale = scope.category, scope.locale
    all_rows = await load_chapter_rows(db_session, category)
    unlocked_rows = [rows for rows in all_rows if rows.chapter.is_free or scope.has_full_access]
    signs = await db_session.scalars(
        select_published_items(RoadSign).order_by(RoadSign.order, RoadSign.code)
    )
    priority_rounds = await db_session.scalars(
        select_published_items(PriorityRound).order_by(PriorityRound.level, PriorityRound.key)
    )
    checklist_steps = await db_session.scalars(select_published_steps(ChecklistStep, category))
    driving_steps = await db_session.scalars(select_published_steps(DrivingStep, category))
    return BundleItems(
        chapters=[serialize_chapter(rows, scope) for rows in all_rows],
        questions=[
            serializers.serialize_question(question, category=category, locale=locale)
            for rows in all_rows
            for question in rows.questions
            if question.is_free or scope.has_full_access
        ],
        exercises=[
            serializers.serialize_exercise(exercise, is_free=rows.chapter.is_free, locale=locale)
            for rows in unlocked_rows
            for exercise in rows.exercises
        ],
        films=[
            serializers.serialize_film(film, is_free=rows.chapter.is_free, locale=locale)
            for rows in unlocked_rows
            for film in rows.films
        ],
        signs=[
            serializers.serialize_sign(sign, locale)
            for sign in sorted(signs, key=lambda sign: list(SignGroup).index(sign.group))
        ],
        priority_rounds=[
            serializers.serialize_priority_round(priority_round, locale)
            for priority_round in priority_rounds
        ],
        checklist_steps=[
            serializers.serialize_checklist_step(step, locale) for step in checklist_steps
        ],
        driving_steps=[serializers.serialize_step(step, locale) for step in driving_steps],
    )


async def load_chapter_rows(db_session: AsyncSession, category: Category) -> list[ChapterRows]:
    chapter_statement = select_published_chapters(category).options(selectinload(Chapter.blocks))
    chapters = list(await db_session.scalars(chapter_statement))
    rows_by_chapter_id = {chapter.id: ChapterRows(chapter) for chapter in chapters}
    excluded_ids = find_excluded_item_ids(chapters, category)

    for question in await db_session.scalars(
        select_published_questions(category)
        .where(Question.chapter_id.in_(rows_by_chapter_id))
        # Questions on the same rule are similar, so adjacent ones compress better.
        .order_by(Question.source, Question.key)
    ):
        rows_by_chapter_id[question.chapter_id].questions.append(question)
    for exercise in await db_session.scalars(
        select_published_items(Exercise)
        .where(Exercise.chapter_id.in_(rows_by_chapter_id), Exercise.id.not_in(excluded_ids))
        .order_by(Exercise.key)
    ):
        rows_by_chapter_id[exercise.chapter_id].exercises.append(exercise)
    for film in await db_session.scalars(
        select_published_items(Film)
        .where(Film.chapter_id.in_(rows_by_chapter_id), Film.id.not_in(excluded_ids))
        .options(selectinload(Film.video))
        .order_by(Film.order, Film.key)
    ):
        rows_by_chapter_id[film.chapter_id].films.append(film)
    return list(rows_by_chapter_id.values())


def find_excluded_item_ids(chapters: list[Chapter], category: Category) -> set[UUID]:
    """Return the ids of the films and exercises that only other categories' blocks refer to."""
    included_ids: set[UUID] = set()
    referenced_ids: set[UUID] = set()
    for chapter in chapters:
        for block in chapter.blocks:
            if item_id := block.film_id or block.exercise_id:
                referenced_ids.add(item_id)
                if block.applies_to(category):
                    included_ids.add(item_id)
    return referenced_ids - included_ids


async def sum_media_sizes(db_session: AsyncSession, items: BundleItems) -> MediaSizes:
    totals = await db_session.execute(
        select(MediaAsset.kind, func.sum(MediaAsset.byte_size))
        .where(MediaAsset.path.in_(set(list_media_paths(items.model_dump(mode="json")))))
        .group_by(MediaAsset.kind)
    )
    byte_counts = Counter(dict(totals.all()))
    return MediaSizes(
        image_bytes=byte_counts[MediaKind.IMAGE], audio_bytes=byte_counts[MediaKind.AUDIO]
    )


def list_media_paths(document: JsonValue) -> Iterator[str]:
    """Yield the value of every field, at any depth, whose name ends in `Ref`."""
    if isinstance(document, list):
        for item in document:
            yield from list_media_paths(item)
    elif isinstance(document, dict):
        for name, value in document.items():
            if name.endswith("Ref") and isinstance(value, str):
                yield value
            else:
                yield from list_media_paths(value)
