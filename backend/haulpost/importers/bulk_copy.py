from collections.abc import Iterable, Sequence
from itertools import islice
from typing import Any

import psycopg
from psycopg import sql

from haulpost.extensions import db

BATCH_SIZE = 20_000


def copy_rows(table_name: str, column_names: Sequence[str], rows: Iterable[Sequence[Any]]) -> None:
    """Insert `rows` with COPY, in the current transaction."""
    connection = db.session.connection().connection.driver_connection
    assert isinstance(connection, psycopg.Connection)
    table = sql.Identifier(table_name)
    columns = sql.SQL(", ").join(map(sql.Identifier, column_names))
    remaining_rows = iter(rows)
    with connection.cursor() as cursor:
        # A batch is read before its COPY starts: a query made during one would wait forever.
        while batch := list(islice(remaining_rows, BATCH_SIZE)):
            with cursor.copy(sql.SQL("COPY {} ({}) FROM STDIN").format(table, columns)) as copy:
                for row in batch:
                    copy.write_row(row)
        cursor.execute(sql.SQL("ANALYZE {}").format(table))
