from pydantic import Field

from milstolpe.core.schemas import ApiModel


class AttemptLimits(ApiModel):
    """The rules of each test type, by which the app draws tests and the server validates them."""

    quick_question_count: int
    final_question_count: int
    final_time_limit_min: int
    final_extended_time_limit_min: int
    final_pass_score: int
    final_official_level_score: int = Field(description="The official test's 80 % pass mark.")
    custom_min_question_count: int
    custom_max_question_count: int
    review_max_question_count: int


ATTEMPT_LIMITS = AttemptLimits(
    quick_question_count=10,
    final_question_count=70,
    final_time_limit_min=50,
    final_extended_time_limit_min=75,
    final_pass_score=52,
    final_official_level_score=56,
    custom_min_question_count=5,
    custom_max_question_count=70,
    review_max_question_count=10,
)
