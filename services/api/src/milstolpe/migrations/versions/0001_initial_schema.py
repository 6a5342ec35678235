"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")

    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")

    op.create_table(
        "checklist_steps",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_role", sa.String(length=32), nullable=False),
        sa.Column("category", sa.String(length=32), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("title_sv", sa.Text(), nullable=False),
        sa.Column("title_en", sa.Text(), nullable=False),
        sa.Column("help_sv", sa.Text(), nullable=False),
        sa.Column("help_en", sa.Text(), nullable=False),
        sa.Column("review_status", sa.String(length=32), nullable=False),
        sa.Column("reviewer_name", sa.Text(), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_retired", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_checklist_steps")),
        sa.UniqueConstraint("category", "key", name=op.f("uq_checklist_steps_category_key")),
    )

    op.create_table(
        "content_version",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("value", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_content_version")),
    )

    op.create_table(
        "driving_steps",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("category", sa.String(length=32), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("title_sv", sa.Text(), nullable=False),
        sa.Column("title_en", sa.Text(), nullable=False),
        sa.Column("help_sv", sa.Text(), nullable=False),
        sa.Column("help_en", sa.Text(), nullable=False),
        sa.Column("review_status", sa.String(length=32), nullable=False),
        sa.Column("reviewer_name", sa.Text(), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_retired", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_driving_steps")),
        sa.UniqueConstraint("category", "key", name=op.f("uq_driving_steps_category_key")),
    )

    op.create_table(
        "editors",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_editors")),
        sa.UniqueConstraint("email", name=op.f("uq_editors_email")),
    )

    op.create_table(
        "outbox_mails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_mails")),
    )
    op.create_index(
        op.f("ix_outbox_mails_next_attempt_at"), "outbox_mails", ["next_attempt_at"], unique=False
    )

    op.create_table(
        "schools",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("town", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("opening_hours", sa.Text(), nullable=False),
        sa.Column("is_member", sa.Boolean(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("sort_key", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_schools")),
    )
    op.create_index(op.f("ix_schools_sort_key_id"), "schools", ["sort_key", "id"], unique=False)

    op.create_table(
        "throttle_counters",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_throttle_counters")),
    )

    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("username", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("role", sa.String(length=32), nullable=False),
        sa.Column("active_category", sa.String(length=32), nullable=True),
        sa.Column("locale", sa.String(length=32), nullable=False),
        sa.Column("open_slot_alerts_enabled", sa.Boolean(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("sort_key", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("username", name=op.f("uq_users_username")),
    )

    op.create_table(
        "access_grants",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("category", sa.String(length=32), nullable=False),
        sa.Column("issued_by_school_id", sa.Uuid(), nullable=False),
        sa.Column("valid_until", sa.Date(), nullable=False),
        sa.Column("buyer_note", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("redeemed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["issued_by_school_id"],
            ["schools.id"],
            name=op.f("fk_access_grants_issued_by_school_id"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_access_grants_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_access_grants")),
        sa.UniqueConstraint("code", name=op.f("uq_access_grants_code")),
    )
    op.create_index(
        op.f("ix_access_grants_issued_by_school_id_created_at_id"),
        "access_grants",
        ["issued_by_school_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_access_grants_user_id"), "access_grants", ["user_id"], unique=False)

    op.create_table(
        "attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.String(length=32), nullable=False),
        sa.Column("category", sa.String(length=32), nullable=False),
        sa.Column("question_ids", postgresql.JSONB(), nullable=False),
        sa.Column("answers", postgresql.JSONB(), nullable=False),
        sa.Column("correctness", postgresql.JSONB(), nullable=False),
        sa.Column("chapter_ids", postgresql.JSONB(), nullable=False),
        sa.Column("subject_areas", postgresql.JSONB(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("time_limit_min", sa.Integer(), nullable=True),
        sa.Column("score", sa.Integer(), nullable=False),
        sa.Column("passed", sa.Boolean(), nullable=True),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_attempts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attempts")),
    )
    op.create_index(
        op.f("ix_attempts_user_id_finished_at_id"),
        "attempts",
        ["user_id", "finished_at", "id"],
        unique=False,
    )

    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)

    op.create_table(
        "battles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("challenger_id", sa.Uuid(), nullable=True),
        sa.Column("opponent_id", sa.Uuid(), nullable=True),
        sa.Column("category", sa.String(length=32), nullable=False),
        sa.Column("question_ids", postgresql.JSONB(), nullable=False),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("is_declined", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["challenger_id"],
            ["users.id"],
            name=op.f("fk_battles_challenger_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["opponent_id"], ["users.id"], name=op.f("fk_battles_opponent_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_battles")),
    )
    op.create_index(op.f("ix_battles_challenger_id"), "battles", ["challenger_id"], unique=False)
    op.create_index(op.f("ix_battles_opponent_id"), "battles", ["opponent_id"], unique=False)
    op.create_index(
        op.f("ix_battles_status_expires_at"), "battles", ["status", "expires_at"], unique=False
    )

    op.create_table(
        "chat_conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("instructor_id", sa.Uuid(), nullable=False),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("student_read_sequence", sa.Integer(), nullable=False),
        sa.Column("instructor_read_sequence", sa.Integer(), nullable=False),
        sa.Column("last_activity_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["instructor_id"],
            ["users.id"],
            name=op.f("fk_chat_conversations_instructor_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["student_id"],
            ["users.id"],
            name=op.f("fk_chat_conversations_student_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_conversations")),
        sa.UniqueConstraint(
            "student_id",
            "instructor_id",
            name=op.f("uq_chat_conversations_student_id_instructor_id"),
        ),
    )
    op.create_index(
        op.f("ix_chat_conversations_instructor_id_last_activity_at_id"),
        "chat_conversations",
        ["instructor_id", "last_activity_at", "id"],
        unique=False,
    )

    op.create_table(
        "checklist_progress",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("step_id", sa.Uuid(), nullable=False),
        sa.Column("done_by", sa.Uuid(), nullable=True),
        sa.Column("done_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["done_by"],
            ["users.id"],
            name=op.f("fk_checklist_progress_done_by"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["step_id"], ["checklist_steps.id"], name=op.f("fk_checklist_progress_step_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_checklist_progress_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "step_id", name=op.f("pk_checklist_progress")),
    )
    op.create_index(
        op.f("ix_checklist_progress_done_by"), "checklist_progress", ["done_by"], unique=False
    )

    op.create_table(
        "editor_auth_sessions",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("editor_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["editor_id"],
            ["editors.id"],
            name=op.f("fk_editor_auth_sessions_editor_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_editor_auth_sessions")),
    )
    op.create_index(
        op.f("ix_editor_auth_sessions_editor_id"),
        "editor_auth_sessions",
        ["editor_id"],
        unique=False,
    )

    op.create_table(
        "forum_suspensions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_forum_suspensions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_forum_suspensions")),
    )

    op.create_table(
        "lesson_slots",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("instructor_id", sa.Uuid(), nullable=True),
        sa.Column("category", sa.String(length=32), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("place", sa.Text(), nullable=False),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=True),
        sa.Column("student_request", sa.Text(), nullable=False),
        sa.Column("is_no_show", sa.Boolean(), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.column("instructor_id"), "="),
            (sa.literal_column("tstzrange(starts_at, ends_at)"), "&&"),
            where=sa.text("status <> 'cancelled'"),
            using="gist",
            name="ex_lesson_slots_instructor_id_overlap",
        ),
        postgresql.ExcludeConstraint(
            (sa.column("student_id"), "="),
            (sa.literal_column("tstzrange(starts_at, ends_at)"), "&&"),
            where=sa.text("status <> 'cancelled'"),
            using="gist",
            name="ex_lesson_slots_student_id_overlap",
        ),
        sa.CheckConstraint("starts_at < ends_at", name=op.f("ck_lesson_slots_positive_duration")),
        sa.ForeignKeyConstraint(
            ["instructor_id"],
            ["users.id"],
            name=op.f("fk_lesson_slots_instructor_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_lesson_slots_school_id")
        ),
        sa.ForeignKeyConstraint(
            ["student_id"],
            ["users.id"],
            name=op.f("fk_lesson_slots_student_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_lesson_slots")),
    )
    op.create_index(
        op.f("ix_lesson_slots_instructor_id_starts_at_id"),
        "lesson_slots",
        ["instructor_id", "starts_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_lesson_slots_school_id_instructor_id_starts_at"),
        "lesson_slots",
        ["school_id", "instructor_id", "starts_at"],
        unique=False,
        postgresql_where=sa.text("status = 'booked'"),
    )
    op.create_index(
        op.f("ix_lesson_slots_school_id_starts_at_id"),
        "lesson_slots",
        ["school_id", "starts_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_lesson_slots_school_id_status_starts_at_id"),
        "lesson_slots",
        ["school_id", "status", "starts_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_lesson_slots_student_id_starts_at_id"),
        "lesson_slots",
        ["student_id", "starts_at", "id"],
        unique=False,
    )

    op.create_table(
        "media_assets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(length=32), nullable=False),
        sa.Column("path", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("byte_size", sa.Integer(), nullable=False),
        sa.Column("duration_sec", sa.Integer(), nullable=True),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_media_assets_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media_assets")),
        sa.UniqueConstraint("path", name=op.f("uq_media_assets_path")),
    )
    op.create_index(op.f("ix_media_assets_owner_id"), "media_assets", ["owner_id"], unique=False)

    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(length=32), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("school_name", sa.Text(), nullable=True),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("previous_starts_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_actor_id"), "notifications", ["actor_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )

    op.create_table(
        "password_reset_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_password_reset_codes_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_password_reset_codes")),
    )

    op.create_table(
        "private_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("category", sa.String(length=32), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("supervisor_name", sa.Text(), nullable=False),
        sa.Column("route_note", sa.Text(), nullable=False),
        sa.Column("focus_step_ids", postgresql.JSONB(), nullable=False),
        sa.Column("done", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_private_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_private_sessions")),
    )
    op.create_index(
        op.f("ix_private_sessions_user_id_date_id"),
        "private_sessions",
        ["user_id", "date", "id"],
        unique=False,
    )

    op.create_table(
        "school_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_school_links_school_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_school_links_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_school_links")),
    )
    op.create_index(
        op.f("ix_school_links_school_id_created_at_id"),
        "school_links",
        ["school_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_school_links_school_id_status"),
        "school_links",
        ["school_id", "status"],
        unique=False,
    )
    op.create_index(op.f("ix_school_links_user_id"), "school_links", ["user_id"], unique=False)
    op.create_index(
        "uq_school_links_current_user_id",
        "school_links",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("status <> 'ended'"),
    )

    op.create_table(
        "self_assessments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("driving_step_id", sa.Uuid(), nullable=False),
        sa.Column("student_rating", sa.Integer(), nullable=True),
        sa.Column("instructor_rating", sa.Integer(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "instructor_rating BETWEEN 1 AND 5", name=op.f("ck_self_assessments_instructor_rating")
        ),
        sa.CheckConstraint(
            "student_rating BETWEEN 1 AND 5", name=op.f("ck_self_assessments_student_rating")
        ),
        sa.ForeignKeyConstraint(
            ["driving_step_id"],
            ["driving_steps.id"],
            name=op.f("fk_self_assessments_driving_step_id"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_self_assessments_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_self_assessments")),
        sa.UniqueConstraint(
            "user_id", "driving_step_id", name=op.f("uq_self_assessments_user_id_driving_step_id")
        ),
    )

    op.create_table(
        "staff_invitations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("role", sa.String(length=32), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_staff_invitations_school_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_staff_invitations")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_staff_invitations_code_hash")),
        sa.UniqueConstraint(
            "school_id", "email", name=op.f("uq_staff_invitations_school_id_email")
        ),
    )

    op.create_table(
        "staff_members",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_staff_members_school_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_staff_members_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_staff_members")),
    )
    op.create_index(
        op.f("ix_staff_members_school_id"), "staff_members", ["school_id"], unique=False
    )

    op.create_table(
        "user_blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["users.id"], name=op.f("fk_user_blocks_blocked_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["users.id"], name=op.f("fk_user_blocks_blocker_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_user_blocks")),
    )
    op.create_index(op.f("ix_user_blocks_blocked_id"), "user_blocks", ["blocked_id"], unique=False)

    op.create_table(
        "battle_rounds",
        sa.Column("battle_id", sa.Uuid(), nullable=False),
        sa.Column("side", sa.String(length=32), nullable=False),
        sa.Column("answers", postgresql.JSONB(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("score", sa.Integer(), nullable=True),
        sa.Column("duration_ms", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["battle_id"],
            ["battles.id"],
            name=op.f("fk_battle_rounds_battle_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("battle_id", "side", name=op.f("pk_battle_rounds")),
    )

    op.create_table(
        "chapters",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("subject_area", sa.String(length=32), nullable=False),
        sa.Column("categories", postgresql.JSONB(), nullable=False),
        sa.Column("is_free", sa.Boolean(), nullable=False),
        sa.Column("icon_path", sa.Text(), nullable=False),
        sa.Column("title_sv", sa.Text(), nullable=False),
        sa.Column("title_en", sa.Text(), nullable=False),
        sa.Column("review_status", sa.String(length=32), nullable=False),
        sa.Column("reviewer_name", sa.Text(), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_retired", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["icon_path"], ["media_assets.path"], name=op.f("fk_chapters_icon_path")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chapters")),
        sa.UniqueConstraint("key", name=op.f("uq_chapters_key")),
    )

    op.create_table(
        "chat_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("photo_path", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["chat_conversations.id"],
            name=op.f("fk_chat_messages_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["photo_path"], ["media_assets.path"], name=op.f("fk_chat_messages_photo_path")
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["users.id"], name=op.f("fk_chat_messages_sender_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_messages")),
        sa.UniqueConstraint(
            "conversation_id", "sequence", name=op.f("uq_chat_messages_conversation_id_sequence")
        ),
        sa.UniqueConstraint(
            "sender_id",
            "conversation_id",
            "client_id",
            name=op.f("uq_chat_messages_sender_id_conversation_id_client_id"),
        ),
    )
    op.create_index(
        op.f("ix_chat_messages_photo_path"), "chat_messages", ["photo_path"], unique=False
    )

    op.create_table(
        "forum_posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(length=32), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("hidden", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("category", sa.String(length=32), nullable=True),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("photo_path", sa.Text(), nullable=True),
        sa.Column("search_text", sa.Text(), nullable=True),
        sa.Column("last_activity_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("thread_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_forum_posts_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["photo_path"],
            ["media_assets.path"],
            name=op.f("fk_forum_posts_photo_path"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["forum_posts.id"],
            name=op.f("fk_forum_posts_thread_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_forum_posts")),
    )
    op.create_index(
        op.f("ix_forum_posts_author_id_created_at"),
        "forum_posts",
        ["author_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_forum_posts_category_last_activity_at_id"),
        "forum_posts",
        ["category", "last_activity_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_forum_posts_hidden"),
        "forum_posts",
        ["hidden"],
        unique=False,
        postgresql_where=sa.text("hidden"),
    )
    op.create_index(op.f("ix_forum_posts_photo_path"), "forum_posts", ["photo_path"], unique=False)
    op.create_index(
        op.f("ix_forum_posts_search_text"),
        "forum_posts",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_forum_posts_thread_id_created_at_id"),
        "forum_posts",
        ["thread_id", "created_at", "id"],
        unique=False,
    )

    op.create_table(
        "lesson_cancellations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("slot_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("cancelled_by_id", sa.Uuid(), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["cancelled_by_id"],
            ["users.id"],
            name=op.f("fk_lesson_cancellations_cancelled_by_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["slot_id"],
            ["lesson_slots.id"],
            name=op.f("fk_lesson_cancellations_slot_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["student_id"],
            ["users.id"],
            name=op.f("fk_lesson_cancellations_student_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_lesson_cancellations")),
    )
    op.create_index(
        op.f("ix_lesson_cancellations_cancelled_by_id"),
        "lesson_cancellations",
        ["cancelled_by_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_lesson_cancellations_slot_id"), "lesson_cancellations", ["slot_id"], unique=False
    )
    op.create_index(
        op.f("ix_lesson_cancellations_student_id"),
        "lesson_cancellations",
        ["student_id"],
        unique=False,
    )

    op.create_table(
        "lesson_feedback",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("slot_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("focus_step_ids", postgresql.JSONB(), nullable=False),
        sa.Column("next_plan", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["slot_id"],
            ["lesson_slots.id"],
            name=op.f("fk_lesson_feedback_slot_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_lesson_feedback")),
        sa.UniqueConstraint("slot_id", name=op.f("uq_lesson_feedback_slot_id")),
    )

    op.create_table(
        "priority_rounds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("level", sa.Integer(), nullable=False),
        sa.Column("background_path", sa.Text(), nullable=False),
        sa.Column("road_users", postgresql.JSONB(), nullable=False),
        sa.Column("answer_ids", postgresql.JSONB(), nullable=False),
        sa.Column("explanation_sv", sa.Text(), nullable=False),
        sa.Column("explanation_en", sa.Text(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("review_status", sa.String(length=32), nullable=False),
        sa.Column("reviewer_name", sa.Text(), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_retired", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["background_path"],
            ["media_assets.path"],
            name=op.f("fk_priority_rounds_background_path"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_priority_rounds")),
        sa.UniqueConstraint("key", name=op.f("uq_priority_rounds_key")),
    )

    op.create_table(
        "road_signs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("group", sa.String(length=32), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("name_sv", sa.Text(), nullable=False),
        sa.Column("name_en", sa.Text(), nullable=False),
        sa.Column("meaning_sv", sa.Text(), nullable=False),
        sa.Column("meaning_en", sa.Text(), nullable=False),
        sa.Column("image_path", sa.Text(), nullable=False),
        sa.Column("audio_path_sv", sa.Text(), nullable=True),
        sa.Column("audio_path_en", sa.Text(), nullable=True),
        sa.Column("review_status", sa.String(length=32), nullable=False),
        sa.Column("reviewer_name", sa.Text(), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_retired", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["audio_path_en"], ["media_assets.path"], name=op.f("fk_road_signs_audio_path_en")
        ),
        sa.ForeignKeyConstraint(
            ["audio_path_sv"], ["media_assets.path"], name=op.f("fk_road_signs_audio_path_sv")
        ),
        sa.ForeignKeyConstraint(
            ["image_path"], ["media_assets.path"], name=op.f("fk_road_signs_image_path")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_road_signs")),
        sa.UniqueConstraint("code", name=op.f("uq_road_signs_code")),
    )

    op.create_table(
        "chapter_completions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("chapter_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["chapter_id"], ["chapters.id"], name=op.f("fk_chapter_completions_chapter_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_chapter_completions_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "chapter_id", name=op.f("pk_chapter_completions")),
    )

    op.create_table(
        "exercises",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("chapter_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(length=32), nullable=False),
        sa.Column("prompt_sv", sa.Text(), nullable=False),
        sa.Column("prompt_en", sa.Text(), nullable=False),
        sa.Column("explanation_sv", sa.Text(), nullable=False),
        sa.Column("explanation_en", sa.Text(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("image_path", sa.Text(), nullable=True),
        sa.Column("audio_path_sv", sa.Text(), nullable=True),
        sa.Column("audio_path_en", sa.Text(), nullable=True),
        sa.Column("tap_areas", postgresql.JSONB(), nullable=False),
        sa.Column("answer_ids", postgresql.JSONB(), nullable=False),
        sa.Column("steps_sv", postgresql.JSONB(), nullable=False),
        sa.Column("steps_en", postgresql.JSONB(), nullable=False),
        sa.Column("pairs", postgresql.JSONB(), nullable=False),
        sa.Column("review_status", sa.String(length=32), nullable=False),
        sa.Column("reviewer_name", sa.Text(), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_retired", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["audio_path_en"], ["media_assets.path"], name=op.f("fk_exercises_audio_path_en")
        ),
        sa.ForeignKeyConstraint(
            ["audio_path_sv"], ["media_assets.path"], name=op.f("fk_exercises_audio_path_sv")
        ),
        sa.ForeignKeyConstraint(
            ["chapter_id"], ["chapters.id"], name=op.f("fk_exercises_chapter_id")
        ),
        sa.ForeignKeyConstraint(
            ["image_path"], ["media_assets.path"], name=op.f("fk_exercises_image_path")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_exercises")),
        sa.UniqueConstraint("key", name=op.f("uq_exercises_key")),
    )

    op.create_table(
        "films",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("chapter_id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("title_sv", sa.Text(), nullable=False),
        sa.Column("title_en", sa.Text(), nullable=False),
        sa.Column("video_path", sa.Text(), nullable=False),
        sa.Column("poster_path", sa.Text(), nullable=False),
        sa.Column("duration_sec", sa.Integer(), nullable=False),
        sa.Column("captions", postgresql.JSONB(), nullable=False),
        sa.Column("review_status", sa.String(length=32), nullable=False),
        sa.Column("reviewer_name", sa.Text(), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_retired", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["chapter_id"], ["chapters.id"], name=op.f("fk_films_chapter_id")),
        sa.ForeignKeyConstraint(
            ["poster_path"], ["media_assets.path"], name=op.f("fk_films_poster_path")
        ),
        sa.ForeignKeyConstraint(
            ["video_path"], ["media_assets.path"], name=op.f("fk_films_video_path")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_films")),
        sa.UniqueConstraint("key", name=op.f("uq_films_key")),
    )

    op.create_table(
        "post_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["reporter_id"],
            ["users.id"],
            name=op.f("fk_post_reports_reporter_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["target_id"],
            ["forum_posts.id"],
            name=op.f("fk_post_reports_target_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_post_reports")),
        sa.UniqueConstraint(
            "target_id", "reporter_id", name=op.f("uq_post_reports_target_id_reporter_id")
        ),
    )
    op.create_index(
        op.f("ix_post_reports_reporter_id"), "post_reports", ["reporter_id"], unique=False
    )
    op.create_index(
        op.f("ix_post_reports_resolved_at"), "post_reports", ["resolved_at"], unique=False
    )

    op.create_table(
        "questions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("is_latest_version", sa.Boolean(), nullable=False),
        sa.Column("chapter_id", sa.Uuid(), nullable=False),
        sa.Column("categories", postgresql.JSONB(), nullable=False),
        sa.Column("is_free", sa.Boolean(), nullable=False),
        sa.Column("text_sv", sa.Text(), nullable=False),
        sa.Column("text_en", sa.Text(), nullable=False),
        sa.Column("options_sv", postgresql.JSONB(), nullable=False),
        sa.Column("options_en", postgresql.JSONB(), nullable=False),
        sa.Column("correct_index", sa.Integer(), nullable=False),
        sa.Column("explanation_sv", sa.Text(), nullable=False),
        sa.Column("explanation_en", sa.Text(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("image_path", sa.Text(), nullable=True),
        sa.Column("audio_path_sv", sa.Text(), nullable=True),
        sa.Column("audio_path_en", sa.Text(), nullable=True),
        sa.Column("review_status", sa.String(length=32), nullable=False),
        sa.Column("reviewer_name", sa.Text(), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_retired", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "is_latest_version OR is_retired", name=op.f("ck_questions_old_version_is_retired")
        ),
        sa.ForeignKeyConstraint(
            ["audio_path_en"], ["media_assets.path"], name=op.f("fk_questions_audio_path_en")
        ),
        sa.ForeignKeyConstraint(
            ["audio_path_sv"], ["media_assets.path"], name=op.f("fk_questions_audio_path_sv")
        ),
        sa.ForeignKeyConstraint(
            ["chapter_id"], ["chapters.id"], name=op.f("fk_questions_chapter_id")
        ),
        sa.ForeignKeyConstraint(
            ["image_path"], ["media_assets.path"], name=op.f("fk_questions_image_path")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_questions")),
        sa.UniqueConstraint("key", "version", name=op.f("uq_questions_key_version")),
    )
    op.create_index(op.f("ix_questions_chapter_id"), "questions", ["chapter_id"], unique=False)

    op.create_table(
        "chapter_blocks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("chapter_id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("type", sa.String(length=32), nullable=False),
        sa.Column("categories", postgresql.JSONB(), nullable=False),
        sa.Column("heading_sv", sa.Text(), nullable=True),
        sa.Column("heading_en", sa.Text(), nullable=True),
        sa.Column("style", sa.String(length=32), nullable=False),
        sa.Column("body_sv", sa.Text(), nullable=True),
        sa.Column("body_en", sa.Text(), nullable=True),
        sa.Column("image_path", sa.Text(), nullable=True),
        sa.Column("caption_sv", sa.Text(), nullable=True),
        sa.Column("caption_en", sa.Text(), nullable=True),
        sa.Column("audio_path_sv", sa.Text(), nullable=True),
        sa.Column("audio_path_en", sa.Text(), nullable=True),
        sa.Column("source", sa.Text(), nullable=True),
        sa.Column("steps", postgresql.JSONB(), nullable=False),
        sa.Column("film_id", sa.Uuid(), nullable=True),
        sa.Column("exercise_id", sa.Uuid(), nullable=True),
        sa.Column("game", sa.String(length=32), nullable=True),
        sa.ForeignKeyConstraint(
            ["audio_path_en"], ["media_assets.path"], name=op.f("fk_chapter_blocks_audio_path_en")
        ),
        sa.ForeignKeyConstraint(
            ["audio_path_sv"], ["media_assets.path"], name=op.f("fk_chapter_blocks_audio_path_sv")
        ),
        sa.ForeignKeyConstraint(
            ["chapter_id"], ["chapters.id"], name=op.f("fk_chapter_blocks_chapter_id")
        ),
        sa.ForeignKeyConstraint(
            ["exercise_id"], ["exercises.id"], name=op.f("fk_chapter_blocks_exercise_id")
        ),
        sa.ForeignKeyConstraint(["film_id"], ["films.id"], name=op.f("fk_chapter_blocks_film_id")),
        sa.ForeignKeyConstraint(
            ["image_path"], ["media_assets.path"], name=op.f("fk_chapter_blocks_image_path")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chapter_blocks")),
    )
    op.create_index(
        op.f("ix_chapter_blocks_chapter_id"), "chapter_blocks", ["chapter_id"], unique=False
    )

    op.create_table(
        "question_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["question_id"], ["questions.id"], name=op.f("fk_question_reports_question_id")
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"],
            ["users.id"],
            name=op.f("fk_question_reports_reporter_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_question_reports")),
    )
    op.create_index(
        op.f("ix_question_reports_question_id"), "question_reports", ["question_id"], unique=False
    )
    op.create_index(
        op.f("ix_question_reports_reporter_id"), "question_reports", ["reporter_id"], unique=False
    )


def downgrade() -> None:
    op.drop_table("question_reports")
    op.drop_table("chapter_blocks")
    op.drop_table("questions")
    op.drop_table("post_reports")
    op.drop_table("films")
    op.drop_table("exercises")
    op.drop_table("chapter_completions")
    op.drop_table("road_signs")
    op.drop_table("priority_rounds")
    op.drop_table("lesson_feedback")
    op.drop_table("lesson_cancellations")
    op.drop_table("forum_posts")
    op.drop_table("chat_messages")
    op.drop_table("chapters")
    op.drop_table("battle_rounds")
    op.drop_table("user_blocks")
    op.drop_table("staff_members")
    op.drop_table("staff_invitations")
    op.drop_table("self_assessments")
    op.drop_table("school_links")
    op.drop_table("private_sessions")
    op.drop_table("password_reset_codes")
    op.drop_table("notifications")
    op.drop_table("media_assets")
    op.drop_table("lesson_slots")
    op.drop_table("forum_suspensions")
    op.drop_table("editor_auth_sessions")
    op.drop_table("checklist_progress")
    op.drop_table("chat_conversations")
    op.drop_table("battles")
    op.drop_table("auth_sessions")
    op.drop_table("attempts")
    op.drop_table("access_grants")
    op.drop_table("users")
    op.drop_table("throttle_counters")
    op.drop_table("schools")
    op.drop_table("outbox_mails")
    op.drop_table("editors")
    op.drop_table("driving_steps")
    op.drop_table("content_version")
    op.drop_table("checklist_steps")
