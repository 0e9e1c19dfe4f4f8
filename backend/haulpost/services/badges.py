import uuid

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from haulpost.errors import NotFoundError
from haulpost.extensions import db
from haulpost.models.accounts import User
from haulpost.models.badges import (
    BADGES,
    BADGES_BY_ID,
    Badge,
    BadgeCounter,
    BadgeProgress,
    UserBadge,
)
from haulpost.models.notifications import NotificationGroup
from haulpost.schemas.points import BadgePage, BadgeResponse
from haulpost.services.notifications import notify_driver


def record_progress(user_id: uuid.UUID, counter: BadgeCounter, count: int) -> None:
    """Set the counter to `count`, and award each badge whose threshold that reaches."""
    db.session.execute(
        insert(BadgeProgress)
        .values(user_id=user_id, counter=counter, count=count)
        .on_conflict_do_update(index_elements=["user_id", "counter"], set_={"count": count})
    )
    _award_reached_badges(user_id, counter, count)


def add_progress(user_id: uuid.UUID, counter: BadgeCounter, increment: int) -> None:
    count = db.session.scalars(
        insert(BadgeProgress)
        .values(user_id=user_id, counter=counter, count=increment)
        .on_conflict_do_update(
            index_elements=["user_id", "counter"], set_={"count": BadgeProgress.count + increment}
        )
        .returning(BadgeProgress.count)
    ).one()
    _award_reached_badges(user_id, counter, count)


def list_badges(user_id: uuid.UUID) -> BadgePage:
    progress_rows = db.session.scalars(
        select(BadgeProgress).where(BadgeProgress.user_id == user_id)
    )
    counts = {row.counter: row.count for row in progress_rows}
    awards = _load_awards(user_id)
    items = [
        BadgeResponse(
            **badge._asdict(),
            progress=badge.threshold if award else counts.get(badge.counter, 0),
            earned_at=award.earned_at if award else None,
            is_new=award is not None and not award.is_celebrated,
        )
        for badge in BADGES
        for award in [awards.get(badge.id)]
    ]
    return BadgePage(items=items)


def list_earned_badges(user_id: uuid.UUID) -> list[Badge]:
    awards = _load_awards(user_id)
    return [badge for badge in BADGES if badge.id in awards]


def mark_badge_celebrated(user: User, badge_id: str) -> None:
    if badge_id not in BADGES_BY_ID:
        raise NotFoundError("badge", repr(badge_id))
    db.session.execute(
        update(UserBadge)
        .where(UserBadge.user_id == user.id, UserBadge.badge_id == badge_id)
        .values(is_celebrated=True)
    )


def _load_awards(user_id: uuid.UUID) -> dict[str, UserBadge]:
    awards = db.session.scalars(select(UserBadge).where(UserBadge.user_id == user_id))
    return {award.badge_id: award for award in awards}


def _award_reached_badges(user_id: uuid.UUID, counter: BadgeCounter, count: int) -> None:
    reached = [badge for badge in BADGES if badge.counter == counter and badge.threshold <= count]
    if not reached:
        return
    new_ids = db.session.scalars(
        insert(UserBadge)
        .values([{"user_id": user_id, "badge_id": badge.id} for badge in reached])
        .on_conflict_do_nothing()
        .returning(UserBadge.badge_id)
    ).all()
    for badge in (badge for badge in reached if badge.id in new_ids):
        db.session.get_one(User, user_id).badge_id = list_earned_badges(user_id)[-1].id
        notify_driver(
            user_id,
            NotificationGroup.BADGES,
            title=f"You earned the {badge.name} badge",
            body=badge.criteria,
            path="/badges",
        )
