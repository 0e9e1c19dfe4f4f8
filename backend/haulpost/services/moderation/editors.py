"""Changes to locations, news sources and jobs. An id of None creates one."""

import uuid

from sqlalchemy import select, tuple_

from haulpost.errors import NotFoundError
from haulpost.extensions import db
from haulpost.models.accounts import User
from haulpost.models.jobs import Job
from haulpost.models.locations import Location
from haulpost.models.moderation import ActionKind, ActionTargetType
from haulpost.models.news import NewsSource
from haulpost.schemas.common import PageQuery
from haulpost.schemas.jobs import JobRequest
from haulpost.schemas.moderation import (
    LocationEditRequest,
    ManagedLocationPage,
    ManagedLocationResponse,
)
from haulpost.schemas.news import NewsSourceRequest
from haulpost.services import jobs
from haulpost.services.moderation.log import record_action
from haulpost.services.moderation.weekly_hours import format_weekly_hours, read_weekly_hours
from haulpost.services.news import sources
from haulpost.services.pagination import NameCursor, decode_cursor, split_page
from haulpost.utils.clock import get_current_time


def get_location(location_id: uuid.UUID) -> ManagedLocationResponse:
    return _describe_location(_load_location(location_id))


def list_hidden_locations(query: PageQuery) -> ManagedLocationPage:
    key = (Location.name, Location.id)
    statement = select(Location).where(Location.is_hidden).order_by(*key).limit(query.limit + 1)
    if query.cursor:
        last_key = decode_cursor(query.cursor, NameCursor)
        statement = statement.where(tuple_(*key) > last_key)
    locations, next_cursor = split_page(
        db.session.scalars(statement).all(), query.limit, lambda row: (row.name, row.id)
    )
    items = [_describe_location(location) for location in locations]
    return ManagedLocationPage(items=items, next_cursor=next_cursor)


def save_location(
    moderator: User, location_id: uuid.UUID | None, request: LocationEditRequest
) -> ManagedLocationResponse:
    location = _load_location(location_id) if location_id else Location()
    for name, value in request.model_dump(mode="json", exclude={"weekly_hours"}).items():
        setattr(location, name, sorted(set(value)) if isinstance(value, list) else value)
    if "weekly_hours" in request.model_fields_set:
        week = request.weekly_hours
        location.hours = format_weekly_hours(week) if week else None
    location.edited_at = get_current_time()
    db.session.add(location)
    db.session.flush()
    _record_save(moderator, ActionTargetType.LOCATION, location_id, location.name)
    return _describe_location(location)


def save_news_source(
    moderator: User, source_id: uuid.UUID | None, request: NewsSourceRequest
) -> NewsSource:
    source = sources.get_source(source_id) if source_id else NewsSource()
    sources.save_source(source, request)
    _record_save(moderator, ActionTargetType.NEWS_SOURCE, source_id, source.name)
    return source


def delete_news_source(moderator: User, source_id: uuid.UUID) -> None:
    source = sources.get_source(source_id)
    db.session.delete(source)
    record_action(
        moderator, ActionKind.REMOVE, ActionTargetType.NEWS_SOURCE, target_name=source.name
    )


def save_job(moderator: User, job_id: uuid.UUID | None, request: JobRequest) -> Job:
    job = jobs.update_listing(jobs.get_listing(job_id) if job_id else Job(), request)
    _record_save(moderator, ActionTargetType.JOB, job_id, job.title)
    return job


def delete_job(moderator: User, job_id: uuid.UUID) -> None:
    job = jobs.get_listing(job_id)
    db.session.delete(job)
    record_action(moderator, ActionKind.REMOVE, ActionTargetType.JOB, target_name=job.title)


def _load_location(location_id: uuid.UUID) -> Location:
    """Hidden ones too."""
    location = db.session.get(Location, location_id)
    if location is None:
        raise NotFoundError("location", location_id)
    return location


def _describe_location(location: Location) -> ManagedLocationResponse:
    response = ManagedLocationResponse.model_validate(location)
    response.weekly_hours = read_weekly_hours(location)
    return response


def _record_save(
    moderator: User, target_type: ActionTargetType, existing_id: uuid.UUID | None, name: str
) -> None:
    kind = ActionKind.UPDATE if existing_id else ActionKind.CREATE
    record_action(moderator, kind, target_type, target_name=name)
