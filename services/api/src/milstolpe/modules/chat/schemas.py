from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from milstolpe.core.pagination import Page, PageQuery
from milstolpe.core.schemas import ApiModel, Text, TextLine

SequenceNumber = Annotated[int, Field(ge=0, lt=2**31)]


class ConversationCreate(ApiModel):
    partner_id: UUID = Field(description="An instructor for a student, and a student for staff.")


class ConversationRead(ApiModel):
    id: UUID
    student_id: UUID
    instructor_id: UUID
    partner_id: UUID
    partner_name: str
    is_read_only: bool = Field(description="The two no longer belong to the same school.")
    unread_count: int
    last_activity_at: datetime
    last_sender_id: UUID | None = Field(description="Null without a message.")
    last_text: str | None = Field(description="Empty if the last message is only a photo.")


class ConversationPage(Page[ConversationRead]):
    unread_count: int = Field(description="The number of unread messages in all conversations.")


class ReadPosition(ApiModel):
    sequence: SequenceNumber = Field(description="The latest message that the caller has seen.")


class MessageQuery(PageQuery):
    since: SequenceNumber | None = Field(
        default=None, description="Page forwards from the message after this sequence number."
    )
    before: SequenceNumber | None = Field(
        default=None, description="Only messages with a lower sequence number."
    )


class MessageRead(ApiModel):
    id: UUID
    conversation_id: UUID
    sequence: int = Field(description="Counts from 1 within the conversation, without gaps.")
    sender_id: UUID = Field(serialization_alias="from")
    client_id: str | None
    text: str
    photo_path: str | None
    created_at: datetime = Field(serialization_alias="at")


class MessagePage(Page[MessageRead]):
    pass


class SendMessageFrame(ApiModel):
    """From the client. A repeated `clientId` is acknowledged again and stored once."""

    type: Literal["message"] = "message"
    conversation_id: UUID
    client_id: TextLine | None = None
    text: Text = ""
    photo_path: TextLine | None = None

    @model_validator(mode="after")
    def check_content(self) -> Self:
        if not self.text and self.photo_path is None:
            raise ValueError("text must not be empty without photoPath")
        return self


class MessageFrame(MessageRead):
    """To every socket of both participants."""

    type: Literal["message"] = "message"


class AckFrame(MessageRead):
    """To the sending socket, after the message has been committed."""

    type: Literal["ack"] = "ack"


CHAT_FRAME_MODELS = (SendMessageFrame, MessageFrame, AckFrame)
