import pytest

from dev.api.factories import TEST_PASSWORD


@pytest.fixture
def sign_in(anonymous_client, student):
    def sign_in(*, email=student.email, password=TEST_PASSWORD, client=anonymous_client):
        return client.post("/auth/signin", json={"email": email, "password": password})

    return sign_in
