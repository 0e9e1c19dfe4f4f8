from haulpost.extensions import db
from haulpost.models.roads import RoadNetwork
from haulpost.providers.routing.verified import VerifiedRoutingProvider


def test_health_reports_each_provider(anonymous_client):
    states = anonymous_client.get("/health").json["providers"]

    assert (states["email"], states["routing"]) == ("configured", "not_configured")


def test_health_holds_no_database_connection_while_valhalla_works(
    anonymous_client, providers, monkeypatch
):
    connection_counts = []

    class ObservingClient:
        def locate_stops(self, request):
            connection_counts.append(db.engine.pool.checkedout())
            return [True]

    network = RoadNetwork(probe_lat=40, probe_lng=-90, search_cutoff_m=100)
    monkeypatch.setattr("haulpost.providers.routing.verified._get_road_network", lambda: network)
    providers.routing = VerifiedRoutingProvider(ObservingClient())

    anonymous_client.get("/health")

    assert connection_counts == [0]
