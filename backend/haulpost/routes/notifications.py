from apiflask import APIBlueprint

from haulpost.middleware.authentication import get_current_user
from haulpost.schemas.common import PageQuery
from haulpost.schemas.notifications import (
    NotificationPage,
    NotificationsReadRequest,
    UnreadCountResponse,
)
from haulpost.services import notifications

blueprint = APIBlueprint("notifications", __name__, url_prefix="/notifications")


@blueprint.get("")
@blueprint.input(PageQuery, location="query")
@blueprint.output(NotificationPage)
def list_notifications(query_data: PageQuery) -> NotificationPage:
    return notifications.list_notifications(get_current_user(), query_data)


@blueprint.get("/unread-count")
@blueprint.output(UnreadCountResponse)
def count_unread_notifications() -> UnreadCountResponse:
    """Counts up to 100."""
    return notifications.count_unread_notifications(get_current_user())


@blueprint.post("/read")
@blueprint.input(NotificationsReadRequest)
@blueprint.output(UnreadCountResponse)
def mark_notifications_read(json_data: NotificationsReadRequest) -> UnreadCountResponse:
    return notifications.mark_notifications_read(get_current_user(), json_data.until)
