"""A meetup to which the test driver is invited, and their chats."""

import uuid
from datetime import timedelta
from typing import Any

from sqlalchemy import func, select, update

from dev.pictures import draw_highway_scene
from dev.seeds.accounts import get_test_driver, list_sample_drivers
from haulpost.extensions import db
from haulpost.models.accounts import User
from haulpost.models.conversations import Conversation, Message
from haulpost.models.locations import Location, LocationReport, LocationType
from haulpost.models.meetups import Attendance
from haulpost.models.photos import PhotoPurpose
from haulpost.schemas.conversations import GroupRequest
from haulpost.schemas.meetups import MeetupRequest
from haulpost.schemas.messages import MessageRequest
from haulpost.services import conversations, meetups
from haulpost.services.messages import send_message
from haulpost.services.photos import store_photo
from haulpost.utils.clock import get_current_time
from haulpost.utils.geography import Position

DEPENDENCIES = ["friends", "locations"]
EFFINGHAM_ILLINOIS = Position(39.1312, -88.5581)


def seed_once() -> None:
    driver = get_test_driver()
    marisol, terrence, harpreet, june, andre, *_ = list_sample_drivers()
    stop = db.session.scalars(
        select(Location)
        .join(LocationReport)
        .where(Location.type == LocationType.TRUCK_STOP, LocationReport.level.is_not(None))
        .where(LocationReport.observed_at > get_current_time() - timedelta(hours=1))
        .order_by(Location.point.distance_centroid(func.ST_GeogFromText(EFFINGHAM_ILLINOIS.ewkt)))
        .limit(1)
    ).one()

    evening = get_current_time().replace(hour=0, minute=30, second=0, microsecond=0)
    request = MeetupRequest(
        title="Dinner near Effingham",
        location_id=stop.id,
        starts_at=evening + timedelta(days=3),
        invitee_ids=[driver.id, andre.id],
    )
    meetups.respond_to_meetup(andre, meetups.create_meetup(marisol, request).id, Attendance.GOING)

    chat_id = conversations.open_direct_conversation(driver, terrence.id).id
    _send_message(chat_id, terrence, 3000, body="Scales on 75 are open northbound.")
    _send_message(chat_id, driver, 2990, body="Thanks. I’m legal, barely.")

    group = GroupRequest(name="I-70 night crew", member_ids=[harpreet.id, june.id, terrence.id])
    chat_id = conversations.create_group(driver, group).id
    _send_message(chat_id, harpreet, 200, body="Anyone through St. Louis in the last hour?")
    _send_message(chat_id, june, 190, body="Down to one lane at the river. Take 270.")

    chat_id = conversations.open_direct_conversation(driver, marisol.id).id
    photo = store_photo(marisol, draw_highway_scene("dusk"), PhotoPurpose.MESSAGE)
    _send_message(chat_id, marisol, 42, body="Where are you shutting down tonight?")
    _send_message(chat_id, driver, 38, body="Should make Effingham with an hour to spare.")
    _send_message(chat_id, driver, 37, type="place", location_id=stop.id)
    _send_message(chat_id, marisol, 9, type="image", photo_id=photo.id)
    _send_message(chat_id, marisol, 8, body="Not a bad office today. Save me a spot!")


def _send_message(
    conversation_id: uuid.UUID, sender: User, age_minutes: int, **fields: Any
) -> None:
    request = MessageRequest(client_id=uuid.uuid4().hex, **fields)
    message_id = send_message(sender, conversation_id, request).id
    sent_at = get_current_time() - timedelta(minutes=age_minutes)
    db.session.execute(update(Message).where(Message.id == message_id).values(sent_at=sent_at))
    db.session.execute(
        update(Conversation)
        .where(Conversation.id == conversation_id)
        .values(last_activity_at=sent_at)
    )
