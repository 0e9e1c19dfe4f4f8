import uuid

from apiflask import APIBlueprint, EmptySchema

from haulpost.middleware.authentication import get_current_user
from haulpost.schemas.jobs import JobPage, JobQuery, JobResponse, JobSummaryResponse
from haulpost.services import jobs

blueprint = APIBlueprint("jobs", __name__)


@blueprint.get("/jobs")
@blueprint.input(JobQuery, location="query")
@blueprint.output(JobPage)
def list_matching_jobs(query_data: JobQuery) -> JobPage:
    """Open listings that the driver qualifies for, the newest first."""
    return jobs.list_matching_jobs(get_current_user(), query_data)


@blueprint.get("/jobs/summary")
@blueprint.output(JobSummaryResponse)
def summarize_job_matches() -> JobSummaryResponse:
    return jobs.summarize_matches(get_current_user())


@blueprint.get("/jobs/<uuid:job_id>")
@blueprint.output(JobResponse)
def get_job(job_id: uuid.UUID) -> JobResponse:
    return jobs.get_open_job(get_current_user(), job_id)


@blueprint.get("/saved-jobs")
@blueprint.output(JobPage)
def list_saved_jobs() -> JobPage:
    return jobs.list_saved_jobs(get_current_user())


@blueprint.put("/saved-jobs/<uuid:job_id>")
@blueprint.output(EmptySchema, status_code=204)
def save_job(job_id: uuid.UUID) -> None:
    jobs.save_job(get_current_user(), job_id)


@blueprint.delete("/saved-jobs/<uuid:job_id>")
@blueprint.output(EmptySchema, status_code=204)
def unsave_job(job_id: uuid.UUID) -> None:
    jobs.unsave_job(get_current_user(), job_id)
