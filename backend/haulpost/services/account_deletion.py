"""Closing an account, and the purge that follows.

Deleting the users row removes every row that references it, because each such foreign key cascades
or sets null. The purge adds what a cascade cannot reach.
"""

import uuid
from zoneinfo import ZoneInfo

from sqlalchemy import (
    ARRAY,
    Uuid,
    any_,
    bindparam,
    delete,
    exists,
    func,
    literal_column,
    select,
    union_all,
    update,
)

from haulpost.extensions import db
from haulpost.models.accounts import AccountStatus, User
from haulpost.models.conversations import Conversation
from haulpost.models.idempotency import IdempotencyRecord
from haulpost.models.locations import Review
from haulpost.models.meetups import Attendance, Meetup, MeetupParticipant
from haulpost.models.notifications import NotificationGroup
from haulpost.models.posts import Comment, Like, Post
from haulpost.models.reports import ContentReport, ReportStatus
from haulpost.services import auth, photo_files
from haulpost.services.account_security import require_password
from haulpost.services.conversations import delete_abandoned_conversations
from haulpost.services.friends import record_friend_counts
from haulpost.services.notifications import notify_driver
from haulpost.services.task_queue import enqueue_task
from haulpost.services.visibility import select_friend_ids
from haulpost.utils.clock import get_current_time

ORPHANED_GROUP_NAME = "Group chat"


def delete_own_account(user: User, password: str) -> None:
    require_password(user, password)
    close_account(user)


def close_account(user: User) -> None:
    """The driver is signed out and invisible at once, and the email can register again."""
    user.status = AccountStatus.DELETED
    user.email = f"{user.id}@deleted.invalid"
    auth.revoke_all_tokens(user)
    enqueue_task("purge_account", user_id=str(user.id))


def enqueue_pending_purges() -> None:
    """For the accounts whose purge has used up its retries."""
    statement = select(User.id).where(User.status == literal_column("'deleted'"))
    for user_id in db.session.scalars(statement).all():
        enqueue_task("purge_account", user_id=str(user_id))


def purge_account(user_id: uuid.UUID) -> None:
    affected_post_ids = _lock_affected_posts(user_id)
    user = db.session.get(User, user_id, with_for_update=True, populate_existing=True)
    if user is None or user.status != AccountStatus.DELETED:
        return
    friend_ids = db.session.scalars(select_friend_ids(user_id)).all()
    _delete_reports_about(user_id)
    _clear_hosted_meetups(user_id)
    _delete_stored_responses_about(user_id)
    db.session.execute(delete(User).where(User.id == user_id))
    _refresh_posts(affected_post_ids)
    record_friend_counts(*friend_ids)
    delete_abandoned_conversations()
    # Last and inside the transaction: if storage fails, the account is purged again later.
    photo_files.delete_directory(user_id)


def _lock_affected_posts(user_id: uuid.UUID) -> list[uuid.UUID]:
    """The posts that the driver liked, commented on or reported."""
    post_ids = union_all(
        select(Like.post_id).where(Like.user_id == user_id),
        select(Comment.post_id).where(Comment.author_id == user_id),
        select(ContentReport.target_id).where(ContentReport.reporter_id == user_id),
    )
    statement = select(Post.id).where(Post.id.in_(post_ids)).order_by(Post.id)
    return list(db.session.scalars(statement.with_for_update(key_share=True)))


def _delete_reports_about(user_id: uuid.UUID) -> None:
    """A report's target has no foreign key, and its reason may quote or name the driver."""
    target_ids = union_all(
        select(User.id).where(User.id == user_id),
        select(Post.id).where(Post.author_id == user_id),
        select(Comment.id).where(Comment.author_id == user_id),
        select(Comment.id).join(Post).where(Post.author_id == user_id),
        select(Review.id).where(Review.user_id == user_id),
    )
    db.session.execute(delete(ContentReport).where(ContentReport.target_id.in_(target_ids)))


def _delete_stored_responses_about(user_id: uuid.UUID) -> None:
    """The responses kept for other drivers' retries may describe this driver."""
    names_driver = IdempotencyRecord.body.bool_op("LIKE")(f"%{user_id}%".encode())
    db.session.execute(delete(IdempotencyRecord).where(names_driver))


def _clear_hosted_meetups(user_id: uuid.UUID) -> None:
    """Rename the meetups' group chats, and tell the drivers who were going."""
    meetup_ids = select(Meetup.id).where(Meetup.host_id == user_id)
    db.session.execute(
        update(Conversation)
        .where(Conversation.meetup_id.in_(meetup_ids))
        .values(name=ORPHANED_GROUP_NAME)
    )
    attendances = db.session.execute(
        select(MeetupParticipant.user_id, Meetup.starts_at, Meetup.time_zone)
        .join(Meetup)
        .where(Meetup.host_id == user_id, ~Meetup.cancelled, Meetup.starts_at > get_current_time())
        .where(MeetupParticipant.user_id != user_id, MeetupParticipant.response == Attendance.GOING)
    )
    for guest_id, starts_at, time_zone in attendances.all():
        day = f"{starts_at.astimezone(ZoneInfo(time_zone)):%A, %b %-d}"
        notify_driver(
            guest_id,
            NotificationGroup.MEETUPS,
            title=f"Your meetup on {day} is off",
            body="Its host has left Haulpost.",
            path="/meetups",
        )


def _refresh_posts(post_ids: list[uuid.UUID]) -> None:
    """A hidden post with no open report left would never reach a moderator."""
    has_open_report = exists().where(
        ContentReport.target_id == Post.id, ContentReport.status == ReportStatus.OPEN
    )
    db.session.execute(
        update(Post)
        .where(Post.id == any_(bindparam("post_ids", post_ids, ARRAY(Uuid))))
        .values(
            like_count=select(func.count()).where(Like.post_id == Post.id).scalar_subquery(),
            comment_count=select(func.count()).where(Comment.post_id == Post.id).scalar_subquery(),
            hidden=Post.hidden & has_open_report,
        )
        .execution_options(synchronize_session=False)
    )
