"""The test school's schedule for the weeks around today."""

from collections import defaultdict
from datetime import date, time, timedelta
from random import Random
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.api.seed import lesson_texts
from dev.api.seed.accounts import SeededAccounts
from dev.api.seed.schools import TEST_SCHOOL_ADDRESS, TEST_SCHOOL_ID
from milstolpe.core.clock import STOCKHOLM, combine_local_time, get_now, get_today
from milstolpe.core.enums import Category
from milstolpe.modules.content.models import DrivingStep
from milstolpe.modules.lessons.models import LessonFeedback, LessonSlot, SlotStatus
from milstolpe.modules.users.models import User

SCHEDULE_DAY_OFFSETS = range(-56, 22)
WORKDAY_START_TIMES = [time(8), time(9, 15), time(10, 45), time(13), time(14, 15)]
WEEKEND_START_TIMES = [time(9, 15), time(10, 45), time(13)]
LAST_WORKDAY = 5
HOLIDAYS = {"01-01", "01-06", "05-01", "06-06", "12-24", "12-25", "12-26", "12-31"}

TEST_STUDENT_START_TIME = time(10, 45)
TEST_STUDENT_INTERVAL_WORKDAYS = 3
TEST_STUDENT_BOOKING_COUNT = 3

PLACE_BY_CATEGORY = {
    Category.CAR: TEST_SCHOOL_ADDRESS,
    Category.TRUCK: "Industrivägen 8",
    Category.MOTORCYCLE: "Övningsbanan",
    Category.MOPED: "Övningsbanan",
}


def build_slot(instructor: User, category: Category, day: date, start_time: time) -> LessonSlot:
    starts_at = combine_local_time(day, start_time)
    return LessonSlot(
        id=uuid4(),
        school_id=TEST_SCHOOL_ID,
        instructor_id=instructor.id,
        category=category,
        starts_at=starts_at,
        ends_at=starts_at + timedelta(hours=1),
        place=PLACE_BY_CATEGORY[category],
        status=SlotStatus.OPEN,
    )


def build_day(accounts: SeededAccounts, day: date, random: Random) -> list[LessonSlot]:
    """The test instructor always works today, so that the Today screen has lessons."""
    if day.isoweekday() > LAST_WORKDAY or f"{day:%m-%d}" in HOLIDAYS:
        start_times = WEEKEND_START_TIMES if day == get_today() else []
        return [build_slot(accounts.instructor, Category.CAR, day, start) for start in start_times]

    car_instructor, truck_instructor, motorcycle_instructor = accounts.other_instructors
    daily_categories_by_instructor = {
        accounts.instructor: [Category.CAR] * 5,
        accounts.admin: [Category.CAR] * 2,
        car_instructor: [Category.CAR] * 4,
        truck_instructor: [Category.TRUCK, Category.TRUCK, Category.CAR],
        motorcycle_instructor: [Category.MOTORCYCLE, Category.MOTORCYCLE, Category.MOPED],
    }
    return [
        build_slot(instructor, category, day, start_time)
        for instructor, categories in daily_categories_by_instructor.items()
        for category, start_time in zip(
            categories, random.sample(WORKDAY_START_TIMES, len(categories)), strict=True
        )
    ]


def assign_student(slot: LessonSlot, student: User) -> None:
    slot.student_id = student.id
    slot.status = SlotStatus.COMPLETED if slot.ends_at < get_now() else SlotStatus.BOOKED


def book_test_student(accounts: SeededAccounts, slots: list[LessonSlot]) -> None:
    """Book one completed lesson for each feedback sample, and a few future lessons."""
    daily_slots = [
        slot
        for slot in slots
        if slot.instructor_id == accounts.instructor.id
        and slot.starts_at.astimezone(STOCKHOLM).time() == TEST_STUDENT_START_TIME
    ]
    next_index = sum(slot.ends_at < get_now() for slot in daily_slots)
    daily_slots[next_index].student_request = lesson_texts.TEST_STUDENT_REQUEST
    for offset in range(-len(lesson_texts.TEST_STUDENT_FEEDBACK), TEST_STUDENT_BOOKING_COUNT):
        slot = daily_slots[next_index + offset * TEST_STUDENT_INTERVAL_WORKDAYS]
        assign_student(slot, accounts.student)


def book_classmates(accounts: SeededAccounts, slots: list[LessonSlot], random: Random) -> None:
    """Classmates start on different days and drive at most once a day. Later weeks are emptier."""
    available_from_by_student = {
        student: get_now() - timedelta(days=random.randint(4, 32))
        for student in accounts.classmates
    }
    for slot in slots:
        candidates = [
            student
            for student, available_from in available_from_by_student.items()
            if student.active_category is slot.category and available_from <= slot.starts_at
        ]
        booking_probability = 0.8 - 0.03 * (slot.starts_at - get_now()).days
        if slot.student_id or not candidates or random.random() > booking_probability:
            continue
        student = random.choice(candidates)
        available_from_by_student[student] = slot.ends_at + timedelta(days=1)
        assign_student(slot, student)
        slot.is_no_show = slot.status is SlotStatus.COMPLETED and random.random() < 0.02
        if random.random() < 0.15:
            slot.student_request = random.choice(lesson_texts.GENERAL_STUDENT_REQUESTS)


def reset_latest_lessons_to_booked(accounts: SeededAccounts, slots: list[LessonSlot]) -> None:
    """Leave each instructor one lesson that needs feedback."""
    latest_lesson_by_instructor_id = {
        slot.instructor_id: slot
        for slot in slots
        if slot.status is SlotStatus.COMPLETED
        and slot.student_id != accounts.student.id
        and not slot.is_no_show
    }
    for slot in latest_lesson_by_instructor_id.values():
        slot.status = SlotStatus.BOOKED


def build_feedback(
    slot: LessonSlot, text: str, next_plan: str, focus_steps: list[DrivingStep]
) -> LessonFeedback:
    return LessonFeedback(
        slot_id=slot.id,
        text=text,
        next_plan=next_plan,
        focus_step_ids=[step.id for step in focus_steps],
        created_at=slot.ends_at,
    )


def build_all_feedback(
    accounts: SeededAccounts, slots: list[LessonSlot], steps: list[DrivingStep], random: Random
) -> list[LessonFeedback]:
    """Each classmate advances by one driving step per lesson."""
    feedback = []
    lesson_count_by_student_id: defaultdict[UUID | None, int] = defaultdict(int)
    for slot in slots:
        if slot.status is not SlotStatus.COMPLETED or slot.is_no_show:
            continue
        lesson_index = lesson_count_by_student_id[slot.student_id]
        lesson_count_by_student_id[slot.student_id] += 1
        category_steps = [step for step in steps if step.category is slot.category]
        if slot.student_id == accounts.student.id:
            text, next_plan, step_keys = lesson_texts.TEST_STUDENT_FEEDBACK[lesson_index]
            focus_steps = [step for step in category_steps if step.key in step_keys]
        else:
            text = random.choice(lesson_texts.GENERAL_FEEDBACK_TEXTS)
            focus_steps = category_steps[lesson_index + 1 : lesson_index + 2]
            next_plan = "".join(f"Nästa moment: {step.title_sv.lower()}." for step in focus_steps)
        feedback.append(build_feedback(slot, text, next_plan, focus_steps))
    return feedback


async def seed_lessons(db_session: AsyncSession, accounts: SeededAccounts) -> None:
    random = Random(2)
    days = [get_today() + timedelta(days=offset) for offset in SCHEDULE_DAY_OFFSETS]
    slots = [slot for day in days for slot in build_day(accounts, day, random)]
    slots.sort(key=lambda slot: slot.starts_at)
    book_test_student(accounts, slots)
    book_classmates(accounts, slots, random)
    reset_latest_lessons_to_booked(accounts, slots)
    db_session.add_all(slot for slot in slots if slot.student_id or not slot.has_started)
    await db_session.flush()

    steps = await db_session.scalars(select(DrivingStep).order_by(DrivingStep.order))
    db_session.add_all(build_all_feedback(accounts, slots, list(steps), random))
