"""Battles of the test student, in every state."""

from dataclasses import dataclass
from datetime import timedelta
from random import Random

from sqlalchemy.ext.asyncio import AsyncSession

from dev.api.seed.accounts import SeededAccounts
from dev.api.seed.study_history import generate_answers
from milstolpe.core.clock import get_now
from milstolpe.core.enums import Category
from milstolpe.modules.battles.invitation_service import draw_questions
from milstolpe.modules.battles.models import (
    BATTLE_DURATION,
    QUESTION_COUNT,
    Battle,
    BattleRound,
    BattleStatus,
    Side,
)
from milstolpe.modules.content.statements import select_published_questions
from milstolpe.modules.users.models import User


@dataclass(frozen=True)
class SampleBattle:
    """A result is (score, seconds), or None for a player who has not played."""

    age_hours: int
    student_side: Side
    status: BattleStatus
    student_result: tuple[int, int] | None = None
    classmate_result: tuple[int, int] | None = None
    is_declined: bool = False


SAMPLE_BATTLES = [
    SampleBattle(17, Side.OPPONENT, BattleStatus.ACTIVE, None, (7, 131)),
    SampleBattle(4, Side.CHALLENGER, BattleStatus.ACTIVE, (9, 118)),
    SampleBattle(1, Side.OPPONENT, BattleStatus.INVITED),
    SampleBattle(2, Side.CHALLENGER, BattleStatus.INVITED, (7, 142)),
    SampleBattle(27, Side.CHALLENGER, BattleStatus.FINISHED, (8, 104), (8, 116)),
    SampleBattle(75, Side.OPPONENT, BattleStatus.FINISHED, (6, 150), (9, 127)),
    SampleBattle(120, Side.CHALLENGER, BattleStatus.FINISHED, (7, 135)),
    SampleBattle(170, Side.OPPONENT, BattleStatus.FINISHED, (7, 122), (7, 122)),
    SampleBattle(220, Side.OPPONENT, BattleStatus.FINISHED, None, (5, 160)),
    SampleBattle(270, Side.CHALLENGER, BattleStatus.EXPIRED),
    SampleBattle(320, Side.CHALLENGER, BattleStatus.EXPIRED, is_declined=True),
]


async def seed_battle(
    db_session: AsyncSession, sample: SampleBattle, *, student: User, classmate: User
) -> None:
    questions = await draw_questions(
        db_session, category=Category.CAR, players=[student, classmate]
    )
    classmate_side = sample.student_side.opposite
    player_by_side = {sample.student_side: student, classmate_side: classmate}
    created_at = get_now() - timedelta(hours=sample.age_hours)
    battle = Battle(
        challenger=player_by_side[Side.CHALLENGER],
        opponent=player_by_side[Side.OPPONENT],
        category=Category.CAR,
        question_ids=[question.id for question in questions],
        status=sample.status,
        is_declined=sample.is_declined,
        created_at=created_at,
        expires_at=created_at + BATTLE_DURATION,
    )
    results = {sample.student_side: sample.student_result, classmate_side: sample.classmate_result}
    for side, result in results.items():
        if result is not None:
            score, seconds = result
            random = Random(player_by_side[side].username)
            battle.rounds[side] = BattleRound(
                side=side,
                answers=generate_answers(questions, score / QUESTION_COUNT, random),
                started_at=created_at + timedelta(minutes=20),
                score=score,
                duration_ms=seconds * 1000,
            )
    db_session.add(battle)


async def seed_battles(db_session: AsyncSession, accounts: SeededAccounts) -> None:
    """Seed nothing in a database without a course."""
    if await db_session.scalar(select_published_questions(Category.CAR).limit(1)) is None:
        return
    for sample, classmate in zip(SAMPLE_BATTLES, accounts.classmates, strict=False):
        await seed_battle(db_session, sample, student=accounts.student, classmate=classmate)
