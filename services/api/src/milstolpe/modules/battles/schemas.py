from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from milstolpe.core.enums import Category
from milstolpe.core.idempotency import ClientId
from milstolpe.core.pagination import Page, PageQuery
from milstolpe.core.schemas import ApiModel
from milstolpe.modules.attempts.schemas import OptionIndex
from milstolpe.modules.battles.models import MAX_OPEN_BATTLE_COUNT, QUESTION_COUNT, BattleStatus
from milstolpe.modules.content.schemas.questions import QuestionRead
from milstolpe.modules.users.schemas import Username


class BattleOutcome(StrEnum):
    WON = auto()
    LOST = auto()
    DRAW = auto()
    DECLINED = auto()
    NO_RESULT = auto()


class BattleCreate(ApiModel):
    username: Username
    client_id: ClientId = None


class BattleAnswers(ApiModel):
    answers: list[OptionIndex | None] = Field(
        max_length=QUESTION_COUNT, description="One per question; null is unanswered."
    )


class BattleRead(ApiModel):
    """A player's score, time and answers are null until both they and the caller have played."""

    id: UUID
    category: Category
    status: BattleStatus
    outcome: BattleOutcome | None = Field(description="For the caller. Null while it is open.")
    winner_id: UUID | None
    has_started_round: bool = Field(description="Whether the caller's timer has started.")
    challenger_id: UUID | None = Field(description="Null if the account is deleted.")
    challenger_username: str | None
    challenger_score: int | None
    challenger_ms: int | None
    challenger_answers: list[int | None] | None
    opponent_id: UUID | None = Field(description="Null if the account is deleted.")
    opponent_username: str | None
    opponent_score: int | None
    opponent_ms: int | None
    opponent_answers: list[int | None] | None
    created_at: datetime
    expires_at: datetime


class BattleDetail(BattleRead):
    questions: list[QuestionRead] = Field(description="Empty until the caller has played.")


class BattleQuery(PageQuery):
    open: bool | None = Field(default=None, description="Only open, or only closed battles.")


class BattlePage(Page[BattleRead]):
    max_open_count: int = MAX_OPEN_BATTLE_COUNT


class BattleQuestion(ApiModel):
    """A question without its answer key, and without the id that finds the key in a bundle."""

    text: str
    options: list[str]
    image_ref: str | None
    audio_ref: str | None


class BattleRoundRead(ApiModel):
    questions: list[BattleQuestion]
    answers: list[int | None]
    elapsed_ms: int
