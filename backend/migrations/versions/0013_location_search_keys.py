"""Index every directory filter together with the position, and collect the distinct schedules."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import TSVECTOR

revision = "0013"
down_revision = "0012"

BUILD_SEARCH_KEYS = """
    CREATE FUNCTION build_location_search_keys(
        search_text text, type text, brand_key text, amenities text[], truck_makes text[]
    ) RETURNS tsvector LANGUAGE sql IMMUTABLE PARALLEL SAFE RETURN array_to_tsvector(ARRAY(
        SELECT left(word, size) || CASE WHEN size < length(word) THEN '-' ELSE '' END
        FROM string_to_table(search_text, ' ') AS word, generate_series(1, length(word)) AS size
        UNION ALL SELECT 'type=' || type
        UNION ALL SELECT 'brand=' || brand_key WHERE brand_key IS NOT NULL
        UNION ALL SELECT 'amenity=' || unnest(amenities)
        UNION ALL SELECT 'make=' || unnest(truck_makes)
    ))
"""
COLLECT_SEARCH_TERMS = """
    CREATE OR REPLACE FUNCTION collect_location_search_terms() RETURNS trigger
    LANGUAGE plpgsql AS $$
    BEGIN
        INSERT INTO location_search_terms
        SELECT term FROM string_to_table(NEW.search_text, ' ') AS term
        WHERE term ~ '^[a-z]{3,}$'
        ON CONFLICT DO NOTHING;
        RETURN NULL;
    END $$
"""
COLLECT_SCHEDULES = """
    CREATE FUNCTION collect_location_schedule() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        INSERT INTO location_schedules (hours, time_zone) VALUES (NEW.hours, NEW.time_zone)
        ON CONFLICT DO NOTHING;
        RETURN NULL;
    END $$;
    CREATE TRIGGER collect_location_schedule AFTER INSERT OR UPDATE OF hours, time_zone
        ON locations FOR EACH ROW WHEN (NEW.hours <> '24/7')
        EXECUTE FUNCTION collect_location_schedule();
    INSERT INTO location_schedules (hours, time_zone)
    SELECT DISTINCT hours, time_zone FROM locations WHERE hours <> '24/7';
"""
REPLACED_INDEXES = {
    "ix_locations_point": "USING gist (point)",
    "ix_locations_search_vector": "USING gin (search_vector)",
    "ix_locations_amenities": "USING gin (amenities)",
    "ix_locations_truck_makes": "USING gin (truck_makes)",
    "ix_locations_type": "(type)",
    "ix_locations_hours_time_zone": "(hours, time_zone) WHERE hours <> '24/7'",
}


def upgrade() -> None:
    for index_name in REPLACED_INDEXES:
        op.drop_index(index_name)
    op.execute(COLLECT_SEARCH_TERMS)
    op.execute(BUILD_SEARCH_KEYS)
    op.drop_column("locations", "search_vector")
    _add_computed_column(
        "search_keys",
        "build_location_search_keys(search_text, type, brand_key, amenities, truck_makes)",
    )
    op.create_index(
        "ix_locations_point_search_keys",
        "locations",
        ["point", "search_keys"],
        postgresql_using="gist",
        postgresql_ops={"search_keys": "tsvector_ops (siglen = 512)"},
    )
    op.create_table(
        "location_schedules",
        sa.Column("hours", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("hours", "time_zone", name=op.f("pk_location_schedules")),
    )
    op.execute(COLLECT_SCHEDULES)


def downgrade() -> None:
    op.execute("DROP FUNCTION collect_location_schedule CASCADE")
    op.drop_table("location_schedules")
    op.drop_column("locations", "search_keys")
    op.execute("DROP FUNCTION build_location_search_keys")
    _add_computed_column("search_vector", "array_to_tsvector(string_to_array(search_text, ' '))")
    for index_name, definition in REPLACED_INDEXES.items():
        op.execute(f"CREATE INDEX {index_name} ON locations {definition}")


def _add_computed_column(name: str, expression: str) -> None:
    computed = sa.Computed(expression, persisted=True)
    op.add_column("locations", sa.Column(name, TSVECTOR(), computed, nullable=False))
