"""Create the moderation history, and index the moderators' lists."""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_table(
        "moderation_actions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("moderator_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "remove",
                "dismiss",
                "resolve",
                "suspend",
                "reinstate",
                "approve",
                "reject",
                "create",
                "update",
                name="actionkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "target_type",
            sa.Enum(
                "post",
                "comment",
                "review",
                "user",
                "location",
                "verification",
                "news_source",
                "job",
                name="actiontargettype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("driver_id", sa.Uuid(), nullable=True),
        sa.Column("target_name", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["driver_id"],
            ["users.id"],
            name=op.f("fk_moderation_actions_driver_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["moderator_id"],
            ["users.id"],
            name=op.f("fk_moderation_actions_moderator_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderation_actions")),
    )
    op.create_index(
        op.f("ix_moderation_actions_created_at_id"),
        "moderation_actions",
        ["created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_moderation_actions_driver_id"), "moderation_actions", ["driver_id"], unique=False
    )
    op.create_index(
        op.f("ix_moderation_actions_moderator_id"),
        "moderation_actions",
        ["moderator_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_content_reports_created_at_id"),
        "content_reports",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(
        op.f("ix_users_status_created_at_id"),
        "users",
        ["status", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status <> 'active'"),
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_users_status_created_at_id"),
        table_name="users",
        postgresql_where=sa.text("status <> 'active'"),
    )
    op.drop_index(
        op.f("ix_content_reports_created_at_id"),
        table_name="content_reports",
        postgresql_where=sa.text("status = 'open'"),
    )
    op.drop_index(op.f("ix_moderation_actions_moderator_id"), table_name="moderation_actions")
    op.drop_index(op.f("ix_moderation_actions_driver_id"), table_name="moderation_actions")
    op.drop_index(op.f("ix_moderation_actions_created_at_id"), table_name="moderation_actions")
    op.drop_table("moderation_actions")
