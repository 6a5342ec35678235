from datetime import timedelta

import pytest

from milstolpe.core.enums import Category
from tests.helpers import get_error, list_notification_kinds, list_values


@pytest.fixture
async def past_lesson(create_booking):
    return await create_booking(starts_in=timedelta(hours=-2))


@pytest.fixture
def save_feedback(instructor_client, past_lesson):
    return lambda **body: instructor_client.put(f"/slots/{past_lesson.id}/feedback", json=body)


async def test_feedback_completes_the_lesson(save_feedback):
    response = await save_feedback(text="Good pace.")

    assert (response.json()["status"], response.json()["hasFeedback"]) == ("completed", True)


async def test_student_reads_the_text_and_the_focus_steps(
    student_client, past_lesson, save_feedback, create_driving_step
):
    step_ids = [str((await create_driving_step()).id) for _ in range(2)]

    await save_feedback(text="Good pace.", focusStepIds=step_ids)

    feedback = (await student_client.get(f"/slots/{past_lesson.id}")).json()["feedback"]
    assert (feedback["text"], feedback["focusStepIds"]) == ("Good pace.", step_ids)


async def test_focus_steps_become_the_next_lessons_plan(
    student_client, save_feedback, create_booking, create_driving_step
):
    await create_booking()
    step = await create_driving_step()

    await save_feedback(focusStepIds=[str(step.id)])

    response = await student_client.get("/slots")
    assert list_values(response, "plannedFocusStepIds") == [[], [str(step.id)]]


async def test_lesson_plan_follows_corrected_feedback(student_client, save_feedback):
    await save_feedback(nextPlan="Parking")

    await save_feedback(nextPlan="Roundabouts")

    assert (await student_client.get("/lesson-plan")).json()["nextPlan"] == "Roundabouts"


async def test_corrected_feedback_notifies_once(student_client, save_feedback):
    await save_feedback(text="Good pase.")
    await save_feedback(text="Good pace.")

    assert await list_notification_kinds(student_client) == ["lesson_feedback"]


async def test_ratings_appear_in_the_self_assessment(
    student_client, save_feedback, create_driving_step
):
    step = await create_driving_step()

    await save_feedback(ratings=[{"drivingStepId": str(step.id), "rating": 4}])

    assert list_values(await student_client.get("/self-assessments"), "instructorRating") == [4]


async def test_focus_step_of_another_category_is_refused(save_feedback, create_driving_step):
    step = await create_driving_step(category=Category.TRUCK)

    response = await save_feedback(focusStepIds=[str(step.id)])

    assert response.json()["fields"] == [{"field": "focusStepIds", "reason": "invalid"}]


async def test_feedback_before_the_start_is_refused(instructor_client, create_booking):
    slot = await create_booking(starts_in=timedelta(minutes=5))

    response = await instructor_client.put(f"/slots/{slot.id}/feedback", json={"text": "Good."})

    assert get_error(response) == (409, "lesson_not_started")


async def test_only_started_bookings_need_feedback(instructor_client, past_lesson, create_booking):
    await create_booking()

    response = await instructor_client.get("/slots?needsFeedback=1")

    assert list_values(response, "id") == [str(past_lesson.id)]


async def test_lesson_marked_done_needs_no_feedback(instructor_client, past_lesson):
    await instructor_client.post(f"/slots/{past_lesson.id}/complete", json={})

    assert list_values(await instructor_client.get("/slots?needsFeedback=1"), "id") == []


async def test_no_show_gets_no_lesson_number(instructor_client, past_lesson, create_booking):
    await create_booking(starts_in=timedelta(days=-7))
    await create_booking()

    await instructor_client.post(f"/slots/{past_lesson.id}/complete", json={"isNoShow": True})

    assert list_values(await instructor_client.get("/slots"), "lessonNumber") == [1, None, 2]


async def test_detail_names_the_next_lesson(student_client, past_lesson, create_booking):
    next_lesson = await create_booking(starts_in=timedelta(days=2))
    await create_booking(starts_in=timedelta(days=4))

    response = await student_client.get(f"/slots/{past_lesson.id}")

    assert response.json()["nextLesson"]["id"] == str(next_lesson.id)
