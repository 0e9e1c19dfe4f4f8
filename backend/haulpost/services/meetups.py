"""Creating, changing and answering meetups."""

import uuid
from collections.abc import Iterable
from datetime import timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import delete, func, select

from haulpost.errors import ConflictError, ForbiddenError, InvalidInputError
from haulpost.extensions import db
from haulpost.models.accounts import User
from haulpost.models.badges import BadgeCounter
from haulpost.models.locations import Location
from haulpost.models.meetups import Attendance, Meetup, MeetupParticipant
from haulpost.models.notifications import NotificationGroup
from haulpost.schemas.conversations import ConversationResponse
from haulpost.schemas.meetups import (
    MeetupRequest,
    MeetupResponse,
    VenueTimeQuery,
    VenueTimeResponse,
)
from haulpost.services import conversations
from haulpost.services.accounts import require_verified
from haulpost.services.badges import record_progress
from haulpost.services.friends import require_friends
from haulpost.services.meetup_reads import (
    describe_meetup,
    get_visible_meetup,
    has_ended,
    list_participants,
)
from haulpost.services.notifications import notify_driver
from haulpost.services.realtime import publish_event
from haulpost.services.task_queue import enqueue_task
from haulpost.utils.clock import get_current_time
from haulpost.utils.geography import Position
from haulpost.utils.time_zones import get_time_zone

REMINDER_LEAD_TIME = timedelta(hours=1)
# The database's clock releases the reminder's task, and may be ahead of this process's.
MAX_CLOCK_SKEW = timedelta(minutes=1)
MAX_LEAD_TIME = timedelta(days=365)
RESPONSE_PHRASES = {Attendance.GOING: "is going.", Attendance.DECLINED: "can’t make it."}


def resolve_venue_time(query: VenueTimeQuery) -> VenueTimeResponse:
    zone = get_time_zone(query.position)
    return VenueTimeResponse(starts_at=query.local_time.replace(tzinfo=zone), time_zone=zone.key)


def create_meetup(host: User, request: MeetupRequest) -> MeetupResponse:
    require_verified(host)
    meetup = Meetup(id=uuid.uuid4(), host_id=host.id)
    _apply_request(meetup, request)
    db.session.add(meetup)
    db.session.flush()
    db.session.add(
        MeetupParticipant(meetup_id=meetup.id, user_id=host.id, response=Attendance.GOING)
    )
    _invite_friends(host, meetup, set(request.invitee_ids))
    _record_hosted_count(host)
    return describe_meetup(host, meetup)


def update_meetup(host: User, meetup_id: uuid.UUID, request: MeetupRequest) -> MeetupResponse:
    meetup = _lock_hosted_meetup(host, meetup_id)
    _require_open(meetup)
    previous_details = (meetup.title, meetup.starts_at, meetup.lat, meetup.lng)
    previous_ids, invitee_ids = _list_invitee_ids(meetup), set(request.invitee_ids)

    removal = f"{host.display_name} took you off the invitation list."
    _notify_drivers(previous_ids - invitee_ids, meetup, meetup.title, removal, path="/meetups")
    removed_ids = db.session.scalars(
        delete(MeetupParticipant)
        .where(MeetupParticipant.meetup_id == meetup.id)
        .where(MeetupParticipant.user_id.not_in({host.id} | (previous_ids & invitee_ids)))
        .returning(MeetupParticipant.user_id)
    ).all()
    _apply_request(meetup, request)
    added_ids = invitee_ids - previous_ids
    _invite_friends(host, meetup, added_ids)
    if previous_details != (meetup.title, meetup.starts_at, meetup.lat, meetup.lng):
        title = f"Changed: {meetup.title}"
        _notify_drivers(previous_ids & invitee_ids, meetup, title, _format_details(meetup))
    conversations.update_meetup_group(meetup, added_ids, removed_ids)
    _publish_change(meetup, {host.id} | previous_ids)
    return describe_meetup(host, meetup)


def cancel_meetup(host: User, meetup_id: uuid.UUID) -> MeetupResponse:
    meetup = _lock_hosted_meetup(host, meetup_id)
    if not meetup.cancelled:
        _require_open(meetup)
        meetup.cancelled = True
        invitee_ids = _list_invitee_ids(meetup)
        body = f"{host.display_name} called it off."
        _notify_drivers(invitee_ids, meetup, f"Cancelled: {meetup.title}", body)
        _record_hosted_count(host)
        _publish_change(meetup, {host.id} | invitee_ids)
    return describe_meetup(host, meetup)


def respond_to_meetup(user: User, meetup_id: uuid.UUID, response: Attendance) -> MeetupResponse:
    meetup = get_visible_meetup(user, meetup_id, should_lock=True)
    _require_open(meetup)
    if meetup.host_id == user.id:
        raise ForbiddenError("invitee_required", f"the host of meetup {meetup_id} cannot respond")
    participant = db.session.get(MeetupParticipant, (meetup.id, user.id))
    if participant is not None and participant.response != response:
        participant.response = response
        body = f"{user.display_name} {RESPONSE_PHRASES[response]}"
        _notify_drivers([meetup.host_id], meetup, meetup.title, body, actor_id=user.id)
        _publish_change(meetup, {meetup.host_id} | _list_invitee_ids(meetup))
    return describe_meetup(user, meetup)


def open_group_chat(user: User, meetup_id: uuid.UUID) -> ConversationResponse:
    require_verified(user)
    meetup = get_visible_meetup(user, meetup_id, should_lock=True)
    participant_ids = {meetup.host_id} | _list_invitee_ids(meetup)
    return conversations.open_meetup_group(user, meetup, participant_ids)


def send_reminder(meetup_id: uuid.UUID) -> None:
    """Every change of time queues a reminder; all but the one that is due do nothing."""
    meetup = db.session.get(Meetup, meetup_id, with_for_update=True)
    if meetup is None or meetup.cancelled or meetup.is_reminder_sent:
        return
    if timedelta(0) < meetup.starts_at - get_current_time() <= REMINDER_LEAD_TIME + MAX_CLOCK_SKEW:
        meetup.is_reminder_sent = True
        participants = list_participants(meetup.host_id, meetup)
        user_ids = [row.driver.id for row in participants if row.response != Attendance.DECLINED]
        if meetup.host_id in user_ids:
            title = f"In an hour: {meetup.title}"
            _notify_drivers(user_ids, meetup, title, _format_details(meetup))


def _lock_hosted_meetup(user: User, meetup_id: uuid.UUID) -> Meetup:
    meetup = get_visible_meetup(user, meetup_id, should_lock=True)
    if meetup.host_id != user.id:
        raise ForbiddenError("host_required", f"only the host can change meetup {meetup_id}")
    return meetup


def _require_open(meetup: Meetup) -> None:
    if meetup.cancelled or has_ended(meetup):
        raise ConflictError("meetup_closed", f"meetup {meetup.id} is cancelled or has ended")


def _apply_request(meetup: Meetup, request: MeetupRequest) -> None:
    meetup.title = request.title
    meetup.place_name, position = _resolve_place(request)
    meetup.location_id = request.location_id
    meetup.lat, meetup.lng = position
    meetup.time_zone = get_time_zone(position).key
    if request.starts_at == meetup.starts_at:
        return
    now = get_current_time()
    if not now < request.starts_at <= now + MAX_LEAD_TIME:
        message = (
            f"startsAt: must be within the next {MAX_LEAD_TIME.days} days, "
            f"got {request.starts_at.isoformat()}"
        )
        raise InvalidInputError("meetup_time_out_of_range", message, field="startsAt")
    meetup.starts_at = request.starts_at
    reminder_time = request.starts_at - REMINDER_LEAD_TIME
    # Within the last hour, the invitation itself is the reminder.
    meetup.is_reminder_sent = reminder_time <= now
    if not meetup.is_reminder_sent:
        enqueue_task("send_meetup_reminder", run_at=reminder_time, meetup_id=str(meetup.id))


def _resolve_place(request: MeetupRequest) -> tuple[str, Position]:
    if request.location_id is None:
        if request.lat is None or request.lng is None:
            message = "locationId: is required unless lat and lng are given"
            raise InvalidInputError("invalid_input", message, field="locationId")
        return request.place_name, Position(request.lat, request.lng)
    location = db.session.get(Location, request.location_id)
    if location is None or location.is_hidden:
        message = f"locationId: location {request.location_id} does not exist"
        raise InvalidInputError("meetup_place_not_found", message, field="locationId")
    return location.name, location.position


def _invite_friends(host: User, meetup: Meetup, invitee_ids: set[uuid.UUID]) -> None:
    require_friends(host, invitee_ids, "inviteeIds")
    db.session.add_all(
        MeetupParticipant(meetup_id=meetup.id, user_id=invitee_id) for invitee_id in invitee_ids
    )
    title = f"{host.display_name} invited you: {meetup.title}"
    _notify_drivers(invitee_ids, meetup, title, _format_details(meetup))
    _publish_change(meetup, invitee_ids)


def _list_invitee_ids(meetup: Meetup) -> set[uuid.UUID]:
    """Leaves out the invitees who have a block with the host."""
    return {row.driver.id for row in list_participants(meetup.host_id, meetup)} - {meetup.host_id}


def _record_hosted_count(host: User) -> None:
    statement = select(func.count()).where(Meetup.host_id == host.id, ~Meetup.cancelled)
    record_progress(host.id, BadgeCounter.MEETUPS, db.session.scalars(statement).one())


def _format_details(meetup: Meetup) -> str:
    local_time = meetup.starts_at.astimezone(ZoneInfo(meetup.time_zone))
    return f"{local_time:%a, %b %-d, %-I:%M %p %Z} at {meetup.place_name}"


def _notify_drivers(
    user_ids: Iterable[uuid.UUID],
    meetup: Meetup,
    title: str,
    body: str,
    *,
    path: str | None = None,
    actor_id: uuid.UUID | None = None,
) -> None:
    for user_id in user_ids:
        notify_driver(
            user_id,
            NotificationGroup.MEETUPS,
            title=title,
            body=body,
            path=path or f"/meetups/{meetup.id}",
            actor_id=actor_id or meetup.host_id,
        )


def _publish_change(meetup: Meetup, user_ids: Iterable[uuid.UUID]) -> None:
    publish_event("meetup.changed", {"meetupId": str(meetup.id)}, user_ids)
