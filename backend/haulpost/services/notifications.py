"""The notification inbox, and the pushes that announce its items."""

import uuid
from collections.abc import Iterable
from datetime import datetime, timedelta

from sqlalchemy import Select, delete, func, or_, select, update

from haulpost.extensions import db
from haulpost.models.accounts import AccountStatus, User
from haulpost.models.notifications import Notification, NotificationGroup
from haulpost.providers import get_providers
from haulpost.schemas.common import PageQuery
from haulpost.schemas.notifications import NotificationPage, UnreadCountResponse
from haulpost.services.pagination import load_page_by_time
from haulpost.services.task_queue import enqueue_task
from haulpost.services.visibility import build_visibility_condition
from haulpost.utils.clock import get_current_time

MAX_BODY_LENGTH = 160
MAX_UNREAD_COUNT = 100
RETENTION = timedelta(days=90)


def notify_driver(
    user_id: uuid.UUID,
    group: NotificationGroup,
    *,
    title: str,
    body: str,
    path: str,
    actor_id: uuid.UUID | None = None,
    subject_id: uuid.UUID | None = None,
) -> None:
    """Add an inbox item and queue its push, both in the current transaction."""
    db.session.add(
        Notification(
            user_id=user_id,
            group=group,
            title=title,
            body=_shorten_body(body),
            path=path,
            actor_id=actor_id,
            subject_id=subject_id,
        )
    )
    queue_push(user_id, group, title=title, body=body, path=path)


def queue_push(
    user_id: uuid.UUID, group: NotificationGroup, *, title: str, body: str, path: str
) -> None:
    if get_providers().push is not None:
        enqueue_task(
            "send_push",
            user_id=str(user_id),
            group=group.value,
            title=title,
            body=_shorten_body(body),
            path=path,
        )


def send_push(user_id: uuid.UUID, group: str, title: str, body: str, path: str) -> None:
    push_sender = get_providers().push
    user = db.session.get(User, user_id)
    is_reachable = user is not None and user.status == AccountStatus.ACTIVE
    if push_sender and user and is_reachable and group not in user.muted_notification_groups:
        push_sender.send(user_id, title, body, {"path": path})


def list_notifications(user: User, query: PageQuery) -> NotificationPage:
    page = load_page_by_time(_select_visible_notifications(user), Notification, query)
    return NotificationPage.model_validate(page)


def count_unread_notifications(user: User) -> UnreadCountResponse:
    unread = (
        _select_visible_notifications(user).where(~Notification.is_read).limit(MAX_UNREAD_COUNT)
    )
    count = db.session.execute(select(func.count()).select_from(unread.subquery())).scalar_one()
    return UnreadCountResponse(unread_count=count)


def mark_notifications_read(user: User, until: datetime) -> UnreadCountResponse:
    db.session.execute(
        update(Notification)
        .where(Notification.user_id == user.id, ~Notification.is_read)
        .where(Notification.created_at <= until)
        .values(is_read=True)
    )
    return count_unread_notifications(user)


def delete_notifications_about(subject_ids: Iterable[uuid.UUID] | Select[uuid.UUID]) -> None:
    db.session.execute(delete(Notification).where(Notification.subject_id.in_(subject_ids)))


def delete_expired_notifications() -> None:
    cutoff = get_current_time() - RETENTION
    db.session.execute(delete(Notification).where(Notification.created_at < cutoff))


def _select_visible_notifications(user: User) -> Select[Notification]:
    return (
        select(Notification)
        .outerjoin(User, User.id == Notification.actor_id)
        .where(Notification.user_id == user.id)
        .where(or_(Notification.actor_id.is_(None), build_visibility_condition(user.id)))
    )


def _shorten_body(body: str) -> str:
    return body if len(body) <= MAX_BODY_LENGTH else body[: MAX_BODY_LENGTH - 1] + "…"
