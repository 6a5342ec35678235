"""Playing a round. Its timer runs on the server from the first start until the submission."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.clock import get_now
from milstolpe.core.enums import Locale
from milstolpe.core.errors import ConflictError, ErrorReason, FieldReason, InvalidFieldError
from milstolpe.modules.battles import access, query_service, rules
from milstolpe.modules.battles.models import QUESTION_COUNT, Battle, BattleRound, BattleStatus, Side
from milstolpe.modules.battles.notifier import notify_player
from milstolpe.modules.battles.schemas import BattleQuestion, BattleRoundRead
from milstolpe.modules.content.models import Question
from milstolpe.modules.notifications.models import NotificationKind


def get_elapsed_ms(battle_round: BattleRound) -> int:
    return (get_now() - battle_round.started_at) // timedelta(milliseconds=1)


async def lock_playable_battle(
    db_session: AsyncSession, *, battle_id: UUID, player_id: UUID
) -> Battle:
    """The challenger may play at once, and the opponent after accepting."""
    battle = await access.lock_own_battle(db_session, battle_id=battle_id, player_id=player_id)
    side = battle.get_side(player_id)
    if rules.find_submitted_round(battle, side):
        raise ConflictError(ErrorReason.ROUND_SUBMITTED, "The caller has already played")
    access.check_open(battle)
    if battle.status is BattleStatus.INVITED and side is Side.OPPONENT:
        raise ConflictError(ErrorReason.BATTLE_NOT_ACCEPTED, f"Battle {battle_id} is not accepted")
    return battle


def get_started_round(battle: Battle, player_id: UUID) -> BattleRound:
    battle_round = battle.rounds.get(battle.get_side(player_id))
    if battle_round is None:
        raise ConflictError(ErrorReason.ROUND_NOT_STARTED, "The caller's round has not started")
    return battle_round


def check_answers(questions: list[Question], answers: list[int | None]) -> None:
    if len(answers) < len(questions):
        raise InvalidFieldError(
            "answers", FieldReason.TOO_SHORT, f"answers must have {len(questions)} items"
        )
    for index, (question, answer) in enumerate(zip(questions, answers, strict=True)):
        if answer is not None and answer >= len(question.options_sv):
            raise InvalidFieldError(
                f"answers.{index}",
                FieldReason.TOO_LARGE,
                f"Question {index} has no option with index {answer}",
            )


async def start_round(
    db_session: AsyncSession, *, battle_id: UUID, player_id: UUID, locale: Locale
) -> BattleRoundRead:
    """Start the player's round, or resume it with the saved answers."""
    battle = await lock_playable_battle(db_session, battle_id=battle_id, player_id=player_id)
    side = battle.get_side(player_id)
    if side not in battle.rounds:
        battle.rounds[side] = BattleRound(
            side=side, answers=[None] * QUESTION_COUNT, started_at=get_now()
        )
    questions = await query_service.serialize_questions(db_session, battle, locale)
    return BattleRoundRead(
        questions=[BattleQuestion.model_validate(question) for question in questions],
        answers=battle.rounds[side].answers,
        elapsed_ms=get_elapsed_ms(battle.rounds[side]),
    )


async def save_answers(
    db_session: AsyncSession, *, battle_id: UUID, player_id: UUID, answers: list[int | None]
) -> None:
    battle = await lock_playable_battle(db_session, battle_id=battle_id, player_id=player_id)
    battle_round = get_started_round(battle, player_id)
    check_answers(await query_service.list_questions(db_session, battle), answers)
    battle_round.answers = answers


async def submit_result(
    db_session: AsyncSession, *, battle_id: UUID, player_id: UUID, answers: list[int | None]
) -> Battle:
    battle = await lock_playable_battle(db_session, battle_id=battle_id, player_id=player_id)
    battle_round = get_started_round(battle, player_id)
    questions = await query_service.list_questions(db_session, battle)
    check_answers(questions, answers)
    battle_round.answers = answers
    battle_round.duration_ms = get_elapsed_ms(battle_round)
    battle_round.score = sum(
        answer == question.correct_index
        for question, answer in zip(questions, answers, strict=True)
    )

    other_side = battle_round.side.opposite
    if rules.find_submitted_round(battle, other_side):
        battle.status = BattleStatus.FINISHED
        await notify_player(db_session, battle, other_side, NotificationKind.BATTLE_FINISHED)
    return battle
