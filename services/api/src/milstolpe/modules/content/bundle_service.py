"""Serves bundles, and the chapters and signs in them, from a cache."""

import asyncio
import gzip
from dataclasses import dataclass
from hashlib import sha256
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.core.errors import NotFoundError
from milstolpe.modules.content.bundle_builder import build_bundle
from milstolpe.modules.content.cache import ContentCache, get_content_version
from milstolpe.modules.content.schemas.bundle import ContentBundle, SignRead
from milstolpe.modules.content.schemas.chapters import ChapterRead
from milstolpe.modules.content.schemas.queries import ContentQuery
from milstolpe.modules.content.scope import ContentScope, resolve_chapter_scope
from milstolpe.modules.users.models import User


@dataclass(frozen=True)
class EncodedBundle:
    etag: str
    gzipped_json: bytes
    chapters: list[ChapterRead]
    signs: list[SignRead]


BundleCache = ContentCache[EncodedBundle]


def encode_bundle(bundle: ContentBundle) -> EncodedBundle:
    body = bundle.model_dump_json().encode()
    return EncodedBundle(
        # Weak, because it stands for both the gzipped and the plain response.
        etag=f'W/"{sha256(body).hexdigest()[:32]}"',
        gzipped_json=gzip.compress(body),
        chapters=bundle.chapters,
        signs=bundle.signs,
    )


async def get_bundle(
    db_session: AsyncSession, *, scope: ContentScope, cache: BundleCache
) -> EncodedBundle:
    version = await get_content_version(db_session)

    async def build_encoded_bundle() -> EncodedBundle:
        bundle = await build_bundle(db_session, scope=scope, version=version)
        return await asyncio.to_thread(encode_bundle, bundle)

    return await cache.get_or_build(key=scope, version=version, build_value=build_encoded_bundle)


async def get_chapter(
    db_session: AsyncSession,
    *,
    chapter_id: UUID,
    query: ContentQuery,
    user: User | None,
    cache: BundleCache,
) -> ChapterRead:
    scope = await resolve_chapter_scope(db_session, chapter_id=chapter_id, query=query, user=user)
    bundle = await get_bundle(db_session, scope=scope, cache=cache)
    for chapter in bundle.chapters:
        if chapter.id == chapter_id:
            return chapter
    raise NotFoundError("Chapter", chapter_id)
