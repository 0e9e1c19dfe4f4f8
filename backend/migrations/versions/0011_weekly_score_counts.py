"""Count the drivers at each weekly score."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.create_table(
        "weekly_score_counts",
        sa.Column("week_key", sa.Text(), nullable=False),
        sa.Column("points", sa.Integer(), nullable=False),
        sa.Column("driver_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("week_key", "points", name=op.f("pk_weekly_score_counts")),
    )
    op.execute(
        "INSERT INTO weekly_score_counts "
        "SELECT week_key, points, count(*) FROM weekly_scores GROUP BY week_key, points"
    )


def downgrade() -> None:
    op.drop_table("weekly_score_counts")
