import osmium
import pytest
import shapely
from osmium.filter import TagFilter
from osmium.geom import WKBFactory

from dev.osm_writer import OsmBuilder
from haulpost.importers.locations.osm import read_extract
from haulpost.utils.geography import Position
from tests.support.real_data import REAL_DATA_DIRECTORY, requires_real_data

TRUCK_STOP_TAGS = {"highway": "services", "name": "Prairie Plaza"}
MISSING_WAY_ID = 99


def build_ring(lat, lng, size):
    offsets = [(0, 0), (0, size), (size, size), (size, 0), (0, 0)]
    return [Position(lat + north, lng + east) for north, east in offsets]


@pytest.fixture
def builder():
    return OsmBuilder()


@pytest.fixture
def read_sources(builder, tmp_path):
    def read():
        builder.write(tmp_path / "extract.osm.pbf")
        return read_extract(tmp_path / "extract.osm.pbf").records

    return read


def test_multipolygon_is_located_at_the_center_of_its_outer_ways(builder, read_sources):
    outline = build_ring(40, -90, 0.004)
    roles = {
        builder.add_way(outline[:3], {}): "outer",
        builder.add_way(outline[2:], {}): "outer",
        builder.add_way(build_ring(40.0001, -89.9999, 0.0002), {}): "inner",
    }
    builder.add_multipolygon(roles, TRUCK_STOP_TAGS)

    [source] = read_sources()

    assert source.record.position == pytest.approx((40.002, -89.998), abs=1e-6)


def test_outer_way_that_repeats_the_tags_is_not_a_second_location(builder, read_sources):
    way_id = builder.add_way(build_ring(40, -90, 0.004), TRUCK_STOP_TAGS)
    builder.add_multipolygon({way_id: "outer"}, TRUCK_STOP_TAGS)

    assert [source.source_id for source in read_sources()] == ["relation/1"]


def test_multipolygon_outside_a_clipped_extract_is_ignored(builder, read_sources):
    builder.add_multipolygon({MISSING_WAY_ID: "outer"}, TRUCK_STOP_TAGS)

    assert read_sources() == []


@requires_real_data
@pytest.mark.parametrize("extract_name", ["boston-harbor", "chicago-downtown"])
def test_real_multipolygons_are_located_within_their_outlines(monkeypatch, extract_name):
    """These extracts have no multipolygon for trucks, so every car park counts as one."""
    path = REAL_DATA_DIRECTORY / "osm" / f"{extract_name}.osm.pbf"
    monkeypatch.setattr("haulpost.importers.locations.osm.classify_tags", lambda tags: "parking")
    areas = osmium.FileProcessor(path).with_areas().with_filter(TagFilter(("amenity", "parking")))
    outlines = {
        f"relation/{area.orig_id()}": shapely.from_wkb(WKBFactory().create_multipolygon(area))
        for area in areas
        if area.is_area() and not area.from_way()
    }

    records = {source.source_id: source.record for source in read_extract(path).records}

    assert {
        shapely.contains_xy(outline.convex_hull, records[key].lng, records[key].lat)
        for key, outline in outlines.items()
    } == {True}
