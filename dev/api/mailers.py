"""Mailers that send nothing."""

from milstolpe.core.mail import Mail


class ConsoleMailer:
    async def send_mail(self, mail: Mail) -> None:
        print(f"\nTo: {mail.recipient}\nSubject: {mail.subject}\n\n{mail.body}", flush=True)


class InMemoryMailer:
    def __init__(self) -> None:
        self.sent_mails: list[Mail] = []

    async def send_mail(self, mail: Mail) -> None:
        self.sent_mails.append(mail)

    def list_mails_to(self, recipient: str) -> list[Mail]:
        return [mail for mail in self.sent_mails if mail.recipient == recipient]
