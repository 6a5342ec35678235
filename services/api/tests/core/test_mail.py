import asyncio
from datetime import timedelta
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from milstolpe.core.clock import get_now
from milstolpe.core.mail import MailTemplate, deliver_due_mail, enqueue_mail
from milstolpe.core.settings import SmtpSettings
from milstolpe.core.smtp import SmtpMailer

RECIPIENT = "alva@example.com"
TEMPLATE = MailTemplate(subject="Hej {name}", body="Välkommen, {name}")


class RecordingSmtpHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, smtp_session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def smtp_mailer(unused_tcp_port):
    return SmtpMailer(
        SmtpSettings(
            smtp_host="127.0.0.1",
            smtp_port=unused_tcp_port,
            smtp_security="none",
            mail_sender="noreply@example.com",
        )
    )


@pytest.fixture
def received_messages(unused_tcp_port):
    """Run the SMTP server that `smtp_mailer` sends to."""
    handler = RecordingSmtpHandler()
    controller = Controller(handler, hostname="127.0.0.1", port=unused_tcp_port)
    controller.start()
    yield handler.messages
    controller.stop()


@pytest.fixture
def enqueue_greeting(database):
    async def enqueue_greeting(name="Alva", recipient=RECIPIENT):
        async with database.begin_transaction() as db_session:
            enqueue_mail(db_session, recipient=recipient, template=TEMPLATE, name=name)

    return enqueue_greeting


async def test_markup_arrives_as_plain_text(
    database, smtp_mailer, received_messages, enqueue_greeting
):
    await enqueue_greeting("<b>Åsa</b> {name}")

    await deliver_due_mail(database, smtp_mailer)

    [message] = received_messages
    assert message.get_body(["plain"]).get_content().strip() == "Välkommen, <b>Åsa</b> {name}"


async def test_line_break_in_a_value_stays_inside_the_subject(
    database, smtp_mailer, received_messages, enqueue_greeting
):
    await enqueue_greeting("Åsa\r\nBcc: other@example.com")

    await deliver_due_mail(database, smtp_mailer)

    [message] = received_messages
    assert (message["Subject"], message["To"]) == ("Hej Åsa Bcc: other@example.com", RECIPIENT)


async def test_swedish_domain_is_sent_in_ascii(
    database, smtp_mailer, received_messages, enqueue_greeting
):
    await enqueue_greeting(recipient="info@körskola.example.com")

    await deliver_due_mail(database, smtp_mailer)

    assert [message["To"] for message in received_messages] == ["info@xn--krskola-90a.example.com"]


async def test_mail_is_delivered_after_an_outage(
    database, smtp_mailer, enqueue_greeting, list_sent_mail, time_machine
):
    await enqueue_greeting()
    await deliver_due_mail(database, smtp_mailer)

    time_machine.move_to(get_now() + timedelta(minutes=2))

    assert len(await list_sent_mail(RECIPIENT)) == 1


async def test_concurrent_workers_send_each_mail_once(database, mailer, enqueue_greeting):
    for index in range(10):
        await enqueue_greeting(str(index))

    await asyncio.gather(*(deliver_due_mail(database, mailer) for _ in range(3)))

    subjects = sorted(mail.subject for mail in mailer.sent_mails)
    assert subjects == [f"Hej {index}" for index in range(10)]
