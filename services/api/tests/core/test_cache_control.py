async def test_personal_data_is_not_stored_by_http_caches(student_client):
    response = await student_client.get("/me")

    assert response.headers["Cache-Control"] == "no-store"
