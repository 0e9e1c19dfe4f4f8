"""Who may read and write a conversation. Every chat request and event starts here."""

import uuid
from dataclasses import dataclass
from typing import Any

from sqlalchemy import Row, bindparam, exists, select

from haulpost.errors import ForbiddenError, NotFoundError
from haulpost.extensions import db
from haulpost.models.accounts import User
from haulpost.models.conversations import Conversation, ConversationMember, ConversationType
from haulpost.models.friends import Friendship, FriendshipStatus
from haulpost.services.connections import build_connected_condition
from haulpost.services.friends import build_pair_condition
from haulpost.services.visibility import (
    VIEWER_ID,
    build_visibility_condition,
    bundle_driver_columns,
)

IS_FRIEND = exists().where(
    build_pair_condition(VIEWER_ID, User.id), Friendship.status == FriendshipStatus.ACCEPTED
)
VISIBLE_MEMBERS = (
    select(
        Conversation.id,
        Conversation.type,
        Conversation.name,
        Conversation.meetup_id,
        Conversation.last_sequence,
        ConversationMember.user_id,
        ConversationMember.joined_sequence,
        ConversationMember.last_read_sequence,
        ConversationMember.last_read_at,
        ConversationMember.is_muted,
        bundle_driver_columns("driver"),
        IS_FRIEND.label("is_friend"),
        build_connected_condition(User.id).label("is_connected"),
    )
    .select_from(Conversation)
    .join(ConversationMember)
    .join(User, User.id == ConversationMember.user_id)
    .where(Conversation.id == bindparam("conversation_id"), build_visibility_condition(VIEWER_ID))
)
LOCKED_VISIBLE_MEMBERS = VISIBLE_MEMBERS.with_for_update(of=Conversation, key_share=True)


@dataclass(frozen=True)
class Membership:
    """Rows of VISIBLE_MEMBERS: the viewer's own, and those of the members whom they can see."""

    own: Row[*tuple[Any, ...]]
    others: list[Row[*tuple[Any, ...]]]

    @property
    def is_direct(self) -> bool:
        return bool(self.own.type == ConversationType.DIRECT)

    @property
    def can_send(self) -> bool:
        return not self.is_direct or self.others[0].is_friend

    @property
    def member_ids(self) -> list[uuid.UUID]:
        return [row.user_id for row in (self.own, *self.others)]


def load_membership(
    viewer: User, conversation_id: uuid.UUID, *, should_lock: bool = False
) -> Membership:
    """A direct conversation does not exist for two drivers with a block between them."""
    rows = db.session.execute(
        LOCKED_VISIBLE_MEMBERS if should_lock else VISIBLE_MEMBERS,
        {"viewer_id": viewer.id, "conversation_id": conversation_id},
    ).all()
    own = next((row for row in rows if row.user_id == viewer.id), None)
    others = [row for row in rows if row.user_id != viewer.id]
    if own is None or (own.type == ConversationType.DIRECT and not others):
        raise NotFoundError("conversation", conversation_id)
    return Membership(own, others)


def require_can_send(membership: Membership) -> None:
    if not membership.can_send:
        peer_id = membership.others[0].user_id
        raise ForbiddenError("not_a_friend", f"driver {peer_id} is not a friend of this account")
