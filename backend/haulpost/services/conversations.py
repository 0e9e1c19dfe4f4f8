"""Opening conversations and managing their members."""

import uuid
from collections.abc import Collection

from sqlalchemy import delete, exists, select

from haulpost.errors import ConflictError, InvalidInputError
from haulpost.extensions import db
from haulpost.models.accounts import User
from haulpost.models.conversations import (
    Conversation,
    ConversationMember,
    ConversationType,
    Message,
)
from haulpost.models.meetups import Meetup
from haulpost.models.notifications import NotificationGroup
from haulpost.models.photos import Photo
from haulpost.schemas.conversations import (
    MAX_MEMBER_COUNT,
    ConversationResponse,
    ConversationUpdateRequest,
    GroupRequest,
)
from haulpost.services.accounts import require_verified
from haulpost.services.friends import lock_pair, require_friends
from haulpost.services.memberships import Membership, load_membership
from haulpost.services.notifications import queue_push
from haulpost.services.photos import delete_photos
from haulpost.services.realtime import publish_event


def get_conversation(viewer: User, conversation_id: uuid.UUID) -> ConversationResponse:
    membership = load_membership(viewer, conversation_id)
    others = sorted(membership.others, key=lambda row: row.driver.display_name.lower())
    return ConversationResponse.model_validate(
        {
            **membership.own._asdict(),
            "peer": others[0].driver if membership.is_direct else None,
            "members": [membership.own, *others],
            "can_send": membership.can_send,
        }
    )


def open_direct_conversation(user: User, driver_id: uuid.UUID) -> ConversationResponse:
    require_verified(user)
    lock_pair(user.id, driver_id)
    require_friends(user, [driver_id], "driverId")
    conversation_id = db.session.scalar(
        select(ConversationMember.conversation_id).where(
            ConversationMember.user_id == user.id, ConversationMember.peer_id == driver_id
        )
    )
    if conversation_id is None:
        conversation_id = _store_conversation(Conversation(type=ConversationType.DIRECT)).id
        db.session.add_all(
            ConversationMember(conversation_id=conversation_id, user_id=user_id, peer_id=peer_id)
            for user_id, peer_id in [(user.id, driver_id), (driver_id, user.id)]
        )
    return get_conversation(user, conversation_id)


def create_group(user: User, request: GroupRequest) -> ConversationResponse:
    require_verified(user)
    group = _store_conversation(Conversation(type=ConversationType.GROUP, name=request.name))
    _add_members(group, [user.id])
    return add_friends(user, group.id, request.member_ids)


def add_friends(
    user: User, conversation_id: uuid.UUID, driver_ids: Collection[uuid.UUID]
) -> ConversationResponse:
    require_verified(user)
    group = _get_editable_group(load_membership(user, conversation_id, should_lock=True))
    require_friends(user, driver_ids, "memberIds")
    for added_id in _add_members(group, driver_ids):
        queue_push(
            added_id,
            NotificationGroup.MESSAGES,
            title=str(group.name),
            body=f"{user.display_name} added you to this group.",
            path=f"/chats/{group.id}",
        )
    return get_conversation(user, conversation_id)


def update_conversation(
    user: User, conversation_id: uuid.UUID, request: ConversationUpdateRequest
) -> ConversationResponse:
    membership = load_membership(user, conversation_id, should_lock=True)
    if request.name is not None:
        require_verified(user)
        _get_editable_group(membership).name = request.name
        _publish_change(conversation_id, membership.member_ids)
    if request.is_muted is not None:
        db.session.get_one(
            ConversationMember, (conversation_id, user.id)
        ).is_muted = request.is_muted
    return get_conversation(user, conversation_id)


def leave_group(user: User, conversation_id: uuid.UUID) -> None:
    membership = load_membership(user, conversation_id, should_lock=True)
    _require_group(membership)
    _remove_members(conversation_id, [user.id])
    _publish_change(conversation_id, membership.member_ids)


def open_meetup_group(
    user: User, meetup: Meetup, participant_ids: Collection[uuid.UUID]
) -> ConversationResponse:
    """The caller holds the meetup's lock. A participant who left rejoins by opening the group."""
    group = _lock_meetup_group(meetup)
    if group is None:
        group = _store_conversation(
            Conversation(type=ConversationType.GROUP, name=meetup.title, meetup_id=meetup.id)
        )
        _add_members(group, participant_ids)
    _add_members(group, [user.id])
    return get_conversation(user, group.id)


def update_meetup_group(
    meetup: Meetup, added_ids: Collection[uuid.UUID], removed_ids: Collection[uuid.UUID]
) -> None:
    if group := _lock_meetup_group(meetup):
        group.name = meetup.title
        _remove_members(group.id, removed_ids)
        _add_members(group, added_ids)
        _publish_change(group.id, [*_list_member_ids(group), *removed_ids])


def delete_abandoned_conversations() -> None:
    """Delete the conversations whose members have all left or deleted their accounts."""
    has_members = exists().where(ConversationMember.conversation_id == Conversation.id)
    abandoned_ids = db.session.scalars(
        select(Conversation.id).where(~has_members).with_for_update(skip_locked=True)
    ).all()
    for conversation_id in abandoned_ids:
        delete_photos(
            db.session.scalars(
                select(Photo.id).join(Message).where(Message.conversation_id == conversation_id)
            )
        )
        db.session.execute(delete(Conversation).where(Conversation.id == conversation_id))


def _store_conversation(conversation: Conversation) -> Conversation:
    db.session.add(conversation)
    db.session.flush()
    return conversation


def _lock_meetup_group(meetup: Meetup) -> Conversation | None:
    return db.session.scalar(
        select(Conversation)
        .where(Conversation.meetup_id == meetup.id)
        .with_for_update(key_share=True)
    )


def _require_group(membership: Membership) -> None:
    if membership.is_direct:
        raise ConflictError("group_required", "type must be group, got direct")


def _get_editable_group(membership: Membership) -> Conversation:
    _require_group(membership)
    if membership.own.meetup_id is not None:
        message = f"the name and members follow meetup {membership.own.meetup_id}"
        raise ConflictError("group_follows_meetup", message)
    return db.session.get_one(Conversation, membership.own.id)


def _list_member_ids(group: Conversation) -> set[uuid.UUID]:
    return set(
        db.session.scalars(
            select(ConversationMember.user_id).where(ConversationMember.conversation_id == group.id)
        )
    )


def _add_members(group: Conversation, user_ids: Collection[uuid.UUID]) -> set[uuid.UUID]:
    """Return those of `user_ids` who were not members yet."""
    member_ids = _list_member_ids(group)
    added_ids = set(user_ids) - member_ids
    if (member_count := len(member_ids | added_ids)) > MAX_MEMBER_COUNT:
        message = f"memberIds: a group holds {MAX_MEMBER_COUNT} drivers, got {member_count}"
        raise InvalidInputError("group_full", message, field="memberIds")
    db.session.add_all(
        ConversationMember(
            conversation_id=group.id,
            user_id=user_id,
            joined_sequence=group.last_sequence,
            last_read_sequence=group.last_sequence,
        )
        for user_id in added_ids
    )
    if added_ids:
        _publish_change(group.id, member_ids | added_ids)
    return added_ids


def _remove_members(conversation_id: uuid.UUID, user_ids: Collection[uuid.UUID]) -> None:
    db.session.execute(
        delete(ConversationMember).where(
            ConversationMember.conversation_id == conversation_id,
            ConversationMember.user_id.in_(user_ids),
        )
    )


def _publish_change(conversation_id: uuid.UUID, user_ids: Collection[uuid.UUID]) -> None:
    publish_event("conversation.changed", {"conversationId": str(conversation_id)}, user_ids)
