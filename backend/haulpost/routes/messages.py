import uuid

from apiflask import APIBlueprint, EmptySchema
from flask import Response

from haulpost.middleware.authentication import get_current_user
from haulpost.middleware.photo_transfer import JPEG_OUTPUT, send_photo
from haulpost.schemas.messages import (
    MessageListQuery,
    MessagePage,
    MessageRequest,
    MessageResponse,
    ReadReceiptRequest,
)
from haulpost.services import messages

blueprint = APIBlueprint("messages", __name__)


@blueprint.get("/conversations/<uuid:conversation_id>/messages")
@blueprint.input(MessageListQuery, location="query")
@blueprint.output(MessagePage)
def list_messages(conversation_id: uuid.UUID, query_data: MessageListQuery) -> MessagePage:
    """The latest messages, or those that follow `after`. Each page is in ascending order."""
    return messages.list_messages(get_current_user(), conversation_id, query_data)


@blueprint.post("/conversations/<uuid:conversation_id>/messages")
@blueprint.input(MessageRequest)
@blueprint.output(MessageResponse, status_code=201)
def send_message(conversation_id: uuid.UUID, json_data: MessageRequest) -> MessageResponse:
    """The message.send event, for a client whose socket is not connected."""
    return messages.send_message(get_current_user(), conversation_id, json_data)


@blueprint.put("/conversations/<uuid:conversation_id>/read-receipt")
@blueprint.input(ReadReceiptRequest)
@blueprint.output(EmptySchema, status_code=204)
def mark_messages_read(conversation_id: uuid.UUID, json_data: ReadReceiptRequest) -> None:
    """The read.receipt event, for a client whose socket is not connected."""
    messages.mark_read(get_current_user(), conversation_id, json_data.sequence)


@blueprint.get("/messages/<uuid:message_id>/photo")
@blueprint.output(**JPEG_OUTPUT)
def get_message_photo(message_id: uuid.UUID) -> Response:
    return send_photo(messages.get_message_photo(get_current_user(), message_id))


@blueprint.get("/messages/<uuid:message_id>/photo/thumbnail")
@blueprint.output(**JPEG_OUTPUT)
def get_message_thumbnail(message_id: uuid.UUID) -> Response:
    return send_photo(messages.get_message_photo(get_current_user(), message_id), is_thumbnail=True)
