"""Converts a chapter and its blocks to the response model of one scope."""

import math
from dataclasses import dataclass, field

from milstolpe.core.enums import Locale
from milstolpe.modules.content.enums import BlockType
from milstolpe.modules.content.models import Chapter, ChapterBlock, Exercise, Film, Question
from milstolpe.modules.content.schemas.chapters import (
    BlockRead,
    ChapterRead,
    ExerciseBlock,
    GameBlock,
    ImageSeriesBlock,
    ImageSeriesStep,
    Paragraph,
    TextBlock,
    VideoBlock,
)
from milstolpe.modules.content.scope import ContentScope
from milstolpe.modules.content.serializers import select_translation

BULLET_PREFIX = "- "
WORDS_PER_MINUTE = 150


@dataclass(frozen=True)
class ChapterRows:
    """A chapter with its blocks loaded, and its published items in one category."""

    chapter: Chapter
    questions: list[Question] = field(default_factory=list)
    exercises: list[Exercise] = field(default_factory=list)
    films: list[Film] = field(default_factory=list)


def serialize_chapter(rows: ChapterRows, scope: ContentScope) -> ChapterRead:
    chapter = rows.chapter
    is_locked = not (chapter.is_free or scope.has_full_access)
    blocks = [
        serialized_block
        for block in chapter.blocks
        if block.applies_to(scope.category)
        and (serialized_block := serialize_block(block, rows, scope.locale))
    ]
    return ChapterRead(
        id=chapter.id,
        category=scope.category,
        order=chapter.order,
        subject_area=chapter.subject_area,
        title=select_translation(scope.locale, chapter.title_sv, chapter.title_en),
        icon_ref=chapter.icon_path,
        is_free=chapter.is_free,
        is_locked=is_locked,
        reading_min=estimate_reading_minutes(blocks),
        question_count=len(rows.questions),
        exercise_count=len(rows.exercises),
        film_count=len(rows.films),
        blocks=[] if is_locked else blocks,
    )


def serialize_block(block: ChapterBlock, rows: ChapterRows, locale: Locale) -> BlockRead | None:
    """Return None for a reference to a film or an exercise that is not among `rows`."""
    match block.type:
        case BlockType.TEXT:
            return serialize_text_block(block, locale)
        case BlockType.IMAGE_SERIES:
            return serialize_image_series(block, locale)
        case BlockType.VIDEO_REF if block.film_id in [film.id for film in rows.films]:
            return VideoBlock(film_id=block.film_id)
        case BlockType.EXERCISE_REF if block.exercise_id in [item.id for item in rows.exercises]:
            return ExerciseBlock(exercise_id=block.exercise_id)
        case BlockType.GAME_REF if block.game:
            return GameBlock(game=block.game)
    return None


def serialize_text_block(block: ChapterBlock, locale: Locale) -> TextBlock:
    return TextBlock(
        style=block.style,
        heading=select_translation(locale, block.heading_sv, block.heading_en),
        paragraphs=split_paragraphs(select_translation(locale, block.body_sv, block.body_en) or ""),
        image_ref=block.image_path,
        caption=select_translation(locale, block.caption_sv, block.caption_en),
        audio_ref=select_translation(locale, block.audio_path_sv, block.audio_path_en),
        source=block.source,
    )


def serialize_image_series(block: ChapterBlock, locale: Locale) -> ImageSeriesBlock:
    return ImageSeriesBlock(
        title=select_translation(locale, block.heading_sv, block.heading_en) or "",
        steps=[
            ImageSeriesStep(
                image_ref=step["image_path"],
                caption=select_translation(locale, step["caption_sv"], step["caption_en"]),
            )
            for step in block.steps
        ],
    )


def split_paragraphs(body: str) -> list[Paragraph]:
    return [
        Paragraph(text=line.removeprefix(BULLET_PREFIX), is_bullet=line.startswith(BULLET_PREFIX))
        for line in map(str.strip, body.splitlines())
        if line
    ]


def estimate_reading_minutes(blocks: list[BlockRead]) -> int:
    word_count = sum(
        len(paragraph.text.split())
        for block in blocks
        if block.type == "text"
        for paragraph in block.paragraphs
    )
    return max(1, math.ceil(word_count / WORDS_PER_MINUTE))
