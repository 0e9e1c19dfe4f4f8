"""A suspended driver cannot sign in and is invisible, but loses nothing."""

import uuid

from sqlalchemy import literal_column, select

from haulpost.errors import ConflictError, NotFoundError
from haulpost.extensions import db
from haulpost.models.accounts import AccountStatus, Role, User
from haulpost.models.moderation import ActionKind, ActionTargetType
from haulpost.schemas.common import PageQuery
from haulpost.schemas.moderation import SuspendedDriverPage
from haulpost.services.auth import revoke_all_tokens
from haulpost.services.moderation.log import record_action
from haulpost.services.pagination import load_page_by_time


def suspend_driver(driver_id: uuid.UUID) -> None:
    driver = _lock_driver(driver_id)
    if driver.role == Role.MODERATOR:
        message = f"driver {driver_id} is a moderator; revoke the role first"
        raise ConflictError("cannot_suspend_moderator", message)
    driver.status = AccountStatus.SUSPENDED
    revoke_all_tokens(driver)


def reinstate_driver(moderator: User, driver_id: uuid.UUID) -> None:
    driver = _lock_driver(driver_id)
    if driver.status != AccountStatus.SUSPENDED:
        raise ConflictError("already_decided", f"status must be suspended, got {driver.status}")
    driver.status = AccountStatus.ACTIVE
    record_action(moderator, ActionKind.REINSTATE, ActionTargetType.USER, driver_id=driver.id)


def list_suspended_drivers(query: PageQuery) -> SuspendedDriverPage:
    statement = select(User).where(User.status == literal_column("'suspended'"))
    return SuspendedDriverPage.model_validate(load_page_by_time(statement, User, query))


def _lock_driver(driver_id: uuid.UUID) -> User:
    driver = db.session.get(
        User, driver_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if driver is None or driver.status == AccountStatus.DELETED:
        raise NotFoundError("driver", driver_id)
    return driver
