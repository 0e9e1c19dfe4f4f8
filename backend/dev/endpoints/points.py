from datetime import timedelta

from flask import Blueprint
from sqlalchemy import select

from haulpost.extensions import db
from haulpost.middleware.authentication import get_current_user
from haulpost.models.points import PointEvent
from haulpost.services.points import refresh_weekly_score
from haulpost.utils.clock import get_current_time
from haulpost.utils.weeks import get_week_key, get_week_start

blueprint = Blueprint("dev_points", __name__)


@blueprint.post("/points/move-to-last-sunday")
def move_points_to_last_sunday() -> tuple[str, int]:
    """Date the caller's point events to 23:59 Central of the week that has just ended."""
    user_id, now = get_current_user().id, get_current_time()
    sunday_night = get_week_start(now) - timedelta(minutes=1)
    for event in db.session.scalars(select(PointEvent).where(PointEvent.user_id == user_id)):
        event.created_at, event.week_key = sunday_night, get_week_key(sunday_night)
    for moment in (sunday_night, now):
        refresh_weekly_score(user_id, moment)
    return "", 204
