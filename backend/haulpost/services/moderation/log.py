import uuid
from typing import Any

from sqlalchemy import Text, case, cast, literal, null, select, union_all

from haulpost.extensions import db
from haulpost.models.accounts import AccountStatus, User
from haulpost.models.moderation import ActionKind, ActionTargetType, ModerationAction
from haulpost.models.verifications import Verification, VerificationStatus
from haulpost.schemas.common import PageQuery
from haulpost.schemas.moderation import ModerationActionPage
from haulpost.services.keyset_query import KeysetQuery


def _select_name(user_id: Any) -> Any:
    return (
        select(User.display_name)
        .where(User.id == user_id, User.status != AccountStatus.DELETED)
        .scalar_subquery()
    )


def _build_log_query() -> KeysetQuery:
    """A verification holds its own decision, so the log reads it from there."""
    is_approved = Verification.status == VerificationStatus.APPROVED
    actions = select(
        ModerationAction.id,
        ModerationAction.created_at,
        ModerationAction.moderator_id,
        ModerationAction.driver_id,
        cast(ModerationAction.kind, Text).label("kind"),
        cast(ModerationAction.target_type, Text).label("target_type"),
        ModerationAction.target_name,
    )
    decisions = select(
        Verification.id,
        Verification.decided_at,
        Verification.reviewer_id,
        Verification.user_id,
        cast(case((is_approved, ActionKind.APPROVE.value), else_=ActionKind.REJECT.value), Text),
        literal(ActionTargetType.VERIFICATION.value, Text),
        cast(null(), Text),
    )
    # Each side is cut to one page first, so that the union never sorts a whole table.
    entries = union_all(
        KeysetQuery(actions, ModerationAction.created_at, ModerationAction.id).statement,
        KeysetQuery(decisions, Verification.decided_at, Verification.id).statement,
    ).subquery()
    statement = select(
        entries,
        _select_name(entries.c.moderator_id).label("moderator_name"),
        _select_name(entries.c.driver_id).label("driver_name"),
    )
    return KeysetQuery(statement, entries.c.created_at, entries.c.id)


LOG_ENTRIES = _build_log_query()


def record_action(
    moderator: User,
    kind: ActionKind,
    target_type: ActionTargetType,
    *,
    driver_id: uuid.UUID | None = None,
    target_name: str | None = None,
) -> None:
    db.session.add(
        ModerationAction(
            moderator_id=moderator.id,
            kind=kind,
            target_type=target_type,
            driver_id=driver_id,
            target_name=target_name,
        )
    )


def list_actions(query: PageQuery) -> ModerationActionPage:
    return ModerationActionPage.model_validate(LOG_ENTRIES.load_page(query))
