from contextlib import contextmanager

from dev.tiles import import_and_build_tiles
from dev.valhalla import run_valhalla
from haulpost.extensions import db
from haulpost.providers.routing.valhalla import ValhallaClient
from haulpost.providers.routing.verified import VerifiedRoutingProvider
from tests.factories.trucks import TruckProfileFactory


@contextmanager
def serve_extract(app, extract_path, routing_directory):
    """Import the extract and yield the production provider, on a real Valhalla."""
    with app.app_context():
        import_and_build_tiles(extract_path, routing_directory)
        db.session.commit()
    with run_valhalla(routing_directory) as url:
        yield VerifiedRoutingProvider(ValhallaClient(url))


def post_route(client, driver, positions, **truck_columns):
    truck = TruckProfileFactory(user_id=driver.id, is_default=False, **truck_columns)
    stops = [{"lat": lat, "lng": lng} for lat, lng in positions]
    return client.post("/routes", json={"truckProfileId": str(truck.id), "stops": stops})
