import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import delete, func, select

from milstolpe.core.clock import get_now
from milstolpe.modules.battles.closing_service import close_overdue_battles, withdraw_player
from milstolpe.modules.battles.models import Battle
from milstolpe.modules.users.models import User
from tests.helpers import get_error, list_notification_kinds, list_values


@pytest.fixture
def advance_24_hours(time_machine):
    return lambda: time_machine.move_to(get_now() + timedelta(hours=24))


@pytest.fixture
def delete_player(database):
    async def delete_player(user):
        async with database.begin_transaction() as db_session:
            await withdraw_player(db_session, user_id=user.id)
            await db_session.execute(delete(User).filter_by(id=user.id))

    return delete_player


async def get_state(client, battle_path):
    battle = (await client.get(battle_path)).json()
    return battle["status"], battle["outcome"]


async def test_only_player_to_have_played_wins_before_the_job_runs(
    invited_battle_path, play_round, advance_24_hours, student_client, classmate_client
):
    await play_round(student_client, invited_battle_path, correct_count=0)

    advance_24_hours()

    assert await get_state(student_client, invited_battle_path) == ("finished", "won")
    assert await get_state(classmate_client, invited_battle_path) == ("finished", "lost")


async def test_battle_without_a_submitted_round_expires(
    battle_path, start_round, advance_24_hours, student_client
):
    await start_round(student_client, battle_path)

    advance_24_hours()

    assert await get_state(student_client, battle_path) == ("expired", "no_result")


async def test_late_result_is_refused(battle_path, start_round, advance_24_hours, student_client):
    result = await start_round(student_client, battle_path)
    advance_24_hours()

    response = await student_client.post(f"{battle_path}/result", json=result)

    assert get_error(response) == (409, "battle_closed")


async def test_late_acceptance_is_refused(invited_battle_path, advance_24_hours, classmate_client):
    advance_24_hours()

    response = await classmate_client.post(f"{invited_battle_path}/accept")

    assert get_error(response) == (409, "battle_closed")


@pytest.mark.usefixtures("battle_path")
async def test_overdue_battle_is_listed_as_closed(advance_24_hours, student_client):
    advance_24_hours()

    assert list_values(await student_client.get("/battles?open=1"), "status") == []
    assert list_values(await student_client.get("/battles?open=0"), "status") == ["expired"]


@pytest.mark.usefixtures("bundle")
async def test_overdue_battles_do_not_count_toward_the_limit(
    advance_24_hours, student_client, classmate
):
    invitation = {"username": classmate.username}
    for _ in range(5):
        await student_client.post("/battles", json=invitation)

    advance_24_hours()

    assert (await student_client.post("/battles", json=invitation)).status_code == 201


async def test_job_leaves_a_current_battle_open(battle_path, database, student_client):
    await close_overdue_battles(database)

    assert await get_state(student_client, battle_path) == ("active", None)


async def test_two_workers_notify_each_player_once(
    battle_path, play_round, advance_24_hours, database, student_client, classmate_client
):
    await play_round(student_client, battle_path)
    advance_24_hours()

    await asyncio.gather(close_overdue_battles(database), close_overdue_battles(database))
    await close_overdue_battles(database)

    assert (await list_notification_kinds(student_client)).count("battle_finished") == 1
    assert (await list_notification_kinds(classmate_client)).count("battle_finished") == 1


async def test_player_who_has_played_wins_when_the_other_is_deleted(
    battle_path, play_round, delete_player, student_client, classmate
):
    await play_round(student_client, battle_path)

    await delete_player(classmate)

    assert await get_state(student_client, battle_path) == ("finished", "won")


async def test_deleted_player_does_not_win_an_open_battle(
    battle_path, play_round, delete_player, student, student_client, classmate_client
):
    await play_round(student_client, battle_path)

    await delete_player(student)

    assert await get_state(classmate_client, battle_path) == ("expired", "no_result")


@pytest.mark.usefixtures("battle_path")
async def test_battle_is_deleted_with_its_last_player(delete_player, student, classmate, database):
    await delete_player(student)
    await delete_player(classmate)

    async with database.begin_transaction() as db_session:
        assert await db_session.scalar(select(func.count(Battle.id))) == 0
