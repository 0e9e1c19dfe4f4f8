"""The reports queue: one item per target, the longest waiting first."""

from typing import Any

from sqlalchemy import Select, false, func, literal_column, or_, select, tuple_
from sqlalchemy.dialects.postgresql import JSONB, aggregate_order_by
from sqlalchemy.orm import aliased

from haulpost.extensions import db
from haulpost.models.accounts import AccountStatus, User
from haulpost.models.locations import Location, Review
from haulpost.models.news import FetchResult, NewsSource
from haulpost.models.posts import Comment, Post
from haulpost.models.reports import ContentReport
from haulpost.models.verifications import Verification
from haulpost.schemas.common import PageQuery
from haulpost.schemas.moderation import ModerationSummaryResponse, ReportedTargetPage
from haulpost.services.keyset_query import KeysetQuery
from haulpost.services.visibility import bundle_driver_columns

REASON_COUNT = 5
MAX_SUMMARY_COUNT = 100
# A literal, because a prepared statement cannot use a partial index through a parameter.
OPEN: Any = literal_column("'open'")

OtherReport = aliased(ContentReport)
IS_OPEN_FOR_TARGET = (OtherReport.target_id == ContentReport.target_id) & (
    OtherReport.status == OPEN
)


def _select_targets(*columns: Any) -> Select[*tuple[Any, ...]]:
    """The oldest open report of each target that still exists, joined to that target."""
    target_id = ContentReport.target_id
    older_report = select(OtherReport.id).where(
        IS_OPEN_FOR_TARGET,
        tuple_(OtherReport.created_at, OtherReport.id)
        < tuple_(ContentReport.created_at, ContentReport.id),
    )
    driver_id = func.coalesce(Post.author_id, Comment.author_id, Review.user_id, target_id)
    return (
        select(*columns)
        .select_from(ContentReport)
        .outerjoin(Post, Post.id == target_id)
        .outerjoin(Comment, Comment.id == target_id)
        .outerjoin(Review, Review.id == target_id)
        .outerjoin(Location, Location.id == func.coalesce(Review.location_id, target_id))
        .outerjoin(User, User.id == driver_id)
        .where(ContentReport.status == OPEN, ~older_report.exists())
        .where(or_(User.status != AccountStatus.DELETED, Location.id == target_id))
    )


def _select_reasons() -> Any:
    reporter = aliased(User)
    reason = func.jsonb_build_object(
        literal_column("'reporter_name'"),
        reporter.display_name,
        literal_column("'reason'"),
        OtherReport.reason,
    )
    return (
        select(func.jsonb_agg(aggregate_order_by(reason, OtherReport.created_at), type_=JSONB))
        .join_from(OtherReport, reporter, reporter.id == OtherReport.reporter_id)
        .where(IS_OPEN_FOR_TARGET)
        .scalar_subquery()
    )


REPORTED_TARGETS = KeysetQuery(
    _select_targets(
        ContentReport.id,
        ContentReport.created_at,
        ContentReport.target_type,
        ContentReport.target_id,
        _select_reasons().label("reasons"),
        bundle_driver_columns("driver"),
        func.coalesce(User.status == AccountStatus.SUSPENDED, false()).label("is_driver_suspended"),
        func.coalesce(Post.text, Comment.text, Review.text, Location.address).label("text"),
        Post.photos,
        Review.rating,
        func.coalesce(Post.hidden, false()).label("is_hidden"),
        Location.name.label("location_name"),
    ),
    ContentReport.created_at,
    ContentReport.id,
    is_oldest_first=True,
)
SUMMARY = select(
    select(func.count())
    .join_from(Verification, User, User.id == Verification.user_id)
    .where(Verification.decided_at.is_(None), User.status == AccountStatus.ACTIVE)
    .label("verification_count"),
    select(func.count())
    .select_from(_select_targets(ContentReport.id).limit(MAX_SUMMARY_COUNT).subquery())
    .label("reported_target_count"),
    select(func.count())
    .where(NewsSource.active, NewsSource.last_fetch_result != FetchResult.OK)
    .label("failing_source_count"),
)


def list_reported_targets(query: PageQuery) -> ReportedTargetPage:
    page = REPORTED_TARGETS.load_page(query)
    for item in page["items"]:
        item["report_count"] = len(item["reasons"])
        item["reasons"] = item["reasons"][:REASON_COUNT]
        item["driver"] = item["driver"] if item["driver"].id else None
    return ReportedTargetPage.model_validate(page)


def summarize_queues() -> ModerationSummaryResponse:
    return ModerationSummaryResponse.model_validate(db.session.execute(SUMMARY).one())
