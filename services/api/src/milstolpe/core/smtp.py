"""The production `Mailer`."""

from email.message import Message
from typing import cast

import aiosmtplib
from email_validator import validate_email
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from pydantic import NameEmail

from milstolpe.core.mail import Mail, MailDeliveryError
from milstolpe.core.settings import SmtpSettings

# Applies to each of the exchange's steps, of which there are about ten.
SMTP_TIMEOUT_SEC = 15


def encode_domain(address: str) -> str:
    """Use the ASCII form of a domain such as körskola.se, which every mail server accepts."""
    return validate_email(address, check_deliverability=False).ascii_email or address


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._config = ConnectionConfig(
            MAIL_SERVER=settings.smtp_host,
            MAIL_PORT=settings.smtp_port,
            MAIL_STARTTLS=settings.smtp_security == "starttls",
            MAIL_SSL_TLS=settings.smtp_security == "tls",
            MAIL_USERNAME=settings.smtp_username,
            MAIL_PASSWORD=settings.smtp_password,
            MAIL_FROM=settings.mail_sender,
            MAIL_FROM_NAME="Milstolpe",
        )

    async def send_mail(self, mail: Mail) -> None:
        # `FastMail.send_message` reports an accepted mail as failed if the QUIT after it fails.
        try:
            await aiosmtplib.send(
                await self._build_message(mail),
                hostname=self._config.MAIL_SERVER,
                port=self._config.MAIL_PORT,
                start_tls=self._config.MAIL_STARTTLS,
                use_tls=self._config.MAIL_SSL_TLS,
                username=self._config.MAIL_USERNAME or None,
                password=self._config.MAIL_PASSWORD.get_secret_value(),
                timeout=SMTP_TIMEOUT_SEC,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailDeliveryError(str(error)) from error

    async def _build_message(self, mail: Mail) -> Message:
        """Every attempt has the same Message-ID, by which mail clients detect a duplicate."""
        schema = MessageSchema(
            recipients=[NameEmail("", encode_domain(mail.recipient))],
            subject=mail.subject,
            body=mail.body,
            subtype=MessageType.plain,
        )
        message = cast(Message, await FastMail(self._config).get_message(schema))
        _, _, sender_domain = encode_domain(self._config.MAIL_FROM).rpartition("@")
        # `MessageSchema.headers` would add a second Message-ID header.
        message.replace_header("Message-ID", f"<{mail.id}@{sender_domain}>")
        return message
