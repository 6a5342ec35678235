"""`GET /slots` bypasses its response model, so these tests hold it to that model."""

from datetime import UTC, datetime

import pytest

from milstolpe.modules.lessons.schemas import SlotPage


@pytest.mark.parametrize("path", ["/slots", "/slots?open=1"])
async def test_list_equals_the_response_models_output(
    path, student_client, admin, create_slot, create_booking
):
    await create_slot(instructor=admin)
    await create_booking()

    page = (await student_client.get(path)).json()

    assert len(page["items"]) == 1
    assert page == SlotPage.model_validate(page).model_dump(mode="json")


async def test_each_column_reaches_its_field(
    student_client, student, instructor, school, create_booking
):
    lesson = await create_booking(starts_at=datetime(2100, 5, 4, 9, tzinfo=UTC))
    await student_client.put(
        f"/slots/{lesson.id}/student-request", json={"studentRequest": "Parking"}
    )

    response = await student_client.get("/slots")

    assert response.json()["items"] == [
        {
            "id": str(lesson.id),
            "schoolId": str(school.id),
            "instructorId": str(instructor.id),
            "instructorName": instructor.display_name,
            "category": "car",
            "start": "2100-05-04T09:00:00Z",
            "end": "2100-05-04T10:00:00Z",
            "durationMin": 60,
            "cancellableUntil": "2100-05-03T09:00:00Z",
            "place": lesson.place,
            "status": "booked",
            "studentId": str(student.id),
            "studentName": student.display_name,
            "studentRequest": "Parking",
            "isNoShow": False,
            "hasFeedback": False,
            "lessonNumber": 1,
            "plannedFocusStepIds": [],
        }
    ]
