import uuid
from datetime import datetime
from typing import Annotated

from pydantic import Field

from haulpost.models.conversations import ConversationType, MessageType
from haulpost.schemas.accounts import DriverResponse
from haulpost.schemas.common import ApiModel, Page, RequestModel, TrimmedText

MAX_MEMBER_COUNT = 50

GroupName = Annotated[TrimmedText, Field(max_length=80)]
MemberIds = Annotated[list[uuid.UUID], Field(min_length=1, max_length=MAX_MEMBER_COUNT - 1)]


class GroupRequest(RequestModel):
    name: GroupName
    member_ids: MemberIds


class GroupMembersRequest(RequestModel):
    member_ids: MemberIds


class ConversationUpdateRequest(RequestModel):
    """An omitted field keeps its value. Muting applies to the caller only."""

    name: GroupName | None = None
    is_muted: bool | None = None


class MessagePreview(ApiModel):
    type: MessageType
    body: str
    sender_id: uuid.UUID
    sender_name: str
    sent_at: datetime


class ConversationBase(ApiModel):
    id: uuid.UUID
    type: ConversationType
    name: Annotated[str | None, Field(description="Of a group.")]
    peer: Annotated[DriverResponse | None, Field(description="Of a direct conversation.")]
    meetup_id: uuid.UUID | None
    is_muted: bool


class ConversationSummaryResponse(ConversationBase):
    last_message: MessagePreview | None
    unread_count: Annotated[int, Field(description="Counted up to 100.")]


class ConversationPage(Page[ConversationSummaryResponse]):
    pass


class ConversationMemberResponse(ApiModel):
    driver: DriverResponse
    joined_sequence: int
    last_read_sequence: int
    last_read_at: datetime | None


class ConversationResponse(ConversationBase):
    members: list[ConversationMemberResponse]
    can_send: Annotated[bool, Field(description="False once a direct peer is no longer a friend.")]
