"""Sending and reading messages, read receipts and typing."""

import uuid
from typing import Annotated, Any

from pydantic import Field
from sqlalchemy import bindparam, insert, select, update

from haulpost.errors import ConflictError, InvalidInputError, NotFoundError
from haulpost.extensions import db
from haulpost.models.accounts import User
from haulpost.models.conversations import Conversation, ConversationMember, Message, MessageType
from haulpost.models.locations import Location
from haulpost.models.notifications import NotificationGroup
from haulpost.models.photos import Photo, PhotoPurpose
from haulpost.schemas.messages import MessageListQuery, MessagePage, MessageRequest, MessageResponse
from haulpost.services.accounts import require_verified
from haulpost.services.memberships import Membership, load_membership, require_can_send
from haulpost.services.notifications import queue_push
from haulpost.services.pagination import decode_cursor, split_page
from haulpost.services.photos import attach_photos
from haulpost.services.realtime import publish_event
from haulpost.services.visibility import VIEWER_ID, build_visibility_condition
from haulpost.utils.clock import get_current_time

MAX_SEQUENCE = 2**31 - 1
SequenceCursor = tuple[Annotated[int, Field(ge=0, le=MAX_SEQUENCE)]]
PUSH_TEXTS = {
    MessageType.TEXT: "{body}",
    MessageType.IMAGE: "Sent a photo",
    MessageType.LOCATION: "Shared a position",
    MessageType.PLACE: "Shared {body}",
}

MESSAGES = select(*Message.__table__.columns, User.display_name.label("sender_name")).join(User)
VISIBLE_MESSAGES = MESSAGES.where(
    Message.conversation_id == bindparam("conversation_id"),
    Message.sequence > bindparam("after_sequence"),
    Message.sequence < bindparam("before_sequence"),
    build_visibility_condition(VIEWER_ID),
).limit(bindparam("row_count"))
OLDEST_FIRST = VISIBLE_MESSAGES.order_by(Message.sequence)
NEWEST_FIRST = VISIBLE_MESSAGES.order_by(Message.sequence.desc())
MESSAGE_BY_CLIENT_ID = MESSAGES.where(
    Message.sender_id == bindparam("sender_id"), Message.client_id == bindparam("client_id")
)

NEW_VALUES = {
    column.name: bindparam(f"new_{column.name}", type_=column.type)
    for column in Message.__table__.columns
}
# One round trip stores the message, advances the conversation and marks it read for the sender.
STORE_MESSAGE = (
    insert(Message)
    .values(NEW_VALUES)
    .add_cte(
        update(Conversation)
        .where(Conversation.id == NEW_VALUES["conversation_id"])
        .values(last_sequence=NEW_VALUES["sequence"], last_activity_at=NEW_VALUES["sent_at"])
        .cte(),
        update(ConversationMember)
        .where(ConversationMember.conversation_id == NEW_VALUES["conversation_id"])
        .where(ConversationMember.user_id == NEW_VALUES["sender_id"])
        .values(last_read_sequence=NEW_VALUES["sequence"], last_read_at=NEW_VALUES["sent_at"])
        .cte(),
    )
)


def list_messages(viewer: User, conversation_id: uuid.UUID, query: MessageListQuery) -> MessagePage:
    """Each page is in ascending order. The cursor leads forward with `after`, and back without."""
    bounds = {
        "after_sequence": load_membership(viewer, conversation_id).own.joined_sequence,
        "before_sequence": MAX_SEQUENCE,
    }
    [cursor_sequence] = decode_cursor(query.cursor, SequenceCursor) if query.cursor else [None]
    if query.after:
        last_sequence = cursor_sequence or _get_sequence(conversation_id, query.after)
        bounds["after_sequence"] = max(bounds["after_sequence"], last_sequence)
    elif cursor_sequence:
        bounds["before_sequence"] = cursor_sequence
    parameters = {"viewer_id": viewer.id, "conversation_id": conversation_id, **bounds}
    rows = db.session.execute(
        OLDEST_FIRST if query.after else NEWEST_FIRST, {**parameters, "row_count": query.limit + 1}
    ).all()
    page_rows, next_cursor = split_page(rows, query.limit, lambda row: (row.sequence,))
    items = page_rows if query.after else page_rows[::-1]
    return MessagePage.model_validate({"items": items, "next_cursor": next_cursor})


def send_message(
    sender: User, conversation_id: uuid.UUID, request: MessageRequest
) -> MessageResponse:
    """The conversation's lock numbers messages in commit order, and serializes repeats."""
    require_verified(sender)
    membership = load_membership(sender, conversation_id, should_lock=True)
    message = _find_repeat(sender, conversation_id, request.client_id)
    if message is None:
        require_can_send(membership)
        message = _store_message(sender, membership, request)
        _queue_pushes(membership, message)
    # A repeat is published again: the first attempt's worker may have died after its commit.
    recipient_ids = [
        row.user_id
        for row in (membership.own, *membership.others)
        if row.joined_sequence < message.sequence
    ]
    publish_event("message.new", message.model_dump(mode="json", by_alias=True), recipient_ids)
    return message


def mark_read(reader: User, conversation_id: uuid.UUID, sequence: int) -> None:
    require_verified(reader)
    membership = load_membership(reader, conversation_id)
    read_sequence, now = min(sequence, membership.own.last_sequence), get_current_time()
    advanced_id = db.session.scalar(
        update(ConversationMember)
        .where(ConversationMember.conversation_id == conversation_id)
        .where(ConversationMember.user_id == reader.id)
        .where(ConversationMember.last_read_sequence < read_sequence)
        .values(last_read_sequence=read_sequence, last_read_at=now)
        .returning(ConversationMember.user_id)
    )
    if advanced_id is not None:
        receipt = {
            "conversationId": str(conversation_id),
            "userId": str(reader.id),
            "sequence": read_sequence,
            "readAt": now.isoformat(),
        }
        publish_event("read.receipt", receipt, membership.member_ids)


def announce_typing(user: User, conversation_id: uuid.UUID) -> None:
    require_verified(user)
    membership = load_membership(user, conversation_id)
    require_can_send(membership)
    payload = {"conversationId": str(conversation_id), "userId": str(user.id)}
    publish_event("typing", payload, [row.user_id for row in membership.others])


def get_message_photo(viewer: User, message_id: uuid.UUID) -> Photo:
    message = db.session.get(Message, message_id)
    if message is not None and message.photo_id is not None:
        photo = db.session.scalar(
            select(Photo)
            .join(User)
            .join(ConversationMember, ConversationMember.user_id == viewer.id)
            .where(Photo.id == message.photo_id, build_visibility_condition(viewer.id))
            .where(ConversationMember.conversation_id == message.conversation_id)
            .where(ConversationMember.joined_sequence < message.sequence)
        )
        if photo is not None:
            return photo
    raise NotFoundError("photo of message", message_id)


def _get_sequence(conversation_id: uuid.UUID, message_id: uuid.UUID) -> int:
    sequence = db.session.scalar(
        select(Message.sequence).where(
            Message.id == message_id, Message.conversation_id == conversation_id
        )
    )
    if sequence is None:
        message = f"after: {message_id} is not a message of this conversation"
        raise InvalidInputError("message_not_found", message, field="after")
    return sequence


def _find_repeat(
    sender: User, conversation_id: uuid.UUID, client_id: str
) -> MessageResponse | None:
    parameters = {"sender_id": sender.id, "client_id": client_id}
    row = db.session.execute(MESSAGE_BY_CLIENT_ID, parameters).first()
    if row is not None and row.conversation_id != conversation_id:
        message = f"clientId: {client_id} was used in another conversation"
        raise ConflictError("invalid_input", message, field="clientId")
    return MessageResponse.model_validate(row) if row else None


def _store_message(
    sender: User, membership: Membership, request: MessageRequest
) -> MessageResponse:
    columns = {
        **dict.fromkeys(NEW_VALUES),
        "id": uuid.uuid4(),
        "conversation_id": membership.own.id,
        "sequence": membership.own.last_sequence + 1,
        "sender_id": sender.id,
        "client_id": request.client_id,
        "type": request.type,
        "body": request.body,
        "sent_at": get_current_time(),
        **_resolve_attachment(sender, request),
    }
    parameters = {f"new_{name}": value for name, value in columns.items()}
    db.session.connection().execute(STORE_MESSAGE, parameters)
    return MessageResponse.model_validate({**columns, "sender_name": sender.display_name})


def _resolve_attachment(sender: User, request: MessageRequest) -> dict[str, Any]:
    if request.type == MessageType.IMAGE and request.photo_id:
        attach_photos(sender, [request.photo_id], PhotoPurpose.MESSAGE, field="photoId")
        return {"photo_id": request.photo_id}
    if request.type == MessageType.LOCATION:
        return {"lat": request.lat, "lng": request.lng}
    if request.type == MessageType.PLACE:
        location = db.session.get(Location, request.location_id)
        if location is None or location.is_hidden:
            raise NotFoundError("location", request.location_id)
        return {"location_id": location.id, "body": location.name, **location.position._asdict()}
    return {}


def _queue_pushes(membership: Membership, message: MessageResponse) -> None:
    text = PUSH_TEXTS[message.type].format(body=message.body)
    for member in membership.others:
        if not member.is_connected and not member.is_muted:
            queue_push(
                member.user_id,
                NotificationGroup.MESSAGES,
                title=membership.own.name or message.sender_name,
                body=text if membership.is_direct else f"{message.sender_name}: {text}",
                path=f"/chats/{message.conversation_id}",
            )
