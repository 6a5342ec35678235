"""Closing battles in which not both players have played."""

from uuid import UUID

from sqlalchemy import delete, or_
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.clock import get_now
from milstolpe.core.database import Database
from milstolpe.modules.battles import access, rules
from milstolpe.modules.battles.models import OPEN_STATUSES, Battle, BattleStatus, Side
from milstolpe.modules.battles.notifier import notify_player
from milstolpe.modules.notifications.models import NotificationKind

EXPIRY_BATCH_SIZE = 50

NOTIFICATION_KIND_BY_STATUS = {
    BattleStatus.FINISHED: NotificationKind.BATTLE_FINISHED,
    BattleStatus.EXPIRED: NotificationKind.BATTLE_EXPIRED,
}


async def close_battle(db_session: AsyncSession, battle: Battle) -> None:
    battle.status = rules.get_closing_status(battle)
    for side in Side:
        await notify_player(db_session, battle, side, NOTIFICATION_KIND_BY_STATUS[battle.status])


async def close_overdue_battles(database: Database) -> None:
    """Store the final status and notify both players, once however many workers run this."""
    statement = (
        access.select_battles(Battle.status.in_(OPEN_STATUSES), Battle.expires_at <= get_now())
        .limit(EXPIRY_BATCH_SIZE)
        .with_for_update(of=Battle, skip_locked=True)
    )
    while True:
        async with database.begin_transaction() as db_session:
            battles = list(await db_session.scalars(statement))
            for battle in battles:
                await close_battle(db_session, battle)
        if len(battles) < EXPIRY_BATCH_SIZE:
            return


async def withdraw_player(db_session: AsyncSession, *, user_id: UUID) -> None:
    """End the open battles of a user who is about to be deleted. The caller has locked the user.

    The other player wins if they have played; otherwise the battle has no result. A battle whose
    other player is already deleted is deleted too.
    """
    for battle in await access.lock_battles(
        db_session, access.has_player(user_id), access.is_open()
    ):
        battle.rounds.pop(battle.get_side(user_id), None)
        await close_battle(db_session, battle)
    await db_session.execute(
        delete(Battle).where(
            access.has_player(user_id),
            or_(Battle.challenger_id.is_(None), Battle.opponent_id.is_(None)),
        )
    )
