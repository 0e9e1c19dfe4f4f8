"""Index locations for boxes in two dimensions, where (lat, lng) read a whole band of latitude."""

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    op.create_index(
        "ix_locations_box",
        "locations",
        [sa.text("point(lng, lat)")],
        postgresql_using="gist",
        postgresql_include=["id", "type", "lat", "lng", "is_hidden"],
    )
    op.drop_index("ix_locations_lat_lng")


def downgrade() -> None:
    op.create_index("ix_locations_lat_lng", "locations", ["lat", "lng"])
    op.drop_index("ix_locations_box")
