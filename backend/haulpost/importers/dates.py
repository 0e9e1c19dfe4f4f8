"""Reads the dates of a spreadsheet."""

import re
from collections.abc import Iterable
from contextlib import suppress
from datetime import UTC, date, datetime, timedelta
from typing import Literal

DateOrder = Literal["mdy", "dmy"]

NUMERIC_DATE = re.compile(r"(\d{1,2})([/.-])(\d{1,2})\2(\d{4}|\d{2})")
TIME_AT_END = re.compile(r"[T ]+\d{1,2}:\d{2}(:\d{2}(\.\d+)?)? ?([AP]M|Z|[+-]\d\d:?\d\d)?$", re.I)
# Separators are replaced by spaces first.
UNAMBIGUOUS_FORMATS = (
    "%Y %m %d", "%Y%m%d", "%b %d %Y", "%B %d %Y", "%d %b %Y", "%d %B %Y", "%d %b %y"
)  # fmt: skip
SPREADSHEET_EPOCH = date(1899, 12, 30)


def infer_date_order(cells: Iterable[str]) -> DateOrder | None:
    """The order that a day above 12 proves, or None when `cells` prove neither or both."""
    orders: set[DateOrder] = set()
    for cell in cells:
        if match := NUMERIC_DATE.fullmatch(TIME_AT_END.sub("", cell)):
            if int(match[1]) > 12:
                orders.add("dmy")
            if int(match[3]) > 12:
                orders.add("mdy")
    return orders.pop() if len(orders) == 1 else None


def parse_date(cell: str, order: DateOrder | None) -> date:
    """Read "2027-03-01", "Mar 1, 2027", a day serial number, or "3/1/2027" in `order`."""
    text = TIME_AT_END.sub("", cell)
    if re.fullmatch(r"\d{5}", text):
        return SPREADSHEET_EPOCH + timedelta(days=int(text))
    if match := NUMERIC_DATE.fullmatch(text):
        first, second, year = int(match[1]), int(match[3]), int(match[4])
        if order is None and first != second:
            raise ValueError("has no known day and month order; pass --date-order mdy or dmy")
        month, day = (second, first) if order == "dmy" else (first, second)
        return date(year if year > 99 else 2000 + year, month, day)
    words = re.sub(r"[\s,./-]+", " ", text)
    for date_format in UNAMBIGUOUS_FORMATS:
        with suppress(ValueError):
            return datetime.strptime(words, date_format).replace(tzinfo=UTC).date()
    raise ValueError("must be a date such as 2027-03-01")
