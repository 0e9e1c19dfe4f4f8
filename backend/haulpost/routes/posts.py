import uuid

from apiflask import APIBlueprint, EmptySchema

from haulpost.middleware.authentication import get_current_user
from haulpost.middleware.idempotency import accept_idempotency_key
from haulpost.middleware.rate_limits import limiter
from haulpost.models.reports import ContentReport
from haulpost.schemas.common import PageQuery
from haulpost.schemas.posts import (
    CommentPage,
    CommentRequest,
    CreatedCommentResponse,
    CreatedPostResponse,
    FeedQuery,
    LikeResponse,
    PostPage,
    PostRequest,
    PostResponse,
)
from haulpost.schemas.reports import ContentReportRequest, ContentReportResponse
from haulpost.services import comments, feed, posts

blueprint = APIBlueprint("posts", __name__, url_prefix="/posts")


@blueprint.get("")
@blueprint.input(FeedQuery, location="query")
@blueprint.output(PostPage)
def list_posts(query_data: FeedQuery) -> PostPage:
    return feed.list_posts(get_current_user(), query_data)


@blueprint.post("")
@accept_idempotency_key
@limiter.limit("120 per hour")
@blueprint.input(PostRequest)
@blueprint.output(CreatedPostResponse, status_code=201)
def create_post(json_data: PostRequest) -> CreatedPostResponse:
    return posts.create_post(get_current_user(), json_data)


@blueprint.get("/<uuid:post_id>")
@blueprint.output(PostResponse)
def get_post(post_id: uuid.UUID) -> PostResponse:
    return feed.get_post(get_current_user(), post_id)


@blueprint.delete("/<uuid:post_id>")
@blueprint.output(EmptySchema, status_code=204)
def delete_post(post_id: uuid.UUID) -> None:
    posts.delete_own_post(get_current_user(), post_id)


@blueprint.put("/<uuid:post_id>/like")
@blueprint.output(LikeResponse)
def like_post(post_id: uuid.UUID) -> LikeResponse:
    return posts.set_like(get_current_user(), post_id, is_liked=True)


@blueprint.delete("/<uuid:post_id>/like")
@blueprint.output(LikeResponse)
def unlike_post(post_id: uuid.UUID) -> LikeResponse:
    return posts.set_like(get_current_user(), post_id, is_liked=False)


@blueprint.post("/<uuid:post_id>/reports")
@accept_idempotency_key
@blueprint.input(ContentReportRequest)
@blueprint.output(ContentReportResponse, status_code=201)
def report_post(post_id: uuid.UUID, json_data: ContentReportRequest) -> ContentReport:
    return posts.report_post(get_current_user(), post_id, json_data.reason)


@blueprint.get("/<uuid:post_id>/comments")
@blueprint.input(PageQuery, location="query")
@blueprint.output(CommentPage)
def list_comments(post_id: uuid.UUID, query_data: PageQuery) -> CommentPage:
    return comments.list_comments(get_current_user(), post_id, query_data)


@blueprint.post("/<uuid:post_id>/comments")
@accept_idempotency_key
@limiter.limit("300 per hour")
@blueprint.input(CommentRequest)
@blueprint.output(CreatedCommentResponse, status_code=201)
def create_comment(post_id: uuid.UUID, json_data: CommentRequest) -> CreatedCommentResponse:
    return comments.create_comment(get_current_user(), post_id, json_data.text)


@blueprint.delete("/<uuid:post_id>/comments/<uuid:comment_id>")
@blueprint.output(EmptySchema, status_code=204)
def delete_comment(post_id: uuid.UUID, comment_id: uuid.UUID) -> None:
    comments.delete_own_comment(get_current_user(), post_id, comment_id)


@blueprint.post("/<uuid:post_id>/comments/<uuid:comment_id>/reports")
@accept_idempotency_key
@blueprint.input(ContentReportRequest)
@blueprint.output(ContentReportResponse, status_code=201)
def report_comment(
    post_id: uuid.UUID, comment_id: uuid.UUID, json_data: ContentReportRequest
) -> ContentReport:
    return comments.report_comment(get_current_user(), post_id, comment_id, json_data.reason)
