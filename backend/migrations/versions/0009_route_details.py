"""Add directions, explanations and each stop's distance to routes."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0009"
down_revision = "0008"

COLUMNS = [
    sa.Column("directions", JSONB(), server_default="[]", nullable=False),
    sa.Column("added_distance_mi", sa.Double(), nullable=True),
    sa.Column("tightest_clearance", JSONB(), nullable=True),
    sa.Column("avoid_tolls", sa.Boolean(), server_default="false", nullable=False),
    sa.Column("has_tolls", sa.Boolean(), server_default="false", nullable=False),
]
# Exact for the two ends, which are the only stops that the app could plan before this revision.
ADD_STOP_DISTANCES = """
    UPDATE routes SET stops = (
        SELECT jsonb_agg(stop || jsonb_build_object(
            'distance_from_origin_mi', distance_mi * (number - 1) / (jsonb_array_length(stops) - 1)
        ) ORDER BY number)
        FROM jsonb_array_elements(stops) WITH ORDINALITY AS items (stop, number)
    )
"""


def upgrade() -> None:
    for column in COLUMNS:
        op.add_column("routes", column)
    op.execute(ADD_STOP_DISTANCES)


def downgrade() -> None:
    for column in COLUMNS:
        op.drop_column("routes", column.name)
