from typing import Any

from sqlalchemy import Select, and_, bindparam, func, literal, select, tuple_
from sqlalchemy.orm import aliased

from haulpost.extensions import db
from haulpost.models.accounts import User
from haulpost.models.points import WeeklyScore, WeeklyScoreCount
from haulpost.schemas.points import LeaderboardResponse, OwnStanding
from haulpost.services.points import DAILY_LIMIT, select_points_since
from haulpost.services.visibility import build_visibility_condition, bundle_driver_columns
from haulpost.utils.clock import get_current_time
from haulpost.utils.weeks import get_day_start, get_week_end, get_week_key

ENTRY_COUNT = 50


def _select_top_scores() -> Select[Any, Any]:
    """A driver whom the viewer may not see keeps the rank, without a name."""

    def list_order(score: Any) -> list[Any]:
        return [score.points.desc(), score.reached_at, score.id]

    # Cut to the top first, so that only those drivers are read.
    top_scores = (
        select(WeeklyScore)
        .where(WeeklyScore.week_key == bindparam("week_key"))
        .order_by(*list_order(WeeklyScore))
        .limit(literal(ENTRY_COUNT, literal_execute=True))
    )
    score = aliased(WeeklyScore, top_scores.subquery())
    is_visible = and_(User.id == score.user_id, build_visibility_condition(bindparam("user_id")))
    return (
        select(score.points, bundle_driver_columns("user"))
        .select_from(score)
        .outerjoin(User, is_visible)
        .order_by(*list_order(score))
    )


def _select_standing() -> Select[Any, Any, Any, Any, Any]:
    own, other = aliased(WeeklyScore), aliased(WeeklyScore)
    is_higher = and_(
        WeeklyScoreCount.week_key == own.week_key,
        WeeklyScoreCount.points > own.points,
        WeeklyScoreCount.driver_count > 0,
    )
    higher_count = select(func.coalesce(func.sum(WeeklyScoreCount.driver_count), 0)).where(
        is_higher
    )
    next_points = select(func.min(WeeklyScoreCount.points)).where(is_higher)
    is_earlier_tie = and_(
        other.week_key == own.week_key,
        other.points == own.points,
        tuple_(other.reached_at, other.id) < tuple_(own.reached_at, own.id),
    )
    points_today = select_points_since(bindparam("user_id"), bindparam("day_start"))
    return (
        select(
            own.points,
            higher_count.correlate(own).scalar_subquery(),
            select(func.count()).where(is_earlier_tie).correlate(own).scalar_subquery(),
            next_points.correlate(own).scalar_subquery(),
            points_today.scalar_subquery(),
        )
        .select_from(select(literal(1)).subquery())
        .outerjoin(
            own, and_(own.user_id == bindparam("user_id"), own.week_key == bindparam("week_key"))
        )
    )


TOP_SCORES = _select_top_scores()
STANDING = _select_standing()


def get_leaderboard(user: User) -> LeaderboardResponse:
    now = get_current_time()
    week_key = get_week_key(now)
    rows = db.session.execute(TOP_SCORES, {"user_id": user.id, "week_key": week_key})
    items = [
        {"rank": rank, "points": points, "user": driver if driver.id else None}
        for rank, (points, driver) in enumerate(rows, start=1)
    ]
    return LeaderboardResponse.model_validate(
        {
            "week_key": week_key,
            "resets_at": get_week_end(now),
            "items": items,
            "me": get_standing(user),
        }
    )


def get_standing(user: User) -> OwnStanding:
    now = get_current_time()
    parameters = {
        "user_id": user.id,
        "week_key": get_week_key(now),
        "day_start": get_day_start(now),
    }
    points, higher_count, earlier_tie_count, next_points, points_today = db.session.execute(
        STANDING, parameters
    ).one()
    return OwnStanding(
        rank=higher_count + earlier_tie_count + 1 if points else None,
        points=points or 0,
        points_behind_next=0 if earlier_tie_count else next_points and next_points - points,
        points_today=points_today,
        daily_limit=DAILY_LIMIT,
    )
