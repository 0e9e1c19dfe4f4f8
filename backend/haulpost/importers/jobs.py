"""Imports job listings from a CSV file. A file with any invalid row imports nothing."""

import re
from collections.abc import Callable, Sequence
from datetime import date, datetime, time, timedelta
from pathlib import Path
from typing import Any, NamedTuple
from zoneinfo import ZoneInfo

from pydantic import ValidationError
from pydantic.alias_generators import to_snake
from sqlalchemy import select

from haulpost.errors import InvalidInputError
from haulpost.extensions import db
from haulpost.importers.dates import DateOrder, infer_date_order, parse_date
from haulpost.importers.spreadsheet import SpreadsheetRow, parse_integer, read_spreadsheet
from haulpost.models.accounts import Endorsement, JobType
from haulpost.models.jobs import Job
from haulpost.schemas.jobs import JobRequest
from haulpost.services.jobs import update_listing
from haulpost.utils.text import normalize_search_text

COLUMNS = {
    "employer": ["company", "carrier"],
    "title": ["job title", "position"],
    "job_type": ["type"],
    "min_experience_years": ["experience", "experience years", "min experience", "years"],
    "required_endorsements": ["endorsements"],
    "pay_text": ["pay"],
    "region": ["location", "area"],
    "apply_url": ["url", "link", "apply link"],
    "expires_at": ["expires", "expiry", "expiration date", "closing date"],
    "posted_at": ["posted", "date posted"],
    "description": ["details"],
}
# A misspelled requirement column must not offer a job to drivers who do not qualify.
REQUIRED_COLUMNS = [name for name in COLUMNS if name not in ("posted_at", "description")]
JOB_TYPES_BY_KEY = {
    **{job_type.replace("_", ""): job_type for job_type in JobType},
    "overtheroad": JobType.OTR,
}
ENDORSEMENTS_BY_WORD = {
    **{endorsement.lower(): endorsement for endorsement in Endorsement},
    "hazmat": Endorsement.HAZMAT,
    "tank": Endorsement.TANKER,
    "tanker": Endorsement.TANKER,
    "doubles": Endorsement.DOUBLES_AND_TRIPLES,
    "triples": Endorsement.DOUBLES_AND_TRIPLES,
    "passenger": Endorsement.PASSENGER,
}
EMPTY_MARKERS = {"", "-", "n/a", "na", "none", "null"}
LISTING_TIME_ZONE = ZoneInfo("America/Chicago")
MAX_REPORTED_PROBLEM_COUNT = 20


class JobImportResult(NamedTuple):
    created_count: int
    updated_count: int


def read_job_file(path: Path, date_order: DateOrder | None = None) -> list[JobRequest]:
    """Raises InvalidInputError with the line, column and value of each problem."""
    rows = read_spreadsheet(path, COLUMNS, REQUIRED_COLUMNS)
    date_order = date_order or infer_date_order(
        row.values[name] for row in rows for name in ("posted_at", "expires_at")
    )
    requests, problems = [], []
    for row in rows:
        try:
            requests.append(_parse_row(row, date_order))
        except ValueError as error:
            problems.append(f"  line {row.line_number}: {error}")
    if problems:
        summary = f"{path.name}: nothing was imported; invalid rows: {len(problems)} of {len(rows)}"
        message = "\n".join([summary, *problems[:MAX_REPORTED_PROBLEM_COUNT]])
        raise InvalidInputError("invalid_file", message)
    return requests


def import_jobs(requests: Sequence[JobRequest]) -> JobImportResult:
    """A row updates the listing with the same employer, title, region, type and link."""
    jobs_by_key = {_build_key(job): job for job in db.session.scalars(select(Job))}
    requests_by_key = {_build_key(request): request for request in requests}
    for key, request in requests_by_key.items():
        update_listing(jobs_by_key.get(key) or Job(), request)
    updated_count = len(requests_by_key.keys() & jobs_by_key.keys())
    return JobImportResult(len(requests_by_key) - updated_count, updated_count)


def _build_key(job: Job | JobRequest) -> tuple[str, ...]:
    names = (normalize_search_text(text) for text in (job.employer, job.title, job.region))
    return (*names, job.job_type, job.apply_url)


def _parse_row(row: SpreadsheetRow, date_order: DateOrder | None) -> JobRequest:
    if row.problem:
        raise ValueError(row.problem)
    parsers: dict[str, Callable[[str], Any]] = {
        "job_type": _parse_job_type,
        "min_experience_years": _parse_years,
        "required_endorsements": _parse_endorsements,
        "posted_at": lambda cell: (
            None if cell.lower() in EMPTY_MARKERS else _get_day_start(parse_date(cell, date_order))
        ),
        # A listing stays open through its last day.
        "expires_at": lambda cell: _get_day_start(parse_date(cell, date_order) + timedelta(days=1)),
    }
    values: dict[str, Any] = dict(row.values)
    for name, parse in parsers.items():
        try:
            values[name] = parse(row.values[name])
        except (ValueError, OverflowError) as error:
            raise ValueError(f"{name} {row.values[name]!r} {error}") from error
    try:
        request = JobRequest.model_validate(values)
    except ValidationError as error:
        problem = error.errors()[0]
        name = to_snake(str(problem["loc"][0]))
        reason = problem["msg"].removeprefix("Value error, ")
        raise ValueError(f"{name} {row.values[name][:60]!r}: {reason}") from error
    if request.posted_at and request.posted_at >= request.expires_at:
        raise ValueError(f"expires_at {row.values['expires_at']!r} is before posted_at")
    return request


def _parse_job_type(cell: str) -> JobType:
    job_type = JOB_TYPES_BY_KEY.get(normalize_search_text(cell).replace(" ", ""))
    if job_type is None:
        raise ValueError(f"must be one of {', '.join(JobType)}")
    return job_type


def _parse_years(cell: str) -> int:
    """Read "2", "2+" or "2 years"."""
    if cell.lower() in EMPTY_MARKERS:
        return 0
    return parse_integer(re.sub(r"\+?\s*(years?|yrs?)?$", "", cell, flags=re.IGNORECASE))


def _parse_endorsements(cell: str) -> list[Endorsement]:
    if cell.lower() in EMPTY_MARKERS:
        return []
    words = normalize_search_text(cell).replace("school bus", "s").split()
    try:
        return sorted({ENDORSEMENTS_BY_WORD[word] for word in words if word != "and"})
    except KeyError as error:
        raise ValueError(f"must list required letters out of {', '.join(Endorsement)}") from error


def _get_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, LISTING_TIME_ZONE)
