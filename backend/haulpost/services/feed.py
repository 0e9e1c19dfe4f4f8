"""Reading posts. A page is one query, whose statement is built once per combination of filters."""

import uuid
from functools import cache
from typing import Any

from sqlalchemy import Select, Text, bindparam, or_, select, true, tuple_, union_all

from haulpost.errors import NotFoundError
from haulpost.extensions import db
from haulpost.models.accounts import User
from haulpost.models.posts import Like, Post
from haulpost.schemas.posts import FeedQuery, PostPage, PostResponse
from haulpost.services.pagination import TimeCursor, decode_cursor, split_page
from haulpost.services.visibility import (
    VIEWER_ID,
    build_visibility_condition,
    bundle_driver_columns,
    select_friend_ids,
)

MAX_SEARCH_WORD_COUNT = 6
POST_COLUMNS = [
    Post.id,
    Post.author_id,
    Post.text,
    Post.topic,
    Post.photos,
    Post.town,
    Post.like_count,
    Post.comment_count,
    Post.hidden,
    Post.created_at,
]
IS_READABLE = or_(~Post.hidden, Post.author_id == VIEWER_ID)


def list_posts(viewer: User, query: FeedQuery) -> PostPage:
    words = query.q.split()[:MAX_SEARCH_WORD_COUNT]
    parameters = {
        "viewer_id": viewer.id,
        "row_count": query.limit + 1,
        "topic": query.topic,
        "author_id": query.author_id,
        **{f"word_{index}": _build_pattern(word) for index, word in enumerate(words)},
    }
    if query.cursor:
        parameters["last_time"], parameters["last_id"] = decode_cursor(query.cursor, TimeCursor)
    statement = _build_page_statement(
        is_friends_only=query.filter == "friends",
        has_topic=query.topic is not None,
        has_author=query.author_id is not None,
        has_cursor=bool(query.cursor),
        word_count=len(words),
    )
    rows = db.session.execute(statement, parameters).all()
    page_rows, next_cursor = split_page(rows, query.limit, lambda row: (row.created_at, row.id))
    # pydantic reads dictionaries several times faster than rows.
    items = [row._asdict() for row in page_rows]
    return PostPage.model_validate({"items": items, "next_cursor": next_cursor})


def get_post(viewer: User, post_id: uuid.UUID) -> PostResponse:
    parameters = {"viewer_id": viewer.id, "post_id": post_id}
    row = db.session.execute(_build_single_statement(), parameters).first()
    if row is None:
        raise NotFoundError("post", post_id)
    return PostResponse.model_validate(row)


def _build_pattern(word: str) -> str:
    """A LIKE pattern in which the word's own % and _ match only themselves."""
    escaped = word.replace("!", "!!").replace("%", "!%").replace("_", "!_")
    return f"%{escaped}%"


def _add_authors_and_likes(posts: Any) -> Select[Any]:
    # A scalar subquery, because the planner may answer EXISTS by hashing all of a viewer's likes.
    own_like = select(Like.post_id).where(Like.user_id == VIEWER_ID, Like.post_id == posts.c.id)
    is_liked = own_like.scalar_subquery().is_not(None).label("is_liked")
    return (
        select(*posts.c, is_liked, bundle_driver_columns("author"))
        .select_from(posts)
        .join(User, User.id == posts.c.author_id)
        .where(build_visibility_condition(VIEWER_ID))
    )


@cache
def _build_single_statement() -> Select[Any]:
    posts = select(*POST_COLUMNS).where(Post.id == bindparam("post_id"), IS_READABLE)
    return _add_authors_and_likes(posts.subquery())


@cache
def _build_page_statement(
    *, is_friends_only: bool, has_topic: bool, has_author: bool, has_cursor: bool, word_count: int
) -> Select[Any]:
    posts = select(*POST_COLUMNS).where(IS_READABLE)
    if has_topic:
        posts = posts.where(Post.topic == bindparam("topic"))
    if has_author:
        posts = posts.where(Post.author_id == bindparam("author_id"))
    if has_cursor:
        last_time = bindparam("last_time", type_=Post.created_at.type)
        last_id = bindparam("last_id", type_=Post.id.type)
        posts = posts.where(tuple_(Post.created_at, Post.id) < tuple_(last_time, last_id))
    for index in range(word_count):
        # Inlined, so that the planner picks the trigram index for a rare word and the time index
        # for a common one, in place of one prepared plan for both.
        pattern = bindparam(f"word_{index}", type_=Text, literal_execute=True)
        posts = posts.where(Post.text.ilike(pattern, escape="!"))
    source = (_restrict_to_friends(posts) if is_friends_only else posts).subquery()
    return (
        _add_authors_and_likes(source)
        .order_by(source.c.created_at.desc(), source.c.id.desc())
        .limit(bindparam("row_count"))
    )


def _restrict_to_friends(posts: Any) -> Select[Any]:
    """Read one page per friend from the author index, however rarely the friends post."""
    friends = select_friend_ids(VIEWER_ID).subquery()
    authors = union_all(select(friends.c.friend_id), select(VIEWER_ID)).subquery()
    latest_posts = (
        posts.where(Post.author_id == authors.c.friend_id)
        .order_by(Post.created_at.desc(), Post.id.desc())
        .limit(bindparam("row_count"))
        .lateral()
    )
    return select(latest_posts).select_from(authors).join(latest_posts, true())
