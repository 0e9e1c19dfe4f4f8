"""Add push tokens and the registry of open sockets."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "socket_connections",
        sa.Column("socket_id", sa.Text(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["token_hash"],
            ["auth_tokens.token_hash"],
            name=op.f("fk_socket_connections_token_hash"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_socket_connections_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("socket_id", name=op.f("pk_socket_connections")),
    )
    op.create_index(
        op.f("ix_socket_connections_token_hash"), "socket_connections", ["token_hash"], unique=False
    )
    op.create_index(
        op.f("ix_socket_connections_user_id"), "socket_connections", ["user_id"], unique=False
    )
    op.add_column("auth_tokens", sa.Column("push_token", sa.Text(), nullable=True))
    op.add_column(
        "auth_tokens",
        sa.Column(
            "push_platform",
            sa.Enum("ios", "android", name="pushplatform", native_enum=False, length=32),
            nullable=True,
        ),
    )
    op.create_unique_constraint(op.f("uq_auth_tokens_push_token"), "auth_tokens", ["push_token"])


def downgrade() -> None:
    op.drop_constraint(op.f("uq_auth_tokens_push_token"), "auth_tokens", type_="unique")
    op.drop_column("auth_tokens", "push_platform")
    op.drop_column("auth_tokens", "push_token")
    op.drop_index(op.f("ix_socket_connections_user_id"), table_name="socket_connections")
    op.drop_index(op.f("ix_socket_connections_token_hash"), table_name="socket_connections")
    op.drop_table("socket_connections")
