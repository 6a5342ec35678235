from milstolpe.core.enums import Category
from milstolpe.modules.content.enums import StepOwnerRole
from tests.helpers import get_error, list_values


async def test_progress_is_rounded_down(student_client, create_checklist_step):
    steps = [await create_checklist_step() for _ in range(3)]

    for step in steps[:2]:
        await student_client.put(f"/checklist/{step.id}", json={"done": True})

    assert (await student_client.get("/checklist")).json()["progressPercent"] == 66


async def test_checklist_has_only_current_steps_of_the_active_category(
    trial_client, create_checklist_step
):
    step = await create_checklist_step()
    await create_checklist_step(is_retired=True)
    await create_checklist_step(category=Category.MOPED)

    assert list_values(await trial_client.get("/checklist"), "id") == [str(step.id)]


async def test_titles_follow_the_requested_locale(student_client, create_checklist_step):
    await create_checklist_step(title_sv="Körkortstillstånd")

    response = await student_client.get("/checklist?locale=sv")

    assert list_values(response, "title") == ["Körkortstillstånd"]


async def test_step_can_be_undone(student_client, create_checklist_step):
    step = await create_checklist_step()
    await student_client.put(f"/checklist/{step.id}", json={"done": True})

    await student_client.put(f"/checklist/{step.id}", json={"done": False})

    assert list_values(await student_client.get("/checklist"), "done") == [False]


async def test_repeated_completion_succeeds(student_client, create_checklist_step):
    step = await create_checklist_step()
    await student_client.put(f"/checklist/{step.id}", json={"done": True})

    response = await student_client.put(f"/checklist/{step.id}", json={"done": True})

    assert response.status_code == 204


async def test_student_cannot_complete_an_instructor_step(student_client, create_checklist_step):
    step = await create_checklist_step(owner_role=StepOwnerRole.INSTRUCTOR)

    response = await student_client.put(f"/checklist/{step.id}", json={"done": True})

    assert get_error(response) == (403, "forbidden")


async def test_instructor_step_names_who_completed_it(
    instructor_client, student_client, student, create_checklist_step
):
    step = await create_checklist_step(owner_role=StepOwnerRole.INSTRUCTOR)

    await instructor_client.put(f"/checklist/{step.id}?studentId={student.id}", json={"done": True})

    assert list_values(await student_client.get("/checklist"), "doneByName") == ["Jonas Berg"]


async def test_checklist_requires_a_category(create_student, create_client):
    client = await create_client(await create_student(active_category=None))

    assert get_error(await client.get("/checklist")) == (422, "category_required")
