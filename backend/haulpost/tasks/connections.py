from haulpost.services import connections
from haulpost.tasks import define_periodic_task


@define_periodic_task("17 * * * *")
def delete_expired_connections() -> None:
    connections.delete_expired_connections()
