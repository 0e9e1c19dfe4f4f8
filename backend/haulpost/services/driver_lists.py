"""A driver's friends, friend requests and blocks, each as a page of drivers in name order."""

import uuid
from functools import cache
from typing import Any

from sqlalchemy import Select, Text, bindparam, func, select, tuple_

from haulpost.extensions import db
from haulpost.models.accounts import AccountStatus, User
from haulpost.models.friends import Block, Friendship, FriendshipStatus
from haulpost.schemas.common import PageQuery
from haulpost.schemas.friends import DriverPage
from haulpost.services.pagination import NameCursor, decode_cursor, split_page
from haulpost.services.visibility import (
    VIEWER_ID,
    build_visibility_condition,
    bundle_driver_columns,
    select_friend_ids,
)

IS_PENDING = Friendship.status == FriendshipStatus.PENDING
IS_VISIBLE = build_visibility_condition(VIEWER_ID)
SORT_NAME = func.lower(User.display_name)
CONDITIONS_BY_LIST_NAME = {
    "friends": IS_VISIBLE & User.id.in_(select_friend_ids(VIEWER_ID)),
    "incoming": IS_VISIBLE
    & User.id.in_(
        select(Friendship.requester_id).where(Friendship.addressee_id == VIEWER_ID, IS_PENDING)
    ),
    "outgoing": IS_VISIBLE
    & User.id.in_(
        select(Friendship.addressee_id).where(Friendship.requester_id == VIEWER_ID, IS_PENDING)
    ),
    "blocked": (User.status != AccountStatus.DELETED)
    & User.id.in_(select(Block.blocked_id).where(Block.blocker_id == VIEWER_ID)),
}


def list_drivers(viewer: User, list_name: str, query: PageQuery, search: str = "") -> DriverPage:
    """`list_name` is a key of CONDITIONS_BY_LIST_NAME. `total_count` counts from this page on."""
    last_name, last_id = (
        decode_cursor(query.cursor, NameCursor) if query.cursor else ("", uuid.UUID(int=0))
    )
    parameters = {
        "viewer_id": viewer.id,
        "search": search.strip(),
        "last_name": last_name,
        "last_id": last_id,
        "row_count": query.limit + 1,
    }
    rows = db.session.execute(_build_statement(list_name), parameters).all()
    items, next_cursor = split_page(rows, query.limit, lambda row: (row.sort_name, row.driver.id))
    return DriverPage.model_validate(
        {
            "items": [row.driver for row in items],
            "next_cursor": next_cursor,
            "total_count": rows[0].total_count if rows else 0,
        }
    )


@cache
def _build_statement(list_name: str) -> Select[*tuple[Any, ...]]:
    last_key = tuple_(bindparam("last_name", type_=Text), bindparam("last_id", type_=User.id.type))
    return (
        select(
            bundle_driver_columns("driver"),
            SORT_NAME.label("sort_name"),
            func.count().over().label("total_count"),
        )
        .where(CONDITIONS_BY_LIST_NAME[list_name], tuple_(SORT_NAME, User.id) > last_key)
        .where(func.strpos(SORT_NAME, func.lower(bindparam("search", type_=Text))) > 0)
        .order_by(SORT_NAME, User.id)
        .limit(bindparam("row_count"))
    )
