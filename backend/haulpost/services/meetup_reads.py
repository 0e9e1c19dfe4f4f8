"""Reading meetups. Only a participant who can see the host can see one."""

import uuid
from collections.abc import Sequence
from datetime import timedelta
from functools import cache
from typing import Any

from sqlalchemy import Row, Select, func, inspect, select
from sqlalchemy.orm import aliased

from haulpost.errors import NotFoundError
from haulpost.extensions import db
from haulpost.models.accounts import User
from haulpost.models.meetups import Attendance, Meetup, MeetupParticipant
from haulpost.schemas.meetups import MeetupListQuery, MeetupPage, MeetupResponse
from haulpost.services.keyset_query import KeysetQuery
from haulpost.services.visibility import (
    VIEWER_ID,
    build_visibility_condition,
    bundle_driver_columns,
)
from haulpost.utils.clock import get_current_time

# A meetup counts as upcoming while it is under way.
DURATION = timedelta(hours=3)


def list_meetups(viewer: User, query: MeetupListQuery) -> MeetupPage:
    meetups = _build_page_query(is_past=query.period == "past")
    page = meetups.load_page(query, start_time=get_current_time() - DURATION, viewer_id=viewer.id)
    return MeetupPage.model_validate(page)


def get_visible_meetup(viewer: User, meetup_id: uuid.UUID, *, should_lock: bool = False) -> Meetup:
    statement = _restrict_to_visible(select(Meetup)).where(Meetup.id == meetup_id)
    if should_lock:
        statement = statement.with_for_update(of=Meetup, key_share=True)
    meetup: Meetup | None = db.session.scalar(statement, {"viewer_id": viewer.id})
    if meetup is None:
        raise NotFoundError("meetup", meetup_id)
    return meetup


def describe_meetup(viewer: User, meetup: Meetup) -> MeetupResponse:
    participants = list_participants(viewer.id, meetup)
    responses = {row.driver.id: row.response for row in participants}
    return MeetupResponse.model_validate(
        {
            **{name: getattr(meetup, name) for name in inspect(Meetup).columns.keys()},  # noqa: SIM118
            "participants": participants,
            "going_count": list(responses.values()).count(Attendance.GOING),
            "own_response": responses[viewer.id],
            "has_ended": has_ended(meetup),
        }
    )


def list_participants(viewer_id: uuid.UUID, meetup: Meetup) -> Sequence[Row[*tuple[Any, ...]]]:
    """The participants whom the viewer can see, the host first."""
    return db.session.execute(
        select(
            bundle_driver_columns("driver"),
            MeetupParticipant.response,
            MeetupParticipant.invited_at,
        )
        .select_from(MeetupParticipant)
        .join(User)
        .where(MeetupParticipant.meetup_id == meetup.id, build_visibility_condition(viewer_id))
        .order_by(User.id != meetup.host_id, User.display_name, User.id)
    ).all()


def has_ended(meetup: Meetup) -> bool:
    return meetup.starts_at + DURATION < get_current_time()


def _restrict_to_visible(statement: Select[*tuple[Any, ...]]) -> Select[*tuple[Any, ...]]:
    return (
        statement.join(MeetupParticipant, MeetupParticipant.meetup_id == Meetup.id)
        .join(User, User.id == Meetup.host_id)
        .where(MeetupParticipant.user_id == VIEWER_ID, build_visibility_condition(VIEWER_ID))
    )


@cache
def _build_page_query(is_past: bool) -> KeysetQuery:
    guest = aliased(MeetupParticipant)
    going_count = (
        select(func.count())
        .select_from(guest)
        .join(User, User.id == guest.user_id)
        .where(guest.meetup_id == Meetup.id, guest.response == Attendance.GOING)
        .where(build_visibility_condition(VIEWER_ID))
        .correlate(Meetup)
    )
    columns = select(
        Meetup.id,
        Meetup.host_id,
        Meetup.title,
        Meetup.place_name,
        Meetup.starts_at,
        Meetup.time_zone,
        Meetup.cancelled,
        MeetupParticipant.response.label("own_response"),
        going_count.label("going_count"),
    ).select_from(Meetup)
    return KeysetQuery(
        _restrict_to_visible(columns), Meetup.starts_at, Meetup.id, is_oldest_first=not is_past
    )
