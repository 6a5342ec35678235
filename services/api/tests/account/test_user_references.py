"""A new table that refers to users fails here until deletion and export handle it."""

import pytest

from milstolpe.core.models import Base
from milstolpe.modules.account.export_sections import EXPORT_SECTIONS, USER_COLUMNS_WITHOUT_SECTION
from milstolpe.modules.users.models import User

# The rows that outlive the account. `deletion_service` must clear any personal text in them.
ANONYMIZED_COLUMN_NAMES = {
    "access_grants.user_id",
    "battles.challenger_id",
    "battles.opponent_id",
    "checklist_progress.done_by",
    "forum_posts.author_id",
    "lesson_cancellations.cancelled_by_id",
    "lesson_slots.instructor_id",
    "lesson_slots.student_id",
    "notifications.actor_id",
}

USER_FOREIGN_KEYS = {
    str(foreign_key.parent): foreign_key
    for table in Base.metadata.sorted_tables
    for foreign_key in table.foreign_keys
    if foreign_key.references(User.__table__)
}

pytestmark = pytest.mark.parametrize("column_name", sorted(USER_FOREIGN_KEYS))


def test_deletion_removes_or_anonymizes_the_row(column_name):
    expected_rule = "SET NULL" if column_name in ANONYMIZED_COLUMN_NAMES else "CASCADE"

    assert USER_FOREIGN_KEYS[column_name].ondelete == expected_rule


def test_export_includes_or_explicitly_omits_the_row(column_name):
    exported_columns = [column for section in EXPORT_SECTIONS for column in section.owner_columns]
    listed_columns = exported_columns + USER_COLUMNS_WITHOUT_SECTION

    assert column_name in [str(column.expression) for column in listed_columns]
