"""Threads in every category, one with a photo, and one that reports have hidden."""

from datetime import datetime, timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.api.factories import save_row
from dev.api.seed.accounts import SeededAccounts
from dev.api.seed.forum_texts import (
    HIDDEN_THREAD_POST,
    HIDDEN_THREAD_TITLE,
    PHOTO_THREAD_POSTS,
    PHOTO_THREAD_TITLE,
    THREADS_BY_CATEGORY,
    SamplePost,
)
from dev.api.seed.photos import seed_photo
from milstolpe.core.clock import get_now
from milstolpe.core.enums import Category
from milstolpe.modules.forum.models import ForumReply, ForumThread
from milstolpe.modules.forum.moderation_service import report_post
from milstolpe.modules.users.models import User

REPLY_INTERVAL = timedelta(minutes=37)


async def get_user_id(db_session: AsyncSession, username: str) -> UUID:
    return (await db_session.scalars(select(User.id).filter_by(username=username))).one()


async def seed_thread(
    db_session: AsyncSession,
    *,
    category: Category,
    title: str,
    posts: list[SamplePost],
    created_at: datetime,
) -> ForumThread:
    (author, body), *replies = posts
    thread = ForumThread(
        author_id=await get_user_id(db_session, author),
        category=category,
        title=title,
        body=body,
        created_at=created_at,
    )
    await save_row(db_session, thread)
    for reply_author, reply_body in replies:
        thread.last_activity_at += REPLY_INTERVAL
        reply = ForumReply(
            thread_id=thread.id,
            author_id=await get_user_id(db_session, reply_author),
            body=reply_body,
            created_at=thread.last_activity_at,
        )
        db_session.add(reply)
    return thread


async def seed_forum(
    db_session: AsyncSession, accounts: SeededAccounts, media_directory: Path
) -> None:
    for category, posts_by_title in THREADS_BY_CATEGORY.items():
        for index, (title, posts) in enumerate(posts_by_title.items()):
            created_at = get_now() - timedelta(hours=2 + 4 * index**2)
            await seed_thread(
                db_session, category=category, title=title, posts=posts, created_at=created_at
            )

    photo_thread = await seed_thread(
        db_session,
        category=Category.CAR,
        title=PHOTO_THREAD_TITLE,
        posts=PHOTO_THREAD_POSTS,
        created_at=get_now() - timedelta(hours=3, minutes=12),
    )
    photo_owner = await db_session.get_one(User, photo_thread.author_id)
    photo_thread.photo_path = await seed_photo(db_session, photo_owner, media_directory)

    hidden_thread = await seed_thread(
        db_session,
        category=Category.CAR,
        title=HIDDEN_THREAD_TITLE,
        posts=[HIDDEN_THREAD_POST],
        created_at=get_now() - timedelta(hours=5),
    )
    for reporter, reason in zip(accounts.classmates, ["spam", "spam", "misleading"], strict=False):
        await report_post(
            db_session, post_id=hidden_thread.id, reporter_id=reporter.id, reason=reason
        )
