import uuid

from apiflask import APIBlueprint, EmptySchema

from haulpost.middleware.authentication import get_current_user
from haulpost.middleware.idempotency import accept_idempotency_key
from haulpost.middleware.rate_limits import limiter
from haulpost.models.reports import ContentReport
from haulpost.schemas.common import PageQuery
from haulpost.schemas.location_reports import LocationReportRequest, LocationReportResponse
from haulpost.schemas.locations import (
    BrandPage,
    LocationDetailResponse,
    LocationMapQuery,
    LocationMapResponse,
    LocationPage,
    LocationSearchQuery,
)
from haulpost.schemas.reports import ContentReportRequest, ContentReportResponse
from haulpost.schemas.reviews import ReviewPage, ReviewRequest, SavedReviewResponse
from haulpost.services.locations import brands, clusters, detail, reporting, reviews, search

blueprint = APIBlueprint("locations", __name__, url_prefix="/locations")


@blueprint.get("")
@blueprint.input(LocationSearchQuery, location="query")
@blueprint.output(LocationPage)
def search_locations(query_data: LocationSearchQuery) -> LocationPage:
    return search.search_locations(query_data)


@blueprint.get("/map")
@blueprint.input(LocationMapQuery, location="query")
@blueprint.output(LocationMapResponse)
def list_location_markers(query_data: LocationMapQuery) -> LocationMapResponse:
    """The matches inside the bounds, as at most 136 locations and clusters."""
    return clusters.load_markers(query_data)


@blueprint.get("/brands")
@blueprint.output(BrandPage)
def list_brands() -> BrandPage:
    return brands.list_brands()


@blueprint.get("/<uuid:location_id>")
@blueprint.output(LocationDetailResponse)
def get_location(location_id: uuid.UUID) -> LocationDetailResponse:
    return detail.get_location_detail(location_id)


@blueprint.post("/<uuid:location_id>/reports")
@accept_idempotency_key
@limiter.limit("120 per hour")
@blueprint.input(LocationReportRequest)
@blueprint.output(LocationReportResponse, status_code=201)
def create_location_report(
    location_id: uuid.UUID, json_data: LocationReportRequest
) -> LocationReportResponse:
    """Fails with 429 report_too_soon within 15 minutes of the driver's last one of this kind."""
    return reporting.create_report(get_current_user(), location_id, json_data)


@blueprint.post("/<uuid:location_id>/problems")
@accept_idempotency_key
@blueprint.input(ContentReportRequest)
@blueprint.output(ContentReportResponse, status_code=201)
def report_location_problem(
    location_id: uuid.UUID, json_data: ContentReportRequest
) -> ContentReport:
    """Tell the moderators that the listing is wrong."""
    return reporting.report_problem(get_current_user(), location_id, json_data.reason)


@blueprint.get("/<uuid:location_id>/reviews")
@blueprint.input(PageQuery, location="query")
@blueprint.output(ReviewPage)
def list_reviews(location_id: uuid.UUID, query_data: PageQuery) -> ReviewPage:
    return reviews.list_reviews(get_current_user(), location_id, query_data)


@blueprint.post("/<uuid:location_id>/reviews")
@accept_idempotency_key
@limiter.limit("60 per hour")
@blueprint.input(ReviewRequest)
@blueprint.output(SavedReviewResponse, status_code=201)
def save_review(location_id: uuid.UUID, json_data: ReviewRequest) -> SavedReviewResponse:
    """A driver's second review of a location replaces the first."""
    return reviews.save_review(get_current_user(), location_id, json_data)


@blueprint.delete("/<uuid:location_id>/reviews/<uuid:review_id>")
@blueprint.output(EmptySchema, status_code=204)
def delete_review(location_id: uuid.UUID, review_id: uuid.UUID) -> None:
    reviews.delete_own_review(get_current_user(), location_id, review_id)


@blueprint.post("/<uuid:location_id>/reviews/<uuid:review_id>/reports")
@accept_idempotency_key
@blueprint.input(ContentReportRequest)
@blueprint.output(ContentReportResponse, status_code=201)
def report_review(
    location_id: uuid.UUID, review_id: uuid.UUID, json_data: ContentReportRequest
) -> ContentReport:
    return reviews.report_review(get_current_user(), location_id, review_id, json_data.reason)
