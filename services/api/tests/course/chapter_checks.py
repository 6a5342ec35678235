"""Checks of one chapter directory. Each returns a description of every defect that it finds."""

import re

from tests.course.question_checks import LOCALES

MIN_WORD_COUNT = 700
MAX_WORD_COUNT = 1400
SPOKEN_CHARACTERS_PER_SECOND = 15
SOURCE_BASES = {
    "physics",
    "vehicle technology",
    "first aid",
    "driving technique",
    "traffic psychology",
    "physiology",
    "environmental science",
}
REGULATION_NUMBER = re.compile(r"\d{4}:\d+|\d+/\d+|[A-Z]{2,}.*\d")


def count_words(directory, locale):
    text_blocks = [block for block in directory.chapter.blocks if block.type == "text"]
    bodies = " ".join(getattr(block.body, locale) for block in text_blocks)
    return sum(word != "-" for word in bodies.split())


def check_word_counts(directory):
    word_counts = {locale: count_words(directory, locale) for locale in LOCALES}
    return [
        f"{word_count} words in {locale}, expected {MIN_WORD_COUNT} to {MAX_WORD_COUNT}"
        for locale, word_count in word_counts.items()
        if not MIN_WORD_COUNT <= word_count <= MAX_WORD_COUNT
    ]


def check_completeness(directory):
    defects = []
    for category in directory.chapter.categories:
        blocks = [
            block
            for block in directory.chapter.blocks
            if block.categories is None or category in block.categories
        ]
        types = [block.type for block in blocks]
        requirements = {
            "a picture": any(block.type == "text" and block.image for block in blocks),
            "a film or an image series": "videoRef" in types or "imageSeries" in types,
            "two exercises": types.count("exerciseRef") >= 2,
            "a summary as its last block": types[-1:] == ["text"] and blocks[-1].style == "summary",
            "questions": any(category in question.categories for question in directory.questions),
        }
        defects += [
            f"{category} lacks {name}" for name, is_met in requirements.items() if not is_met
        ]
    return defects


def check_placement(directory):
    blocks = directory.chapter.blocks
    film_keys = {film.key for film in directory.films}
    exercise_keys = {exercise.key for exercise in directory.exercises}
    film_keys -= {block.film for block in blocks if block.type == "videoRef"}
    exercise_keys -= {block.exercise for block in blocks if block.type == "exerciseRef"}
    return [f"no block refers to {key}" for key in sorted(film_keys | exercise_keys)]


def check_sources(directory):
    sources = [(entry.key, entry.source) for entry in directory.questions + directory.exercises]
    sources += [
        (f"blocks.{index}", block.source)
        for index, block in enumerate(directory.chapter.blocks)
        if block.type == "text" and block.source
    ]
    return [
        f"{location}: source {part!r} names neither a regulation by number nor a known basis"
        for location, source in sources
        for part in re.split(r"\s*;\s*", source)
        if part not in SOURCE_BASES and not REGULATION_NUMBER.search(part)
    ]


def check_caption_timing(directory):
    defects = []
    for film in directory.films:
        end_times = [*(caption.at for caption in film.captions[1:]), film.duration_sec]
        for caption, end_time in zip(film.captions, end_times, strict=True):
            length = max(len(caption.sv), len(caption.en))
            max_length = round((end_time - caption.at) * SPOKEN_CHARACTERS_PER_SECOND)
            if length > max_length:
                defects.append(
                    f"{film.key}: the caption at {caption.at:g} s has {length} characters "
                    f"and time for {max_length}"
                )
    return defects


CHAPTER_CHECKS = [
    check_word_counts,
    check_completeness,
    check_placement,
    check_sources,
    check_caption_timing,
]
