"""Reads a CSV file the way spreadsheets save it.

The delimiter and the header row are those with which the required columns appear, so title rows,
semicolons and tabs need no option. Headers match in any case, spacing and order.
"""

import csv
import io
import re
from collections.abc import Collection, Iterator, Mapping
from dataclasses import dataclass
from itertools import islice
from pathlib import Path
from typing import NamedTuple

from haulpost.errors import InvalidInputError
from haulpost.utils.text import normalize_search_text

DELIMITERS = ",;\t|"
MAX_TITLE_ROW_COUNT = 30
GROUPED_INTEGER = re.compile(r"\d{1,3}([,.' ]\d{3})+")

# Each column's name, and the other headers that mean it.
ColumnAliases = Mapping[str, Collection[str]]


class SpreadsheetRow(NamedTuple):
    line_number: int
    # The trimmed text of every known column; "" for one that is empty or absent.
    values: dict[str, str]
    # Why the cells do not line up with the header, in which case `values` cannot be trusted.
    problem: str | None


class MissingColumnsError(InvalidInputError):
    def __init__(self, message: str) -> None:
        super().__init__("invalid_file", message)


@dataclass(frozen=True)
class _Header:
    delimiter: str
    line_number: int
    cells: list[str]
    # The column name at each index, or None for a column that is ignored.
    names: list[str | None]


def read_spreadsheet(
    path: Path, columns: ColumnAliases, required_columns: Collection[str]
) -> list[SpreadsheetRow]:
    """Return the rows below the header, without empty ones and repeats of the header.

    Raises InvalidInputError, naming the cause, when the file as a whole is unreadable.
    """
    content = read_text_file(path)
    names_by_key = {
        _build_header_key(header): name
        for name, aliases in columns.items()
        for header in (name, *aliases)
    }
    header = _find_header(path, content, names_by_key, required_columns)
    rows = []
    for line_number, cells in _read_records(path, content, header):
        if not any(cells) or cells == header.cells:
            continue
        values = dict.fromkeys(columns, "")
        values.update((name, cell) for name, cell in zip(header.names, cells, strict=False) if name)
        problem = None
        if any(cells[len(header.names) :]):
            problem = (
                f"has {len(cells)} cells but the header has {len(header.names)}; "
                f"put a value that contains {header.delimiter!r} in double quotes"
            )
        rows.append(SpreadsheetRow(line_number, values, problem))
    return rows


def read_text_file(path: Path) -> str:
    try:
        content = path.read_text(encoding="utf-8-sig")
    except UnicodeDecodeError as error:
        message = f"{path.name} is not UTF-8 text (byte {error.start}); save it as CSV UTF-8"
        raise InvalidInputError("invalid_file", message) from error
    if "\x00" in content:
        message = f"{path.name} contains NUL characters; save it as CSV UTF-8"
        raise InvalidInputError("invalid_file", message)
    return content


def parse_decimal(cell: str) -> float:
    """Read "41.5" or "41,5". Only for quantities that never have a thousands separator."""
    normalized = cell.replace(",", ".").replace("\N{MINUS SIGN}", "-")
    if not re.fullmatch(r"[+-]?(\d+\.?\d*|\.\d+)([eE][+-]?\d{1,2})?", normalized):
        raise ValueError("must be a decimal number")
    return float(normalized)


def parse_integer(cell: str) -> int:
    """Read "1200", "1,200", "1 200" or "1200.0"."""
    if GROUPED_INTEGER.fullmatch(" ".join(cell.split())):
        return int(re.sub(r"\D", "", cell))
    if not (match := re.fullmatch(r"\+?(\d+)([.,]0+)?", cell)):
        raise ValueError("must be a whole number")
    return int(match.group(1))


def split_list(cell: str) -> list[str]:
    return [item.strip() for item in re.split(r"[;,|\n]", cell) if item.strip()]


def _build_header_key(header: str) -> str:
    return normalize_search_text(header).replace(" ", "")


def _name_columns(cells: list[str], names_by_key: dict[str, str]) -> list[str | None]:
    return [names_by_key.get(_build_header_key(cell)) for cell in cells]


def _find_header(
    path: Path, content: str, names_by_key: dict[str, str], required_columns: Collection[str]
) -> _Header:
    missing_columns = list(required_columns)
    for index, line in enumerate(islice(io.StringIO(content), MAX_TITLE_ROW_COUNT)):
        for delimiter in DELIMITERS:
            cells = [cell.strip(' "\n') for cell in line.split(delimiter)]
            names = _name_columns(cells, names_by_key)
            missing = [name for name in required_columns if name not in names]
            if missing:
                missing_columns = min(missing_columns, missing, key=len)
                continue
            cells = next(csv.reader([line], delimiter=delimiter, skipinitialspace=True))
            names = _name_columns(cells, names_by_key)
            if repeated := sorted({name for name in names if name and names.count(name) > 1}):
                message = f"{path.name} line {index + 1}: more than one column means {repeated[0]}"
                raise InvalidInputError("invalid_file", message)
            return _Header(delimiter, index + 1, [cell.strip() for cell in cells], names)
    raise MissingColumnsError(
        f"{path.name}: the header row lacks the columns {', '.join(missing_columns)}"
    )


def _read_records(path: Path, content: str, header: _Header) -> Iterator[tuple[int, list[str]]]:
    """Yield the first line number and the trimmed cells of each record below the header."""
    lines = islice(io.StringIO(content), header.line_number, None)
    reader = csv.reader(lines, delimiter=header.delimiter, skipinitialspace=True, strict=True)
    line_number = header.line_number + 1
    try:
        for cells in reader:
            yield line_number, [cell.strip() for cell in cells]
            line_number = header.line_number + reader.line_num + 1
    except csv.Error as error:
        message = f"{path.name} line {line_number}: unbalanced double quotes ({error})"
        raise InvalidInputError("invalid_file", message) from error
