"""Word search over job listings.

A listing's `search_terms` hold the prefixes of its words and one term per requirement, so that the
GIN index alone can tell whether a driver's search has few matches or many. PostgreSQL's estimates
cannot: "hazmat" is a common word, yet it matches nothing for a driver without the endorsement.
"""

import uuid
from collections.abc import Collection, Iterable
from itertools import combinations

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, bindparam, false, func, select

from haulpost.extensions import db
from haulpost.models.jobs import Job
from haulpost.utils.text import normalize_search_text

MAX_TERM_LENGTH = 12
MAX_CANDIDATE_COUNT = 200
RECENT_LISTING_COUNT = 600

IS_CANDIDATE: ColumnElement[bool] = Job.id == any_(bindparam("candidate_ids", type_=ARRAY(Uuid)))
# COALESCE hides the GIN index and its estimate from the planner, which then reads newest first.
HAS_TERMS: ColumnElement[bool] = func.coalesce(
    Job.search_terms.bool_op("@>")(bindparam("search_terms")), false()
)
# A common word fills a page from the next listings alone, which is cheaper than the GIN index.
RECENT_WINDOW_START = (
    select(Job.posted_at)
    .where(Job.posted_at <= bindparam("last_time"))
    .order_by(Job.posted_at.desc())
    .offset(RECENT_LISTING_COUNT)
    .limit(1)
    .correlate(None)
    .scalar_subquery()
)
IS_RECENT_MATCH = HAS_TERMS & (Job.posted_at >= RECENT_WINDOW_START)
# Materialized, so that the limit below cannot make a sequential scan look cheap.
INDEXED_MATCHES = (
    select(Job.id)
    .where(Job.search_terms.bool_op("@>")(bindparam("required_terms")))
    .where(Job.search_terms.bool_op("&&")(bindparam("experience_terms")))
    .where(Job.search_terms.bool_op("&&")(bindparam("endorsement_terms")))
    .cte()
    .prefix_with("MATERIALIZED")
)
CANDIDATE_IDS = select(INDEXED_MATCHES).limit(MAX_CANDIDATE_COUNT + 1)


def split_search_text(text: str) -> list[str]:
    return [word[:MAX_TERM_LENGTH] for word in normalize_search_text(text).split()]


def build_search_terms(
    text: str, job_type: str, experience_years: int, endorsements: Iterable[str]
) -> list[str]:
    prefixes = {word[: index + 1] for word in split_search_text(text) for index in range(len(word))}
    requirements = [
        f"type={job_type}",
        f"years={experience_years}",
        _format_endorsement_term(endorsements),
    ]
    return sorted([*prefixes, *requirements])


def find_candidate_ids(
    search_terms: list[str],
    job_type: str | None,
    experience_years: int,
    endorsements: Collection[str],
) -> list[uuid.UUID] | None:
    """The listings with `search_terms` that the driver qualifies for, or None for too many."""
    parameters = {
        "required_terms": [*search_terms, *([f"type={job_type}"] if job_type else [])],
        "experience_terms": [f"years={years}" for years in range(experience_years + 1)],
        "endorsement_terms": [
            _format_endorsement_term(subset)
            for size in range(len(endorsements) + 1)
            for subset in combinations(endorsements, size)
        ],
    }
    candidate_ids = list(db.session.scalars(CANDIDATE_IDS, parameters))
    return candidate_ids if len(candidate_ids) <= MAX_CANDIDATE_COUNT else None


def _format_endorsement_term(endorsements: Iterable[str]) -> str:
    return "endorsements=" + "".join(sorted(endorsements))
