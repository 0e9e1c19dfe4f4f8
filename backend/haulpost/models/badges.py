from enum import StrEnum
from typing import NamedTuple

from sqlalchemy.orm import Mapped, mapped_column

from haulpost.models.base import Base, CreatedAt, UserId


class BadgeCounter(StrEnum):
    POSTS = "posts"
    COMMENTS = "comments"
    REVIEWS = "reviews"
    PARKING_REPORTS = "parking_reports"
    FUEL_REPORTS = "fuel_reports"
    SCALE_REPORTS = "scale_reports"
    REPORTS = "reports"
    FRIENDS = "friends"
    MEETUPS = "meetups"


class Badge(NamedTuple):
    id: str
    name: str
    criteria: str
    counter: BadgeCounter
    threshold: int


# Ids are stored, so they never change. A driver's posts show the last earned badge of this list.
BADGES = [
    Badge("breaker", "Breaker", "Write your first post", BadgeCounter.POSTS, 1),
    Badge("good_buddy", "Good Buddy", "Make your first friend", BadgeCounter.FRIENDS, 1),
    Badge("first_look", "First Look", "Write your first review", BadgeCounter.REVIEWS, 1),
    Badge("host", "Coffee’s On", "Host a meetup", BadgeCounter.MEETUPS, 1),
    Badge("helping_hand", "Helping Hand", "Write 10 comments", BadgeCounter.COMMENTS, 10),
    Badge(
        "lot_spotter", "Lot Spotter", "Report parking 10 times", BadgeCounter.PARKING_REPORTS, 10
    ),
    Badge("price_hawk", "Price Hawk", "Report 10 fuel prices", BadgeCounter.FUEL_REPORTS, 10),
    Badge("coop_watcher", "Coop Watcher", "Send 10 scale reports", BadgeCounter.SCALE_REPORTS, 10),
    Badge("critic", "Critic", "Write 10 reviews", BadgeCounter.REVIEWS, 10),
    Badge("road_scout", "Road Scout", "Send 25 reports", BadgeCounter.REPORTS, 25),
    Badge("ratchet_jaw", "Ratchet Jaw", "Write 25 posts", BadgeCounter.POSTS, 25),
    Badge("convoy", "Convoy", "Make 25 friends", BadgeCounter.FRIENDS, 25),
    Badge("mentor", "Mentor", "Write 50 comments", BadgeCounter.COMMENTS, 50),
    Badge("road_legend", "Road Legend", "Send 250 reports", BadgeCounter.REPORTS, 250),
]
BADGES_BY_ID = {badge.id: badge for badge in BADGES}


class BadgeProgress(Base):
    __tablename__ = "badge_progress"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    counter: Mapped[BadgeCounter] = mapped_column(primary_key=True)
    count: Mapped[int]


class UserBadge(Base):
    __tablename__ = "user_badges"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    badge_id: Mapped[str] = mapped_column(primary_key=True)
    is_celebrated: Mapped[bool] = mapped_column(default=False)
    earned_at: Mapped[CreatedAt]
