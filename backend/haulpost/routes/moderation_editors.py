import uuid

from apiflask import APIBlueprint, EmptySchema

from haulpost.middleware.authentication import get_current_user
from haulpost.models.jobs import Job
from haulpost.models.news import NewsSource
from haulpost.schemas.common import PageQuery
from haulpost.schemas.jobs import JobListing, JobListingPage, JobRequest, JobSearchQuery
from haulpost.schemas.moderation import (
    LocationEditRequest,
    ManagedLocationPage,
    ManagedLocationResponse,
)
from haulpost.schemas.news import (
    ManagedNewsSourcePage,
    ManagedNewsSourceResponse,
    NewsSourceRequest,
)
from haulpost.services import jobs
from haulpost.services.moderation import editors
from haulpost.services.news import sources

blueprint = APIBlueprint("moderation_editors", __name__, url_prefix="/moderation")


@blueprint.get("/locations/hidden")
@blueprint.input(PageQuery, location="query")
@blueprint.output(ManagedLocationPage)
def list_hidden_locations(query_data: PageQuery) -> ManagedLocationPage:
    return editors.list_hidden_locations(query_data)


@blueprint.get("/locations/<uuid:location_id>")
@blueprint.output(ManagedLocationResponse)
def get_managed_location(location_id: uuid.UUID) -> ManagedLocationResponse:
    return editors.get_location(location_id)


@blueprint.post("/locations")
@blueprint.input(LocationEditRequest)
@blueprint.output(ManagedLocationResponse, status_code=201)
def create_location(json_data: LocationEditRequest) -> ManagedLocationResponse:
    return editors.save_location(get_current_user(), None, json_data)


@blueprint.put("/locations/<uuid:location_id>")
@blueprint.input(LocationEditRequest)
@blueprint.output(ManagedLocationResponse)
def update_location(
    location_id: uuid.UUID, json_data: LocationEditRequest
) -> ManagedLocationResponse:
    return editors.save_location(get_current_user(), location_id, json_data)


@blueprint.get("/news-sources")
@blueprint.output(ManagedNewsSourcePage)
def list_managed_news_sources() -> ManagedNewsSourcePage:
    return sources.list_all_sources()


@blueprint.post("/news-sources")
@blueprint.input(NewsSourceRequest)
@blueprint.output(ManagedNewsSourceResponse, status_code=201)
def create_news_source(json_data: NewsSourceRequest) -> NewsSource:
    return editors.save_news_source(get_current_user(), None, json_data)


@blueprint.put("/news-sources/<uuid:source_id>")
@blueprint.input(NewsSourceRequest)
@blueprint.output(ManagedNewsSourceResponse)
def update_news_source(source_id: uuid.UUID, json_data: NewsSourceRequest) -> NewsSource:
    """Also queues a fetch. lastFetchResult is null until that has run."""
    return editors.save_news_source(get_current_user(), source_id, json_data)


@blueprint.delete("/news-sources/<uuid:source_id>")
@blueprint.output(EmptySchema, status_code=204)
def delete_news_source(source_id: uuid.UUID) -> None:
    editors.delete_news_source(get_current_user(), source_id)


@blueprint.get("/jobs")
@blueprint.input(JobSearchQuery, location="query")
@blueprint.output(JobListingPage)
def list_job_listings(query_data: JobSearchQuery) -> JobListingPage:
    return jobs.list_all_listings(query_data)


@blueprint.post("/jobs")
@blueprint.input(JobRequest)
@blueprint.output(JobListing, status_code=201)
def create_job(json_data: JobRequest) -> Job:
    return editors.save_job(get_current_user(), None, json_data)


@blueprint.put("/jobs/<uuid:job_id>")
@blueprint.input(JobRequest)
@blueprint.output(JobListing)
def update_job(job_id: uuid.UUID, json_data: JobRequest) -> Job:
    return editors.save_job(get_current_user(), job_id, json_data)


@blueprint.delete("/jobs/<uuid:job_id>")
@blueprint.output(EmptySchema, status_code=204)
def delete_job(job_id: uuid.UUID) -> None:
    editors.delete_job(get_current_user(), job_id)
