import uuid

from apiflask import APIBlueprint

from haulpost.middleware.authentication import get_current_user
from haulpost.middleware.idempotency import accept_idempotency_key
from haulpost.models.reports import ContentReport
from haulpost.schemas.posts import DriverProfileResponse
from haulpost.schemas.reports import ContentReportRequest, ContentReportResponse
from haulpost.services import drivers

blueprint = APIBlueprint("drivers", __name__, url_prefix="/drivers")


@blueprint.get("/<uuid:driver_id>")
@blueprint.output(DriverProfileResponse)
def get_driver_profile(driver_id: uuid.UUID) -> DriverProfileResponse:
    return drivers.get_driver_profile(get_current_user(), driver_id)


@blueprint.post("/<uuid:driver_id>/reports")
@accept_idempotency_key
@blueprint.input(ContentReportRequest)
@blueprint.output(ContentReportResponse, status_code=201)
def report_driver(driver_id: uuid.UUID, json_data: ContentReportRequest) -> ContentReport:
    return drivers.report_driver(get_current_user(), driver_id, json_data.reason)
