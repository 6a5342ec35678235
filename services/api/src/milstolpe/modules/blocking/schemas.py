from datetime import datetime
from uuid import UUID

from milstolpe.core.pagination import Page
from milstolpe.core.schemas import ApiModel


class UserBlockRead(ApiModel):
    blocked_id: UUID
    username: str
    created_at: datetime


class UserBlockPage(Page[UserBlockRead]):
    pass
