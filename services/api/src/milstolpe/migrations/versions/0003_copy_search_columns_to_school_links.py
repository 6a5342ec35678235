"""Copy each student's search text and sort key to their school links."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

COPY_SEARCH_COLUMNS_SQL = """
UPDATE school_links SET search_text = users.search_text, sort_key = users.sort_key
FROM users
WHERE users.id = school_links.user_id
"""


def upgrade() -> None:
    op.add_column("school_links", sa.Column("search_text", sa.Text()))
    op.add_column("school_links", sa.Column("sort_key", sa.LargeBinary()))
    op.execute(COPY_SEARCH_COLUMNS_SQL)
    op.alter_column("school_links", "search_text", nullable=False)
    op.alter_column("school_links", "sort_key", nullable=False)

    op.drop_index(op.f("ix_school_links_school_id_status"))
    op.create_index(
        op.f("ix_school_links_school_id_status_sort_key_user_id"),
        "school_links",
        ["school_id", "status", "sort_key", "user_id"],
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_school_links_school_id_status_sort_key_user_id"))
    op.create_index(
        op.f("ix_school_links_school_id_status"), "school_links", ["school_id", "status"]
    )
    op.drop_column("school_links", "sort_key")
    op.drop_column("school_links", "search_text")
