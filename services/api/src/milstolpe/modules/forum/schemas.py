from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from milstolpe.core.enums import Category
from milstolpe.core.idempotency import ClientId
from milstolpe.core.pagination import Page, PageQuery
from milstolpe.core.schemas import ApiModel, SearchTerms, Text, TextLine

PostBody = Annotated[Text, Field(min_length=1, max_length=2000)]


class ThreadCreate(ApiModel):
    category: Category
    title: TextLine
    body: PostBody
    photo_ref: TextLine | None = Field(default=None, description="A path from `POST /media`.")
    client_id: ClientId = None


class ReplyCreate(ApiModel):
    body: PostBody
    client_id: ClientId = None


class ReportCreate(ApiModel):
    target_id: UUID = Field(description="The id of a thread or of a reply.")
    reason: Annotated[Text, Field(min_length=1, max_length=500)]


class PostRead(ApiModel):
    id: UUID
    author_id: UUID | None = Field(description="Null if the author's account is deleted.")
    author_username: str | None
    is_by_instructor: bool
    body: str
    hidden: bool = Field(description="Only its author receives a hidden post.")
    created_at: datetime


class ThreadRead(PostRead):
    category: Category
    title: str
    photo_ref: str | None
    reply_count: int = Field(description="The replies that the caller can see.")
    has_instructor_reply: bool
    last_activity_at: datetime


class ReplyRead(PostRead):
    thread_id: UUID


class ThreadQuery(PageQuery):
    category: Category
    q: SearchTerms = Field(default="", description="Words that the title or body must contain.")


class ThreadPage(Page[ThreadRead]):
    pass


class ReplyPage(Page[ReplyRead]):
    pass
