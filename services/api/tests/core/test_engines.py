import pytest
from sqlalchemy import select
from sqlalchemy.exc import InternalError

from dev.api.settings import DevelopmentSettings
from milstolpe.core.engines import create_engines
from milstolpe.modules.users.models import User


@pytest.mark.parametrize(("pool_size", "expected_sizes"), [(10, (6, 4)), (2, (1, 1)), (1, (1, 1))])
def test_engines_divide_the_pool_size(pool_size, expected_sizes):
    engines = create_engines(DevelopmentSettings(database_pool_size=pool_size))

    assert (engines.transactional.pool.size(), engines.read_only.pool.size()) == expected_sizes


async def test_reader_cannot_lock_rows(database):
    with pytest.raises(InternalError, match="read-only transaction"):
        await database.reader.execute(select(User.id).with_for_update(), {})
