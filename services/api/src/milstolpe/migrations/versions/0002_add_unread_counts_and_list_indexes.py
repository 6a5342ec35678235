"""Store each conversation's unread counts, and add indexes for large schools."""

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
    op.drop_index(op.f("ix_lesson_slots_school_id_status_starts_at_id"))
    op.create_index(
        op.f("ix_lesson_slots_school_id_status_starts_at_id"),
        "lesson_slots",
        ["school_id", "status", "starts_at", "id"],
        postgresql_include=["category"],
    )
    op.create_index(
        op.f("ix_users_id_active_category"),
        "users",
        ["id", "active_category"],
        postgresql_where=sa.text("open_slot_alerts_enabled"),
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_users_id_active_category"))
    op.drop_index(op.f("ix_lesson_slots_school_id_status_starts_at_id"))
    op.create_index(
        op.f("ix_lesson_slots_school_id_status_starts_at_id"),
        "lesson_slots",
        ["school_id", "status", "starts_at", "id"],
    )
    op.drop_index(op.f("ix_lesson_slots_student_id_school_id_category_starts_at"))
    op.drop_index(op.f("ix_lesson_slots_instructor_id_school_id_student_id"))
    op.drop_column("chat_conversations", "instructor_unread_count")
    op.drop_column("chat_conversations", "student_unread_count")
