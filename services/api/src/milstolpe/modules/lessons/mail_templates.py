from milstolpe.core.enums import Locale
from milstolpe.core.mail import MailTemplate

WEEKDAY_NAMES = {
    Locale.SV: ("måndag", "tisdag", "onsdag", "torsdag", "fredag", "lördag", "söndag"),
    Locale.EN: ("Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"),
}

LESSON_CANCELLED_MAIL = {
    Locale.SV: MailTemplate(
        subject="Körlektionen {lesson_time} är avbokad",
        body=(
            "Hej {recipient_name}!\n\n"
            "{actor_name} har avbokat din körlektion {lesson_time}.\n\n"
            "{school_name}\n{school_phone}\n"
        ),
    ),
    Locale.EN: MailTemplate(
        subject="The driving lesson on {lesson_time} is cancelled",
        body=(
            "Hi {recipient_name},\n\n"
            "{actor_name} has cancelled your driving lesson on {lesson_time}.\n\n"
            "{school_name}\n{school_phone}\n"
        ),
    ),
}

# The lessons are appended to the body, one on each line.
CANCELLATION_DIGEST_MAIL = {
    Locale.SV: MailTemplate(
        subject="{student_name} har avbokat fler körlektioner",
        body=(
            "Hej {recipient_name}!\n\n"
            "{student_name} har avbokat fler körlektioner den senaste timmen. Tiderna kan ha "
            "bokats igen sedan dess, så kontrollera ditt schema i Milstolpe.\n\n"
        ),
    ),
    Locale.EN: MailTemplate(
        subject="{student_name} has cancelled more driving lessons",
        body=(
            "Hi {recipient_name},\n\n"
            "{student_name} has cancelled more driving lessons in the past hour. The times may "
            "have been booked again since, so check your schedule in Milstolpe.\n\n"
        ),
    ),
}

LESSON_MOVED_MAIL = {
    Locale.SV: MailTemplate(
        subject="Körlektionen {previous_time} har ändrats",
        body=(
            "Hej {recipient_name}!\n\n"
            "{actor_name} har ändrat din körlektion {previous_time}. Nu gäller:\n\n"
            "Tid: {lesson_time}, {duration_min} minuter\n"
            "Plats: {place}\n"
            "Trafiklärare: {instructor_name}\n\n"
            "{school_name}\n{school_phone}\n"
        ),
    ),
    Locale.EN: MailTemplate(
        subject="The driving lesson on {previous_time} has changed",
        body=(
            "Hi {recipient_name},\n\n"
            "{actor_name} has changed your driving lesson on {previous_time}. It is now:\n\n"
            "Time: {lesson_time}, {duration_min} minutes\n"
            "Place: {place}\n"
            "Instructor: {instructor_name}\n\n"
            "{school_name}\n{school_phone}\n"
        ),
    ),
}

SLOT_OPENED_MAIL = {
    Locale.SV: MailTemplate(
        subject="Ledig körlektion {lesson_time}",
        body=(
            "Hej {recipient_name}!\n\n"
            "En körlektion har blivit ledig {lesson_time} ({duration_min} minuter, {place}). "
            "Boka den i Milstolpe om tiden passar dig.\n\n"
            "Du får det här mejlet eftersom du bevakar lediga lektioner. Du kan stänga av "
            "bevakningen i appen.\n\n"
            "{school_name}\n{school_phone}\n"
        ),
    ),
    Locale.EN: MailTemplate(
        subject="A driving lesson has opened up on {lesson_time}",
        body=(
            "Hi {recipient_name},\n\n"
            "A driving lesson has opened up on {lesson_time} ({duration_min} minutes, {place}). "
            "Book it in Milstolpe if the time suits you.\n\n"
            "You get this e-mail because you asked to be told when a lesson opens up. You can "
            "turn that off in the app.\n\n"
            "{school_name}\n{school_phone}\n"
        ),
    ),
}
