from milstolpe.core.enums import Locale
from milstolpe.core.mail import MailTemplate

PASSWORD_RESET_MAIL = {
    Locale.SV: MailTemplate(
        subject="Välj ett nytt lösenord i Milstolpe",
        body=(
            "Hej!\n\n"
            "Ange den här koden i appen för att välja ett nytt lösenord:\n\n"
            "{code}\n\n"
            "Koden gäller i {lifetime_min} minuter. Om du inte har bett om den kan du bortse "
            "från det här mejlet.\n"
        ),
    ),
    Locale.EN: MailTemplate(
        subject="Choose a new Milstolpe password",
        body=(
            "Hi,\n\n"
            "Enter this code in the app to choose a new password:\n\n"
            "{code}\n\n"
            "The code is valid for {lifetime_min} minutes. If you did not ask for it, you can "
            "ignore this e-mail.\n"
        ),
    ),
}
