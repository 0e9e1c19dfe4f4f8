"""The largest chains, which the brand filter offers."""

from functools import lru_cache

from sqlalchemy import func, select

from haulpost.extensions import db
from haulpost.models.locations import Location
from haulpost.schemas.locations import BrandPage
from haulpost.utils.clock import get_current_time

BRAND_COUNT = 24
REFRESH_INTERVAL_SECONDS = 300


def list_brands() -> BrandPage:
    """Counting reads the whole directory, so a worker does it once in each interval."""
    return count_brands(get_current_time().timestamp() // REFRESH_INTERVAL_SECONDS)


@lru_cache(maxsize=1)
def count_brands(interval_number: float) -> BrandPage:
    """Each brand is named by its most common spelling. `interval_number` is the cache's key."""
    location_count = func.count().label("location_count")
    rows = db.session.execute(
        select(func.mode().within_group(Location.brand).label("name"), location_count)
        .where(Location.brand_key.is_not(None), ~Location.is_hidden)
        .group_by(Location.brand_key)
        .order_by(location_count.desc(), Location.brand_key)
        .limit(BRAND_COUNT)
    )
    return BrandPage.model_validate({"items": rows.all()})
