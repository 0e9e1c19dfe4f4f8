"""Awarding and revoking points. The account's lock makes the daily limit exact."""

import uuid
from datetime import datetime
from typing import Any

from sqlalchemy import Select, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert

from haulpost.extensions import db
from haulpost.models.accounts import User
from haulpost.models.badges import BadgeCounter
from haulpost.models.points import PointEvent, PointKind, WeeklyScore, WeeklyScoreCount
from haulpost.services.accounts import lock_account
from haulpost.services.badges import add_progress
from haulpost.utils.clock import get_current_time
from haulpost.utils.weeks import get_day_start, get_week_end, get_week_key, get_week_start

DAILY_LIMIT = 100
POINTS_BY_KIND = {
    PointKind.POST: 5,
    PointKind.COMMENT: 2,
    PointKind.REVIEW: 5,
    PointKind.PARKING_REPORT: 3,
    PointKind.FUEL_REPORT: 3,
    PointKind.SCALE_REPORT: 3,
}
COUNTERS_BY_KIND = {
    PointKind.POST: [BadgeCounter.POSTS],
    PointKind.COMMENT: [BadgeCounter.COMMENTS],
    PointKind.REVIEW: [BadgeCounter.REVIEWS],
    PointKind.PARKING_REPORT: [BadgeCounter.PARKING_REPORTS, BadgeCounter.REPORTS],
    PointKind.FUEL_REPORT: [BadgeCounter.FUEL_REPORTS, BadgeCounter.REPORTS],
    PointKind.SCALE_REPORT: [BadgeCounter.SCALE_REPORTS, BadgeCounter.REPORTS],
}


def award_points(user: User, kind: PointKind, subject_id: uuid.UUID) -> int:
    """Return the points earned, which the daily limit may reduce to as few as 0."""
    lock_account(user)
    now = get_current_time()
    points_today = db.session.execute(select_points_since(user.id, get_day_start(now))).scalar_one()
    points = min(POINTS_BY_KIND[kind], max(0, DAILY_LIMIT - int(points_today)))
    db.session.add(
        PointEvent(
            user_id=user.id,
            kind=kind,
            subject_id=subject_id,
            points=points,
            week_key=get_week_key(now),
            created_at=now,
        )
    )
    refresh_weekly_score(user.id, now)
    for counter in COUNTERS_BY_KIND[kind]:
        add_progress(user.id, counter, 1)
    return points


def revoke_points(kind: PointKind, subject_id: uuid.UUID) -> None:
    """Take back the points and badge progress of deleted content. Earned badges stay."""
    events = db.session.scalars(
        update(PointEvent)
        .where(PointEvent.subject_id == subject_id, PointEvent.kind == kind, ~PointEvent.is_revoked)
        .values(is_revoked=True)
        .returning(PointEvent)
    ).all()
    for event in events:
        lock_account(db.session.get_one(User, event.user_id))
        refresh_weekly_score(event.user_id, event.created_at)
        for counter in COUNTERS_BY_KIND[kind]:
            add_progress(event.user_id, counter, -1)


def select_points_since(user_id: Any, start_time: Any) -> Select[int]:
    """Includes revoked points, so deleting content frees none of the day's limit."""
    return select(func.coalesce(func.sum(PointEvent.points), 0)).where(
        PointEvent.user_id == user_id, PointEvent.created_at >= start_time
    )


def refresh_weekly_score(user_id: uuid.UUID, moment: datetime) -> None:
    """Recompute the score of the week that contains `moment`. A score of 0 has no row."""
    points, reached_at = db.session.execute(
        select(func.sum(PointEvent.points), func.max(PointEvent.created_at)).where(
            PointEvent.user_id == user_id,
            PointEvent.created_at >= get_week_start(moment),
            PointEvent.created_at < get_week_end(moment),
            PointEvent.points > 0,
            ~PointEvent.is_revoked,
        )
    ).one()
    week_key = get_week_key(moment)
    key = {"user_id": user_id, "week_key": week_key}
    previous_points = db.session.scalar(select(WeeklyScore.points).filter_by(**key))
    _move_driver_count(week_key, previous_points or 0, points or 0)
    if not points:
        db.session.execute(delete(WeeklyScore).filter_by(**key))
        return
    score = {"points": points, "reached_at": reached_at}
    db.session.execute(
        insert(WeeklyScore)
        .values(**key, **score)
        .on_conflict_do_update(index_elements=list(key), set_=score)
    )


def _move_driver_count(week_key: str, previous_points: int, points: int) -> None:
    if points == previous_points:
        return
    # In ascending order, so that two drivers who swap scores cannot deadlock.
    changes = sorted([(previous_points, -1), (points, 1)])
    statement = insert(WeeklyScoreCount).values(
        [
            {"week_key": week_key, "points": score, "driver_count": change}
            for score, change in changes
            if score > 0
        ]
    )
    driver_count = WeeklyScoreCount.driver_count + statement.excluded.driver_count
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=["week_key", "points"], set_={"driver_count": driver_count}
        )
    )
