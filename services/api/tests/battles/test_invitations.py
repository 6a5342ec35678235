import asyncio
from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from milstolpe.core.enums import Category
from milstolpe.core.throttle import count_attempt
from milstolpe.modules.battles.router import build_invitation_limit
from tests.helpers import get_error, list_notification_kinds, list_values

pytestmark = pytest.mark.usefixtures("bundle")


def invite_user(client, opponent):
    return client.post("/battles", json={"username": opponent.username})


def count_created(responses):
    return [response.status_code for response in responses].count(201)


async def test_invitation_expires_after_24_hours(student_client, classmate):
    battle = (await invite_user(student_client, classmate)).json()

    created_at = datetime.fromisoformat(battle["createdAt"])
    assert datetime.fromisoformat(battle["expiresAt"]) == created_at + timedelta(hours=24)


async def test_repeated_client_id_returns_the_same_battle(student_client, classmate):
    body = {"username": classmate.username, "clientId": str(uuid4())}
    first_response = await student_client.post("/battles", json=body)

    second_response = await student_client.post("/battles", json=body)

    assert second_response.json()["id"] == first_response.json()["id"]


async def test_repeated_client_id_invites_a_different_opponent(
    student_client, classmate, create_student
):
    other_student = await create_student()
    body = {"username": classmate.username, "clientId": str(uuid4())}
    await student_client.post("/battles", json=body)

    response = await student_client.post(
        "/battles", json=body | {"username": other_student.username}
    )

    assert response.json()["opponentId"] == str(other_student.id)


async def test_username_ignores_case_and_surrounding_spaces(student_client, classmate):
    body = {"username": f" {classmate.username.upper()} "}

    response = await student_client.post("/battles", json=body)

    assert response.json()["opponentId"] == str(classmate.id)


async def test_battle_has_the_challengers_category(create_student, create_client, classmate):
    challenger = await create_student(active_category=Category.MOPED)

    response = await invite_user(await create_client(challenger), classmate)

    assert response.json()["category"] == "moped"


@pytest.mark.usefixtures("invited_battle_path")
async def test_opponent_is_notified_with_the_username(student, classmate_client):
    inbox = await classmate_client.get("/notifications")

    assert list_values(inbox, "kind") == ["battle_invitation"]
    assert list_values(inbox, "actorName") == [student.username]


async def test_unknown_username_is_refused(student_client):
    response = await student_client.post("/battles", json={"username": "nobody"})

    assert get_error(response) == (422, "opponent_not_found")


async def test_own_username_is_refused(student_client, student):
    assert get_error(await invite_user(student_client, student)) == (422, "cannot_challenge_self")


async def test_staff_cannot_be_challenged(student_client, instructor):
    assert get_error(await invite_user(student_client, instructor)) == (422, "opponent_not_found")


async def test_staff_cannot_challenge(instructor_client, student):
    assert get_error(await invite_user(instructor_client, student)) == (403, "forbidden")


async def test_category_with_too_few_questions_is_refused(
    course_files, import_sample_course, student_client, classmate
):
    del course_files["chapters/junctions/questions.yaml"][9:]
    await import_sample_course()

    assert get_error(await invite_user(student_client, classmate)) == (409, "too_few_questions")


async def test_repeated_acceptance_notifies_the_challenger_once(
    battle_path, student_client, classmate_client
):
    response = await classmate_client.post(f"{battle_path}/accept")

    assert response.json()["status"] == "active"
    assert await list_notification_kinds(student_client) == ["battle_accepted"]


async def test_challenger_cannot_accept(invited_battle_path, student_client):
    response = await student_client.post(f"{invited_battle_path}/accept")

    assert get_error(response) == (403, "forbidden")


async def test_declined_battle_has_no_winner_although_the_challenger_played(
    invited_battle_path, play_round, student_client, classmate_client
):
    await play_round(student_client, invited_battle_path)

    battle = (await classmate_client.post(f"{invited_battle_path}/decline")).json()

    assert (battle["outcome"], battle["winnerId"]) == ("declined", None)


async def test_declining_notifies_the_challenger(
    invited_battle_path, student_client, classmate_client
):
    await classmate_client.post(f"{invited_battle_path}/decline")

    assert await list_notification_kinds(student_client) == ["battle_declined"]


async def test_accepted_battle_cannot_be_declined(battle_path, classmate_client):
    response = await classmate_client.post(f"{battle_path}/decline")

    assert get_error(response) == (409, "battle_accepted")


async def test_sixth_open_battle_is_refused_for_either_player(
    student, student_client, classmate, trial_student, trial_client
):
    for _ in range(5):
        await invite_user(student_client, classmate)

    assert get_error(await invite_user(student_client, trial_student)) == (409, "battle_limit")
    assert get_error(await invite_user(trial_client, student)) == (409, "opponent_battle_limit")


async def test_simultaneous_invitations_from_one_challenger_stop_at_five(
    student_client, create_student
):
    opponents = [await create_student() for _ in range(9)]

    responses = await asyncio.gather(*(invite_user(student_client, user) for user in opponents))

    assert count_created(responses) == 5


async def test_simultaneous_invitations_to_one_opponent_stop_at_five(
    student, create_student_clients
):
    clients = await create_student_clients(9)

    responses = await asyncio.gather(*(invite_user(client, student) for client in clients))

    assert count_created(responses) == 5


async def test_simultaneous_mutual_invitations_do_not_deadlock(
    student, student_client, classmate, classmate_client
):
    invitations = [(student_client, classmate), (classmate_client, student)] * 2

    responses = await asyncio.gather(*(invite_user(*invitation) for invitation in invitations))

    assert count_created(responses) == 4


async def test_invitations_are_rate_limited(student, student_client, classmate, database):
    limit = build_invitation_limit(student.id)
    await count_attempt(database, [limit] * limit.max_count)

    assert get_error(await invite_user(student_client, classmate)) == (429, "throttled")
