from datetime import timedelta

import pytest

from milstolpe.core.clock import get_now, get_today
from milstolpe.core.enums import Category
from milstolpe.modules.battles.models import Battle, BattleRound, BattleStatus, Side
from milstolpe.modules.lessons.models import LessonFeedback
from milstolpe.modules.training.models import PrivateSession, SelfAssessment


@pytest.fixture
async def personal_texts(
    student, instructor, save_row, create_booking, create_driving_step, send_message
):
    """Store free text by and about `student` in each kind of record, and return the texts."""
    lesson = await create_booking(starts_in=timedelta(days=-1), student_request="lesson-request")
    await save_row(
        LessonFeedback(slot_id=lesson.id, text="feedback-text", focus_step_ids=[], next_plan="")
    )
    await save_row(
        SelfAssessment(
            user_id=student.id,
            driving_step_id=(await create_driving_step()).id,
            note="assessment-note",
            updated_at=get_now(),
        )
    )
    await save_row(
        PrivateSession(
            user_id=student.id,
            category=Category.CAR,
            date=get_today(),
            duration_min=30,
            supervisor_name="supervisor-name",
            route_note="",
            focus_step_ids=[],
            done=True,
        )
    )
    await send_message(student, "sent-text")
    await send_message(instructor, "received-text")
    return [
        "lesson-request",
        "feedback-text",
        "assessment-note",
        "supervisor-name",
        "sent-text",
        "received-text",
    ]


@pytest.fixture
async def open_battle(save_row, student, classmate):
    """A battle in which `classmate` has played and `student` has not."""
    played_round = BattleRound(
        side=Side.CHALLENGER, answers=[], started_at=get_now(), score=7, duration_ms=60_000
    )
    battle = Battle(
        challenger_id=classmate.id,
        opponent_id=student.id,
        category=Category.CAR,
        question_ids=[],
        status=BattleStatus.ACTIVE,
        expires_at=get_now() + timedelta(hours=1),
        rounds={Side.CHALLENGER: played_round},
    )
    return await save_row(battle)
