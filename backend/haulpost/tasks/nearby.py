from haulpost.services import nearby, travel_limit
from haulpost.tasks import define_periodic_task


@define_periodic_task("*/10 * * * *")
def delete_expired_positions() -> None:
    nearby.delete_expired_positions()
    travel_limit.delete_expired_regions()
