"""Drivers' reports of parking, fuel prices and scale status."""

import math
import uuid
from datetime import datetime, timedelta

from sqlalchemy import func, select

from haulpost.errors import InvalidInputError, RateLimitError
from haulpost.extensions import db
from haulpost.models.accounts import User
from haulpost.models.locations import (
    Location,
    LocationReport,
    LocationReportKind,
    LocationType,
    ScaleStatus,
)
from haulpost.models.points import PointKind
from haulpost.models.reports import ContentReport, ReportTargetType
from haulpost.schemas.location_reports import LocationReportRequest, LocationReportResponse
from haulpost.services.accounts import lock_account
from haulpost.services.locations import get_location
from haulpost.services.locations.offerings import list_report_kinds
from haulpost.services.points import award_points
from haulpost.services.reports import file_report
from haulpost.utils.clock import get_current_time

REPORT_INTERVAL = timedelta(minutes=15)
MAX_REPORT_AGE = timedelta(days=30)
POINT_KINDS = {
    LocationReportKind.PARKING: PointKind.PARKING_REPORT,
    LocationReportKind.FUEL: PointKind.FUEL_REPORT,
    LocationReportKind.SCALE: PointKind.SCALE_REPORT,
}


def create_report(
    user: User, location_id: uuid.UUID, request: LocationReportRequest
) -> LocationReportResponse:
    _check_applicable(get_location(location_id), request)
    lock_account(user)
    now = get_current_time()
    _check_interval(user, location_id, request.kind, now)
    observed_at = min(request.observed_at or now, now)
    if observed_at < now - MAX_REPORT_AGE:
        message = f"observedAt: must be within {MAX_REPORT_AGE.days} days, got {observed_at}"
        raise InvalidInputError("report_too_old", message, field="observedAt")
    columns = {**request.model_dump(), "id": uuid.uuid4(), "observed_at": observed_at}
    db.session.add(LocationReport(**columns, location_id=location_id, user_id=user.id))
    points_earned = award_points(user, POINT_KINDS[request.kind], columns["id"])
    return LocationReportResponse(**columns, points_earned=points_earned)


def report_problem(user: User, location_id: uuid.UUID, reason: str) -> ContentReport:
    return file_report(user, ReportTargetType.LOCATION, get_location(location_id).id, reason)


def _check_applicable(location: Location, request: LocationReportRequest) -> None:
    if request.kind not in list_report_kinds(location.type, *location.amenities):
        message = f"kind: a location of type {location.type} takes no {request.kind} report"
        raise InvalidInputError("report_not_applicable", message, field="kind")
    if request.status == ScaleStatus.BYPASS and location.type == LocationType.TRUCK_WASH:
        message = "status: a truck wash is open or closed, got bypass"
        raise InvalidInputError("report_not_applicable", message, field="status")


def _check_interval(
    user: User, location_id: uuid.UUID, kind: LocationReportKind, now: datetime
) -> None:
    """The interval runs from when a report arrived, since the sender chooses observedAt."""
    last_sent_at = db.session.scalar(
        select(func.max(LocationReport.created_at)).filter_by(
            location_id=location_id, kind=kind, user_id=user.id
        )
    )
    if last_sent_at and last_sent_at + REPORT_INTERVAL > now:
        raise RateLimitError(
            "report_too_soon",
            f"one {kind} report per location is accepted every {REPORT_INTERVAL}",
            retry_after_seconds=math.ceil((last_sent_at + REPORT_INTERVAL - now).total_seconds()),
        )
