"""Create accounts, trucks, localities, roads and routes."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geography, Geometry
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "localities",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("city", "zip", name="localitykind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("search_key", sa.Text(collation="C"), nullable=False),
        sa.Column("population", sa.Integer(), nullable=False),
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
        sa.PrimaryKeyConstraint("id", name=op.f("pk_localities")),
    )
    op.create_index(
        "ix_localities_point",
        "localities",
        ["point"],
        unique=False,
        postgresql_using="gist",
        postgresql_where=sa.text("kind = 'city'"),
    )
    op.create_index(op.f("ix_localities_search_key"), "localities", ["search_key"], unique=False)
    op.create_index(
        "ix_localities_trigram",
        "localities",
        ["search_key"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_key": "gin_trgm_ops"},
        postgresql_where=sa.text("kind = 'city'"),
    )
    op.create_table(
        "road_networks",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("source_name", sa.Text(), nullable=False),
        sa.Column("is_sample", sa.Boolean(), nullable=False),
        sa.Column("search_cutoff_m", sa.Integer(), nullable=False),
        sa.Column("probe_lat", sa.Double(), nullable=False),
        sa.Column("probe_lng", sa.Double(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_road_networks")),
    )
    op.create_table(
        "road_restriction_vertices",
        sa.Column("vertex_key", sa.BigInteger(), nullable=False),
        sa.Column("restriction_id", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint(
            "vertex_key", "restriction_id", name=op.f("pk_road_restriction_vertices")
        ),
    )
    op.create_table(
        "road_restrictions",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("osm_reference", sa.Text(), nullable=False),
        sa.Column("road_name", sa.Text(), nullable=True),
        sa.Column("limits", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "shape",
            Geometry(
                srid=4326,
                dimension=2,
                spatial_index=False,
                from_text="ST_GeomFromEWKT",
                name="geometry",
                nullable=False,
            ),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_road_restrictions")),
    )
    op.create_index(
        op.f("ix_road_restrictions_shape"),
        "road_restrictions",
        ["shape"],
        unique=False,
        postgresql_using="gist",
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("driver", "moderator", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "active", "suspended", "deleted", name="accountstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "verification",
            sa.Enum(
                "none",
                "pending",
                "verified",
                "rejected",
                name="verificationstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("home_state", sa.Text(), nullable=True),
        sa.Column("experience_years", sa.Integer(), nullable=False),
        sa.Column("endorsements", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "job_type",
            sa.Enum(
                "otr",
                "regional",
                "local",
                "dedicated",
                "owner_operator",
                name="jobtype",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("nearby_visible", sa.Boolean(), nullable=False),
        sa.Column("is_onboarded", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "auth_tokens",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_tokens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_auth_tokens")),
    )
    op.create_index(op.f("ix_auth_tokens_user_id"), "auth_tokens", ["user_id"], unique=False)
    op.create_table(
        "password_reset_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_password_reset_codes_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_password_reset_codes")),
    )
    op.create_table(
        "truck_profiles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("height_in", sa.Integer(), nullable=False),
        sa.Column("width_in", sa.Integer(), nullable=False),
        sa.Column("weight_lb", sa.Integer(), nullable=False),
        sa.Column("length_ft", sa.Integer(), nullable=False),
        sa.Column("axles", sa.Integer(), nullable=False),
        sa.Column("hazmat", sa.Boolean(), nullable=False),
        sa.Column("is_default", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_truck_profiles_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_truck_profiles")),
    )
    op.create_index(op.f("ix_truck_profiles_user_id"), "truck_profiles", ["user_id"], unique=False)
    op.create_index(
        "uq_truck_profiles_default",
        "truck_profiles",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("is_default"),
    )
    op.create_table(
        "routes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("truck_profile_id", sa.Uuid(), nullable=True),
        sa.Column("truck", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("stops", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("geometry", sa.Text(), nullable=False),
        sa.Column("distance_mi", sa.Double(), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("avoided_restrictions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "local_access_restrictions", postgresql.JSONB(astext_type=sa.Text()), nullable=False
        ),
        sa.Column("is_sample", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["truck_profile_id"],
            ["truck_profiles.id"],
            name=op.f("fk_routes_truck_profile_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_routes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_routes")),
    )
    op.create_index(
        op.f("ix_routes_truck_profile_id"), "routes", ["truck_profile_id"], unique=False
    )
    op.create_index(
        op.f("ix_routes_user_id_created_at_id"),
        "routes",
        ["user_id", "created_at", "id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_routes_user_id_created_at_id"), table_name="routes")
    op.drop_index(op.f("ix_routes_truck_profile_id"), table_name="routes")
    op.drop_table("routes")
    op.drop_index(
        "uq_truck_profiles_default",
        table_name="truck_profiles",
        postgresql_where=sa.text("is_default"),
    )
    op.drop_index(op.f("ix_truck_profiles_user_id"), table_name="truck_profiles")
    op.drop_table("truck_profiles")
    op.drop_table("password_reset_codes")
    op.drop_index(op.f("ix_auth_tokens_user_id"), table_name="auth_tokens")
    op.drop_table("auth_tokens")
    op.drop_table("users")
    op.drop_index(
        op.f("ix_road_restrictions_shape"), table_name="road_restrictions", postgresql_using="gist"
    )
    op.drop_table("road_restrictions")
    op.drop_table("road_restriction_vertices")
    op.drop_table("road_networks")
    op.drop_index(
        "ix_localities_trigram",
        table_name="localities",
        postgresql_using="gin",
        postgresql_ops={"search_key": "gin_trgm_ops"},
        postgresql_where=sa.text("kind = 'city'"),
    )
    op.drop_index(op.f("ix_localities_search_key"), table_name="localities")
    op.drop_index(
        "ix_localities_point",
        table_name="localities",
        postgresql_using="gist",
        postgresql_where=sa.text("kind = 'city'"),
    )
    op.drop_table("localities")
