"""Key a location's sources by dataset, since publishers reuse and renumber their ids."""

from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.drop_index("ix_location_sources_location_id")
    op.drop_constraint("pk_location_sources", "location_sources")
    op.create_primary_key("pk_location_sources", "location_sources", ["location_id", "dataset"])


def downgrade() -> None:
    op.drop_constraint("pk_location_sources", "location_sources")
    op.create_primary_key("pk_location_sources", "location_sources", ["dataset", "source_id"])
    op.create_index("ix_location_sources_location_id", "location_sources", ["location_id"])
