from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.modules.battles.models import Battle, Side
from milstolpe.modules.notifications.models import NotificationKind
from milstolpe.modules.notifications.service import notify_users


async def notify_player(
    db_session: AsyncSession, battle: Battle, side: Side, kind: NotificationKind
) -> None:
    """Notify the player on `side`, with the other player as the actor."""
    if player_id := battle.get_player_id(side):
        await notify_users(
            db_session,
            user_ids=[player_id],
            kind=kind,
            subject_id=battle.id,
            actor_id=battle.get_player_id(side.opposite),
        )
