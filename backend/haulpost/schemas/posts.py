import uuid
from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from haulpost.models.posts import Topic
from haulpost.schemas.accounts import BadgeSummary, DriverResponse
from haulpost.schemas.common import (
    ApiModel,
    Page,
    PageQuery,
    PositionRequest,
    RequestModel,
    TrimmedText,
)
from haulpost.schemas.photos import PhotoResponse


class PostRequest(RequestModel):
    text: Annotated[TrimmedText, Field(max_length=2000)]
    photo_ids: Annotated[list[uuid.UUID], Field(max_length=4, default_factory=list)]
    topic: Topic | None = None
    position: PositionRequest | None = None


class FeedQuery(PageQuery):
    filter: Literal["all", "friends"] = "all"
    topic: Topic | None = None
    author_id: uuid.UUID | None = None
    q: Annotated[str, Field(max_length=100, description="Words that must all occur.")] = ""


class PostResponse(ApiModel):
    id: uuid.UUID
    author: DriverResponse
    text: str
    topic: Topic | None
    photos: list[PhotoResponse]
    town: str | None
    like_count: int
    comment_count: int
    is_liked: bool
    hidden: Annotated[bool, Field(description="Awaiting review. Only its author sees such a post.")]
    created_at: datetime


class CreatedPostResponse(PostResponse):
    points_earned: int


class PostPage(Page[PostResponse]):
    pass


class LikeResponse(ApiModel):
    like_count: int
    is_liked: bool


class CommentRequest(RequestModel):
    text: Annotated[TrimmedText, Field(max_length=1000)]


class CommentResponse(ApiModel):
    id: uuid.UUID
    post_id: uuid.UUID
    author: DriverResponse
    text: str
    created_at: datetime


class CreatedCommentResponse(CommentResponse):
    points_earned: int


class CommentPage(Page[CommentResponse]):
    pass


class DriverProfileResponse(DriverResponse):
    badges: list[BadgeSummary]
    created_at: datetime
