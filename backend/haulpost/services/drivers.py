"""Other drivers' public profiles."""

import uuid

from haulpost.errors import NotFoundError
from haulpost.extensions import db
from haulpost.models.accounts import User
from haulpost.models.reports import ContentReport, ReportTargetType
from haulpost.schemas.accounts import BadgeSummary, DriverResponse
from haulpost.schemas.posts import DriverProfileResponse
from haulpost.services.badges import list_earned_badges
from haulpost.services.reports import file_report
from haulpost.services.visibility import get_visible_driver


def get_driver_profile(viewer: User, driver_id: uuid.UUID) -> DriverProfileResponse:
    driver = get_visible_driver(viewer, driver_id)
    return DriverProfileResponse(
        **dict(DriverResponse.model_validate(driver)),
        badges=[BadgeSummary.model_validate(badge) for badge in list_earned_badges(driver_id)],
        created_at=driver.created_at,
    )


def report_driver(reporter: User, driver_id: uuid.UUID, reason: str) -> ContentReport:
    """A blocked driver can still be reported, since a report often waits in the queue behind it."""
    if db.session.get(User, driver_id) is None:
        raise NotFoundError("driver", driver_id)
    return file_report(reporter, ReportTargetType.USER, driver_id, reason)
