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
        self.data_reply = "250 OK"
        self.quit_reply = "221 Bye"

    async def handle_DATA(self, server, smtp_session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.data_reply

    async def handle_QUIT(self, server, smtp_session, envelope):  # noqa: N802
        return self.quit_reply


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
def smtp_handler(unused_tcp_port):
    """Run the SMTP server that `smtp_mailer` sends to."""
    handler = RecordingSmtpHandler()
    controller = Controller(handler, hostname="127.0.0.1", port=unused_tcp_port)
    controller.start()
    yield handler
    controller.stop()


@pytest.fixture
def received_messages(smtp_handler):
    return smtp_handler.messages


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


async def test_repeated_mail_keeps_its_message_id(
    database, smtp_mailer, smtp_handler, enqueue_greeting, time_machine
):
    await enqueue_greeting()
    smtp_handler.data_reply = "451 Local error"
    await deliver_due_mail(database, smtp_mailer)
    time_machine.move_to(get_now() + timedelta(minutes=2))

    await deliver_due_mail(database, smtp_mailer)

    [first_id], [second_id] = (message.get_all("Message-ID") for message in smtp_handler.messages)
    assert first_id == second_id


async def test_mails_with_the_same_text_have_distinct_message_ids(
    database, smtp_mailer, received_messages, enqueue_greeting
):
    await enqueue_greeting()
    await enqueue_greeting()

    await deliver_due_mail(database, smtp_mailer)

    assert len({message["Message-ID"] for message in received_messages}) == 2


async def test_accepted_mail_is_not_repeated_when_quit_fails(
    database, smtp_mailer, smtp_handler, enqueue_greeting, time_machine
):
    await enqueue_greeting()
    smtp_handler.quit_reply = "421 Shutting down"
    await deliver_due_mail(database, smtp_mailer)
    time_machine.move_to(get_now() + timedelta(hours=1))

    await deliver_due_mail(database, smtp_mailer)

    assert len(smtp_handler.messages) == 1


@pytest.fixture
def start_blocked_delivery(database, mailer):
    """Start a worker whose first mail arrives but is never acknowledged, and return its task."""
    mail_received = asyncio.Event()

    class BlockingMailer:
        async def send_mail(self, mail):
            await mailer.send_mail(mail)
            mail_received.set()
            await asyncio.Event().wait()

    async def start_blocked_delivery():
        task = asyncio.create_task(deliver_due_mail(database, BlockingMailer()))
        await mail_received.wait()
        return task

    return start_blocked_delivery


async def test_killed_worker_repeats_only_the_mail_in_flight(
    database, mailer, enqueue_greeting, start_blocked_delivery, time_machine
):
    for index in range(3):
        await enqueue_greeting(str(index))
    (await start_blocked_delivery()).cancel()
    time_machine.move_to(get_now() + timedelta(minutes=5))

    await deliver_due_mail(database, mailer)

    subjects = sorted(mail.subject for mail in mailer.sent_mails)
    assert subjects == ["Hej 0", "Hej 0", "Hej 1", "Hej 2"]


async def test_slow_delivery_is_not_repeated_by_another_worker(
    database, mailer, enqueue_greeting, start_blocked_delivery, time_machine
):
    await enqueue_greeting()
    slow_delivery = await start_blocked_delivery()
    time_machine.move_to(get_now() + timedelta(minutes=2))

    await deliver_due_mail(database, mailer)

    slow_delivery.cancel()
    assert len(mailer.sent_mails) == 1
