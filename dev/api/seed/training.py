"""Checklist progress, self-assessments and private driving."""

from datetime import timedelta
from random import Random

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.api.seed.accounts import SeededAccounts
from milstolpe.core.clock import get_now, get_today
from milstolpe.core.enums import Category
from milstolpe.modules.content.enums import StepOwnerRole
from milstolpe.modules.content.models import ChecklistStep, DrivingStep
from milstolpe.modules.training.models import ChecklistProgress, PrivateSession, SelfAssessment
from milstolpe.modules.users.models import User

# The student's rating, the instructor's rating and the student's note.
AssessmentSample = tuple[int, int | None, str]

TEST_STUDENT_DONE_STEP_COUNT = 5
TEST_STUDENT_ASSESSMENTS: list[AssessmentSample] = [
    (5, 5, ""),
    (5, 4, ""),
    (5, 5, ""),
    (4, 4, "Går bra med parkeringsbroms, svårare utan."),
    (4, 2, "Svårt att veta när jag ska börja svänga."),
    (3, 3, ""),
    (2, None, ""),
    (4, 3, "Glömmer högerregeln när jag är stressad."),
    (3, 3, ""),
    (2, 3, ""),
]
TEST_STUDENT_ROUTE_BY_STEP_KEY = {
    "basic-control": "Stora parkeringen vid ishallen",
    "changing-gear": "Industriområdet på kvällen",
    "slopes": "Backen upp mot vattentornet",
    "residential-areas": "Villakvarteren runt skolan",
    "minor-country-roads": "Till mormor och tillbaka",
    "town": "Centrum, med alla cirkulationsplatser",
    "manoeuvring": "Parkeringshuset vid stationen",
}
SESSIONS_PER_ROUTE = 3
PLANNED_SESSION_COUNT = 2


def build_progress(
    student: User, instructor: User, done_steps: list[ChecklistStep]
) -> list[ChecklistProgress]:
    return [
        ChecklistProgress(
            user_id=student.id,
            step_id=step.id,
            done_by=instructor.id if step.owner_role is StepOwnerRole.INSTRUCTOR else student.id,
            done_at=student.created_at + timedelta(weeks=index + 1),
        )
        for index, step in enumerate(done_steps)
    ]


def build_assessments(
    student: User, steps: list[DrivingStep], samples: list[AssessmentSample]
) -> list[SelfAssessment]:
    return [
        SelfAssessment(
            user_id=student.id,
            driving_step_id=step.id,
            student_rating=student_rating,
            instructor_rating=instructor_rating,
            note=note,
            updated_at=get_now() - timedelta(days=3),
        )
        for step, (student_rating, instructor_rating, note) in zip(steps, samples, strict=False)
    ]


def build_private_sessions(
    student: User, steps: list[DrivingStep], random: Random
) -> list[PrivateSession]:
    """One session every third day, of which the last few are still ahead."""
    step_keys = [key for key in TEST_STUDENT_ROUTE_BY_STEP_KEY for _ in range(SESSIONS_PER_ROUTE)]
    done_count = len(step_keys) - PLANNED_SESSION_COUNT
    return [
        PrivateSession(
            user_id=student.id,
            category=Category.CAR,
            date=get_today() + timedelta(days=3 * (index - done_count) + 1),
            duration_min=random.choice([45, 60, 75, 90]),
            supervisor_name=random.choice(["Eva Lindqvist", "Per Lindqvist"]),
            route_note=TEST_STUDENT_ROUTE_BY_STEP_KEY[step_key],
            focus_step_ids=[step.id for step in steps if step.key == step_key],
            done=index < done_count,
        )
        for index, step_key in enumerate(step_keys)
    ]


async def seed_training(db_session: AsyncSession, accounts: SeededAccounts) -> None:
    random = Random(3)
    checklist = list(await db_session.scalars(select(ChecklistStep).order_by(ChecklistStep.order)))
    driving_steps = list(await db_session.scalars(select(DrivingStep).order_by(DrivingStep.order)))

    for student in [accounts.student, *accounts.classmates]:
        own_checklist = [step for step in checklist if step.category is student.active_category]
        own_steps = [step for step in driving_steps if step.category is student.active_category]
        if student is accounts.student:
            done_step_count = TEST_STUDENT_DONE_STEP_COUNT
            samples = TEST_STUDENT_ASSESSMENTS
            db_session.add_all(build_private_sessions(student, own_steps, random))
        else:
            done_step_count = random.randint(3, 8)
            samples = [
                (random.randint(3, 5), random.randint(2, 5), "") for _ in range(done_step_count)
            ]
        done_steps = own_checklist[:done_step_count]
        db_session.add_all(build_progress(student, accounts.instructor, done_steps))
        db_session.add_all(build_assessments(student, own_steps, samples))
