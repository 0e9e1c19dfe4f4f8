"""A decision closes every open report of its target."""

import uuid
from collections.abc import Callable
from dataclasses import dataclass
from functools import partial

from sqlalchemy import select, update

from haulpost.errors import ConflictError, InvalidInputError
from haulpost.extensions import db
from haulpost.models.accounts import User
from haulpost.models.locations import Location, Review
from haulpost.models.moderation import ActionKind, ActionTargetType
from haulpost.models.notifications import NotificationGroup
from haulpost.models.points import PointKind
from haulpost.models.posts import Comment, Post
from haulpost.models.reports import ContentReport, ReportStatus, ReportTargetType
from haulpost.schemas.accounts import ProfileUpdateRequest
from haulpost.services import accounts, comments, points, posts
from haulpost.services.moderation.log import record_action
from haulpost.services.moderation.suspensions import suspend_driver
from haulpost.services.notifications import notify_driver
from haulpost.utils.clock import get_current_time

CLEARED_PROFILE = ProfileUpdateRequest(display_name="Driver", avatar_photo_id=None)
REMOVAL_TITLES = {
    ReportTargetType.POST: "Your post was removed",
    ReportTargetType.COMMENT: "Your comment was removed",
    ReportTargetType.REVIEW: "Your review was removed",
    ReportTargetType.USER: "Your name and photo were removed",
}


@dataclass(frozen=True)
class Target:
    remove: Callable[[], object]
    restore: Callable[[], object] = lambda: None
    driver_id: uuid.UUID | None = None
    name: str | None = None


def decide_reports(moderator: User, target_id: uuid.UUID, kind: ActionKind) -> None:
    """Of two simultaneous decisions, the second finds no open report and changes nothing."""
    is_open = (ContentReport.target_id == target_id) & (ContentReport.status == ReportStatus.OPEN)
    target_type = db.session.scalar(select(ContentReport.target_type).where(is_open).limit(1))
    target = target_type and TARGET_LOCKERS[target_type](target_id)
    status = ReportStatus.DISMISSED if kind == ActionKind.DISMISS else ReportStatus.ACTIONED
    close_reports = update(ContentReport).where(is_open).values(status=status)
    if not (
        target_type and target and db.session.scalar(close_reports.returning(ContentReport.id))
    ):
        raise ConflictError("already_decided", f"target {target_id} has no open report")
    _apply_decision(target_type, target, kind)
    record_action(
        moderator,
        kind,
        ActionTargetType(target_type),
        driver_id=target.driver_id,
        target_name=target.name,
    )


def _apply_decision(target_type: ReportTargetType, target: Target, kind: ActionKind) -> None:
    if kind == ActionKind.DISMISS:
        target.restore()
    elif kind == ActionKind.REMOVE:
        target.remove()
        if target.driver_id:
            notify_driver(
                target.driver_id,
                NotificationGroup.ACCOUNT,
                title=REMOVAL_TITLES[target_type],
                body="A moderator reviewed it after a report from another driver.",
                path="/profile",
            )
    elif kind == ActionKind.SUSPEND and target.driver_id:
        suspend_driver(target.driver_id)
        if target_type != ReportTargetType.USER:
            target.remove()
    elif (kind, target_type) != (ActionKind.RESOLVE, ReportTargetType.LOCATION):
        message = f"action: {kind} does not apply to a {target_type}"
        raise InvalidInputError("invalid_input", message, field="action")


# Each locker takes the lock that the author's own delete takes first, so the two cannot deadlock.


def _lock_post(post_id: uuid.UUID) -> Target | None:
    post = db.session.get(Post, post_id, with_for_update=True)
    if post is None:
        return None
    return Target(
        remove=partial(posts.delete_post, post),
        restore=partial(setattr, post, "hidden", False),
        driver_id=post.author_id,
    )


def _lock_comment(comment_id: uuid.UUID) -> Target | None:
    comment = db.session.scalar(
        select(Comment).join(Post).where(Comment.id == comment_id).with_for_update(of=Post)
    )
    if comment is None:
        return None
    return Target(partial(comments.delete_comment, comment), driver_id=comment.author_id)


def _lock_review(review_id: uuid.UUID) -> Target | None:
    review = db.session.scalar(
        select(Review)
        .join(User)
        .where(Review.id == review_id)
        .with_for_update(of=User, key_share=True)
    )
    if review is None:
        return None
    return Target(partial(_hide_review, review), driver_id=review.user_id)


def _lock_driver(driver_id: uuid.UUID) -> Target | None:
    driver = db.session.get(User, driver_id, with_for_update={"key_share": True})
    if driver is None:
        return None
    return Target(partial(accounts.update_profile, driver, CLEARED_PROFILE), driver_id=driver.id)


def _lock_location(location_id: uuid.UUID) -> Target | None:
    location = db.session.get(Location, location_id, with_for_update={"key_share": True})
    if location is None:
        return None
    return Target(partial(_hide_location, location), name=location.name)


def _hide_review(review: Review) -> None:
    """The row stays, so that its author sees what was removed and cannot edit it back in."""
    review.hidden = True
    points.revoke_points(PointKind.REVIEW, review.id)


def _hide_location(location: Location) -> None:
    location.is_hidden = True
    location.edited_at = get_current_time()


TARGET_LOCKERS: dict[ReportTargetType, Callable[[uuid.UUID], Target | None]] = {
    ReportTargetType.POST: _lock_post,
    ReportTargetType.COMMENT: _lock_comment,
    ReportTargetType.REVIEW: _lock_review,
    ReportTargetType.USER: _lock_driver,
    ReportTargetType.LOCATION: _lock_location,
}
