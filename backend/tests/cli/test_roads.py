from sqlalchemy import select

from dev.osm_writer import OsmBuilder
from haulpost.extensions import db
from haulpost.models.roads import RoadRestriction
from haulpost.utils.geography import Position


def run_import(app, extract_path):
    arguments = ["roads", "import", str(extract_path), str(extract_path.with_name("out.osm.pbf"))]
    return app.test_cli_runner().invoke(args=arguments)


def write_extract(path, road_name):
    builder = OsmBuilder()
    tags = {"highway": "primary", "name": road_name, "maxheight": "11'"}
    builder.add_way([Position(40, -90), Position(40, -89.99)], tags)
    builder.write(path)
    return path


def list_road_names():
    return list(db.session.scalars(select(RoadRestriction.road_name)))


def test_import_replaces_the_restrictions(app, app_context, tmp_path):
    run_import(app, write_extract(tmp_path / "first.osm", "First Street"))

    run_import(app, write_extract(tmp_path / "second.osm.pbf", "Second Street"))

    assert list_road_names() == ["Second Street"]


def test_damaged_file_is_named_and_changes_nothing(app, app_context, tmp_path):
    run_import(app, write_extract(tmp_path / "first.osm", "First Street"))
    damaged_path = tmp_path / "damaged.osm.pbf"
    damaged_path.write_text("not an extract")

    result = run_import(app, damaged_path)
    db.session.rollback()

    assert (result.exit_code, list_road_names()) == (1, ["First Street"])
    assert "damaged.osm.pbf" in result.output
