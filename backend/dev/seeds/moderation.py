"""Reported targets, so that the reports queue has something to decide."""

from datetime import timedelta

from sqlalchemy import select

from dev.seeds.accounts import create_driver, list_sample_drivers
from haulpost.extensions import db
from haulpost.models.accounts import VerificationState
from haulpost.models.locations import Location, LocationType, Review
from haulpost.models.posts import Post
from haulpost.models.reports import ReportTargetType
from haulpost.services.reports import file_report
from haulpost.utils.clock import get_current_time

DEPENDENCIES = ["accounts", "locations"]


def seed_once() -> None:
    author = create_driver(
        "reported@haulpost.test",
        display_name="FastCash Loads",
        verification=VerificationState.NONE,
    )
    location = db.session.scalars(
        select(Location).filter_by(type=LocationType.TRUCK_STOP).order_by(Location.name).limit(1)
    ).one()
    post = Post(
        author_id=author.id,
        text="Guaranteed $9 a mile! Send a $200 deposit today and we book your first load.",
        hidden=True,
    )
    review = Review(
        location_id=location.id, user_id=author.id, rating=1, text="Skip it. Message me for loads."
    )
    db.session.add_all([post, review])
    db.session.flush()
    reports = [
        (ReportTargetType.POST, post.id, "Spam or scam"),
        (ReportTargetType.POST, post.id, "Spam or scam: asks for money up front"),
        (ReportTargetType.POST, post.id, "Dangerous or false"),
        (ReportTargetType.LOCATION, location.id, "Wrong hours: it closes at 10 PM now"),
        (ReportTargetType.REVIEW, review.id, "Spam or scam"),
        (ReportTargetType.USER, author.id, "Spam or scam: not a driver"),
    ]
    for index, (reporter, report) in enumerate(zip(list_sample_drivers(), reports, strict=False)):
        age = timedelta(minutes=35 * (len(reports) - index))
        file_report(reporter, *report).created_at = get_current_time() - age
