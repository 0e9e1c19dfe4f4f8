"""One review per driver and location. A trigger recomputes the location's rating."""

import uuid
from typing import Any

from sqlalchemy import bindparam, delete, select

from haulpost.errors import NotFoundError
from haulpost.extensions import db
from haulpost.models.accounts import User
from haulpost.models.locations import Review
from haulpost.models.points import PointKind
from haulpost.models.reports import ContentReport, ReportTargetType
from haulpost.schemas.common import PageQuery
from haulpost.schemas.reviews import ReviewPage, ReviewRequest, SavedReviewResponse
from haulpost.services import points, reports
from haulpost.services.accounts import lock_account
from haulpost.services.keyset_query import KeysetQuery
from haulpost.services.locations import get_location
from haulpost.services.visibility import (
    VIEWER_ID,
    build_visibility_condition,
    bundle_driver_columns,
)

REVIEWS = (
    select(*Review.__table__.c, bundle_driver_columns("author"))
    .join_from(Review, User, User.id == Review.user_id)
    .where(Review.location_id == bindparam("location_id"))
)
OWN_REVIEW = REVIEWS.where(Review.user_id == VIEWER_ID)
OTHERS_REVIEWS = KeysetQuery(
    REVIEWS.where(
        Review.user_id != VIEWER_ID, ~Review.hidden, build_visibility_condition(VIEWER_ID)
    ),
    Review.created_at,
    Review.id,
)


def list_reviews(viewer: User, location_id: uuid.UUID, query: PageQuery) -> ReviewPage:
    parameters: dict[str, Any] = {"viewer_id": viewer.id, "location_id": location_id}
    own_review = None
    if not query.cursor:
        get_location(location_id)
        own_review = db.session.execute(OWN_REVIEW, parameters).first()
    page = OTHERS_REVIEWS.load_page(query, **parameters)
    return ReviewPage.model_validate({**page, "own_review": own_review})


def save_review(user: User, location_id: uuid.UUID, request: ReviewRequest) -> SavedReviewResponse:
    """Create the driver's review, or replace its content, which earns no points."""
    get_location(location_id)
    lock_account(user)
    review = _find_own_review(user, location_id)
    is_new = review is None
    review = review or Review(location_id=location_id, user_id=user.id)
    review.rating, review.text = request.rating, request.text
    db.session.add(review)
    db.session.flush()
    points_earned = points.award_points(user, PointKind.REVIEW, review.id) if is_new else 0
    row = db.session.execute(OWN_REVIEW, {"viewer_id": user.id, "location_id": location_id}).one()
    return SavedReviewResponse.model_validate({**row._asdict(), "points_earned": points_earned})


def delete_own_review(user: User, location_id: uuid.UUID, review_id: uuid.UUID) -> None:
    lock_account(user)
    review = _find_own_review(user, location_id)
    if review is None or review.id != review_id:
        raise NotFoundError("review", review_id)
    delete_review(review)


def delete_review(review: Review) -> None:
    points.revoke_points(PointKind.REVIEW, review.id)
    reports.clear_reports([review.id])
    db.session.execute(delete(Review).where(Review.id == review.id))


def report_review(
    reporter: User, location_id: uuid.UUID, review_id: uuid.UUID, reason: str
) -> ContentReport:
    review = db.session.get(Review, review_id)
    if review is None or review.location_id != location_id:
        raise NotFoundError("review", review_id)
    return reports.file_report(reporter, ReportTargetType.REVIEW, review_id, reason)


def _find_own_review(user: User, location_id: uuid.UUID) -> Review | None:
    return db.session.scalar(select(Review).filter_by(user_id=user.id, location_id=location_id))
