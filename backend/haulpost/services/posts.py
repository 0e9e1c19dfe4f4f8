"""Writing posts, likes and reports of posts."""

import uuid

from sqlalchemy import delete, or_, select
from sqlalchemy.dialects.postgresql import insert

from haulpost.errors import ForbiddenError, NotFoundError
from haulpost.extensions import db
from haulpost.models.accounts import User
from haulpost.models.photos import PhotoPurpose
from haulpost.models.points import PointKind
from haulpost.models.posts import Comment, Like, Post
from haulpost.models.reports import ContentReport, ReportTargetType
from haulpost.schemas.posts import CreatedPostResponse, LikeResponse, PostRequest
from haulpost.services import feed, photos, points, reports
from haulpost.services.geocoding import get_nearest_city
from haulpost.services.notifications import delete_notifications_about
from haulpost.services.visibility import build_visibility_condition
from haulpost.utils.grid import snap_to_grid

REPORT_COUNT_TO_HIDE = 3


def create_post(author: User, request: PostRequest) -> CreatedPostResponse:
    attached_photos = photos.attach_photos(author, request.photo_ids, PhotoPurpose.POST)
    post = Post(
        author_id=author.id,
        text=request.text,
        topic=request.topic,
        photos=[
            {"id": str(photo.id), "width": photo.width, "height": photo.height}
            for photo in attached_photos
        ],
    )
    if request.position:
        cell = snap_to_grid(request.position.position)
        post.lat, post.lng, post.town = cell.lat, cell.lng, get_nearest_city(cell).label
    db.session.add(post)
    db.session.flush()
    points_earned = points.award_points(author, PointKind.POST, post.id)
    return CreatedPostResponse(**dict(feed.get_post(author, post.id)), points_earned=points_earned)


def delete_own_post(user: User, post_id: uuid.UUID) -> None:
    post = lock_visible_post(user, post_id)
    if post.author_id != user.id:
        raise ForbiddenError("not_author", f"post {post_id} belongs to another driver")
    delete_post(post)


def delete_post(post: Post) -> None:
    """The author loses the post's points. Drivers who commented keep theirs."""
    comment_ids = select(Comment.id).where(Comment.post_id == post.id)
    delete_notifications_about(comment_ids)
    reports.clear_reports(comment_ids)
    reports.clear_reports([post.id])
    photos.delete_photos(photo["id"] for photo in post.photos)
    points.revoke_points(PointKind.POST, post.id)
    db.session.delete(post)


def set_like(user: User, post_id: uuid.UUID, is_liked: bool) -> LikeResponse:
    post = lock_visible_post(user, post_id)
    key = {"user_id": user.id, "post_id": post_id}
    statement = (
        insert(Like).values(key).on_conflict_do_nothing().returning(Like.post_id)
        if is_liked
        else delete(Like).filter_by(**key).returning(Like.post_id)
    )
    if db.session.scalar(statement):
        post.like_count += 1 if is_liked else -1
    return LikeResponse(like_count=post.like_count, is_liked=is_liked)


def report_post(reporter: User, post_id: uuid.UUID, reason: str) -> ContentReport:
    post = lock_visible_post(reporter, post_id)
    report = reports.file_report(reporter, ReportTargetType.POST, post_id, reason)
    if reports.count_open_reports(post_id) >= REPORT_COUNT_TO_HIDE:
        post.hidden = True
    return report


def lock_visible_post(viewer: User, post_id: uuid.UUID) -> Post:
    """The lock keeps the post's counts exact. Take it before any account's lock."""
    post = db.session.scalar(
        select(Post)
        .join(User, User.id == Post.author_id)
        .where(Post.id == post_id, or_(~Post.hidden, Post.author_id == viewer.id))
        .where(build_visibility_condition(viewer.id))
        .with_for_update(of=Post, key_share=True)
    )
    if post is None:
        raise NotFoundError("post", post_id)
    return post
