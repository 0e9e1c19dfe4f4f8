import uuid

from apiflask import APIBlueprint

from haulpost.middleware.authentication import get_current_user
from haulpost.middleware.idempotency import accept_idempotency_key
from haulpost.middleware.rate_limits import limiter
from haulpost.models.meetups import Attendance
from haulpost.schemas.conversations import ConversationResponse
from haulpost.schemas.meetups import (
    AttendanceRequest,
    MeetupListQuery,
    MeetupPage,
    MeetupRequest,
    MeetupResponse,
    VenueTimeQuery,
    VenueTimeResponse,
)
from haulpost.services import meetup_reads, meetups

blueprint = APIBlueprint("meetups", __name__, url_prefix="/meetups")


@blueprint.get("")
@blueprint.input(MeetupListQuery, location="query")
@blueprint.output(MeetupPage)
def list_meetups(query_data: MeetupListQuery) -> MeetupPage:
    """Upcoming meetups soonest first, or past ones latest first."""
    return meetup_reads.list_meetups(get_current_user(), query_data)


@blueprint.post("")
@accept_idempotency_key
@limiter.limit("30 per hour")
@blueprint.input(MeetupRequest)
@blueprint.output(MeetupResponse, status_code=201)
def create_meetup(json_data: MeetupRequest) -> MeetupResponse:
    return meetups.create_meetup(get_current_user(), json_data)


@blueprint.get("/venue-time")
@blueprint.input(VenueTimeQuery, location="query")
@blueprint.output(VenueTimeResponse)
def resolve_venue_time(query_data: VenueTimeQuery) -> VenueTimeResponse:
    """The instant at which clocks at the position show `localTime`."""
    return meetups.resolve_venue_time(query_data)


@blueprint.get("/<uuid:meetup_id>")
@blueprint.output(MeetupResponse)
def get_meetup(meetup_id: uuid.UUID) -> MeetupResponse:
    user = get_current_user()
    return meetup_reads.describe_meetup(user, meetup_reads.get_visible_meetup(user, meetup_id))


@blueprint.put("/<uuid:meetup_id>")
@limiter.limit("60 per hour")
@blueprint.input(MeetupRequest)
@blueprint.output(MeetupResponse)
def update_meetup(meetup_id: uuid.UUID, json_data: MeetupRequest) -> MeetupResponse:
    return meetups.update_meetup(get_current_user(), meetup_id, json_data)


@blueprint.post("/<uuid:meetup_id>/cancel")
@blueprint.output(MeetupResponse)
def cancel_meetup(meetup_id: uuid.UUID) -> MeetupResponse:
    return meetups.cancel_meetup(get_current_user(), meetup_id)


@blueprint.put("/<uuid:meetup_id>/response")
@limiter.limit("60 per hour")
@blueprint.input(AttendanceRequest)
@blueprint.output(MeetupResponse)
def respond_to_meetup(meetup_id: uuid.UUID, json_data: AttendanceRequest) -> MeetupResponse:
    return meetups.respond_to_meetup(get_current_user(), meetup_id, Attendance(json_data.response))


@blueprint.put("/<uuid:meetup_id>/conversation")
@blueprint.output(ConversationResponse)
def open_meetup_chat(meetup_id: uuid.UUID) -> ConversationResponse:
    """Join the meetup's group, which the first call creates with all its participants."""
    return meetups.open_group_chat(get_current_user(), meetup_id)
