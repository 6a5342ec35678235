from milstolpe.core.enums import Locale
from milstolpe.core.mail import MailTemplate

INVITATION_MAIL = {
    Locale.SV: MailTemplate(
        subject="{school_name} bjuder in dig till Milstolpe",
        body=(
            "Hej!\n\n"
            "{school_name} har bjudit in dig som personal i Milstolpe. Öppna appen, välj "
            "”Jag har en inbjudan” och ange den här koden:\n\n"
            "{code}\n\n"
            "Koden gäller i {lifetime_days} dagar.\n"
        ),
    ),
    Locale.EN: MailTemplate(
        subject="{school_name} invites you to Milstolpe",
        body=(
            "Hi,\n\n"
            "{school_name} has invited you to join its staff in Milstolpe. Open the app, choose "
            "“I have an invitation” and enter this code:\n\n"
            "{code}\n\n"
            "The code is valid for {lifetime_days} days.\n"
        ),
    ),
}
