import pytest
from sqlalchemy import func, select


@pytest.mark.parametrize(("name", "expected"), [("random_page_cost", "1.1"), ("timezone", "UTC")])
async def test_connection_has_the_session_setting(name, expected, run_in_transaction):
    async def read_setting(db_session):
        return await db_session.scalar(select(func.current_setting(name)))

    assert await run_in_transaction(read_setting) == expected
