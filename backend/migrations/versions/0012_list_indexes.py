"""Index the moderation log, the hidden locations and the report interval."""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"

REPORT_INTERVAL_INDEX = "ix_location_reports_user_id_location_id_kind_created_at"


def upgrade() -> None:
    op.create_index("ix_verifications_decided_at_id", "verifications", ["decided_at", "id"])
    op.create_index(
        "ix_locations_hidden", "locations", ["name", "id"], postgresql_where=sa.text("is_hidden")
    )
    op.create_index(
        REPORT_INTERVAL_INDEX, "location_reports", ["user_id", "location_id", "kind", "created_at"]
    )
    op.drop_index("ix_location_reports_user_id")


def downgrade() -> None:
    op.create_index("ix_location_reports_user_id", "location_reports", ["user_id"])
    op.drop_index(REPORT_INTERVAL_INDEX)
    op.drop_index("ix_locations_hidden")
    op.drop_index("ix_verifications_decided_at_id")
