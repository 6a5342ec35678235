"""Selecting and locking battles."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from milstolpe.core.clock import get_now
from milstolpe.core.errors import ConflictError, ErrorReason, NotFoundError
from milstolpe.modules.battles import rules
from milstolpe.modules.battles.models import OPEN_STATUSES, Battle


def has_player(player_id: UUID) -> ColumnElement[bool]:
    return or_(Battle.challenger_id == player_id, Battle.opponent_id == player_id)


def is_open() -> ColumnElement[bool]:
    return and_(Battle.status.in_(OPEN_STATUSES), Battle.expires_at > get_now())


def select_battles(*conditions: ColumnElement[bool]) -> Select[Battle]:
    """The rounds load in a second statement, so they are current after waiting for a lock."""
    return (
        select(Battle)
        .where(*conditions)
        .options(
            joinedload(Battle.challenger), joinedload(Battle.opponent), selectinload(Battle.rounds)
        )
    )


async def lock_battles(db_session: AsyncSession, *conditions: ColumnElement[bool]) -> list[Battle]:
    statement = select_battles(*conditions).order_by(Battle.id).with_for_update(of=Battle)
    return list(await db_session.scalars(statement))


async def lock_own_battle(db_session: AsyncSession, *, battle_id: UUID, player_id: UUID) -> Battle:
    battles = await lock_battles(db_session, Battle.id == battle_id, has_player(player_id))
    if not battles:
        raise NotFoundError("Battle", battle_id)
    return battles[0]


def check_open(battle: Battle) -> None:
    status = rules.get_status(battle)
    if status not in OPEN_STATUSES:
        raise ConflictError(ErrorReason.BATTLE_CLOSED, f"Battle {battle.id} is {status}")
