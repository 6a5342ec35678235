"""Who may call each route. A placeholder names a value of the `records` fixture."""

import re
from dataclasses import dataclass

from dev.api.factories import TEST_PASSWORD

# `student` and `instructor` own the records. `classmate`, `colleague` and `admin` belong to their
# school, and the `foreign_` callers to another.
STUDENT = {"student"}
ADMIN = {"admin"}
SCHOOL_STUDENTS = {"student", "classmate"}
SCHOOL_STAFF = {"instructor", "colleague", "admin"}
SLOT_MANAGERS = {"instructor", "admin"}
CHAT_PARTNERS = {"student", "instructor"}
ANY_STUDENT = SCHOOL_STUDENTS | {"foreign_student"}
ANY_STAFF = SCHOOL_STAFF | {"foreign_instructor", "foreign_admin"}
ANY_ADMIN = {"admin", "foreign_admin"}
ANY_USER = ANY_STUDENT | ANY_STAFF
PUBLIC = ANY_USER | {"anonymous"}


def strip_parameters(route):
    """`GET /slots/{slot_id}?open=1` becomes `GET /slots/{}`."""
    return re.sub(r"\{\w+\}", "{}", route.partition("?")[0])


def fill_placeholders(value, records):
    if isinstance(value, dict):
        return {key: fill_placeholders(item, records) for key, item in value.items()}
    if isinstance(value, list):
        return [fill_placeholders(item, records) for item in value]
    return value.format(**records) if isinstance(value, str) else value


@dataclass(frozen=True)
class Rule:
    """A valid request, which must succeed for `allowed_callers` and be refused for all others."""

    route: str
    allowed_callers: set[str]
    body: dict | None = None


PROFILE = {"displayName": "Elsa Nyström", "username": "elsa", "password": TEST_PASSWORD}
NEW_PASSWORD = {"newPassword": "a different password"}
RESET_CODE = {"email": "{student_email}", "code": "{reset_code}"}
ATTEMPT = {
    "id": "5a0c1f0e-7c1d-4f0b-9d55-0d6c1b2a3e4f",
    "type": "retry",
    "category": "car",
    "questionIds": ["{question}"],
    "answers": [0],
    "startedAt": "2026-05-04T10:00:00Z",
    "finishedAt": "2026-05-04T10:01:00Z",
}
PRIVATE_SESSION = {"date": "2026-05-04", "durationMin": 45, "supervisorName": "Eva"}
SLOT = {"start": "{free_date}T09:00:00Z", "durationMin": 60, "place": "Torget", "category": "car"}
INSTRUCTOR_ID = {"instructorId": "{instructor}"}
RECURRENCE = "instructorId={instructor}&start={free_date}T09:00:00Z&durationMin=60&weekCount=2"
DATE_RANGE = {"fromDate": "{free_date}", "toDate": "{free_date}"}
BATTLE_ANSWERS = {"answers": [0] * 10}

RULES = [
    Rule("GET /health", PUBLIC),
    Rule("HEAD /health", PUBLIC),
    Rule("GET /openapi.json", PUBLIC),
    # Accounts
    Rule("POST /auth/signup", PUBLIC, PROFILE | {"email": "elsa@example.com"}),
    Rule("POST /auth/signin", PUBLIC, {"email": "{student_email}", "password": TEST_PASSWORD}),
    Rule("POST /auth/signout", ANY_USER),
    Rule("POST /auth/password-reset", PUBLIC, {"email": "{student_email}"}),
    Rule("POST /auth/password-reset/confirm", PUBLIC, RESET_CODE | NEW_PASSWORD),
    Rule("POST /auth/password", ANY_USER, NEW_PASSWORD | {"currentPassword": TEST_PASSWORD}),
    Rule("GET /me", ANY_USER),
    Rule("PATCH /me", ANY_USER, {"displayName": "Elsa"}),
    Rule("GET /me/export", ANY_USER),
    Rule("GET /notifications", ANY_USER),
    Rule("POST /notifications/read", ANY_USER, {}),
    # Schools
    Rule("GET /schools", PUBLIC),
    Rule("GET /schools/{school}", ANY_USER),
    Rule("PATCH /schools/{school}", ADMIN, {"town": "Lund"}),
    Rule("POST /school-links", ANY_STUDENT, {"schoolId": "{school}"}),
    Rule("GET /school-links", ANY_ADMIN),
    Rule("POST /school-links/{pending_link}/approve", ADMIN),
    Rule("POST /school-links/{pending_link}/reject", ADMIN),
    Rule("POST /school-links/{active_link}/end", STUDENT | ADMIN),
    Rule("GET /staff", ANY_ADMIN),
    Rule("DELETE /staff/{instructor}", ADMIN),
    Rule("GET /invitations", ANY_ADMIN),
    Rule("POST /invitations", ANY_ADMIN, {"email": "omar@example.com"}),
    Rule("POST /invitations/{invitation}/resend", ADMIN),
    Rule("POST /invitations/{invitation}/revoke", ADMIN),
    Rule("POST /invitations/preview", PUBLIC, {"code": "{invitation_code}"}),
    Rule("POST /invitations/accept", PUBLIC, PROFILE | {"code": "{invitation_code}"}),
    Rule("GET /students", ANY_STAFF),
    Rule("GET /students/{student}", SCHOOL_STAFF),
    Rule("GET /students/{student}/attempts", SCHOOL_STAFF),
    # Access codes
    Rule("POST /grants/redeem", ANY_STUDENT, {"code": "{access_code}"}),
    Rule("POST /grants", ANY_ADMIN, {"category": "car", "validUntil": "{free_date}"}),
    Rule("GET /grants", ANY_ADMIN),
    Rule("POST /grants/{grant}/revoke", ADMIN),
    # Study. Only `student` has a grant.
    Rule("GET /content/bundle?category=car", PUBLIC),
    Rule("GET /chapters?category=car", PUBLIC),
    Rule("GET /chapters/{free_chapter}?category=car", PUBLIC),
    Rule("GET /chapters/{locked_chapter}?category=car", STUDENT | ANY_STAFF),
    Rule("GET /signs", PUBLIC),
    Rule("GET /questions?category=car", PUBLIC),
    Rule("GET /questions?category=car&chapterId={locked_chapter}", STUDENT | ANY_STAFF),
    Rule("POST /questions/{question}/reports", ANY_USER, {"reason": "other"}),
    Rule("GET /test-limits", PUBLIC),
    Rule("POST /attempts", ANY_USER, ATTEMPT),
    Rule("GET /attempts", ANY_USER),
    Rule("GET /attempts/{attempt}", STUDENT),
    Rule("POST /chapter-completions", ANY_USER, {"chapterIds": ["{free_chapter}"]}),
    # Training
    Rule("GET /driving-steps", ANY_USER),
    Rule("GET /checklist?studentId={student}", STUDENT | SCHOOL_STAFF),
    Rule(
        "PUT /checklist/{student_step}?studentId={student}", STUDENT | SCHOOL_STAFF, {"done": True}
    ),
    Rule("PUT /checklist/{instructor_step}?studentId={student}", SCHOOL_STAFF, {"done": True}),
    Rule("GET /self-assessments?studentId={student}", STUDENT | SCHOOL_STAFF),
    Rule("PATCH /self-assessments/{driving_step}?studentId={student}", STUDENT | SCHOOL_STAFF, {}),
    Rule("GET /private-sessions?studentId={student}", STUDENT | SCHOOL_STAFF),
    Rule("POST /private-sessions", ANY_STUDENT, PRIVATE_SESSION),
    Rule("PUT /private-sessions/{private_session}", STUDENT, PRIVATE_SESSION),
    Rule("DELETE /private-sessions/{private_session}", STUDENT),
    # Lessons
    Rule("GET /slots", ANY_USER),
    Rule("GET /slots?open=1", ANY_USER),
    Rule("GET /slots?studentId={student}", STUDENT | SCHOOL_STAFF),
    Rule("GET /open-days", ANY_USER),
    Rule("GET /lesson-plan?studentId={student}", STUDENT | SCHOOL_STAFF),
    Rule("GET /slots/{booking}", STUDENT | SCHOOL_STAFF),
    Rule("POST /slots/{open_slot}/book", SCHOOL_STUDENTS),
    Rule("POST /slots/{booking}/cancel", STUDENT | SLOT_MANAGERS),
    Rule("PUT /slots/{booking}/student-request", STUDENT, {"studentRequest": "Parking"}),
    Rule("POST /slots", SLOT_MANAGERS, SLOT | INSTRUCTOR_ID),
    Rule("PATCH /slots/{booking}", SLOT_MANAGERS, {"place": "Stationen"}),
    Rule("DELETE /slots/{open_slot}", SLOT_MANAGERS),
    Rule("POST /slots/{open_slot}/assign", SLOT_MANAGERS, {"studentId": "{student}"}),
    Rule("POST /slots/{open_slot}/assign", set(), {"studentId": "{foreign_student}"}),
    Rule("POST /slots/{booking}/release", SLOT_MANAGERS),
    Rule("PUT /slots/{past_lesson}/feedback", SLOT_MANAGERS, {"text": "Good."}),
    Rule("POST /slots/{past_lesson}/complete", SLOT_MANAGERS, {}),
    Rule(f"GET /slot-series/preview?{RECURRENCE}", SLOT_MANAGERS),
    Rule("POST /slot-series", SLOT_MANAGERS, SLOT | INSTRUCTOR_ID | {"weekCount": 2}),
    Rule("POST /schedule/cancel", SLOT_MANAGERS, DATE_RANGE | INSTRUCTOR_ID),
    # Chat and photos. The photo is in the conversation.
    Rule("GET /chats", ANY_USER),
    Rule("POST /chats", SCHOOL_STUDENTS, {"partnerId": "{instructor}"}),
    Rule("POST /chats", SCHOOL_STAFF, {"partnerId": "{student}"}),
    Rule("GET /chats/{conversation}", CHAT_PARTNERS),
    Rule("GET /chats/{conversation}/messages", CHAT_PARTNERS),
    Rule("POST /chats/{conversation}/read", CHAT_PARTNERS, {"sequence": 1}),
    Rule("POST /media", ANY_USER),
    Rule("GET /media/{photo_collection}/{photo_name}", CHAT_PARTNERS),
    Rule("HEAD /media/{photo_collection}/{photo_name}", CHAT_PARTNERS),
    # Forum
    Rule("GET /threads?category=car", ANY_USER),
    Rule("POST /threads", ANY_USER, {"category": "car", "title": "Parking", "body": "How?"}),
    Rule("GET /threads/{thread}", ANY_USER),
    Rule("GET /threads/{thread}/replies", ANY_USER),
    Rule("POST /threads/{thread}/replies", ANY_USER, {"body": "Slowly."}),
    Rule("DELETE /posts/{thread}", STUDENT),
    Rule("POST /reports", ANY_USER, {"targetId": "{trial_reply}", "reason": "spam"}),
    Rule("GET /blocks", ANY_USER),
    Rule("PUT /blocks/{trial_student}", ANY_USER),
    Rule("DELETE /blocks/{trial_student}", ANY_USER),
    # Battles, to which `student` has invited `classmate`
    Rule("GET /battles", ANY_STUDENT),
    Rule("POST /battles", ANY_STUDENT, {"username": "{trial_username}"}),
    Rule("GET /battles/{battle}", SCHOOL_STUDENTS),
    Rule("POST /battles/{invited_battle}/accept", {"classmate"}),
    Rule("POST /battles/{invited_battle}/decline", {"classmate"}),
    Rule("POST /battles/{battle}/round", SCHOOL_STUDENTS),
    Rule("PUT /battles/{battle}/answers", SCHOOL_STUDENTS, BATTLE_ANSWERS),
    Rule("POST /battles/{battle}/result", SCHOOL_STUDENTS, BATTLE_ANSWERS),
    # Last, because it deletes the photo's file, which `send_request` does not restore.
    Rule("DELETE /me", ANY_USER, {"password": TEST_PASSWORD}),
]
