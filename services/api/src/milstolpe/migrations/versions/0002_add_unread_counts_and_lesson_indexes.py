"""Store each conversation's unread counts, and index lessons for the student lists."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

COUNT_UNREAD_MESSAGES_SQL = """
UPDATE chat_conversations AS conversation SET
    student_unread_count = (
        SELECT count(*) FROM chat_messages
        WHERE conversation_id = conversation.id
            AND sequence > student_read_sequence
            AND sender_id = instructor_id
    ),
    instructor_unread_count = (
        SELECT count(*) FROM chat_messages
        WHERE conversation_id = conversation.id
            AND sequence > instructor_read_sequence
            AND sender_id = student_id
    )
"""


def upgrade() -> None:
    for column_name in ("student_unread_count", "instructor_unread_count"):
        op.add_column(
            "chat_conversations",
            sa.Column(column_name, sa.Integer(), server_default="0", nullable=False),
        )
    op.execute(COUNT_UNREAD_MESSAGES_SQL)

    op.create_index(
        op.f("ix_lesson_slots_instructor_id_school_id_student_id"),
        "lesson_slots",
        ["instructor_id", "school_id", "student_id"],
        postgresql_where=sa.text("status <> 'cancelled'"),
    )
    op.create_index(
        op.f("ix_lesson_slots_student_id_school_id_category_starts_at"),
        "lesson_slots",
        ["student_id", "school_id", "category", "starts_at"],
        postgresql_include=["status", "is_no_show", "id"],
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_lesson_slots_student_id_school_id_category_starts_at"))
    op.drop_index(op.f("ix_lesson_slots_instructor_id_school_id_student_id"))
    op.drop_column("chat_conversations", "instructor_unread_count")
    op.drop_column("chat_conversations", "student_unread_count")
