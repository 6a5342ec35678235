"""Creating, accepting and declining invitations."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.clock import get_now
from milstolpe.core.enums import Category
from milstolpe.core.errors import ConflictError, ErrorReason, ForbiddenError, UnprocessableError
from milstolpe.core.idempotency import derive_record_id
from milstolpe.modules.battles import access
from milstolpe.modules.battles.models import (
    BATTLE_DURATION,
    MAX_OPEN_BATTLE_COUNT,
    QUESTION_COUNT,
    Battle,
    BattleStatus,
    Side,
)
from milstolpe.modules.battles.notifier import notify_player
from milstolpe.modules.content.models import Question
from milstolpe.modules.content.statements import select_published_questions
from milstolpe.modules.grants import service as grant_service
from milstolpe.modules.notifications.models import NotificationKind
from milstolpe.modules.users import service as user_service
from milstolpe.modules.users.blocks import UserBlock, select_blocked_user_ids
from milstolpe.modules.users.models import Role, User


async def lock_opponent(db_session: AsyncSession, *, username: str, challenger_id: UUID) -> User:
    """Lock both players. A user who has blocked the challenger is reported as unknown."""
    matching_ids = list(await db_session.scalars(select(User.id).filter_by(username=username)))
    await user_service.lock_users(db_session, user_ids=[challenger_id, *matching_ids])
    if challenger_id in matching_ids:
        raise UnprocessableError(ErrorReason.CANNOT_CHALLENGE_SELF, "username is the caller's own")
    own_block = await db_session.scalar(
        select(UserBlock).where(
            UserBlock.blocker_id == challenger_id, UserBlock.blocked_id.in_(matching_ids)
        )
    )
    if own_block is not None:
        raise UnprocessableError(
            ErrorReason.OPPONENT_BLOCKED, f"The caller has blocked username {username!r}"
        )
    opponent = await db_session.scalar(
        select(User).where(
            User.id.in_(matching_ids),
            User.id.not_in(select_blocked_user_ids(challenger_id)),
            User.role == Role.STUDENT,
        )
    )
    if opponent is None:
        raise UnprocessableError(
            ErrorReason.OPPONENT_NOT_FOUND, f"No student has username {username!r}"
        )
    return opponent


async def check_open_battle_limit(
    db_session: AsyncSession, player: User, reason: ErrorReason
) -> None:
    open_counts = await db_session.scalars(
        select(func.count(Battle.id)).where(access.has_player(player.id), access.is_open())
    )
    if open_counts.one() >= MAX_OPEN_BATTLE_COUNT:
        raise ConflictError(reason, f"{player.username} has {MAX_OPEN_BATTLE_COUNT} open battles")


async def draw_questions(
    db_session: AsyncSession, *, category: Category, players: Collection[User]
) -> list[Question]:
    """Draw only free questions unless all `players` have a grant for `category`."""
    statement = select_published_questions(category)
    for player in players:
        if category not in await grant_service.get_unlocked_categories(db_session, user=player):
            statement = statement.where(Question.is_free)
    questions = list(
        await db_session.scalars(statement.order_by(func.random()).limit(QUESTION_COUNT))
    )
    if len(questions) < QUESTION_COUNT:
        raise ConflictError(
            ErrorReason.TOO_FEW_QUESTIONS,
            f"Category {category} has {len(questions)} questions; a battle takes {QUESTION_COUNT}",
        )
    return questions


async def create_battle(
    db_session: AsyncSession, *, challenger: User, username: str, client_id: UUID | None
) -> Battle:
    """A repeated `client_id` for the same opponent returns the battle that it created."""
    category = challenger.active_category
    if category is None:
        raise UnprocessableError(ErrorReason.CATEGORY_REQUIRED, "The caller has no activeCategory")
    opponent = await lock_opponent(db_session, username=username, challenger_id=challenger.id)
    battle_id = derive_record_id(client_id, user_ids=[challenger.id, opponent.id])
    if stored_battle := await db_session.scalar(access.select_battles(Battle.id == battle_id)):
        return stored_battle

    await check_open_battle_limit(db_session, challenger, ErrorReason.BATTLE_LIMIT)
    await check_open_battle_limit(db_session, opponent, ErrorReason.OPPONENT_BATTLE_LIMIT)
    questions = await draw_questions(db_session, category=category, players=[challenger, opponent])

    now = get_now()
    battle = Battle(
        id=battle_id,
        challenger=challenger,
        opponent=opponent,
        category=category,
        question_ids=[question.id for question in questions],
        status=BattleStatus.INVITED,
        created_at=now,
        expires_at=now + BATTLE_DURATION,
        rounds={},
    )
    db_session.add(battle)
    await db_session.flush()
    await notify_player(db_session, battle, Side.OPPONENT, NotificationKind.BATTLE_INVITATION)
    return battle


async def lock_invitation(
    db_session: AsyncSession, *, battle_id: UUID, opponent_id: UUID
) -> Battle:
    battle = await access.lock_own_battle(db_session, battle_id=battle_id, player_id=opponent_id)
    if battle.opponent_id != opponent_id:
        raise ForbiddenError(ErrorReason.FORBIDDEN, "Only the opponent may answer the invitation")
    return battle


async def accept_battle(db_session: AsyncSession, *, battle_id: UUID, opponent_id: UUID) -> Battle:
    """A repeat changes nothing."""
    battle = await lock_invitation(db_session, battle_id=battle_id, opponent_id=opponent_id)
    access.check_open(battle)
    if battle.status is BattleStatus.INVITED:
        battle.status = BattleStatus.ACTIVE
        await notify_player(db_session, battle, Side.CHALLENGER, NotificationKind.BATTLE_ACCEPTED)
    return battle


def mark_declined(battle: Battle) -> None:
    battle.status = BattleStatus.EXPIRED
    battle.is_declined = True


async def decline_battle(db_session: AsyncSession, *, battle_id: UUID, opponent_id: UUID) -> Battle:
    """A repeat changes nothing."""
    battle = await lock_invitation(db_session, battle_id=battle_id, opponent_id=opponent_id)
    if battle.is_declined:
        return battle
    access.check_open(battle)
    if battle.status is not BattleStatus.INVITED:
        raise ConflictError(ErrorReason.BATTLE_ACCEPTED, f"Battle {battle_id} is already accepted")
    mark_declined(battle)
    await notify_player(db_session, battle, Side.CHALLENGER, NotificationKind.BATTLE_DECLINED)
    return battle


async def decline_invitations_between(
    db_session: AsyncSession, *, user_ids: Collection[UUID]
) -> None:
    """Decline without a notification. Accepted battles continue."""
    invitations = await access.lock_battles(
        db_session,
        Battle.challenger_id.in_(user_ids),
        Battle.opponent_id.in_(user_ids),
        Battle.status == BattleStatus.INVITED,
        access.is_open(),
    )
    for battle in invitations:
        mark_declined(battle)
