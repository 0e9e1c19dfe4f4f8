import uuid

from sqlalchemy import Select, delete, select, update
from sqlalchemy.orm import contains_eager

from haulpost.errors import ForbiddenError, NotFoundError
from haulpost.extensions import db
from haulpost.models.accounts import User
from haulpost.models.notifications import NotificationGroup
from haulpost.models.points import PointKind
from haulpost.models.posts import Comment, Post
from haulpost.models.reports import ContentReport, ReportTargetType
from haulpost.schemas.common import PageQuery
from haulpost.schemas.posts import CommentPage, CommentResponse, CreatedCommentResponse
from haulpost.services import feed, points, reports
from haulpost.services.notifications import delete_notifications_about, notify_driver
from haulpost.services.pagination import load_page_by_time
from haulpost.services.posts import lock_visible_post
from haulpost.services.visibility import build_visibility_condition


def list_comments(viewer: User, post_id: uuid.UUID, query: PageQuery) -> CommentPage:
    feed.get_post(viewer, post_id)
    statement = _select_visible_comments(viewer).where(Comment.post_id == post_id)
    return CommentPage.model_validate(
        load_page_by_time(statement, Comment, query, is_oldest_first=True)
    )


def create_comment(author: User, post_id: uuid.UUID, text: str) -> CreatedCommentResponse:
    post = lock_visible_post(author, post_id)
    comment = Comment(post_id=post_id, author=author, text=text)
    post.comment_count += 1
    db.session.add(comment)
    db.session.flush()
    if post.author_id != author.id:
        notify_driver(
            post.author_id,
            NotificationGroup.COMMENTS,
            title=f"{author.display_name} commented on your post",
            body=text,
            path=f"/posts/{post_id}",
            actor_id=author.id,
            subject_id=comment.id,
        )
    points_earned = points.award_points(author, PointKind.COMMENT, comment.id)
    return CreatedCommentResponse(
        **dict(CommentResponse.model_validate(comment)), points_earned=points_earned
    )


def delete_own_comment(user: User, post_id: uuid.UUID, comment_id: uuid.UUID) -> None:
    comment = _get_visible_comment(user, post_id, comment_id)
    if comment.author_id != user.id:
        raise ForbiddenError("not_author", f"comment {comment_id} belongs to another driver")
    delete_comment(comment)


def delete_comment(comment: Comment) -> None:
    db.session.execute(
        select(Post.id).where(Post.id == comment.post_id).with_for_update(key_share=True)
    )
    if not db.session.scalar(delete(Comment).where(Comment.id == comment.id).returning(Comment.id)):
        return  # A concurrent request deleted it first.
    db.session.execute(
        update(Post).where(Post.id == comment.post_id).values(comment_count=Post.comment_count - 1)
    )
    delete_notifications_about([comment.id])
    reports.clear_reports([comment.id])
    points.revoke_points(PointKind.COMMENT, comment.id)


def report_comment(
    reporter: User, post_id: uuid.UUID, comment_id: uuid.UUID, reason: str
) -> ContentReport:
    _get_visible_comment(reporter, post_id, comment_id)
    return reports.file_report(reporter, ReportTargetType.COMMENT, comment_id, reason)


def _select_visible_comments(viewer: User) -> Select[Comment]:
    return (
        select(Comment)
        .join(Comment.author)
        .options(contains_eager(Comment.author))
        .where(build_visibility_condition(viewer.id))
    )


def _get_visible_comment(viewer: User, post_id: uuid.UUID, comment_id: uuid.UUID) -> Comment:
    comment = db.session.scalar(
        _select_visible_comments(viewer).where(Comment.id == comment_id, Comment.post_id == post_id)
    )
    if comment is None:
        raise NotFoundError("comment", comment_id)
    return comment
