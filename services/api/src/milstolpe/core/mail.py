"""Plain-text e-mail through an outbox table, so that a mail outage fails no request."""

import logging
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Protocol
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from milstolpe.core.clock import get_now
from milstolpe.core.database import Database
from milstolpe.core.models import Base, CreatedAt, UuidPrimaryKey
from milstolpe.core.timeouts import extend_timeouts

logger = logging.getLogger(__name__)

# Exceeds the slowest SMTP exchange, so that no other worker sends a mail that is in flight.
CLAIM_DURATION = timedelta(minutes=3)
RETRY_DELAY_STEP = timedelta(minutes=1)
MAX_RETRY_DELAY = timedelta(minutes=30)
UNDELIVERED_MAIL_RETENTION = timedelta(days=14)


@dataclass(frozen=True)
class MailTemplate:
    """`subject` and `body` are `str.format` templates."""

    subject: str
    body: str


@dataclass(frozen=True)
class Mail:
    """`id` is the same in every attempt to send the mail."""

    id: UUID
    recipient: str
    subject: str
    body: str


class MailDeliveryError(Exception):
    """The mail server was unreachable or refused the message."""


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Raise MailDeliveryError unless the mail server accepted `mail`."""


class OutboxMail(Base):
    __tablename__ = "outbox_mails"

    id: Mapped[UuidPrimaryKey]
    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_now, index=True)
    created_at: Mapped[CreatedAt]


def render_mail(recipient: str, template: MailTemplate, values: dict[str, object]) -> OutboxMail:
    single_line_subject = " ".join(template.subject.format(**values).split())
    body = template.body.format(**values)
    return OutboxMail(recipient=recipient, subject=single_line_subject, body=body)


def enqueue_mail(
    db_session: AsyncSession, *, recipient: str, template: MailTemplate, **values: object
) -> None:
    """Store the mail in the caller's transaction. `values` fill the template's placeholders."""
    db_session.add(render_mail(recipient, template, values))


async def claim_due_mail(db_session: AsyncSession) -> OutboxMail | None:
    """Return the oldest due mail, and hide it from other workers for CLAIM_DURATION."""
    outbox_mail = await db_session.scalar(
        select(OutboxMail)
        .where(OutboxMail.next_attempt_at <= get_now())
        .order_by(OutboxMail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if outbox_mail is not None:
        outbox_mail.attempt_count += 1
        outbox_mail.next_attempt_at = get_now() + CLAIM_DURATION
    return outbox_mail


async def schedule_retry(database: Database, outbox_mail: OutboxMail) -> None:
    retry_at = get_now() + min(RETRY_DELAY_STEP * outbox_mail.attempt_count, MAX_RETRY_DELAY)
    async with database.begin_transaction() as db_session:
        await db_session.execute(
            update(OutboxMail).filter_by(id=outbox_mail.id).values(next_attempt_at=retry_at)
        )


async def deliver_due_mail(database: Database, mailer: Mailer) -> None:
    """Send every due mail at least once, holding no connection while the mail server answers."""
    while True:
        async with database.begin_transaction() as db_session:
            claimed = await claim_due_mail(db_session)
        if claimed is None:
            return
        mail = Mail(claimed.id, claimed.recipient, claimed.subject, claimed.body)
        try:
            await mailer.send_mail(mail)
        except MailDeliveryError as error:
            logger.warning("Mail %s, attempt %d: %s", claimed.id, claimed.attempt_count, error)
            await schedule_retry(database, claimed)
            continue
        async with database.begin_transaction() as db_session:
            await db_session.execute(delete(OutboxMail).where(OutboxMail.id == claimed.id))


async def delete_undeliverable_mail(database: Database) -> None:
    cutoff = get_now() - UNDELIVERED_MAIL_RETENTION
    async with database.begin_transaction() as db_session:
        await extend_timeouts(db_session)
        mail_ids = await db_session.scalars(
            delete(OutboxMail).where(OutboxMail.created_at < cutoff).returning(OutboxMail.id)
        )
        for mail_id in mail_ids:
            logger.error("Mail %s was discarded after %s", mail_id, UNDELIVERED_MAIL_RETENTION)
