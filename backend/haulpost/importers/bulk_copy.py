from collections.abc import Iterable, Sequence
from typing import Any

import psycopg
from psycopg import sql

from haulpost.extensions import db


def copy_rows(table_name: str, column_names: Sequence[str], rows: Iterable[Sequence[Any]]) -> None:
    """Insert `rows` with COPY, in the current transaction."""
    connection = db.session.connection().connection.driver_connection
    assert isinstance(connection, psycopg.Connection)
    table = sql.Identifier(table_name)
    columns = sql.SQL(", ").join(map(sql.Identifier, column_names))
    with connection.cursor() as cursor:
        with cursor.copy(sql.SQL("COPY {} ({}) FROM STDIN").format(table, columns)) as copy:
            for row in rows:
                copy.write_row(row)
        cursor.execute(sql.SQL("ANALYZE {}").format(table))
