"""Reads battles as one of their players sees them."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Text, cast, exists, false, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.enums import Locale
from milstolpe.core.errors import NotFoundError
from milstolpe.core.pagination import fetch_page
from milstolpe.modules.battles import access, rules
from milstolpe.modules.battles.models import OPEN_STATUSES, Battle, BattleStatus, Side
from milstolpe.modules.battles.schemas import (
    BattleDetail,
    BattleOutcome,
    BattlePage,
    BattleQuery,
    BattleRead,
)
from milstolpe.modules.content.models import Question
from milstolpe.modules.content.question_service import find_questions_by_id
from milstolpe.modules.content.schemas.questions import QuestionRead
from milstolpe.modules.content.serializers import serialize_question


def has_played(battle: Battle, player_id: UUID) -> bool:
    return rules.find_submitted_round(battle, battle.get_side(player_id)) is not None


def get_outcome(battle: Battle, side: Side) -> BattleOutcome | None:
    status = rules.get_status(battle)
    if status in OPEN_STATUSES:
        return None
    if status is BattleStatus.EXPIRED:
        return BattleOutcome.DECLINED if battle.is_declined else BattleOutcome.NO_RESULT
    winning_side = rules.find_winning_side(battle)
    if winning_side is None:
        return BattleOutcome.DRAW
    return BattleOutcome.WON if winning_side is side else BattleOutcome.LOST


def serialize_battle(battle: Battle, player_id: UUID) -> BattleRead:
    """Omit all results until the player has played."""
    side = battle.get_side(player_id)
    winning_side = rules.find_winning_side(battle)
    challenger_round = opponent_round = None
    if has_played(battle, player_id):
        challenger_round = rules.find_submitted_round(battle, Side.CHALLENGER)
        opponent_round = rules.find_submitted_round(battle, Side.OPPONENT)
    return BattleRead(
        id=battle.id,
        category=battle.category,
        status=rules.get_status(battle),
        outcome=get_outcome(battle, side),
        winner_id=battle.get_player_id(winning_side) if winning_side else None,
        has_started_round=side in battle.rounds,
        challenger_id=battle.challenger_id,
        challenger_username=battle.challenger.username if battle.challenger else None,
        challenger_score=challenger_round.score if challenger_round else None,
        challenger_ms=challenger_round.duration_ms if challenger_round else None,
        challenger_answers=challenger_round.answers if challenger_round else None,
        opponent_id=battle.opponent_id,
        opponent_username=battle.opponent.username if battle.opponent else None,
        opponent_score=opponent_round.score if opponent_round else None,
        opponent_ms=opponent_round.duration_ms if opponent_round else None,
        opponent_answers=opponent_round.answers if opponent_round else None,
        created_at=battle.created_at,
        expires_at=battle.expires_at,
    )


async def list_questions(db_session: AsyncSession, battle: Battle) -> list[Question]:
    question_by_id = await find_questions_by_id(db_session, question_ids=battle.question_ids)
    return [question_by_id[question_id] for question_id in battle.question_ids]


async def serialize_questions(
    db_session: AsyncSession, battle: Battle, locale: Locale
) -> list[QuestionRead]:
    return [
        serialize_question(question, category=battle.category, locale=locale)
        for question in await list_questions(db_session, battle)
    ]


async def get_battle_detail(
    db_session: AsyncSession, *, battle_id: UUID, player_id: UUID, locale: Locale
) -> BattleDetail:
    battle = await db_session.scalar(
        access.select_battles(Battle.id == battle_id, access.has_player(player_id))
    )
    if battle is None:
        raise NotFoundError("Battle", battle_id)
    questions = []
    if has_played(battle, player_id):
        questions = await serialize_questions(db_session, battle, locale)
    return BattleDetail(**dict(serialize_battle(battle, player_id)), questions=questions)


async def list_battles(
    db_session: AsyncSession, *, player_id: UUID, query: BattleQuery
) -> BattlePage:
    statement = access.select_battles(access.has_player(player_id))
    if query.open is not None:
        statement = statement.where(access.is_open() if query.open else ~access.is_open())
    page = await fetch_page(
        db_session,
        statement.add_columns(Battle.created_at, Battle.id),
        query=query,
        order_by=[Battle.created_at, Battle.id],
        descending=True,
    )
    battles = [serialize_battle(row["Battle"], player_id) for row in page.items]
    return BattlePage(items=battles, next_cursor=page.next_cursor)


async def export_battles(db_session: AsyncSession, *, user_id: UUID) -> list[BattleRead]:
    """Return all of the user's battles, oldest first, with the results that they may see."""
    statement = access.select_battles(access.has_player(user_id)).order_by(Battle.created_at)
    return [serialize_battle(battle, user_id) for battle in await db_session.scalars(statement)]


async def has_battle_with_any_question(
    db_session: AsyncSession, *, player_id: UUID, question_ids: Collection[UUID]
) -> bool:
    stored_ids = cast(Battle.question_ids, Text)
    matches = [stored_ids.contains(str(question_id)) for question_id in question_ids]
    battle_exists = exists().where(access.has_player(player_id), or_(false(), *matches))
    return bool(await db_session.scalar(select(battle_exists)))
