from datetime import datetime, timedelta

from milstolpe.core.enums import Category
from milstolpe.modules.lessons.models import SlotStatus
from milstolpe.modules.schools.models import LinkStatus
from tests.helpers import list_values


async def test_list_has_active_students_in_swedish_order(
    instructor_client, create_student, other_school
):
    for name in ["Örjan", "Åsa", "Zara"]:
        await create_student(display_name=name)
    await create_student(link_status=LinkStatus.PENDING)
    await create_student(school_id=other_school.id)

    response = await instructor_client.get("/students")

    assert list_values(response, "displayName") == ["Zara", "Åsa", "Örjan"]


async def test_search_finds_a_renamed_student(instructor_client, student_client, classmate):
    await student_client.patch("/me", json={"displayName": "Alva Sjöberg"})

    response = await instructor_client.get("/students?q=sjoberg")

    assert list_values(response, "displayName") == ["Alva Sjöberg"]


async def test_renamed_student_moves_in_the_order(
    instructor_client, student_client, create_student
):
    await create_student(display_name="Örjan")
    await student_client.patch("/me", json={"displayName": "Östen"})
    cursor = (await instructor_client.get("/students?limit=1")).json()["nextCursor"]

    response = await instructor_client.get("/students", params={"cursor": cursor})

    assert list_values(response, "displayName") == ["Östen"]


async def test_each_student_has_their_own_progress(
    instructor_client, student_client, classmate, create_checklist_step
):
    step = await create_checklist_step()
    await create_checklist_step()

    await student_client.put(f"/checklist/{step.id}", json={"done": True})

    assert list_values(await instructor_client.get("/students"), "progressPercent") == [50, 0]


async def test_lesson_count_excludes_no_shows(instructor_client, student, create_booking):
    await create_booking(starts_in=timedelta(days=-2), status=SlotStatus.COMPLETED)
    await create_booking(starts_in=timedelta(days=-1), status=SlotStatus.COMPLETED, is_no_show=True)

    response = await instructor_client.get(f"/students/{student.id}")

    assert response.json()["completedLessonCount"] == 1


async def test_next_lesson_is_the_first_future_booking(instructor_client, student, create_booking):
    await create_booking(starts_in=timedelta(days=-1))
    next_lesson = await create_booking(starts_in=timedelta(days=1))
    await create_booking(starts_in=timedelta(days=2))

    response = await instructor_client.get(f"/students/{student.id}")

    assert datetime.fromisoformat(response.json()["nextLessonStart"]) == next_lesson.starts_at


async def test_list_filters_by_instructor(
    instructor_client, instructor, admin, student, classmate, create_booking
):
    await create_booking()
    await create_booking(student=classmate, instructor=admin)

    response = await instructor_client.get(f"/students?instructorId={instructor.id}")

    assert list_values(response, "id") == [str(student.id)]


async def test_list_filters_students_without_a_future_lesson(
    instructor_client, classmate, create_booking
):
    await create_booking()
    await create_booking(student=classmate, starts_in=timedelta(days=-1))

    response = await instructor_client.get("/students?withoutBooking=true")

    assert list_values(response, "id") == [str(classmate.id)]


async def test_list_filters_by_category(instructor_client, student, create_student):
    moped_student = await create_student(active_category=Category.MOPED)

    response = await instructor_client.get("/students?category=moped")

    assert list_values(response, "id") == [str(moped_student.id)]
