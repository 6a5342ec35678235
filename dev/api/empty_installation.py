"""What a new production server needs: an empty database, a media directory and a mail server.

Prints their environment variables as a line of JSON, then each received mail as another.
"""

import asyncio
import json
from email import message_from_bytes, policy
from secrets import token_hex
from tempfile import TemporaryDirectory

from aiosmtpd.smtp import SMTP, Envelope

from dev.api.postgres import create_temporary_database
from dev.api.server import run_until_signal
from dev.api.settings import DevelopmentSettings
from milstolpe.core.commands import load_settings

LOOPBACK_ADDRESS = "127.0.0.1"


class InstallationSettings(DevelopmentSettings):
    smtp_port: int


class MailPrinter:
    async def handle_DATA(self, _server: SMTP, _session: object, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = message.get_body()
        mail = {"recipients": envelope.rcpt_tos, "body": body.get_content() if body else ""}
        print(json.dumps(mail), flush=True)
        return "250 OK"


async def serve_mail(port: int, environment: dict[str, str]) -> None:
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(MailPrinter(), hostname="localhost"), LOOPBACK_ADDRESS, port
    )
    print(json.dumps(environment), flush=True)
    await server.serve_forever()


def main() -> None:
    settings = load_settings(InstallationSettings)
    database_name = f"milstolpe_office_{settings.api_port}"
    with (
        create_temporary_database(settings.database_url, database_name) as database_url,
        TemporaryDirectory() as media_directory,
    ):
        environment = {
            "API_PORT": str(settings.api_port),
            "DATABASE_URL": database_url,
            "MEDIA_DIRECTORY": media_directory,
            "SIGNING_KEY": token_hex(32),
            "SMTP_HOST": LOOPBACK_ADDRESS,
            "SMTP_PORT": str(settings.smtp_port),
            "SMTP_SECURITY": "none",
            "MAIL_SENDER": "milstolpe@example.com",
        }
        run_until_signal(serve_mail(settings.smtp_port, environment))


if __name__ == "__main__":
    main()
