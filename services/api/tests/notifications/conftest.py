from uuid import uuid4

import pytest

from milstolpe.modules.notifications import service as notification_service
from milstolpe.modules.notifications.models import NotificationKind


@pytest.fixture
def notify_user(run_in_transaction, instructor):
    """Notify a user on behalf of `instructor`, and return the new subject id."""

    async def notify_user(user):
        subject_id = uuid4()
        await run_in_transaction(
            notification_service.notify_users,
            user_ids=[user.id],
            kind=NotificationKind.LESSON_FEEDBACK,
            subject_id=subject_id,
            actor_id=instructor.id,
        )
        return str(subject_id)

    return notify_user
