import json
import threading
from http.server import BaseHTTPRequestHandler, HTTPServer

import pytest
from sqlalchemy import func, select

from dev.osm_writer import OsmBuilder
from haulpost.extensions import db
from haulpost.models.locations import Location
from haulpost.utils.clock import get_current_time
from haulpost.utils.geography import Position
from tests.factories.locations import ReviewFactory
from tests.support.real_data import REAL_DATA_DIRECTORY, requires_real_data

HEADER = "id,name,type,lat,lng,phone,source"
USDOT_PROPERTIES = {
    "nhs_rest_stop": "UNKNOWN",
    "highway_route": "I-10 EB",
    "mile_post": 12,
    "municipality": "NA",
    "state": "AL",
    "latitude": 30.5,
    "longitude": -88.4,
    "number_of_spots": 90,
}


@pytest.fixture
def run_command(app, app_context):
    def run(*arguments):
        result = app.test_cli_runner().invoke(
            args=["locations", *map(str, arguments)], catch_exceptions=False
        )
        db.session.expire_all()
        return result

    return run


@pytest.fixture
def import_text(run_command, tmp_path):
    def run(*lines, name="locations.csv"):
        (tmp_path / name).write_text("\n".join(lines), encoding="utf-8")
        return run_command("import", tmp_path / name)

    return run


def list_locations():
    return db.session.scalars(select(Location).order_by(Location.name, Location.lat)).all()


def list_names():
    return [location.name for location in list_locations()]


def build_feature(lat=40.0, **tags):
    geometry = lat and {"type": "Point", "coordinates": [-90, lat]}
    return {"properties": {"@spider": "chain", "amenity": "fuel", **tags}, "geometry": geometry}


@pytest.mark.parametrize(
    "content",
    [
        "name,type,lat,lng,phone,amenities\nCafé Stop,truck_stop,40.5,-90.25,2175550100,def;wifi",
        "\ufeffNAME;Type;Latitude;Longitude;Phone;Amenities\r\n"
        'Café Stop;Truck Stop;40,5;-90,25;(217) 555-0100;"DEF; Wi-Fi"\r\n;;;;;\r\n',
        "Our stops\n\nlng\tlat\tname\ttype\tphone\tamenities\tnotes\n\n"
        "-90.25\t40.5\t Café  Stop \ttruck_stop\t+1 217 555 0100\twifi, def\tcall Al\n",
    ],
)
def test_spreadsheet_variants_give_the_same_location(import_text, content):
    import_text(content)

    [item] = list_locations()
    assert (item.name, item.type, item.position, item.phone, item.amenities, item.time_zone) == (
        "Café Stop",
        "truck_stop",
        (40.5, -90.25),
        "+1 217-555-0100",
        ["def", "wifi"],
        "America/Chicago",
    )


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        ("2,Bad,casino,41,-90,,", "line 3: type: must be one of"),
        ("2,Bad,fuel,north,-90,,", "line 3: lat: must be a decimal number, got 'north'"),
        ("2,Bad,fuel,-90,41,,", "line 3: lat, lng: -90.0, 41.0 is outside the US"),
        ("2,Bad,fuel,41,-90,2.17555E+09,", "line 3: phone: '2.17555E+09' lost digits"),
        ("2,Bad, Inc,fuel,41,-90,,a", "line 3: has 8 cells but the header has 7"),
    ],
)
def test_bad_row_is_reported_by_line_and_cause(import_text, row, expected_message):
    result = import_text(HEADER, "1,Good,fuel,40,-90,,", row)

    assert expected_message in result.output
    assert list_names() == ["Good"]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"name,type,lat\nA,fuel,40", "lacks the columns lng"),
        (b"name,type,lat,lng\nCaf\xe9,fuel,40,-90", "is not UTF-8"),
        (
            b'name,type,lat,lng\n"Open,fuel,40,-90\nB,fuel,41,-90',
            "line 2: unbalanced double quotes",
        ),
        (b"name,type,lat,lng\n", "has no truck locations"),
    ],
)
def test_unreadable_file_undoes_the_whole_import(run_command, tmp_path, content, expected_message):
    (tmp_path / "good.csv").write_text("name,type,lat,lng\nGood,fuel,42,-90")
    (tmp_path / "bad.csv").write_bytes(content)

    result = run_command("import", tmp_path / "good.csv", tmp_path / "bad.csv")

    assert (result.exit_code, list_names()) == (1, [])
    assert expected_message in result.output


def test_second_import_updates_in_place_and_keeps_reviews(import_text):
    import_text(HEADER, "1,Old name,fuel,40,-90,,a")
    ReviewFactory(location_id=list_locations()[0].id)

    import_text(HEADER, "1,New name,fuel,40.001,-90,,a")

    assert [(item.name, item.review_count) for item in list_locations()] == [("New name", 1)]


def test_moderators_edit_survives_an_import(import_text):
    import_text(HEADER, "1,Source name,fuel,40,-90,,a")
    [location] = list_locations()
    location.name, location.lat, location.edited_at = "Edited", 41, get_current_time()
    db.session.commit()

    import_text(HEADER, "1,Newer source name,fuel,40,-90,,a")

    assert list_names() == ["Edited"]


def test_reused_id_does_not_overwrite_another_site(import_text):
    import_text(HEADER, "1,Illinois,fuel,40,-90,,")

    import_text(HEADER, "1,Texas,fuel,32,-97,,")

    assert list_names() == ["Illinois", "Texas"]


def test_one_site_from_two_sources_is_merged(import_text):
    import_text(
        HEADER,
        "1,Love's Travel Stop,truck_stop,40,-90,,a",
        "9,Loves #4,fuel,40.001,-90,2175550100,b",
    )

    assert [(item.name, item.phone) for item in list_locations()] == [
        ("Love's Travel Stop", "+1 217-555-0100")
    ]


@pytest.mark.parametrize(
    "rows",
    [
        ["1,Oak Rest Area EB,rest_area,40,-90,,a", "2,Oak Rest Area WB,rest_area,40.0003,-90,,b"],
        ["1,Oak Rest Area,rest_area,40,-90,,a", "2,Oak Rest Area,rest_area,40.001,-90,,b"],
        ["1,Rest Area,rest_area,40,-90,,a", "2,Rest Area,rest_area,40.0003,-90,,a"],
        ["1,Pilot,truck_stop,40,-90,,a", "2,Love's,truck_stop,40.0003,-90,,b"],
        ["1,Pilot,truck_stop,40,-90,,a", "2,Pilot,scale,40,-90,,b"],
    ],
)
def test_neighboring_sites_stay_apart(import_text, rows):
    import_text(HEADER, *rows)

    assert len(list_locations()) == 2


def test_dealer_gets_the_make_in_its_name(import_text):
    import_text(HEADER, "1,Kenworth of Joliet,maintenance,40,-90,,")

    assert list_locations()[0].truck_makes == ["kenworth"]


def test_usdot_export_uses_degrees_and_replaces_placeholders(import_text):
    import_text(
        "X,Y,NHS_Rest_S,Highway_Ro,Mile_Post,Municipali,State,Latitude,Longitude,Number_of",
        "-9839867.3,3565043.0,NHS Rest Stop or Truck Facility 8,I-10 EB,12,NA,AL,30.5,-88.4,90",
    )

    [item] = list_locations()
    assert (item.name, item.address, item.position, item.parking_spaces) == (
        "Rest Area",
        "I-10 EB mile 12, AL",
        (30.5, -88.4),
        90,
    )


def test_all_the_places_keeps_us_sites_that_serve_trucks(import_text):
    features = [
        build_feature(name="Trucks", hgv="yes"),
        build_feature(41, name="Cars"),
        build_feature(50, name="Canada", hgv="yes", **{"addr:country": "CA"}),
        build_feature(None, name="Nowhere", hgv="yes"),
    ]

    result = import_text(json.dumps({"features": features}), name="chain.geojson")

    assert list_names() == ["Trucks"]
    assert "feature 4: geometry: must be a Point" in result.output


def test_extract_yields_truck_sites(run_command, tmp_path):
    builder = OsmBuilder()
    builder.add_way([Position(40, -90), Position(40.002, -90)], {"highway": "rest_area"})
    points = [Position(41 + index, -90) for index in range(3)]
    builder.add_way(points, {"highway": "primary"})
    builder.tag_node(points[0], {"amenity": "weighbridge", "brand": "CAT Scale"})
    builder.tag_node(points[1], {"amenity": "weighbridge", "name": "Farmers Grain"})
    builder.tag_node(points[2], {"amenity": "fuel", "name": "Cars only"})
    builder.write(tmp_path / "extract.osm.pbf")

    run_command("import", tmp_path / "extract.osm.pbf")

    assert [(item.name, item.type, item.lat) for item in list_locations()] == [
        ("CAT Scale", "scale", 41),
        ("Rest Area", "rest_area", 40.001),
    ]


@pytest.fixture
def source_server():
    """Yields its URL and the bodies that it serves by path."""
    bodies = {}

    class Handler(BaseHTTPRequestHandler):
        def do_GET(self):
            self.send_response(200 if self.path in bodies else 404)
            self.end_headers()
            self.wfile.write(json.dumps(bodies.get(self.path)).encode())

    with HTTPServer(("127.0.0.1", 0), Handler) as server:
        threading.Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
        yield f"http://127.0.0.1:{server.server_port}", bodies
        server.shutdown()


@pytest.fixture
def run_sync(app, settings, run_command, monkeypatch):
    def run(*urls):
        changed_settings = settings.model_copy(update={"location_source_urls": list(urls)})
        monkeypatch.setitem(app.extensions, "settings", changed_settings)
        return run_command("sync")

    return run


def test_sync_reads_every_page_of_a_layer(run_sync, source_server):
    url, bodies = source_server
    for offset in (0, 1):
        bodies[f"/query?f=geojson&resultOffset={offset}"] = {
            "properties": {"exceededTransferLimit": offset == 0},
            "features": [{"properties": {**USDOT_PROPERTIES, "latitude": 30 + offset}}],
        }

    run_sync(f"{url}/query?f=geojson")

    assert [location.lat for location in list_locations()] == [30, 31]


def test_sync_continues_after_a_failed_spider_of_the_latest_run(run_sync, source_server):
    url, bodies = source_server
    bodies["/latest.json"] = {"output_url": f"{url}/runs/7/output.zip"}
    bodies["/runs/7/output/chain.geojson"] = {"features": [build_feature(name="A", hgv="yes")]}

    result = run_sync(f"{url}/latest.json#missing,chain")

    assert (result.exit_code, list_names()) == (1, ["A"])
    assert "missing.geojson: download failed" in result.output


@requires_real_data
def test_real_files_import_once(run_command):
    paths = sorted((REAL_DATA_DIRECTORY / "locations").iterdir())
    run_command("import", *paths)
    first_count = db.session.scalar(select(func.count()).select_from(Location))

    run_command("import", *paths)

    assert 10_000 <= first_count <= 11_500
    assert db.session.scalar(select(func.count()).select_from(Location)) == first_count
