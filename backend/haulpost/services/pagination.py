"""Keyset pagination. A cursor is the encoded sort key of the last row of a page."""

import base64
import uuid
from collections.abc import Callable, Sequence
from datetime import datetime
from functools import cache
from typing import Annotated, Any, TypeVar

from pydantic import StringConstraints, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, tuple_

from haulpost.errors import InvalidInputError
from haulpost.extensions import db
from haulpost.schemas.common import PageQuery

RowType = TypeVar("RowType")

TimeCursor = tuple[datetime, uuid.UUID]
# PostgreSQL cannot compare U+0000.
NameCursor = tuple[Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")], uuid.UUID]


def encode_cursor(*values: Any) -> str:
    return base64.urlsafe_b64encode(to_json(values)).decode().rstrip("=")


def decode_cursor(cursor: str, key_type: Any) -> Any:
    """`key_type` is the tuple type of the sort key, such as TimeCursor."""
    try:
        return _get_adapter(key_type).validate_json(base64.urlsafe_b64decode(cursor + "=="))
    except ValueError as error:
        message = "cursor: must be the nextCursor of a previous page"
        raise InvalidInputError("invalid_input", message, field="cursor") from error


def split_page(
    rows: Sequence[RowType], limit: int, get_key: Callable[[RowType], tuple[Any, ...]]
) -> tuple[Sequence[RowType], str | None]:
    """Split the result of a query for `limit + 1` rows into the page and the next cursor."""
    return rows[:limit], encode_cursor(*get_key(rows[limit - 1])) if len(rows) > limit else None


def load_page_by_time(
    statement: Select[Any], model: Any, query: PageQuery, *, is_oldest_first: bool = False
) -> dict[str, Any]:
    """Page a select of `model` by (created_at, id). Returns the fields of a Page."""
    key = (model.created_at, model.id)
    if query.cursor:
        last_key = decode_cursor(query.cursor, TimeCursor)
        statement = statement.where(
            tuple_(*key) > last_key if is_oldest_first else tuple_(*key) < last_key
        )
    order = key if is_oldest_first else tuple(column.desc() for column in key)
    rows = db.session.scalars(statement.order_by(*order).limit(query.limit + 1)).all()
    items, next_cursor = split_page(rows, query.limit, lambda row: (row.created_at, row.id))
    return {"items": items, "next_cursor": next_cursor}


@cache
def _get_adapter(key_type: Any) -> TypeAdapter[Any]:
    return TypeAdapter(key_type)
