"""Truck profiles. An onboarded driver has at least one, and exactly one is the default."""

import uuid
from collections.abc import Sequence

from sqlalchemy import select, update

from haulpost.errors import ConflictError, NotFoundError
from haulpost.extensions import db
from haulpost.models.accounts import User
from haulpost.models.trucks import TruckProfile
from haulpost.schemas.trucks import TruckProfilePage, TruckProfileRequest
from haulpost.services.accounts import lock_account

MAX_TRUCK_PROFILE_COUNT = 20


def list_truck_profiles(user: User) -> TruckProfilePage:
    return TruckProfilePage.model_validate({"items": _load_profiles(user)})


def get_truck_profile(user: User, profile_id: uuid.UUID) -> TruckProfile:
    profile = db.session.get(TruckProfile, profile_id)
    if profile is None or profile.user_id != user.id:
        raise NotFoundError("truck profile", profile_id)
    return profile


def create_truck_profile(user: User, request: TruckProfileRequest) -> TruckProfile:
    lock_account(user)
    profile_count = len(_load_profiles(user))
    if profile_count >= MAX_TRUCK_PROFILE_COUNT:
        raise ConflictError(
            "too_many_truck_profiles", f"an account has at most {MAX_TRUCK_PROFILE_COUNT} profiles"
        )
    profile = TruckProfile(user_id=user.id, is_default=profile_count == 0, **request.model_dump())
    user.is_onboarded = True
    db.session.add(profile)
    db.session.flush()
    return profile


def update_truck_profile(
    user: User, profile_id: uuid.UUID, request: TruckProfileRequest
) -> TruckProfile:
    profile = get_truck_profile(user, profile_id)
    for name, value in request.model_dump().items():
        setattr(profile, name, value)
    return profile


def set_default_truck_profile(user: User, profile_id: uuid.UUID) -> TruckProfile:
    lock_account(user)
    profile = get_truck_profile(user, profile_id)
    db.session.execute(
        update(TruckProfile).where(TruckProfile.user_id == user.id).values(is_default=False)
    )
    profile.is_default = True
    return profile


def delete_truck_profile(user: User, profile_id: uuid.UUID) -> None:
    lock_account(user)
    profile = get_truck_profile(user, profile_id)
    remaining_profiles = [other for other in _load_profiles(user) if other is not profile]
    if not remaining_profiles:
        raise ConflictError("last_truck_profile", f"truck profile {profile_id} is the only one")
    db.session.delete(profile)
    db.session.flush()
    remaining_profiles[0].is_default = True


def _load_profiles(user: User) -> Sequence[TruckProfile]:
    """The default profile comes first."""
    return db.session.scalars(
        select(TruckProfile)
        .where(TruckProfile.user_id == user.id)
        .order_by(TruckProfile.is_default.desc(), TruckProfile.created_at)
    ).all()
