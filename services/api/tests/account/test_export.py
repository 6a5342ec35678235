import pytest


async def export_text(client):
    return (await client.get("/me/export")).raise_for_status().text


async def test_export_holds_the_students_texts(student_client, student, personal_texts):
    document = await export_text(student_client)

    assert [text for text in [student.email, *personal_texts] if text not in document] == []


async def test_export_holds_no_classmates_texts(classmate_client, student, personal_texts):
    document = await export_text(classmate_client)

    assert [text for text in [student.email, *personal_texts] if text in document] == []


async def test_instructor_exports_only_their_own_message(instructor_client, personal_texts):
    document = await export_text(instructor_client)

    assert [text for text in personal_texts if text in document] == ["received-text"]


async def test_export_holds_no_password_hash(student_client, student):
    assert student.password_hash not in await export_text(student_client)


async def test_export_lists_uploaded_photos(student_client, create_upload):
    photo_path = await create_upload(student_client)

    records = (await student_client.get("/me/export")).json()["records"]

    assert [photo["path"] for photo in records["photos"]] == [photo_path]


@pytest.mark.usefixtures("open_battle")
async def test_export_does_not_reveal_the_opponents_score(student_client):
    battles = (await student_client.get("/me/export")).json()["battles"]

    assert [battle["challengerScore"] for battle in battles] == [None]
