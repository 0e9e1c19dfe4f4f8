import uuid

from apiflask import APIBlueprint, EmptySchema

from haulpost.middleware.authentication import get_current_user
from haulpost.models.moderation import ActionKind
from haulpost.schemas.common import PageQuery
from haulpost.schemas.moderation import (
    DecisionRequest,
    ModerationActionPage,
    ModerationSummaryResponse,
    ReportedTargetPage,
    SuspendedDriverPage,
)
from haulpost.services.moderation import decisions, log, queue, suspensions

blueprint = APIBlueprint("moderation", __name__, url_prefix="/moderation")


@blueprint.get("/summary")
@blueprint.output(ModerationSummaryResponse)
def summarize_moderation_queues() -> ModerationSummaryResponse:
    return queue.summarize_queues()


@blueprint.get("/reports")
@blueprint.input(PageQuery, location="query")
@blueprint.output(ReportedTargetPage)
def list_reported_targets(query_data: PageQuery) -> ReportedTargetPage:
    return queue.list_reported_targets(query_data)


@blueprint.post("/reports/<uuid:target_id>/decision")
@blueprint.input(DecisionRequest)
@blueprint.output(EmptySchema, status_code=204)
def decide_reports(target_id: uuid.UUID, json_data: DecisionRequest) -> None:
    """Fails with 409 already_decided when the target has no open report."""
    decisions.decide_reports(get_current_user(), target_id, ActionKind(json_data.action))


@blueprint.get("/suspensions")
@blueprint.input(PageQuery, location="query")
@blueprint.output(SuspendedDriverPage)
def list_suspended_drivers(query_data: PageQuery) -> SuspendedDriverPage:
    return suspensions.list_suspended_drivers(query_data)


@blueprint.delete("/suspensions/<uuid:driver_id>")
@blueprint.output(EmptySchema, status_code=204)
def reinstate_driver(driver_id: uuid.UUID) -> None:
    suspensions.reinstate_driver(get_current_user(), driver_id)


@blueprint.get("/actions")
@blueprint.input(PageQuery, location="query")
@blueprint.output(ModerationActionPage)
def list_moderation_actions(query_data: PageQuery) -> ModerationActionPage:
    return log.list_actions(query_data)
