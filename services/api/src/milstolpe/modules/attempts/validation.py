"""The rules that a submitted attempt must follow. Each check raises InvalidFieldError."""

from collections.abc import Mapping
from uuid import UUID

from milstolpe.core.errors import FieldReason, InvalidFieldError
from milstolpe.modules.attempts.models import AttemptType
from milstolpe.modules.attempts.schemas import MAX_QUESTION_COUNT, AttemptCreate
from milstolpe.modules.content.limits import ATTEMPT_LIMITS
from milstolpe.modules.content.models import Question

QUESTION_COUNT_BOUNDS = {
    AttemptType.QUICK: (ATTEMPT_LIMITS.quick_question_count, ATTEMPT_LIMITS.quick_question_count),
    AttemptType.FINAL: (ATTEMPT_LIMITS.final_question_count, ATTEMPT_LIMITS.final_question_count),
    AttemptType.CUSTOM: (
        ATTEMPT_LIMITS.custom_min_question_count,
        ATTEMPT_LIMITS.custom_max_question_count,
    ),
    AttemptType.RETRY: (1, MAX_QUESTION_COUNT),
    AttemptType.REVIEW: (1, ATTEMPT_LIMITS.review_max_question_count),
}
FINAL_TIME_LIMITS_MIN = (
    ATTEMPT_LIMITS.final_time_limit_min,
    ATTEMPT_LIMITS.final_extended_time_limit_min,
)


def check_counts(submission: AttemptCreate) -> None:
    question_count = len(submission.question_ids)
    min_count, max_count = QUESTION_COUNT_BOUNDS[submission.type]
    if not min_count <= question_count <= max_count:
        raise InvalidFieldError(
            "questionIds",
            FieldReason.TOO_SHORT if question_count < min_count else FieldReason.TOO_LONG,
            f"questionIds has {question_count} items; "
            f"type {submission.type} takes at least {min_count} and at most {max_count}",
        )
    if len(set(submission.question_ids)) < question_count:
        raise InvalidFieldError("questionIds", FieldReason.INVALID, "questionIds repeats an id")
    if len(submission.answers) != question_count:
        raise InvalidFieldError(
            "answers", FieldReason.INVALID, f"answers must have {question_count} items"
        )


def check_times(submission: AttemptCreate) -> None:
    """Phone clocks are unreliable, so neither the duration nor the date is checked."""
    if submission.finished_at < submission.started_at:
        raise InvalidFieldError(
            "finishedAt", FieldReason.TOO_SMALL, "finishedAt precedes startedAt"
        )
    allowed_limits = FINAL_TIME_LIMITS_MIN if submission.type is AttemptType.FINAL else ()
    if submission.time_limit_min not in (None, *allowed_limits):
        raise InvalidFieldError(
            "timeLimitMin",
            FieldReason.INVALID,
            f"timeLimitMin must be null, or one of {FINAL_TIME_LIMITS_MIN} for type final",
        )


def check_questions(submission: AttemptCreate, question_by_id: Mapping[UUID, Question]) -> None:
    for index, question_id in enumerate(submission.question_ids):
        question = question_by_id.get(question_id)
        if question is None or submission.category not in question.categories:
            raise InvalidFieldError(
                f"questionIds.{index}",
                FieldReason.INVALID,
                f"{question_id} is not a question of category {submission.category}",
            )
        answer = submission.answers[index]
        if answer is not None and answer >= len(question.options_sv):
            raise InvalidFieldError(
                f"answers.{index}",
                FieldReason.TOO_LARGE,
                f"Question {question_id} has no option with index {answer}",
            )
        if submission.type is AttemptType.QUICK and not question.is_free:
            raise InvalidFieldError(
                f"questionIds.{index}",
                FieldReason.INVALID,
                f"Question {question_id} is not free, which type quick requires",
            )
