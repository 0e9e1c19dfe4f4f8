import uuid
from datetime import datetime

from pydantic import AwareDatetime

from haulpost.models.notifications import NotificationGroup
from haulpost.schemas.common import ApiModel, Page, RequestModel


class NotificationResponse(ApiModel):
    id: uuid.UUID
    group: NotificationGroup
    title: str
    body: str
    path: str
    is_read: bool
    created_at: datetime


class NotificationPage(Page[NotificationResponse]):
    pass


class UnreadCountResponse(ApiModel):
    unread_count: int


class NotificationsReadRequest(RequestModel):
    """Marks the notifications up to the newest one that the driver saw."""

    until: AwareDatetime
