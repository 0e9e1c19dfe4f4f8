"""Job listings, matched to a driver's experience, endorsements and job type."""

import uuid
from collections.abc import Iterable, Mapping
from functools import cache
from typing import Any

from sqlalchemy import ColumnElement, bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from haulpost.errors import ConflictError, NotFoundError
from haulpost.extensions import db
from haulpost.models.accounts import Endorsement, User
from haulpost.models.jobs import Job, SavedJob
from haulpost.schemas.jobs import (
    JobListing,
    JobListingPage,
    JobPage,
    JobQuery,
    JobRequest,
    JobResponse,
    JobSearchQuery,
    JobSummaryResponse,
)
from haulpost.services import job_search
from haulpost.services.accounts import lock_account
from haulpost.services.keyset_query import KeysetQuery
from haulpost.utils.clock import get_current_time

MAX_SAVED_JOB_COUNT = 100
MAX_MATCH_COUNT = 100
COMBINED_ENDORSEMENTS = {Endorsement.HAZMAT, Endorsement.TANKER}

LISTINGS = select(*(Job.__table__.c[name] for name in JobListing.model_fields))
IS_OPEN = (Job.expires_at > bindparam("now")) & (Job.posted_at <= bindparam("now"))
IS_QUALIFIED = (Job.min_experience_years <= bindparam("experience_years")) & (
    Job.required_endorsements.bool_op("<@")(bindparam("endorsements"))
)
HAS_SEARCH_TERMS = Job.search_terms.bool_op("@>")(bindparam("search_terms"))
ALL_LISTINGS = KeysetQuery(LISTINGS, Job.posted_at, Job.id)
SEARCHED_LISTINGS = KeysetQuery(LISTINGS.where(HAS_SEARCH_TERMS), Job.posted_at, Job.id)


def expand_endorsements(endorsements: Iterable[str]) -> set[str]:
    """X is H plus N, in both directions."""
    held = set(endorsements)
    if Endorsement.TANKER_AND_HAZMAT in held or held >= COMBINED_ENDORSEMENTS:
        held |= {Endorsement.TANKER_AND_HAZMAT, *COMBINED_ENDORSEMENTS}
    return {str(endorsement) for endorsement in held}


def list_matching_jobs(user: User, query: JobQuery) -> JobPage:
    parameters = _build_match_parameters(user, query)

    def load_page(search_condition: ColumnElement[bool] | None) -> dict[str, Any]:
        matches = _build_match_query(bool(parameters["job_type"]), search_condition)
        return matches.load_page(query, **parameters)

    terms = parameters["search_terms"] = job_search.split_search_text(query.q)
    page = load_page(job_search.IS_RECENT_MATCH if terms else None)
    if terms and page["next_cursor"] is None:
        ids = parameters["candidate_ids"] = job_search.find_candidate_ids(
            terms, parameters["job_type"], user.experience_years, parameters["endorsements"]
        )
        if ids is None:
            page = load_page(job_search.HAS_TERMS)
        elif ids:
            page = load_page(job_search.IS_CANDIDATE)
    items = [{**row, "missing_endorsements": []} for row in page["items"]]
    return JobPage.model_validate({**page, "items": items})


def summarize_matches(user: User) -> JobSummaryResponse:
    query = JobQuery(limit=1)
    parameters = _build_match_parameters(user, query)
    matches = (
        select(Job.id)
        .where(*_list_match_conditions(bool(parameters["job_type"])))
        .limit(MAX_MATCH_COUNT)
    )
    count_statement = select(func.count()).select_from(matches.subquery())
    return JobSummaryResponse(
        match_count=db.session.execute(count_statement, parameters).scalar_one(),
        newest_match=next(iter(list_matching_jobs(user, query).items), None),
    )


def get_open_job(user: User, job_id: uuid.UUID) -> JobResponse:
    statement = LISTINGS.where(Job.id == job_id, IS_OPEN)
    row = db.session.execute(statement, {"now": get_current_time()}).mappings().first()
    if row is None:
        raise NotFoundError("job", job_id)
    return _build_response(user, row)


def list_saved_jobs(user: User) -> JobPage:
    """All in one page, so that the app can keep them offline."""
    statement = (
        LISTINGS.join_from(Job, SavedJob)
        .where(SavedJob.user_id == user.id, IS_OPEN)
        .order_by(SavedJob.created_at.desc())
    )
    rows = db.session.execute(statement, {"now": get_current_time()}).mappings()
    return JobPage(items=[_build_response(user, row) for row in rows])


def save_job(user: User, job_id: uuid.UUID) -> None:
    lock_account(user)
    get_open_job(user, job_id)
    if len({job.id for job in list_saved_jobs(user).items} - {job_id}) >= MAX_SAVED_JOB_COUNT:
        message = f"an account has at most {MAX_SAVED_JOB_COUNT} saved jobs"
        raise ConflictError("too_many_saved_jobs", message)
    db.session.execute(
        insert(SavedJob).values(user_id=user.id, job_id=job_id).on_conflict_do_nothing()
    )


def unsave_job(user: User, job_id: uuid.UUID) -> None:
    db.session.execute(
        delete(SavedJob).where(SavedJob.user_id == user.id, SavedJob.job_id == job_id)
    )


def list_all_listings(query: JobSearchQuery) -> JobListingPage:
    """Expired and future listings too."""
    search_terms = job_search.split_search_text(query.q)
    listings = SEARCHED_LISTINGS if search_terms else ALL_LISTINGS
    return JobListingPage.model_validate(listings.load_page(query, search_terms=search_terms))


def get_listing(job_id: uuid.UUID) -> Job:
    job = db.session.get(Job, job_id)
    if job is None:
        raise NotFoundError("job", job_id)
    return job


def update_listing(job: Job, request: JobRequest) -> Job:
    """Fill a new or stored `job` from `request`, and add it to the session."""
    for name, value in request.model_dump(exclude_none=True).items():
        setattr(job, name, value)
    job.id = job.id or uuid.uuid4()
    job.posted_at = job.posted_at or get_current_time()
    job.required_endorsements = sorted({str(item) for item in request.required_endorsements})
    job.search_terms = job_search.build_search_terms(
        f"{job.title} {job.employer} {job.region}",
        job.job_type,
        job.min_experience_years,
        job.required_endorsements,
    )
    db.session.add(job)
    return job


def _build_match_parameters(user: User, query: JobQuery) -> dict[str, Any]:
    return {
        "now": get_current_time(),
        "experience_years": user.experience_years,
        "endorsements": sorted(expand_endorsements(user.endorsements)),
        "job_type": None if query.job_type == "any" else query.job_type or user.job_type,
    }


def _list_match_conditions(has_job_type: bool) -> list[ColumnElement[bool]]:
    conditions: list[ColumnElement[bool]] = [IS_OPEN, IS_QUALIFIED]
    if has_job_type:
        conditions.append(Job.job_type == bindparam("job_type"))
    return conditions


@cache
def _build_match_query(
    has_job_type: bool, search_condition: ColumnElement[bool] | None
) -> KeysetQuery:
    statement = LISTINGS.where(*_list_match_conditions(has_job_type))
    if search_condition is not None:
        statement = statement.where(search_condition)
    return KeysetQuery(statement, Job.posted_at, Job.id)


def _build_response(user: User, row: Mapping[Any, Any]) -> JobResponse:
    missing = set(row["required_endorsements"]) - expand_endorsements(user.endorsements)
    return JobResponse.model_validate({**row, "missing_endorsements": sorted(missing)})
