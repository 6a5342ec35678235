"""Measures of a question bank's quality."""

import math
import re
from collections import Counter, defaultdict
from itertools import combinations

LOCALES = ("sv", "en")
MAX_STRATEGY_SCORE = 0.35
NEAR_DUPLICATE_SIMILARITY = 0.8
CATCH_ALL_OPTION = re.compile(
    r"\b(all|none|both|neither) of (the above|the (other )?(options|answers)|these$)"
    r"|\bovanstående\b|\b(alla|samtliga|inget av|båda) (svars)?alternativen\b",
    re.IGNORECASE,
)


def score_length_strategy(question, locale, select_length):
    """Return the chance of a right answer from picking by length, with `max` or `min`."""
    lengths = [len(option) for option in getattr(question, locale).options]
    selected_length = select_length(lengths)
    return 1 / lengths.count(selected_length) if lengths[0] == selected_length else 0


def score_strategies(questions, locale):
    """Return the share of right answers of each strategy that ignores the question."""
    points = Counter()
    for question in questions:
        points["longest"] += score_length_strategy(question, locale, max)
        points["shortest"] += score_length_strategy(question, locale, min)
        points[f"index {question.correct_index}"] += 1
        points["last"] += question.correct_index == len(question.sv.wrong)
    return {strategy: total / len(questions) for strategy, total in points.items()}


def find_catch_all_options(questions):
    return [
        question.key
        for question in questions
        if any(map(CATCH_ALL_OPTION.search, question.sv.options + question.en.options))
    ]


def extract_words(wording):
    """Return the words of the text and the answer, without numbers."""
    return set(re.findall(r"[^\W\d]+", f"{wording.text} {wording.correct}".lower()))


def find_near_duplicates(questions, locale):
    """Return the key pairs whose words reach NEAR_DUPLICATE_SIMILARITY (Jaccard index)."""
    words = {question.key: extract_words(getattr(question, locale)) for question in questions}
    return sorted(
        (first, second)
        for first, second in find_candidate_pairs(words)
        if len(words[first] & words[second]) / len(words[first] | words[second])
        >= NEAR_DUPLICATE_SIMILARITY
    )


def find_candidate_pairs(words_by_key):
    """Prefix filtering: two similar sets must share one of their rarest words."""
    frequencies = Counter(word for words in words_by_key.values() for word in words)
    keys_by_word = defaultdict(list)
    for key, words in words_by_key.items():
        prefix_length = len(words) - math.floor(NEAR_DUPLICATE_SIMILARITY * len(words)) + 1
        for word in sorted(words, key=lambda word: (frequencies[word], word))[:prefix_length]:
            keys_by_word[word].append(key)
    return {pair for keys in keys_by_word.values() for pair in combinations(keys, 2)}
