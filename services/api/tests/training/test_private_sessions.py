from uuid import uuid4

import pytest

from tests.helpers import list_values


def build_body(**fields):
    return {"date": "2027-01-09", "durationMin": 45, "supervisorName": "Eva Lindqvist"} | fields


@pytest.fixture
async def private_session_path(student_client):
    response = await student_client.post("/private-sessions", json=build_body())
    return f"/private-sessions/{response.json()['id']}"


async def test_created_session_is_listed(student_client, create_driving_step):
    step = await create_driving_step()
    body = build_body(routeNote="To the lake", focusStepIds=[str(step.id)])

    await student_client.post("/private-sessions", json=body)

    [item] = (await student_client.get("/private-sessions")).json()["items"]
    assert item.items() >= body.items()


async def test_repeated_client_id_keeps_one_session_with_the_latest_values(student_client):
    body = build_body(clientId=str(uuid4()))
    await student_client.post("/private-sessions", json=body)

    await student_client.post("/private-sessions", json=body | {"durationMin": 90})

    assert list_values(await student_client.get("/private-sessions"), "durationMin") == [90]


async def test_client_id_does_not_select_another_students_session(student_client, classmate_client):
    body = build_body(clientId=str(uuid4()))
    await student_client.post("/private-sessions", json=body)

    await classmate_client.post("/private-sessions", json=body | {"durationMin": 90})

    assert list_values(await student_client.get("/private-sessions"), "durationMin") == [45]


async def test_total_counts_done_sessions_on_all_pages(student_client):
    for duration_min, done in [(30, True), (60, True), (90, False)]:
        body = build_body(durationMin=duration_min, done=done)
        await student_client.post("/private-sessions", json=body)

    page = (await student_client.get("/private-sessions?limit=1")).json()

    assert (len(page["items"]), page["totalDoneMin"]) == (1, 90)


async def test_session_can_be_marked_done(student_client, private_session_path):
    await student_client.put(private_session_path, json=build_body(done=True))

    assert list_values(await student_client.get("/private-sessions"), "done") == [True]


async def test_session_can_be_deleted(student_client, private_session_path):
    await student_client.delete(private_session_path)

    assert list_values(await student_client.get("/private-sessions"), "id") == []


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_other_student_cannot_change_a_session(
    method, classmate_client, private_session_path
):
    response = await classmate_client.request(method, private_session_path, json=build_body())

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("duration_min", "expected_status"), [(9, 422), (10, 201), (600, 201), (601, 422)]
)
async def test_duration_is_10_to_600_minutes(duration_min, expected_status, student_client):
    body = build_body(durationMin=duration_min)

    response = await student_client.post("/private-sessions", json=body)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("now", "session_date", "expected_status"),
    [
        ("2027-06-01T00:30+02:00", "2028-06-01", 201),
        ("2027-06-01T00:30+02:00", "2028-06-02", 422),
        ("2028-02-29T12:00+01:00", "2029-02-28", 201),
        ("2028-02-29T12:00+01:00", "2029-03-01", 422),
    ],
)
async def test_date_is_at_most_one_year_ahead(
    now, session_date, expected_status, student, create_client, time_machine
):
    time_machine.move_to(now)
    client = await create_client(student)

    response = await client.post("/private-sessions", json=build_body(date=session_date))

    assert response.status_code == expected_status
