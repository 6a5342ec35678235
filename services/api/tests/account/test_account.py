from dev.api.factories import TEST_PASSWORD
from tests.helpers import get_error


async def test_student_account_has_the_link_and_the_schools_phone(student_client, school):
    link = (await student_client.get("/me")).json()["schoolLink"]

    assert (link["status"], link["schoolPhone"]) == ("active", school.phone)


async def test_student_account_lists_grants(trial_client, trial_student, create_grant):
    grant = await create_grant(user=trial_student)

    [item] = (await trial_client.get("/me")).json()["grants"]

    assert (item["category"], item["validUntil"]) == ("car", str(grant.valid_until))


async def test_staff_account_has_the_employer(instructor_client, school):
    account = (await instructor_client.get("/me")).json()

    assert (account["schoolId"], account["schoolLink"]) == (str(school.id), None)


async def test_update_changes_only_the_given_fields(student_client):
    original_account = (await student_client.get("/me")).json()
    changes = {"activeCategory": "moped", "locale": "sv"}

    await student_client.patch("/me", json=changes | {"displayName": None})

    assert (await student_client.get("/me")).json() == original_account | changes


async def test_update_ignores_the_role(student_client):
    response = await student_client.patch("/me", json={"role": "schoolAdmin"})

    assert response.json()["role"] == "student"


async def test_email_changes_with_the_password(student_client):
    body = {"email": "New@Example.com", "password": TEST_PASSWORD}

    response = await student_client.patch("/me", json=body)

    assert response.json()["email"] == "new@example.com"


async def test_email_change_requires_a_password(student_client):
    response = await student_client.patch("/me", json={"email": "new@example.com"})

    assert response.json()["fields"] == [{"field": "password", "reason": "required"}]


async def test_email_change_refuses_a_wrong_password(student_client):
    response = await student_client.patch("/me", json={"email": "a@example.com", "password": "x"})

    assert get_error(response) == (403, "wrong_password")


async def test_unchanged_email_requires_no_password(student_client, student):
    response = await student_client.patch("/me", json={"email": student.email})

    assert response.status_code == 200


async def test_email_of_another_user_is_refused(student_client, classmate):
    body = {"email": classmate.email, "password": TEST_PASSWORD}

    assert get_error(await student_client.patch("/me", json=body)) == (409, "email_taken")
