"""Conversations of the test student and the test instructor."""

from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from dev.api.factories import save_row
from dev.api.seed.accounts import SeededAccounts
from dev.api.seed.photos import seed_photo
from milstolpe.core.clock import get_now
from milstolpe.modules.chat.models import ChatConversation, ChatMessage
from milstolpe.modules.users.models import User

# A classmate's question and the instructor's answer, if there is one.
CLASSMATE_EXCHANGES = [
    ("Hej! Kan du hämta mig vid gymnasiet nästa gång? Jag slutar precis innan.", None),
    ("Jag klarade teoriprovet! 58 rätt.", None),
    ("Kan vi öva mer på fickparkering?", "Absolut, vi börjar med det nästa lektion."),
    ("Får min pappa åka med på en lektion?", "Gärna! Då kan ni öva på samma sätt hemma."),
    ("Glömde jag min mössa i bilen?", "Ja, den ligger i receptionen."),
]


@dataclass(frozen=True)
class SeededMessage:
    sender: User
    age_hours: float
    text: str
    photo_path: str | None = None


async def seed_conversation(
    db_session: AsyncSession,
    student: User,
    instructor: User,
    messages: list[SeededMessage],
    *,
    unread_count: int = 0,
) -> None:
    now = get_now()
    read_sequence = len(messages) - unread_count
    unread_senders = [message.sender for message in messages[read_sequence:]]
    conversation = ChatConversation(
        student_id=student.id,
        instructor_id=instructor.id,
        last_sequence=len(messages),
        student_read_sequence=read_sequence,
        instructor_read_sequence=read_sequence,
        student_unread_count=unread_senders.count(instructor),
        instructor_unread_count=unread_senders.count(student),
        last_activity_at=now - timedelta(hours=messages[-1].age_hours),
    )
    await save_row(db_session, conversation)
    db_session.add_all(
        ChatMessage(
            conversation_id=conversation.id,
            sequence=sequence,
            sender_id=message.sender.id,
            text=message.text,
            photo_path=message.photo_path,
            created_at=now - timedelta(hours=message.age_hours),
        )
        for sequence, message in enumerate(messages, start=1)
    )


async def seed_student_conversation(
    db_session: AsyncSession, student: User, instructor: User, photo_path: str
) -> None:
    messages = [
        SeededMessage(
            instructor, 170, "Hej Alva! Skriv här om du undrar något mellan lektionerna."
        ),
        SeededMessage(student, 169.5, "Tack, det ska jag göra!"),
        SeededMessage(
            instructor, 26, "Bra jobbat i cirkulationsplatserna. Nästa gång backar vi in i en ruta."
        ),
        SeededMessage(student, 0.6, "Är det här som korsningen vid skolan?", photo_path),
        SeededMessage(instructor, 0.5, "Precis. Där finns inga märken, så högerregeln gäller."),
    ]
    await seed_conversation(db_session, student, instructor, messages, unread_count=1)


async def seed_chat(
    db_session: AsyncSession, accounts: SeededAccounts, media_directory: Path
) -> None:
    instructor = accounts.instructor
    photo_path = await seed_photo(db_session, accounts.student, media_directory)
    await seed_student_conversation(db_session, accounts.student, instructor, photo_path)

    for index, (question, answer) in enumerate(CLASSMATE_EXCHANGES):
        classmate = accounts.classmates[index]
        age_hours = 1 + 5 * index**2
        messages = [SeededMessage(classmate, age_hours, question)]
        if answer:
            messages.append(SeededMessage(instructor, age_hours - 0.7, answer))
        await seed_conversation(
            db_session, classmate, instructor, messages, unread_count=0 if answer else 1
        )
