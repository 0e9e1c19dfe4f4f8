"""Which drivers a viewer may see. `viewer_id` is a UUID, a bind parameter or a column."""

import uuid
from collections.abc import Callable, Sequence
from types import SimpleNamespace
from typing import Any

from sqlalchemy import ColumnElement, CompoundSelect, and_, bindparam, select, union_all
from sqlalchemy.orm import Bundle

from haulpost.errors import NotFoundError
from haulpost.extensions import db
from haulpost.models.accounts import AccountStatus, User, VerificationState
from haulpost.models.friends import Block, Friendship, FriendshipStatus

VIEWER_ID = bindparam("viewer_id", type_=User.id.type)


class NamespaceBundle(Bundle[Any]):
    """Yields a plain object, which pydantic reads several times faster than a Row."""

    def create_row_processor(
        self, query: Any, procs: Sequence[Callable[[Any], Any]], labels: Sequence[str]
    ) -> Callable[[Any], Any]:
        readers = list(zip(labels, procs, strict=True))
        return lambda row: SimpleNamespace(**{label: read(row) for label, read in readers})


def bundle_driver_columns(name: str) -> Bundle[Any]:
    """The columns of DriverResponse as one nested row, for lists that select no ORM objects."""
    return NamespaceBundle(
        name,
        User.id,
        User.display_name,
        User.home_state,
        User.experience_years,
        User.job_type,
        User.avatar_photo_id,
        User.badge_id,
        (User.verification == VerificationState.VERIFIED).label("is_verified"),
    )


def build_visibility_condition(viewer_id: Any) -> ColumnElement[bool]:
    """True for a User row that is active and has no block with the viewer in either direction."""
    blocked_ids = union_all(
        select(Block.blocked_id).where(Block.blocker_id == viewer_id),
        select(Block.blocker_id).where(Block.blocked_id == viewer_id),
    )
    return and_(User.status == AccountStatus.ACTIVE, User.id.not_in(blocked_ids))


def get_visible_driver(viewer: User, driver_id: uuid.UUID) -> User:
    driver = db.session.scalar(
        select(User).where(User.id == driver_id, build_visibility_condition(viewer.id))
    )
    if driver is None:
        raise NotFoundError("driver", driver_id)
    return driver


def select_friend_ids(viewer_id: Any) -> CompoundSelect[Any]:
    """One column, `friend_id`."""
    is_accepted = Friendship.status == FriendshipStatus.ACCEPTED
    return union_all(
        select(Friendship.addressee_id.label("friend_id")).where(
            Friendship.requester_id == viewer_id, is_accepted
        ),
        select(Friendship.requester_id).where(Friendship.addressee_id == viewer_id, is_accepted),
    )
