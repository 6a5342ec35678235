"""The production `Mailer`."""

from aiosmtplib import SMTPException
from email_validator import validate_email
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail

from milstolpe.core.mail import Mail, MailDeliveryError
from milstolpe.core.settings import SmtpSettings

SMTP_TIMEOUT_SEC = 15


def encode_domain(address: str) -> str:
    """Use the ASCII form of a domain such as körskola.se, which every mail server accepts."""
    return validate_email(address, check_deliverability=False).ascii_email or address


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._client = FastMail(
            ConnectionConfig(
                MAIL_SERVER=settings.smtp_host,
                MAIL_PORT=settings.smtp_port,
                MAIL_STARTTLS=settings.smtp_security == "starttls",
                MAIL_SSL_TLS=settings.smtp_security == "tls",
                MAIL_USERNAME=settings.smtp_username,
                MAIL_PASSWORD=settings.smtp_password,
                USE_CREDENTIALS=bool(settings.smtp_username),
                MAIL_FROM=settings.mail_sender,
                MAIL_FROM_NAME="Milstolpe",
                TIMEOUT=SMTP_TIMEOUT_SEC,
            )
        )

    async def send_mail(self, mail: Mail) -> None:
        message = MessageSchema(
            recipients=[NameEmail("", encode_domain(mail.recipient))],
            subject=mail.subject,
            body=mail.body,
            subtype=MessageType.plain,
        )
        try:
            await self._client.send_message(message)
        except (ConnectionErrors, SMTPException, OSError) as error:
            raise MailDeliveryError(str(error)) from error
