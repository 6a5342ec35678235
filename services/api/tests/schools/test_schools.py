import pytest

from tests.helpers import list_values


@pytest.mark.parametrize("search", ["malmo", "MALMÖ", "malmo\u0308", " angens  malmö ", "körsk"])
async def test_search_ignores_case_and_diacritics(search, anonymous_client, create_school):
    await create_school(name="Ängens Körskola", town="Malmö")
    await create_school(name="Ängens Trafikskola", town="Lund")

    response = await anonymous_client.get("/schools", params={"q": search})

    assert list_values(response, "town") == ["Malmö"]


@pytest.mark.usefixtures("school")
@pytest.mark.parametrize("search", ["%", "_", "\\"])
async def test_sql_wildcards_are_literal_text(search, anonymous_client):
    response = await anonymous_client.get("/schools", params={"q": search})

    assert list_values(response, "id") == []


async def test_former_member_is_not_listed(anonymous_client, create_school):
    await create_school(is_member=False)

    assert list_values(await anonymous_client.get("/schools"), "id") == []


async def test_schools_are_in_swedish_order(anonymous_client, create_school):
    expected_names = ["alfa", "Émile", "Zeta", "Åsen", "Älven", "Örnen"]
    for name in reversed(expected_names):
        await create_school(name=name)

    assert list_values(await anonymous_client.get("/schools"), "name") == expected_names


async def test_detail_lists_instructors_without_their_email(trial_client, school, instructor):
    response = await trial_client.get(f"/schools/{school.id}")

    assert response.json()["instructors"] == [
        {"id": str(instructor.id), "displayName": "Jonas Berg", "role": "instructor"}
    ]


async def test_admin_updates_contact_details(admin_client, school):
    response = await admin_client.patch(f"/schools/{school.id}", json={"phone": "+46 8 465 004 00"})

    assert response.json()["phone"] == "+46 8 465 004 00"


async def test_renamed_school_is_found_by_its_new_name(admin_client, school):
    await admin_client.patch(f"/schools/{school.id}", json={"name": "Fjällets Körskola"})

    assert list_values(await admin_client.get("/schools?q=fjallets"), "id") == [str(school.id)]


async def test_phone_must_be_a_number(admin_client, school):
    response = await admin_client.patch(f"/schools/{school.id}", json={"phone": "call us"})

    assert response.json()["fields"] == [{"field": "phone", "reason": "invalid"}]
