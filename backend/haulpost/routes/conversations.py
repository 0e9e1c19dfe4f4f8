import uuid

from apiflask import APIBlueprint, EmptySchema

from haulpost.middleware.authentication import get_current_user
from haulpost.middleware.idempotency import accept_idempotency_key
from haulpost.middleware.rate_limits import limiter
from haulpost.schemas.common import PageQuery
from haulpost.schemas.conversations import (
    ConversationPage,
    ConversationResponse,
    ConversationUpdateRequest,
    GroupMembersRequest,
    GroupRequest,
)
from haulpost.schemas.notifications import UnreadCountResponse
from haulpost.services import conversation_lists, conversations

blueprint = APIBlueprint("conversations", __name__, url_prefix="/conversations")


@blueprint.get("")
@blueprint.input(PageQuery, location="query")
@blueprint.output(ConversationPage)
def list_conversations(query_data: PageQuery) -> ConversationPage:
    """Latest activity first."""
    return conversation_lists.list_conversations(get_current_user(), query_data)


@blueprint.post("")
@accept_idempotency_key
@limiter.limit("30 per hour")
@blueprint.input(GroupRequest)
@blueprint.output(ConversationResponse, status_code=201)
def create_group(json_data: GroupRequest) -> ConversationResponse:
    return conversations.create_group(get_current_user(), json_data)


@blueprint.put("/direct/<uuid:driver_id>")
@blueprint.output(ConversationResponse)
def open_direct_conversation(driver_id: uuid.UUID) -> ConversationResponse:
    """The one conversation with this friend, which the first call creates."""
    return conversations.open_direct_conversation(get_current_user(), driver_id)


@blueprint.get("/unread-count")
@blueprint.output(UnreadCountResponse)
def count_unread_messages() -> UnreadCountResponse:
    """Over the conversations that are not muted."""
    return conversation_lists.count_unread_messages(get_current_user())


@blueprint.get("/<uuid:conversation_id>")
@blueprint.output(ConversationResponse)
def get_conversation(conversation_id: uuid.UUID) -> ConversationResponse:
    return conversations.get_conversation(get_current_user(), conversation_id)


@blueprint.patch("/<uuid:conversation_id>")
@blueprint.input(ConversationUpdateRequest)
@blueprint.output(ConversationResponse)
def update_conversation(
    conversation_id: uuid.UUID, json_data: ConversationUpdateRequest
) -> ConversationResponse:
    return conversations.update_conversation(get_current_user(), conversation_id, json_data)


@blueprint.post("/<uuid:conversation_id>/members")
@limiter.limit("60 per hour")
@blueprint.input(GroupMembersRequest)
@blueprint.output(ConversationResponse)
def add_group_members(
    conversation_id: uuid.UUID, json_data: GroupMembersRequest
) -> ConversationResponse:
    return conversations.add_friends(get_current_user(), conversation_id, json_data.member_ids)


@blueprint.delete("/<uuid:conversation_id>/members/me")
@blueprint.output(EmptySchema, status_code=204)
def leave_group(conversation_id: uuid.UUID) -> None:
    conversations.leave_group(get_current_user(), conversation_id)
