"""Filing reports. The target's own domain checks that the reporter can see it."""

import uuid
from collections.abc import Iterable

from sqlalchemy import Select, delete, func, select, text, update
from sqlalchemy.dialects.postgresql import insert

from haulpost.extensions import db
from haulpost.models.accounts import User
from haulpost.models.reports import ContentReport, ReportStatus, ReportTargetType


def file_report(
    reporter: User, target_type: ReportTargetType, target_id: uuid.UUID, reason: str
) -> ContentReport:
    """A second report of the same target replaces the reason of the reporter's open one."""
    return db.session.scalars(
        insert(ContentReport)
        .values(
            target_type=target_type, target_id=target_id, reporter_id=reporter.id, reason=reason
        )
        .on_conflict_do_update(
            index_elements=[ContentReport.target_id, ContentReport.reporter_id],
            index_where=text("status = 'open'"),
            set_={"reason": reason},
        )
        .returning(ContentReport)
    ).one()


def count_open_reports(target_id: uuid.UUID) -> int:
    return db.session.execute(
        select(func.count()).where(
            ContentReport.target_id == target_id, ContentReport.status == ReportStatus.OPEN
        )
    ).scalar_one()


def clear_reports(target_ids: Iterable[uuid.UUID] | Select[uuid.UUID]) -> None:
    """For targets that are deleted. Open reports have nothing left to decide.

    Closed ones lose their reason: it may name the author, whose purge can no longer find them.
    """
    has_target = ContentReport.target_id.in_(target_ids)
    is_open = ContentReport.status == ReportStatus.OPEN
    db.session.execute(delete(ContentReport).where(has_target, is_open))
    db.session.execute(update(ContentReport).where(has_target).values(reason=""))
