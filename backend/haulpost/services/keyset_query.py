import uuid
from datetime import UTC, datetime
from typing import Any

from sqlalchemy import Select, bindparam, tuple_

from haulpost.extensions import db
from haulpost.schemas.common import PageQuery
from haulpost.services.pagination import TimeCursor, decode_cursor, split_page


class KeysetQuery:
    """A select of columns, built once, that is paged by a time column and an id column."""

    def __init__(
        self,
        statement: Select[*tuple[Any, ...]],
        time_column: Any,
        id_column: Any,
        *,
        is_oldest_first: bool = False,
    ) -> None:
        key = tuple_(time_column, id_column)
        last_key = tuple_(
            bindparam("last_time", type_=time_column.type),
            bindparam("last_id", type_=id_column.type),
        )
        if is_oldest_first:
            statement = statement.where(key > last_key).order_by(time_column, id_column)
        else:
            statement = statement.where(key < last_key).order_by(
                time_column.desc(), id_column.desc()
            )
        self.statement = statement.limit(bindparam("row_limit"))
        self._key_names = (time_column.key, id_column.key)
        first_year = 1970 if is_oldest_first else 9999
        self._start_time = datetime(first_year, 1, 1, tzinfo=UTC)

    def load_page(
        self, query: PageQuery, *, start_time: datetime | None = None, **parameters: Any
    ) -> dict[str, Any]:
        """A Page's fields, with a dictionary per row. `start_time` bounds the first page."""
        first_key = (start_time or self._start_time, uuid.UUID(int=0))
        last_time, last_id = decode_cursor(query.cursor, TimeCursor) if query.cursor else first_key
        parameters.update(last_time=last_time, last_id=last_id, row_limit=query.limit + 1)
        result = db.session.execute(self.statement, parameters)
        names = list(result.keys())
        rows = [dict(zip(names, row, strict=True)) for row in result.all()]
        items, next_cursor = split_page(
            rows, query.limit, lambda row: tuple(row[name] for name in self._key_names)
        )
        return {"items": items, "next_cursor": next_cursor}
