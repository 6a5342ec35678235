import asyncio
from collections.abc import Awaitable, Callable, Hashable
from typing import Generic, TypeVar

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.modules.content.models import ContentVersion

ValueT = TypeVar("ValueT")

EMPTY_CONTENT_VERSION = "empty"


async def get_content_version(db_session: AsyncSession) -> str:
    return await db_session.scalar(select(ContentVersion.value)) or EMPTY_CONTENT_VERSION


class ContentCache(Generic[ValueT]):
    """Values derived from the content, kept in this process until the content version changes."""

    def __init__(self) -> None:
        self._entries: dict[Hashable, tuple[str, ValueT]] = {}
        # One build at a time: concurrent requests for a value wait for the first one's result.
        self._build_lock = asyncio.Lock()

    async def get_or_build(
        self, *, version: str, build_value: Callable[[], Awaitable[ValueT]], key: Hashable = None
    ) -> ValueT:
        if not self._is_current(key, version):
            async with self._build_lock:
                if not self._is_current(key, version):
                    self._entries[key] = (version, await build_value())
        return self._entries[key][1]

    def _is_current(self, key: Hashable, version: str) -> bool:
        return key in self._entries and self._entries[key][0] == version
