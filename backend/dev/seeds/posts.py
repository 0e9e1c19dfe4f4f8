"""Invented posts, comments, likes and points for the invented drivers."""

import json
import random
import uuid
from datetime import timedelta
from pathlib import Path
from typing import Any

from sqlalchemy import func, select, update

from dev.pictures import draw_highway_scene
from dev.sample_roads import get_town_position
from dev.seeds.accounts import get_test_driver, list_sample_drivers
from haulpost.extensions import db
from haulpost.models.accounts import User
from haulpost.models.badges import BadgeCounter, UserBadge
from haulpost.models.photos import PhotoPurpose
from haulpost.models.points import PointEvent, PointKind, WeeklyScore
from haulpost.models.posts import Comment, Like, Post
from haulpost.schemas.posts import PostRequest
from haulpost.services import badges, comments, photos, points, posts
from haulpost.utils.clock import get_current_time
from haulpost.utils.weeks import get_week_key, get_week_start

DEPENDENCIES = ["accounts", "localities"]
SAMPLE_POSTS = json.loads(Path(__file__).with_name("posts.json").read_text())["posts"]
MINUTES_BETWEEN_POSTS = 47


def seed_once() -> None:
    generator = random.Random(3)
    drivers, test_driver = list_sample_drivers(), get_test_driver()
    for index, sample in enumerate(SAMPLE_POSTS):
        author = test_driver if sample.get("isOwn") else drivers[index % len(drivers)]
        others = generator.sample([driver for driver in drivers if driver != author], 20)
        post = _create_post(author, sample, index)
        post.created_at = get_current_time() - timedelta(minutes=12 + MINUTES_BETWEEN_POSTS * index)
        for number, text in enumerate(sample.get("comments", [])):
            comment_id = comments.create_comment(others[number], post.id, text).id
            created_at = post.created_at + timedelta(minutes=2 + 3 * number)
            db.session.get_one(Comment, comment_id).created_at = created_at
        post.like_count = generator.randint(3, 20)
        db.session.add_all(
            Like(user_id=user.id, post_id=post.id) for user in others[: post.like_count]
        )
    for driver in [*drivers, test_driver]:
        counter = generator.choice(
            [BadgeCounter.REPORTS, BadgeCounter.COMMENTS, BadgeCounter.POSTS]
        )
        badges.add_progress(driver.id, counter, generator.choice([7, 12, 30, 55]))
    db.session.execute(update(UserBadge).values(is_celebrated=True))


def refresh() -> None:
    """Keep the sample posts recent, and give each new week a leaderboard."""
    now = get_current_time()
    is_sample = Post.text.in_([sample["text"] for sample in SAMPLE_POSTS])
    if newest_time := db.session.scalar(select(func.max(Post.created_at)).where(is_sample)):
        shift = now - timedelta(minutes=12) - newest_time
        db.session.execute(update(Post).where(is_sample).values(created_at=Post.created_at + shift))
        db.session.execute(
            update(Comment)
            .where(Comment.post_id.in_(select(Post.id).where(is_sample)))
            .values(created_at=func.least(Comment.created_at + shift, now))
        )
    top_score = select(func.max(WeeklyScore.points)).where(
        WeeklyScore.week_key == get_week_key(now)
    )
    if (db.session.scalar(top_score) or 0) <= points.DAILY_LIMIT:
        _add_weekly_points(list_sample_drivers())


def _create_post(author: User, sample: dict[str, Any], index: int) -> Post:
    uploads = [
        photos.store_photo(author, draw_highway_scene(theme, index + number), PhotoPurpose.POST)
        for number, theme in enumerate(sample.get("pictures", []))
    ]
    request = PostRequest(
        text=sample["text"],
        topic=sample.get("topic"),
        photo_ids=[photo.id for photo in uploads],
        position=get_town_position(sample["town"])._asdict() if "town" in sample else None,
    )
    return db.session.get_one(Post, posts.create_post(author, request).id)


def _add_weekly_points(drivers: list[User]) -> None:
    week_start = get_week_start(get_current_time())
    for rank, driver in enumerate(drivers):
        db.session.add(
            PointEvent(
                user_id=driver.id,
                kind=PointKind.PARKING_REPORT,
                subject_id=uuid.uuid4(),
                points=round(400 * 0.86**rank),
                week_key=get_week_key(week_start),
                created_at=week_start,
            )
        )
        points.refresh_weekly_score(driver.id, week_start)
