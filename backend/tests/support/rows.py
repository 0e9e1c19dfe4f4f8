"""Inserts a row into any table, so that a test can cover tables that it does not know."""

import enum
import uuid
from datetime import datetime

from sqlalchemy import insert

from haulpost.extensions import db
from haulpost.utils.clock import get_current_time


def insert_row(table, **values):
    """Fill the other required columns with arbitrary values, and return the row."""
    for column in table.columns:
        has_default = column.nullable or column.default or column.server_default
        if column.name not in values and not has_default:
            values[column.name] = _create_value(column)
    return db.session.execute(insert(table).values(values).returning(table)).mappings().one()


def _create_value(column):
    for foreign_key in column.foreign_keys:
        return insert_row(foreign_key.column.table)[foreign_key.column.name]
    python_type = column.type.python_type
    if issubclass(python_type, enum.Enum):
        return next(iter(python_type))
    factories = {str: lambda: uuid.uuid4().hex, uuid.UUID: uuid.uuid4, datetime: get_current_time}
    return factories.get(python_type, python_type)()
