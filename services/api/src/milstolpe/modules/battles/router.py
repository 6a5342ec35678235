from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from milstolpe.core.database import AppDatabase, DbSession
from milstolpe.core.enums import Locale
from milstolpe.core.errors import describe_errors
from milstolpe.core.throttle import RateLimit, count_attempt
from milstolpe.modules.auth.dependencies import CurrentStudent, DetachedUser
from milstolpe.modules.battles import invitation_service, query_service, round_service
from milstolpe.modules.battles.schemas import (
    BattleAnswers,
    BattleCreate,
    BattleDetail,
    BattlePage,
    BattleQuery,
    BattleRead,
    BattleRoundRead,
)

router = APIRouter(tags=["battles"], responses=describe_errors(403))


def build_invitation_limit(user_id: UUID) -> RateLimit:
    return RateLimit(f"battle-invitation:{user_id}", max_count=60, window=timedelta(hours=1))


async def throttle_invitation(user: DetachedUser, database: AppDatabase) -> None:
    await count_attempt(database, [build_invitation_limit(user.id)])


@router.get("/battles")
async def list_battles(
    query: Annotated[BattleQuery, Query()], student: CurrentStudent, db_session: DbSession
) -> BattlePage:
    """List the caller's battles, newest first."""
    return await query_service.list_battles(db_session, player_id=student.id, query=query)


@router.post(
    "/battles",
    status_code=201,
    responses=describe_errors(409, 429),
    dependencies=[Depends(throttle_invitation)],
)
async def create_battle(
    body: BattleCreate, student: CurrentStudent, db_session: DbSession
) -> BattleRead:
    """Invite a student to ten questions in the caller's active category."""
    battle = await invitation_service.create_battle(
        db_session, challenger=student, username=body.username, client_id=body.client_id
    )
    return query_service.serialize_battle(battle, student.id)


@router.get("/battles/{battle_id}", responses=describe_errors(404))
async def get_battle(
    battle_id: UUID, student: CurrentStudent, db_session: DbSession, locale: Locale | None = None
) -> BattleDetail:
    return await query_service.get_battle_detail(
        db_session, battle_id=battle_id, player_id=student.id, locale=locale or student.locale
    )


@router.post("/battles/{battle_id}/accept", responses=describe_errors(404, 409))
async def accept_battle(
    battle_id: UUID, student: CurrentStudent, db_session: DbSession
) -> BattleRead:
    battle = await invitation_service.accept_battle(
        db_session, battle_id=battle_id, opponent_id=student.id
    )
    return query_service.serialize_battle(battle, student.id)


@router.post("/battles/{battle_id}/decline", responses=describe_errors(404, 409))
async def decline_battle(
    battle_id: UUID, student: CurrentStudent, db_session: DbSession
) -> BattleRead:
    battle = await invitation_service.decline_battle(
        db_session, battle_id=battle_id, opponent_id=student.id
    )
    return query_service.serialize_battle(battle, student.id)


@router.post("/battles/{battle_id}/round", responses=describe_errors(404, 409))
async def start_battle_round(
    battle_id: UUID, student: CurrentStudent, db_session: DbSession, locale: Locale | None = None
) -> BattleRoundRead:
    """Start the caller's timer and return the questions. A repeat resumes the round."""
    return await round_service.start_round(
        db_session, battle_id=battle_id, player_id=student.id, locale=locale or student.locale
    )


@router.put("/battles/{battle_id}/answers", status_code=204, responses=describe_errors(404, 409))
async def save_battle_answers(
    battle_id: UUID, body: BattleAnswers, student: CurrentStudent, db_session: DbSession
) -> None:
    """Store the answers so far, from which an interrupted round resumes."""
    await round_service.save_answers(
        db_session, battle_id=battle_id, player_id=student.id, answers=body.answers
    )


@router.post("/battles/{battle_id}/result", responses=describe_errors(404, 409))
async def submit_battle_result(
    battle_id: UUID, body: BattleAnswers, student: CurrentStudent, db_session: DbSession
) -> BattleRead:
    """Stop the caller's timer and score the answers. Each player submits once."""
    battle = await round_service.submit_result(
        db_session, battle_id=battle_id, player_id=student.id, answers=body.answers
    )
    return query_service.serialize_battle(battle, student.id)
