"""Create the directory."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geography
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"

# The row lock comes first, so that the average sees every review committed before it.
UPDATE_RATING = """
    CREATE FUNCTION update_location_rating() RETURNS trigger LANGUAGE plpgsql AS $$
    DECLARE
        target_id uuid := coalesce(NEW.location_id, OLD.location_id);
    BEGIN
        PERFORM FROM locations WHERE id = target_id FOR NO KEY UPDATE;
        UPDATE locations SET (rating_avg, review_count) = (
            SELECT coalesce(round(avg(rating), 2), 0), count(*)
            FROM reviews WHERE location_id = target_id AND NOT hidden
        ) WHERE id = target_id;
        RETURN NULL;
    END $$;
    CREATE TRIGGER update_location_rating AFTER INSERT OR DELETE OR UPDATE OF rating, hidden
        ON reviews FOR EACH ROW EXECUTE FUNCTION update_location_rating();
"""
COLLECT_SEARCH_TERMS = """
    CREATE FUNCTION collect_location_search_terms() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        INSERT INTO location_search_terms
        SELECT term FROM unnest(tsvector_to_array(NEW.search_vector)) AS term
        WHERE term ~ '^[a-z]{3,}$'
        ON CONFLICT DO NOTHING;
        RETURN NULL;
    END $$;
    CREATE TRIGGER collect_location_search_terms AFTER INSERT OR UPDATE OF search_text
        ON locations FOR EACH ROW EXECUTE FUNCTION collect_location_search_terms();
"""


def upgrade() -> None:
    op.create_table(
        "location_search_terms",
        sa.Column("term", sa.Text(collation="C"), nullable=False),
        sa.PrimaryKeyConstraint("term", name=op.f("pk_location_search_terms")),
    )
    op.create_index(
        op.f("ix_location_search_terms_term"),
        "location_search_terms",
        ["term"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"term": "gin_trgm_ops"},
    )
    op.create_table(
        "locations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "truck_stop",
                "fuel",
                "rest_area",
                "parking",
                "scale",
                "weigh_station",
                "truck_wash",
                "maintenance",
                "roadside",
                "legal",
                name="locationtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("brand", sa.Text(), nullable=True),
        sa.Column("truck_makes", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("amenities", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column(
            "point",
            Geography(
                geometry_type="POINT",
                srid=4326,
                dimension=2,
                spatial_index=False,
                from_text="ST_GeogFromText",
                name="geography",
                nullable=False,
            ),
            sa.Computed("ST_Point(lng, lat, 4326)::geography", persisted=True),
            nullable=False,
        ),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("hours", sa.Text(), nullable=True),
        sa.Column("parking_spaces", sa.Integer(), nullable=True),
        sa.Column("rating_avg", sa.Double(), server_default="0", nullable=False),
        sa.Column("review_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("is_sample", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("is_hidden", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("brand_key", sa.Text(), nullable=True),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed("array_to_tsvector(string_to_array(search_text, ' '))", persisted=True),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_locations")),
    )
    op.create_index(
        op.f("ix_locations_amenities"),
        "locations",
        ["amenities"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(op.f("ix_locations_brand_key"), "locations", ["brand_key"], unique=False)
    op.create_index(
        op.f("ix_locations_hours_time_zone"),
        "locations",
        ["hours", "time_zone"],
        unique=False,
        postgresql_where=sa.text("hours <> '24/7'"),
    )
    op.create_index(op.f("ix_locations_lat_lng"), "locations", ["lat", "lng"], unique=False)
    op.create_index(op.f("ix_locations_name_id"), "locations", ["name", "id"], unique=False)
    op.create_index(
        op.f("ix_locations_point"), "locations", ["point"], unique=False, postgresql_using="gist"
    )
    op.create_index(
        op.f("ix_locations_search_vector"),
        "locations",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        op.f("ix_locations_truck_makes"),
        "locations",
        ["truck_makes"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(op.f("ix_locations_type"), "locations", ["type"], unique=False)
    op.create_table(
        "location_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "parking", "fuel", "scale", name="locationreportkind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "level",
            sa.Enum(
                "many", "some", "few", "full", name="parkinglevel", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("diesel_per_gal", sa.Numeric(precision=4, scale=3), nullable=True),
        sa.Column(
            "status",
            sa.Enum("open", "closed", "bypass", name="scalestatus", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("observed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(level, diesel_per_gal, status) = 1",
            name=op.f("ck_location_reports_one_value"),
        ),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_location_reports_location_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_location_reports_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_location_reports")),
    )
    op.create_index(
        op.f("ix_location_reports_location_id_kind_observed_at"),
        "location_reports",
        ["location_id", "kind", "observed_at"],
        unique=False,
        postgresql_include=["level", "diesel_per_gal", "status"],
    )
    op.create_index(
        op.f("ix_location_reports_user_id"), "location_reports", ["user_id"], unique=False
    )
    op.create_table(
        "location_sources",
        sa.Column("dataset", sa.Text(), nullable=False),
        sa.Column("source_id", sa.Text(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("rank", sa.Integer(), nullable=False),
        sa.Column("record", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_location_sources_location_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("dataset", "source_id", name=op.f("pk_location_sources")),
    )
    op.create_index(
        op.f("ix_location_sources_location_id"), "location_sources", ["location_id"], unique=False
    )
    op.create_table(
        "reviews",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("rating", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("hidden", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("rating BETWEEN 1 AND 5", name=op.f("ck_reviews_rating_range")),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_reviews_location_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_reviews_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reviews")),
        sa.UniqueConstraint("user_id", "location_id", name=op.f("uq_reviews_user_id_location_id")),
    )
    op.create_index(
        op.f("ix_reviews_location_id_created_at_id"),
        "reviews",
        ["location_id", "created_at", "id"],
        unique=False,
    )
    op.execute(UPDATE_RATING)
    op.execute(COLLECT_SEARCH_TERMS)


def downgrade() -> None:
    for table_name in (
        "reviews",
        "location_sources",
        "location_reports",
        "locations",
        "location_search_terms",
    ):
        op.drop_table(table_name)
    op.execute("DROP FUNCTION update_location_rating, collect_location_search_terms")
