"""The test logins and a community of invented drivers."""

import random
from functools import cache
from typing import Any

from sqlalchemy import select

from haulpost.extensions import db
from haulpost.models.accounts import JobType, Role, User, VerificationState
from haulpost.schemas.trucks import TruckProfileRequest
from haulpost.services.passwords import hash_password
from haulpost.services.trucks import create_truck_profile

PASSWORD = "haulpost-dev-login"
DRIVER_EMAIL = "driver@haulpost.test"
SAMPLE_TRUCK = TruckProfileRequest(
    name="53 ft dry van", height_in=162, weight_lb=80_000, length_ft=72, axles=5, hazmat=False
)
SAMPLE_DRIVERS = [
    ("Marisol O.", "WY"), ("Terrence B.", "GA"), ("Harpreet S.", "CA"), ("June K.", "OR"),
    ("Andre L.", "LA"), ("Cole W.", "MT"), ("Rosa P.", "TX"), ("Eli N.", "OH"),
    ("Sam D.", "IA"), ("Yusuf A.", "MN"), ("Bev T.", "TN"), ("Dmitri V.", "WA"),
    ("Keisha M.", "NC"), ("Walt H.", "NE"), ("Lupe G.", "AZ"), ("Owen F.", "PA"),
    ("Tasha R.", "MO"), ("Minh T.", "OK"), ("Gus P.", "WI"), ("Noor J.", "MI"),
    ("Hank C.", "AR"), ("Priya D.", "NJ"), ("Curtis E.", "AL"), ("Lena Z.", "IN"),
]  # fmt: skip


def seed_once() -> None:
    create_driver(DRIVER_EMAIL, display_name="Dana R.", endorsements=["N", "T"])
    create_driver(
        "newdriver@haulpost.test",
        display_name="Alex P.",
        experience_years=1,
        verification=VerificationState.NONE,
    )
    create_driver("moderator@haulpost.test", display_name="Morgan T.", role=Role.MODERATOR)
    generator = random.Random(1)
    for index, (display_name, home_state) in enumerate(SAMPLE_DRIVERS):
        create_driver(
            f"sample{index:02d}@haulpost.test",
            display_name=display_name,
            home_state=home_state,
            experience_years=generator.randint(1, 30),
            job_type=generator.choice(list(JobType)),
        )


def create_driver(email: str, **columns: Any) -> User:
    defaults = {
        "display_name": "Sample Driver",
        "home_state": "IL",
        "experience_years": 8,
        "job_type": JobType.OTR,
        "verification": VerificationState.VERIFIED,
    }
    user = User(email=email, password_hash=_get_password_hash(), **{**defaults, **columns})
    db.session.add(user)
    db.session.flush()
    create_truck_profile(user, SAMPLE_TRUCK)
    return user


def get_test_driver() -> User:
    return db.session.scalars(select(User).where(User.email == DRIVER_EMAIL)).one()


def list_sample_drivers() -> list[User]:
    """In the order of SAMPLE_DRIVERS."""
    statement = select(User).where(User.email.like("sample__@haulpost.test")).order_by(User.email)
    return list(db.session.scalars(statement))


@cache
def _get_password_hash() -> str:
    return hash_password(PASSWORD)
