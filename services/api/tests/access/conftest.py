"""A user for each caller of the route table, and a record for each of its placeholders."""

from datetime import timedelta

import pytest
from sqlalchemy import text

from milstolpe.core.clock import get_today
from milstolpe.core.models import Base
from milstolpe.modules.content.enums import StepOwnerRole
from milstolpe.modules.users.models import Role
from tests.access.route_table import PRIVATE_SESSION
from tests.helpers import extract_code


async def create_resource(client, path, body):
    return (await client.post(path, json=body)).raise_for_status().json()["id"]


@pytest.fixture
async def user_by_caller(
    student,
    classmate,
    instructor,
    admin,
    other_school_admin,
    other_school,
    create_student,
    create_staff_user,
):
    return {
        "student": student,
        "classmate": classmate,
        "instructor": instructor,
        "colleague": await create_staff_user(),
        "admin": admin,
        "foreign_student": await create_student(school_id=other_school.id),
        "foreign_instructor": await create_staff_user(school_id=other_school.id),
        "foreign_admin": other_school_admin,
    }


@pytest.fixture
async def account_records(user_by_caller, student, trial_student, anonymous_client, list_sent_mail):
    await anonymous_client.post("/auth/password-reset", json={"email": student.email})
    return {
        **{caller: user.id for caller, user in user_by_caller.items()},
        "student_email": student.email,
        "reset_code": extract_code(await list_sent_mail(student.email)),
        "trial_student": trial_student.id,
        "trial_username": trial_student.username,
    }


@pytest.fixture
async def school_records(
    school,
    other_school,
    admin_client,
    student_client,
    trial_client,
    create_grant,
    create_staff_user,
    list_sent_mail,
):
    # The last admin of a school may not delete their account.
    for school_id in (school.id, other_school.id):
        await create_staff_user(school_id=school_id, role=Role.SCHOOL_ADMIN)
    grant = await create_grant()
    invitee_email = "samira@example.com"
    link_request = {"schoolId": str(school.id)}
    return {
        "school": school.id,
        "active_link": (await student_client.get("/me")).json()["schoolLink"]["id"],
        "pending_link": await create_resource(trial_client, "/school-links", link_request),
        "invitation": await create_resource(admin_client, "/invitations", {"email": invitee_email}),
        "invitation_code": extract_code(await list_sent_mail(invitee_email)),
        "grant": grant.id,
        "access_code": grant.code,
    }


@pytest.fixture
async def study_records(free_questions, locked_questions, student_client, build_attempt):
    attempt = build_attempt("retry", free_questions[:1])
    return {
        "question": free_questions[0]["id"],
        "free_chapter": free_questions[0]["chapterId"],
        "locked_chapter": locked_questions[0]["chapterId"],
        "attempt": await create_resource(student_client, "/attempts", attempt),
    }


@pytest.fixture
async def driving_records(
    bundle, student_client, create_slot, create_booking, create_checklist_step, create_driving_step
):
    """Depends on `bundle`, because a later course import would retire the steps."""
    return {
        "student_step": (await create_checklist_step()).id,
        "instructor_step": (await create_checklist_step(owner_role=StepOwnerRole.INSTRUCTOR)).id,
        "driving_step": (await create_driving_step()).id,
        "private_session": await create_resource(
            student_client, "/private-sessions", PRIVATE_SESSION
        ),
        "open_slot": (await create_slot(starts_in=timedelta(days=2))).id,
        "booking": (await create_booking()).id,
        "past_lesson": (await create_booking(starts_in=timedelta(days=-1))).id,
        "free_date": get_today() + timedelta(days=30),
    }


@pytest.fixture
async def message_records(
    student,
    student_client,
    trial_client,
    conversation,
    send_message,
    create_upload,
    thread,
    post_reply,
):
    photo_path = await create_upload(student_client)
    await send_message(student, photo_path=photo_path)
    photo_collection, photo_name = photo_path.split("/")[-2:]
    return {
        "conversation": conversation.id,
        "photo_collection": photo_collection,
        "photo_name": photo_name,
        "thread": thread["id"],
        "trial_reply": (await post_reply(trial_client))["id"],
    }


@pytest.fixture
async def battle_records(battle_path, start_round, classmate, student_client, classmate_client):
    for client in (student_client, classmate_client):
        await start_round(client, battle_path)
    invitation = {"username": classmate.username}
    return {
        "battle": battle_path.removeprefix("/battles/"),
        "invited_battle": await create_resource(student_client, "/battles", invitation),
    }


@pytest.fixture
def records(
    account_records, school_records, study_records, driving_records, message_records, battle_records
):
    return {
        **account_records,
        **school_records,
        **study_records,
        **driving_records,
        **message_records,
        **battle_records,
    }


@pytest.fixture
async def send_request(caller, records, user_by_caller, create_client, run_in_transaction):
    """Send a request as the test's `caller` parameter, then undo its changes to the database."""
    client = await create_client(user_by_caller.get(caller))
    names = [f'"{table.name}"' for table in Base.metadata.sorted_tables]
    copies = [f"CREATE UNLOGGED TABLE snapshot.{name} AS TABLE {name}" for name in names]
    deletes = [f"DELETE FROM {name}" for name in reversed(names)]
    inserts = [f"INSERT INTO {name} TABLE snapshot.{name}" for name in names]

    def execute_statements(*statements):
        return run_in_transaction(lambda db_session: db_session.execute(text(";".join(statements))))

    async def send_request(method, url, **options):
        response = await client.request(method, url, **options)
        if response.is_success and method not in {"GET", "HEAD"}:
            await execute_statements(*deletes, *inserts)
        return response

    await execute_statements("CREATE SCHEMA snapshot", *copies)
    yield send_request
    await execute_statements("DROP SCHEMA snapshot CASCADE")
