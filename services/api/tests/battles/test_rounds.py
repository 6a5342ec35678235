import asyncio
from uuid import UUID

import pytest
from sqlalchemy import update

from milstolpe.core.clock import get_now
from milstolpe.modules.battles.models import Battle
from tests.helpers import get_error, list_notification_kinds

UNANSWERED = {"answers": [None] * 10}


@pytest.fixture
def clock(time_machine):
    time_machine.move_to(get_now(), tick=False)
    return time_machine


async def test_both_players_get_the_same_ten_questions(
    battle_path, student_client, classmate_client
):
    challenger_round = (await student_client.post(f"{battle_path}/round")).json()
    opponent_round = (await classmate_client.post(f"{battle_path}/round")).json()

    assert len({question["text"] for question in challenger_round["questions"]}) == 10
    assert challenger_round["questions"] == opponent_round["questions"]


async def test_answer_key_is_withheld_during_the_round(battle_path, student_client):
    battle_round = (await student_client.post(f"{battle_path}/round")).json()

    assert battle_round["questions"][0].keys() == {"text", "options", "imageRef", "audioRef"}
    assert (await student_client.get(battle_path)).json()["questions"] == []


async def test_questions_are_free_when_one_player_has_no_grant(
    battle_path, play_round, student_client
):
    await play_round(student_client, battle_path)

    questions = (await student_client.get(battle_path)).json()["questions"]
    assert [question["isFree"] for question in questions] == [True] * 10


async def test_questions_include_locked_ones_when_both_have_a_grant(
    play_round, student_client, classmate, create_grant
):
    await create_grant(user=classmate)
    battle = (await student_client.post("/battles", json={"username": classmate.username})).json()

    await play_round(student_client, f"/battles/{battle['id']}")

    questions = (await student_client.get(f"/battles/{battle['id']}")).json()["questions"]
    assert not all(question["isFree"] for question in questions)


@pytest.mark.usefixtures("battle_path")
async def test_locked_picture_in_a_battle_is_readable_by_its_players_alone(
    locked_questions, database, classmate_client, trial_client
):
    question = locked_questions[0]
    async with database.begin_transaction() as db_session:
        await db_session.execute(update(Battle).values(question_ids=[UUID(question["id"])]))

    assert (await classmate_client.get(question["imageRef"])).status_code == 200
    assert (await trial_client.get(question["imageRef"])).status_code == 403


async def test_server_scores_and_times_the_round(battle_path, start_round, student_client, clock):
    result = await start_round(student_client, battle_path, correct_count=7)
    clock.shift(95)

    response = await student_client.post(f"{battle_path}/result", json=result | {"score": 10})

    assert (response.json()["challengerScore"], response.json()["challengerMs"]) == (7, 95_000)


async def test_interrupted_round_resumes_with_its_answers_and_time(
    battle_path, student_client, clock
):
    answers = [2, 0] + [None] * 8
    await student_client.post(f"{battle_path}/round")
    await student_client.put(f"{battle_path}/answers", json={"answers": answers})
    clock.shift(30)

    battle_round = (await student_client.post(f"{battle_path}/round")).json()

    assert (battle_round["answers"], battle_round["elapsedMs"]) == (answers, 30_000)


async def test_other_players_result_is_hidden_until_one_has_played(
    battle_path, play_round, student_client, classmate_client
):
    await play_round(student_client, battle_path, correct_count=8)

    before = (await classmate_client.get(battle_path)).json()
    after = await play_round(classmate_client, battle_path)

    assert {before["challengerScore"], before["challengerMs"], before["challengerAnswers"]} == {
        None
    }
    assert (after["challengerScore"], len(after["challengerAnswers"])) == (8, 10)


@pytest.mark.parametrize(
    ("own_result", "other_result", "expected_outcome"),
    [
        ((8, 200), (7, 50), "won"),
        ((7, 50), (8, 200), "lost"),
        ((8, 99), (8, 100), "won"),
        ((8, 100), (8, 99), "lost"),
        ((8, 100), (8, 100), "draw"),
    ],
)
async def test_score_decides_and_then_time(
    own_result,
    other_result,
    expected_outcome,
    battle_path,
    start_round,
    student_client,
    classmate_client,
    clock,
):
    for client, (score, seconds) in [
        (classmate_client, other_result),
        (student_client, own_result),
    ]:
        result = await start_round(client, battle_path, score)
        clock.shift(seconds)
        await client.post(f"{battle_path}/result", json=result)

    battle = (await student_client.get(battle_path)).json()
    assert (battle["status"], battle["outcome"]) == ("finished", expected_outcome)


async def test_first_player_is_notified_of_the_result(
    battle_path, play_round, student_client, classmate_client
):
    await play_round(student_client, battle_path)
    await play_round(classmate_client, battle_path)

    assert await list_notification_kinds(student_client) == ["battle_finished", "battle_accepted"]


async def test_one_of_a_players_simultaneous_results_counts(
    battle_path, start_round, student_client
):
    results = [await start_round(student_client, battle_path, score) for score in (3, 10)]

    responses = await asyncio.gather(
        *(student_client.post(f"{battle_path}/result", json=result) for result in results)
    )

    assert set(map(get_error, responses)) == {(200, None), (409, "round_submitted")}


async def test_simultaneous_results_of_both_players_finish_the_battle(
    battle_path, play_round, student_client, classmate_client
):
    await asyncio.gather(
        play_round(student_client, battle_path), play_round(classmate_client, battle_path)
    )

    assert (await student_client.get(battle_path)).json()["status"] == "finished"


async def test_opponent_must_accept_before_playing(invited_battle_path, classmate_client):
    response = await classmate_client.post(f"{invited_battle_path}/round")

    assert get_error(response) == (409, "battle_not_accepted")


async def test_result_requires_a_started_round(battle_path, student_client):
    response = await student_client.post(f"{battle_path}/result", json=UNANSWERED)

    assert get_error(response) == (409, "round_not_started")


@pytest.mark.parametrize("answers", [[0] * 9, [0] * 11, [3] * 10, [-1] * 10])
async def test_invalid_answers_are_refused(answers, battle_path, student_client):
    await student_client.post(f"{battle_path}/round")

    response = await student_client.post(f"{battle_path}/result", json={"answers": answers})

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(
    ("method", "suffix"),
    [
        ("GET", ""),
        ("POST", "/accept"),
        ("POST", "/decline"),
        ("POST", "/round"),
        ("PUT", "/answers"),
        ("POST", "/result"),
    ],
)
async def test_battle_is_unknown_to_other_students(method, suffix, battle_path, trial_client):
    response = await trial_client.request(method, battle_path + suffix, json=UNANSWERED)

    assert get_error(response) == (404, "not_found")
