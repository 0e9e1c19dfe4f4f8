"""Friend requests, friendships and blocks."""

import math
import uuid
from collections.abc import Collection
from datetime import timedelta
from typing import Any

from sqlalchemy import ColumnElement, and_, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from haulpost.errors import ConflictError, InvalidInputError, NotFoundError, RateLimitError
from haulpost.extensions import db
from haulpost.models.accounts import User
from haulpost.models.badges import BadgeCounter
from haulpost.models.friends import Block, Friendship, FriendshipStatus
from haulpost.models.notifications import NotificationGroup
from haulpost.schemas.friends import Relationship, RelationshipResponse
from haulpost.services.accounts import require_verified
from haulpost.services.badges import record_progress
from haulpost.services.notifications import delete_notifications_about, notify_driver
from haulpost.services.realtime import publish_event
from haulpost.services.visibility import (
    build_visibility_condition,
    get_visible_driver,
    select_friend_ids,
)
from haulpost.utils.clock import get_current_time

REPEAT_REQUEST_DELAY = timedelta(days=7)


def build_pair_condition(first_id: Any, second_id: Any) -> ColumnElement[bool]:
    """Matches the Friendship of two drivers, in the form that its unique index has."""
    columns = (Friendship.requester_id, Friendship.addressee_id)
    return and_(
        func.least(*columns) == func.least(first_id, second_id),
        func.greatest(*columns) == func.greatest(first_id, second_id),
    )


def lock_pair(first_id: uuid.UUID, second_id: uuid.UUID) -> None:
    """Serialize the writes about two drivers, also while no row of theirs exists to lock."""
    lock_key = (first_id.int ^ second_id.int) % 2**63
    db.session.execute(select(func.pg_advisory_xact_lock(lock_key)))


def require_friends(user: User, driver_ids: Collection[uuid.UUID], field: str) -> None:
    friend_ids = db.session.scalars(
        select(User.id).where(
            User.id.in_(driver_ids),
            User.id.in_(select_friend_ids(user.id)),
            build_visibility_condition(user.id),
        )
    )
    if other_ids := set(driver_ids) - set(friend_ids):
        message = f"{field}: driver {min(other_ids)} is not a friend of this account"
        raise InvalidInputError("not_a_friend", message, field=field)


def get_relationship(user: User, driver_id: uuid.UUID) -> RelationshipResponse:
    driver = get_visible_driver(user, driver_id)
    return _describe_relationship(user, driver, _find_friendship(user, driver_id))


def request_friendship(user: User, driver_id: uuid.UUID) -> RelationshipResponse:
    """A request to a driver who has already asked accepts theirs. A repeat changes nothing."""
    require_verified(user)
    _refuse_own_id(user, driver_id)
    lock_pair(user.id, driver_id)
    driver = get_visible_driver(user, driver_id)
    if not driver.is_verified:
        raise ConflictError("driver_not_verified", f"driver {driver_id} is not verified")
    friendship = _find_friendship(user, driver_id)
    if friendship is None or friendship.status == FriendshipStatus.DECLINED:
        friendship = _send_request(user, driver, friendship)
    elif _is_incoming(user, friendship):
        _accept_request(user, friendship)
    return _describe_relationship(user, driver, friendship)


def accept_friendship(user: User, driver_id: uuid.UUID) -> RelationshipResponse:
    require_verified(user)
    driver, friendship = _lock_received_request(user, driver_id)
    if _is_incoming(user, friendship):
        _accept_request(user, friendship)
    return _describe_relationship(user, driver, friendship)


def decline_friendship(user: User, driver_id: uuid.UUID) -> RelationshipResponse:
    driver, friendship = _lock_received_request(user, driver_id)
    if _is_incoming(user, friendship):
        friendship.status = FriendshipStatus.DECLINED
        friendship.created_at = get_current_time()
        delete_notifications_about([friendship.id])
        _publish_change(user.id, driver_id)
    return _describe_relationship(user, driver, friendship)


def end_friendship(user: User, driver_id: uuid.UUID) -> None:
    """Remove a friend or cancel a request. A declined request stays, with its repeat delay."""
    lock_pair(user.id, driver_id)
    friendship = _find_friendship(user, driver_id)
    if friendship is not None and friendship.status != FriendshipStatus.DECLINED:
        db.session.delete(friendship)
        delete_notifications_about([friendship.id])
        record_friend_counts(user.id, driver_id)
        _publish_change(user.id, driver_id)


def block_driver(user: User, driver_id: uuid.UUID) -> None:
    _refuse_own_id(user, driver_id)
    if db.session.get(User, driver_id) is None:
        raise NotFoundError("driver", driver_id)
    end_friendship(user, driver_id)
    db.session.execute(
        insert(Block).values(blocker_id=user.id, blocked_id=driver_id).on_conflict_do_nothing()
    )


def unblock_driver(user: User, driver_id: uuid.UUID) -> None:
    db.session.execute(
        delete(Block).where(Block.blocker_id == user.id, Block.blocked_id == driver_id)
    )


def record_friend_counts(*user_ids: uuid.UUID) -> None:
    """The accounts' locks, taken in id order, make each count include concurrent changes."""
    accounts = select(User.id).where(User.id.in_(user_ids)).order_by(User.id)
    for user_id in db.session.scalars(accounts.with_for_update(key_share=True)).all():
        statement = select(func.count()).select_from(select_friend_ids(user_id).subquery())
        record_progress(user_id, BadgeCounter.FRIENDS, db.session.scalars(statement).one())


def _refuse_own_id(user: User, driver_id: uuid.UUID) -> None:
    if driver_id == user.id:
        message = f"driverId: must be another driver's id, got {driver_id}"
        raise InvalidInputError("invalid_input", message, field="driverId")


def _find_friendship(user: User, driver_id: uuid.UUID) -> Friendship | None:
    return db.session.scalar(select(Friendship).where(build_pair_condition(user.id, driver_id)))


def _lock_received_request(user: User, driver_id: uuid.UUID) -> tuple[User, Friendship]:
    lock_pair(user.id, driver_id)
    driver = get_visible_driver(user, driver_id)
    friendship = _find_friendship(user, driver_id)
    if friendship is None or friendship.addressee_id != user.id:
        raise NotFoundError("friend request from driver", driver_id)
    return driver, friendship


def _is_incoming(user: User, friendship: Friendship) -> bool:
    return friendship.status == FriendshipStatus.PENDING and friendship.addressee_id == user.id


def _describe_relationship(
    user: User, driver: User, friendship: Friendship | None
) -> RelationshipResponse:
    if driver.id == user.id:
        relationship = Relationship.SELF
    elif friendship is None or friendship.status == FriendshipStatus.DECLINED:
        relationship = Relationship.NONE
    elif friendship.status == FriendshipStatus.ACCEPTED:
        relationship = Relationship.FRIEND
    elif _is_incoming(user, friendship):
        relationship = Relationship.INCOMING
    else:
        relationship = Relationship.OUTGOING
    return RelationshipResponse.model_validate({"driver": driver, "relationship": relationship})


def _send_request(user: User, driver: User, declined_request: Friendship | None) -> Friendship:
    if declined_request is not None:
        remaining_delay = declined_request.created_at + REPEAT_REQUEST_DELAY - get_current_time()
        if declined_request.requester_id == user.id and remaining_delay > timedelta(0):
            raise RateLimitError(
                "friend_request_too_soon",
                f"driver {driver.id} was asked within the last {REPEAT_REQUEST_DELAY.days} days",
                retry_after_seconds=math.ceil(remaining_delay.total_seconds()),
            )
        db.session.delete(declined_request)
        db.session.flush()
    friendship = Friendship(
        requester_id=user.id, addressee_id=driver.id, status=FriendshipStatus.PENDING
    )
    db.session.add(friendship)
    db.session.flush()
    _notify_other_driver(user, friendship, "Friend request", "wants to be friends.")
    return friendship


def _accept_request(user: User, friendship: Friendship) -> None:
    friendship.status = FriendshipStatus.ACCEPTED
    delete_notifications_about([friendship.id])
    record_friend_counts(user.id, friendship.requester_id)
    _notify_other_driver(user, friendship, "New friend", "accepted your friend request.")


def _notify_other_driver(user: User, friendship: Friendship, title: str, action: str) -> None:
    [other_id] = {friendship.requester_id, friendship.addressee_id} - {user.id}
    notify_driver(
        other_id,
        NotificationGroup.FRIENDS,
        title=title,
        body=f"{user.display_name} {action}",
        path=f"/drivers/{user.id}",
        actor_id=user.id,
        subject_id=friendship.id,
    )
    _publish_change(user.id, other_id)


def _publish_change(*user_ids: uuid.UUID) -> None:
    publish_event("friends.changed", {}, user_ids)
